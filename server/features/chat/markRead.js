import { Refusal } from '../../platform/errors.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * Marks the chat as opened and all that the other person has sent as read, and tells both people's devices.
 * @param {Tx} tx
 * @param {string} readerId
 * @param {string} matchId
 */
export async function markRead({ db, now, notify }, readerId, matchId) {
  const match = await db
    .selectFrom('matches')
    .selectAll()
    .where((eb) => eb.and({ id: matchId, status: 'active' }))
    .where((eb) => eb.or({ userAId: readerId, userBId: readerId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('match_closed'));
  const side = match.userAId === readerId ? 'A' : 'B';
  if (match[`unread${side}`] === 0 && match[`opened${side}`]) return;

  await db
    .updateTable('messages')
    .set({ readAt: now })
    .where('matchId', '=', matchId)
    .where('seq', '>', match[`readSeq${side}`])
    .where('senderId', '<>', readerId)
    .execute();
  await db
    .updateTable('matches')
    .set(`readSeq${side}`, match.lastSeq)
    .set(`unread${side}`, 0)
    .set(`unreadSince${side}`, null)
    .set(`opened${side}`, true)
    .where('id', '=', matchId)
    .execute();

  const receipt = { matchId, readerId, throughSeq: match.lastSeq, readAt: now.toISOString() };
  notify(readerId, 'message:read', receipt);
  // That a chat with nothing to read was opened is no business of the other person's.
  if (match[`unread${side}`]) {
    notify(side === 'A' ? match.userBId : match.userAId, 'message:read', receipt);
  }
}
