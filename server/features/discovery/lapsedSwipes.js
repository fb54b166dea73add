import { SWIPE_HIDES_DAYS } from '../../../src/common/rules/index.js';
import { DAY, SECOND, before } from '../../platform/clock.js';

/** Swipes from then or earlier hide nobody. */
export const lapsedBy = (/** @type {Date} */ now) => before(now, SWIPE_HIDES_DAYS * DAY);

/**
 * The search skips these by itself. Deleting them keeps it quick for members of long standing.
 * @type {import('../../platform/jobs.js').Job}
 */
export const clearLapsedSwipes = {
  name: 'clear lapsed swipes',
  everySeconds: DAY / SECOND,
  async run({ db, clock }) {
    await db.deleteFrom('discoveryHidden').where('since', '<=', lapsedBy(clock.now())).execute();
  },
};
