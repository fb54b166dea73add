import { before } from '../../platform/clock.js';
import { EVIDENCE_LIFETIME } from '../safety/evidence.js';
import { makeFinal } from './log.js';
import { endSuspensions } from './sanctions.js';

/** @import { Job } from '../../platform/jobs.js' */

/** @type {Job[]} */
export const moderationJobs = [
  {
    name: 'end suspensions',
    everySeconds: 60,
    run: ({ transact }) => transact((tx) => endSuspensions(tx, (eb) => eb('endsAt', '<=', tx.now))),
  },
  {
    name: 'forget removed content',
    everySeconds: 3600,
    run: ({ transact }) =>
      transact(async (tx) => {
        const decidedBy = before(tx.now, EVIDENCE_LIFETIME);
        await makeFinal(tx, (eb) => eb('createdAt', '<=', decidedBy));
        await tx.db.deleteFrom('flags').where('resolvedAt', '<=', decidedBy).execute();
      }),
  },
];
