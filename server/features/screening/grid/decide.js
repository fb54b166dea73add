import { lockUsers } from '../../../platform/database/locks.js';
import { anyOf } from '../../../platform/database/sql.js';
import { Refusal, invalid } from '../../../platform/errors.js';
import { closePhotoFlags } from '../../flags/flags.js';
import { logDecision, readReason } from '../../moderation/log.js';
import { removeByModerator } from '../../moderation/removal.js';
import { approvePhotos } from '../verdicts.js';
import { skipPhotos } from './claims.js';

/** @import { DecidedPhotos, PhotoVerdicts } from '../../../../src/common/rules/index.js' */
/** @import { Tx } from '../../../platform/context.js' */

/**
 * @param {Tx} tx
 * @param {string} moderatorId
 * @param {PhotoVerdicts} verdicts
 * @returns {Promise<DecidedPhotos>}
 */
export async function decidePhotos(tx, moderatorId, { keep, remove, skip }) {
  const ids = [...keep, ...remove.map(({ id }) => id), ...skip];
  if (new Set(ids).size < ids.length) throw invalid({ keep: 'Give each photo one verdict.' });
  const waiting = tx.db
    .selectFrom('photoReviews')
    .select(['id', 'userId', 'path', 'isHidden'])
    .where('id', '=', anyOf(ids));
  const owners = (await waiting.execute()).map(({ userId }) => userId);
  if (owners.includes(moderatorId)) {
    throw new Refusal('forbidden', { message: 'Another moderator has to review this.' });
  }
  await lockUsers(tx, owners);
  // Another moderator, or a member, may have got a lock first.
  const reviews = await waiting.execute();

  // Keeping comes first, since removing a member's last verified photo takes their badge.
  for (const review of reviews.filter(({ id }) => keep.includes(id))) {
    await keepPhoto(tx, moderatorId, review);
  }
  for (const { id, rule, reason } of remove) {
    const review = reviews.find((each) => each.id === id);
    if (!review) continue;
    const ruling = { moderatorId, rule, reason: readReason(reason, { required: false }) };
    await removeByModerator(tx, review.userId, { photoPaths: [review.path] }, ruling);
  }
  await skipPhotos(
    tx,
    moderatorId,
    reviews.filter(({ id }) => skip.includes(id)),
  );
  return { missed: ids.filter((id) => !reviews.some((review) => review.id === id)) };
}

/**
 * Only a photo that was flagged goes into its owner's history.
 * @param {Tx} tx
 * @param {string} moderatorId
 * @param {{ id: string, userId: string, path: string }} review
 */
async function keepPhoto(tx, moderatorId, { id: itemId, userId, path }) {
  const flagIds = await closePhotoFlags(tx, [path], { upheld: false });
  await approvePhotos(tx, userId, [path]);
  if (!flagIds.length) return;
  const undo = { decidedCase: { upheld: false, reportIds: [], flagIds } };
  await logDecision(
    tx,
    { moderatorId, reason: null },
    { action: 'photo approved', userId, itemId, undo },
  );
}
