import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';
import { checkWords } from './words/index.js';

export const GIFT_COSTS = Object.freeze({
  kitten: 5,
  puppy: 5,
  rose: 10,
  cocktail: 20,
  diamond: 50,
});

/** @typedef {keyof typeof GIFT_COSTS} GiftTypeId */

export const GIFT_TYPE_IDS = /** @type {GiftTypeId[]} */ (Object.keys(GIFT_COSTS));
export const GIFT_STATUSES = /** @type {const} */ (['sent', 'accepted', 'declined', 'expired']);
/** Why the sender's side ended a gift before it was answered. */
export const WITHDRAWAL_REASONS = /** @type {const} */ (['block', 'store_refund']);

/** The sentences that a recipient may send with a decline. Nothing else can be sent with one. */
export const DECLINE_REASONS = Object.freeze({
  not_a_match: 'Thank you, that was kind. I don’t think we’re a match.',
  seeing_someone: 'Thank you. I’m getting to know someone else right now.',
  taking_a_break: 'Thank you. I’m taking a break from dating.',
});

/** @typedef {keyof typeof DECLINE_REASONS} DeclineReason */

export const DECLINE_REASON_IDS = /** @type {DeclineReason[]} */ (Object.keys(DECLINE_REASONS));

/** An unanswered gift expires, and is refunded, after this many days of 24 hours. */
export const GIFT_LIFETIME_DAYS = 7;
/** In any 24 hours, refunded gifts included. */
export const MAX_GIFTS_PER_DAY = 20;
/** After a decline, the sender cannot gift that person again for this long. */
export const DECLINE_WAIT_DAYS = 30;

/** Product ids in both stores, with the credits that each grants. */
export const CREDIT_PACKS = Object.freeze({ credits_30: 30, credits_100: 100, credits_300: 300 });

/** @typedef {keyof typeof CREDIT_PACKS} CreditPackId */

export const CREDIT_PACK_IDS = /** @type {CreditPackId[]} */ (Object.keys(CREDIT_PACKS));

/** @param {string} note */
export function checkGiftNote(note) {
  return checkText(note, { max: TEXT_LIMITS.giftNote }) ?? checkWords(note);
}
