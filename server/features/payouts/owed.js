import { sql } from 'kysely';
import { PAYOUT_DUE_DAYS, addMonths, monthOf } from '../../../src/common/rules/index.js';
import { DAY, after } from '../../platform/clock.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {Awaited<ReturnType<typeof listDebts>>[number]} Debt */

/** @type {RawBuilder<number>} */
const AMOUNT = sql`sum(part.amount)::bigint`;

/**
 * What answered gifts pledged, for each charity, currency and month, with the payout that covers
 * it. It reads running totals, so its cost does not grow with the number of gifts.
 * @param {Pick<Scope, 'db'>} scope
 */
export function selectPledgedMonths({ db }) {
  return db
    .selectFrom('pledgeParts as part')
    .leftJoin('paidMonths as paid', (join) =>
      join
        .onRef('paid.charityId', '=', 'part.charityId')
        .onRef('paid.currency', '=', 'part.currency')
        .onRef('paid.month', '=', 'part.month'),
    )
    .select(['part.charityId', 'part.currency', 'part.month', 'payoutId', AMOUNT.as('amount')])
    .groupBy(['part.charityId', 'part.currency', 'part.month', 'payoutId']);
}

/** @param {Date} now */
export const lastFinishedMonth = (now) => addMonths(monthOf(now), -1);

/** @param {Date} now every month before the one that this gives is overdue, if it is unpaid */
export const firstMonthNotOverdue = (now) => monthOf(after(now, -PAYOUT_DUE_DAYS * DAY));

/**
 * What each charity is still owed in each currency, longest owed first.
 * @param {Scope} scope
 * @param {{ through?: string, charityId?: string }} [only] by default every finished month
 */
export function listDebts(scope, { through = lastFinishedMonth(scope.now), charityId } = {}) {
  /** @type {RawBuilder<number>} */
  const owed = sql`sum(amount)::bigint`;
  /** @type {RawBuilder<string[]>} */
  const months = sql`array_agg(month order by month)`;
  return scope.db
    .selectFrom(selectPledgedMonths(scope).as('pledged'))
    .innerJoin('charities', 'charities.id', 'charityId')
    .select(['charityId', 'name', 'currency', owed.as('amount'), months.as('months')])
    .where('payoutId', 'is', null)
    .where('month', '<=', through)
    .where((eb) => eb.and({ charityId }))
    .groupBy(['charityId', 'name', 'currency'])
    .orderBy((eb) => eb.fn.min('month'))
    .orderBy('name')
    .orderBy('currency')
    .execute();
}
