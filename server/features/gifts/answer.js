import { lockUsers } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { asRecipientSees, loadGifts } from '../giftRecords/records.js';
import { createMatch } from '../matches/lifecycle.js';
import { requireMatch } from '../matches/list.js';
import { requireVisible } from '../profiles/visibility.js';
import { settleGifts } from './settle.js';

/** @import { DeclineReason } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * Accepts a gift, which makes a match. Accepting again gives the same match.
 * @param {Tx} tx
 * @param {string} recipientId
 * @param {string} giftId
 */
export async function acceptGift(tx, recipientId, giftId) {
  const { gift, matchId } = await answer(tx, recipientId, giftId, 'accepted');
  if (matchId) return requireMatch(tx, recipientId, matchId);
  return createMatch(tx, [recipientId, gift.senderId], { origin: 'gift', giftId });
}

/**
 * @param {Tx} tx
 * @param {string} recipientId
 * @param {string} giftId
 * @param {DeclineReason | null} [reason] the fixed sentence that the sender is shown
 */
export async function declineGift(tx, recipientId, giftId, reason) {
  return (await answer(tx, recipientId, giftId, 'declined', reason)).gift;
}

/**
 * @param {Tx} tx
 * @param {string} recipientId
 * @param {string} giftId
 * @param {'accepted' | 'declined'} status
 * @param {DeclineReason | null} [declineReason]
 */
async function answer(tx, recipientId, giftId, status, declineReason = null) {
  const { senderId } = await tx.db
    .selectFrom('gifts')
    .select('senderId')
    .where('id', '=', giftId)
    .where('recipientId', '=', recipientId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await lockUsers(tx, [senderId, recipientId]);
  const { matchId } = await requireVisible(tx, recipientId, senderId);

  const [found] = (await loadGifts(tx, [giftId])).map(asRecipientSees);
  const [gift] =
    found.status === 'sent' ? await settleGifts(tx, [giftId], status, { declineReason }) : [found];
  if (gift?.status === status) return { gift, matchId };
  const outcome = gift?.status ?? 'expired';
  const message =
    outcome === 'expired' ? 'This gift has expired.' : `You already ${outcome} this gift.`;
  throw new Refusal('gift_closed', { message });
}
