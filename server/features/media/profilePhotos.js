import { invalid } from '../../platform/errors.js';
import { limitFlagsOnRemovedPhotos } from '../flags/flags.js';
import { queuePhotos, screenPhotos } from '../screening/screen.js';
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
    ...photoWithPath(scope, path, 'owner'),
    inReview: !shownPhotoPaths.includes(path),
  }));

/**
 * Screens the photos that join a member's profile, and removes those that leave it.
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
  const dropped = before.filter((path) => !after.includes(path));
  await removeMedia(tx, dropped);
  if (dropped.length) await limitFlagsOnRemovedPhotos(tx, userId);
  const added = after.filter((path) => !before.includes(path));
  const held = added.length ? await screenPhotos(tx, userId, added) : [];
  await queuePhotos(tx, userId, added, held);
}
