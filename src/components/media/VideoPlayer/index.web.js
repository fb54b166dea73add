// Loads the player lazily, to keep it out of the main bundle. Screens that are themselves loaded
// lazily import VideoPlayer.js directly, so that it arrives with them.
import { Suspense, lazy } from 'react';
import { View } from 'react-native';

const Player = lazy(async () => ({ default: (await import('./VideoPlayer')).VideoPlayer }));

/** @type {typeof import('./VideoPlayer').VideoPlayer} */
export const VideoPlayer = (props) => (
  <Suspense fallback={<View style={props.style} />}>
    <Player {...props} />
  </Suspense>
);
