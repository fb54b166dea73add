// A charity's details as an operator gives them, on the command line or in a spreadsheet.
import { statSync } from 'node:fs';
import { InvalidArgumentError } from 'commander';
import {
  CAUSES,
  CAUSE_IDS,
  checkText,
  cleanLine,
  cleanText,
} from '../../src/common/rules/index.js';
import { selectCharities } from '../features/charities/charities.js';
import { SetupError } from '../platform/errors.js';

/** @import { Context } from '../platform/context.js' */

export const CHARITY_HELP = "the charity's id or name";

/**
 * @param {string} text
 * @param {number} max
 */
export function readText(text, max) {
  const problem = checkText(text, { max, whenEmpty: 'It cannot be empty.' });
  if (problem) throw new InvalidArgumentError(problem);
  return cleanText(text);
}

/** @param {string} path */
export function readFilePath(path) {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}

/** @param {string} text a cause's id or name */
function readCause(text) {
  const plain = (/** @type {string} */ words) => words.toLowerCase().replace(/[^a-z]/g, '');
  const cause = CAUSES.find(({ id, name }) => [id, name].map(plain).includes(plain(text)));
  if (!cause) throw new InvalidArgumentError(`Choose one of: ${CAUSE_IDS.join(', ')}.`);
  return cause.id;
}

/** @param {string} text with or without https:// */
function readWebsite(text) {
  const typed = cleanLine(text);
  if (!typed) return '';
  const url = URL.parse(/^https?:\/\//i.test(typed) ? typed : `https://${typed}`);
  if (url && !url.username && /\.[a-z][\w-]+$/.test(url.hostname) && !typed.includes(' ')) {
    return readText(url.href, 200);
  }
  throw new InvalidArgumentError('Give a web address, as https://otters.example.');
}

/** @param {string} text */
function readRegistrationNumber(text) {
  if (/^\d[.,]\d+E\+\d+$/i.test(text.trim())) {
    throw new InvalidArgumentError('The spreadsheet has rounded it. Format that column as text.');
  }
  return cleanLine(text) && readText(cleanLine(text), 60);
}

/** Each gives the value to store, or throws what is wrong with the text. */
export const CHARITY_READERS = {
  name: (/** @type {string} */ text) => readText(cleanLine(text), 80),
  cause: readCause,
  description: (/** @type {string} */ text) => readText(text, 500),
  website: readWebsite,
  registrationNumber: readRegistrationNumber,
};

/** @param {string} name what two spellings of one name have in common */
export const nameKey = (name) => cleanLine(name).toLowerCase().replaceAll('’', "'");

/**
 * @param {Context} context
 * @param {string} which an id or a name, in any case
 */
export async function findCharity(context, which) {
  const wanted = nameKey(which);
  return (await selectCharities(context).execute()).find(
    ({ id, name }) => id === wanted || nameKey(name) === wanted,
  );
}

/**
 * @param {Context} context
 * @param {string} which
 */
export async function requireCharity(context, which) {
  const found = await findCharity(context, which);
  if (found) return found;
  throw new SetupError(`No charity is called "${which}". See: gift-dating admin charity list`);
}
