import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { InvalidArgumentError } from 'commander';
import sharp from 'sharp';
import {
  insertCharity,
  selectCharities,
  storeLogo,
  updateCharity,
} from '../features/charities/charities.js';
import { takeLock } from '../platform/database/locks.js';
import { Refusal, SetupError } from '../platform/errors.js';
import { nameKey, readFilePath } from './charityInput.js';
import { readCharitySheet } from './charitySheet.js';

/** @import { Context, Scope } from '../platform/context.js' */
/** @import { Mistake } from './charitySheet.js' */

const MAX_FILE_MB = 5;
const MAX_MISTAKES_SHOWN = 100;

/** A heart, for a charity whose own logo has not been given yet. */
const PLAIN_LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
  <rect width="64" height="64" fill="#F9E2E8"/>
  <path d="M32 48C21 40 16 34 16 28a8 8 0 0 1 16-2 8 8 0 0 1 16 2c0 6-5 12-16 20Z" fill="#A81E55"/>
</svg>`;

/**
 * Adds every charity in a CSV file, or none if any row has a mistake.
 * @param {Context} context
 * @param {string} path logos are found relative to it
 * @param {{ update?: boolean }} options whether a known name updates that charity, or is a mistake
 */
export async function importCharities(context, path, { update }) {
  if ((await stat(path)).size > MAX_FILE_MB * 2 ** 20) {
    throw new SetupError(`The file can be at most ${MAX_FILE_MB} MB.`);
  }
  const { rows, mistakes, unusedHeadings } = readCharitySheet(await readFile(path));
  if (!rows.length && !mistakes.length) throw new SetupError('The file lists no charity.');

  const known = await idsByName(context);
  const plainLogo = await sharp(Buffer.from(PLAIN_LOGO)).png().toBuffer();
  /** @type {(string | undefined)[]} */
  const logoPaths = [];
  for (const [index, { row, fields, logo }] of rows.entries()) {
    const isKnown = known.has(nameKey(fields.name));
    if (isKnown && !update) {
      mistakes.push({
        row,
        problem: `${fields.name} is already listed. Use --update to change it.`,
      });
    }
    try {
      const file = logo && readFilePath(resolve(dirname(path), logo.replaceAll('\\', '/')));
      if (file || !isKnown) logoPaths[index] = await storeLogo(context, file || plainLogo);
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof InvalidArgumentError)) throw error;
      mistakes.push({ row, problem: `logo ${JSON.stringify(logo)}: ${error.message}` });
    }
  }
  if (mistakes.length) throw new SetupError(describe(mistakes));

  await context.transact(async (tx) => {
    await takeLock(tx.db, 'charity import');
    if ((await idsByName(tx)).size !== known.size) {
      throw new SetupError('Charities were added meanwhile, so nothing was imported. Try again.');
    }
    for (const [index, { fields }] of rows.entries()) {
      const [id, logoPath] = [known.get(nameKey(fields.name)), logoPaths[index]];
      if (id) await updateCharity(tx, id, { ...fields, logoPath });
      else await insertCharity(tx, { ...fields, logoPath: String(logoPath) });
    }
  });
  const updated = rows.filter(({ fields }) => known.has(nameKey(fields.name))).length;
  return { added: rows.length - updated, updated, unusedHeadings };
}

/** @param {Pick<Scope, 'db'>} scope */
async function idsByName(scope) {
  const charities = await selectCharities(scope).execute();
  return new Map(charities.map(({ id, name }) => [nameKey(name), id]));
}

/** @param {Mistake[]} mistakes */
function describe(mistakes) {
  const lines = mistakes
    .toSorted((one, other) => one.row - other.row)
    .slice(0, MAX_MISTAKES_SHOWN)
    .map(({ row, problem }) => `- Row ${row}: ${problem}`);
  const more = mistakes.length - lines.length;
  return ['Nothing was imported.', ...lines, ...(more ? [`And ${more} more.`] : [])].join('\n');
}
