// A claim is on a member, as in the other queues. A held photo is also part of its owner's case, so
// it is claimed as that, and is never before two moderators at once.
import { sql } from 'kysely';
import { PHOTOS_PER_GRID } from '../../../../src/common/rules/index.js';
import { takeLock } from '../../../platform/database/locks.js';
import { anyOf } from '../../../platform/database/sql.js';
import { claimEnd } from '../../moderation/claims.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Tx } from '../../../platform/context.js' */

/** @typedef {{ userId: string, isHidden: boolean }} Review */

const topicOf = (/** @type {Review} */ { isHidden }) => (isHidden ? 'case' : 'photos');

/**
 * A condition on `claims`.
 * @param {string} moderatorId
 * @returns {RawBuilder<boolean>}
 */
export const photoClaimsOf = (moderatorId) =>
  sql`queue = 'photos' and moderator_id = ${moderatorId}`;

/**
 * Renews the photos that a moderator is looking at or, if there are none, deals a new grid.
 * @param {Tx} tx
 * @param {string} moderatorId
 * @param {string[]} holding their paths
 * @returns {Promise<string[]>} the ids of their reviews
 */
export async function claimPhotos(tx, moderatorId, holding) {
  const { db, now } = tx;
  await takeLock(db, 'claims on case');
  // As a scalar subquery, this never becomes a join over the whole queue.
  /** @type {RawBuilder<boolean>} */
  const isFree = sql`coalesce((
    select (moderator_id = ${moderatorId}) = (skipped_at is null) from claims
    where topic = case when is_hidden then 'case' else 'photos' end
      and claims.user_id = photo_reviews.user_id and expires_at > ${now}
  ), true)`;
  const reviews = await db
    .selectFrom('photoReviews')
    .select(['id', 'userId', 'isHidden'])
    .where('userId', '<>', moderatorId)
    .where(isFree)
    .$if(holding.length > 0, (query) => query.where('path', '=', anyOf(holding)))
    .orderBy('place')
    .limit(PHOTOS_PER_GRID)
    .execute();
  await db
    .deleteFrom('claims')
    .where((eb) =>
      eb.or([
        eb.and([photoClaimsOf(moderatorId), eb('skippedAt', 'is', null)]),
        eb('topic', '=', 'photos').and('expiresAt', '<=', now),
      ]),
    )
    .execute();
  await writeClaims(tx, moderatorId, reviews);
  return reviews.map(({ id }) => id);
}

/**
 * Leaves photos to the other moderators, for as long as a claim lasts.
 * @param {Tx} tx
 * @param {string} moderatorId
 * @param {Review[]} reviews
 */
export async function skipPhotos({ db, now }, moderatorId, reviews) {
  for (const review of reviews) {
    await db
      .updateTable('claims')
      .set({ skippedAt: now, expiresAt: claimEnd(now) })
      .where((eb) => eb.and({ topic: topicOf(review), userId: review.userId, moderatorId }))
      .execute();
  }
}

/**
 * @param {Tx} tx
 * @param {string} moderatorId
 * @param {Review[]} reviews
 */
async function writeClaims({ db, now }, moderatorId, reviews) {
  if (!reviews.length) return;
  const claim = { queue: 'photos', moderatorId, skippedAt: null, expiresAt: claimEnd(now) };
  const rows = new Map(
    reviews.map((review) => [
      `${topicOf(review)} ${review.userId}`,
      { ...claim, topic: topicOf(review), userId: review.userId },
    ]),
  );
  await db
    .insertInto('claims')
    .values([...rows.values()])
    .onConflict((earlier) => earlier.columns(['topic', 'userId']).doUpdateSet(claim))
    .execute();
}
