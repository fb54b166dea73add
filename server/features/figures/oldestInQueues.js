import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

/** Since when the oldest item of each queue has waited for a moderator. Each reads one index entry. */
export const REVIEW_QUEUES = {
  verifications: sql`
    select created_at from verification_requests where status = 'pending' order by seq limit 1`,
  videos: sql`select created_at from profile_videos where status = 'in_review' order by seq limit 1`,
  reports: sql`select min(created_at) from reports where status = 'open'`,
  flags: sql`select min(created_at) from flags where resolved_at is null`,
  photos: sql`select min(created_at) from photo_reviews where is_hidden`,
  appeals: sql`select created_at from appeals where status = 'open' order by seq limit 1`,
};

/** Since when the oldest item has been due for a job. It can lie ahead. */
const WORK_QUEUES = {
  pushes: sql`select min(push_at) from notices`,
  push_retries: sql`select min(due_at) from push_queue`,
  mail: sql`select min(mail_at) from notices`,
  photo_conversions: sql`select min(process_after) from media`,
  video_conversions: sql`select min(created_at) from video_conversions`,
};

/**
 * @param {Scope} scope
 * @param {Record<string, RawBuilder<unknown>>} [queues] all of them by default
 * @returns {Promise<Record<string, Date | null>>}
 */
export async function oldestInQueues({ db }, queues = { ...REVIEW_QUEUES, ...WORK_QUEUES }) {
  const oldest = Object.entries(queues).map(([queue, since]) => sql`(${queue}::text, (${since}))`);
  /** @type {RawBuilder<{ queue: string, since: Date | null }>} */
  const query = sql`select * from (values ${sql.join(oldest)}) oldest (queue, since)`;
  const { rows } = await query.execute(db);
  return Object.fromEntries(rows.map(({ queue, since }) => [queue, since]));
}
