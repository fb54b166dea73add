import { bookCommands } from './books.js';
import { charityCommands } from './charities.js';

/** @typedef {(admin: import('commander').Command) => void} CommandGroup */

/** @type {CommandGroup[]} */
const GROUPS = [charityCommands, bookCommands];

/** @type {CommandGroup} */
export function defineAdmin(admin) {
  admin.addHelpText('after', '\nEvery command needs DATABASE_URL in the environment.');
  for (const define of GROUPS) define(admin);
}
