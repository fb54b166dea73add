import { sql } from 'kysely';
import { PREPARED } from '../../platform/database/prepared.js';
import { readPosition, wholeKmBetween } from '../places/position.js';
import { withinFilters } from '../profiles/visibility.js';
import { lapsedBy } from './lapsedSwipes.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { StoredPosition } from '../places/position.js' */

/** @typedef {StoredPosition & { maxDistanceKm: number, userId: string, theirLat: number, theirLng: number }} Row */

/**
 * Which of these people Discover would still show the viewer, and how far away they are now.
 * @param {Pick<Scope, 'db' | 'now' | 'keys'>} scope
 * @param {string} viewerId
 * @param {string[]} userIds
 */
export async function recheck(scope, viewerId, userIds) {
  // Each "offset 0" keeps the planner to one look-up for each person asked about.
  /** @type {import('kysely').RawBuilder<Row>} */
  const query = sql`
    select me.lat, me.lng, me.encrypted_position, me.max_distance_km,
      them.user_id, them.lat as their_lat, them.lng as their_lng
    from profiles me, unnest(${userIds}::uuid[]) asked_id, lateral (
      select them.user_id, them.lat, them.lng
      from profiles them join users account on account.id = them.user_id
      where them.user_id = asked_id and them.user_id <> me.user_id
        and is_listed(account, them) and ${withinFilters(scope.now)}
        and (them.verification = 'verified' or not me.verified_only)
        and not exists (
          select from discovery_hidden
          where viewer_id = me.user_id and member_number = account.number
            and since > ${lapsedBy(scope.now)}
          offset 0
        )
      offset 0
    ) them
    where me.user_id = ${viewerId} ${PREPARED}`;
  const { rows } = await query.execute(scope.db);
  if (!rows.length) return [];
  const from = readPosition(scope, rows[0]);
  return rows
    .map(({ userId, theirLat: lat, theirLng: lng }) => ({
      userId,
      distanceKm: wholeKmBetween(from, { lat, lng }),
    }))
    .filter(({ distanceKm }) => distanceKm <= rows[0].maxDistanceKm);
}
