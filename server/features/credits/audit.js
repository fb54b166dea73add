import { sql } from 'kysely';
import { PLEDGE_RULES } from '../payouts/auditRules.js';

/** @import { Database } from '../../platform/database/tables.js' */

/** @typedef {{ id: string, expected: number, found: number }} Mismatch */
/** @typedef {{ rule: string, mismatches: number, examples: Mismatch[] }} Finding */

const MAX_EXAMPLES = 10;

/**
 * Each rule is a query for amounts that must be equal: an id, what is expected and what is found.
 * They recompute from the rows, and trust no trigger or constraint.
 */
const RULES = {
  "Each member's balance is the sum of their ledger": sql`
    select users.id::text, ledger.total, users.balance
    from users
    left join (select user_id, sum(delta) as total from credit_ledger group by 1) ledger
      on ledger.user_id = users.id`,

  'No balance has ever been negative': sql`
    select user_id::text, 0, min(balance)
    from (
      select user_id, sum(delta) over (partition by user_id order by id) as balance
      from credit_ledger
    ) history
    where balance < 0
    group by user_id`,

  'Each gift is charged to its sender, and each charge has its gift': giftEntries(
    'gift',
    sql`-credits_spent`,
    sql`true`,
  ),

  'Each expired gift is refunded to its sender, and no other is': giftEntries(
    'gift_refund',
    sql`credits_spent`,
    sql`status = 'expired'`,
  ),

  "Each charity's tally is the sum of its sent, accepted and declined gifts": sql`
    select charities.id::text, counted.total, kept.tally
    from charities
    left join (select charity_id, sum(credits)::bigint as tally from tally_parts group by 1) kept
      on kept.charity_id = charities.id
    left join (
      select charity_id, sum(credits_spent) as total from gifts where status <> 'expired' group by 1
    ) counted on counted.charity_id = charities.id`,

  'Each granted purchase is credited once to its buyer, and no other is': storeEntries(
    sql`'pack'`,
    sql`credits`,
  ),

  'What each store refund took is in the ledger': storeEntries(
    sql`'store_refund', 'refund_reversal'`,
    sql`-(select sum(taken) from store_refunds where purchase_id = store_purchases.id)`,
  ),

  'What the stores refunded is either taken or recorded as uncovered': sql`
    select purchase.id, floor(credits * refunded_share + 0.5), refund.claimed
    from store_purchases purchase
    left join (select purchase_id, sum(claimed) as claimed from store_refunds group by 1) refund
      on refund.purchase_id = purchase.id`,

  'Each free credit in production was granted with a reason': sql`
    select user_id::text, 0, delta
    from credit_ledger
    where kind = 'grant' and grant_reason is null
      and (select purpose from installation) = 'production'`,

  ...PLEDGE_RULES,
};

/**
 * @param {string} kind
 * @param {import('kysely').RawBuilder<unknown>} amount
 * @param {import('kysely').RawBuilder<unknown>} condition which gifts must have such an entry
 */
function giftEntries(kind, amount, condition) {
  return sql`
    select coalesce(gift.id::text, 'ledger entry ' || entry.id), ${amount}, entry.delta
    from (select id, sender_id, credits_spent from gifts where ${condition}) gift
    full join (select id, gift_id, user_id, delta from credit_ledger where kind = ${kind}) entry
      on entry.gift_id = gift.id and entry.user_id = gift.sender_id`;
}

/**
 * @param {import('kysely').RawBuilder<unknown>} kinds
 * @param {import('kysely').RawBuilder<unknown>} amount what a purchase's entries must add up to
 */
function storeEntries(kinds, amount) {
  return sql`
    select coalesce(store_purchases.id, entries.id, 'no transaction'), ${amount}, entries.total
    from store_purchases
    full join (
      select store_transaction_id as id, user_id, sum(delta) as total
      from credit_ledger where kind in (${kinds}) group by 1, 2
    ) entries on entries.id = store_purchases.id and entries.user_id = store_purchases.user_id`;
}

/**
 * Checks balances, ledger, gifts, tallies, purchases, pledges and payouts against each other. It
 * reads one snapshot and locks nothing, so it can run beside a busy server.
 * @param {Database} db
 * @returns {Promise<{ passed: boolean, findings: Finding[] }>} one finding for every rule
 */
export function auditBooks(db) {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (trx) => {
    /** @type {Finding[]} */
    const findings = [];
    for (const [rule, amounts] of Object.entries(RULES)) {
      // Materialised, or the planner counts on reaching the limit early and joins row by row.
      const { rows } = await sql`
        with wrong as materialized (
          select id, coalesce(expected, 0) as expected, coalesce(found, 0) as found
          from (${amounts}) amounts (id, expected, found)
          where coalesce(expected, 0) <> coalesce(found, 0)
        )
        select *, count(*) over () as total from wrong order by id limit ${MAX_EXAMPLES}
      `.execute(trx);
      const found = /** @type {(Mismatch & { total: number })[]} */ (rows);
      const examples = found.map(({ total, ...mismatch }) => mismatch);
      findings.push({ rule, mismatches: found[0]?.total ?? 0, examples });
    }
    return { passed: findings.every(({ mismatches }) => !mismatches), findings };
  });
}
