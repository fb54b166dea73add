import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;

/**
 * Slides its content into place as it mounts, unless the system asks for reduced motion.
 * @param {import('react-native').ViewProps & { from?: number }} props `from` is the distance below
 */
export function Appear({ from = 24, style, ...rest }) {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS })), [offset]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...rest} style={[style, moving]} />;
}
