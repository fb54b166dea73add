import { GIFT_LIFETIME_DAYS } from '../rules';
import { commonStrings } from './common';
import { inSentence } from './inSentence';
import { withFallback } from './withFallback';

/** @import { Gift, GiftTypeId } from '../rules' */

const { credits } = commonStrings;

/** @type {Record<GiftTypeId, { title: string, one: string, many: string }>} */
export const giftNames = withFallback(
  {
    kitten: { title: 'Kitten', one: 'kitten', many: 'kittens' },
    puppy: { title: 'Puppy', one: 'puppy', many: 'puppies' },
    rose: { title: 'Rose', one: 'rose', many: 'roses' },
    cocktail: { title: 'Cocktail', one: 'cocktail', many: 'cocktails' },
    diamond: { title: 'Diamond', one: 'diamond', many: 'diamonds' },
  },
  { title: 'Gift', one: 'gift', many: 'gifts' },
);

export const sendGiftStrings = {
  recipient: (/** @type {string} */ name) => `For ${name}`,
  usuallyReplies: 'Usually replies',
  chooseGift: 'Choose a gift',
  option: (/** @type {GiftTypeId} */ id, /** @type {number} */ cost) =>
    `${giftNames[id].title}, ${credits(cost)}`,
  needsCredits: 'Opens the Store, as you need more credits',
  charity: 'It counts toward',
  /** @type {Record<'shared' | 'theirs' | 'none', (cause: string) => string>} */
  bonds: {
    shared: (cause) => `${cause} · You both care`,
    theirs: (cause) => `${cause} · Their cause`,
    none: (cause) => cause,
  },
  allCharities: 'See all charities',
  pickerTitle: 'Choose a charity',
  noCharities: 'No charities are listed yet',
  noCharitiesMessage:
    'Every gift counts toward one, so gifts open once they are. You can still like people.',
  note: 'Add a note (optional)',
  notePlaceholder: 'What made you stop and look?',
  terms: {
    declined: 'A declined gift is not refunded, but still counts.',
    unanswered: `An unanswered gift is refunded after ${GIFT_LIFETIME_DAYS} days.`,
    tax: 'Purchases are not tax-deductible donations.',
  },
  send: (/** @type {GiftTypeId} */ id, /** @type {number} */ cost) =>
    `Send ${giftNames[id].one} · ${credits(cost)}`,
  getCredits: (/** @type {GiftTypeId} */ id) => `Get credits for the ${giftNames[id].one}`,
  offline: 'Gifts need a connection. Yours stays as it is until you’re back.',
  unconfirmed: 'We couldn’t confirm your gift. Send it again: you won’t be charged twice.',
  sent: (/** @type {GiftTypeId} */ id) => `Your ${giftNames[id].one} is on its way`,
  sentTo: (/** @type {string} */ name) =>
    `${inSentence(name)} has ${GIFT_LIFETIME_DAYS} days to answer.`,
  waitingMessage: (/** @type {string} */ name) =>
    `${inSentence(name)} hasn’t answered yet. If they don’t within ${GIFT_LIFETIME_DAYS} days, your credits come back.`,
  fromThem: (/** @type {string} */ name) => `${inSentence(name)} got there first`,
  acceptTheirs: 'Accept their gift',
  seeTheirs: 'See it first',
  matchedMessage: 'No gift needed. Go and say hello.',
  openChat: 'Open chat',
  gone: 'This person is no longer available',
  goneMessage: 'No gift was sent, and no credits were spent.',
  goBack: 'Go back',
  leave: {
    title: 'Leave without sending?',
    message: 'Your note will be lost.',
  },
};

export const giftsStrings = {
  boxes: { received: 'Received', sent: 'Sent' },
  countsToward: 'Counts toward',
  sentYou: (/** @type {GiftTypeId} */ id) => `Sent you a ${giftNames[id].one}`,
  viewProfile: (/** @type {string} */ name) => `View ${name}’s profile`,
  more: (/** @type {string} */ name) => `More about ${name}’s gift`,
  timeLeft(/** @type {number} */ hours) {
    if (hours < 1) return 'Less than an hour left';
    const [count, unit] =
      hours < 24 ? [Math.floor(hours), 'hour'] : [Math.round(hours / 24), 'day'];
    return `${count} ${unit}${count === 1 ? '' : 's'} left`;
  },
  accept: 'Accept',
  acceptFrom: (/** @type {string} */ name) => `Accept ${name}’s gift`,
  decline: 'Decline',
  declineFrom: (/** @type {string} */ name) => `Decline ${name}’s gift`,
  declineTitle: (/** @type {string} */ name) => `Decline ${name}’s gift?`,
  declineMessage: (/** @type {string} */ charity) =>
    `They’ll see that it was declined. It still counts toward ${charity}.`,
  declined: 'Gift declined',
  gonePerson: 'No longer available',
  giftFor: (/** @type {GiftTypeId} */ id, /** @type {string} */ charity) =>
    `${giftNames[id].title} · ${charity}`,
  /** @type {Record<Gift['status'], string>} */
  statuses: { sent: 'Waiting', accepted: 'Accepted', declined: 'Declined', expired: 'Expired' },
  refunded: (/** @type {number} */ count) => `${credits(count)} refunded`,
  empty: {
    received: {
      title: 'No gifts waiting',
      message: 'When someone sends you one, it arrives here with their note and their charity.',
    },
    sent: {
      title: 'No gifts sent yet',
      message: 'A gift puts you in front of someone, and counts toward a cause they love.',
    },
  },
  discover: 'Discover people',
};
