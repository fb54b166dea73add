import { sumOf } from '../../platform/database/sql.js';
import { toPage } from '../../platform/http/paging.js';
import { withLogoUrl } from './charities.js';

/** @import { CharityShare, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * What a member's gifts count toward, most credits first. The cursor is a position in that order.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<CharityShare>>}
 */
export async function listShares(scope, userId, { cursor, limit }) {
  const offset = Number(cursor ?? 0);
  const totals = scope.db
    .selectFrom('gifts')
    .select((eb) => [
      'charityId',
      sumOf('creditsSpent').as('credits'),
      eb.fn.countAll().as('giftCount'),
    ])
    .where('senderId', '=', userId)
    .where((eb) => eb('status', '<>', 'sent').or('expiresAt', '>', scope.now))
    .where('status', '<>', 'expired')
    .groupBy('charityId');
  const rows = await scope.db
    .selectFrom(totals.as('totals'))
    .innerJoin('charities', 'charities.id', 'charityId')
    .select(['id', 'name', 'cause', 'logoPath', 'credits', 'giftCount'])
    .orderBy('credits', 'desc')
    .orderBy('charities.seq')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const shares = rows.map(({ credits, giftCount, ...charity }) => ({
    charity: withLogoUrl(scope, charity),
    credits,
    giftCount: Number(giftCount),
  }));
  return toPage(shares, limit, () => offset + limit);
}
