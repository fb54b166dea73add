// The part of a chat that the device holds: messages in order of `seq`, oldest first.

/** @import { Message } from '../../common/rules' */

/**
 * Messages can arrive twice and out of order. One that was read never becomes unread.
 * @param {Message[]} held
 * @param {Message[]} arrived
 */
export function withMessages(held, arrived) {
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  for (const message of arrived) {
    const known = bySeq.get(message.seq);
    if (!known || (message.readAt && !known.readAt)) bySeq.set(message.seq, message);
  }
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}

/**
 * Adds a page from the server, and drops older messages that do not join up with it.
 * Scrolling back fetches those again, so a gap is never shown.
 * @param {Message[]} held
 * @param {Message[]} page newest first
 */
export function withPage(held, page) {
  const merged = withMessages(held, page);
  let first = merged.findIndex(({ seq }) => seq === page.at(-1)?.seq);
  while (first > 0 && merged[first - 1].seq === merged[first].seq - 1) first -= 1;
  return first > 0 ? merged.slice(first) : merged;
}

/**
 * @param {Message[]} held
 * @param {import('../../common/rules').ServerEvents['message:read']} receipt
 */
export function withReceipt(held, { readerId, throughSeq, readAt }) {
  return held.map((message) =>
    message.readAt || message.senderId === readerId || message.seq > throughSeq
      ? message
      : { ...message, readAt },
  );
}

/** @param {Message[]} held */
export function hasGap(held) {
  return held.length > 0 && held[held.length - 1].seq - held[0].seq >= held.length;
}
