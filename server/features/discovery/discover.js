import { sql } from 'kysely';
import { PREPARED } from '../../platform/database/prepared.js';
import { toPage } from '../../platform/http/paging.js';
import { requirePosition } from '../places/position.js';
import { selectCards, toCard } from '../profiles/cards.js';
import { readCursor, writeCursor } from './cursor.js';
import { limitReached } from './limitReached.js';
import { selectRanks } from './ranking.js';

/** @import { Card, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */
/** @import { Rank } from './ranking.js' */

/**
 * One statement searches, counts the cards against the viewer's day, and reads them.
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {PageRequest & { perDay: number }} page `perDay` is the viewer's daily limit on cards
 * @returns {Promise<Page<Card>>} best first
 */
export async function discover(scope, viewerId, { cursor, limit, perDay }) {
  const { now } = scope;
  const start = cursor
    ? readCursor(scope, cursor)
    : { from: await requirePosition(scope, viewerId) };
  /** @type {import('kysely').RawBuilder<Rank & { place: number, granted: number, renewsAt: Date }>} */
  const page = sql`(
    with ranks as materialized (${selectRanks(now, viewerId, { count: limit + 1, ...start })}),
      allowance as materialized (
        select * from use_allowance(
          ${viewerId}, 'cards', (select least(count(*), ${limit})::integer from ranks), ${perDay}, ${now}
        )
      )
    select * from ranks, allowance
  )`;
  const rows = await selectCards(scope, viewerId)
    .innerJoin(page.as('page'), 'page.userId', 'them.userId')
    .select(['page.score', 'page.lastActiveAt', 'page.granted', 'page.renewsAt'])
    .orderBy('page.place')
    .modifyEnd(PREPARED)
    .execute();
  if (!rows.length) return { items: [], nextCursor: null };

  const [{ granted, renewsAt }] = rows;
  if (granted === 0) throw limitReached(scope, 'card_limit', { perDay, renewsAt });
  const { items, nextCursor } = toPage(rows, granted, (last) =>
    writeCursor(scope, last, start.from),
  );
  return { items: items.map((row) => toCard(scope, row, start.from)), nextCursor };
}
