import { inSentence } from './inSentence';

export const discoverStrings = {
  like: (/** @type {string} */ name) => `Like ${name}`,
  pass: (/** @type {string} */ name) => `Pass on ${name}`,
  gift: 'Send a gift',
  giftTo: (/** @type {string} */ name) => `Send a gift to ${name}`,
  giftsNeedConnection: 'Gifts need a connection. Likes are sent later.',
  stamps: { like: 'Like', pass: 'Pass' },
  card: {
    nameAndAge: (/** @type {string} */ name, /** @type {number} */ age) =>
      `${inSentence(name)}, ${age}`,
    open: (/** @type {string} */ name) => `View ${name}’s profile`,
    video: (/** @type {string} */ name) => `${inSentence(name)}’s video`,
    play: (/** @type {string} */ name) => `Play ${name}’s video`,
    photo: (/** @type {number} */ place, /** @type {number} */ count) =>
      `Photo ${place} of ${count}`,
    nextPhoto: 'Next photo',
    previousPhoto: 'Previous photo',
    giftWaiting: 'Your gift is waiting',
  },
  undo: (/** @type {string} */ name) => `Undo your pass on ${name}`,
  notSent: {
    like: (name = 'someone') => `Your like for ${inSentence(name)} wasn’t sent.`,
    pass: (name = 'someone') => `Your pass on ${inSentence(name)} wasn’t saved.`,
    undo: (name = 'someone') => `Your pass on ${inSentence(name)} couldn’t be undone.`,
  },
  ourFault: 'Something went wrong on our side.',
  likeLimit: (/** @type {string} */ time) => `No likes left today. More at ${time}.`,
  cardLimit: { title: 'That’s everyone for today', action: 'Go to your matches' },
  empty: {
    title: 'No one new nearby — widen your filters.',
    advice: {
      distance: (/** @type {string} */ distance) => `looking further than ${distance}`,
      ages: (/** @type {number} */ min, /** @type {number} */ max) =>
        `a wider age range than ${min} to ${max}`,
      verified: 'turning off “Verified only”',
    },
    message: (/** @type {string[]} */ advice) => `Try ${advice.join(', or ')}.`,
    widest: {
      title: 'No one new nearby',
      message: 'Your filters are as wide as they go. New people appear here as they join.',
    },
    widen: 'Change filters',
    lookAgain: 'Look again',
    invite: 'Invite a friend',
    invitation: (/** @type {string} */ link) =>
      `Join me on Gift Based Dating, where you meet people who care about the same causes: ${link}`,
    copied: 'Invitation copied. Paste it to a friend.',
    alert: 'Tell me when someone fits',
  },
  offline: {
    title: 'That’s everyone we saved',
    message: 'More people will appear, and your likes will be sent, once you’re back online.',
  },
  paused: { banner: 'You’re paused, so no one new can see you.', resume: 'Resume' },
  filters: {
    title: 'Filters',
    youngest: 'Minimum age',
    oldest: 'Maximum age',
    distance: 'Maximum distance',
    verifiedOnly: 'Verified only',
    verifiedHint: 'People whose live selfie a moderator has matched to their photos.',
    apply: 'Show people',
    reset: 'Reset',
  },
};

export const profileDetailStrings = {
  about: 'About me',
  causes: 'Causes I care about',
  sharedCauses: (/** @type {number} */ count) =>
    `You share ${count} ${count === 1 ? 'cause' : 'causes'}`,
  video: 'In my own words',
  safety: 'Report or block',
  openChat: 'Open chat',
  giftFrom: (/** @type {string} */ name) => `${inSentence(name)} sent you a gift.`,
  acceptGift: 'Accept gift',
  gone: {
    title: 'This profile is no longer available',
    message: 'There are more people to meet in Discover.',
    action: 'Go back',
  },
};

export const matchMomentStrings = {
  title: 'It’s a match',
  likedEachOther: (/** @type {string} */ name) => `You and ${inSentence(name)} liked each other.`,
  sharedCauses: 'You both care about',
  sayHello: 'Say hello',
  keepBrowsing: 'Keep browsing',
  toast: (/** @type {string} */ name) => `It’s a match! ${inSentence(name)} likes you too.`,
  ended: 'This match is no longer available',
};
