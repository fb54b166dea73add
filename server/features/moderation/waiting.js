import { sql } from 'kysely';
import { MAX_QUEUE_COUNT, MODERATION_QUEUES } from '../../../src/common/rules/index.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ModerationQueue, QueueCounts } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {{ id: string, userId: string, place: number, createdAt: Date }} WaitingItem */

/**
 * What one moderator may review of each queue, with one item for each member. A member's reports
 * stand in the queue as the most urgent of them, and so do their flags.
 * @type {Record<ModerationQueue, (moderatorId: string) => RawBuilder<unknown>>}
 */
const WAITING = {
  verifications: () => sql`
    select id, user_id, seq as place, created_at from verification_requests where status = 'pending'`,
  videos: () => sql`
    select id, user_id, seq as place, created_at from profile_videos where status = 'in_review'`,
  // As scalar subqueries, these look-ups never become a join over the whole queue.
  reports: (moderatorId) => sql`
    select id, target_id as user_id, place, created_at from reports report
    where status = 'open' and place = (
      select min(place) from reports
      where target_id = report.target_id and status = 'open' and reporter_id <> ${moderatorId}
    )`,
  flags: () => sql`
    select id, user_id, place, created_at from flags flag
    where resolved_at is null
      and place = (select min(place) from flags where user_id = flag.user_id and resolved_at is null)`,
  appeals: (moderatorId) => sql`
    select id, user_id, seq as place, created_at from appeals
    where status = 'open' and ${mayHearAppeal(moderatorId)}`,
};

/**
 * A condition on a row of `appeals`: whoever imposed the sanction hears it only if nobody else can.
 * @param {string} moderatorId
 * @returns {RawBuilder<boolean>}
 */
export const mayHearAppeal = (moderatorId) => sql`(
  (select moderator_id from sanctions where id = appeals.sanction_id) is distinct from ${moderatorId}
  or not exists (
    select from users
    where role = 'moderator' and status = 'active' and suspended_until is null and id <> ${moderatorId}
  )
)`;

/**
 * The `from` and `where` of a query for `WaitingItem`s, named `item`. Nobody reviews themselves.
 * @param {ModerationQueue} queue
 * @param {string} moderatorId
 */
export const waitingFor = (queue, moderatorId) =>
  sql`(${WAITING[queue](moderatorId)}) item where item.user_id <> ${moderatorId}`;

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @returns {Promise<QueueCounts>}
 */
export async function countWaiting(scope, moderatorId) {
  const counts = MODERATION_QUEUES.map(
    (queue) => sql`(
      select count(*) from (
        select from ${waitingFor(queue, moderatorId)} order by place limit ${MAX_QUEUE_COUNT}
      ) counted
    ) as ${sql.id(queue)}`,
  );
  const { rows } = await sql`select ${sql.join(counts)}`.execute(scope.db);
  return /** @type {QueueCounts} */ (rows[0]);
}
