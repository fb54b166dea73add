/** @import { Swipe } from './swipesSlice' */

const FIRST_WAIT_MS = 3000;
/** With each wait doubled, the last try comes after about six minutes. */
const MOST_TRIES = 8;

/** Lets later swipes overtake one that the server keeps failing on. */
export function createSwipeRetries() {
  /** @type {WeakMap<Swipe, { tries: number, dueAt: number }>} */
  const failed = new WeakMap();

  return {
    /**
     * @param {Swipe} swipe one that has just failed
     * @returns {boolean} false once it has had all its tries
     */
    postpone(swipe) {
      const tries = (failed.get(swipe)?.tries ?? 0) + 1;
      failed.set(swipe, { tries, dueAt: Date.now() + FIRST_WAIT_MS * 2 ** (tries - 1) });
      return tries < MOST_TRIES;
    },

    /**
     * The oldest swipe that is not waiting. Swipes on one person always keep their order.
     * @param {Swipe[]} queue
     */
    nextDue(queue) {
      const waitingIds = new Set();
      for (const swipe of queue) {
        const isDue = (failed.get(swipe)?.dueAt ?? 0) <= Date.now();
        if (isDue && !waitingIds.has(swipe.targetId)) return swipe;
        waitingIds.add(swipe.targetId);
      }
      return undefined;
    },
  };
}
