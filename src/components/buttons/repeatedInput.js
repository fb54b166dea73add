// Decides which taps and key presses were not meant: the second half of a double tap, and one that
// was already on its way when its target was replaced.

/** Double taps were measured at up to 490 ms apart. */
const DOUBLE_TAP_MS = 550;
const SAME_PLACE_POINTS = 32;
/** A change that comes this soon after a tap or key is taken to be its result. */
const RESULT_WITHIN_MS = 1500;

// React Native has this clock, and its types leave it out.
const { performance } = /** @type {{ performance: { now: () => number } }} */ (
  /** @type {unknown} */ (globalThis)
);

/** @typedef {{ at: number } & ({ x: number, y: number } | { key: string })} Input */

/** @type {Input | null} */
let lastAccepted = null;
let lastInputAt = -Infinity;
let replacedAt = -Infinity;
let ignoring = false;

/**
 * @param {Input} first
 * @param {Input} second
 */
function isRepeatOf(first, second) {
  if (second.at - first.at >= DOUBLE_TAP_MS) return false;
  if ('key' in first) return 'key' in second && first.key === second.key;
  return 'x' in second && Math.hypot(second.x - first.x, second.y - first.y) <= SAME_PLACE_POINTS;
}

/**
 * Records a touch or key as it goes down, and says whether to ignore it.
 * @param {Input} input `at` is the event's own time, so that a slow render cannot widen the gap
 * @param {number} [now] the same moment by `performance.now()`
 */
export function recordInput(input, now = performance.now()) {
  lastInputAt = performance.now();
  ignoring =
    now - replacedAt < DOUBLE_TAP_MS || (lastAccepted !== null && isRepeatOf(lastAccepted, input));
  if (!ignoring) lastAccepted = input;
  return ignoring;
}

/** Nobody types between the halves of a double tap. */
export function recordTyping() {
  lastAccepted = null;
}

export function recordReplacement() {
  const now = performance.now();
  if (now - lastInputAt > RESULT_WITHIN_MS) replacedAt = now;
}

/** Whether the touch or key in progress is to be ignored. Gestures ask, as they bypass TapGuard. */
export const isIgnoredInput = () => ignoring;
