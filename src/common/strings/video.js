import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '../rules';

export const videoStrings = {
  introTitle: 'Let them hear your voice',
  introMessage: 'A short video says what photos can’t. It’s free, and on any subject you like.',
  tips: {
    idea: { title: 'Need an idea?', text: 'Tell the story behind a cause you care about.' },
    length: { title: `Up to ${MAX_VIDEO_SECONDS} seconds`, text: 'Half of that is plenty.' },
    review: { title: 'Reviewed first', text: 'A moderator watches it before anyone else can.' },
  },
  record: 'Record a video',
  recordAnother: 'Record another',
  choose: 'Choose a video',
  chooseAnother: 'Choose another',
  yourVideo: 'Your video',
  status: { in_review: 'In review', approved: 'Approved', rejected: 'Rejected' },
  inReview: 'Only you and our moderators can see it for now. We’ll tell you once it’s reviewed.',
  convertingTitle: 'We have your video',
  convertingMessage:
    'We’re getting it ready to play, which can take a few minutes. You don’t have to wait here.',
  approved: 'It’s on your profile for others to watch.',
  rejectedTitle: 'This one can’t go on your profile',
  rejectedMessage: 'Nobody else can see it. You’re welcome to try another.',
  replaces: 'This replaces your current video, and is reviewed afresh.',
  replacesApproved:
    'Your approved video is deleted as soon as you upload this one. Your profile has no video until this one is approved.',
  replaceApproved: 'Replace my video',
  upload: 'Upload',
  delete: 'Delete video',
  deleteTitle: 'Delete your video?',
  deleteMessage: 'It comes off your profile at once. You can add another at any time.',
  deleteConfirm: 'Delete',
  deleted: 'Your video is deleted.',
  tooLong: (/** @type {number} */ seconds) =>
    `That video is ${seconds} seconds long, and the limit is ${MAX_VIDEO_SECONDS} seconds. Trim it or choose another.`,
  tooLarge: `That video is over ${MAX_VIDEO_BYTES / 2 ** 20} MB. Choose a smaller one.`,
  galleryDenied: 'Allow this app to see your photos and videos, then choose again.',
  pickFailed: 'That video couldn’t be opened. Choose another.',
};

/** For a video and a selfie alike. */
export const draftStrings = {
  preview: 'Preview',
  noPreview: 'This device can’t preview this video, but you can still send it.',
  recordAgain: 'Record again',
  retry: 'Retry',
  upload: 'Upload progress',
  uploading: (/** @type {number} */ percent) => `Uploading, ${percent}%`,
  processing: 'Checking your video.',
  cancel: 'Cancel upload',
  kept: (/** @type {string} */ why) => `${why} Your video is still here.`,
  reason: 'The moderator’s reason',
  leaveTitle: 'Leave without sending?',
  leaveMessage: 'This video hasn’t been sent yet.',
};
