import { lockUsers } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { postEntries } from '../credits/ledger.js';
import { asRecipientSees, loadGifts, pendingGiftBetween } from '../giftRecords/records.js';
import { addNotices } from '../notices/add.js';

/** @import { Gift } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * The only place where a gift's status changes. Gifts that are no longer `sent` are skipped, so a gift has one
 * outcome and at most one refund however many callers race.
 * @param {Tx} tx
 * @param {string[]} giftIds
 * @param {'accepted' | 'declined' | 'expired'} status
 * @param {Partial<Pick<Gift, 'declineReason' | 'withdrawnFor'>>} [reason]
 */
export async function settleGifts(tx, giftIds, status, reason = {}) {
  if (!giftIds.length) return [];
  const settled = await tx.db
    .updateTable('gifts')
    .set((eb) =>
      status === 'expired'
        ? { status, ...reason, expiresAt: eb.fn('least', ['expiresAt', eb.val(tx.now)]) }
        : { status, ...reason, respondedAt: tx.now },
    )
    .where('id', '=', anyOf(giftIds))
    .where('status', '=', 'sent')
    .returning(['id', 'senderId', 'creditsSpent', 'testCredits'])
    .execute();

  const gifts = await loadGifts(
    tx,
    settled.map(({ id }) => id),
  );
  if (status === 'expired') {
    await postEntries(
      tx,
      settled.map(({ id, senderId, creditsSpent, testCredits }) => ({
        userId: senderId,
        delta: creditsSpent,
        testDelta: testCredits,
        kind: 'gift_refund',
        giftId: id,
      })),
    );
  }
  // Credits that a store's refund takes at once have not come back.
  if (status === 'expired' && !reason.withdrawnFor) {
    const notices = gifts.map(({ id, senderId, recipientId, creditsSpent }) => ({
      userId: senderId,
      details: { giftId: id, credits: creditsSpent, aboutId: recipientId },
    }));
    await addNotices(tx, 'gift_refunded', notices);
  }
  for (const gift of gifts) {
    tx.notify(gift.senderId, 'gift:updated', gift);
    tx.notify(gift.recipientId, 'gift:updated', asRecipientSees(gift));
  }
  return gifts;
}

/**
 * Answers whichever gift is waiting between two members, after a mutual like or a block. A sender
 * who blocks gives their gift up: it is not refunded, and is marked so that it is not shown as the
 * recipient's answer.
 * @param {Tx} tx with both members locked
 * @param {[string, string]} pair the member who acted, then the other
 * @param {'accepted' | 'declined'} status
 * @returns {Promise<string | null>} the gift's id, if there was one
 */
export async function settleGiftBetween(tx, pair, status) {
  const pending = await pendingGiftBetween(tx, pair);
  if (!pending) return null;
  const isForfeit = status === 'declined' && pending.senderId === pair[0];
  const withdrawnFor = isForfeit ? 'block' : null;
  const [gift] = await settleGifts(tx, [pending.id], status, { withdrawnFor });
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
