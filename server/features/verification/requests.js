// What takes the badge away again is the `guard_badge` trigger on profiles.
import { Refusal } from '../../platform/errors.js';
import { setMediaState } from '../media/library.js';
import { removeMedia } from '../media/sweep.js';
import { addNotice } from '../notices/add.js';
import { requireProfile } from '../profiles/ownProfile.js';
import { requestComparisons } from '../screening/screen.js';

/** @import { VerificationStatus } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function assertVerifiable(scope, userId) {
  const { verification, photoPaths } = await requireProfile(scope, userId);
  if (verification === 'verified') {
    throw new Refusal('already_decided', { message: 'You are already verified.' });
  }
  if (!photoPaths.length) {
    throw new Refusal('profile_required', { message: 'Add a photo to your profile first.' });
  }
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function findRequest({ db }, userId) {
  const request = await db
    .selectFrom('verificationRequests')
    .select(['id', 'posePrompt', 'status', 'reason', 'createdAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return request?.status === 'converting' ? { ...request, status: 'pending' } : request;
}

/**
 * Asks for the profile's present photos to be verified, in place of any earlier request.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {{ posePrompt: string, selfieVideoPath: string, status?: 'converting' }} selfie
 */
export async function submitRequest(tx, userId, selfie) {
  await assertVerifiable(tx, userId);
  await withdrawRequest(tx, userId);
  await setMediaState(tx, [selfie.selfieVideoPath], 'in_use');
  await setStatus(tx, userId, 'pending');
  return tx.db
    .insertInto('verificationRequests')
    .values({ userId, ...selfie, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/**
 * @param {Tx} tx with the member locked
 * @param {string} userId
 */
export async function withdrawRequest(tx, userId) {
  const withdrawn = await tx.db
    .deleteFrom('verificationRequests')
    .where('userId', '=', userId)
    .returning('selfieVideoPath')
    .executeTakeFirst();
  if (!withdrawn) return;
  await removeMedia(tx, [withdrawn.selfieVideoPath]);
  await setStatus(tx, userId, 'none');
}

/**
 * @param {Tx} tx with the member locked
 * @param {string} userId who has a pending request
 * @param {{ approved: boolean, reason: string | null, moderatorId: string | null }} verdict
 */
export async function decideRequest(tx, userId, { approved, reason, moderatorId }) {
  const { selfieVideoPath } = await tx.db
    .updateTable('verificationRequests')
    .set(approved ? { status: 'approved', reason: null } : { status: 'rejected', reason })
    .set({ reviewedBy: moderatorId })
    .where('userId', '=', userId)
    .returning('selfieVideoPath')
    .executeTakeFirstOrThrow();
  await removeMedia(tx, [selfieVideoPath]);
  await tx.db.deleteFrom('poses').where('userId', '=', userId).execute();
  await setStatus(tx, userId, approved ? 'verified' : 'rejected');
  tx.notify(userId, 'review:decided', { kind: 'verification', approved });
  await addNotice(tx, userId, 'review', { review: 'verification', approved });
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {VerificationStatus} verification
 */
async function setStatus(tx, userId, verification) {
  const profile = await tx.db
    .updateTable('profiles')
    .set({ verification })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await requestComparisons(tx, profile);
  tx.notify(userId, 'me:changed', {});
}

/**
 * Reverses a verdict. A badge that is given this way covers the photos that the moderator was shown.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string} requestId
 * @param {Parameters<typeof decideRequest>[2]} verdict the new one
 * @returns {Promise<boolean>} false if they have asked again, or none of those photos is left
 */
export async function reverseVerification(tx, userId, requestId, verdict) {
  const request = await findRequest(tx, userId);
  if (request?.id !== requestId || request.status === 'pending') return false;
  const { photoPaths, comparedPhotoPaths } = await requireProfile(tx, userId);
  if (!photoPaths.some((path) => comparedPhotoPaths.includes(path))) return false;
  await decideRequest(tx, userId, verdict);
  return true;
}
