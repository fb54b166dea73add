import { sql } from 'kysely';
import { REPORTABLE_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { toPage } from '../../platform/http/paging.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Page, ReportableMember } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * Recent past matches and gift senders, listed alike whether they unmatched, blocked or left.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page whose cursor is a count of rows to skip
 * @returns {Promise<Page<ReportableMember>>} latest first
 */
export async function listReportable({ db, now }, userId, { cursor, limit }) {
  const skip = Number(cursor ?? 0);
  /** @type {RawBuilder<Omit<ReportableMember, 'at'> & { at: Date }>} */
  const query = sql`
    select user_id, display_name, connection, at
    from (
      select distinct on (user_id) * from (
        select other_id as user_id, 'match' as connection, closed_at as at
        from match_sides where user_id = ${userId} and status = 'unmatched'
        union all
        select sender_id, 'gift', coalesce(responded_at, case when expires_at <= ${now} then expires_at end, created_at)
        from gifts where recipient_id = ${userId} and status <> 'accepted'
      ) contacts
      where at > ${before(now, REPORTABLE_DAYS * DAY)}
      order by user_id, connection desc, at desc
    ) latest
    join profiles using (user_id)
    order by at desc, user_id
    offset ${skip} limit ${limit + 1}`;
  const { rows } = await query.execute(db);
  const members = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return toPage(members, limit, () => skip + limit);
}
