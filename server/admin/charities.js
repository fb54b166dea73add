import { CAUSE_IDS } from '../../src/common/rules/index.js';
import { addCharity, editCharity, selectCharities } from '../features/charities/charities.js';
import { Refusal, SetupError } from '../platform/errors.js';
import { importCharities } from './charityImport.js';
import {
  CHARITY_HELP,
  CHARITY_READERS,
  findCharity,
  readFilePath,
  requireCharity,
} from './charityInput.js';
import { withContext } from './context.js';
import { printTable } from './output.js';

/** @import { Command } from 'commander' */
/** @import { Context } from '../platform/context.js' */

/** @type {import('./index.js').CommandGroup} */
export function charityCommands(admin) {
  const charity = admin.command('charity').description('Manage the charities that take gifts');

  withDetails(charity.command('add'), { required: true })
    .description('Add a charity; needs the media storage settings')
    .action((details) =>
      withContext(
        async (context) => {
          await refuseTakenName(context, details.name);
          const { id, name } = await addCharity(context, details).catch(explainLogoError);
          console.log(`Added ${name}, with id ${id}`);
        },
        { storage: true },
      ),
    );

  withDetails(charity.command('edit'), { required: false })
    .description("Change a charity's details; a new logo needs the media storage settings")
    .argument('<charity>', CHARITY_HELP)
    .action(async (which, changes) => {
      if (!Object.keys(changes).length) {
        throw new SetupError('Say what to change, as with --name or --logo. See --help.');
      }
      await change(which, changes, 'Saved');
    });

  charity
    .command('import')
    .description('Add every charity in a CSV file, or none; needs the media storage settings')
    .argument(
      '<file>',
      'with name, cause, description, and optionally website, registration number and logo',
      readFilePath,
    )
    .option('--update', 'change charities that are already listed, in place of refusing them')
    .action((file, options) =>
      withContext(
        async (context) => {
          const { added, updated, unusedHeadings } = await importCharities(context, file, options);
          console.log(`Added ${added} and updated ${updated}`);
          if (unusedHeadings.length)
            console.error(`Columns not used: ${unusedHeadings.join(', ')}`);
        },
        { storage: true },
      ),
    );

  charity
    .command('deactivate')
    .description('Stop new gifts to a charity; its history stays')
    .argument('<charity>', CHARITY_HELP)
    .action((which) => change(which, { active: false }, 'Deactivated'));

  charity
    .command('activate')
    .description('Let a deactivated charity take gifts again')
    .argument('<charity>', CHARITY_HELP)
    .action((which) => change(which, { active: true }, 'Activated'));

  charity
    .command('list')
    .description('List every charity, with its tally')
    .action(() =>
      withContext(async (context) => {
        const rows = (await selectCharities(context).execute()).map(
          ({ id, name, cause, active, tally }) => {
            return [id, name, cause, active ? 'active' : 'deactivated', tally];
          },
        );
        if (rows.length) printTable(['Id', 'Name', 'Cause', 'Status', 'Tally'], rows);
        else console.log('There are no charities yet. Add one with: gift-dating admin charity add');
      }),
    );
}

/**
 * @param {Command} command
 * @param {{ required: boolean }} options
 */
function withDetails(command, { required }) {
  command
    .option('--name <text>', 'as members see it', CHARITY_READERS.name)
    .option('--cause <cause>', `one of: ${CAUSE_IDS.join(', ')}`, CHARITY_READERS.cause)
    .option('--description <text>', 'what it does', CHARITY_READERS.description)
    .option('--logo <file>', 'a PNG, JPEG, WebP, AVIF or HEIC', readFilePath);
  for (const option of command.options) option.makeOptionMandatory(required);
  return command
    .option('--website <address>', 'or "" for none', CHARITY_READERS.website)
    .option('--registration-number <text>', 'or "" for none', CHARITY_READERS.registrationNumber);
}

/**
 * @param {string} which
 * @param {Parameters<typeof editCharity>[2]} changes
 * @param {string} done
 */
function change(which, changes, done) {
  const work = async (/** @type {Context} */ context) => {
    const found = await requireCharity(context, which);
    if (changes.name) await refuseTakenName(context, changes.name, found.id);
    const { name } = await editCharity(context, found.id, changes).catch(explainLogoError);
    console.log(`${done} ${name}`);
  };
  return withContext(work, { storage: Boolean(changes.logo) });
}

/**
 * Two charities of one name would split one charity's gifts between two lines of the statement.
 * @param {Context} context
 * @param {string} name
 * @param {string} [ownId]
 */
async function refuseTakenName(context, name, ownId) {
  const holder = await findCharity(context, name);
  if (holder && holder.id !== ownId) {
    throw new SetupError(`There is already a charity called ${holder.name}, with id ${holder.id}.`);
  }
}

/**
 * @param {unknown} error
 * @returns {never}
 */
function explainLogoError(error) {
  throw error instanceof Refusal ? new SetupError(`Cannot use that logo. ${error.message}`) : error;
}
