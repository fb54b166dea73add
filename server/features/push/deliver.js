import { SECOND, after } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { KINDS } from './content.js';
import { claimDue } from './queue.js';

/** @import { Push } from '../../adapters/types.js' */
/** @import { Context } from '../../platform/context.js' */
/** @import { Realtime } from '../../platform/realtime.js' */
/** @import { ClaimedPush } from './queue.js' */

const BATCH = 100;
const FIRST_WAIT_SECONDS = 10;
/** The waits double, so the last try comes after about two hours. */
const MAX_ATTEMPTS = 10;

/**
 * Sends one batch of due pushes, and drops those that are no longer wanted.
 * @param {Context} context
 * @param {Push} push
 * @param {Realtime} realtime
 * @returns {Promise<boolean>} whether more may be due
 */
export async function deliverBatch(context, push, realtime) {
  const claimed = await claimDue(context.scope(), BATCH);
  if (!claimed.length) return false;
  const inTheApp = await realtime.whoIsConnected(claimed.map(({ userId }) => userId));
  const isWanted = (/** @type {ClaimedPush} */ item) =>
    item.isSignedIn &&
    item.isStillNews &&
    item[KINDS[item.data.kind].setting] !== false &&
    !inTheApp.has(item.userId);

  const willRetry = await Promise.all(
    claimed.map((item) => isWanted(item) && attempt(context, push, item)),
  );
  const finished = claimed.filter((_item, index) => !willRetry[index]).map(({ id }) => id);
  await context.db.deleteFrom('pushQueue').where('id', '=', anyOf(finished)).execute();
  return claimed.length === BATCH;
}

/**
 * @param {Context} context
 * @param {Push} push
 * @param {ClaimedPush} item
 * @returns {Promise<boolean>} whether it will be tried again
 */
async function attempt({ clock, db, log }, push, { id, token, topic, data, attempts }) {
  const { title, body } = KINDS[data.kind];
  const outcome = await push.send({ token, topic, title, body, data }).catch((error) => ({
    status: /** @type {const} */ ('failed'),
    reason: String(error.message),
    waitSeconds: 0,
  }));
  if (outcome.status === 'dead_token') {
    await db.deleteFrom('devices').where('token', '=', token).execute();
  }
  if (outcome.status !== 'failed') return false;

  const { reason, waitSeconds } = outcome;
  if (attempts >= MAX_ATTEMPTS) {
    log.error({ reason }, 'A push was given up');
    return false;
  }
  log.warn({ reason }, 'A push failed and will be tried again');
  const backoff = FIRST_WAIT_SECONDS * 2 ** (attempts - 1) * (1 + Math.random() / 2);
  const dueAt = after(clock.realNow(), Math.max(backoff, waitSeconds) * SECOND);
  await db.updateTable('pushQueue').set({ dueAt }).where('id', '=', id).execute();
  return true;
}
