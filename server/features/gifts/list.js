import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { asRecipientSees, countsFor, selectGifts, toGift } from '../giftRecords/records.js';
import { loadCards } from '../profiles/cards.js';
import { isGone, matchBetween } from '../profiles/visibility.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { ListedGift, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @typedef {object} GiftFilter
 * @property {'received' | 'sent'} box
 * @property {'sent'} [status]
 * @property {string} [clientId]
 * @property {'newest' | 'oldest'} [order]
 */

/**
 * Gifts from someone who is gone leave the Received box. Gifts to them stay in Sent, without a
 * card, because they account for the sender's credits.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest & GiftFilter} request
 * @returns {Promise<Page<ListedGift>>}
 */
export async function listGifts(scope, userId, { box, status, clientId, order, cursor, limit }) {
  const oldestFirst = order === 'oldest';
  let query = selectWithOther(scope, userId)
    .where(box === 'sent' ? 'senderId' : 'recipientId', '=', userId)
    .orderBy('gifts.seq', oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1);
  if (box === 'received') query = query.where((eb) => eb.not(isGone(userId, eb.ref('senderId'))));
  if (status) query = query.where('status', '=', 'sent').where('expiresAt', '>', scope.now);
  if (clientId) query = query.where((eb) => eb.and({ senderId: userId, clientId }));
  if (cursor) query = query.where('gifts.seq', oldestFirst ? '>' : '<', Number(cursor));

  const { items, nextCursor } = toPage(await query.execute(), limit, (row) => row.seq);
  return { items: await toListed(scope, userId, items), nextCursor };
}

/**
 * A member's gifts, sent and received, that count toward one charity.
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} charityId
 * @param {PageRequest} page
 * @returns {Promise<Page<ListedGift>>} newest first
 */
export async function listGiftsToward(scope, userId, charityId, { cursor, limit }) {
  const rows = await selectWithOther(scope, userId)
    .where((eb) => eb.or([countsFor(scope, userId, 'sent'), countsFor(scope, userId, 'received')]))
    .where('charityId', '=', charityId)
    .$if(Boolean(cursor), (query) => query.where('gifts.seq', '<', Number(cursor)))
    .orderBy('gifts.seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  return { items: await toListed(scope, userId, items), nextCursor };
}

/**
 * One gift, for its sender or its recipient.
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} giftId
 */
export async function findGift(scope, userId, giftId) {
  const row = await selectWithOther(scope, userId)
    .where('gifts.id', '=', giftId)
    .where((eb) => eb.or({ senderId: userId, recipientId: userId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const [gift] = await toListed(scope, userId, [row]);
  return gift;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
function selectWithOther(scope, userId) {
  /** @type {RawBuilder<string>} */
  const otherId = sql`(case gifts.sender_id when ${userId} then gifts.recipient_id else gifts.sender_id end)`;
  return selectGifts(scope).select([
    otherId.as('otherId'),
    isGone(userId, otherId).as('gone'),
    matchBetween(userId, otherId).as('matchId'),
  ]);
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {InferResult<ReturnType<typeof selectWithOther>>} rows
 * @returns {Promise<ListedGift[]>}
 */
async function toListed(scope, userId, rows) {
  const present = rows.filter(({ gone }) => !gone).map(({ otherId }) => otherId);
  const cards = await loadCards(scope, userId, present);
  return rows.map((row) => {
    const isMine = row.senderId === userId;
    const gift = isMine ? toGift(scope, row) : asRecipientSees(toGift(scope, row));
    if (!row.gone)
      return { ...gift, profile: cards.get(row.otherId) ?? null, matchId: row.matchId };
    // The words of someone who is gone go with them.
    const theirWords = isMine ? { quote: null } : { note: null };
    return { ...gift, ...theirWords, profile: null, matchId: null };
  });
}
