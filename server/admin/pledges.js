import { GIFT_COSTS, formatMoney } from '../../src/common/rules/index.js';
import { currentPledge, setPledge } from '../features/pledges/pledges.js';
import { SetupError } from '../platform/errors.js';
import { withContext } from './context.js';
import { readAmount, readCurrency } from './payoutInput.js';

/** @import { Money } from '../../src/common/rules/index.js' */

/** In minor units. It keeps a gift's pledge within an integer column. */
const MAX_PER_CREDIT = 1_000_000;

/** @type {import('./index.js').CommandGroup} */
export function pledgeCommands(admin) {
  const pledge = admin.command('pledge').description('Say what you give for each credit');

  pledge
    .command('set')
    .description('Pledge an amount for each credit of the gifts sent from now on')
    .requiredOption('--currency <code>', 'as EUR', readCurrency)
    .requiredOption('--per-credit <amount>', 'as 0.05')
    .action(async ({ currency, perCredit: typed }) => {
      const perCredit = readAmount(typed, currency);
      if (perCredit.amount > MAX_PER_CREDIT) {
        const most = formatMoney({ amount: MAX_PER_CREDIT, currency });
        throw new SetupError(`A pledge can be at most ${most} for each credit.`);
      }
      await change(perCredit);
    });

  pledge
    .command('end')
    .description('Pledge nothing for new gifts; what earlier gifts pledged is still owed')
    .action(() => change(null));

  pledge
    .command('show')
    .description('Show the pledge in force')
    .action(() => withContext(async (context) => describe(await currentPledge(context))));
}

/** @param {Money | null} perCredit */
function change(perCredit) {
  return withContext(async ({ scope }) => {
    await setPledge(scope(), perCredit);
    describe(perCredit);
  });
}

/** @param {Money | null} perCredit */
function describe(perCredit) {
  if (!perCredit) return console.log('New gifts pledge nothing, and show no money.');
  const rose = formatMoney({ ...perCredit, amount: perCredit.amount * GIFT_COSTS.rose });
  return console.log(`New gifts pledge ${formatMoney(perCredit)} a credit: ${rose} for a rose.`);
}
