import { sql } from 'kysely';
import { CLOSED_CHAT_KEPT_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { askDueCheckIns } from './checkIns.js';
import { PINNED_FOR } from './plans.js';

/** @import { Job } from '../../platform/jobs.js' */

const CHECK_IN_KEPT_DAYS = 90;

/** @type {Job[]} */
export const dateJobs = [
  {
    name: 'ask how dates went',
    everySeconds: 60,
    async run({ transact }) {
      while (await transact(askDueCheckIns));
    },
  },
  {
    name: 'erase past dates',
    everySeconds: 3600,
    async run({ db, clock }) {
      const now = clock.now();
      const endedMatch = db
        .selectFrom('matches')
        .select('id')
        .where((eb) => eb.and({ status: 'unmatched', restorable: false }));
      await db.deleteFrom('datePlans').where('startsAt', '<', before(now, PINNED_FOR)).execute();
      await db.deleteFrom('datePlans').where('matchId', 'in', endedMatch).execute();
      await sql`
        update date_sides set flagged_places = '{}' from matches
        where flagged_places <> '{}' and matches.id = match_id
          and closed_at <= ${before(now, CLOSED_CHAT_KEPT_DAYS * DAY)}`.execute(db);
      await db
        .deleteFrom('dateCheckIns')
        .where('askedAt', '<', before(now, CHECK_IN_KEPT_DAYS * DAY))
        .execute();
    },
  },
];
