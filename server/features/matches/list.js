import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { UUID_PATTERN } from '../../platform/http/schemas.js';
import { loadLastMessages } from '../chat/history.js';
import { loadGifts } from '../giftRecords/records.js';
import { loadCards } from '../profiles/cards.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Match, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/** The last match's activity time in milliseconds, and its id. */
export const MATCH_CURSOR = `\\d{1,14}_${UUID_PATTERN}`;

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export function openMatches({ db }, userId) {
  return db
    .selectFrom('matchSides')
    .where('userId', '=', userId)
    .where('status', '=', sql.lit('active'));
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<Match>>} latest activity first
 */
export async function listMatches(scope, userId, { cursor, limit }) {
  const [time, id] = cursor?.split('_') ?? [];
  /** @type {RawBuilder<SqlBool>} */
  const pastCursor = sql`(active_at, id) < (${new Date(Number(time))}, ${id})`;
  const rows = await openMatches(scope, userId)
    .selectAll()
    .$if(Boolean(cursor), (query) => query.where(pastCursor))
    .orderBy('activeAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => `${+row.activeAt}_${row.id}`);
  return { items: await describe(scope, userId, items), nextCursor };
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} matchId
 * @returns {Promise<Match>}
 */
export async function requireMatch(scope, userId, matchId) {
  const rows = await openMatches(scope, userId).selectAll().where('id', '=', matchId).execute();
  const [match] = await describe(scope, userId, rows);
  if (!match) throw new Refusal('match_closed');
  return match;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {import('kysely').Selectable<import('../../platform/database/tables.js').DB['matchSides']>[]} rows
 * @returns {Promise<Match[]>}
 */
async function describe(scope, userId, rows) {
  const cards = await loadCards(
    scope,
    userId,
    rows.map((row) => row.otherId),
  );
  const gifts = await loadGifts(
    scope,
    rows.flatMap((row) => row.giftId ?? []),
  );
  const messages = await loadLastMessages(scope, rows);
  return rows.flatMap(({ id, origin, otherId, giftId, unreadCount, isNew, createdAt }) => {
    const profile = cards.get(otherId);
    if (!profile) return [];
    return {
      id,
      origin,
      profile,
      gift: gifts.find((gift) => gift.id === giftId) ?? null,
      lastMessage: messages.find((message) => message.matchId === id) ?? null,
      unreadCount,
      isNew,
      createdAt: createdAt.toISOString(),
    };
  });
}
