import { sql } from 'kysely';
import { lockUsers } from '../../platform/database/locks.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { settleGiftBetween } from '../gifts/settle.js';
import { createMatch } from '../matches/lifecycle.js';
import { requireMatch } from '../matches/list.js';
import { assertVisible, requireVisible, visibilityOf } from '../profiles/visibility.js';
import { lapsedBy } from './lapsedSwipes.js';
import { limitReached } from './limitReached.js';

/** @import { Match, NewSwipe } from '../../../src/common/rules/index.js' */
/** @import { Context, Scope, Tx } from '../../platform/context.js' */
/** @import { Visibility } from '../profiles/visibility.js' */

/** @typedef {Visibility & { outcome: 'saved' | 'limit' | 'mutual' | null, renewsAt: Date }} Recorded */

/**
 * Records a like or a pass. It is the most frequent write, so it takes one statement unless it
 * makes a match.
 * @param {Context} context
 * @param {string} swiperId
 * @param {NewSwipe} swipe
 * @returns {Promise<Match | null>}
 */
export async function swipe(context, swiperId, { targetId, action, keepLike = false }) {
  const scope = context.scope();
  const perDay = context.config.LIKES_PER_DAY;
  // record_swipe is strict, so without a target it does nothing.
  /** @type {import('kysely').RawBuilder<Recorded>} */
  const record = sql`
    select * from (${visibilityOf(scope, swiperId, targetId)} offset 0) seen, record_swipe(
      ${swiperId}, case when is_visible and match_id is null then ${targetId}::uuid end,
      ${action}, ${keepLike}, ${perDay}, ${scope.now}, ${lapsedBy(scope.now)}
    ) ${PREPARED}`;
  const { matchId, outcome, renewsAt } = assertVisible((await record.execute(scope.db)).rows[0]);
  if (outcome === 'limit') throw limitReached(scope, 'like_limit', { perDay, renewsAt });
  if (outcome === 'mutual') return context.transact((tx) => likeWithLock(tx, swiperId, targetId));
  return matchId && action === 'like' ? requireMatch(scope, swiperId, matchId) : null;
}

/**
 * Saves a like with both members locked. If it meets a like it makes the match, which also accepts
 * any gift that is waiting between the two.
 * @param {Tx} tx
 * @param {string} swiperId
 * @param {string} targetId
 */
export async function likeWithLock(tx, swiperId, targetId) {
  /** @type {[string, string]} */
  const pair = [swiperId, targetId];
  await lockUsers(tx, pair);
  const { matchId } = await requireVisible(tx, swiperId, targetId);
  if (matchId) return requireMatch(tx, swiperId, matchId);

  const like = /** @type {const} */ ({ action: 'like', createdAt: tx.now });
  await tx.db
    .insertInto('swipes')
    .values({ swiperId, targetId, ...like })
    .onConflict((earlier) => earlier.columns(['swiperId', 'targetId']).doUpdateSet(like))
    .execute();
  const theirLike = await tx.db
    .selectFrom('swipes')
    .select('action')
    .where((eb) => eb.and({ swiperId: targetId, targetId: swiperId, action: 'like' }))
    .executeTakeFirst();
  if (!theirLike) return null;
  const giftId = await settleGiftBetween(tx, pair, 'accepted');
  return createMatch(tx, pair, { origin: 'mutual_like', giftId });
}

/**
 * Takes back a pass, if there is one. A like is never taken back this way.
 * @param {Scope} scope
 * @param {string} swiperId
 * @param {string} targetId
 */
export async function undoPass({ db }, swiperId, targetId) {
  await db
    .deleteFrom('swipes')
    .where((eb) => eb.and({ swiperId, targetId, action: 'pass' }))
    .execute();
}
