import { sql } from 'kysely';
import { DECLINE_WAIT_DAYS, MAX_GIFTS_PER_DAY } from '../../../src/common/rules/index.js';
import { DAY, SECOND, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { requireVisible } from '../profiles/visibility.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { GiftCheck } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {InferResult<ReturnType<typeof selectEligibility>>[number]} Eligibility */
/** @typedef {Awaited<ReturnType<typeof requireVisible>>} Recipient */

/**
 * One row with all that decides whether one member may send another a gift.
 * @param {Scope} scope
 * @param {string} senderId
 * @param {string} recipientId
 */
export function selectEligibility({ db, now }, senderId, recipientId) {
  const sent = db.selectFrom('gifts').where('senderId', '=', senderId);
  /** @type {(from: string, to: string) => typeof sent} */
  const waiting = (from, to) =>
    db
      .selectFrom('gifts')
      .where((eb) => eb.and({ senderId: from, recipientId: to, status: 'sent' }))
      .where('expiresAt', '>', now);
  /** @type {RawBuilder<boolean | null>} */
  const needsBadge = sql`(
    select them.gifts_from_verified_only and me.verification <> 'verified'
    from profiles me, profiles them
    where me.user_id = ${senderId} and them.user_id = ${recipientId}
  )`;

  return db
    .selectFrom('users as sender')
    .where('sender.id', '=', senderId)
    .select([
      'sender.restrictedAt',
      needsBadge.as('needsBadge'),
      waiting(senderId, recipientId).select('expiresAt').as('myGiftExpiresAt'),
      waiting(recipientId, senderId).select('id').as('theirGiftId'),
      sent
        .select('respondedAt')
        .where((eb) => eb.and({ recipientId, status: 'declined' }))
        .orderBy('respondedAt', 'desc')
        .limit(1)
        .as('declinedAt'),
      sent
        .select('createdAt')
        .orderBy('seq', 'desc')
        .offset(MAX_GIFTS_PER_DAY - 1)
        .limit(1)
        .as('oldestInDailyLimit'),
    ]);
}

/**
 * Why no gift can be sent now, whatever the gift.
 * @param {Scope} scope
 * @param {Recipient} recipient
 * @param {Eligibility} facts
 */
export function findRefusal({ now }, recipient, facts) {
  /** @type {(start: Date | null, duration: number) => number} */
  const secondsLeft = (start, duration) =>
    start ? Math.max(0, Math.ceil((+after(start, duration) - +now) / SECOND)) : 0;
  const waitingSeconds = secondsLeft(facts.myGiftExpiresAt, 0);
  const declinedSeconds = secondsLeft(facts.declinedAt, DECLINE_WAIT_DAYS * DAY);
  const limitSeconds = secondsLeft(facts.oldestInDailyLimit, DAY);

  if (recipient.matchId) return new Refusal('already_matched');
  if (waitingSeconds) return new Refusal('gift_pending', { retryAfterSeconds: waitingSeconds });
  if (facts.theirGiftId) return new Refusal('gift_from_them', { giftId: facts.theirGiftId });
  if (!recipient.isListed) return new Refusal('not_found');
  if (facts.restrictedAt) return new Refusal('gift_restricted');
  if (declinedSeconds) {
    const days = Math.ceil((declinedSeconds * SECOND) / DAY);
    const message = `Your last gift was not accepted. You can send another in ${days} ${days === 1 ? 'day' : 'days'}.`;
    return new Refusal('gift_declined', { message, retryAfterSeconds: declinedSeconds });
  }
  if (facts.needsBadge) return new Refusal('gift_verified_only');
  if (limitSeconds) return new Refusal('gift_limit', { retryAfterSeconds: limitSeconds });
  return null;
}

/**
 * What sending would answer, so that nobody buys credits for a gift that cannot be sent.
 * @param {Scope} scope
 * @param {string} senderId
 * @param {string} recipientId
 * @returns {Promise<GiftCheck>}
 */
export async function checkGift(scope, senderId, recipientId) {
  const recipient = await requireVisible(scope, senderId, recipientId);
  const facts = await selectEligibility(scope, senderId, recipientId).executeTakeFirstOrThrow();
  return { refusal: findRefusal(scope, recipient, facts)?.body ?? null };
}
