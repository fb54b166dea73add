import { sql } from 'kysely';
import { FAREWELLS } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';
import { expectReply } from '../chat/reminders.js';
import { addNotice } from '../notices/add.js';
import { hasLeftOrBlocked } from '../profiles/visibility.js';
import { requireMatch } from './list.js';

/** @import { Farewell, Match } from '../../../src/common/rules/index.js' */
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
  await addNotice(tx, otherId, 'match', { matchId: id, origin: reason.origin, aboutId: actorId });
  if (match.gift) await expectReply(tx, id, match.gift.senderId === actorId ? otherId : actorId);
  return match;
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 * @param {Farewell} [farewell] without one, the other person cannot tell this from a block
 */
export async function unmatch(tx, userId, matchId, farewell) {
  const [closed] = await closeMatches(tx, userId, { id: matchId });
  if (!closed) throw new Refusal('match_closed');
  if (!farewell) return;
  const otherId = closed.userAId === userId ? closed.userBId : closed.userAId;
  const sentence = FAREWELLS[farewell];
  await addNotice(tx, otherId, 'farewell', { matchId, sentence, aboutId: userId });
}

/**
 * Closes a member's matches: one by its id, the one with a person, or all of them.
 * @param {Tx} tx
 * @param {string} userId
 * @param {{ id?: string, otherId?: string }} which
 * @param {{ restorable?: boolean }} [how] for an account block, which `restoreMatches` undoes
 * @returns those that were open
 */
export async function closeMatches(tx, userId, which, { restorable = false } = {}) {
  const chosen = tx.db
    .selectFrom('matchSides')
    .select('id')
    .where((eb) => eb.and({ userId, ...which }));
  const update = tx.db.updateTable('matches').where('id', 'in', chosen);
  // Blocking someone whose account is already blocked keeps their chat closed for good.
  if (!restorable) await update.set({ restorable }).where('restorable', '=', true).execute();
  const closed = await update
    .set({ status: 'unmatched', closedAt: tx.now, activeAt: tx.now, restorable })
    .where('status', '=', 'active')
    .returning(['id', 'userAId', 'userBId'])
    .execute();
  for (const { id, userAId, userBId } of closed) {
    tx.notify(userAId, 'match:closed', { matchId: id });
    tx.notify(userBId, 'match:closed', { matchId: id });
  }
  return closed;
}

/**
 * Reopens the chats that an account block closed, but for those with someone who has since left,
 * blocked or been blocked.
 * @param {Tx} tx
 * @param {string} userId active again
 */
export async function restoreMatches(tx, userId) {
  const chosen = tx.db
    .selectFrom('matchSides')
    .select('id')
    .where('userId', '=', userId)
    .where((eb) => eb.not(hasLeftOrBlocked(userId, sql.ref('otherId'))));
  /** @type {import('kysely').RawBuilder<Date>} */
  const lastActivity = sql`coalesce(
    (select sent_at from messages where match_id = matches.id and seq = last_seq), created_at
  )`;
  const restored = await tx.db
    .updateTable('matches')
    .set({ status: 'active', closedAt: null, activeAt: lastActivity, restorable: false })
    .where('id', 'in', chosen)
    .where('restorable', '=', true)
    .returning(['id', 'userAId', 'userBId'])
    .execute();
  for (const { id, userAId, userBId } of restored) {
    tx.notify(userAId, 'match:restored', { matchId: id });
    tx.notify(userBId, 'match:restored', { matchId: id });
  }
}
