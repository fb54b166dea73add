import { sql } from 'kysely';
import { toPage } from '../../platform/http/paging.js';
import { asRecipientSees, selectGifts, toGift } from '../giftRecords/records.js';
import { loadCards } from '../profiles/cards.js';
import { isGone, matchBetween } from '../profiles/visibility.js';

/** @import { ListedGift, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * Gifts from someone who is gone leave the Received box. Gifts to them stay in Sent, without a
 * card, because they account for the sender's credits.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest & { box: 'received' | 'sent', status?: 'sent' }} request
 * @returns {Promise<Page<ListedGift>>} newest first
 */
export async function listGifts(scope, userId, { box, status, cursor, limit }) {
  const mine = box === 'sent' ? 'senderId' : 'recipientId';
  const theirs = box === 'sent' ? 'recipientId' : 'senderId';
  const gone = isGone(userId, sql.ref(`gifts.${theirs}`));
  const rows = await selectGifts(scope)
    .select([gone.as('gone'), matchBetween(userId, sql.ref(`gifts.${theirs}`)).as('matchId')])
    .where(mine, '=', userId)
    .$if(box === 'received', (query) => query.where((eb) => eb.not(gone)))
    .$if(Boolean(status), (query) =>
      query.where('status', '=', 'sent').where('expiresAt', '>', scope.now),
    )
    .$if(Boolean(cursor), (query) => query.where('gifts.seq', '<', Number(cursor)))
    .orderBy('gifts.seq', 'desc')
    .limit(limit + 1)
    .execute();

  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  const cards = await loadCards(
    scope,
    userId,
    items.filter((row) => !row.gone).map((row) => row[theirs]),
  );
  return {
    items: items.map((row) => ({
      ...(box === 'sent' ? toGift(scope, row) : asRecipientSees(toGift(scope, row))),
      profile: cards.get(row[theirs]) ?? null,
      matchId: row.gone ? null : row.matchId,
    })),
    nextCursor,
  };
}
