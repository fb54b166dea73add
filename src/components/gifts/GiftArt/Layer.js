/** @import { SharedValue } from 'react-native-reanimated' */
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from './Picture';
import { CANVAS } from './shapes';
import { valueAt } from './valueAt';

/**
 * One part of a drawing, moved by a clock that runs from 0 to 100. Only the view's transform and
 * opacity change, so no path is redrawn.
 * @param {{ part: import('./shapes').Part, clock: SharedValue<number>, size: number, children?: import('react').ReactNode }} props
 */
export function Layer({ part, clock, size, children }) {
  const { shapes, parts, motion, extent = 1, pivot = [CANVAS / 2, CANVAS / 2] } = part;
  const unit = size / CANVAS;
  const [pivotX, pivotY] = pivot.map((value) => value * unit - size / 2);

  const moving = useAnimatedStyle(() => {
    const now = clock.get();
    return {
      opacity: valueAt(motion?.opacity, now, 1),
      transform: [
        { translateX: pivotX + valueAt(motion?.x, now, 0) * unit },
        { translateY: pivotY + valueAt(motion?.y, now, 0) * unit },
        { rotate: `${valueAt(motion?.rotate, now, 0).toFixed(2)}deg` },
        { scale: valueAt(motion?.scale, now, 1) },
        { scaleY: valueAt(motion?.scaleY, now, 1) },
        { translateX: -pivotX },
        { translateY: -pivotY },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.centred, moving]}>
      {shapes && <Picture shapes={shapes} size={size * extent} />}
      {parts?.map((inner, index) => (
        <Layer key={index} part={inner} clock={clock} size={size} />
      ))}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
