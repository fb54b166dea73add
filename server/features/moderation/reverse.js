import { anyOf } from '../../platform/database/sql.js';
import { lockUsers } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { addNotice } from '../notices/add.js';
import { restrictIfReported } from '../safety/restriction.js';
import { hideReopenedPhotos } from '../screening/verdicts.js';
import { reverseVerification } from '../verification/requests.js';
import { decideVideo, findOwnVideo, restoreVideo } from '../videos/videos.js';
import { pinMedia } from '../media/pins.js';
import { liftSanction, reimposeSanction } from './lift.js';
import { logDecision, makeFinal } from './log.js';
import { restoreParts } from './removal.js';

/** @import { Tx } from '../../platform/context.js' */
/** @import { Undo } from './log.js' */

/**
 * Undoes a decision, once, as far as the member has not since changed the same things.
 * @param {Tx} tx
 * @param {string} id
 * @param {{ moderatorId: string, reason: string | null }} ruling
 */
export async function reverseDecision(tx, id, ruling) {
  const { userId, action, undo, reversedAt } = await tx.db
    .selectFrom('decisions')
    .select(['userId', 'action', 'undo', 'reversedAt'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (userId === ruling.moderatorId) {
    throw new Refusal('forbidden', { message: 'You cannot moderate your own account.' });
  }
  if (reversedAt) throw new Refusal('already_decided', { message: 'This is already reversed.' });
  if (!undo || !userId) throw new Refusal('not_reversible');
  await lockUsers(tx, [userId]);

  const { imposed, lifted, decidedCase, removed, review } = undo;
  if (imposed && !(await liftSanction(tx, imposed))) {
    throw new Refusal('not_reversible', { message: 'It has already ended.' });
  }
  if (lifted) await reimposeSanction(tx, lifted, ruling.moderatorId);
  if (decidedCase) {
    await reverseCase(tx, decidedCase);
    await hideReopenedPhotos(tx, userId, decidedCase.flagIds);
    if (!decidedCase.upheld) await restrictIfReported(tx, userId);
  }
  const parts = removed ? await restoreParts(tx, userId, removed) : [];
  if (parts.length) await addNotice(tx, userId, 'restored', { parts });
  const reversal = { id: crypto.randomUUID(), action: `reversed: ${action}`, userId };
  if (review && !(await reverseReview(tx, reversal, review, ruling))) {
    throw new Refusal('not_reversible', { message: 'The member has since replaced it.' });
  }

  await tx.db.updateTable('decisions').set({ reversedAt: tx.now }).where('id', '=', id).execute();
  await makeFinal(tx, (eb) => eb('id', '=', id));
  const undoAgain = review
    ? { review: { ...review, approved: !review.approved } }
    : imposed && !decidedCase && action !== 'warned'
      ? { lifted: imposed }
      : undefined;
  await logDecision(tx, ruling, { ...reversal, undo: undoAgain });
}

/**
 * What was upheld counts as dismissed, and what was dismissed goes back to the queue.
 * @param {Tx} tx
 * @param {NonNullable<Undo['decidedCase']>} decided
 */
async function reverseCase({ db }, { upheld, reportIds, flagIds }) {
  const reopened = { upheld: null, resolvedAt: null };
  await db
    .updateTable('reports')
    .set(upheld ? { upheld: false } : { ...reopened, status: 'open' })
    .where('id', '=', anyOf(reportIds))
    .where('upheld', '=', upheld)
    .execute();
  await db
    .updateTable('flags')
    .set(upheld ? { upheld: false } : reopened)
    .where('id', '=', anyOf(flagIds))
    .where('upheld', '=', upheld)
    .execute();
}

/**
 * @param {Tx} tx
 * @param {{ id: string, userId: string }} reversal
 * @param {NonNullable<Undo['review']>} review
 * @param {{ moderatorId: string, reason: string | null }} ruling
 * @returns {Promise<boolean>} false if the item is no longer as the decision left it
 */
async function reverseReview(tx, reversal, { queue, id, approved }, ruling) {
  const { userId } = reversal;
  if (queue === 'verifications') {
    return reverseVerification(tx, userId, id, { ...ruling, approved: !approved });
  }
  const video = await findOwnVideo(tx, userId);
  if (video?.id !== id || video.status !== (approved ? 'approved' : 'rejected')) return false;
  if (!approved) return restoreVideo(tx, userId, video.storagePath);
  await pinMedia(tx, reversal.id, [video.storagePath]);
  await decideVideo(tx, userId, { approved: false, reason: ruling.reason });
  return true;
}
