import { sql } from 'kysely';
import { anyOf } from './sql.js';

/** @import { Tx } from '../context.js' */
/** @import { Database } from './tables.js' */

/**
 * Waits for, and holds until the transaction ends, a lock on something that has no row.
 * @param {Database} trx
 * @param {string} name
 */
export async function takeLock(trx, name) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

/**
 * As `takeLock`, for start-up work that may take minutes, or wait as long for another process's.
 * It lifts the timeouts for the rest of the transaction.
 * @param {Database} trx
 * @param {string} name
 */
export async function takeStartupLock(trx, name) {
  await sql`set local statement_timeout = 0; set local lock_timeout = 0`.execute(trx);
  await takeLock(trx, name);
}

/**
 * Whatever changes a member's credits, gifts, matches or blocks locks the members
 * concerned first. That makes check-then-write safe, and the fixed order avoids deadlocks.
 * @param {Tx} tx
 * @param {string[]} userIds
 */
export function lockUsers({ db }, userIds) {
  return db
    .selectFrom('users')
    .select(['id', 'status', 'balance'])
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
