import { commonStrings } from './common';

const { credits } = commonStrings;
const gifts = (/** @type {number} */ count) => `${count} ${count === 1 ? 'gift' : 'gifts'}`;

export const causesStrings = {
  shareTitles: {
    sent: { credits: 'What your gifts counted toward', money: 'What your gifts raised' },
    received: { credits: 'Counted in your name', money: 'Raised in your name' },
  },
  mineTotal: (/** @type {number} */ total, /** @type {number} */ charities) =>
    `${credits(total)} for ${charities} ${charities === 1 ? 'charity' : 'charities'}`,
  mineEmpty: 'Every gift you send counts toward a charity that you choose. Yours will add up here.',
  shareDetail: (/** @type {number} */ total, /** @type {number} */ count) =>
    `${gifts(count)} · ${credits(total)}`,
  answeredOnly: 'Money counts once a gift is answered.',
  share: (/** @type {number} */ total, /** @type {number} */ count) =>
    `${credits(total)} from your ${count === 1 ? 'gift' : gifts(count)}`,
  all: 'All charities',
  tally: (/** @type {number} */ total) =>
    total ? `${credits(total)} from all members` : 'Waiting for its first gift',
  inactive: 'No longer takes gifts',
  howItWorks: 'We give to these charities from our own revenue, guided by these tallies.',
  howPledgesWork: (/** @type {string} */ perCredit) =>
    `For each credit in an answered gift, we give ${perCredit} from our own revenue.`,
  impact: 'See every payment',
  emptyTitle: 'No charities are listed yet',
  emptyMessage: 'Look again soon.',
};
