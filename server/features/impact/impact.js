// What anyone may see: finished months only, and nothing about any member.
import { sql } from 'kysely';
import { dueDayOf } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { withLogoUrl } from '../charities/charities.js';
import { selectValidPayouts, toPayout } from '../payouts/list.js';
import { firstMonthNotOverdue, lastFinishedMonth, selectPledgedMonths } from '../payouts/owed.js';
import { currentPledge } from '../pledges/pledges.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CharityImpact, CharityTotals, Impact } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @param {Scope} scope
 * @param {PageRequest} page of payouts
 * @returns {Promise<Impact>}
 */
export async function loadImpact(scope, { cursor, limit }) {
  const rows = await selectValidPayouts(scope)
    .$if(Boolean(cursor), (query) => query.where('payouts.seq', '<', Number(cursor)))
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  return {
    through: lastFinishedMonth(scope.now),
    perCredit: await currentPledge(scope),
    charities: await listTotals(scope),
    payouts: items.map(toPayout),
    nextCursor,
  };
}

/**
 * @param {Scope} scope
 * @param {string} charityId
 * @returns {Promise<CharityImpact>}
 */
export async function loadCharityImpact(scope, charityId) {
  const charity = await scope.db
    .selectFrom('charities')
    .selectAll()
    .where('id', '=', charityId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const months = await selectFinishedMonths(scope, charityId).orderBy('part.month').execute();
  const payouts = await selectValidPayouts(scope).where('charityId', '=', charityId).execute();
  const overdueBefore = firstMonthNotOverdue(scope.now);
  return {
    through: lastFinishedMonth(scope.now),
    charity: withLogoUrl(scope, charity),
    totals: await listTotals(scope, charityId),
    months: months.map(({ month, currency, amount, payoutId }) => {
      const unpaid = month < overdueBefore ? 'overdue' : 'owed';
      return { month, currency, amount, status: payoutId ? 'paid' : unpaid };
    }),
    payouts: payouts.map(toPayout),
  };
}

/**
 * @param {Scope} scope
 * @param {string} [charityId]
 */
function selectFinishedMonths(scope, charityId) {
  return selectPledgedMonths(scope)
    .where('part.month', '<=', lastFinishedMonth(scope.now))
    .where((eb) => eb.and({ 'part.charityId': charityId }));
}

/**
 * @param {Scope} scope
 * @param {string} [charityId]
 * @returns {Promise<CharityTotals[]>} by name
 */
async function listTotals(scope, charityId) {
  /** @type {(condition: RawBuilder<unknown>) => RawBuilder<number>} */
  const sumWhere = (condition) => sql`coalesce(sum(amount) filter (where ${condition}), 0)::bigint`;
  const unpaid = sql`payout_id is null`;
  /** @type {RawBuilder<string | null>} */
  const oldestUnpaid = sql`min(month) filter (where ${unpaid})`;
  /** @type {RawBuilder<number>} */
  const extra = sql`(
    select coalesce(sum(payouts.amount - payouts.pledged), 0)::bigint from payouts
    where charity_id = charities.id and payouts.currency = months.currency
      and payouts.amount > payouts.pledged and id not in (select payout_id from payout_voids)
  )`;
  const rows = await scope.db
    .selectFrom(selectFinishedMonths(scope, charityId).as('months'))
    .innerJoin('charities', 'charities.id', 'charityId')
    .select([
      'id',
      'name',
      'currency',
      sumWhere(unpaid).as('owed'),
      sumWhere(sql`${unpaid} and month < ${firstMonthNotOverdue(scope.now)}`).as('overdue'),
      sumWhere(sql`not ${unpaid}`).as('paid'),
      extra.as('extra'),
      oldestUnpaid.as('oldestUnpaid'),
    ])
    .groupBy(['id', 'currency'])
    .orderBy('name')
    .orderBy('currency')
    .execute();
  return rows.map(({ oldestUnpaid: month, ...row }) => ({
    ...row,
    dueOn: month && dueDayOf(month),
  }));
}
