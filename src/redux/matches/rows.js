// How events change a row of the Matches list, in the query's pages and in the saved copy alike.

/** @import { Match, Message } from '../../common/rules' */

/**
 * @param {Match} match a draft
 * @param {Message} message
 * @returns {'first' | undefined} whether the row moves to the top
 */
export function applyMessage(match, message) {
  if (message.seq <= (match.lastMessage?.seq ?? 0)) return undefined;
  match.lastMessage = message;
  match.isNew = false;
  if (message.senderId === match.profile.userId) match.unreadCount += 1;
  return 'first';
}

/**
 * @param {Match} match a draft
 * @param {{ readerId: string, throughSeq: number }} receipt
 */
export function applyRead(match, { readerId, throughSeq }) {
  if (readerId === match.profile.userId) return;
  const newer = (match.lastMessage?.seq ?? 0) - throughSeq;
  match.unreadCount = Math.max(0, Math.min(match.unreadCount, newer));
  match.isNew = false;
}
