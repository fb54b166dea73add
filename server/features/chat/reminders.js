import { sql } from 'kysely';
import { REPLY_REMINDER_DAYS } from '../../../src/common/rules/index.js';
import { DAY, after } from '../../platform/clock.js';
import { addNotices } from '../notices/add.js';
import { owesReply } from './noticeKinds.js';

/** @import { Tx } from '../../platform/context.js' */

const BATCH = 200;

/** @param {Date} now when someone came to owe a first reply */
export const reminderDue = (now) => after(now, REPLY_REMINDER_DAYS * DAY);

/**
 * Whoever accepts a gift owes its sender a word. `storeMessages` does the same for a first message.
 * @param {Tx} tx
 * @param {string} matchId
 * @param {string} userId
 */
export async function expectReply({ db, now }, matchId, userId) {
  await db
    .insertInto('replyReminders')
    .values({ matchId, userId, dueAt: reminderDue(now) })
    .execute();
}

/** @type {import('../../platform/jobs.js').Job} */
export const remindToReply = {
  name: 'remind to reply',
  everySeconds: 60,
  async run({ transact }) {
    while ((await transact(remindBatch)) === BATCH);
  },
};

/** @param {Tx} tx */
async function remindBatch(tx) {
  /** @type {import('kysely').RawBuilder<{ matchId: string, userId: string, aboutId: string, isOwed: boolean }>} */
  const takeDue = sql`
    with due as materialized (
      select match_id, user_id from reply_reminders where due_at <= ${tx.now}
      order by due_at limit ${BATCH} for no key update skip locked
    )
    update reply_reminders reminder set due_at = null
    from due join matches on id = due.match_id
    where (reminder.match_id, reminder.user_id) = (due.match_id, due.user_id)
    returning due.match_id, due.user_id,
      case due.user_id when user_a_id then user_b_id else user_a_id end as about_id,
      status = 'active' and ${owesReply(sql`due.match_id`, sql`due.user_id`)} as is_owed`;
  const { rows } = await takeDue.execute(tx.db);
  const reminders = rows
    .filter(({ isOwed }) => isOwed)
    .map(({ userId, matchId, aboutId }) => ({ userId, details: { matchId, aboutId } }));
  await addNotices(tx, 'reply_reminder', reminders);
  return rows.length;
}
