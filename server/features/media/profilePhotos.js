import { anyOf } from '../../platform/database/sql.js';
import { invalid } from '../../platform/errors.js';
import { setMediaState } from './library.js';
import { removeMedia } from './sweep.js';
import { photoWithPath } from './urls.js';

/** @import { OwnPhoto } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * A profile's photos as their owner sees them.
 * @param {Scope} scope
 * @param {{ photoPaths: string[], shownPhotoPaths: string[] }} profile
 * @returns {OwnPhoto[]}
 */
export const ownPhotos = (scope, { photoPaths, shownPhotoPaths }) =>
  photoPaths.map((path) => ({
    ...photoWithPath(scope, path),
    inReview: !shownPhotoPaths.includes(path),
  }));

/**
 * Puts a member's uploads to use, and erases the photos that leave their profile.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string[]} before
 * @param {string[]} after
 */
export async function swapPhotos(tx, userId, before, after) {
  const usable = await setMediaState(tx, after, 'in_use');
  const own = usable.filter(({ kind, ownerId }) => kind === 'photo' && ownerId === userId);
  if (own.length < after.length) {
    throw invalid({ photoPaths: 'One of those photos is no longer available. Upload it again.' });
  }
  await removeMedia(
    tx,
    before.filter((path) => !after.includes(path)),
  );
}

/**
 * A moderator's removal. Paths that are not this member's photos are skipped.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string[]} paths
 * @returns {Promise<string[]>} the paths of those that were theirs
 */
export async function removePhotos(tx, userId, paths) {
  const photos = await tx.db
    .selectFrom('media')
    .select('path')
    .where((eb) => eb.and({ ownerId: userId, kind: 'photo' }))
    .where('path', '=', anyOf(paths))
    .execute();
  const theirs = photos.map(({ path }) => path);
  await removeMedia(tx, theirs);
  for (const path of theirs) {
    await tx.db
      .updateTable('profiles')
      .set((eb) => ({ photoPaths: eb.fn('array_remove', ['photoPaths', eb.val(path)]) }))
      .where('userId', '=', userId)
      .execute();
  }
  return theirs;
}
