import { Refusal } from '../../platform/errors.js';

/** @import { ReadMark } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * Marks a chat as opened and the other person's messages as read, and tells both people's devices.
 * @param {Tx} tx
 * @param {string} readerId
 * @param {ReadMark} mark
 */
export async function markRead({ db, now, notify }, readerId, mark) {
  const { matchId } = mark;
  const match = await db
    .selectFrom('matches')
    .selectAll()
    .where((eb) => eb.and({ id: matchId, status: 'active' }))
    .where((eb) => eb.or({ userAId: readerId, userBId: readerId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('match_closed'));
  const [side, writerId] =
    match.userAId === readerId
      ? /** @type {const} */ (['A', match.userBId])
      : /** @type {const} */ (['B', match.userAId]);
  if (match[`unread${side}`] === 0 && match[`opened${side}`]) return;

  const readSeq = match[`readSeq${side}`];
  const throughSeq = Math.max(readSeq, Math.min(match.lastSeq, mark.throughSeq ?? Infinity));
  const { numUpdatedRows } = await db
    .updateTable('messages')
    .set({ readAt: now })
    .where('matchId', '=', matchId)
    .where((eb) => eb.between('seq', readSeq + 1, throughSeq))
    .where('senderId', '=', writerId)
    .executeTakeFirstOrThrow();
  const unread = throughSeq < match.lastSeq ? match[`unread${side}`] - Number(numUpdatedRows) : 0;
  await db
    .updateTable('matches')
    .set(`readSeq${side}`, throughSeq)
    .set(`unread${side}`, unread)
    .set(`unreadSince${side}`, unread ? match[`unreadSince${side}`] : null)
    .set(`opened${side}`, true)
    .where('id', '=', matchId)
    .execute();

  const receipt = { matchId, readerId, throughSeq, readAt: now.toISOString() };
  notify(readerId, 'message:read', receipt);
  // The other person is not told that a chat with nothing to read was opened.
  if (numUpdatedRows) notify(writerId, 'message:read', receipt);
}
