import { lockUsers } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { postEntries } from '../credits/ledger.js';
import { loadGifts, pendingGiftBetween } from '../giftRecords/records.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * The only place where a gift's status changes. Gifts that are no longer `sent` are skipped, so a gift has one
 * outcome and at most one refund however many callers race.
 * @param {Tx} tx
 * @param {string[]} giftIds
 * @param {'accepted' | 'declined' | 'expired'} status
 */
export async function settleGifts(tx, giftIds, status) {
  if (!giftIds.length) return [];
  const settled = await tx.db
    .updateTable('gifts')
    .set((eb) =>
      status === 'expired'
        ? { status, expiresAt: eb.fn('least', ['expiresAt', eb.val(tx.now)]) }
        : { status, respondedAt: tx.now },
    )
    .where('id', '=', anyOf(giftIds))
    .where('status', '=', 'sent')
    .returning('id')
    .execute();

  const gifts = await loadGifts(
    tx,
    settled.map(({ id }) => id),
  );
  if (status === 'expired') {
    await postEntries(
      tx,
      gifts.map(({ id: giftId, senderId: userId, creditsSpent: delta }) => {
        return { userId, delta, kind: 'gift_refund', giftId };
      }),
    );
  }
  for (const gift of gifts) {
    tx.notify(gift.senderId, 'gift:updated', gift);
    tx.notify(gift.recipientId, 'gift:updated', gift);
  }
  return gifts;
}

/**
 * Answers whichever gift is waiting between two members.
 * @param {Tx} tx with both members locked
 * @param {[string, string]} pair
 * @param {'accepted' | 'declined'} status
 * @returns {Promise<string | null>} the gift's id, if there was one
 */
export async function settleGiftBetween(tx, pair, status) {
  const pending = await pendingGiftBetween(tx, pair);
  const [gift] = await settleGifts(tx, pending ? [pending.id] : [], status);
  return gift?.id ?? null;
}

/**
 * Expires waiting gifts, whoever sent them, and refunds their senders.
 * @param {Tx} tx
 * @param {{ id: string, senderId: string }[]} gifts
 */
export async function refundGifts(tx, gifts) {
  const senderIds = gifts.map((gift) => gift.senderId);
  const giftIds = gifts.map((gift) => gift.id);
  await lockUsers(tx, senderIds);
  await settleGifts(tx, giftIds, 'expired');
}

/**
 * Refunds these members' overdue gifts now, without waiting for the job.
 * @param {Tx} tx with the members locked
 * @param {string[]} senderIds
 */
export async function expireOverdueGifts(tx, senderIds) {
  const overdue = await tx.db
    .selectFrom('gifts')
    .select('id')
    .where('senderId', '=', anyOf(senderIds))
    .where('status', '=', 'sent')
    .where('expiresAt', '<=', tx.now)
    .execute();
  await settleGifts(
    tx,
    overdue.map(({ id }) => id),
    'expired',
  );
}
