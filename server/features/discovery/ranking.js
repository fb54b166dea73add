import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { lapsedBy } from './lapsedSwipes.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from '../places/grid.js' */

/**
 * Someone's place in a viewer's order. The time is text, since a Date would drop its microseconds.
 * @typedef {{ userId: string, score: number, lastActiveAt: string }} Rank
 */

/** @typedef {{ count: number, after?: Rank, from?: Position }} Range by default from the viewer's cell */

/**
 * The people a viewer is shown next, best first, each with their `place` from 1. The search runs
 * inside the database, in sql/search.sql. A viewer without a profile is shown nobody.
 * @param {Date} now
 * @param {string} viewerId
 * @param {Range} range
 */
export const selectRanks = (now, viewerId, { count, after, from }) => sql`
  select user_id, score, last_active_at::text, ordinality::integer as place from discover(
    ${viewerId}, ${from?.lat ?? null}, ${from?.lng ?? null}, ${utcDate(now)}, ${lapsedBy(now)}, ${count},
    ${after?.userId ?? null}, ${after?.score ?? null}, ${after?.lastActiveAt ?? null}::text::timestamptz
  ) with ordinality`;

/**
 * @param {Pick<Scope, 'db' | 'now'>} scope
 * @param {string} viewerId
 * @param {Range} range
 */
export async function rank({ db, now }, viewerId, range) {
  /** @type {import('kysely').RawBuilder<Rank>} */
  const search = sql`${selectRanks(now, viewerId, range)} ${PREPARED}`;
  return (await search.execute(db)).rows;
}
