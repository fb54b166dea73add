import { InvalidArgumentError } from 'commander';
import { monthlyStatement } from '../features/charities/statement.js';
import { auditBooks } from '../features/credits/audit.js';
import { withContext } from './context.js';
import { printCsv, printTable } from './output.js';

/** @import { Statement } from '../features/charities/statement.js' */

/** Apart from 1, which means that the audit could not run. */
const MISMATCH_EXIT_CODE = 2;

/** @type {import('./index.js').CommandGroup} */
export function bookCommands(admin) {
  admin
    .command('statement')
    .description('Show the credits that count toward each charity in a month')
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

/** @param {string} text */
function readMonth(text) {
  const [, year, month] = /^(2\d{3})[-/](0?[1-9]|1[0-2])$/.exec(text.trim()) ?? [];
  if (!year) throw new InvalidArgumentError('Give the year and then the month, as 2030-06.');
  return `${year}-${month.padStart(2, '0')}`;
}

/** @param {Statement} statement */
function printStatement({ month, charities, gifts, credits, sandboxCredits, uncoveredRefunds }) {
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
}

/** @param {Statement} statement */
function printStatementCsv({ month, charities, gifts, credits, sandboxCredits, uncoveredRefunds }) {
  printCsv(
    ['month', 'line', 'charity_id', 'charity', 'cause', 'gifts', 'credits'],
    [
      ...charities.map((row) => ['charity', row.id, row.name, row.cause, row.gifts, row.credits]),
      ['total', '', '', '', gifts, credits],
      ['sandbox_credits', '', '', '', '', sandboxCredits],
      ['uncovered_refunds', '', '', '', '', uncoveredRefunds],
    ].map((line) => [month, ...line]),
  );
}
