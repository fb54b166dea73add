import {
  addMonths,
  formatBookDay,
  formatMoney,
  formatMonth,
  formatMonths,
  formatSum,
} from '../../../src/common/rules/index.js';
import { DAY, after, utcDate } from '../../platform/clock.js';
import { takeLock } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { selectPayouts, selectValidPayouts } from './list.js';
import { announcePayout, retractPayout } from './notices.js';
import { lastFinishedMonth, listDebts } from './owed.js';

/** @import { Money } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Receipt } from './receipts.js' */

/** @typedef {{ charity: { id: string, name: string }, month: string, currency?: string }} DebtChoice */
/** @typedef {{ paidOn: string, reference: string, note?: string, receipt: Receipt }} Proof */

const refusal = (/** @type {string} */ message) => new Refusal('invalid', { message });

/**
 * What a payout for `month` must cover: that month, and every unpaid one carried over into it.
 * @param {Scope} scope
 * @param {DebtChoice} choice `currency` is needed only if several are owed
 */
export async function requireDebt(scope, { charity, month, currency }) {
  if (month > lastFinishedMonth(scope.now)) {
    throw refusal(`${formatMonth(month)} is not over yet (UTC), so it cannot be paid.`);
  }
  const payouts = await selectValidPayouts(scope)
    .innerJoin('paidMonths as paid', 'paid.payoutId', 'payouts.id')
    .where((eb) => eb.and({ 'paid.charityId': charity.id, month, 'paid.currency': currency }))
    .execute();
  const debts = (await listDebts(scope, { through: month, charityId: charity.id })).filter(
    (debt) => !payouts.some((payout) => payout.currency === debt.currency),
  );
  const chosen = debts.filter((debt) => !currency || debt.currency === currency);
  if (chosen.length === 1) return chosen[0];

  if (chosen.length) {
    throw refusal(`${charity.name} is owed ${formatSum(chosen)}. Say which currency was paid.`);
  }
  if (payouts.length) {
    const [{ id, paidOn }] = payouts;
    throw refusal(
      `${formatMonth(month)} was already paid to ${charity.name} on ${formatBookDay(paidOn)}, by payout ${id}. If that record is wrong, void it first.`,
    );
  }
  const owed = debts.length ? `${formatSum(debts)}, and no ${currency},` : 'nothing';
  throw refusal(`${charity.name} is owed ${owed} up to ${formatMonth(month)}.`);
}

/**
 * Records money that the operator has paid, and tells everyone whose gift it covers.
 * @param {Tx} tx
 * @param {DebtChoice & Money & Proof} payout
 */
export async function recordPayout(tx, { charity, month, receipt, ...payment }) {
  const { db, now } = tx;
  const { currency, amount, paidOn } = payment;
  await takeLock(db, `payouts ${charity.id}`);
  const debt = await requireDebt(tx, { charity, month, currency });
  const { months, charityId } = debt;
  if (amount < debt.amount) {
    throw refusal(
      `${formatMoney(payment)} is less than the ${formatMoney(debt)} owed to ${charity.name} for ${formatMonths(months)}.`,
    );
  }
  if (paidOn < `${addMonths(month, 1)}-01`) {
    throw refusal(`${formatBookDay(paidOn)} is before the end of ${formatMonth(month)}.`);
  }
  // East of UTC it may already be tomorrow.
  if (paidOn > utcDate(after(now, DAY))) {
    throw refusal(`${formatBookDay(paidOn)} is in the future. Record a payout once it is paid.`);
  }

  const payout = await db
    .insertInto('payouts')
    .values({ ...payment, charityId, months, pledged: debt.amount, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const payoutId = payout.id;
  await db
    .insertInto('payoutReceipts')
    .values({ payoutId, ...receipt })
    .execute();
  await db
    .insertInto('paidMonths')
    .values(months.map((paid) => ({ charityId, currency, month: paid, payoutId })))
    .execute();
  await announcePayout(tx, payout, charity.name);
  return payout;
}

/**
 * Marks a payout as a mistake. Its record stays, and its months are owed again.
 * @param {Tx} tx
 * @param {string} payoutId
 * @param {string} reason
 */
export async function voidPayout(tx, payoutId, reason) {
  const { db, now } = tx;
  const payout = await selectPayouts(tx)
    .where('payouts.id', '=', payoutId)
    .executeTakeFirstOrThrow(() => refusal(`There is no payout ${payoutId}.`));
  await takeLock(db, `payouts ${payout.charityId}`);
  await db
    .insertInto('payoutVoids')
    .values({ payoutId, reason, createdAt: now })
    .onConflict((repeat) => repeat.doNothing())
    .returning('payoutId')
    .executeTakeFirstOrThrow(() => refusal('That payout is already void.'));
  await db.deleteFrom('paidMonths').where('payoutId', '=', payoutId).execute();
  await retractPayout(tx, payoutId);
  return payout;
}
