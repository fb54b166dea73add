import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';

/** @import { RawBuilder, Selectable, SqlBool } from 'kysely' */
/** @import { Message, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { Messages } from '../../platform/database/tables.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @param {Selectable<Messages>} row
 * @returns {Message}
 */
function toMessage(row) {
  return { ...row, sentAt: row.sentAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} matchId
 * @param {PageRequest} page
 * @returns {Promise<Page<Message>>} newest first
 */
export async function listMessages({ db }, userId, matchId, { cursor, limit }) {
  const { lastSeq } = await db
    .selectFrom('matchSides')
    .select('lastSeq')
    .where((eb) => eb.and({ id: matchId, userId, status: 'active' }))
    .executeTakeFirstOrThrow(() => new Refusal('match_closed'));
  // Numbers have no gaps, so a page is a closed range and costs the same in a chat of any length.
  const newest = Math.min(lastSeq, cursor ? Number(cursor) - 1 : lastSeq);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('matchId', '=', matchId)
    .where((eb) => eb.between('seq', newest - limit, newest))
    .orderBy('seq', 'desc')
    .execute();
  return toPage(rows.map(toMessage), limit, (message) => message.seq);
}

/**
 * @param {Scope} scope
 * @param {{ id: string, lastSeq: number }[]} matches
 */
export async function loadLastMessages({ db }, matches) {
  if (!matches.some((match) => match.lastSeq)) return [];
  /** @type {RawBuilder<SqlBool>} */
  const isLast = sql`(match_id, seq) in (select * from unnest(
    ${matches.map((match) => match.id)}::uuid[], ${matches.map((match) => match.lastSeq)}::int[]
  ))`;
  const rows = await db.selectFrom('messages').selectAll().where(isLast).execute();
  return rows.map(toMessage);
}
