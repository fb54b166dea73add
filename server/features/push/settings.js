/** @import { NotificationSettings } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

const SWITCHES = /** @type {const} */ (['gifts', 'matches', 'messages', 'reviews']);
const ALL_ON = { gifts: true, matches: true, messages: true, reviews: true };

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<NotificationSettings>}
 */
export async function loadNotificationSettings({ db }, userId) {
  const saved = await db
    .selectFrom('notificationSettings')
    .select(SWITCHES)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return saved ?? ALL_ON;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {Partial<NotificationSettings>} changes
 * @returns {Promise<NotificationSettings>}
 */
export function saveNotificationSettings({ db }, userId, changes) {
  return db
    .insertInto('notificationSettings')
    .values({ userId, ...changes })
    .onConflict((saved) => saved.column('userId').doUpdateSet({ userId, ...changes }))
    .returning(SWITCHES)
    .executeTakeFirstOrThrow();
}
