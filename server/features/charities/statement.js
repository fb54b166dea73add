import { addMonths, startOfMonth } from '../../../src/common/rules/index.js';
import { sumOf } from '../../platform/database/sql.js';
import { selectPledgedMonths } from '../payouts/owed.js';

/** @import { Database } from '../../platform/database/tables.js' */

/** @typedef {Awaited<ReturnType<typeof monthlyStatement>>} Statement */

/**
 * The credits that count toward each charity in a UTC month, and the money pledged for them. A gift
 * belongs to the month in which it was accepted or declined, since until then it may still be
 * refunded; so once a month is over its figures never change.
 * @param {Database} db
 * @param {string} month as 2030-06
 */
export function monthlyStatement(db, month) {
  const [from, until] = [month, addMonths(month, 1)].map(startOfMonth);

  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (trx) => {
    const answered = trx
      .selectFrom('gifts')
      .select(['charityId', sumOf('creditsSpent').as('credits')])
      .select((eb) => eb.fn.countAll().as('gifts'))
      .where('respondedAt', '>=', from)
      .where('respondedAt', '<', until)
      .groupBy('charityId');
    const rows = await trx
      .selectFrom('charities')
      .leftJoin(answered.as('answered'), 'charityId', 'id')
      .select(['id', 'name', 'cause', 'active', 'gifts', 'credits'])
      .where((eb) => eb.or([eb('active', '=', true), eb('credits', '>', 0)]))
      .orderBy('name')
      .orderBy('seq')
      .execute();
    const sandbox = await trx
      .selectFrom('storePurchases')
      .select(sumOf('credits').as('credits'))
      .where('sandbox', '=', true)
      .where('grantedAt', '>=', from)
      .where('grantedAt', '<', until)
      .executeTakeFirstOrThrow();
    const refunds = await trx
      .selectFrom('storeRefunds')
      .select([sumOf('claimed').as('claimed'), sumOf('taken').as('taken')])
      .where('createdAt', '>=', from)
      .where('createdAt', '<', until)
      .executeTakeFirstOrThrow();
    const pledges = await trx
      .selectFrom(selectPledgedMonths({ db: trx }).as('months'))
      .innerJoin('charities', 'charities.id', 'months.charityId')
      .leftJoin('payouts', 'payouts.id', 'payoutId')
      .select(['charities.id', 'name', 'cause', 'months.currency', 'months.amount', 'paidOn'])
      .where('month', '=', month)
      .orderBy('name')
      .orderBy('months.currency')
      .execute();

    const charities = rows.map((row) => ({
      ...row,
      gifts: Number(row.gifts),
      credits: Number(row.credits),
    }));
    return {
      month,
      until,
      charities,
      pledges,
      gifts: charities.reduce((sum, { gifts }) => sum + gifts, 0),
      credits: charities.reduce((sum, { credits }) => sum + credits, 0),
      sandboxCredits: sandbox.credits,
      uncoveredRefunds: refunds.claimed - refunds.taken,
    };
  });
}
