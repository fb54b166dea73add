import { useTapGesture } from 'react-native-gesture-handler';

/**
 * Taps on a card are gestures and not buttons, which render when touched, and so on every drag.
 * @param {(tap: { x: number }) => void} onTap
 */
export function useTap(onTap) {
  return useTapGesture({ maxDistance: 10, runOnJS: true, onActivate: onTap });
}
