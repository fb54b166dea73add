import { formatBookDay, formatMoney, formatMonth, formatMonths } from '../rules';
import { giftNames } from './gifts';
import { inSentence } from './inSentence';
import { withFallback } from './withFallback';

/** @import { Gift, ListedGift, Money, Payout } from '../rules' */

export const charityStrings = {
  registration: 'Registration number',
  website: 'Website',
  money: 'What we gave',
  through: (/** @type {string} */ month) =>
    `From our own revenue, for gifts answered up to the end of ${formatMonth(month)}.`,
  standing: { paid: 'Paid', owed: 'Owed, not yet due', overdue: 'Overdue' },
  barStatuses: withFallback({ paid: 'Paid', owed: 'Owed', overdue: 'Overdue' }, ''),
  chart: 'Raised by month',
  bar: (/** @type {string} */ month, /** @type {Money} */ money, /** @type {string} */ status) =>
    [formatMonth(month), formatMoney(money), status].filter(Boolean).join(', '),
  payouts: 'Payments',
  payout(/** @type {Payout} */ { paidOn, months, amount, pledged, currency }) {
    const extra = formatMoney({ currency, amount: amount - pledged });
    return `Paid on ${formatBookDay(paidOn)} for ${formatMonths(months)}${amount > pledged ? `, ${extra} more than we pledged` : ''}`;
  },
  reference: (/** @type {string} */ reference) => `Reference ${reference}`,
  noteFrom: (/** @type {string} */ name) => `From ${name}`,
  receipt: 'Receipt',
  receiptFor: (/** @type {Payout} */ payout) =>
    `Receipt for ${formatMoney(payout)}, ${formatBookDay(payout.paidOn)}`,
  allPayouts: (/** @type {number} */ count) => `Show all ${count} payments`,
  myGifts: 'Your gifts',
  noGifts: 'Gifts that you send or receive for this charity will be listed here.',
  giftTitle(/** @type {ListedGift} */ { giftTypeId, profile }, /** @type {boolean} */ isMine) {
    const { title } = giftNames[giftTypeId];
    if (!profile) return `${title} that you ${isMine ? 'sent' : 'received'}`;
    return `${title} ${isMine ? 'to' : 'from'} ${inSentence(profile.displayName)}`;
  },
  /** Where a gift's money stands, in a few words. */
  moneyLine(/** @type {Gift} */ { pledge, paidOn, status }) {
    if (!pledge) return undefined;
    if (paidOn) return `${formatMoney(pledge)} paid on ${formatBookDay(paidOn)}`;
    return `${formatMoney(pledge)} ${status === 'sent' ? 'once it’s answered' : 'to be paid'}`;
  },
  cannotOpen: 'That link couldn’t be opened.',
};
