import { commonStrings } from './common';

const { credits } = commonStrings;
const gifts = (/** @type {number} */ count) => `${count} ${count === 1 ? 'gift' : 'gifts'}`;

export const causesStrings = {
  mine: 'What your gifts counted toward',
  mineTotal: (/** @type {number} */ total, /** @type {number} */ charities) =>
    `${credits(total)} for ${charities} ${charities === 1 ? 'charity' : 'charities'}`,
  mineEmpty: 'Every gift you send counts toward a charity that you choose. Yours will add up here.',
  share: (/** @type {number} */ total, /** @type {number} */ count) =>
    `${credits(total)} from your ${count === 1 ? 'gift' : gifts(count)}`,
  all: 'All charities',
  others: 'More charities',
  tally: (/** @type {number} */ total) =>
    total ? `${credits(total)} from all members` : 'Waiting for its first gift',
  inactive: 'No longer takes gifts',
  howItWorks: 'We give to these charities from our own revenue, guided by these tallies.',
  emptyTitle: 'No charities are listed yet',
  emptyMessage: 'Look again soon.',
};
