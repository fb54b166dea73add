import { setMediaState } from '../media/library.js';
import { restoreMedia } from '../media/pins.js';
import { removeMedia } from '../media/sweep.js';
import { videoUrl } from '../media/urls.js';
import { addNotice } from '../notices/add.js';

/** @import { OwnVideo } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<OwnVideo | null>}
 */
export async function findOwnVideo(scope, userId) {
  const video = await scope.db
    .selectFrom('profileVideos')
    .select(['id', 'storagePath', 'status', 'durationSec', 'rejectReason'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!video) return null;
  const { status, storagePath } = video;
  if (status === 'converting') return { ...video, status: 'in_review', url: null };
  return { ...video, status, url: status === 'rejected' ? null : videoUrl(scope, storagePath) };
}

/**
 * Puts an upload in review, in place of any earlier video.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {{ path: string, durationSec: number, status?: 'converting' }} video
 */
export async function submitVideo(tx, userId, { path, durationSec, status }) {
  await deleteVideo(tx, userId);
  await setMediaState(tx, [path], 'in_use');
  await tx.db
    .insertInto('profileVideos')
    .values({ userId, storagePath: path, durationSec, status, createdAt: tx.now })
    .execute();
  tx.notify(userId, 'me:changed', {});
  return /** @type {OwnVideo} */ (await findOwnVideo(tx, userId));
}

/**
 * @param {Tx} tx with the member locked
 * @param {string} userId
 */
export async function deleteVideo(tx, userId) {
  const deleted = await tx.db
    .deleteFrom('profileVideos')
    .where('userId', '=', userId)
    .returning('storagePath')
    .executeTakeFirst();
  if (!deleted) return;
  await removeMedia(tx, [deleted.storagePath]);
  await showOnCard(tx, userId, null);
  tx.notify(userId, 'me:changed', {});
}

/**
 * @param {Tx} tx with the member locked
 * @param {string} userId who has a video
 * @param {{ approved: boolean, reason: string | null }} verdict
 */
export async function decideVideo(tx, userId, { approved, reason }) {
  const { storagePath } = await tx.db
    .updateTable('profileVideos')
    .set(
      approved
        ? { status: 'approved', rejectReason: null }
        : { status: 'rejected', rejectReason: reason },
    )
    .where('userId', '=', userId)
    .returning('storagePath')
    .executeTakeFirstOrThrow();
  await showOnCard(tx, userId, approved ? storagePath : null);
  if (!approved) await removeMedia(tx, [storagePath]);
  tx.notify(userId, 'review:decided', { kind: 'video', approved });
  await addNotice(tx, userId, 'review', { review: 'video', approved });
}

/**
 * Reverses a rejection or removal.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string} path
 * @returns {Promise<boolean>} false if they have replaced or deleted it, or no pin kept its file
 */
export async function restoreVideo(tx, userId, path) {
  const video = await findOwnVideo(tx, userId);
  if (video?.storagePath !== path || !(await restoreMedia(tx, [path])).length) return false;
  await decideVideo(tx, userId, { approved: true, reason: null });
  return true;
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string | null} approvedVideoPath
 */
function showOnCard({ db }, userId, approvedVideoPath) {
  return db
    .updateTable('profiles')
    .set({ approvedVideoPath })
    .where('userId', '=', userId)
    .execute();
}
