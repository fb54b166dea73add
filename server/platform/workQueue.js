import pLimit from 'p-limit';
import { Refusal } from './errors.js';

/**
 * Runs heavy work a few at a time in this process, and refuses more when too much is waiting.
 * @param {{ atOnce: number, maxWaiting: number, whenFull: string }} limits
 * @returns {<Result>(work: () => Promise<Result>) => Promise<Result>}
 */
export function workQueue({ atOnce, maxWaiting, whenFull }) {
  const limit = pLimit(atOnce);
  let unfinished = 0;
  return async (work) => {
    if (unfinished >= atOnce + maxWaiting) throw new Refusal('unavailable', { message: whenFull });
    unfinished += 1;
    return limit(work).finally(() => (unfinished -= 1));
  };
}
