/** @typedef {(admin: import('commander').Command) => void} CommandGroup */

/** @type {CommandGroup[]} */
const GROUPS = [];

/** @type {CommandGroup} */
export function defineAdmin(admin) {
  admin.addHelpText('after', '\nEvery command needs DATABASE_URL in the environment.');
  for (const define of GROUPS) define(admin);
}
