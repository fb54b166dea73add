import { sql } from 'kysely';
import { GIFT_LIFETIME_DAYS, REPORTABLE_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { toPage } from '../../platform/http/paging.js';
import { photoUrls } from '../media/urls.js';
import { nameKnownTo } from '../profiles/formerNames.js';
import { isPair, matchBetween } from '../profiles/visibility.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Page, ReportableMember } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * Whom a member recently matched with, exchanged a gift with or swiped, listed alike whether they
 * unmatched, blocked, left or are still there. It shows no name from after a block or an unmatch
 * and no newer photo, so that the list carries no messages.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page whose cursor is a count of rows to skip
 * @returns {Promise<Page<ReportableMember>>} matches and gifts, then swipes, each latest first
 */
export async function listReportable(scope, userId, { cursor, limit }) {
  const skip = Number(cursor ?? 0);
  const sources = contactSources(userId, before(scope.now, REPORTABLE_DAYS * DAY)).map(
    (source) => sql`(${source} order by at desc, user_id limit ${skip + limit + 1})`,
  );
  const order = sql`order by connection = 'seen', at desc, user_id`;
  /** @type {RawBuilder<Omit<ReportableMember, 'at'> & { at: Date, photoPath: string | null }>} */
  const query = sql`
    select user_id, connection, at,
      coalesce(
        (select display_name from blocked_people where blocker_id = ${userId} and blocked_id = user_id),
        ${nameKnownTo(userId, sql.ref('page.userId'))}
      ) as display_name,
      (
        select path from media
        where path = any(shown_photo_paths) and state_since <= at
        order by array_position(shown_photo_paths, path) limit 1
      ) as photo_path
    from (
      select * from (${sql.join(sources, sql` union all `)}) contacts
      ${order} offset ${skip} limit ${limit + 1}
    ) page join profiles using (user_id)
    ${order}`;
  const { rows } = await query.execute(scope.db);
  const members = rows.map(({ at, photoPath, ...member }) => ({
    ...member,
    at: at.toISOString(),
    thumbnailUrl: photoPath && photoUrls(scope, photoPath, 'reporter').thumbnailUrl,
  }));
  return toPage(members, limit, () => skip + limit);
}

/**
 * Queries for `user_id`, `connection` and `at`, which name nobody twice. A match is dated by its
 * end and a gift by its sending.
 * @param {string} userId
 * @param {Date} since
 */
function contactSources(userId, since) {
  const giftsSince = before(since, GIFT_LIFETIME_DAYS * DAY);
  const between = (/** @type {string} */ other) => sql`
    ((sender_id = ${userId} and recipient_id = ${sql.ref(other)})
      or (sender_id = ${sql.ref(other)} and recipient_id = ${userId}))`;
  const isUnaccepted = sql`status <> 'accepted' and coalesce(responded_at, expires_at) > ${since}`;

  // As one `case`, the conditions do not mislead the planner into sorting all of a member's gifts.
  /** @type {(mine: string, theirs: string, connection: string) => RawBuilder<unknown>} */
  const gifts = (mine, theirs, connection) => sql`
    select ${sql.ref(theirs)} as user_id, ${sql.lit(connection)} as connection, created_at as at
    from gifts gift
    where ${sql.ref(mine)} = ${userId} and created_at > ${giftsSince}
      and case
        when not (${isUnaccepted}) then false
        when (select closed_at from matches where ${isPair(userId, sql.ref(theirs))}) > ${since}
          then false
        else seq = (
          select max(seq) filter (where ${isUnaccepted}) from gifts where ${between(`gift.${theirs}`)}
        )
      end`;

  /** @type {(table: string, mine: string, theirs: string, extra: RawBuilder<unknown>) => RawBuilder<unknown>} */
  const seen = (table, mine, theirs, extra) => sql`
    select ${sql.ref(theirs)} as user_id, 'seen' as connection, created_at as at
    from ${sql.table(table)} seen
    where ${sql.ref(mine)} = ${userId} and created_at > ${since}
      and case
        when ${matchBetween(userId, sql.ref(theirs))} is not null then false
        when (select bool_or(${isUnaccepted}) from gifts where ${between(`seen.${theirs}`)}) then false
        else ${extra}
      end`;

  return [
    // A closed match's `active_at`, which is indexed, is when it closed.
    sql`
      select other_id as user_id, 'match' as connection, active_at as at from match_sides
      where user_id = ${userId} and status = 'unmatched' and active_at > ${since}`,
    gifts('recipientId', 'senderId', 'gift'),
    gifts('senderId', 'recipientId', 'gift_sent'),
    seen('swipes', 'swiperId', 'targetId', sql`true`),
    // Blocking someone erases one's like, and needs no swipe.
    seen(
      'blockedPeople',
      'blockerId',
      'blockedId',
      sql`display_name is not null and not exists (
        select from swipes
        where swiper_id = ${userId} and target_id = blocked_id and created_at > ${since}
      )`,
    ),
  ];
}
