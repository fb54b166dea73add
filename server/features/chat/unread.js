import { sql } from 'kysely';
import { SECOND, before } from '../../platform/clock.js';
import { MAIL_AFTER, PUSH_AFTER } from '../notices/add.js';

/** @import { Context } from '../../platform/context.js' */

const BATCH = 500;

/**
 * Gives each chat that has stayed unread a notice, or renews the one that it has. Doing it here
 * keeps pushes and mail out of the path that every message takes.
 * @param {Context} context
 */
export async function noticeUnreadChats({ db, clock }) {
  const now = clock.now();
  const cutoff = before(now, PUSH_AFTER);
  const statement = sql`
    with due as (
      select id, user_a_id, user_b_id, unread_since_a, unread_since_b from matches
      where least(unread_since_a, unread_since_b) <= ${cutoff}
      order by least(unread_since_a, unread_since_b)
      limit ${BATCH}
      for no key update skip locked
    ), covered as (
      update matches set
        unread_since_a = case when due.unread_since_a > ${cutoff} then due.unread_since_a end,
        unread_since_b = case when due.unread_since_b > ${cutoff} then due.unread_since_b end
      from due where matches.id = due.id
    )
    insert into notices (user_id, kind, about_id, details, created_at, push_at, mail_at)
    select reader_id, 'message', writer_id, jsonb_build_object('matchId', id), since, ${now},
      since + make_interval(secs => ${MAIL_AFTER / SECOND})
    from due, lateral (
      values (user_a_id, user_b_id, unread_since_a), (user_b_id, user_a_id, unread_since_b)
    ) side (reader_id, writer_id, since)
    where since <= ${cutoff}
    on conflict (user_id, (details->>'matchId')) where kind = 'message' do update
    set created_at = excluded.created_at, push_at = excluded.push_at, mail_at = excluded.mail_at`;
  while (Number((await statement.execute(db)).numAffectedRows) >= BATCH);
}
