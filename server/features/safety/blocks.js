// blocks.sql turns each entry of `blocked_people` into the pairs of accounts that it keeps apart.
import { sql } from 'kysely';
import { lockUsers } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { toPage } from '../../platform/http/paging.js';
import { settleGiftBetween } from '../gifts/settle.js';
import { closeMatches } from '../matches/lifecycle.js';
import { nameKnownTo } from '../profiles/formerNames.js';
import { matchBetween } from '../profiles/visibility.js';
import { findMailbox, lockMailbox } from './mailbox.js';
import { requireTarget } from './target.js';

/** @import { BlockPreview, BlockedMember, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

const ERASED_NAME = 'Former member';

/**
 * Hides two members' mailboxes from each other. A waiting gift is declined, so a block never buys
 * a refund.
 * @param {Tx} tx
 * @param {string} blockerId
 * @param {string} blockedId
 */
export async function blockMember(tx, blockerId, blockedId) {
  const { db, now } = tx;
  await requireTarget(tx, blockerId, blockedId);
  const { displayName } = await db
    .selectNoFrom(nameKnownTo(blockerId, sql`${blockedId}::uuid`).as('displayName'))
    .executeTakeFirstOrThrow();
  const theirs = await lockMailbox(tx, blockedId);
  const mine = (await findMailbox(tx, blockerId)).accountIds.filter((id) => id !== blockedId);
  await lockUsers(tx, [...mine, ...theirs.accountIds]);

  for (const pair of await findConnected(tx, mine, theirs.accountIds)) {
    await settleGiftBetween(tx, [pair.userId, pair.otherId], 'declined');
    await closeMatches(tx, pair.userId, { otherId: pair.otherId });
  }
  // Otherwise a like from before the block could make a match after it is lifted.
  await db
    .deleteFrom('swipes')
    .where('swiperId', '=', anyOf(mine))
    .where('targetId', '=', anyOf(theirs.accountIds))
    .where('action', '=', 'like')
    .execute();
  const entry = { blockedId, displayName, mailboxHashes: [theirs.mailboxHash], createdAt: now };
  await db
    .insertInto('blockedPeople')
    .values(mine.map((id) => ({ ...entry, blockerId: id })))
    .onConflict((repeat) => repeat.doNothing())
    .execute();
}

/**
 * The pairs, one from each list, that have a match or a waiting gift.
 * @param {Scope} scope
 * @param {string[]} mine
 * @param {string[]} theirs
 */
function findConnected({ db }, mine, theirs) {
  /** @typedef {'senderId' | 'recipientId'} Side */
  const gifts = (/** @type {Side} */ mySide, /** @type {Side} */ theirSide) =>
    db
      .selectFrom('gifts')
      .select([`${mySide} as userId`, `${theirSide} as otherId`])
      .where(mySide, '=', anyOf(mine))
      .where(theirSide, '=', anyOf(theirs))
      .where('status', '=', 'sent');
  return db
    .selectFrom('matchSides')
    .select(['userId', 'otherId'])
    .where('userId', '=', anyOf(mine))
    .where('otherId', '=', anyOf(theirs))
    .union(gifts('senderId', 'recipientId'))
    .union(gifts('recipientId', 'senderId'))
    .execute();
}

/**
 * @param {Scope} scope
 * @param {string} blockerId
 * @param {string} blockedId
 * @returns {Promise<BlockPreview>}
 */
export async function previewBlock({ db, now }, blockerId, blockedId) {
  const [entry, gift] = await Promise.all([
    db
      .selectFrom('blockedPeople')
      .select('seq')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .executeTakeFirst(),
    db
      .selectFrom('gifts')
      .select('creditsSpent')
      .where((eb) => eb.and({ senderId: blockerId, recipientId: blockedId, status: 'sent' }))
      .where('expiresAt', '>', now)
      .executeTakeFirst(),
  ]);
  return { blocked: Boolean(entry), forfeitedCredits: gift?.creditsSpent ?? 0 };
}

/**
 * A match that the block closed stays closed.
 * @param {Scope} scope
 * @param {string} blockerId
 * @param {string} blockedId
 */
export async function unblockMember(scope, blockerId, blockedId) {
  const { accountIds } = await findMailbox(scope, blockerId);
  await scope.db
    .deleteFrom('blockedPeople')
    .where('blockerId', '=', anyOf(accountIds))
    .where('blockedId', '=', blockedId)
    .execute();
}

/**
 * Only those whom the member named: their other accounts are not the blocker's to know.
 * @param {Scope} scope
 * @param {string} blockerId
 * @param {PageRequest} page
 * @returns {Promise<Page<BlockedMember>>} newest first
 */
export async function listBlocks({ db }, blockerId, { cursor, limit }) {
  const rows = await db
    .selectFrom('blockedPeople')
    .select(['seq', 'blockedId', 'displayName', 'createdAt'])
    .select(matchBetween(blockerId, sql.ref('blockedId')).as('matchId'))
    .where('blockerId', '=', blockerId)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const members = rows.map((row) => ({
    seq: row.seq,
    userId: row.blockedId,
    displayName: row.displayName ?? ERASED_NAME,
    createdAt: row.createdAt.toISOString(),
    wasMatched: row.matchId !== null,
  }));
  return toPage(members, limit, (row) => row.seq);
}
