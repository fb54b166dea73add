import { SWIPE_HIDES_DAYS } from '../../../src/common/rules/index.js';
import { DAY, SECOND, before } from '../../platform/clock.js';

/** @import { Database } from '../../platform/database/tables.js' */

const MEMBERS_IN_A_BATCH = 200;

/** Swipes from then or earlier hide nobody. */
export const lapsedBy = (/** @type {Date} */ now) => before(now, SWIPE_HIDES_DAYS * DAY);

/**
 * The search skips lapsed swipes by itself. Deleting them keeps it quick for members of long
 * standing. A lapsed pass has no other use, but a like can still make a match, so it is kept.
 * @type {import('../../platform/jobs.js').Job}
 */
export const clearLapsedSwipes = {
  name: 'clear lapsed swipes',
  everySeconds: DAY / SECOND,
  async run({ db, clock }) {
    const lapsed = lapsedBy(clock.now());
    // Both tables are keyed by the swiper, so going through the members needs no index on time.
    for await (const [first, last] of rangesOfMembers(db)) {
      await db
        .deleteFrom('swipes')
        .where((eb) => eb.between('swiperId', first, last))
        .where('action', '=', 'pass')
        .where('createdAt', '<=', lapsed)
        .execute();
      await db
        .deleteFrom('discoveryHidden')
        .where((eb) => eb.between('viewerId', first, last))
        .where('since', '<=', lapsed)
        .execute();
    }
  },
};

/** @param {Database} db */
async function* rangesOfMembers(db) {
  const batch = db.selectFrom('users').select('id').orderBy('id').limit(MEMBERS_IN_A_BATCH);
  for (let members = await batch.execute(); members.length;) {
    const last = members[members.length - 1].id;
    yield [members[0].id, last];
    members = await batch.where('id', '>', last).execute();
  }
}
