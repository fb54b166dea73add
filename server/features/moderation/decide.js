import { randomUUID } from 'node:crypto';
import { lockUsers } from '../../platform/database/locks.js';
import { decideAppeal } from '../appeals/appeals.js';
import { pinMedia } from '../media/pins.js';
import { lockMailbox } from '../safety/mailbox.js';
import { decideRequest } from '../verification/requests.js';
import { decideVideo, findOwnVideo } from '../videos/videos.js';
import { decideCase } from './decideCase.js';
import { requireWaiting } from './items.js';
import { logDecision } from './log.js';

/** @import { CaseChoices, ModerationQueue } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/** @typedef {CaseChoices & { moderatorId: string, reason: string | null, approved: boolean }} Verdict */

/**
 * Approves or rejects one item, once. Approving agrees with whoever made it: it upholds a report,
 * but clears a flag, which stands for the member's own photo or words.
 * @param {Tx} tx
 * @param {ModerationQueue} queue
 * @param {string} itemId
 * @param {Verdict} verdict
 */
export async function decide(tx, queue, itemId, verdict) {
  const { moderatorId, approved } = verdict;
  const userId = await requireWaiting(tx, queue, itemId, moderatorId);
  await lockMailbox(tx, userId);
  await lockUsers(tx, [userId]);
  // Another moderator, or the member, may have got the lock first.
  await requireWaiting(tx, queue, itemId, moderatorId);

  if (queue === 'appeals') return decideAppeal(tx, itemId, verdict);
  if (queue === 'reports' || queue === 'flags') {
    // Without `through`, a client from 1.0.0 has shown no held photo, so it decides none.
    const skipPhotos = queue === 'reports' && verdict.through === undefined;
    const upheld = approved === (queue === 'reports');
    return decideCase(tx, userId, { ...verdict, upheld, itemId, skipPhotos });
  }

  const id = randomUUID();
  if (queue === 'verifications') {
    await decideRequest(tx, userId, verdict);
  } else {
    const video = await findOwnVideo(tx, userId);
    if (video && !approved) await pinMedia(tx, id, [video.storagePath]);
    await decideVideo(tx, userId, verdict);
  }
  const action = `${queue === 'videos' ? 'video' : 'verification'} ${approved ? 'approved' : 'rejected'}`;
  const undo = { review: { queue, id: itemId, approved } };
  await logDecision(tx, verdict, { id, action, userId, itemId, undo });
}
