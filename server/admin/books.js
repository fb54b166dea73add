import { sumByCurrency } from '../../src/common/rules/index.js';
import { monthlyStatement } from '../features/charities/statement.js';
import { auditBooks } from '../features/credits/audit.js';
import { withContext } from './context.js';
import { printCsv, printTable } from './output.js';
import { readMonth, toCodeAndDecimal, toDecimal } from './payoutInput.js';

/** @import { Statement } from '../features/charities/statement.js' */

/** Apart from 1, which means that the audit could not run. */
const MISMATCH_EXIT_CODE = 2;

/** @type {import('./index.js').CommandGroup} */
export function bookCommands(admin) {
  admin
    .command('statement')
    .description('Show the credits and the money that each charity is due for a month')
    .argument('<month>', 'a UTC month, as 2030-06', readMonth)
    .option('--csv', 'write CSV for a spreadsheet, in place of a table')
    .action((month, { csv }) =>
      withContext(async ({ db, clock }) => {
        const statement = await monthlyStatement(db, month);
        (csv ? printStatementCsv : printStatement)(statement);
        if (statement.until > clock.now()) {
          console.error(`${month} is not over yet, so these figures can still change.`);
        }
      }),
    );

  admin
    .command('audit')
    .description(`Check that the books agree; exits with ${MISMATCH_EXIT_CODE} if they do not`)
    .action(() =>
      withContext(async ({ db }) => {
        const { passed, findings } = await auditBooks(db);
        for (const { rule, mismatches, examples } of findings) {
          console.log(mismatches ? `FAILED  ${rule} (${mismatches} wrong)` : `ok      ${rule}`);
          for (const { id, expected, found } of examples) {
            console.log(`          ${id}: expected ${expected}, found ${found}`);
          }
        }
        if (!passed) process.exitCode = MISMATCH_EXIT_CODE;
      }),
    );
}

/** @param {Statement} statement */
function printStatement(statement) {
  const { month, charities, pledges, gifts, credits, sandboxCredits, uncoveredRefunds } = statement;
  console.log(`Gifts accepted or declined in ${month} (UTC)\n`);
  printTable(
    ['Charity', 'Gifts', 'Credits'],
    [
      ...charities.map((row) => [
        row.active ? row.name : `${row.name} (deactivated)`,
        row.gifts,
        row.credits,
      ]),
      ['', '', ''],
      ['Total', gifts, credits],
      ['Sandbox credits granted', '', sandboxCredits],
      ['Uncovered refunds', '', uncoveredRefunds],
    ],
  );
  if (!pledges.length) return;
  console.log('\nMoney pledged for those gifts\n');
  printTable(
    ['Charity', 'Amount', 'Status'],
    [
      ...pledges.map((row) => [
        row.name,
        toCodeAndDecimal(row),
        row.paidOn ? `paid on ${row.paidOn}` : 'owed',
      ]),
      ['', '', ''],
      ...sumByCurrency(pledges).map((total) => ['Total', toCodeAndDecimal(total), '']),
    ],
  );
}

/** @param {Statement} statement */
function printStatementCsv(statement) {
  const { month, charities, pledges, gifts, credits, sandboxCredits, uncoveredRefunds } = statement;
  const creditLines = [
    ...charities.map((row) => ['charity', row.id, row.name, row.cause, row.gifts, row.credits]),
    ['total', '', '', '', gifts, credits],
    ['sandbox_credits', '', '', '', '', sandboxCredits],
    ['uncovered_refunds', '', '', '', '', uncoveredRefunds],
  ];
  const moneyLines = pledges.map((row) => [
    ...['pledge', row.id, row.name, row.cause, '', ''],
    ...[row.currency, toDecimal(row), row.paidOn ?? ''],
  ]);
  printCsv(
    'month line charity_id charity cause gifts credits currency amount paid_on'.split(' '),
    [...creditLines.map((line) => [...line, '', '', '']), ...moneyLines].map((line) => [
      month,
      ...line,
    ]),
  );
}
