// Money is a whole number of a currency's minor units. Different currencies are never added.
import { addMonths, startOfMonth } from './months.js';

/** @import { Money } from './apiTypes.js' */

/** A month's pledges are overdue if they are unpaid this long after it ends. */
export const PAYOUT_DUE_DAYS = 60;

/** @param {string} month the last day on which paying it is in time */
export function dueDayOf(month) {
  const day = startOfMonth(addMonths(month, 1));
  day.setUTCDate(PAYOUT_DUE_DAYS);
  return day.toISOString().slice(0, 10);
}

// From ISO 4217. Intl's own figures differ between engines, which must never move a decimal point.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** @param {string} currency */
export function decimalsOf(currency) {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** @param {Money} money shown as "€4.50", or as "€412" when it is whole */
export function formatMoney({ amount, currency }) {
  const unit = 10 ** decimalsOf(currency);
  const digits = amount % unit ? decimalsOf(currency) : 0;
  return (amount / unit).toLocaleString('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

/**
 * @param {Money[]} amounts
 * @returns {Money[]} one for each currency that has any
 */
export function sumByCurrency(amounts) {
  /** @type {Map<string, number>} */
  const sums = new Map();
  for (const { amount, currency } of amounts)
    sums.set(currency, (sums.get(currency) ?? 0) + amount);
  return [...sums]
    .filter(([, amount]) => amount)
    .map(([currency, amount]) => ({ amount, currency }));
}

/** @param {Money[]} amounts shown as "€4.50 and £2" */
export const formatSum = (amounts) => sumByCurrency(amounts).map(formatMoney).join(' and ');

/**
 * What is pledged for a gift. Test credits are spent first, and pledge nothing.
 * @param {number} cost in credits
 * @param {{ perCredit: Money | null, testCredits: number }} terms
 * @returns {Money | null}
 */
export function pledgeFor(cost, { perCredit, testCredits }) {
  if (!perCredit || testCredits >= cost) return null;
  return { amount: (cost - testCredits) * perCredit.amount, currency: perCredit.currency };
}
