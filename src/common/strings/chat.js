import { concernAbout } from '../rules';
import { giftNames } from './gifts';
import { inSentence } from './inSentence';

/** @import { GiftTypeId } from '../rules' */

export const matchesStrings = {
  emptyTitle: 'No matches yet',
  empty: 'Send a gift to get a conversation going.',
  mine: (/** @type {string} */ body) => `You: ${body}`,
  draft: (/** @type {string} */ text) => `Draft: ${text}`,
  sending: (/** @type {string} */ body) => `Sending: ${body}`,
  failed: (/** @type {string} */ body) => `Not sent: ${body}`,
  newByLike: 'You liked each other. Say hello.',
  newByGift: (/** @type {GiftTypeId} */ id) => `It began with a ${giftNames[id].one}. Say hello.`,
  unread: (/** @type {number} */ count) => `${count} unread`,
  new: 'New',
  /** @type {Record<'mine' | 'theirs' | 'quiet', (count: number) => string>} */
  turns: {
    mine: (count) => `Your turn (${count})`,
    theirs: (count) => `Their turn (${count})`,
    quiet: () => 'Gone quiet',
  },
};

export const chatStrings = {
  menu: 'Chat options',
  messages: 'Messages',
  giftFromMe: (/** @type {GiftTypeId} */ id) => `You sent a ${giftNames[id].one}`,
  giftFrom: (/** @type {string} */ name, /** @type {GiftTypeId} */ id) =>
    `${inSentence(name)} sent you a ${giftNames[id].one}`,
  liked: 'You liked each other',
  me: 'You',
  said: (/** @type {string} */ name, /** @type {string} */ body) => `${inSentence(name)}: ${body}`,
  status: { sending: 'sending', sent: 'Sent', read: 'Read' },
  notSent: (/** @type {string} */ reason) => `Not sent. ${reason}`,
  discard: 'Delete',
  earlier: 'Load earlier messages',
  earlierFailed: (/** @type {string} */ reason) => `Earlier messages didn’t load. ${reason}`,
  toLatest: 'Go to the latest message',
  input: 'Message',
  placeholder: 'Write a message',
  send: 'Send',
  areYouSure: 'Are you sure?',
  concerns: {
    abuse: 'This could hurt the person who reads it. They can report it to a moderator.',
    money: 'Asking for money is against our rules. They’ll see a warning beside this message.',
  },
  editMessage: 'Edit message',
  sendAnyway: 'Send anyway',
  folded: 'This message may be hurtful.',
  show: 'Show',
  reportMessage: 'Report this message',
  moneyWarning:
    'Never send money, gift cards or crypto to someone you met here, whatever the reason.',
  openersTitle: 'Not sure how to start?',
  openers: {
    thanks: (/** @type {GiftTypeId} */ id) =>
      `Thank you for the ${giftNames[id].one}! What made you pick it?`,
    glad: (/** @type {GiftTypeId} */ id) =>
      `I’m glad the ${giftNames[id].one} found a home. How’s your week going?`,
    whyCharity: (/** @type {string} */ charity) => `What drew you to ${charity}?`,
    knewCharity: (/** @type {string} */ charity) => `Had you come across ${charity} before?`,
    causeNote: (/** @type {string} */ note) =>
      `I’d love to hear more about this: “${inSentence(note)}”`,
    favouriteCharity: (/** @type {string} */ charity) =>
      `How did ${charity} become your favourite?`,
    work: (/** @type {string} */ work) =>
      `Your profile says “${inSentence(work)}”. How did you get into that?`,
    sharedCause: (/** @type {string} */ cause) =>
      `We both picked ${cause}. How did it start for you?`,
    theirCause: (/** @type {string} */ cause) => `I saw you picked ${cause}. What’s the story?`,
    general: [
      'If you had a free Saturday to give to any cause, where would you be?',
      'What’s the kindest thing a stranger has done for you?',
    ],
  },
  unmatch: 'Unmatch',
  unmatchHint: 'Ends this chat for both of you.',
  unmatchTitle: (/** @type {string} */ name) => `Unmatch ${name}?`,
  unmatchMessage:
    'The chat disappears for both of you, and you won’t see each other again. You can leave a kind word.',
  unmatchLabels: {
    choice: 'A last word',
    none: 'Say nothing',
    confirm: 'Unmatch',
    done: 'Unmatched',
  },
  endedTitle: 'This chat has ended',
  endedMessage:
    'If something was wrong, you can still report it from Past connections in Settings.',
  backToMatches: 'Back to Matches',
};

/** @param {string} body the other person's, for a preview or a screen reader */
export const unlessAbusive = (body) => (concernAbout(body) === 'abuse' ? chatStrings.folded : body);
