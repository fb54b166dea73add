import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.js';

/** @typedef {<Result>(work: () => Promise<Result>) => Promise<Result>} InTurn */

const RETRY_SECONDS = 60;

/** @type {Map<string, { uploads: number, inTurn: InTurn }>} */
const lanes = new Map();

/**
 * Holds a place in a member's own lane while `upload` runs. What it does `inTurn` waits for the
 * lane's other uploads, so one member never holds more than one place in a queue that all share.
 * @template Result
 * @param {string} memberId
 * @param {{ what: string, atOnce: number }} limit `atOnce` bounds the scratch space that they take
 * @param {(inTurn: InTurn) => Promise<Result>} upload
 */
export async function inOwnLane(memberId, { what, atOnce }, upload) {
  const key = `${what} ${memberId}`;
  const lane = lanes.get(key) ?? { uploads: 0, inTurn: pLimit(1) };
  if (lane.uploads >= atOnce) {
    throw new Refusal('rate_limited', {
      message: `The limit is ${atOnce} ${what} uploads at once. Try again when one has finished.`,
      retryAfterSeconds: RETRY_SECONDS,
    });
  }
  lanes.set(key, lane);
  lane.uploads += 1;
  try {
    return await upload(lane.inTurn);
  } finally {
    lane.uploads -= 1;
    if (!lane.uploads) lanes.delete(key);
  }
}
