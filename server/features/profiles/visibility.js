import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * Whether someone is gone from a member's world: blocked by a moderator, deleted, blocked either
 * way, or unmatched. All four look the same from outside.
 * @param {string | Expression<unknown>} viewerId
 * @param {Expression<unknown>} otherId
 * @returns {RawBuilder<boolean>}
 */
export function isGone(viewerId, otherId) {
  return sql`(${hasLeftOrBlocked(viewerId, otherId)} or coalesce(
    (select status = 'unmatched' from matches where ${isPair(viewerId, otherId)}), false
  ))`;
}

/**
 * As `isGone`, but an unmatch does not count.
 * @param {string | Expression<unknown>} viewerId
 * @param {Expression<unknown>} otherId
 * @returns {RawBuilder<boolean>}
 */
export function hasLeftOrBlocked(viewerId, otherId) {
  // Unlike `or exists`, this never tempts the planner to load a whole history to fill one page.
  return sql`coalesce(
    (select true from users where id = ${otherId} and status <> 'active'),
    (select true from blocks where blocker_id = ${viewerId} and blocked_id = ${otherId}),
    (select true from blocks where blocker_id = ${otherId} and blocked_id = ${viewerId}),
    false
  )`;
}

/**
 * The id of two members' match, open or closed.
 * @param {string} viewerId
 * @param {Expression<unknown>} otherId
 * @returns {RawBuilder<string | null>}
 */
export function matchBetween(viewerId, otherId) {
  return sql`(select id from matches where ${isPair(viewerId, otherId)})`;
}

/**
 * The condition on `matches` that picks two members' one row.
 * @param {string | Expression<unknown>} viewerId
 * @param {Expression<unknown>} otherId
 */
export function isPair(viewerId, otherId) {
  return sql`user_a_id = least(${viewerId}::uuid, ${otherId})
    and user_b_id = greatest(${viewerId}::uuid, ${otherId})`;
}

/**
 * Whether the profiles `me` and `them` are each within the other's gender and age filters.
 * @param {Date} now
 */
export function withinFilters(now) {
  const today = utcDate(now);
  return sql`them.gender = any(me.seeking_genders) and me.gender = any(them.seeking_genders)
    and age_on(them.birth_date, ${today}) between me.age_min and me.age_max
    and age_on(me.birth_date, ${today}) between them.age_min and them.age_max`;
}

/** @typedef {{ isVisible: boolean | null, isListed: boolean, matchId: string | null }} Visibility */

/**
 * The one gate for reading, liking and gifting: people see each other if each is within the other's
 * gender and age filters and the target is listed, or if there is a gift or a match between them.
 * The viewer's own status is read again because a block may have landed since their sign-in check.
 * @param {Pick<Scope, 'now'>} scope
 * @param {string} viewerId
 * @param {string} targetId
 * @returns {RawBuilder<Visibility>} no row if the viewer has no profile
 */
export function visibilityOf({ now }, viewerId, targetId) {
  const them = sql.ref('them.userId');
  return sql`
    select is_listed, match_id,
      mine.status = 'active' and them.user_id <> me.user_id and not ${isGone(viewerId, them)} and (
        is_listed and ${withinFilters(now)} or match_id is not null or exists (
          select from gifts
          where (sender_id = me.user_id and recipient_id = them.user_id)
            or (sender_id = them.user_id and recipient_id = me.user_id)
        )
      ) as is_visible
    from profiles me join users mine on mine.id = me.user_id
      left join profiles them on them.user_id = ${targetId}
      left join users theirs on theirs.id = them.user_id,
      lateral (
        select is_listed(theirs, them), ${matchBetween(viewerId, them)} as match_id offset 0
      ) pair
    where me.user_id = ${viewerId}`;
}

/**
 * @template {Visibility} Row
 * @param {Row | undefined} row of `visibilityOf`
 */
export function assertVisible(row) {
  if (!row) throw new Refusal('profile_required');
  if (!row.isVisible) {
    throw new Refusal('not_found', { message: 'This profile is no longer available.' });
  }
  return row;
}

/**
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {string} targetId
 */
export async function requireVisible(scope, viewerId, targetId) {
  /** @type {RawBuilder<Visibility>} */
  const query = sql`${visibilityOf(scope, viewerId, targetId)} ${PREPARED}`;
  return assertVisible((await query.execute(scope.db)).rows[0]);
}
