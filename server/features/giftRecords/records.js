// How a gift is read. It is separate from `gifts` because accepting a gift makes a match, and a
// match shows its gift.
import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { logoUrl } from '../media/urls.js';
import { receiptUrlOf } from '../payouts/list.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { Gift } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {InferResult<ReturnType<typeof selectGifts>>[number]} GiftRow */

/** @type {RawBuilder<{ id: string, amount: number, currency: string, paidOn: string } | null>} */
const PAYOUT = sql`(
  select json_build_object('id', id, 'amount', amount, 'currency', paid.currency, 'paidOn', paid_on)
  from paid_months paid join payouts on payouts.id = paid.payout_id
  where paid.charity_id = gifts.charity_id and paid.currency = gifts.pledge_currency
    and paid.month = month_of(gifts.responded_at)
)`;

/** @param {Pick<Scope, 'db'>} scope */
export function selectGifts({ db }) {
  return db
    .selectFrom('gifts')
    .innerJoin('charities', 'charities.id', 'charityId')
    .selectAll('gifts')
    .select(['charities.name as charityName', 'charities.cause', 'charities.logoPath'])
    .select(PAYOUT.as('payout'));
}

/**
 * A gift past its time is expired, whether or not the job has got to it.
 * @param {Scope} scope
 * @param {GiftRow} row
 * @returns {Gift}
 */
export function toGift(scope, row) {
  const { id, senderId, recipientId, giftTypeId, charityId, note, creditsSpent } = row;
  const { pledgeAmount: amount, pledgeCurrency: currency, payout } = row;
  return {
    id,
    senderId,
    recipientId,
    giftTypeId,
    charityId,
    charity: {
      id: charityId,
      name: row.charityName,
      cause: row.cause,
      logoUrl: logoUrl(scope, row.logoPath),
    },
    note,
    quote: row.quote,
    creditsSpent,
    status: row.status === 'sent' && row.expiresAt <= scope.now ? 'expired' : row.status,
    declineReason: row.declineReason,
    withdrawnFor: row.withdrawnFor,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    respondedAt: row.respondedAt?.toISOString() ?? null,
    pledge: amount && currency ? { amount, currency } : null,
    paidOn: payout?.paidOn ?? null,
    payout: payout && { ...payout, receiptUrl: receiptUrlOf(payout.id) },
  };
}

/**
 * To its recipient a withdrawn gift has simply expired. Anything more would reveal a block.
 * @param {Gift} gift
 * @returns {Gift}
 */
export function asRecipientSees(gift) {
  if (!gift.withdrawnFor) return gift;
  const expiresAt = gift.respondedAt ?? gift.expiresAt;
  const unanswered = { respondedAt: null, withdrawnFor: null, paidOn: null, payout: null };
  return { ...gift, ...unanswered, status: 'expired', expiresAt };
}

/**
 * The condition on `gifts` for those in a member's box that count toward their charity, as far as
 * that member knows.
 * @param {Scope} scope
 * @param {string} userId
 * @param {'sent' | 'received'} box
 * @returns {RawBuilder<boolean>}
 */
export function countsFor({ now }, userId, box) {
  const isMine =
    box === 'sent'
      ? sql`sender_id = ${userId}`
      : sql`recipient_id = ${userId} and withdrawn_for is null`;
  return sql`(${isMine} and (responded_at is not null or status = 'sent' and expires_at > ${now}))`;
}

/**
 * @param {Scope} scope
 * @param {string[]} ids
 */
export async function loadGifts(scope, ids) {
  if (!ids.length) return [];
  const rows = await selectGifts(scope).where('gifts.id', '=', anyOf(ids)).execute();
  return rows.map((row) => toGift(scope, row));
}

/**
 * The unexpired gift that one of two members has sent the other. There is at most one.
 * @param {Scope} scope
 * @param {[string, string]} pair
 */
export function pendingGiftBetween({ db, now }, pair) {
  return db
    .selectFrom('gifts')
    .select(['id', 'senderId'])
    .where('senderId', 'in', pair)
    .where('recipientId', 'in', pair)
    .where('status', '=', 'sent')
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}
