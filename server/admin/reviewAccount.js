import { InvalidArgumentError } from 'commander';
import {
  REVIEW_DOMAIN,
  issueReviewCode,
  revokeReviewCode,
} from '../features/auth/reviewSignIns.js';
import { logDecision } from '../features/moderation/log.js';
import { SetupError } from '../platform/errors.js';
import { withContext } from './context.js';

/** @import { Tx } from '../platform/context.js' */

const MAX_DAYS = 90;

/** @type {import('./index.js').CommandGroup} */
export function reviewAccountCommand(admin) {
  admin
    .command('review-account')
    .description("Make an expiring sign-in for an app store's reviewers; needs APP_SECRET")
    .argument('[name]', 'of the account; using it again keeps its profile', readName, 'reviewer')
    .option('--days <count>', `how long it works, up to ${MAX_DAYS}`, readDays, 30)
    .option('--revoke', 'end it now, and sign its devices out')
    .action((name, { days, revoke }) =>
      withContext(
        async ({ transact }) => {
          const email = name + REVIEW_DOMAIN;
          console.log(await transact((tx) => (revoke ? end(tx, email) : issue(tx, email, days))));
        },
        { secret: !revoke },
      ),
    );
}

/** @type {(tx: Tx, email: string, days: number) => Promise<string>} */
async function issue(tx, email, days) {
  const { code, expiresAt } = await issueReviewCode(tx, email, days);
  await log(tx, 'review sign-in made', email);
  return [
    `E-mail address: ${email}`,
    `Code: ${code}`,
    `Works until: ${expiresAt.toISOString()}`,
  ].join('\n');
}

/** @type {(tx: Tx, email: string) => Promise<string>} */
async function end(tx, email) {
  if (!(await revokeReviewCode(tx, email))) throw new SetupError(`${email} has no sign-in.`);
  await log(tx, 'review sign-in revoked', email);
  return `${email} can no longer sign in.`;
}

/** @type {(tx: Tx, action: string, email: string) => Promise<unknown>} */
const log = (tx, action, email) =>
  logDecision(tx, { moderatorId: null, reason: email }, { action, userId: null });

/** @param {string} text */
function readName(text) {
  const name = text.trim().toLowerCase().replace(REVIEW_DOMAIN, '');
  if (/^[a-z\d-]{1,40}$/.test(name)) return name;
  throw new InvalidArgumentError(
    `Use letters, digits and hyphens. The address will end in ${REVIEW_DOMAIN}.`,
  );
}

/** @param {string} text */
function readDays(text) {
  if (/^[1-9]\d?$/.test(text) && Number(text) <= MAX_DAYS) return Number(text);
  throw new InvalidArgumentError(`Use a number from 1 to ${MAX_DAYS}.`);
}
