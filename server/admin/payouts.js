import { readFile, stat } from 'node:fs/promises';
import { InvalidArgumentError } from 'commander';
import {
  MAX_PHOTO_BYTES,
  addMonths,
  cleanLine,
  dueDayOf,
  formatMoney,
  formatMonths,
  startOfMonth,
} from '../../src/common/rules/index.js';
import { selectPayouts } from '../features/payouts/list.js';
import { firstMonthNotOverdue, listDebts } from '../features/payouts/owed.js';
import { prepareReceipt } from '../features/payouts/receipts.js';
import { recordPayout, requireDebt, voidPayout } from '../features/payouts/record.js';
import { DAY } from '../platform/clock.js';
import { SetupError } from '../platform/errors.js';
import { UUID_PATTERN } from '../platform/http/schemas.js';
import { CHARITY_HELP, readFilePath, readText, requireCharity } from './charityInput.js';
import { withContext } from './context.js';
import { printTable } from './output.js';
import { readAmount, readCurrency, readDay, readMonth, toCodeAndDecimal } from './payoutInput.js';

/** @import { Context } from '../platform/context.js' */

/**
 * @typedef {Record<'month' | 'amount' | 'date' | 'reference' | 'receipt', string>
 *   & { note?: string, currency?: string }} RecordOptions
 */

/** @type {import('./index.js').CommandGroup} */
export function payoutCommands(admin) {
  const payout = admin.command('payout').description('Record what you have paid to charities');

  payout
    .command('due')
    .description('List what each charity is owed for finished months, and for how long')
    .action(() => withContext(printDue));

  payout
    .command('record')
    .description('Record a payment, and publish it with its receipt')
    .argument('<charity>', CHARITY_HELP)
    .requiredOption('--month <month>', 'as 2030-06; it covers earlier unpaid months too', readMonth)
    .requiredOption('--amount <amount>', 'at least what is owed, as 412.50')
    .requiredOption('--date <day>', 'when it was paid, as 2030-07-03', readDay)
    .requiredOption('--reference <text>', "the payment's reference", (text) =>
      readText(cleanLine(text), 100),
    )
    .requiredOption('--receipt <file>', 'a PDF or a picture', readFilePath)
    .option('--note <text>', 'a few words from the charity', (text) => readText(text, 500))
    .option('--currency <code>', 'needed only if several are owed', readCurrency)
    .action((which, options) => withContext((context) => record(context, which, options)));

  payout
    .command('void')
    .description('Mark a payout as a mistake; its months are owed again')
    .argument('<id>', 'as `payout list` shows it', readId)
    .requiredOption('--reason <text>', 'kept with the record', (text) => readText(text, 500))
    .action((id, { reason }) =>
      withContext(async ({ transact }) => {
        const { charityName, currency, pledged } = await transact((tx) =>
          voidPayout(tx, id, reason),
        );
        console.log(
          `Voided. ${charityName} is owed ${formatMoney({ amount: pledged, currency })} again.`,
        );
      }),
    );

  payout
    .command('list')
    .description('List every payout, voided ones too, latest first')
    .action(() => withContext(printPayouts));
}

/**
 * @param {Context} context
 * @param {string} which
 * @param {RecordOptions} options
 */
async function record(context, which, { month, date: paidOn, reference, note, ...typed }) {
  const charity = await requireCharity(context, which);
  const debt = await requireDebt(context.scope(), { charity, month, currency: typed.currency });
  const money = readAmount(typed.amount, debt.currency);
  if ((await stat(typed.receipt)).size > MAX_PHOTO_BYTES) {
    throw new SetupError(`The receipt can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
  }
  const receipt = await prepareReceipt(await readFile(typed.receipt));

  const { id, months, pledged } = await context.transact((tx) =>
    recordPayout(tx, { charity, month, ...money, paidOn, reference, note, receipt }),
  );
  console.log(
    `Recorded ${formatMoney(money)} to ${charity.name} for ${formatMonths(months)}, with id ${id}`,
  );
  if (money.amount > pledged) {
    const extra = formatMoney({ ...money, amount: money.amount - pledged });
    console.log(`That is ${extra} more than was owed. It is not set against later months.`);
  }
}

/** @param {Context} context */
async function printDue(context) {
  const scope = context.scope();
  const rows = (await listDebts(scope)).map((debt) => {
    const [oldest] = debt.months;
    const days = Math.floor((+scope.now - +startOfMonth(addMonths(oldest, 1))) / DAY);
    const due = `${oldest < firstMonthNotOverdue(scope.now) ? 'OVERDUE since' : 'by'} ${dueDayOf(oldest)}`;
    return [debt.name, toCodeAndDecimal(debt), debt.months.join(' '), days, due];
  });
  if (rows.length) printTable(['Charity', 'Owed', 'Months', 'Days owed', 'Due'], rows);
  else console.log('Nothing is owed for any finished month.');
}

/** @param {Context} context */
async function printPayouts(context) {
  const rows = (await selectPayouts(context).execute()).map((payout) => [
    payout.id,
    payout.paidOn,
    payout.charityName,
    toCodeAndDecimal(payout),
    payout.months.join(' '),
    payout.reference,
    payout.voidReason ?? '',
  ]);
  if (!rows.length) console.log('No payout has been recorded.');
  else
    printTable(
      ['Id', 'Paid on', 'Charity', 'Amount', 'Months', 'Reference', 'Voided because'],
      rows,
    );
}

/** @param {string} text */
function readId(text) {
  const id = text.trim().toLowerCase();
  if (new RegExp(`^${UUID_PATTERN}$`).test(id)) return id;
  throw new InvalidArgumentError("Give the payout's id. See: gift-dating admin payout list");
}
