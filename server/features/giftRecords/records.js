// How a gift is read. It is separate from `gifts` because accepting a gift makes a match, and a
// match shows its gift.
import { anyOf } from '../../platform/database/sql.js';
import { logoUrl } from '../media/urls.js';

/** @import { InferResult } from 'kysely' */
/** @import { Gift } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {InferResult<ReturnType<typeof selectGifts>>[number]} GiftRow */

/** @param {Pick<Scope, 'db'>} scope */
export function selectGifts({ db }) {
  return db
    .selectFrom('gifts')
    .innerJoin('charities', 'charities.id', 'charityId')
    .selectAll('gifts')
    .select(['charities.name as charityName', 'charities.cause', 'charities.logoPath']);
}

/**
 * A gift past its time is expired, whether or not the job has got to it.
 * @param {Scope} scope
 * @param {GiftRow} row
 * @returns {Gift}
 */
export function toGift(scope, row) {
  const { id, senderId, recipientId, giftTypeId, charityId, note, creditsSpent } = row;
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
  return { ...gift, status: 'expired', expiresAt, respondedAt: null, withdrawnFor: null };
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
