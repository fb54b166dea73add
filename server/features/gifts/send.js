import {
  DECLINE_WAIT_DAYS,
  GIFT_COSTS,
  GIFT_LIFETIME_DAYS,
  MAX_GIFTS_PER_DAY,
  checkGiftNote,
  cleanText,
} from '../../../src/common/rules/index.js';
import { DAY, after, before } from '../../platform/clock.js';
import { lockUsers } from '../../platform/database/locks.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { balanceOf, postEntry } from '../credits/ledger.js';
import { loadGifts, pendingGiftBetween, selectGifts, toGift } from '../giftRecords/records.js';
import { addNotice } from '../notices/add.js';
import { checkLanguage } from '../profiles/language.js';
import { requireVisible } from '../profiles/visibility.js';
import { expireOverdueGifts } from './settle.js';

/** @import { Gift, GiftTypeId } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * Sends a gift and debits its cost. A repeated `clientId` gets the first gift and costs nothing.
 * @param {Tx} tx
 * @param {string} senderId
 * @param {{ recipientId: string, giftTypeId: GiftTypeId, charityId: string, note?: string | null, clientId: string }} order
 * @returns {Promise<Gift>}
 */
export async function sendGift(tx, senderId, order) {
  const { recipientId, giftTypeId, charityId, clientId } = order;
  const note = cleanText(order.note ?? '');
  const creditsSpent = GIFT_COSTS[giftTypeId];
  assertValid({ note: checkGiftNote(note) ?? checkLanguage(note) });

  await lockUsers(tx, [senderId, recipientId]);
  const repeat = await selectGifts(tx)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (repeat) return toGift(tx, repeat);

  const recipient = await requireVisible(tx, senderId, recipientId);
  await requireActiveCharity(tx, charityId);
  if (recipient.matchId) throw new Refusal('already_matched');
  await expireOverdueGifts(tx, [senderId, recipientId]);
  await refuseIfGiftWaits(tx, senderId, recipientId);
  if (!recipient.isListed) throw new Refusal('not_found');
  await refuseIfLatelyDeclined(tx, senderId, recipientId);
  await refuseIfOverDailyLimit(tx, senderId);
  if ((await balanceOf(tx, senderId)) < creditsSpent) throw new Refusal('insufficient_credits');

  const { id } = await tx.db
    .insertInto('gifts')
    .values({
      senderId,
      recipientId,
      giftTypeId,
      charityId,
      clientId,
      creditsSpent,
      note: note || null,
      createdAt: tx.now,
      expiresAt: after(tx.now, GIFT_LIFETIME_DAYS * DAY),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await postEntry(tx, { userId: senderId, delta: -creditsSpent, kind: 'gift', giftId: id });

  const [gift] = await loadGifts(tx, [id]);
  tx.notify(recipientId, 'gift:received', gift);
  await addNotice(tx, recipientId, 'gift', { giftId: id, aboutId: senderId });
  return gift;
}

/**
 * @param {Tx} tx
 * @param {string} charityId
 */
function requireActiveCharity({ db }, charityId) {
  const message = 'That charity no longer takes gifts. Choose another.';
  return db
    .selectFrom('charities')
    .select('id')
    .where('id', '=', charityId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', { message, fields: { charityId: message } }),
    );
}

/**
 * @param {Tx} tx
 * @param {string} senderId
 * @param {string} recipientId
 */
async function refuseIfGiftWaits(tx, senderId, recipientId) {
  const pending = await pendingGiftBetween(tx, [senderId, recipientId]);
  if (pending?.senderId === senderId) throw new Refusal('gift_pending');
  if (pending) throw new Refusal('gift_from_them', { giftId: pending.id });
}

/**
 * @param {Tx} tx
 * @param {string} senderId
 * @param {string} recipientId
 */
async function refuseIfLatelyDeclined({ db, now }, senderId, recipientId) {
  const declined = await db
    .selectFrom('gifts')
    .select('id')
    .where('senderId', '=', senderId)
    .where('recipientId', '=', recipientId)
    .where('status', '=', 'declined')
    .where('respondedAt', '>', before(now, DECLINE_WAIT_DAYS * DAY))
    .executeTakeFirst();
  if (declined) throw new Refusal('gift_declined');
}

/**
 * @param {Tx} tx
 * @param {string} senderId
 */
async function refuseIfOverDailyLimit({ db, now }, senderId) {
  const oldestThatCounts = await db
    .selectFrom('gifts')
    .select('createdAt')
    .where('senderId', '=', senderId)
    .orderBy('seq', 'desc')
    .offset(MAX_GIFTS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (oldestThatCounts && oldestThatCounts.createdAt > before(now, DAY)) {
    throw new Refusal('gift_limit');
  }
}
