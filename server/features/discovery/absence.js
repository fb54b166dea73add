// A member who stays away is warned, and then unlisted. Their next request undoes both, in
// auth/accessTokens.js.
import { AWAY_DAYS } from '../../../src/common/rules/index.js';
import { DAY, HOUR, SECOND, before } from '../../platform/clock.js';
import { addNotices } from '../notices/add.js';

/** @import { Tx } from '../../platform/context.js' */

const BATCH_SIZE = 200;

/**
 * Moves a batch of those who have been away for `days` on to the next state.
 * @param {Tx} tx
 * @param {{ from: 'none' | 'warned', to: 'warned' | 'away', days: number }} step
 */
function advance({ db, now }, { from, to, days }) {
  const due = db
    .selectFrom('users')
    .innerJoin('profiles', 'userId', 'id')
    .select('id')
    .where((eb) => eb.and({ absence: from, status: 'active', neverAway: false, paused: false }))
    .where('lastActiveAt', '<=', before(now, days * DAY))
    .limit(BATCH_SIZE)
    .forNoKeyUpdate('users')
    .skipLocked();
  return db
    .updateTable('users')
    .set({ absence: to })
    .where('id', 'in', due)
    .returning('id')
    .execute();
}

/** @param {Tx} tx */
async function warn(tx) {
  const warned = await advance(tx, { from: 'none', to: 'warned', days: AWAY_DAYS.warned });
  await addNotices(
    tx,
    'away_soon',
    warned.map(({ id }) => ({ userId: id, details: {} })),
  );
  return warned;
}

const unlist = (/** @type {Tx} */ tx) =>
  advance(tx, { from: 'warned', to: 'away', days: AWAY_DAYS.hidden });

/** @type {import('../../platform/jobs.js').Job} */
export const unlistAbsentMembers = {
  name: 'unlist absent members',
  everySeconds: HOUR / SECOND,
  async run({ transact }) {
    for (const step of [warn, unlist]) {
      while ((await transact(step)).length >= BATCH_SIZE);
    }
  },
};
