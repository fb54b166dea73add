import { sql } from 'kysely';
import { GIFT_LIFETIME_DAYS, REPORTABLE_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { toPage } from '../../platform/http/paging.js';
import { isPair } from '../profiles/visibility.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Page, ReportableMember } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/**
 * Recent past matches and gift senders, listed alike whether they unmatched, blocked or left.
 * A match is dated by its end and a gift by its sending. Each source gives only its latest rows.
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page whose cursor is a count of rows to skip
 * @returns {Promise<Page<ReportableMember>>} latest first
 */
export async function listReportable({ db, now }, userId, { cursor, limit }) {
  const skip = Number(cursor ?? 0);
  const wanted = skip + limit + 1;
  const since = before(now, REPORTABLE_DAYS * DAY);
  // A closed match's `active_at`, which is indexed, is when it closed.
  const ended = sql`
    select other_id as user_id, 'match' as connection, active_at as at from match_sides
    where user_id = ${userId} and status = 'unmatched' and active_at > ${since}
    order by at desc, other_id limit ${wanted}`;
  // As one `case`, the conditions do not mislead the planner into sorting all of a member's gifts.
  const gifted = sql`
    select sender_id, 'gift', created_at from gifts
    where recipient_id = ${userId} and created_at > ${before(since, GIFT_LIFETIME_DAYS * DAY)}
      and case
        when status = 'accepted' or coalesce(responded_at, expires_at) <= ${since} then false
        when (select closed_at from matches where ${isPair(userId, sql.ref('sender_id'))}) > ${since}
          then false
        else seq = (
          select max(seq) filter (where status <> 'accepted') from gifts others
          where sender_id = gifts.sender_id and recipient_id = gifts.recipient_id
        )
      end
    order by created_at desc, sender_id limit ${wanted}`;
  /** @type {RawBuilder<Omit<ReportableMember, 'at'> & { at: Date }>} */
  const query = sql`
    select user_id, display_name, connection, at
    from ((${ended}) union all (${gifted})) contacts join profiles using (user_id)
    order by at desc, user_id
    offset ${skip} limit ${limit + 1}`;
  const { rows } = await query.execute(db);
  const members = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return toPage(members, limit, () => skip + limit);
}
