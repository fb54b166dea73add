import { addNotice } from '../notices/add.js';
import { requireMatch } from './list.js';

/** @import { Match } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * @param {Tx} tx with both members locked
 * @param {[string, string]} pair the member who acted, then the other
 * @param {{ origin: Match['origin'], giftId: string | null }} reason
 * @returns {Promise<Match>} as the member who acted sees it
 */
export async function createMatch(tx, pair, reason) {
  const [actorId, otherId] = pair;
  const [userAId, userBId] = pair.toSorted();
  const { id } = await tx.db
    .insertInto('matches')
    .values({ userAId, userBId, ...reason, createdAt: tx.now, activeAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const match = await requireMatch(tx, actorId, id);
  tx.notify(actorId, 'match:new', match);
  tx.notify(otherId, 'match:new', await requireMatch(tx, otherId, id));
  await addNotice(tx, otherId, 'match', { matchId: id, aboutId: actorId });
  return match;
}

/**
 * Closes a member's matches for good: one by its id, the one with a person, or all of them.
 * @param {Tx} tx
 * @param {string} userId
 * @param {{ id?: string, otherId?: string }} which
 * @returns {Promise<number>} how many were open
 */
export async function closeMatches(tx, userId, which) {
  const chosen = tx.db
    .selectFrom('matchSides')
    .select('id')
    .where((eb) => eb.and({ userId, ...which }));
  const closed = await tx.db
    .updateTable('matches')
    .set({ status: 'unmatched', closedAt: tx.now, activeAt: tx.now })
    .where('id', 'in', chosen)
    .where('status', '=', 'active')
    .returning(['id', 'userAId', 'userBId'])
    .execute();
  for (const { id, userAId, userBId } of closed) {
    tx.notify(userAId, 'match:closed', { matchId: id });
    tx.notify(userBId, 'match:closed', { matchId: id });
  }
  return closed.length;
}
