import { DAY, MINUTE, after, before } from '../../platform/clock.js';
import { takeLock } from '../../platform/database/locks.js';
import { invalid } from '../../platform/errors.js';
import { emailIdentity, hashIdentity, lockActiveUser } from '../auth/accounts.js';
import { findBar } from '../auth/bars.js';

/** @import { Context, Scope, Tx } from '../../platform/context.js' */

const RETRY_AFTER = 10 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;
const BATCH = 20;

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} email
 */
export async function requireOtherEmail({ db }, userId, email) {
  const user = await db
    .selectFrom('users')
    .select(['email', 'authSubject', 'restrictedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.email === email) throw invalid({ email: 'That is already your address.' });
  // Moving would take the reports along, and leave the mailbox and its other accounts clear.
  if (user.restrictedAt) {
    throw invalid({ email: 'The address can change once a moderator has reviewed this account.' });
  }
  return user;
}

/**
 * Moves an account to an address that its owner has just proven. Only now may they learn that it
 * is taken: earlier, anyone could find out who is a member.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} email
 */
export async function changeEmail(tx, userId, email) {
  const { db, keys, realNow } = tx;
  const identity = emailIdentity(email);
  const { subjectHash, mailboxHash } = hashIdentity(keys, identity);
  await takeLock(db, mailboxHash);
  await lockActiveUser(tx, userId);
  const old = await requireOtherEmail(tx, userId, email);
  const holder = db.selectFrom('users').select('id').where('authSubject', '=', identity.subject);
  if (await holder.executeTakeFirst()) {
    throw invalid({ email: 'Another account uses that address. Choose a different one.' });
  }
  if (await findBar(tx, { subjectHash, mailboxHash })) {
    throw invalid({ email: 'That address belongs to a blocked account. Choose a different one.' });
  }

  // An Apple or Google account keeps its way of signing in, and changes only where mail goes.
  const signIn = old.authSubject?.startsWith('email:') && {
    authSubject: identity.subject,
    subjectHash,
  };
  await db
    .updateTable('users')
    .set({ email, mailboxHash, ...signIn })
    .where('id', '=', userId)
    .execute();
  if (old.email) {
    await db
      .insertInto('emailChangeWarnings')
      .values({ userId, oldEmail: old.email, changedAt: realNow, sendAt: realNow })
      .execute();
  }
  tx.notify(userId, 'me:changed', {});
}

/** @type {import('../../platform/jobs.js').Job} */
export const warnOldAddresses = {
  name: 'warn old addresses',
  everySeconds: 60,
  async run({ adapters, clock, config, db, log }) {
    const now = clock.realNow();
    const warnings = db.deleteFrom('emailChangeWarnings');
    await warnings.where('changedAt', '<', before(now, GIVE_UP_AFTER)).execute();
    const due = db.selectFrom('emailChangeWarnings').select('id').where('sendAt', '<=', now);
    const claimed = await db
      .updateTable('emailChangeWarnings')
      .set({ sendAt: after(now, RETRY_AFTER) })
      .where('id', 'in', due.limit(BATCH).forUpdate().skipLocked())
      .returning(['id', 'oldEmail'])
      .execute();
    for (const { id, oldEmail } of claimed) {
      try {
        await adapters.mail.send({ to: oldEmail, ...warningMail(config) });
        await warnings.where('id', '=', id).execute();
      } catch (err) {
        log.warn({ err }, 'A former address could not be warned yet');
      }
    }
  },
};

/**
 * The new address is left out, since a member may have moved to get away from this one's reader.
 * @param {Context['config']} config
 */
const warningMail = ({ SUPPORT_URL }) => ({
  subject: 'The e-mail address of your account was changed',
  text: [
    'Your Gift Based Dating account now uses another e-mail address. We will not write to this one again.',
    `If you did not make this change, contact us at once: ${SUPPORT_URL.replace('mailto:', '')}`,
  ].join('\n\n'),
});
