// How a gift is read. It stands apart from `gifts` because accepting a gift makes a match, and a
// match shows its gift.
import { anyOf } from '../../platform/database/sql.js';
import { logoUrl } from '../media/urls.js';

/** @import { InferResult } from 'kysely' */
/** @import { Gift } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {InferResult<ReturnType<typeof selectGifts>>[number]} GiftRow */

/** @param {Scope} scope */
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
    creditsSpent,
    status: row.status === 'sent' && row.expiresAt <= scope.now ? 'expired' : row.status,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    respondedAt: row.respondedAt?.toISOString() ?? null,
  };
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
