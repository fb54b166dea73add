import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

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
  return checkText(note, { max: TEXT_LIMITS.giftNote });
}
