import { sql } from 'kysely';
import { toPage } from '../../platform/http/paging.js';

/** @import { Insertable, RawBuilder } from 'kysely' */
/** @import { LedgerEntry, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { CreditLedger } from '../../platform/database/tables.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/** @typedef {Omit<Insertable<CreditLedger>, 'createdAt'>} Entry */

/**
 * The only way that a balance changes. The database refuses an entry that would make it negative.
 * @param {Tx} tx
 * @param {Entry[]} entries
 * @returns the members concerned, with their new balances
 */
export async function postEntries({ db, now, notify }, entries) {
  // The trigger updates the balances when the statement ends, so the query adds the change itself.
  /** @type {RawBuilder<{ id: string, balance: number }>} */
  const post = sql`
    with posted as (
      insert into credit_ledger
        (user_id, delta, test_delta, kind, gift_id, store_transaction_id, grant_reason, created_at)
      select "userId", delta, coalesce("testDelta", 0), kind, "giftId", "storeTransactionId",
        "grantReason", ${now}
      from json_to_recordset(${JSON.stringify(entries)}::json) as entry (
        "userId" uuid, delta integer, "testDelta" integer, kind text, "giftId" uuid,
        "storeTransactionId" text, "grantReason" text
      )
      returning user_id, delta
    )
    select id, balance + change as balance
    from users join (select user_id as id, sum(delta) as change from posted group by 1) sums using (id)
    for no key update of users`;
  const { rows: members } = await post.execute(db);
  for (const { id, balance } of members) notify(id, 'credits:changed', { balance });
  return members;
}

/**
 * @param {Tx} tx
 * @param {Entry} entry
 * @returns {Promise<number>} the new balance
 */
export async function postEntry(tx, entry) {
  const [{ balance }] = await postEntries(tx, [entry]);
  return balance;
}

/**
 * A member's balance, and how much of it came from free test purchases.
 * @param {Scope} scope
 * @param {string} userId
 */
export function creditsOf({ db }, userId) {
  return db
    .selectFrom('users')
    .select(['balance', 'testBalance'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export const balanceOf = async (scope, userId) => (await creditsOf(scope, userId)).balance;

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
    .select([
      'entry.id',
      'delta',
      'reason',
      'kind',
      'giftTypeId',
      'withdrawnFor',
      'entry.createdAt',
    ])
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
