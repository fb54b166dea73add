import { cleanCode } from '../../../src/common/rules/index.js';
import { DAY, after } from '../../platform/clock.js';
import { keyedHash } from '../../platform/keys.js';
import { emailIdentity } from './accounts.js';
import { LONG_CODE_DIGITS, randomCode } from './codes.js';
import { endAllSessions } from './sessions.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

/** A reserved domain, so that a standing code can never open a real member's account. */
export const REVIEW_DOMAIN = '@review.invalid';

/**
 * It has no address to send mail to.
 * @param {string} email
 */
export const reviewIdentity = (email) => ({ ...emailIdentity(email), email: null });

/**
 * Gives a review address a new code that works again and again, and ends its earlier sign-ins.
 * @param {Tx} tx
 * @param {string} email
 * @param {number} days
 */
export async function issueReviewCode(tx, email, days) {
  await revokeReviewCode(tx, email);
  const code = randomCode(LONG_CODE_DIGITS);
  const expiresAt = after(tx.realNow, days * DAY);
  await tx.db
    .insertInto('reviewSignIns')
    .values({ email, codeHash: keyedHash(tx.keys.signInCodes, code), expiresAt })
    .execute();
  return { code, expiresAt };
}

/**
 * @param {Tx} tx
 * @param {string} email
 * @returns {Promise<boolean>} whether it had a code
 */
export async function revokeReviewCode(tx, email) {
  const { db } = tx;
  const revoked = await db
    .deleteFrom('reviewSignIns')
    .where('email', '=', email)
    .returning('email')
    .executeTakeFirst();
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('authSubject', '=', reviewIdentity(email).subject)
    .executeTakeFirst();
  if (user) await endAllSessions(tx, user.id);
  return Boolean(revoked);
}

/**
 * @param {Scope} scope
 * @param {string} email
 * @param {string} code as typed
 */
export async function isReviewCode({ db, keys, realNow }, email, code) {
  const found = await db
    .selectFrom('reviewSignIns')
    .select('email')
    .where((eb) => eb.and({ email, codeHash: keyedHash(keys.signInCodes, cleanCode(code)) }))
    .where('expiresAt', '>', realNow)
    .executeTakeFirst();
  return Boolean(found);
}

/** @type {import('../../platform/jobs.js').Job} */
export const endExpiredReviews = {
  name: 'end expired review sign-ins',
  everySeconds: 300,
  run: ({ transact }) =>
    transact(async (tx) => {
      const expired = await tx.db
        .selectFrom('reviewSignIns')
        .select('email')
        .where('expiresAt', '<=', tx.realNow)
        .forUpdate()
        .execute();
      for (const { email } of expired) await revokeReviewCode(tx, email);
    }),
};
