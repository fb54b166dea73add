// How the app and the public pages show a charity's money.
import { monthsThrough } from './months.js';

/** @import { CharityImpact, CharityTotals } from './apiTypes.js' */

const CHART_MONTHS = 6;

export const PAYMENT_STATUSES = /** @type {const} */ (['paid', 'owed', 'overdue']);

/**
 * Three amounts that do not overlap: all that was paid, with anything beyond the pledge; what is
 * owed and not yet late; and what is late.
 * @param {CharityTotals} totals
 */
export const standingOf = ({ currency, paid, extra, owed, overdue }) => ({
  paid: { currency, amount: paid + extra },
  owed: { currency, amount: owed - overdue },
  overdue: { currency, amount: overdue },
});

/**
 * A bar for each of the last months in which this currency was in use. `share` is of the longest.
 * @param {Pick<CharityImpact, 'through' | 'months'>} impact
 * @param {string} currency
 */
export function chartOf({ through, months }, currency) {
  const raised = months.filter((row) => row.currency === currency);
  const recent = monthsThrough(through, CHART_MONTHS);
  const latest = raised[raised.length - 1]?.month ?? through;
  const shown = latest < recent[0] ? monthsThrough(latest, CHART_MONTHS) : recent;
  const rows = shown
    .filter((month) => month >= raised[0]?.month)
    .map((month) => ({ month, row: raised.find((one) => one.month === month) }));
  const most = Math.max(1, ...rows.map(({ row }) => row?.amount ?? 0));
  return rows.map(({ month, row }) => ({
    month,
    money: { currency, amount: row?.amount ?? 0 },
    status: row?.status,
    share: (row?.amount ?? 0) / most,
  }));
}
