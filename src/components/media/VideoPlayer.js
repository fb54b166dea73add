import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Video } from 'react-native-video';
import { commonStrings } from '../../common/strings/common';
import { playerStrings } from '../../common/strings/player';
import { makeStyles } from '../../common/theme';
import { resolveUrl } from '../../utils/network/resolveUrl';
import { mayAutoPlay } from '../browser/mayAutoPlay';
import { Button } from '../buttons/Button';
import { Icon } from '../basics/Icon';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../basics/Text';

/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { VideoRef } from 'react-native-video' */

/** @typedef {{ toggle: () => void }} PlayerHandle */

/**
 * @typedef {object} PlayerProps
 * @property {string} url from the server or the device
 * @property {string} label
 * @property {boolean} [autoPlay]
 * @property {boolean} [loop]
 * @property {string} [failedMessage] shown when the video cannot be played
 * @property {StyleProp<ViewStyle>} [style] its size and shape
 * @property {import('react').Ref<PlayerHandle>} [ref]
 */

/**
 * A video with the platform's own controls. It pauses when its screen is left.
 * @param {PlayerProps} props
 */
export function VideoPlayer({ url, label, style, ...playback }) {
  const styles = useStyles();
  // A browser loads a video that React has yet to mount, and its "loaded" event is then lost.
  const [mounted, setMounted] = useState(false);
  useEffect(() => setMounted(true), []);
  return (
    <View role="group" aria-label={label} style={[styles.frame, style]}>
      {mounted && <Playback key={url} url={url} {...playback} />}
    </View>
  );
}

/** @param {Omit<PlayerProps, 'label' | 'style'>} props */
function Playback({ url, autoPlay, loop, failedMessage = playerStrings.failed, ref }) {
  const styles = useStyles();
  const video = useRef(/** @type {VideoRef | null} */ (null));
  const playing = useRef(false);
  const [status, setStatus] = useState(/** @type {'loading' | 'ready' | 'failed'} */ ('loading'));
  const [starts, setStarts] = useState(mayAutoPlay);
  const source = useMemo(() => ({ uri: resolveUrl(url) }), [url]);
  const focused = useIsFocused();

  // The native controls start playback without changing `paused`, so leaving pauses explicitly.
  useEffect(() => {
    if (focused) return;
    video.current?.pause();
    setStarts(false);
  }, [focused]);

  useImperativeHandle(ref, () => ({
    toggle: () => (playing.current ? video.current?.pause() : video.current?.resume()),
  }));

  if (status === 'failed') {
    return (
      <View style={styles.cover}>
        <Icon name="videocam-off-outline" size={28} color="onPhoto" />
        <Text role="alert" variant="small" color="onPhoto" align="center">
          {failedMessage}
        </Text>
        <Button
          variant="secondary"
          compact
          label={commonStrings.retry}
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }
  return (
    <>
      <Video
        ref={video}
        source={source}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        repeat={loop}
        paused={!(autoPlay && starts && status === 'ready')}
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        onPlaybackStateChanged={({ isPlaying }) => void (playing.current = isPlaying)}
        style={StyleSheet.absoluteFill}
      />
      {/* A browser's controls have a spinner of their own. */}
      {status === 'loading' && Platform.OS !== 'web' && (
        <View style={[styles.cover, styles.passive]}>
          <Spinner size="large" color="onPhoto" />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.photoShade },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  passive: { pointerEvents: 'none' },
}));
