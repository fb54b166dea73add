import { inSentence } from './inSentence';

/** @import { ModerationQueue } from '../rules' */

export const moderationStrings = {
  title: 'Queue',
  /** @type {Record<ModerationQueue, string>} */
  queues: { verifications: 'Verifications', videos: 'Videos', reports: 'Reports' },
  /** @type {Record<ModerationQueue, string>} */
  empty: {
    verifications: 'No verifications waiting',
    videos: 'No videos waiting',
    reports: 'No reports waiting',
  },
  emptyMessage: 'New ones appear here on their own.',
  goTo: (/** @type {string} */ queue) => `Go to ${queue}`,
  createProfile: 'Create a dating profile',

  erased: 'Erased account',
  nameAndAge: (/** @type {string} */ name, /** @type {number} */ age) =>
    `${inSentence(name)}, ${age}`,
  sent: (/** @type {string} */ day, /** @type {string} */ time) => `${day}, ${time}`,
  accountStatus: { blocked: 'Account blocked', deleted: 'Account deleted' },
  item: 'Item to review',
  poseAskedFor: 'Pose asked for',
  selfie: 'Selfie video',
  video: 'Profile video',
  videoLength: (/** @type {string} */ length) => `Profile video, ${length}`,
  photos: 'Profile photos',
  photo: (/** @type {number} */ number) => `Photo ${number}`,
  noPhotos: 'No photos',
  bio: 'Bio',

  reportedFor: 'Reported for',
  giftNote: 'Gift note',
  messages: 'Messages, oldest first',
  reporter: 'Reporter',
  noEvidence: 'No messages or gift note came with this report.',
  earlierReports: (/** @type {number} */ count) =>
    count ? `Earlier reports (${count})` : 'No earlier reports',
  outcomes: { open: 'Open', upheld: 'Upheld', dismissed: 'Dismissed' },
  removalHint: 'Approve upholds the report and removes whatever you mark. Reject dismisses it.',
  remove: 'Remove',
  removePhoto: (/** @type {number} */ number) => `Remove photo ${number}`,
  removeBio: 'Remove bio',
  removeVideo: 'Remove video',

  approve: 'Approve',
  approveAndRemove: (/** @type {number} */ count) => `Approve and remove ${count}`,
  reject: 'Reject',
  block: 'Block account',
  skip: 'Skip',
  play: 'Play or pause',
  scroll: 'Scroll',
  nextQueue: 'Next tab',
  write: 'Write another reason',
  rejectTitle: 'Why reject it?',
  blockTitle: (/** @type {string} */ name) => `Block ${name}’s account?`,
  ownReason: 'Another reason',
  /** @type {Record<ModerationQueue | 'block', { note: string, common: string[] }>} */
  reasons: {
    verifications: {
      note: 'The member will read this.',
      common: [
        'The pose doesn’t match the one asked for.',
        'The face isn’t clearly visible.',
        'The selfie doesn’t match the profile photos.',
        'The selfie doesn’t look live.',
      ],
    },
    videos: {
      note: 'The member will read this.',
      common: [
        'It shows nudity or sexual content.',
        'It contains hate, threats or violence.',
        'It advertises something or shares contact details.',
        'It shows a child on their own.',
        'It is blank or can’t be played.',
      ],
    },
    reports: {
      note: 'This dismisses the report. The reason goes in the decision log only.',
      common: ['No rule was broken.', 'There isn’t enough evidence.', 'It was already dealt with.'],
    },
    block: {
      note: 'Choosing a reason signs them out and hides them everywhere. Only the operator can undo it.',
      common: [
        'Abuse or harassment',
        'Fake profile',
        'Spam or scam',
        'Under 18',
        'Sexual or violent content',
      ],
    },
  },

  decidedElsewhere: (/** @type {string} */ name) =>
    `${inSentence(name)}: already decided, so we’ve moved on.`,
  withdrawn: (/** @type {string} */ name) =>
    `${inSentence(name)}: withdrawn or replaced, so we’ve moved on.`,
  broughtBack: (/** @type {string} */ name) =>
    `${inSentence(name)}: not saved, and back in the queue.`,
  notSaved: (/** @type {string} */ why) => `Your last decision on this wasn’t saved. ${why}`,
};
