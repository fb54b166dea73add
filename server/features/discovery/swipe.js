import { lockUsers } from '../../platform/database/locks.js';
import { settleGiftBetween } from '../gifts/settle.js';
import { createMatch } from '../matches/lifecycle.js';
import { requireMatch } from '../matches/list.js';
import { requireVisible } from '../profiles/visibility.js';

/** @import { Match } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * Records a like or a pass. A like that meets a like makes a match, which also accepts any gift
 * that is waiting between the two.
 * @param {Tx} tx
 * @param {string} swiperId
 * @param {{ targetId: string, action: 'like' | 'pass' }} swipe
 * @returns {Promise<Match | null>}
 */
export async function swipe(tx, swiperId, { targetId, action }) {
  /** @type {[string, string]} */
  const pair = [swiperId, targetId];
  await lockUsers(tx, pair);
  const { matchId } = await requireVisible(tx, swiperId, targetId);
  if (matchId) return action === 'like' ? requireMatch(tx, swiperId, matchId) : null;

  const latest = { action, createdAt: tx.now };
  await tx.db
    .insertInto('swipes')
    .values({ swiperId, targetId, ...latest })
    .onConflict((earlier) => earlier.columns(['swiperId', 'targetId']).doUpdateSet(latest))
    .execute();
  if (action === 'pass') return null;

  const likedBack = await tx.db
    .selectFrom('swipes')
    .select('action')
    .where((eb) => eb.and({ swiperId: targetId, targetId: swiperId, action: 'like' }))
    .executeTakeFirst();
  if (!likedBack) return null;
  const giftId = await settleGiftBetween(tx, pair, 'accepted');
  return createMatch(tx, pair, { origin: 'mutual_like', giftId });
}
