import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * A value that runs from 0 to 100 on the UI thread, once or for as long as it is mounted.
 * @param {number} duration In milliseconds.
 * @param {{ loop: boolean }} options
 */
export function useClock(duration, { loop }) {
  const clock = useSharedValue(0);
  useEffect(() => {
    const run = withTiming(100, { duration, easing: Easing.linear });
    clock.set(loop ? withRepeat(run, -1) : run);
    return () => cancelAnimation(clock);
  }, [clock, duration, loop]);
  return clock;
}
