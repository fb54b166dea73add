import { statSync } from 'node:fs';
import { InvalidArgumentError } from 'commander';
import { CAUSES, CAUSE_IDS, checkText, cleanText } from '../../src/common/rules/index.js';
import { addCharity, editCharity, selectCharities } from '../features/charities/charities.js';
import { Refusal, SetupError } from '../platform/errors.js';
import { withContext } from './context.js';
import { printTable } from './output.js';

/** @import { Command } from 'commander' */
/** @import { Context } from '../platform/context.js' */

const MAX_NAME_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 500;
const WHICH = 'its id or its name';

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
    .argument('<charity>', WHICH)
    .action(async (which, changes) => {
      if (!Object.keys(changes).length) {
        throw new SetupError('Say what to change, with --name, --cause, --description or --logo.');
      }
      await change(which, changes, 'Saved');
    });

  charity
    .command('deactivate')
    .description('Stop new gifts to a charity; its history stays')
    .argument('<charity>', WHICH)
    .action((which) => change(which, { active: false }, 'Deactivated'));

  charity
    .command('activate')
    .description('Let a deactivated charity take gifts again')
    .argument('<charity>', WHICH)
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
    .option('--name <text>', 'as members see it', (text) =>
      readText(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH),
    )
    .option('--cause <cause>', `one of: ${CAUSE_IDS.join(', ')}`, readCause)
    .option('--description <text>', 'what it does', (text) =>
      readText(text, MAX_DESCRIPTION_LENGTH),
    )
    .option('--logo <file>', 'a PNG, JPEG, WebP, AVIF or HEIC', readFilePath);
  for (const option of command.options) option.makeOptionMandatory(required);
  return command;
}

/**
 * @param {string} which
 * @param {Parameters<typeof editCharity>[2]} changes
 * @param {string} done
 */
function change(which, changes, done) {
  const work = async (/** @type {Context} */ context) => {
    const found = await findCharity(context, which);
    if (!found) {
      throw new SetupError(`No charity is called "${which}". See: gift-dating admin charity list`);
    }
    if (changes.name) await refuseTakenName(context, changes.name, found.id);
    const { name } = await editCharity(context, found.id, changes).catch(explainLogoError);
    console.log(`${done} ${name}`);
  };
  return withContext(work, { storage: Boolean(changes.logo) });
}

/**
 * @param {Context} context
 * @param {string} which an id or a name, in any case
 */
async function findCharity(context, which) {
  const wanted = cleanText(which).toLowerCase();
  return (await selectCharities(context).execute()).find(
    ({ id, name }) => id === wanted || name.toLowerCase() === wanted,
  );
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

/**
 * @param {string} text
 * @param {number} max
 */
function readText(text, max) {
  const problem = checkText(text, { max, whenEmpty: 'It cannot be empty.' });
  if (problem) throw new InvalidArgumentError(problem);
  return cleanText(text);
}

/** @param {string} text a cause's id or name */
function readCause(text) {
  const wanted = text.trim().toLowerCase();
  const cause = CAUSES.find(({ id, name }) => id === wanted || name.toLowerCase() === wanted);
  if (!cause) throw new InvalidArgumentError(`Choose one of: ${CAUSE_IDS.join(', ')}.`);
  return cause.id;
}

/** @param {string} path */
function readFilePath(path) {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}
