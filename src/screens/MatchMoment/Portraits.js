import { useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, size } from '../../common/theme';
import { Decoration } from '../../components/basics/Decoration';
import { Icon } from '../../components/basics/Icon';
import { Photo } from '../../components/media/Photo';

/** @import { SharedValue } from 'react-native-reanimated' */

const MEET_MS = 380;
const BADGE_SIZE = 60;
const SMALLEST = 80;
/** About what the words and buttons need; the photos shrink to leave it. */
const WORDS_HEIGHT = 380;
const HEARTS = Array.from({ length: 14 }, (_, index) => index);

/** @param {{ url?: string, side: -1 | 1, width: number, arrival: SharedValue<number> }} props */
function Portrait({ url, side, width, arrival }) {
  const styles = useStyles();
  const moving = useAnimatedStyle(() => ({
    opacity: Math.min(1, arrival.get() * 2),
    transform: [
      { translateX: side * width * interpolate(arrival.get(), [0, 1], [1.3, 0.44]) },
      { rotate: `${(side * interpolate(arrival.get(), [0, 1], [24, 7])).toFixed(2)}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.frame, { width, height: width * 1.3 }, moving]}>
      <Photo url={url} fallbackIcon="person" style={styles.photo} />
    </Animated.View>
  );
}

/** @param {{ index: number, reach: number, burst: SharedValue<number> }} props */
function FlyingHeart({ index, reach, burst }) {
  // They fan out upward, clear of the words below.
  const angle = (index / (HEARTS.length - 1) - 0.5) * Math.PI;
  const distance = reach * (index % 2 ? 1.5 : 1.2);
  const moving = useAnimatedStyle(() => ({
    opacity: interpolate(burst.get(), [0, 0.1, 0.95, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.sin(angle) * distance * burst.get() },
      { translateY: -Math.cos(angle) * distance * burst.get() },
      { rotate: `${((index % 5) - 2) * 14}deg` },
    ],
  }));
  return (
    <Animated.View style={[useStyles().loose, moving]}>
      <Icon name="heart" size={14 + (index % 3) * 6} color="accent" />
    </Animated.View>
  );
}

/**
 * Two photos that slide together, with a heart between them. Reduced motion shows only the end.
 * @param {{ mine?: string, theirs?: string }} props each photo's URL
 */
export function Portraits({ mine, theirs }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = Math.min(
    Math.min(window.width, size.column) * 0.41,
    Math.max(SMALLEST, (window.height - WORDS_HEIGHT) / 2.2),
  );
  const arrival = useSharedValue(0);
  const badgeScale = useSharedValue(0);
  const burst = useSharedValue(0);

  useEffect(() => {
    arrival.set(withSpring(1, { duration: 700, dampingRatio: 0.7 }));
    badgeScale.set(withDelay(MEET_MS, withSpring(1, { duration: 600, dampingRatio: 0.45 })));
    burst.set(
      withDelay(MEET_MS, withTiming(1, { duration: 2400, easing: Easing.out(Easing.cubic) })),
    );
  }, [arrival, burst, badgeScale]);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: badgeScale.get() }] }));

  return (
    <Decoration style={[styles.stage, { height: width * 1.3 + BADGE_SIZE }]}>
      <View
        style={[styles.glow, { width: width * 1.3 + BADGE_SIZE, height: width * 1.3 + BADGE_SIZE }]}
      />
      {HEARTS.map((index) => (
        <FlyingHeart key={index} index={index} reach={width} burst={burst} />
      ))}
      <Portrait url={mine} side={-1} width={width} arrival={arrival} />
      <Portrait url={theirs} side={1} width={width} arrival={arrival} />
      <Animated.View style={[styles.badge, popping]}>
        <Icon name="heart" size={28} color="onAccent" />
      </Animated.View>
    </Decoration>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  stage: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  loose: { position: 'absolute' },
  glow: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
    transform: [{ scale: 1.1 }],
  },
  frame: {
    position: 'absolute',
    padding: space.xs,
    borderRadius: radius.lg + space.xs,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  photo: { flex: 1, borderRadius: radius.lg },
  badge: {
    position: 'absolute',
    bottom: space.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: space.xs,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
