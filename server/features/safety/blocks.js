import { lockUsers } from '../../platform/database/locks.js';
import { toPage } from '../../platform/http/paging.js';
import { settleGiftBetween } from '../gifts/settle.js';
import { closeMatches } from '../matches/lifecycle.js';
import { requireTarget } from './target.js';

/** @import { BlockedMember, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * Hides two members from each other. A waiting gift is declined, so a block never buys a refund.
 * @param {Tx} tx
 * @param {string} blockerId
 * @param {string} blockedId
 */
export async function blockMember(tx, blockerId, blockedId) {
  await lockUsers(tx, [blockerId, blockedId]);
  await requireTarget(tx, blockerId, blockedId);
  await tx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: tx.now })
    .onConflict((repeat) => repeat.doNothing())
    .execute();
  // Otherwise a like from before the block could make a match after it is lifted.
  await tx.db
    .deleteFrom('swipes')
    .where((eb) => eb.and({ swiperId: blockerId, targetId: blockedId, action: 'like' }))
    .execute();
  await settleGiftBetween(tx, [blockerId, blockedId], 'declined');
  await closeMatches(tx, blockerId, { otherId: blockedId });
}

/**
 * A match that the block closed stays closed.
 * @param {Scope} scope
 * @param {string} blockerId
 * @param {string} blockedId
 */
export async function unblockMember({ db }, blockerId, blockedId) {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

/**
 * @param {Scope} scope
 * @param {string} blockerId
 * @param {PageRequest} page
 * @returns {Promise<Page<BlockedMember>>} newest first
 */
export async function listBlocks({ db }, blockerId, { cursor, limit }) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('profiles', 'userId', 'blockedId')
    .select(['seq', 'userId', 'displayName', 'createdAt'])
    .where('blockerId', '=', blockerId)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const members = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(members, limit, (row) => row.seq);
}
