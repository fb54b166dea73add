import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * A condition on a row of `media`. A finding of the screening pins its photo too, until it is
 * cleared or forgotten.
 * @type {RawBuilder<boolean>}
 */
export const IS_PINNED = sql`(
  exists (select from media_pins where media_pins.path = media.path)
  or exists (
    select from flags
    where photo_path = media.path and flags.kind <> 'uncompared_photo' and upheld is not false
  )
)`;

/**
 * Keeps photos and videos readable by moderators, even after they are removed or replaced, or their
 * owner's account is erased.
 * @param {Tx} tx
 * @param {string} holderId what needs them, such as a report
 * @param {string[]} paths any that are already removed are skipped
 */
export async function pinMedia({ db }, holderId, paths) {
  const present = db
    .selectFrom('media')
    .select([sql`${holderId}::uuid`.as('holderId'), 'path'])
    .where('path', '=', anyOf(paths))
    .where('state', '<>', 'removed')
    // A removal at the same moment waits, and then sees the pin.
    .forShare();
  await db
    .insertInto('mediaPins')
    .columns(['holderId', 'path'])
    .expression(present)
    .onConflict((pinned) => pinned.doNothing())
    .execute();
}

/**
 * The sweep then erases whatever was removed and has no other pin.
 * @param {Pick<Scope, 'db'>} scope
 * @param {string[]} holderIds
 */
export async function unpinMedia({ db }, holderIds) {
  await db.deleteFrom('mediaPins').where('holderId', '=', anyOf(holderIds)).execute();
}

/**
 * Puts removed media back to use, if a pin has kept its files.
 * @param {Tx} tx
 * @param {string[]} paths
 * @returns {Promise<string[]>} the paths of what is back, in the same order
 */
export async function restoreMedia({ db, now }, paths) {
  const restored = await db
    .updateTable('media')
    .set({ state: 'in_use', stateSince: now })
    .where('path', '=', anyOf(paths))
    .where(IS_PINNED)
    .returning('path')
    .execute();
  return paths.filter((path) => restored.some((media) => media.path === path));
}
