import { Refusal } from '../../platform/errors.js';
import { pendingGiftBetween } from '../giftRecords/records.js';
import { usuallyReplies } from '../gifts/replyRate.js';
import { loadCards } from '../profiles/cards.js';
import { requireVisible } from '../profiles/visibility.js';

/** @import { FullCard } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * A card, with what the viewer needs to decide on a gift.
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {string} userId
 * @returns {Promise<FullCard>}
 */
export async function loadFullCard(scope, viewerId, userId) {
  const { matchId } = await requireVisible(scope, viewerId, userId);
  const [cards, pending, replies] = await Promise.all([
    loadCards(scope, viewerId, [userId]),
    pendingGiftBetween(scope, [viewerId, userId]),
    usuallyReplies(scope, userId),
  ]);
  const card = cards.get(userId);
  if (!card) throw new Refusal('not_found');
  const giftFromThemId = pending?.senderId === userId ? pending.id : null;
  return { ...card, matchId, giftFromThemId, usuallyReplies: replies };
}
