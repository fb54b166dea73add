import { anyOf } from '../../platform/database/sql.js';

/** @import { Scope } from '../../platform/context.js' */

/** Enough to show a pattern. More would let one member fill the table by editing their profile. */
const MAX_OPEN_FLAGS = 20;

/**
 * `field` is the profile's field, or `giftNote`. `category` is what the text check found.
 * @typedef {{ kind: 'text', field: string, text: string, category: string }
 *   | { kind: 'underage', text?: string }
 *   | {
 *       kind: 'explicit_photo' | 'banned_photo' | 'duplicate_photo' | 'uncompared_photo',
 *       photoPath: string,
 *       otherUserId?: string | null,
 *     }
 * } Finding
 */

/**
 * Asks a moderator to look at something of a member's. It hides nothing by itself. A finding that
 * is already waiting, or that a moderator has cleared, is not raised again.
 * @param {Scope} tx
 * @param {string} userId
 * @param {Finding} finding
 */
export async function raiseFlag({ db, now }, userId, finding) {
  const theirs = db
    .selectFrom('flags')
    .select('id')
    .where((eb) => eb.and({ userId, kind: finding.kind }));
  const same = 'photoPath' in finding ? { photoPath: finding.photoPath } : { text: finding.text };
  const alike = theirs.where((eb) => eb.and(same));
  // An uncompared photo stays hidden until it is decided, so each new badge needs a new flag.
  const known =
    finding.kind === 'uncompared_photo'
      ? alike.where('resolvedAt', 'is', null)
      : alike.where('upheld', 'is not', true);
  if (await known.executeTakeFirst()) return;
  if (!('photoPath' in finding)) {
    const open = await theirs.where('resolvedAt', 'is', null).execute();
    if (open.length >= MAX_OPEN_FLAGS) return;
  }
  await db
    .insertInto('flags')
    .values({ userId, ...finding, createdAt: now })
    .execute();
}

/**
 * A flag keeps its photo after the member takes it down. This lets go of all but the first ones.
 * @param {Scope} tx
 * @param {string} userId
 */
export async function limitFlagsOnRemovedPhotos({ db }, userId) {
  const surplus = db
    .selectFrom('flags')
    .innerJoin('media', 'path', 'photoPath')
    .select('id')
    .where((eb) => eb.and({ userId, state: 'removed' }))
    .where('resolvedAt', 'is', null)
    .orderBy('seq')
    .offset(MAX_OPEN_FLAGS);
  await db.deleteFrom('flags').where('id', 'in', surplus).execute();
}

/**
 * Closes the open flags on photos that were decided on their own.
 * @param {Scope} tx
 * @param {string[]} photoPaths
 * @param {{ upheld: boolean }} outcome
 */
export async function closePhotoFlags({ db, now }, photoPaths, { upheld }) {
  const closed = await db
    .updateTable('flags')
    .set({ upheld, resolvedAt: now })
    .where('photoPath', '=', anyOf(photoPaths))
    .where('resolvedAt', 'is', null)
    .returning('id')
    .execute();
  return closed.map(({ id }) => id);
}
