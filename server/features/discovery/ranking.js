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

/**
 * The people a viewer is shown next, best first. The search runs inside the database, in
 * sql/search.sql. A viewer without a profile is shown nobody.
 * @param {Pick<Scope, 'db' | 'now'>} scope
 * @param {string} viewerId
 * @param {{ count: number, after?: Rank, from?: Position }} range by default from the viewer's cell
 * @returns {Promise<Rank[]>}
 */
export async function rank({ db, now }, viewerId, { count, after, from }) {
  /** @type {import('kysely').RawBuilder<Rank>} */
  const search = sql`
    select user_id, score, last_active_at::text from discover(
      ${viewerId}, ${from?.lat ?? null}, ${from?.lng ?? null}, ${utcDate(now)}, ${lapsedBy(now)}, ${count},
      ${after?.userId ?? null}, ${after?.score ?? null}, ${after?.lastActiveAt ?? null}::text::timestamptz
    ) ${PREPARED}`;
  return (await search.execute(db)).rows;
}
