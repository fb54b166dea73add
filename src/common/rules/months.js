// The books run on UTC months, written as 2030-06, and on days, written as 2030-06-15.

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** @param {Date} time */
export const monthOf = (time) => time.toISOString().slice(0, 7);

/** @param {string} month */
export const startOfMonth = (month) => new Date(`${month}-01T00:00:00Z`);

/**
 * @param {string} month
 * @param {number} count
 */
export function addMonths(month, count) {
  const start = startOfMonth(month);
  return monthOf(new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + count)));
}

/**
 * @param {string} last
 * @param {number} count
 * @returns {string[]} oldest first
 */
export const monthsThrough = (last, count) =>
  Array.from({ length: count }, (_, index) => addMonths(last, index + 1 - count));

/** @param {string} month shown as "June" */
export const monthName = (month) => MONTH_NAMES[Number(month.slice(5, 7)) - 1];

/** @param {string} month shown as "June 2030" */
export const formatMonth = (month) => `${monthName(month)} ${month.slice(0, 4)}`;

/** @param {string} day shown as "3 March 2030", the same in every time zone */
export const formatBookDay = (day) => `${Number(day.slice(8, 10))} ${formatMonth(day)}`;

/** @param {string[]} months in order, shown as "April, May and June 2030" */
export function formatMonths(months) {
  const names = months.map((month, index) =>
    months[index + 1]?.startsWith(month.slice(0, 4)) ? monthName(month) : formatMonth(month),
  );
  const last = names.pop();
  return names.length ? `${names.join(', ')} and ${last}` : String(last);
}
