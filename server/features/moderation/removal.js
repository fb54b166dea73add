import { removePhotos } from '../screening/verdicts.js';
import { findProfile } from '../profiles/ownProfile.js';
import { decideVideo } from '../videos/videos.js';

/** @import { Removal } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/** The moderator's own words are not passed on, since they could point to who reported. */
const VIDEO_REMOVED = 'It breaks the community rules.';

/**
 * Takes reported parts off a profile. Photos that are not this member's are passed over.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {Removal} removal
 * @returns {Promise<string[]>} what was removed, for the log
 */
export async function removeFromProfile(tx, userId, { photoPaths = [], bio, video }) {
  const profile = await findProfile(tx, userId);
  if (!profile) return [];
  const photos = await removePhotos(tx, userId, photoPaths);
  await tx.db
    .updateTable('profiles')
    .set({
      bio: bio ? '' : profile.bio,
    })
    .where('userId', '=', userId)
    .execute();
  const losesVideo = video && profile.approvedVideoPath;
  if (losesVideo) await decideVideo(tx, userId, { approved: false, reason: VIDEO_REMOVED });
  return [...photos.map(() => 'photo'), ...(bio ? ['bio'] : []), ...(losesVideo ? ['video'] : [])];
}
