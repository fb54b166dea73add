import { COMMUNITY_RULE_IDS, MAX_QUEUE_COUNT } from '../rules';
import { inSentence } from './inSentence';
import { withFallback } from './withFallback';

/** @import { CommunityRule, ModerationQueue } from '../rules' */

/** @typedef {{ displayName: string } | null} Named */

const NO_PROFILE = 'No profile';
const nameOf = (/** @type {Named} */ member) => inSentence(member?.displayName ?? NO_PROFILE);
const counted = (/** @type {number} */ count, /** @type {string} */ noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** @type {(table: Record<string, string>, fallback: string) => Record<string, string>} */
const labels = withFallback;

/** @type {Record<CommunityRule, string>} */
const rules = {
  abuse: 'Abuse or harassment',
  fake: 'Fake profile',
  scam: 'Spam or scam',
  underage: 'Under 18',
  sexual: 'Sexual or violent content',
  children: 'Danger to a child',
  other: 'Disrespect for other members',
};

/** @param {string} reason picked from a list, or typed */
export const ruleNamed = (reason) => COMMUNITY_RULE_IDS.find((rule) => rules[rule] === reason);

const tabs = {
  verifications: 'Verifications',
  videos: 'Videos',
  reports: 'Reports',
  flags: 'Flags',
  appeals: 'Appeals',
  photos: 'Photos',
  members: 'Members',
  overview: 'Overview',
};

const byRule = (/** @type {string} */ note) => ({ note, common: Object.values(rules) });
const MEMBER_READS = 'The member will read this.';
const blockReasons = byRule(
  `Choosing a reason signs them out and hides them everywhere. ${MEMBER_READS} Never name who reported.`,
);
const mistakes = ['It was a mistake.', 'There is new information.'];

const goneBecause = labels(
  {
    approved: 'already approved by another moderator',
    rejected: 'already rejected by another moderator',
    upheld: 'already upheld',
    dismissed: 'already dismissed',
    blocked: 'already blocked',
    withdrawn: 'withdrawn or replaced',
    reassigned: 'now with another moderator',
  },
  'already decided',
);

export const moderationStrings = {
  title: 'Queue',
  tabs,
  /** @type {(tab: keyof typeof tabs, count?: number) => string} */
  tabWithCount: (tab, count) =>
    count ? `${tabs[tab]} ${count}${count < MAX_QUEUE_COUNT ? '' : '+'}` : tabs[tab],
  /** @type {Record<ModerationQueue, string>} */
  empty: {
    verifications: 'No verifications waiting',
    videos: 'No videos waiting',
    reports: 'No reports waiting',
    flags: 'No flags waiting',
    appeals: 'No appeals waiting',
  },
  emptyMessage: 'New ones appear here on their own.',
  noneForYou: 'Nothing here for you',
  withOthers: 'The rest are with other moderators, or you skipped them.',
  takeBack: 'Take back what I skipped',
  idleTitle: 'Still there?',
  idleMessage: 'Your items went back to the team while you were away.',
  resume: 'Carry on',
  goTo: (/** @type {string} */ queue) => `Go to ${queue}`,
  createProfile: 'Create a dating profile',

  noProfile: NO_PROFILE,
  nameAndAge: (/** @type {string} */ name, /** @type {number} */ age) =>
    `${inSentence(name)}, ${age}`,
  accountStatus: labels({ blocked: 'Account blocked', deleted: 'Account deleted' }, ''),
  suspendedUntil: (/** @type {string} */ date) => `Suspended until ${date}`,
  restricted: 'Out of Discover until you decide',
  item: 'Item to review',
  poseAskedFor: 'Pose asked for',
  selfie: 'Selfie video',
  video: 'Profile video',
  videoLength: (/** @type {string} */ length) => `Profile video, ${length}`,
  photos: 'Profile photos',
  photo: (/** @type {number} */ number) => `Photo ${number}`,
  noPhotos: 'No photos',
  reveal: 'Likely explicit. Unblur',
  bio: 'Bio',
  details: 'Work and cause lines',

  caseSummary: (/** @type {number} */ reports, /** @type {number} */ flags) =>
    [reports && counted(reports, 'open report'), flags && counted(flags, 'flag')]
      .filter(Boolean)
      .join(' and '),
  moreReports: (/** @type {number} */ count) => `Read the other ${counted(count, 'report')}`,
  giftNote: 'Gift note',
  datePlaces: 'Places proposed for a date',
  messages: (/** @type {number} */ shown, /** @type {number} */ all) =>
    shown < all ? `${shown} of ${all} messages, oldest first` : 'Messages, oldest first',
  allMessages: (/** @type {number} */ count) => `Show all ${count} messages`,
  reporter: 'Reporter',
  pointedAt: 'Reported message',
  changedSince: 'On the profile when it was reported, and since changed',
  decidedReports: (/** @type {number} */ count) =>
    count ? `Reports decided before (${count})` : 'No report about them was decided before',
  outcomes: labels({ open: 'Open', upheld: 'Upheld', dismissed: 'Dismissed' }, 'Decided'),
  flagKinds: labels(
    {
      underage: 'Gave a birth date under 18',
      explicit_photo: 'A photo is likely explicit, and is held',
      banned_photo: 'A photo looks like one that was removed or blocked, and is held',
      duplicate_photo: 'A photo is also on another account',
      uncompared_photo: 'A new photo waits to be compared with the verified ones',
    },
    'Flagged',
  ),
  flagFields: labels({ displayName: 'Name', bio: 'Bio', giftNote: 'Gift note' }, 'Profile'),
  flagCategories: labels(
    {
      abuse: 'may be abuse',
      hate: 'may be hate',
      sexual: 'may be a sexual demand',
      solicitation: 'may be solicitation',
      money: 'may be asking for money',
      contact: 'may lead out of the app',
    },
    'may break a rule',
  ),
  otherAccount: 'See the other account',
  profileNow: 'Profile now',
  remove: 'Remove',
  removePhoto: (/** @type {number} */ number) => `Remove photo ${number}`,
  removePart: {
    displayName: 'Remove name',
    bio: 'Remove bio',
    details: 'Remove work and cause lines',
    giftNotes: 'Remove flagged gift notes',
    video: 'Remove video',
  },
  rules,
  ruleBroken: 'Rule broken',
  theyWillRead: (/** @type {string} */ rule) => `If you uphold it, they will read: “${rule}”.`,

  theirAppeal: 'Their appeal',
  sanctions: labels({ block: 'Blocked', suspension: 'Suspended', warning: 'Warned' }, 'Restricted'),
  appealVerdicts: withFallback(
    /** @type {Record<string, { lift: string, keep: string }>} */ ({
      block: { lift: 'Lift the block', keep: 'Keep the block' },
      suspension: { lift: 'Lift the suspension', keep: 'Keep the suspension' },
    }),
    { lift: 'Lift it', keep: 'Keep it' },
  ),

  approve: 'Approve',
  reject: 'Reject',
  /** @type {(hasReports: boolean, marked: number) => string} */
  uphold(hasReports, marked) {
    if (hasReports) return marked ? `Uphold and remove ${marked}` : 'Uphold and warn';
    return marked ? `Remove ${marked}` : 'Warn';
  },
  dismiss: 'Dismiss',
  keepAll: 'Keep it all',
  block: 'Block account',
  skip: 'Skip',
  play: 'Play or pause',
  scroll: 'Scroll',
  nextTab: 'Next tab',
  nextRule: 'Next rule',
  member: 'Member page',
  write: 'Write another reason',
  rejectTitle: 'Why reject it?',
  dismissTitle: 'Why dismiss it?',
  keepTitle: 'Why does it stand?',
  blockTitle: (/** @type {string} */ name) => `Block ${name}’s account?`,
  ownReason: 'Another reason',
  reasons: {
    verifications: {
      note: MEMBER_READS,
      common: [
        'The pose doesn’t match the one asked for.',
        'The face isn’t clearly visible.',
        'The selfie doesn’t match the profile photos.',
        'The selfie doesn’t look live.',
      ],
    },
    videos: {
      note: MEMBER_READS,
      common: [
        'It shows nudity or sexual content.',
        'It contains hate, threats or violence.',
        'It advertises something or shares contact details.',
        'It shows a child on their own.',
        'It is blank or can’t be played.',
      ],
    },
    reports: {
      note: 'Everything stays on the profile, and held photos are shown. The reason goes in the log only.',
      common: ['No rule was broken.', 'There isn’t enough evidence.', 'It was already dealt with.'],
    },
    appeals: {
      note: MEMBER_READS,
      common: ['The evidence shows that the rule was broken.', 'The appeal gives nothing new.'],
    },
    block: blockReasons,
  },

  /** @type {(member: Named, outcome: string) => string} */
  gone: (member, outcome) => `${nameOf(member)}: ${goneBecause[outcome]}, so we’ve moved on.`,
  broughtBack: (/** @type {Named} */ member) =>
    `${nameOf(member)}: not saved, and back in the queue.`,
  notSaved: (/** @type {string} */ why) => `Your last decision on this wasn’t saved. ${why}`,

  searchLabel: 'Name, e-mail address or id',
  searchHint: 'Every look-up is logged.',
  search: 'Search',
  nobodyFound: 'Nobody found',
  nobodyFoundMessage: 'Try the first letters of their name, or their whole address.',
  moderator: 'Moderator',
  joined: (/** @type {string} */ date) => `Joined ${date}`,
  inForce: labels(
    { block: 'Blocked', suspension: 'Suspended', warning: 'Warning not yet read' },
    'Restricted',
  ),
  history: 'History',
  noHistory: 'No decisions yet.',
  reversed: 'Reversed',
  reportsAbout: 'Reports',
  noReports: 'Nobody has reported them.',
  showMore: 'Show more',
  sameMailbox: 'On the same mailbox',
  samePhotos: 'With the same photos',
  noOtherAccounts: 'No other account.',
  howLong: 'For how long',
  days: (/** @type {number} */ count) => counted(count, 'day'),
  steps: {
    warn: {
      label: 'Warn',
      title: (/** @type {string} */ name) => `Warn ${name}?`,
      reasons: byRule(`${MEMBER_READS} They must acknowledge it.`),
      done: 'Warning sent.',
    },
    suspend: {
      label: 'Suspend',
      title: (/** @type {string} */ name) => `Suspend ${name}?`,
      reasons: byRule(`They are signed out until it ends, and keep their chats. ${MEMBER_READS}`),
      done: 'Account suspended.',
    },
    block: {
      label: 'Block account',
      title: (/** @type {string} */ name) => `Block ${name}’s account?`,
      reasons: blockReasons,
      done: 'Account blocked.',
    },
    unblock: {
      label: 'Restore account',
      title: (/** @type {string} */ name) => `Restore ${name}’s account?`,
      reasons: { note: 'They can sign in again, and their chats come back.', common: mistakes },
      done: 'Account restored.',
    },
    remove: {
      label: 'Remove',
      title: () => 'Which rule does it break?',
      reasons: byRule('The member is told what was removed, and the rule.'),
      done: 'Removed.',
    },
    reverse: {
      label: 'Reverse',
      title: (/** @type {string} */ action) => `Reverse “${action}”?`,
      reasons: {
        note: 'What was taken comes back, and what was dismissed is reopened. If an approval is taken back, the member will read this.',
        common: mistakes,
      },
      done: 'Decision reversed.',
    },
  },
};
