// What a moderator can do with photos. Each takes a transaction with the member locked, and skips
// paths that are not that member's photos.
import { sql } from 'kysely';
import { PHOTO_COUNT } from '../../../src/common/rules/index.js';
import { anyOf } from '../../platform/database/sql.js';
import { restoreMedia } from '../media/pins.js';
import { removeMedia } from '../media/sweep.js';
import { queuePhotos, requestComparisons } from './screen.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * Shows held photos, and brings uncompared ones under the member's badge.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string[]} paths
 */
export async function approvePhotos(tx, userId, paths) {
  const { db } = tx;
  const theirs = await ownedBy(tx, userId, paths);
  if (!theirs.length) return;
  await db.deleteFrom('photoReviews').where('path', '=', anyOf(theirs)).execute();
  await db.updateTable('media').set({ hold: null }).where('path', '=', anyOf(theirs)).execute();
  await db
    .updateTable('profiles')
    .set({
      comparedPhotoPaths: sql`array(
        select path from unnest(photo_paths) path
        where path = any(compared_photo_paths) or path = ${anyOf(theirs)}
      )`,
    })
    .where((eb) => eb.and({ userId, verification: 'verified' }))
    .execute();
  tx.notify(userId, 'me:changed', {});
}

/**
 * Takes photos off the profile and erases them, unless they are pinned. Look-alikes are held from
 * then on.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string[]} paths
 * @returns {Promise<string[]>} the paths of those that were theirs
 */
export async function removePhotos(tx, userId, paths) {
  const theirs = await ownedBy(tx, userId, paths);
  if (!theirs.length) return [];
  await sql`
    insert into photo_bans
    select path, look_id, 'removed_before' from media
    where path = ${anyOf(theirs)} and look_id is not null
    on conflict do nothing`.execute(tx.db);
  await removeMedia(tx, theirs);
  const profile = await tx.db
    .updateTable('profiles')
    .set({
      photoPaths: sql`array(select path from unnest(photo_paths) path where path <> all(${theirs}))`,
    })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  // It may have been the last verified photo.
  if (profile) await requestComparisons(tx, profile);
  tx.notify(userId, 'me:changed', {});
  return theirs;
}

/**
 * Reverses a removal. Look-alikes are no longer held, and the photos that are still pinned go back
 * on the profile, as far as there is room. One that the member's badge does not cover waits to be
 * compared.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string[]} paths
 * @param {string[]} takenDown those that the member had removed first, which stay off
 * @returns {Promise<string[]>} the paths of those that are back
 */
export async function restorePhotos(tx, userId, paths, takenDown) {
  await tx.db.deleteFrom('photoBans').where('path', '=', anyOf(paths)).execute();
  const profile = await tx.db
    .selectFrom('profiles')
    .select('photoPaths')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!profile) return [];
  const room = PHOTO_COUNT.max - profile.photoPaths.length;
  const missing = (await ownedBy(tx, userId, paths)).filter(
    (path) => !profile.photoPaths.includes(path) && !takenDown.includes(path),
  );
  const restored = await restoreMedia(tx, missing.slice(0, room));
  await tx.db
    .updateTable('media')
    .set({ hold: null })
    .where('path', '=', anyOf(restored))
    .execute();
  const saved = await tx.db
    .updateTable('profiles')
    .set({ photoPaths: [...profile.photoPaths, ...restored] })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await requestComparisons(tx, saved);
  tx.notify(userId, 'me:changed', {});
  return restored;
}

/**
 * Reverses an approval: photos whose flags are open again are hidden again.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string[]} flagIds
 */
export async function hideReopenedPhotos(tx, userId, flagIds) {
  const { db } = tx;
  const flags = await db
    .selectFrom('flags')
    .innerJoin('media', 'path', 'photoPath')
    .select(['path', 'flags.kind'])
    .where('id', '=', anyOf(flagIds))
    .where('resolvedAt', 'is', null)
    .where('flags.kind', '<>', 'duplicate_photo')
    .where('state', '=', 'in_use')
    .execute();
  if (!flags.length) return;
  const paths = [...new Set(flags.map(({ path }) => path))];
  await queuePhotos(tx, userId, paths, paths);
  for (const { path, kind } of flags) {
    if (kind === 'uncompared_photo') await uncompare(tx, userId, path);
    else {
      const hold = kind === 'explicit_photo' ? 'explicit' : 'removed_before';
      await db.updateTable('media').set({ hold }).where('path', '=', path).execute();
    }
  }
  tx.notify(userId, 'me:changed', {});
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} path
 */
async function uncompare(tx, userId, path) {
  const profile = await tx.db
    .updateTable('profiles')
    .set({ comparedPhotoPaths: sql`array_remove(compared_photo_paths, ${path})` })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await requestComparisons(tx, profile);
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string[]} paths
 */
async function ownedBy({ db }, userId, paths) {
  const photos = await db
    .selectFrom('media')
    .select('path')
    .where((eb) => eb.and({ ownerId: userId, kind: 'photo' }))
    .where('path', '=', anyOf(paths))
    .execute();
  return paths.filter((path) => photos.some((photo) => photo.path === path));
}
