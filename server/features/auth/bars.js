import { anyOf } from '../../platform/database/sql.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

/** @typedef {{ subjectHash: string, mailboxHash: string }} IdentityHashes */

/**
 * @param {Scope} scope
 * @param {IdentityHashes} hashes
 * @returns {Promise<IdentityHashes | undefined>} the bar on that identity or its mailbox
 */
export function findBar({ db }, { subjectHash, mailboxHash }) {
  return db
    .selectFrom('barredSubjects')
    .select(['subjectHash', 'mailboxHash'])
    .where((eb) => eb.or({ subjectHash, mailboxHash }))
    .executeTakeFirst();
}

/**
 * Keeps these accounts' sign-in identities and mailboxes from signing in, or up.
 * @param {Tx} tx
 * @param {string[]} userIds
 * @returns {Promise<boolean>} whether any was not barred before
 */
export async function barAccounts({ db }, userIds) {
  const added = await db
    .insertInto('barredSubjects')
    .columns(['subjectHash', 'mailboxHash'])
    .expression(
      db
        .selectFrom('users')
        .select(['subjectHash', 'mailboxHash'])
        .where('id', '=', anyOf(userIds))
        .where('subjectHash', 'is not', null),
    )
    .onConflict((known) => known.doNothing())
    .returning('subjectHash')
    .execute();
  return added.length > 0;
}
