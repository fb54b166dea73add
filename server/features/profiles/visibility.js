import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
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
 * The one gate for reading, liking and gifting: people see each other if each is within the other's
 * gender and age filters and the target is listed, or if there is a gift or a match between them.
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {string} targetId
 * @returns {Promise<{ isListed: boolean, matchId: string | null }>}
 */
export async function requireVisible({ db, now }, viewerId, targetId) {
  const today = utcDate(now);
  const them = sql.ref('them.userId');
  const matchId = matchBetween(viewerId, them);
  const withinFilters = sql`
    them.gender = any(me.seeking_genders) and me.gender = any(them.seeking_genders)
    and age_on(them.birth_date, ${today}) between me.age_min and me.age_max
    and age_on(me.birth_date, ${today}) between them.age_min and them.age_max`;
  const shareAGift = sql`exists (
    select from gifts
    where (sender_id = me.user_id and recipient_id = them.user_id)
      or (sender_id = them.user_id and recipient_id = me.user_id)
  )`;
  const isListed = sql`is_listed(their_account, them)`;
  const isVisible = sql`not ${isGone(viewerId, them)}
    and ((${isListed} and ${withinFilters}) or ${shareAGift} or ${matchId} is not null)`;

  const found = await db
    .selectFrom('profiles as me')
    .innerJoin('users', 'users.id', 'me.userId')
    .leftJoin('profiles as them', (join) => join.on('them.userId', '=', targetId))
    .leftJoin('users as theirAccount', 'theirAccount.id', 'them.userId')
    .select([
      isListed.as('isListed'),
      matchId.as('matchId'),
      isVisible.as('isVisible'),
      'users.status',
    ])
    .where('me.userId', '=', viewerId)
    .executeTakeFirst();
  if (!found) throw new Refusal('profile_required');
  // The viewer's own status is read again because a block may have landed since their sign-in check.
  if (!found.isVisible || found.status !== 'active' || viewerId === targetId) {
    throw new Refusal('not_found', { message: 'This profile is no longer available.' });
  }
  return { isListed: Boolean(found.isListed), matchId: found.matchId };
}
