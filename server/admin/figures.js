import { InvalidArgumentError } from 'commander';
import { dailySales } from '../features/figures/days.js';
import { OVERVIEW_DAYS, readOverview } from '../features/figures/overview.js';
import { withContext } from './context.js';
import { printCsv, printTable } from './output.js';

const MAX_DAYS = 3660;

const COLUMNS = /** @type {const} */ ([
  ['signUps', 'Sign-ups'],
  ['giftsSent', 'Gifts sent'],
  ['giftsAccepted', 'Gifts accepted'],
  ['matches', 'Matches'],
  ['replies', 'Replies'],
  ['datesAgreed', 'Dates agreed'],
  ['packsSold', 'Packs sold'],
  ['creditsSold', 'Credits sold'],
  ['creditsRefunded', 'Credits refunded'],
]);
const HEADINGS = ['Day', ...COLUMNS.map(([, heading]) => heading)];

/** @type {import('./index.js').CommandGroup} */
export function figureCommands(admin) {
  admin
    .command('figures')
    .description('Show activity and sales by UTC day, the largest cities and the longest wait')
    .option('--days <count>', 'how many, up to today', readDays, OVERVIEW_DAYS)
    .option('--csv', 'write only the days, as CSV for a spreadsheet')
    .action(({ days: count, csv }) =>
      withContext(async (context) => {
        const scope = context.scope();
        const overview = await readOverview(context, scope, count);
        const sales = await dailySales(scope, count);
        const days = overview.days.map((day, index) => ({ ...day, ...sales[index] }));
        const rows = days.map((day) => [day.date, ...COLUMNS.map(([key]) => day[key])]);
        if (csv) return printCsv(HEADINGS, rows);

        const totals = COLUMNS.map(([key]) => days.reduce((sum, day) => sum + day[key], 0));
        printTable(HEADINGS, [...rows, ['Total', ...totals]]);
        printCitiesAndWait(overview);
      }),
    );
}

/** @param {import('../../src/common/rules/index.js').Overview} overview */
function printCitiesAndWait({ cities, oldestWaiting: oldest }) {
  const groups = cities.flatMap(({ name, members, groups }) => [
    [name, 'everyone', '', members],
    ...groups.map((group) => [name, group.gender, group.seeks, group.members]),
  ]);
  if (groups.length) {
    console.log();
    printTable(['City', 'Gender', 'Seeks', 'Members, at least'], groups);
  }
  console.log(
    oldest
      ? `\nThe oldest waiting item is in ${oldest.queue}, since ${oldest.since}.`
      : '\nNothing is waiting for a moderator.',
  );
}

/** @param {string} text */
function readDays(text) {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= MAX_DAYS) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_DAYS}.`);
}
