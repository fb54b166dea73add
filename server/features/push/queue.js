import { sql } from 'kysely';
import { MINUTE, after } from '../../platform/clock.js';

/** @import { PushData } from '../../adapters/types.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {{ userId: string, topic: string, data: PushData }} WantedPush */
/** @typedef {Awaited<ReturnType<typeof claimDue>>[number]} ClaimedPush */

/** If the process that claimed a push dies, another takes it after this long. */
const LEASE = MINUTE;

/**
 * Whether a claimed push would still lead somewhere. While it waited, its gift may have been
 * answered, its messages read, or the other person blocked.
 * @param {Date} now
 * @returns {import('kysely').RawBuilder<boolean>}
 */
const isStillNews = (now) => sql`
  case data->>'kind'
    when 'review' then true
    when 'gift' then exists (
      select from gifts where recipient_id = users.id and status = 'sent' and expires_at > ${now}
    )
    else exists (
      select from match_sides
      where id = (data->>'matchId')::uuid and user_id = users.id and status = 'active'
        and (data->>'kind' = 'match' or unread_count > 0)
    )
  end`;

/**
 * Queues each push for each of the member's devices. One that replaces a waiting push keeps its
 * turn, so a busy chat cannot hurry a retry.
 * @param {Scope} scope
 * @param {WantedPush[]} pushes no two with the same member and topic
 */
export async function enqueue({ db, realNow }, pushes) {
  await sql`
    insert into push_queue (session_id, topic, data, due_at)
    select session_id, topic, data, ${realNow}
    from jsonb_to_recordset(${JSON.stringify(pushes)}::jsonb)
      as push ("userId" uuid, topic text, data jsonb)
    join sessions on user_id = push."userId"
    join devices on session_id = sessions.id
    order by session_id, topic
    for key share of devices
    on conflict (session_id, topic) do update set id = excluded.id
  `.execute(db);
}

/**
 * Takes due pushes, with all that decides whether each should still be sent.
 * @param {Scope} scope
 * @param {number} limit
 */
export function claimDue({ db, now, realNow }, limit) {
  return db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('pushQueue')
          .select('id')
          .where('dueAt', '<=', realNow)
          .orderBy('dueAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .with('claimed', (query) =>
      query
        .updateTable('pushQueue')
        .set((eb) => ({ dueAt: after(realNow, LEASE), attempts: eb('attempts', '+', 1) }))
        .where('id', 'in', query.selectFrom('due').select('id'))
        .returningAll(),
    )
    .selectFrom('claimed')
    .innerJoin('devices', 'devices.sessionId', 'claimed.sessionId')
    .innerJoin('sessions', 'sessions.id', 'claimed.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('notificationSettings', 'notificationSettings.userId', 'users.id')
    .select(['claimed.id', 'topic', 'data', 'attempts', 'token', 'sessions.userId'])
    .select(['gifts', 'matches', 'messages', 'reviews'])
    .select((eb) => eb('status', '=', 'active').and('expiresAt', '>', realNow).as('isSignedIn'))
    .select(isStillNews(now).as('isStillNews'))
    .execute();
}
