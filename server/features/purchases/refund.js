import { lockUsers } from '../../platform/database/locks.js';
import { sumOf } from '../../platform/database/sql.js';
import { balanceOf, creditsOf, postEntry } from '../credits/ledger.js';
import { expireOverdueGifts, settleGifts } from '../gifts/settle.js';

/** @import { Tx } from '../../platform/context.js' */

/** @typedef {{ id: string, userId: string, sandbox: boolean }} Sale */

/**
 * Takes back, or returns, the difference between what the store has refunded and what earlier
 * refunds claimed. What a balance could not cover is never collected later.
 * @param {Tx} tx with the purchase locked
 * @param {Sale & { refunded: number }} purchase `refunded` is in credits
 */
export async function settleRefund(tx, { refunded, ...sale }) {
  const { id, userId } = sale;
  const soFar = await tx.db
    .selectFrom('storeRefunds')
    .select([sumOf('claimed').as('claimed'), sumOf('taken').as('taken')])
    .where('purchaseId', '=', id)
    .executeTakeFirstOrThrow();
  const claimed = refunded - soFar.claimed;
  if (!claimed) return;

  await lockUsers(tx, [userId]);
  const taken =
    claimed > 0 ? await freeUpCredits(tx, userId, claimed) : Math.min(0, refunded - soFar.taken);
  await tx.db
    .insertInto('storeRefunds')
    .values({ purchaseId: id, claimed, taken, createdAt: tx.now })
    .execute();
  // Also when nothing was taken, so that the member's history shows every refund.
  const kind = claimed > 0 ? 'store_refund' : 'refund_reversal';
  const testDelta = -(await testPartOf(tx, sale, taken, soFar.taken));
  await postEntry(tx, { userId, delta: -taken, testDelta, kind, storeTransactionId: id });
}

/**
 * How much of what a refund takes is test credits. It takes the kind that the purchase gave before
 * the other kind, and a reversal returns what was taken in the opposite order.
 * @param {Tx} tx with the member locked
 * @param {Sale} sale
 * @param {number} taken negative for a reversal, as the result then is
 * @param {number} takenBefore by this purchase's earlier refunds
 */
async function testPartOf(tx, { id, userId, sandbox }, taken, takenBefore) {
  if (taken >= 0) {
    const { balance, testBalance } = await creditsOf(tx, userId);
    return sandbox ? Math.min(taken, testBalance) : Math.max(0, taken - (balance - testBalance));
  }
  const { change } = await tx.db
    .selectFrom('creditLedger')
    .select(sumOf('testDelta').as('change'))
    .where((eb) => eb.and({ userId, storeTransactionId: id }))
    .where('kind', '<>', 'pack')
    .executeTakeFirstOrThrow();
  const [returned, testTaken] = [-taken, -change];
  const paidTaken = takenBefore - testTaken;
  return -(sandbox ? Math.max(0, returned - paidTaken) : Math.min(returned, testTaken));
}

/**
 * Expires waiting gifts, newest first, until the balance covers `wanted`. Left waiting, they would
 * be refunded after the store's refund had found the balance empty, and so mint credits.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {number} wanted
 * @returns {Promise<number>} how much of it the balance now holds
 */
async function freeUpCredits(tx, userId, wanted) {
  await expireOverdueGifts(tx, [userId]);
  let balance = await balanceOf(tx, userId);
  const waiting = await tx.db
    .selectFrom('gifts')
    .select('id')
    .where('senderId', '=', userId)
    .where('status', '=', 'sent')
    .orderBy('seq', 'desc')
    .execute();
  for (const gift of waiting) {
    if (balance >= wanted) break;
    await settleGifts(tx, [gift.id], 'expired', { withdrawnFor: 'store_refund' });
    balance = await balanceOf(tx, userId);
  }
  return Math.min(balance, wanted);
}
