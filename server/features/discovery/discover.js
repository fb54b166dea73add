import { toPage } from '../../platform/http/paging.js';
import { loadCards } from '../profiles/cards.js';
import { requireProfile } from '../profiles/ownProfile.js';
import { openCursor, sealCursor } from './cursor.js';
import { rank } from './ranking.js';

/** @import { Card, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {PageRequest} page
 * @returns {Promise<Page<Card>>} best first
 */
export async function discover(scope, viewerId, { cursor, limit }) {
  const after = cursor ? openCursor(scope, cursor) : undefined;
  const ranks = await rank(scope, viewerId, { count: limit + 1, after });
  if (ranks.length === 0) await requireProfile(scope, viewerId);

  const { items, nextCursor } = toPage(ranks, limit, (last) => sealCursor(scope, last));
  const userIds = items.map(({ userId }) => userId);
  const cards = await loadCards(scope, viewerId, userIds);
  return { items: userIds.flatMap((userId) => cards.get(userId) ?? []), nextCursor };
}
