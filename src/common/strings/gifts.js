import { GIFT_LIFETIME_DAYS, MAX_GIFTS_PER_DAY, formatMoney } from '../rules';
import { commonStrings } from './common';
import { inSentence } from './inSentence';
import { withFallback } from './withFallback';

/** @import { ErrorBody, Gift, GiftTypeId, Money } from '../rules' */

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

/** @param {number} seconds rounded up, so that nobody comes back too early */
function wait(seconds) {
  const hours = Math.ceil(seconds / 3600);
  const [count, unit] = hours <= 24 ? [hours, 'hour'] : [Math.ceil(hours / 24), 'day'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export const sendGiftStrings = {
  recipient: (/** @type {string} */ name) => `For ${name}`,
  usuallyReplies: 'Usually replies',
  chooseGift: 'Choose a gift',
  option: (/** @type {GiftTypeId} */ id, /** @type {number} */ cost) =>
    `${giftNames[id].title}, ${credits(cost)}`,
  needsCredits: 'Opens the Store, as you need more credits',
  charity: 'It counts toward',
  /** @type {Record<'favourite' | 'shared' | 'theirs' | 'none', (cause: string) => string>} */
  charityReasons: {
    favourite: (cause) => `${cause} · Their favourite charity`,
    shared: (cause) => `${cause} · You both care`,
    theirs: (cause) => `${cause} · Their cause`,
    none: (cause) => cause,
  },
  allCharities: 'See all charities',
  pickerTitle: 'Choose a charity',
  noCharities: 'No charities are listed yet',
  noCharitiesMessage:
    'Every gift counts toward one, so gifts open once they are. You can still like people.',
  quote: 'Quote something they wrote (optional)',
  note: 'Add a note (optional)',
  notePlaceholder: 'What made you stop and look?',
  /** @type {(pledge: Money | null, usesTestCredits: boolean) => string} */
  pledge(pledge, usesTestCredits) {
    if (!pledge) return 'This uses test credits, for which we give nothing.';
    const rest = usesTestCredits ? ' The rest is test credits.' : '';
    return `Once it’s answered, we give the charity ${formatMoney(pledge)}.${rest}`;
  },
  terms: {
    declined: 'A declined gift is not refunded, but still counts.',
    unanswered: `An unanswered gift is refunded after ${GIFT_LIFETIME_DAYS} days.`,
    tax: 'Purchases are not tax-deductible donations.',
  },
  send: (/** @type {GiftTypeId} */ id, /** @type {number} */ cost) =>
    `Send ${giftNames[id].one} · ${credits(cost)}`,
  getCredits: (/** @type {GiftTypeId} */ id) => `Get credits for the ${giftNames[id].one}`,
  offline: 'Gifts need a connection. Yours stays as it is until you’re back.',
  checking: (/** @type {GiftTypeId} */ id) => `Checking on your ${giftNames[id].one}`,
  checkingMessage:
    'We don’t know yet whether it was sent, and will find out as soon as we reach the server. If it was, you’ll see it under Sent. You won’t be charged twice.',
  notSent: 'Your gift wasn’t sent, and no credits were spent. You can send it now.',
  wasSent: (/** @type {GiftTypeId} */ id) => `Your ${giftNames[id].one} was sent`,
  outcome(/** @type {Gift} */ { status, withdrawnFor, charity }, /** @type {string} */ name) {
    if (withdrawnFor) return giftsStrings.withdrawnFor[withdrawnFor];
    if (status === 'accepted') return `${inSentence(name)} accepted it. Your chat is in Matches.`;
    if (status === 'declined') return `It was declined. It still counts toward ${charity.name}.`;
    return status === 'expired' ? 'It wasn’t answered, so your credits are back.' : undefined;
  },
  sent: (/** @type {GiftTypeId} */ id) => `Your ${giftNames[id].one} is on its way`,
  sentTo: (/** @type {string} */ name) =>
    `${inSentence(name)} has ${GIFT_LIFETIME_DAYS} days to answer.`,
  /** @type {(refusal: ErrorBody, name: string) => { title: string, message: string }} */
  refusal({ code, message, retryAfterSeconds = 0 }, name) {
    const [them, left] = [inSentence(name), wait(retryAfterSeconds)];
    switch (code) {
      case 'gift_pending':
        return {
          title: message,
          message: `${them} hasn’t answered yet. If they don’t within ${left}, your credits come back.`,
        };
      case 'gift_declined':
        return {
          title: 'Your last gift wasn’t accepted',
          message: `You can send ${them} another in ${left}.`,
        };
      case 'gift_limit':
        return {
          title: `You’ve sent ${MAX_GIFTS_PER_DAY} gifts in 24 hours`,
          message: `You can send the next in ${left}. Liking people is free meanwhile.`,
        };
      case 'gift_verified_only':
        return {
          title: `${them} takes gifts from verified members only`,
          message: 'Verifying is free and takes a short selfie. You can also just like them.',
        };
      case 'not_found':
        return { title: `${them} isn’t taking gifts right now`, message: 'No credits were spent.' };
      default:
        return { title: 'You can’t send this gift right now', message };
    }
  },
  getVerified: 'Get verified',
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
  /** @type {(pledge: Money | null, isWaiting: boolean) => string} */
  countsToward(pledge, isWaiting) {
    if (!pledge) return 'Counts toward';
    const amount = formatMoney(pledge);
    return isWaiting ? `Accept or decline, and we give ${amount} to` : `Raised ${amount} for`;
  },
  sentYou: (/** @type {GiftTypeId} */ id) => `Sent you a ${giftNames[id].one}`,
  about: (/** @type {string} */ name) => `About ${name}`,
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
    `They’ll see that it was declined, with a kind word if you choose one. It still counts toward ${charity}.`,
  declineReason: 'A word to go with it',
  noReason: 'Send no message',
  declined: 'Gift declined',
  inQuotes: (/** @type {string} */ text) => `“${text}”`,
  inReplyTo: (/** @type {string} */ cause) => `In reply to · ${cause}`,
  gonePerson: 'No longer available',
  giftFor: (/** @type {GiftTypeId} */ id, /** @type {string} */ charity) =>
    `${giftNames[id].title} · ${charity}`,
  /** @type {Record<Gift['status'], string>} */
  statuses: withFallback(
    { sent: 'Waiting', accepted: 'Accepted', declined: 'Declined', expired: 'Expired' },
    'Sent',
  ),
  withdrawn: 'Withdrawn',
  /** @type {Record<NonNullable<Gift['withdrawnFor']>, string>} */
  withdrawnFor: withFallback(
    {
      block: 'You blocked them before they answered. It isn’t refunded, and still counts.',
      store_refund: 'The store refunded the credits that paid for it.',
    },
    'It ended before it was answered.',
  ),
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
