import { formatBookDay, formatMoney } from '../rules';
import { commonStrings } from './common';
import { giftNames } from './gifts';
import { inSentence } from './inSentence';

/** @import { Gift, ListedGift, Money } from '../rules' */

/**
 * @param {string} gift as "Your rose"
 * @param {{ charityName: string, paidOn: string } & Money} payout
 */
export const paidSentence = (gift, payout) =>
  `${gift} was part of ${formatMoney(payout)} that we paid to ${payout.charityName} on ${formatBookDay(payout.paidOn)}.`;

export const giftWayStrings = {
  follow: 'Follow this gift',
  /** @type {(gift: Gift, isMine: boolean) => string} */
  headline({ giftTypeId, charity, status, pledge, payout, paidOn }, isMine) {
    const { one } = giftNames[giftTypeId];
    const gift = isMine ? `Your ${one}` : `The ${one} you received`;
    if (payout && paidOn)
      return paidSentence(gift, { ...payout, paidOn, charityName: charity.name });
    if (status === 'expired')
      return `${gift} ended unanswered, so it doesn’t count toward ${charity.name}.`;
    if (!pledge) return `${gift} counts toward ${charity.name}.`;
    if (status !== 'sent') return `${gift} raised ${formatMoney(pledge)} for ${charity.name}.`;
    return `${gift} raises ${formatMoney(pledge)} for ${charity.name} once it’s answered.`;
  },
  /** @type {(gift: ListedGift, isMine: boolean) => string} */
  sent({ profile }, isMine) {
    if (!profile) return 'Sent';
    return `Sent ${isMine ? 'to' : 'by'} ${inSentence(profile.displayName)}`;
  },
  sentDetail: (/** @type {string} */ day, /** @type {number} */ credits) =>
    `${day} · ${commonStrings.credits(credits)}`,
  waiting: 'Waiting for an answer',
  paid: (/** @type {Money} */ pledge) => `${formatMoney(pledge)} paid`,
  toPay: (/** @type {Money} */ pledge) => `${formatMoney(pledge)} to be paid`,
  dueBy: (/** @type {string} */ day) =>
    `Due by ${formatBookDay(day)}. We’ll tell you, and show the receipt.`,
  overdue: (/** @type {string} */ day) => `Overdue: we should have paid by ${formatBookDay(day)}.`,
  afterAnswer: 'After the month in which it’s answered',
  receipt: 'See the receipt',
  ownRevenue: 'We give from our own revenue. Purchases are not tax-deductible donations.',
};
