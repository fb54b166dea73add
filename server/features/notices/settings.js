import { sql } from 'kysely';
import { NOTIFICATION_SWITCHES } from '../../../src/common/rules/index.js';

/** @import { NotificationSettings } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @param {string[]} [switchedOff] */
const toSettings = (switchedOff = []) =>
  /** @type {NotificationSettings} */ (
    Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, !switchedOff.includes(name)]))
  );

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function loadNotificationSettings({ db }, userId) {
  const saved = await db
    .selectFrom('notificationSettings')
    .select('switchedOff')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return toSettings(saved?.switchedOff);
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {Partial<NotificationSettings>} changes
 */
export async function saveNotificationSettings({ db }, userId, changes) {
  const off = NOTIFICATION_SWITCHES.filter((name) => changes[name] === false);
  const on = NOTIFICATION_SWITCHES.filter((name) => changes[name] === true);
  /** @type {import('kysely').RawBuilder<string[]>} */
  const merged = sql`array(
    select unnest(notification_settings.switched_off || excluded.switched_off)
    except select unnest(${on}::text[])
  )`;
  const { switchedOff } = await db
    .insertInto('notificationSettings')
    .values({ userId, switchedOff: off })
    .onConflict((saved) => saved.column('userId').doUpdateSet({ switchedOff: merged }))
    .returning('switchedOff')
    .executeTakeFirstOrThrow();
  return toSettings(switchedOff);
}
