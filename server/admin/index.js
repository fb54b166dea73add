import { bookCommands } from './books.js';
import { charityCommands } from './charities.js';
import { creditCommands } from './credits.js';
import { decisionCommands } from './decisions.js';
import { evidenceCommands } from './evidence.js';
import { figureCommands } from './figures.js';
import { memberCommands } from './members.js';
import { moderatorCommands } from './moderators.js';
import { payoutCommands } from './payouts.js';
import { pledgeCommands } from './pledges.js';
import { reviewAccountCommand } from './reviewAccount.js';

/** @typedef {(admin: import('commander').Command) => void} CommandGroup */

/** @type {CommandGroup[]} */
const GROUPS = [
  charityCommands,
  pledgeCommands,
  payoutCommands,
  bookCommands,
  figureCommands,
  creditCommands,
  moderatorCommands,
  memberCommands,
  reviewAccountCommand,
  decisionCommands,
  evidenceCommands,
];

/** @type {CommandGroup} */
export function defineAdmin(admin) {
  admin.addHelpText('after', '\nEvery command needs DATABASE_URL in the environment.');
  for (const define of GROUPS) define(admin);
}
