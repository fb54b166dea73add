import { sql } from 'kysely';
import { addMonths, startOfMonth } from '../../../src/common/rules/index.js';
import { addNotices } from '../notices/add.js';

/** @import { RawBuilder, Selectable } from 'kysely' */
/** @import { GiftTypeId } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { Payouts } from '../../platform/database/tables.js' */

/**
 * One notice for each sender and recipient, however many of their gifts the payout covers.
 * @param {Tx} tx
 * @param {Selectable<Payouts>} payout
 * @param {string} charityName
 */
export async function announcePayout(tx, payout, charityName) {
  const { id: payoutId, charityId, amount, currency, months, paidOn } = payout;
  const [from, until] = [months[0], addMonths(months[months.length - 1], 1)].map(startOfMonth);
  /** @type {RawBuilder<{ userId: string, giftId: string, giftTypeId: GiftTypeId, isSender: boolean, giftCount: number }>} */
  const members = sql`
    select distinct on (user_id)
      user_id, gifts.id as gift_id, gift_type_id, is_sender,
      count(*) over (partition by user_id) as gift_count
    from gifts
    cross join lateral (values (sender_id, true), (recipient_id, false)) side (user_id, is_sender)
    join users on users.id = user_id and users.status = 'active'
    where charity_id = ${charityId} and pledge_currency = ${currency}
      and responded_at >= ${from} and responded_at < ${until}
      and month_of(responded_at) = any(${months})
      and (is_sender or withdrawn_for is null)
    order by user_id, gifts.seq desc`;
  const notices = (await members.execute(tx.db)).rows.map(({ userId, ...theirs }) => ({
    userId,
    details: { ...theirs, payoutId, charityId, charityName, amount, currency, paidOn },
  }));
  await addNotices(tx, 'payout', notices);
}

/**
 * @param {Tx} tx
 * @param {string} payoutId
 */
export async function retractPayout({ db }, payoutId) {
  await db
    .deleteFrom('notices')
    .where('kind', '=', 'payout')
    .where(sql`details->>'payoutId'`, '=', payoutId)
    .execute();
}
