import { InvalidArgumentError } from 'commander';
import { postEntry } from '../features/credits/ledger.js';
import { lockUsers } from '../platform/database/locks.js';
import { SetupError } from '../platform/errors.js';
import { readText } from './charityInput.js';
import { withContext } from './context.js';
import { MEMBER_HELP, findMember } from './findMember.js';

const MAX_GRANT = 10_000;

/** @type {import('./index.js').CommandGroup} */
export function creditCommands(admin) {
  admin
    .command('credits')
    .description("Change members' credits")
    .command('grant')
    .description('Give a member free credits, for which you pledge as for bought ones')
    .argument('<member>', MEMBER_HELP)
    .argument('<credits>', `from 1 to ${MAX_GRANT}`, readCredits)
    .requiredOption('--reason <text>', "kept in the ledger and the member's download", (text) =>
      readText(text, 200),
    )
    .option('--test', 'make them test credits, which pledge nothing')
    .action((which, delta, { reason: grantReason, test }) =>
      withContext(async ({ transact }) => {
        const balance = await transact(async (tx) => {
          const { id: userId } = await findMember(tx, which);
          const [{ status }] = await lockUsers(tx, [userId]);
          if (status !== 'active') throw new SetupError(`That account is ${status}.`);
          const testDelta = test ? delta : 0;
          return postEntry(tx, { userId, delta, testDelta, kind: 'grant', grantReason });
        });
        console.log(`Granted ${delta}. The balance is now ${balance}.`);
      }),
    );
}

/** @param {string} text */
function readCredits(text) {
  const credits = /^(\d+|\d+,\d{3})$/.test(text.trim()) ? Number(text.replace(',', '')) : 0;
  if (credits >= 1 && credits <= MAX_GRANT) return credits;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_GRANT}.`);
}
