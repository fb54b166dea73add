// For screens that come with the page, so that the player does not. Screens that are fetched later
// import the player's own file, which is how it is at hand by the time a video is asked for.
import { Suspense, lazy } from 'react';
import { View } from 'react-native';

const Player = lazy(async () => ({ default: (await import('./VideoPlayer')).VideoPlayer }));

/** @type {typeof import('./VideoPlayer').VideoPlayer} */
export const VideoPlayer = (props) => (
  <Suspense fallback={<View style={props.style} />}>
    <Player {...props} />
  </Suspense>
);
