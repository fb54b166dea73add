import { sql } from 'kysely';
import { SWIPE_HIDES_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before, utcDate } from '../../platform/clock.js';
import { toPage } from '../../platform/http/paging.js';
import { loadCards } from '../profiles/cards.js';
import { requireProfile } from '../profiles/ownProfile.js';
import { isGone, matchBetween } from '../profiles/visibility.js';

/** @import { Card, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {PageRequest} page
 * @returns {Promise<Page<Card>>} best first
 */
export async function discover(scope, viewerId, { cursor, limit }) {
  await requireProfile(scope, viewerId);
  const today = utcDate(scope.now);
  const skip = Number(cursor ?? 0);
  const them = sql.ref('them.userId');
  /** @type {import('kysely').RawBuilder<{ userId: string }>} */
  const ranking = sql`
    select them.user_id from profiles me, profiles them
    join users on users.id = them.user_id,
    lateral round(distance_km(me.lat, me.lng, them.lat, them.lng)) km
    where me.user_id = ${viewerId} and them.user_id <> me.user_id and not them.paused
      and km <= me.max_distance_km and (them.verification = 'verified' or not me.verified_only)
      and them.gender = any(me.seeking_genders) and me.gender = any(them.seeking_genders)
      and age_on(them.birth_date, ${today}) between me.age_min and me.age_max
      and age_on(me.birth_date, ${today}) between them.age_min and them.age_max
      and not ${isGone(viewerId, them)} and ${matchBetween(viewerId, them)} is null
      and not exists (select from swipes where swiper_id = me.user_id and target_id = them.user_id
        and swipes.created_at > ${before(scope.now, SWIPE_HIDES_DAYS * DAY)})
    order by 100 * bit_count((me.cause_mask & them.cause_mask)::bit(32)) - km desc,
      last_active_at desc, them.user_id
    offset ${skip} limit ${limit + 1}`;
  const { rows } = await ranking.execute(scope.db);
  const { items, nextCursor } = toPage(rows, limit, () => skip + limit);
  const cards = await loadCards(
    scope,
    viewerId,
    items.map((row) => row.userId),
  );
  return { items: items.flatMap((row) => cards.get(row.userId) ?? []), nextCursor };
}
