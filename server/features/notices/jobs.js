import { DAY, before } from '../../platform/clock.js';
import { noticeUnreadChats } from '../chat/unread.js';
import { sendDueMail } from '../mail/send.js';
import { sendDuePushes } from '../push/deliver.js';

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
 * Pushes and mail follow from stored notices, so a process that dies loses none.
 * @param {() => string} publicUrl where a mail's links lead
 * @returns {Job[]}
 */
export const noticeJobs = (publicUrl) => [
  {
    name: 'send pushes',
    // On every tick of the job runner.
    everySeconds: 1,
    run: (context) => noticeUnreadChats(context).then(() => sendDuePushes(context)),
  },
  { name: 'send mail', everySeconds: 30, run: (context) => sendDueMail(context, publicUrl()) },
  forgetOldNotices,
];
