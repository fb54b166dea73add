import { InvalidArgumentError } from 'commander';
import { withContext } from './context.js';
import { MEMBER_HELP, findMember } from './findMember.js';
import { printCsv, printTable } from './output.js';

const COLUMNS = ['Time', 'By', 'Action', 'Member', 'Reason'];

/** @type {import('./index.js').CommandGroup} */
export function decisionCommands(admin) {
  admin
    .command('decisions')
    .description('Print the decision log, newest first')
    .option('--member <member>', `only those about one member: ${MEMBER_HELP}`)
    .option('--moderator <member>', `only those by one moderator: ${MEMBER_HELP}`)
    .option('--limit <count>', 'how many', readCount, 100)
    .option('--csv', 'for a spreadsheet')
    .action(({ member, moderator, limit, csv }) =>
      withContext(async ({ db, scope }) => {
        const only = {
          userId: member && (await findMember(scope(), member)).id,
          moderatorId: moderator && (await findMember(scope(), moderator)).id,
        };
        const decisions = await db
          .selectFrom('decisions')
          .leftJoin('users', 'users.id', 'moderatorId')
          .selectAll('decisions')
          .select('email')
          .where((eb) => eb.and(only))
          .orderBy('seq', 'desc')
          .limit(limit)
          .execute();
        const rows = decisions.map((decision) => [
          decision.createdAt.toISOString(),
          decision.email ?? decision.moderatorId ?? 'operator',
          decision.action,
          decision.userId ?? '',
          decision.reason?.replace(/\p{Cc}+/gu, ' ') ?? '',
        ]);
        (csv ? printCsv : printTable)(COLUMNS, rows);
      }),
    );
}

/** @param {string} text */
function readCount(text) {
  if (!/^[1-9]\d{0,5}$/.test(text))
    throw new InvalidArgumentError('Use a number from 1 to 999999.');
  return Number(text);
}
