// A member with an empty deck can ask to be told when someone new fits.
import { DAY, MINUTE, SECOND, after } from '../../platform/clock.js';
import { addNotice } from '../notices/add.js';
import { requirePosition } from '../places/position.js';
import { rank } from './ranking.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

const LOOK_EVERY = 15 * MINUTE;
const BATCH_SIZE = 50;

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function hasAlert({ db }, userId) {
  const alert = db.selectFrom('discoveryAlerts').select('userId').where('userId', '=', userId);
  return Boolean(await alert.executeTakeFirst());
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {boolean} enabled
 */
export async function setAlert(scope, userId, enabled) {
  const { db, now } = scope;
  if (!enabled) {
    await db.deleteFrom('discoveryAlerts').where('userId', '=', userId).execute();
    return;
  }
  await db
    .insertInto('discoveryAlerts')
    .values({ userId, hadCards: await hasCards(scope, userId), dueAt: now })
    .onConflict((already) => already.doNothing())
    .execute();
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
async function hasCards(scope, userId) {
  const from = await requirePosition(scope, userId);
  return (await rank(scope, userId, { count: 1, from })).length > 0;
}

/**
 * @param {Tx} tx
 * @returns {Promise<number>} how many alerts it looked at
 */
async function lookForBatch(tx) {
  const due = await tx.db
    .selectFrom('discoveryAlerts')
    .innerJoin('users', 'users.id', 'discoveryAlerts.userId')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .select(['users.id', 'hadCards'])
    .where('dueAt', '<=', tx.now)
    .where('status', '=', 'active')
    .orderBy('dueAt')
    .limit(BATCH_SIZE)
    .forUpdate('discoveryAlerts')
    .skipLocked()
    .execute();
  for (const { id, hadCards } of due) {
    const found = await hasCards(tx, id);
    const isNews = found && !hadCards;
    if (isNews) await addNotice(tx, id, 'someone_new', {});
    await tx.db
      .updateTable('discoveryAlerts')
      .set({ hadCards: found, dueAt: after(tx.now, isNews ? DAY : LOOK_EVERY) })
      .where('userId', '=', id)
      .execute();
  }
  return due.length;
}

/** @type {import('../../platform/jobs.js').Job} */
export const alertToNewPeople = {
  name: 'alert to new people',
  everySeconds: MINUTE / SECOND,
  async run({ transact }) {
    while ((await transact(lookForBatch)) === BATCH_SIZE);
  },
};
