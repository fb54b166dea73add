import { DAY, before } from '../../platform/clock.js';
import { noticeUnreadChats } from '../chat/unread.js';
import { sendDueMail } from '../mail/send.js';
import { sendDuePushes } from '../push/deliver.js';
import { dropOverdue } from '../push/queue.js';

/** @import { Push } from '../../adapters/types.js' */
/** @import { Job } from '../../platform/jobs.js' */

const KEPT_FOR = 90 * DAY;
const BATCH = 1000;

/** @type {Job} */
const forgetOldNotices = {
  name: 'forget old notices',
  everySeconds: 3600,
  async run({ db, clock }) {
    const old = db
      .selectFrom('notices')
      .select('id')
      .where('createdAt', '<=', before(clock.now(), KEPT_FOR))
      .limit(BATCH);
    const forget = db.deleteFrom('notices').where('id', 'in', old);
    while ((await forget.executeTakeFirst()).numDeletedRows);
  },
};

/**
 * One process gets each run of a job, so one with no push service runs a job of another name, and
 * never takes the turn of one that can send.
 * @param {Push | undefined} push
 * @returns {Job}
 */
const pushJob = (push) => ({
  name: push ? 'send pushes' : 'drop pushes',
  // On every tick of the job runner.
  everySeconds: 1,
  async run(context) {
    await noticeUnreadChats(context);
    await (push ? sendDuePushes(context, push) : dropOverdue(context.scope()));
  },
});

/**
 * Pushes and mail follow from stored notices, so a process that dies loses none.
 * @param {() => string} publicUrl where a mail's links lead
 * @param {Push | undefined} push
 * @returns {Job[]}
 */
export const noticeJobs = (publicUrl, push) => [
  pushJob(push),
  { name: 'send mail', everySeconds: 30, run: (context) => sendDueMail(context, publicUrl()) },
  forgetOldNotices,
];
