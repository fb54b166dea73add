import { useCallback, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { size } from '../../common/theme';
import { COMMIT_DISTANCE, swipeOf } from './swipeOf';

/** @import { SharedValue } from 'react-native-reanimated' */
/** @import { SwipeAction } from '../../redux/discover/swipesSlice' */

/** @typedef {{ userId: string, amount: number }} Pull how far a card has left its place, from 0 to 1 */

const RESTING_SCALE = 0.9;
const DEGREES_PER_POINT = 0.05;
const SETTLE = { duration: 420, dampingRatio: 0.72 };
const AFTER_DRAG = { duration: 260, easing: Easing.out(Easing.quad) };
// A pressed card starts slowly, so that its stamp can be read.
const AFTER_PRESS = { duration: 380, easing: Easing.in(Easing.quad) };

/**
 * All of a card's movement. It runs on the UI thread, and React is told only the outcome.
 * @param {object} card
 * @param {string} card.userId
 * @param {string | undefined} card.coveredBy whose card lies on this one
 * @param {SwipeAction | undefined} card.exit set once it has been decided, by any means
 * @param {boolean} card.canLike
 * @param {SharedValue<Pull>} card.pull shared by the whole deck
 * @param {(held: boolean) => void} card.onHold
 * @param {(action: SwipeAction) => void} card.onSwipe
 * @param {() => void} card.onGone
 */
export function useCardMotion({ userId, coveredBy, exit, canLike, pull, onHold, onSwipe, onGone }) {
  const { width } = useWindowDimensions();
  const offScreen = Math.min(width, size.column) * 1.4;
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const raised = useSharedValue(coveredBy ? 0 : 1);
  const flying = useSharedValue(false);
  const lean = useDerivedValue(() => Math.max(-1, Math.min(1, x.get() / COMMIT_DISTANCE)));

  const fly = useCallback(
    (/** @type {SwipeAction} */ action, /** @type {typeof AFTER_DRAG} */ timing) => {
      'worklet';
      if (flying.get()) return;
      flying.set(true);
      x.set(withTiming(action === 'like' ? offScreen : -offScreen, timing));
    },
    [flying, offScreen, x],
  );

  const pan = usePanGesture({
    testID: `drag-${userId}`,
    enabled: !coveredBy && !exit,
    minDistance: 8,
    onActivate: () => scheduleOnRN(onHold, true),
    onUpdate({ translationX, translationY }) {
      if (flying.get()) return;
      x.set(translationX);
      y.set(translationY / 2);
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      scheduleOnRN(onHold, false);
      if (flying.get()) return;
      const action = canceled ? null : swipeOf(translationX, velocityX);
      if (action === 'pass' || (action && canLike)) {
        fly(action, AFTER_DRAG);
        scheduleOnRN(onSwipe, action);
      } else {
        x.set(withSpring(0, SETTLE));
        y.set(withSpring(0, SETTLE));
      }
    },
  });

  useEffect(() => {
    if (!exit) return undefined;
    fly(exit, AFTER_PRESS);
    const timer = setTimeout(onGone, AFTER_PRESS.duration);
    return () => clearTimeout(timer);
  }, [exit, fly, onGone]);

  // A card whose pass is undone before it has gone flies back.
  useEffect(() => {
    if (!exit) return undefined;
    return () => {
      flying.set(false);
      x.set(withSpring(0, SETTLE));
      y.set(withSpring(0, SETTLE));
    };
  }, [exit, flying, x, y]);

  useAnimatedReaction(
    () => Math.abs(lean.get()),
    (amount, before) => {
      if (before !== null) pull.set({ userId, amount });
    },
  );
  useAnimatedReaction(
    () => pull.get(),
    (pulled) => {
      if (pulled.userId === coveredBy) raised.set(pulled.amount * 0.7);
    },
  );
  useEffect(() => {
    raised.set(withSpring(coveredBy ? 0 : 1, SETTLE));
  }, [coveredBy, raised]);

  const style = useAnimatedStyle(() => {
    const lowered = 1 - raised.get();
    return {
      opacity: Math.min(1, 5 * (1 - Math.abs(x.get()) / offScreen)),
      transform: [
        { translateX: x.get() },
        { translateY: y.get() },
        { rotate: `${(x.get() * DEGREES_PER_POINT).toFixed(2)}deg` },
        { scale: 1 - lowered * (1 - RESTING_SCALE) },
      ],
    };
  });

  return { pan, lean, style };
}
