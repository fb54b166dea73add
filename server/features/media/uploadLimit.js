import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.js';

/** @typedef {<Result>(work: () => Promise<Result>) => Promise<Result>} Enqueue */

const RETRY_SECONDS = 60;

/** @type {Map<string, { uploads: number, enqueue: Enqueue }>} */
const queues = new Map();

/**
 * Counts `upload` against a member's concurrent uploads. The work that it enqueues runs after that
 * of their other uploads, so one member never holds more than one place in a queue that all share.
 * @template Result
 * @param {string} memberId
 * @param {{ what: string, atOnce: number }} limit `atOnce` bounds the temporary disk space they take
 * @param {(enqueue: Enqueue) => Promise<Result>} upload
 */
export async function withUploadLimit(memberId, { what, atOnce }, upload) {
  const key = `${what} ${memberId}`;
  const queue = queues.get(key) ?? { uploads: 0, enqueue: pLimit(1) };
  if (queue.uploads >= atOnce) {
    throw new Refusal('rate_limited', {
      message: `The limit is ${atOnce} ${what} uploads at once. Try again when one has finished.`,
      retryAfterSeconds: RETRY_SECONDS,
    });
  }
  queues.set(key, queue);
  queue.uploads += 1;
  try {
    return await upload(queue.enqueue);
  } finally {
    queue.uploads -= 1;
    if (!queue.uploads) queues.delete(key);
  }
}
