import { sql } from 'kysely';
import { CLAIM_MINUTES } from '../../../src/common/rules/index.js';
import { MINUTE, after } from '../../platform/clock.js';
import { takeLock } from '../../platform/database/locks.js';
import { waitingFor } from './waiting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ModerationQueue } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { WaitingItem } from './waiting.js' */

/** A member's reports and flags are one case, so one claim covers both queues. */
const topicOf = (/** @type {ModerationQueue} */ queue) =>
  queue === 'reports' || queue === 'flags' ? 'case' : queue;

/**
 * Renews what a moderator holds of a queue, and tops it up from the front. What they skipped is
 * left to the others for as long as a claim lasts.
 * @param {Tx} tx
 * @param {ModerationQueue} queue
 * @param {string} moderatorId
 * @param {number} limit how many to hold
 * @returns {Promise<WaitingItem[]>} in the queue's order
 */
export async function claimItems(tx, queue, moderatorId, limit) {
  const { db, now } = tx;
  const topic = topicOf(queue);
  await takeLock(db, `claims on ${topic}`);
  await db.deleteFrom('claims').where('topic', '=', topic).where('expiresAt', '<=', now).execute();
  const claims = await db.selectFrom('claims').selectAll().where('topic', '=', topic).execute();
  const mine = claims.filter((claim) => claim.moderatorId === moderatorId);

  /** @type {(members: { userId: string }[], among: boolean, most: number) => Promise<WaitingItem[]>} */
  async function read(members, among, most) {
    const ids = members.map(({ userId }) => userId);
    /** @type {RawBuilder<WaitingItem>} */
    const query = sql`
      select * from ${waitingFor(queue, moderatorId)}
        and item.user_id ${among ? sql`= any` : sql`<> all`}(${ids}::uuid[])
      order by place limit ${most}`;
    return most > 0 && (ids.length || !among) ? (await query.execute(db)).rows : [];
  }

  const held = await read(
    mine.filter((claim) => !claim.skippedAt),
    true,
    limit,
  );
  const taken = claims.filter((claim) => !claim.skippedAt || mine.includes(claim));
  const items = [...held, ...(await read(taken, false, limit - held.length))];

  await deleteClaims(tx, queue, moderatorId).where('skippedAt', 'is', null).execute();
  const claim = { queue, moderatorId, skippedAt: null, expiresAt: claimEnd(now) };
  if (items.length) {
    await db
      .insertInto('claims')
      .values(items.map(({ userId }) => ({ ...claim, topic, userId })))
      .onConflict((earlier) => earlier.columns(['topic', 'userId']).doUpdateSet(claim))
      .execute();
  }
  return items.sort((one, other) => one.place - other.place);
}

export const claimEnd = (/** @type {Date} */ now) => after(now, CLAIM_MINUTES * MINUTE);

/**
 * Gives one item back to the team.
 * @param {Tx} tx
 * @param {ModerationQueue} queue
 * @param {string} moderatorId
 * @param {string} userId whom the item is about
 */
export async function skipItem({ db, now }, queue, moderatorId, userId) {
  const topic = topicOf(queue);
  await takeLock(db, `claims on ${topic}`);
  await db
    .updateTable('claims')
    .set({ skippedAt: now, expiresAt: claimEnd(now) })
    .where((eb) => eb.and({ topic, userId, moderatorId }))
    .execute();
}

/**
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {string} moderatorId
 */
export const deleteClaims = ({ db }, queue, moderatorId) =>
  db.deleteFrom('claims').where((eb) => eb.and({ queue, moderatorId }));
