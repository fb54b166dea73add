import { sql } from 'kysely';

/** What the answered gifts themselves pledge, for each charity, currency and month. */
const PLEDGED = sql`(
  select charity_id, pledge_currency as currency, month_of(responded_at) as month,
    sum(pledge_amount) as amount
  from gifts where responded_at is not null and pledge_amount is not null
  group by 1, 2, 3
)`;

/** The audit's rules on test credits and money. Each gives an id, what is expected and what is found. */
export const PLEDGE_RULES = {
  "Each member's test credits are the sum of their ledger's": sql`
    select users.id::text, ledger.total, users.test_balance
    from users
    left join (select user_id, sum(test_delta) as total from credit_ledger group by 1) ledger
      on ledger.user_id = users.id`,

  'Test purchases give test credits, which an expired gift returns as such': sql`
    select 'ledger entry ' || entry.id,
      case entry.kind
        when 'pack' then case when purchase.sandbox then entry.delta else 0 end
        when 'gift' then -gifts.test_credits
        else gifts.test_credits
      end,
      entry.test_delta
    from credit_ledger entry
    left join gifts on gifts.id = entry.gift_id
    left join store_purchases purchase on purchase.id = entry.store_transaction_id
    where entry.kind in ('pack', 'gift', 'gift_refund')`,

  "Each gift's pledge is its paid credits at the rate that it was sent under": sql`
    select gifts.id::text, (credits_spent - test_credits) * per_credit, pledge_amount
    from gifts
    left join pledges on pledges.id = pledge_id and pledges.currency = pledge_currency
    where pledge_id is not null`,

  "Each month's total is the sum of its answered gifts' pledges": sql`
    select concat_ws(' ', charity_id, month, currency), pledged.amount, kept.amount
    from ${PLEDGED} pledged
    full join (
      select charity_id, currency, month, sum(amount)::bigint as amount
      from pledge_parts group by 1, 2, 3
    ) kept using (charity_id, currency, month)`,

  'Each payout covers what its months pledged, and a voided one covers nothing': sql`
    select id::text, covered.amount,
      case when id not in (select payout_id from payout_voids) then least(pledged, payouts.amount) end
    from payouts
    left join (
      select payout_id, sum(amount)::bigint as amount
      from paid_months join ${PLEDGED} pledged using (charity_id, currency, month)
      group by 1
    ) covered on covered.payout_id = id`,

  'Each payout has its receipt': sql`
    select id::text, 1, count(payout_id)
    from payouts left join payout_receipts on payout_id = id
    group by id`,
};
