import { sql } from 'kysely';
import { takeLock } from '../../platform/database/locks.js';

/** @import { CityFigures } from '../../../src/common/rules/index.js' */
/** @import { Context } from '../../platform/context.js' */

const CITIES = 5;
/** Counts are rounded down to this, so that none gives away whom one member seeks. */
const GROUP_SIZE = 5;
/** Below this many members, counting is quick enough to do on every look. */
const COUNT_LIVE_BELOW = 1000;

/** @param {Context} context */
const recount = ({ transact }) =>
  transact(async ({ db }) => {
    await takeLock(db, 'city figures');
    await db.deleteFrom('cityFigures').execute();
    await sql`
      with kinds as (
        select city, gender, seeking_genders, count(*) as members
        from profiles join users on users.id = user_id
        where status = 'active' and city <> ''
        group by 1, 2, 3
      ), largest as (
        select city, sum(members) as total,
          row_number() over (order by sum(members) desc, city) as place
        from kinds group by city
        order by place limit ${CITIES}
      )
      insert into city_figures (place, city, city_members, gender, seeks, members)
      select place, city, total, gender, seeks, sum(members)
      from largest join kinds using (city), unnest(seeking_genders) seeks
      group by place, city, total, gender, seeks
    `.execute(db);
  });

/** @type {import('../../platform/jobs.js').Job} */
export const countCities = { name: 'count cities', everySeconds: 3600, run: recount };

const roundDown = (/** @type {number} */ count) => count - (count % GROUP_SIZE);

/**
 * Who seeks whom in the largest cities.
 * @param {Context} context
 * @returns {Promise<CityFigures[]>}
 */
export async function largestCities(context) {
  const { db } = context;
  const isLarge = await db
    .selectFrom('profiles')
    .select('userId')
    .offset(COUNT_LIVE_BELOW)
    .limit(1)
    .executeTakeFirst();
  if (!isLarge) await recount(context);

  const rows = await db
    .selectFrom('cityFigures')
    .selectAll()
    .where('cityMembers', '>=', GROUP_SIZE)
    .orderBy('place')
    .orderBy('gender')
    .orderBy('seeks')
    .execute();
  /** @type {Map<number, CityFigures>} */
  const cities = new Map();
  for (const { place, city, cityMembers, gender, seeks, members } of rows) {
    const figures = cities.get(place) ?? {
      name: city,
      members: roundDown(cityMembers),
      groups: [],
    };
    if (members >= GROUP_SIZE) figures.groups.push({ gender, seeks, members: roundDown(members) });
    cities.set(place, figures);
  }
  return [...cities.values()];
}
