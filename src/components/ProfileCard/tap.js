/** Taps on a card are gestures, not buttons: a button renders when touched, and so would each drag. */
export const TAP = { maxDistance: 10, runOnJS: true };
