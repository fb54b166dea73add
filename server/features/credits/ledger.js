import { toPage } from '../../platform/http/paging.js';

/** @import { Insertable } from 'kysely' */
/** @import { LedgerEntry, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { CreditLedgerTable } from '../../platform/database/tables.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * The only way that a balance changes. The database refuses an entry that would make it negative.
 * @param {Tx} tx
 * @param {Omit<Insertable<CreditLedgerTable>, 'createdAt'>} entry
 * @returns {Promise<number>} the new balance
 */
export async function postEntry(tx, entry) {
  await tx.db
    .insertInto('creditLedger')
    .values({ ...entry, createdAt: tx.now })
    .execute();
  const balance = await balanceOf(tx, entry.userId);
  tx.notify(entry.userId, 'credits:changed', { balance });
  return balance;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function balanceOf({ db }, userId) {
  const { balance } = await db
    .selectFrom('users')
    .select('balance')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return balance;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<LedgerEntry>>} newest first
 */
export async function listEntries({ db }, userId, { cursor, limit }) {
  const rows = await db
    .selectFrom('creditLedger as entry')
    .leftJoin('gifts', 'gifts.id', 'giftId')
    .select(['entry.id', 'delta', 'reason', 'kind', 'giftTypeId', 'entry.createdAt'])
    .where('userId', '=', userId)
    .$if(Boolean(cursor), (query) => query.where('entry.id', '<', Number(cursor)))
    .orderBy('entry.id', 'desc')
    .limit(limit + 1)
    .execute();
  const entries = rows.map((row) => ({
    ...row,
    id: String(row.id),
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(entries, limit, (entry) => entry.id);
}
