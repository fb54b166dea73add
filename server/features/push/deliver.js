import { SECOND, after } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { KINDS } from '../notices/kinds.js';
import { claimDue, enqueueDue, postponeMail } from './queue.js';

/** @import { Push, PushMessage } from '../../adapters/types.js' */
/** @import { Context } from '../../platform/context.js' */
/** @import { ClaimedPush } from './queue.js' */

/** Also the most requests that a process has open to the push service. */
const BATCH = 100;
const FIRST_WAIT_SECONDS = 10;
/** The waits double, so the last try comes after about two hours. */
const MAX_ATTEMPTS = 10;

/**
 * Pushes the notices that are still unseen to each of their members' phones.
 * @param {Context} context
 * @param {Push} push
 */
export async function sendDuePushes(context, push) {
  while ((await enqueueDue(context.scope(), BATCH)) === BATCH);
  while ((await deliverBatch(context, push)) === BATCH);
}

/**
 * Sends one batch of due pushes, and drops those that are no longer wanted.
 * @param {Context} context
 * @param {Push} push
 * @returns {Promise<number>} how many were due
 */
async function deliverBatch(context, push) {
  const claimed = await claimDue(context.scope(), BATCH);
  if (!claimed.length) return 0;
  const willRetry = await Promise.all(
    claimed.map((item) => isWanted(item) && attempt(context, push, item)),
  );
  const finished = claimed.filter((_item, index) => !willRetry[index]).map(({ id }) => id);
  await context.db.deleteFrom('pushQueue').where('id', '=', anyOf(finished)).execute();
  return claimed.length;
}

/** @param {ClaimedPush} item */
function isWanted({ kind, isSignedIn, isNews, switchedOff }) {
  const { setting } = KINDS[kind];
  return isSignedIn && isNews && !(setting && switchedOff?.includes(setting));
}

/**
 * Version 1.0.0 of the app finds the screen by `matchId` and `review`, and later ones by `path`.
 * @param {ClaimedPush} item
 * @returns {PushMessage}
 */
function toMessage({ token, kind, details }) {
  const { title, body, path } = KINDS[kind];
  const { matchId, review } = /** @type {{ matchId?: string, review?: string }} */ (details);
  const topic = `${kind}:${matchId ?? review ?? 'any'}`;
  return { token, topic, title, body, data: { kind, path: path(details), matchId, review } };
}

/**
 * @param {Context} context
 * @param {Push} push
 * @param {ClaimedPush} item
 * @returns {Promise<boolean>} whether it will be tried again
 */
async function attempt({ clock, db, log, scope }, push, item) {
  const { id, noticeId, kind, token, attempts } = item;
  const outcome = await push.send(toMessage(item)).catch((error) => ({
    status: /** @type {const} */ ('failed'),
    reason: String(error.message),
    waitSeconds: 0,
  }));
  if (outcome.status === 'dead_token') {
    await db.deleteFrom('devices').where('token', '=', token).execute();
  }
  const { setting, mailAfter } = KINDS[kind];
  if (outcome.status === 'sent' && setting && mailAfter === undefined) {
    await postponeMail(scope(), noticeId);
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
