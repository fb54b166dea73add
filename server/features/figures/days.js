import { sql } from 'kysely';
import { DAY, before, utcDate } from '../../platform/clock.js';
import { sumOf } from '../../platform/database/sql.js';

/** @import { DayFigures } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

const NO_ACTIVITY = {
  signUps: 0,
  giftsSent: 0,
  giftsAccepted: 0,
  matches: 0,
  replies: 0,
  datesAgreed: 0,
};
const NO_SALES = { packsSold: 0, creditsSold: 0, creditsRefunded: 0 };

/**
 * @param {Date} now
 * @param {number} count
 * @returns the UTC days up to today, oldest first
 */
const lastDays = (now, count) =>
  Array.from({ length: count }, (_, index) => utcDate(before(now, (count - 1 - index) * DAY)));

/**
 * @template {object} Figures
 * @param {string[]} dates
 * @param {Figures} zeros
 * @param {{ day: string, figure: string, count: number }[]} rows
 */
function byDay(dates, zeros, rows) {
  const days = new Map(dates.map((date) => [date, { date, ...zeros }]));
  for (const { day, figure, count } of rows)
    Object.assign(days.get(day) ?? {}, { [figure]: count });
  return [...days.values()];
}

/**
 * @param {Scope} scope
 * @param {number} count of days, up to today
 * @returns {Promise<DayFigures[]>}
 */
export async function dailyActivity({ db, now }, count) {
  const dates = lastDays(now, count);
  const rows = await db
    .selectFrom('dailyFigures')
    .select(['day', 'figure', sumOf('count').as('count')])
    .where('day', '>=', dates[0])
    .groupBy(['day', 'figure'])
    .execute();
  return byDay(dates, NO_ACTIVITY, rows);
}

/**
 * Without the stores' test purchases. A refund counts on its own day, and its reversal against it.
 * @param {Scope} scope
 * @param {number} count of days, up to today
 */
export async function dailySales({ db, now }, count) {
  const dates = lastDays(now, count);
  /** @type {import('kysely').RawBuilder<{ day: string, figure: string, count: number }>} */
  const query = sql`
    select (happened_at at time zone 'UTC')::date as day, figure, sum(amount) as count
    from (
      select granted_at as happened_at, figure, amount
      from store_purchases, lateral (values ('packsSold', 1), ('creditsSold', credits)) sold (figure, amount)
      where not sandbox
      union all
      select created_at, 'creditsRefunded', claimed
      from store_refunds join store_purchases on store_purchases.id = purchase_id
      where not sandbox
    ) sales
    where happened_at >= ${new Date(dates[0])}
    group by 1, 2`;
  return byDay(dates, NO_SALES, (await query.execute(db)).rows);
}
