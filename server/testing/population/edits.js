import { sql } from 'kysely';
import { DAY, before } from '../../platform/clock.js';
import { drawHome, drawPerson, insertPasses } from './people.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Random } from './random.js' */

/**
 * Changes one thing, of all that can alter Discover, about a person or their link to a viewer.
 * @param {Pick<Scope, 'db' | 'now'>} scope
 * @param {Random} random
 * @param {{ viewerId: string, userId: string }} pair
 */
export async function editAtRandom({ db, now }, random, { viewerId, userId }) {
  const viewer = await db
    .selectFrom('profiles')
    .select(['lat', 'lng'])
    .where('userId', '=', viewerId)
    .executeTakeFirstOrThrow();
  const other = drawPerson(random, now, drawHome(random, viewer, 5));
  /** @param {(keyof typeof other)[]} columns */
  const copy = (...columns) => sql`
    update profiles set ${sql.join(columns.map((name) => sql`${sql.id(name)} = ${other[name]}`))}
    where user_id = ${userId}`;
  const pair = random.chance(0.5) ? [viewerId, userId] : [userId, viewerId];
  const closedAt = random.pick([now, null]);

  const edit = random.pick([
    copy('lat', 'lng'),
    copy('lat'),
    copy('lng'),
    copy('cause_ids', 'cause_mask'),
    copy('gender'),
    copy('seeking_genders'),
    copy('birth_date'),
    copy('age_min', 'age_max'),
    copy('verification'),
    sql`update profiles set paused = not paused where user_id = ${userId}`,
    sql`update users set status = ${random.pick(['blocked', 'deleted'])} where id = ${userId}`,
    sql`update profiles set has_visible_photo = false where user_id = ${userId}`,
    sql`update users set absence = ${random.pick(['warned', 'away'])} where id = ${userId}`,
    sql`update users set restricted_at = ${now} where id = ${userId}`,
    sql`update users set suspended_until = ${now} where id = ${userId}`,
    sql`update users set last_active_at = ${now} where id = ${userId}`,
    sql`insert into blocks (blocker_id, blocked_id, created_at)
      values (${sql.join(pair)}, ${now}) on conflict do nothing`,
    sql`insert into matches (user_a_id, user_b_id, origin, status, created_at, active_at, closed_at)
      values (${sql.join(pair.toSorted())}, 'mutual_like', ${closedAt ? 'unmatched' : 'active'},
        ${now}, ${now}, ${closedAt})
      on conflict do nothing`,
    sql`delete from blocks where blocker_id = ${pair[0]}`,
    sql`delete from swipes where swiper_id = ${viewerId} and target_id::text < '4'`,
    sql`update swipes set created_at = ${before(now, random.integer(29, 30) * DAY)}
      where swiper_id = ${viewerId} and target_id::text > 'c'`,
    null,
  ]);
  if (edit) await edit.execute(db);
  else await insertPasses(db, pair[0], [pair[1]], before(now, random.integer(0, 31) * DAY));
}
