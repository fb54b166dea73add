import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { controls } from './support';

/** `mounted` holds the props of each player on screen. */
export const videoPlayers = controls(() => ({ mounted: new Set() }), {
  load: (duration = 30) => tell('onLoad', { duration, naturalSize: { width: 720, height: 1280 } }),
  end: () => tell('onEnd'),
  fail: () => tell('onError', { error: { errorString: 'The video could not be played.' } }),
});

const tell = (event, payload) => [...videoPlayers.mounted].map((props) => props[event]?.(payload));

function Video({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ seek() {}, pause() {}, resume() {} }));
  useEffect(() => {
    videoPlayers.mounted.add(props);
    return () => void videoPlayers.mounted.delete(props);
  });
  return <View testID="video" {...props} />;
}

export const videoLibrary = {
  __esModule: true,
  default: Video,
  Video,
  ResizeMode: { CONTAIN: 'contain', COVER: 'cover' },
  ViewType: { TEXTURE: 0, SURFACE: 1 },
};
