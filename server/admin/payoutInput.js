// Amounts, currencies, months and days, as an operator types them.
import { InvalidArgumentError } from 'commander';
import { decimalsOf, formatMoney } from '../../src/common/rules/index.js';
import { SetupError } from '../platform/errors.js';

/** @import { Money } from '../../src/common/rules/index.js' */

const MAX_DIGITS = 13;
/** Whole units: plain, in threes, or in India's twos. */
const WHOLE = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;

/**
 * Reads "412,50", "1,200.00" or "€ 1.200,5". One that could mean two amounts is refused.
 * @param {string} typed
 * @param {string} currency
 * @returns {Money}
 */
export function readAmount(typed, currency) {
  const problem = (/** @type {string} */ what) => new SetupError(`The amount "${typed}" ${what}`);
  const decimals = decimalsOf(currency);
  const text = withoutCurrency(typed.normalize('NFKC').replaceAll('’', "'"), currency);

  const [, head, mark] = /^([1-9]\d{0,2})([.,])\d{3}$/.exec(text) ?? [];
  // A dinar's three decimals after a point are how this program prints it.
  if (head && decimals && !(decimals === 3 && mark === '.')) {
    const [thousands, fraction] = [text.replace(mark, ''), text.replace(mark, '.')];
    throw problem(
      `is ambiguous. Write ${thousands} if it is thousands, or ${fraction.replace(/0$/, '')} if it is decimals.`,
    );
  }
  const isGrouped = head ? !decimals : /([.,]).*\1\d*$/.test(text);
  const [, whole = text, fraction = ''] = (!isGrouped && /^(.*)[.,](\d*)$/.exec(text)) || [];
  if (!WHOLE.test(whole) || !/\d/.test(text)) {
    throw problem(`is not an amount of ${currency}. Write it as ${(412.5).toFixed(decimals)}.`);
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw problem(`is too fine: the smallest is ${formatMoney({ amount: 1, currency })}.`);
  }
  const digits = whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0');
  if (!Number(digits)) throw problem('must be more than nothing.');
  if (Number(digits) >= 10 ** MAX_DIGITS) throw problem('is too large.');
  return { amount: Number(digits), currency };
}

/**
 * Drops this currency's code or sign. Another's stays, and so makes the amount unreadable.
 * @param {string} text
 * @param {string} currency
 */
function withoutCurrency(text, currency) {
  const signs = /** @type {const} */ (['code', 'symbol', 'narrowSymbol']).map(
    (currencyDisplay) =>
      new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .find(({ type }) => type === 'currency')
        ?.value.toUpperCase() ?? currency,
  );
  return signs.reduce((rest, sign) => rest.replace(sign, ''), text.toUpperCase()).trim();
}

/** @param {Money} money as a plain number in whole units, which `readAmount` reads back */
export const toDecimal = ({ amount, currency }) =>
  (amount / 10 ** decimalsOf(currency)).toFixed(decimalsOf(currency));

/** @param {Money} money as "EUR 412.50" */
export const toCodeAndDecimal = (money) => `${money.currency} ${toDecimal(money)}`;

/** @param {string} text */
export function readCurrency(text) {
  const code = text.trim().toUpperCase();
  if (Intl.supportedValuesOf('currency').includes(code)) return code;
  throw new InvalidArgumentError("Give the currency's three-letter code, as EUR.");
}

/** @param {string} text */
export function readMonth(text) {
  const [, year, month] = /^(2\d{3})[-/](0?[1-9]|1[0-2])$/.exec(text.trim()) ?? [];
  if (!year) throw new InvalidArgumentError('Give the year and then the month, as 2030-06.');
  return `${year}-${month.padStart(2, '0')}`;
}

/** @param {string} text year first, since 03/07 is July in some places and March in others */
export function readDay(text) {
  const [, year, month, day] = /^(2\d{3})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text.trim()) ?? [];
  if (!year) throw new InvalidArgumentError('Give the year, month and day, as 2030-07-03.');
  const written = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (new Date(written).toJSON()?.startsWith(written)) return written;
  throw new InvalidArgumentError('There is no such day.');
}
