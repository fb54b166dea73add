import { sql } from 'kysely';
import { sumOf } from '../../platform/database/sql.js';
import { toPage } from '../../platform/http/paging.js';
import { countsFor } from '../giftRecords/records.js';
import { withLogoUrl } from './charities.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CharityShare, Money, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * What the gifts that a member sent, or received, count toward, most credits first. The cursor is
 * a position in that order.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest & { box?: 'sent' | 'received' }} request
 * @returns {Promise<Page<CharityShare>>}
 */
export async function listShares(scope, userId, { box = 'sent', cursor, limit }) {
  const offset = Number(cursor ?? 0);
  const byCurrency = scope.db
    .selectFrom('gifts')
    .select((eb) => [
      'charityId',
      'pledgeCurrency',
      sumOf('creditsSpent').as('credits'),
      eb.fn.countAll().as('giftCount'),
      eb.fn.sum('pledgeAmount').filterWhere('respondedAt', 'is not', null).as('amount'),
    ])
    .where(countsFor(scope, userId, box))
    .groupBy(['charityId', 'pledgeCurrency']);
  /** @type {(column: string) => RawBuilder<number>} */
  const total = (column) => sql`sum(${sql.ref(column)})::bigint`;
  /** @type {RawBuilder<Money[]>} */
  const raised = sql`coalesce(
    json_agg(json_build_object('amount', amount, 'currency', pledge_currency) order by pledge_currency)
      filter (where amount > 0),
    '[]'
  )`;
  const rows = await scope.db
    .selectFrom(byCurrency.as('totals'))
    .innerJoin('charities', 'charities.id', 'charityId')
    .select(['id', 'name', 'cause', 'logoPath', raised.as('raised')])
    .select([total('credits').as('credits'), total('giftCount').as('giftCount')])
    .groupBy('id')
    .orderBy('credits', 'desc')
    .orderBy('charities.seq')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const shares = rows.map((row) => ({ ...row, charity: withLogoUrl(scope, row) }));
  return toPage(shares, limit, () => offset + limit);
}
