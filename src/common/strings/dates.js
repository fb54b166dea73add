import { inSentence } from './inSentence';
import { withFallback } from './withFallback';

/** @import { Card, Notice } from '../rules' */

/** @type {Record<Extract<Notice, { kind: 'date' }>['event'], (who: string) => string>} */
export const dateNoticeText = withFallback(
  {
    proposed: (who) => `${who} proposed a date.`,
    changed: (who) => `${who} proposed another place or time.`,
    agreed: (who) => `${who} accepted. It’s a date.`,
    declined: (who) => `${who} declined the date.`,
    cancelled: (who) => `${who} cancelled the date.`,
    check_in: () => 'How did your date go? Your answers stay private.',
  },
  () => 'There’s news about your date.',
);

export const dateStrings = {
  plan: 'Plan a date',
  suggestion: (/** @type {string} */ name) =>
    `You and ${inSentence(name)} have been talking for a while. Ready to meet?`,
  proposeOne: 'Propose a date',
  notNow: 'Not now',

  status: {
    invited: (/** @type {string} */ name) => `${inSentence(name)} proposed a date`,
    waiting: (/** @type {string} */ name) => `Waiting for ${inSentence(name)} to answer`,
    agreed: () => 'It’s a date',
  },
  details: (/** @type {string} */ name) => `Date with ${inSentence(name)}`,
  hurtfulPlace: 'What they wrote as the place may be hurtful.',
  showPlace: 'Tap to show the place',
  reportPlace: 'Report this place',
  accept: 'Accept',
  acceptSpoken: 'Accept the date',
  otherOptions: 'Other options',
  proposeAnother: 'Propose another',
  change: 'Change the plan',
  addToCalendar: 'Add to calendar',
  share: 'Share with a friend',
  shareHint: 'Who, where and when.',
  copied: 'Copied. Paste it into a message to a friend.',
  /** @type {(person: Card, place: string, when: string) => string} */
  shared: ({ displayName, age, city }, place, when) =>
    [
      'I’m going on a date, and want someone to know.',
      `Who: ${[inSentence(displayName), age, city].filter(Boolean).join(', ')}. We met on Gift Based Dating.`,
      `Where: ${inSentence(place)}`,
      `When: ${when}`,
    ].join('\n'),

  drop: {
    invited: { label: 'Decline', title: 'Decline this date?', done: 'You declined the date.' },
    waiting: { label: 'Withdraw', title: 'Withdraw your proposal?', done: 'Proposal withdrawn.' },
    agreed: {
      label: 'Cancel the date',
      title: 'Cancel this date?',
      done: 'The date is cancelled.',
    },
  },
  dropMessage: (/** @type {string} */ name) =>
    `We’ll let ${inSentence(name)} know. Your chat stays, and either of you can propose another.`,
  keep: 'Keep it',

  form: {
    intro: (/** @type {string} */ name) =>
      `${inSentence(name)} can accept, decline or propose another.`,
    replacesAgreed: 'This replaces the date that you agreed, until it is accepted again.',
    place: 'Where',
    placeHint: 'Somewhere public is best for a first date.',
    placeExample: 'A café, a park, a gallery',
    time: 'When',
    timeHint: 'In your time zone. Each of you sees it in your own.',
    send: 'Propose this date',
    leaveTitle: 'Leave without proposing?',
    leaveMessage: 'Your plan hasn’t been sent.',
  },

  tips: {
    title: 'Safety tips',
    points: /** @type {const} */ ([
      {
        icon: 'people-outline',
        title: 'Meet in public, and stay there',
        text: 'Choose a busy place for the first few times, and not a home or a car.',
      },
      {
        icon: 'share-outline',
        title: 'Tell a friend',
        text: 'Share who, where and when, and agree on a time to check in.',
      },
      {
        icon: 'bus-outline',
        title: 'Get there and back yourself',
        text: 'Keep your phone charged, and your drink and belongings with you.',
      },
      {
        icon: 'cash-outline',
        title: 'Never send money',
        text: 'Whatever the reason given. Report anyone who asks.',
      },
      {
        icon: 'exit-outline',
        title: 'Leave whenever you like',
        text: 'You owe nobody an explanation, and a gift obliges you to nothing.',
      },
    ]),
  },

  checkIn: {
    prompt: 'How did your date go? Only you will see your answers.',
    answer: 'Answer',
    intro: (/** @type {string} */ name, /** @type {string} */ day) =>
      `You had a date planned with ${inSentence(name)} for ${day}. They never learn what you answer.`,
    met: 'Did you meet?',
    feltSafe: 'Did you feel safe?',
    yes: 'Yes',
    no: 'No',
    unanswered: 'Choose Yes or No.',
    send: 'Send',
    safe: {
      title: 'Thank you',
      message: 'If anything felt wrong, you can still tell a moderator.',
    },
    unsafe: {
      title: 'We’re sorry that happened',
      message:
        'Your answers stay private, so a moderator only hears of it if you report it. We never say who reported.',
    },
    report: (/** @type {string} */ name) => `Report ${inSentence(name)}`,
    done: 'Done',
  },
};
