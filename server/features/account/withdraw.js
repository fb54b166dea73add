import { lockUsers } from '../../platform/database/locks.js';
import { endAllSessions } from '../auth/sessions.js';
import { refundGifts } from '../gifts/settle.js';
import { closeMatches } from '../matches/lifecycle.js';
import { findRequest, withdrawRequest } from '../verification/requests.js';
import { deleteVideo, findOwnVideo } from '../videos/videos.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * Hides an account from everyone at once: it is signed out, its chats close, gifts
 * waiting either way are refunded, and what it had in review is erased.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {'blocked' | 'deleted'} status
 */
export async function withdrawAccount(tx, userId, status) {
  await tx.db.updateTable('users').set({ status }).where('id', '=', userId).execute();
  await endAllSessions(tx, userId);

  const waiting = await tx.db
    .selectFrom('gifts')
    .select(['id', 'senderId'])
    .where('status', '=', 'sent')
    .where((eb) => eb.or({ senderId: userId, recipientId: userId }))
    .execute();
  await refundGifts(tx, waiting);
  await closeMatches(tx, userId, {}, { restorable: status === 'blocked' });

  if ((await findRequest(tx, userId))?.status === 'pending') await withdrawRequest(tx, userId);
  if ((await findOwnVideo(tx, userId))?.status === 'in_review') await deleteVideo(tx, userId);
}

/**
 * Hides an account and frees its sign-in identity. `eraseDeletedAccounts` does the rest.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function deleteAccount(tx, userId) {
  const [user] = await lockUsers(tx, [userId]);
  if (user.status === 'deleted') return;
  await withdrawAccount(tx, userId, 'deleted');
  await tx.db
    .updateTable('users')
    .set({ authSubject: null, email: null, role: 'member', deletedAt: tx.now })
    .where('id', '=', userId)
    .execute();
}
