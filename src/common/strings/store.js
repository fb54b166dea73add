import { formatMoney } from '../rules';
import { commonStrings } from './common';
import { giftNames } from './gifts';
import { withFallback } from './withFallback';

/** @import { GiftTypeId, LedgerEntry, Money } from '../rules' */

const { credits } = commonStrings;

export const storeStrings = {
  balance: 'Your balance',
  balanceIs: (/** @type {number} */ count) => `Your balance: ${credits(count)}`,
  neverExpire: 'Credits never expire.',
  missing: (/** @type {GiftTypeId} */ id, /** @type {number} */ count) =>
    `You need ${count} more ${count === 1 ? 'credit' : 'credits'} for the ${giftNames[id].one}.`,
  enough: (/** @type {GiftTypeId} */ id) => `You have enough for the ${giftNames[id].one}.`,
  backToGift: 'Back to your gift',
  /** @type {(perCredit: Money, testCredits: number) => string} */
  pledge(perCredit, testCredits) {
    const test = testCredits
      ? ` You have ${credits(testCredits)} from tests, for which we give nothing.`
      : '';
    return `For each credit in an answered gift, we give ${formatMoney(perCredit)} from our own revenue to the charity you chose. A purchase is not a donation.${test}`;
  },
  packs: 'Add credits',
  buys: (/** @type {GiftTypeId} */ id, /** @type {number} */ count) =>
    `Enough for ${count} ${giftNames[id].many}`,
  buy: (/** @type {number} */ count, /** @type {string} */ price) =>
    `Buy ${credits(count)}, ${price}`,
  sandbox: 'This demo buys from a sandbox store. No money is taken.',
  sandboxPrice: 'Free',
  phoneOnly: 'Credits are bought in the phone app. Your balance works here too.',
  phoneApps: { appStore: 'Get it on the App Store', playStore: 'Get it on Google Play' },
  offline: 'Buying credits needs a connection.',
  noPacks: 'The store isn’t selling credits right now. Try again later.',
  unreachable: 'We can’t reach the store. Check your connection and try again.',
  restore: 'Restore purchases',
  granted: (/** @type {number | undefined} */ count) =>
    `${count ? credits(count) : 'Credits'} added.`,
  progress: {
    confirming: 'Payment received. Adding your credits…',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed: 'The store couldn’t take the payment, so nothing was bought. Try again.',
    pending: 'The store is waiting for this payment. Your credits arrive once it goes through.',
    delayed: 'Your payment is safe. We’ll add the credits as soon as we can confirm it.',
    otherAccount:
      'This purchase belongs to another account. Sign in to that one to get its credits.',
    nothingToRestore: 'Nothing to restore. Every purchase is already in your balance.',
  },
  history: 'History',
  noHistory: 'Your purchases and gifts will be listed here.',
  /** @type {Record<LedgerEntry['kind'], string>} */
  entries: withFallback(
    {
      pack: 'Credits bought',
      grant: 'Credits granted',
      gift: 'Gift sent',
      gift_refund: 'Gift refunded',
      store_refund: 'Purchase refunded by the store',
      refund_reversal: 'Store refund reversed',
    },
    'Balance changed',
  ),
  withdrawal: 'Gift withdrawn to cover a store refund',
  alreadySpent: 'Its credits were already spent.',
  change: (/** @type {number} */ delta) =>
    delta ? `${delta < 0 ? '−' : '+'}${Math.abs(delta).toLocaleString('en')}` : '0',
};
