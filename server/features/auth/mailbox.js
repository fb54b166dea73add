import { domainToASCII } from 'node:url';
import { sql } from 'kysely';
import validator from 'validator';
import { keyedHash } from '../../platform/keys.js';

/** @import { Context, Scope } from '../../platform/context.js' */
/** @import { Keys } from '../../platform/keys.js' */

const BATCH = 5000;

/**
 * The one spelling of every address that reaches the same inbox. It is compared, never written to.
 * @param {string} email cleaned
 */
export function mailboxOf(email) {
  const at = email.lastIndexOf('@');
  const domain = email.slice(at + 1);
  // The library removes plus tags only at the large providers, but nearly all have them.
  const name = email
    .slice(0, at)
    .normalize('NFKC')
    .replace(/(?<=.)\+.*/, '');
  const address = `${name}@${domainToASCII(domain) || domain}`;
  // Left on, this would make one mailbox of anne-marie and anne-sophie.
  return validator.normalizeEmail(address, { yahoo_remove_subaddress: false }) || address;
}

/**
 * @param {Keys} keys
 * @param {string} email cleaned
 */
export const hashMailbox = (keys, email) => keyedHash(keys.subjects, `email:${mailboxOf(email)}`);

/**
 * The ids of every account on the same mailbox as this one, itself and deleted ones included.
 * @param {Pick<Scope, 'db'>} scope
 * @param {string} userId
 */
export function accountsOnMailbox({ db }, userId) {
  return db
    .selectFrom('users as named')
    .innerJoin('users', 'users.mailboxHash', 'named.mailboxHash')
    .select('users.id')
    .where('named.id', '=', userId);
}

/**
 * Gives accounts from before mailboxes their hash, and widens their bars to it.
 * @param {Pick<Context, 'db' | 'keys'>} context
 */
export async function hashMissingMailboxes({ db, keys }) {
  for (;;) {
    const users = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('mailboxHash', 'is', null)
      .where('email', 'is not', null)
      .limit(BATCH)
      .execute();
    if (!users.length) return;
    const ids = users.map(({ id }) => id);
    const hashes = users.map(({ email }) => hashMailbox(keys, String(email)));
    await sql`
      with hashed as (
        update users set mailbox_hash = given.hash
        from unnest(${ids}::uuid[], ${hashes}::text[]) as given (id, hash)
        where users.id = given.id
        returning subject_hash, mailbox_hash
      )
      update barred_subjects set mailbox_hash = hashed.mailbox_hash
      from hashed where barred_subjects.subject_hash = hashed.subject_hash
    `.execute(db);
  }
}
