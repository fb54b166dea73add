import { lockUsers, takeLock } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { keyedHash } from '../../platform/keys.js';
import { assertMaySignIn } from '../appeals/refusal.js';
import { hashMailbox } from './mailbox.js';

/** @import { User } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { Keys } from '../../platform/keys.js' */

/** @typedef {{ subject: string, email: string | null }} Identity */

/**
 * @param {string} email cleaned
 * @returns {Identity}
 */
export const emailIdentity = (email) => ({ subject: `email:${email}`, email });

/**
 * An identity with no address is a mailbox of its own.
 * @param {Keys} keys
 * @param {Identity} identity
 */
export function hashIdentity(keys, { subject, email }) {
  const subjectHash = keyedHash(keys.subjects, subject);
  return { subjectHash, mailboxHash: email ? hashMailbox(keys, email) : subjectHash };
}

/**
 * The account of a proven identity, made on its first sign-in. Identities are never merged by
 * e-mail address or mailbox, since providers differ in what they vouch for.
 * @param {Tx} tx
 * @param {Identity} identity
 * @returns {Promise<User>}
 */
export async function findOrCreateAccount(tx, identity) {
  const { db, keys, now } = tx;
  const { subject, email } = identity;
  const { subjectHash, mailboxHash } = hashIdentity(keys, identity);
  // A block takes this lock too, so an alias cannot join while its mailbox is being barred.
  await takeLock(db, mailboxHash);
  await assertMaySignIn(tx, { subjectHash, mailboxHash });

  const { id, role, status, ...account } = await db
    .insertInto('users')
    .values({
      authSubject: subject,
      subjectHash,
      mailboxHash,
      email,
      createdAt: now,
      termsAcceptedAt: now,
      lastActiveAt: now,
    })
    .onConflict((known) => known.column('authSubject').doUpdateSet({ subjectHash }))
    .returning(['id', 'role', 'status', 'mailboxHash'])
    .executeTakeFirstOrThrow();
  // An Apple or Google account that changed its address is suspended under the new one.
  if (account.mailboxHash && account.mailboxHash !== mailboxHash) {
    await assertMaySignIn(tx, { subjectHash, mailboxHash: account.mailboxHash });
  }
  assertActive(status);
  return { id, role };
}

/** @param {'active' | 'blocked' | 'deleted'} status */
export function assertActive(status) {
  if (status !== 'active') throw new Refusal(status === 'blocked' ? 'blocked' : 'unauthorized');
}

/**
 * Locks a member, and refuses if their account was blocked or deleted since the request began.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function lockActiveUser(tx, userId) {
  const [user] = await lockUsers(tx, [userId]);
  assertActive(user.status);
}
