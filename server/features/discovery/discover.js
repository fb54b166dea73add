import { toPage } from '../../platform/http/paging.js';
import { requirePosition } from '../places/position.js';
import { loadCards } from '../profiles/cards.js';
import { allowCards } from './allowances.js';
import { readCursor, writeCursor } from './cursor.js';
import { rank } from './ranking.js';

/** @import { Card, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {PageRequest & { perDay: number }} page `perDay` is the viewer's daily limit on cards
 * @returns {Promise<Page<Card>>} best first
 */
export async function discover(scope, viewerId, { cursor, limit, perDay }) {
  const start = cursor
    ? readCursor(scope, cursor)
    : { from: await requirePosition(scope, viewerId) };
  const ranks = await rank(scope, viewerId, { count: limit + 1, ...start });
  const allowed = await allowCards(scope, viewerId, {
    wanted: Math.min(limit, ranks.length),
    perDay,
  });

  const { items, nextCursor } = toPage(ranks, allowed, (last) =>
    writeCursor(scope, last, start.from),
  );
  const userIds = items.map(({ userId }) => userId);
  const cards = await loadCards(scope, viewerId, userIds);
  return { items: userIds.flatMap((userId) => cards.get(userId) ?? []), nextCursor };
}
