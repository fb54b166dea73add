import { takeLock } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * An account's mailbox, and every account that is on it or has had the same sign-in identity.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function findMailbox({ db }, userId) {
  const user = await db
    .selectFrom('users')
    .select(['subjectHash', 'mailboxHash', 'erasedAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || (user.erasedAt && !user.mailboxHash)) {
    throw new Refusal('not_found', { message: 'There is no such account.' });
  }
  const { subjectHash, mailboxHash } = user;
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where((eb) =>
      eb.or({
        id: userId,
        subjectHash: subjectHash ?? undefined,
        mailboxHash: mailboxHash ?? undefined,
      }),
    )
    .execute();
  return { mailboxHash: mailboxHash ?? userId, accountIds: accounts.map(({ id }) => id) };
}

/**
 * The same, and no account joins on that mailbox until the transaction ends. Take it before any
 * lock on a member.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function lockMailbox(tx, userId) {
  await takeLock(tx.db, (await findMailbox(tx, userId)).mailboxHash);
  return findMailbox(tx, userId);
}
