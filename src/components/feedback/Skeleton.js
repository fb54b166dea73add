import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { commonStrings } from '../../common/strings/common';
import { radius, space, useTheme } from '../../common/theme';

/** @import { DimensionValue, StyleProp, ViewStyle } from 'react-native' */

const PULSE_MS = 800;

/**
 * The shape of something that is still loading.
 * @param {{ width?: DimensionValue, height?: DimensionValue, round?: number, style?: StyleProp<ViewStyle> }} props
 */
export function Skeleton({ width = '100%', height = 16, round = radius.sm, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: round, backgroundColor: colors.border };
  return <Animated.View style={[shape, style, pulse]} />;
}

/** @param {{ count?: number }} props a list of people or things, still loading */
export function SkeletonRows({ count = 6 }) {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} round={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexShrink: 1, overflow: 'hidden', padding: space.lg, gap: space.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
