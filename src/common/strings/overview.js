import { withFallback } from './withFallback';

const number = (/** @type {number} */ count) => count.toLocaleString('en');
/** @type {(count: number, unit: string) => string} */
const counted = (count, unit) => `${count} ${unit}${count === 1 ? '' : 's'}`;

export const overviewStrings = {
  number,
  period: (/** @type {number} */ days) => `The last ${days} days`,
  periodNote: 'Days run from midnight UTC, and today is still going.',
  figures: {
    signUps: 'Sign-ups',
    giftsSent: 'Gifts sent',
    giftsAccepted: 'Gifts accepted',
    matches: 'Matches',
    replies: 'Chats with a first reply',
    datesAgreed: 'Dates agreed',
  },
  todayAndMost: (/** @type {number} */ today, /** @type {number} */ most) =>
    most ? `${number(today)} today · ${number(most)} on the busiest day` : 'None in these days',
  chart: (/** @type {string} */ figure, /** @type {number[]} */ counts) =>
    `${figure} by day, oldest first: ${counts.join(', ')}`,
  today: 'Today',

  oldest: 'Oldest waiting item',
  nothingWaiting: 'Nothing is waiting',
  waitingIn: withFallback(
    /** @type {Record<string, string>} */ ({
      verifications: 'A verification',
      videos: 'A video',
      reports: 'A report',
      flags: 'A flag',
      photos: 'A held photo',
      appeals: 'An appeal',
    }),
    'An item',
  ),
  /** @type {(item: string, minutes: number) => string} */
  waited(item, minutes) {
    if (minutes < 1) return `${item}, for under a minute`;
    if (minutes < 60) return `${item}, for ${counted(minutes, 'minute')}`;
    const hours = Math.floor(minutes / 60);
    return `${item}, for ${hours < 48 ? counted(hours, 'hour') : counted(Math.floor(hours / 24), 'day')}`;
  },

  cities: 'Who seeks whom',
  citiesNote:
    'In the largest cities. Counts are rounded down to fives, so that none points to one member. Someone who seeks two genders counts twice.',
  noCities: 'A city appears here once it has five members.',
  noGroups: 'No group has five members yet.',
  members: (/** @type {number} */ count) => `${number(count)}+ members`,
  seeking: (/** @type {string} */ who, /** @type {string} */ whom) =>
    `${who} seeking ${whom.toLowerCase()}`,
};
