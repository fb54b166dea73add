import { sql } from 'kysely';
import { HOUR, MINUTE, after, before } from '../../platform/clock.js';
import { isNews } from '../notices/conditions.js';

/** @import { Scope } from '../../platform/context.js' */

/** @typedef {Awaited<ReturnType<typeof claimDue>>[number]} ClaimedPush */

/** If the process that claimed a push dies, another takes it after this long. */
const LEASE = MINUTE;
/** A process with a push service would have taken a push by then. */
const OVERDUE_AFTER = MINUTE;
const MAIL_AFTER_A_PUSH = 12 * HOUR;

/**
 * Queues each due notice for each of its member's devices. A renewed notice keeps its place in the
 * queue, so a busy chat cannot hurry a retry.
 * @param {Scope} scope
 * @param {number} limit
 * @returns {Promise<number>} how many notices were due
 */
export async function enqueueDue({ db, now, realNow }, limit) {
  const { numAffectedRows } = await sql`
    with due as materialized (
      select id, user_id from notices where push_at <= ${now}
      order by push_at limit ${limit} for no key update skip locked
    ), queued as (
      insert into push_queue (notice_id, session_id, due_at)
      select due.id, session_id, ${realNow}
      from due join sessions using (user_id) join devices on session_id = sessions.id
      for key share of devices
      on conflict (notice_id, session_id) do update set id = excluded.id
    )
    update notices set push_at = null where id in (select id from due)
  `.execute(db);
  return Number(numAffectedRows);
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
    .innerJoin('notices', 'notices.id', 'noticeId')
    .innerJoin('devices', 'devices.sessionId', 'claimed.sessionId')
    .innerJoin('sessions', 'sessions.id', 'claimed.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('notificationSettings', 'notificationSettings.userId', 'users.id')
    .select(['claimed.id', 'noticeId', 'kind', 'details', 'attempts', 'token', 'switchedOff'])
    .select((eb) => eb('status', '=', 'active').and('expiresAt', '>', realNow).as('isSignedIn'))
    .select(isNews(now).as('isNews'))
    .execute();
}

/**
 * For a process with no push service. Another process may have one, so it gets time to go first.
 * @param {Scope} scope
 */
export async function dropOverdue({ db, now, realNow }) {
  const overdue = db
    .selectFrom('notices')
    .select('id')
    .where('pushAt', '<=', before(now, OVERDUE_AFTER))
    .forNoKeyUpdate()
    .skipLocked();
  await db.updateTable('notices').set({ pushAt: null }).where('id', 'in', overdue).execute();
  await db.deleteFrom('pushQueue').where('dueAt', '<=', before(realNow, OVERDUE_AFTER)).execute();
}

/**
 * Someone who got a push is given time to open the app before a mail says the same.
 * @param {Scope} scope
 * @param {string} noticeId
 */
export async function postponeMail({ db, now }, noticeId) {
  await db
    .updateTable('notices')
    .set({ mailAt: after(now, MAIL_AFTER_A_PUSH) })
    .where('id', '=', noticeId)
    .where('mailAt', 'is not', null)
    .execute();
}
