export const verificationStrings = {
  status: { none: 'Not verified', pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
  titles: {
    none: 'Show that you’re really you',
    pending: 'Your selfie is with a moderator',
    verified: 'You’re verified',
    rejected: 'We couldn’t verify you this time',
  },
  messages: {
    none: 'The badge tells people that your photos are you. Some only look at verified profiles.',
    pending: 'We’ll tell you as soon as it’s reviewed. There’s nothing else to do.',
    verified: 'Your badge shows beside your name, wherever people see you.',
    rejected: 'Your selfie has been erased. You can try again right away.',
  },
  steps: {
    pose: { title: 'Copy a pose', text: 'We pick one at random, and you film a few seconds.' },
    review: { title: 'A person checks it', text: 'A moderator compares it with your photos.' },
    privacy: {
      title: 'It stays private',
      text: 'Only moderators see it, and it’s erased as soon as they decide.',
    },
    erased: { title: 'Your selfie is erased', text: 'Nobody can see it any more.' },
    keeping: {
      title: 'Keeping your badge',
      text: 'New photos are compared before others see them. The badge goes if you change your birth date, or remove every photo that we checked.',
    },
  },
  unknownStatus: 'Update the app to see how your verification stands.',
  needsPhoto: 'Your selfie is compared with your photos, and your profile has none.',
  addPhoto: 'Add a photo',
  start: 'Get verified',
  again: 'Try again',
  yourPose: 'Your pose',
  check: (/** @type {string} */ pose) => `Is your face clear, and can you see the pose? ${pose}.`,
  send: 'Send for review',
  newPose: 'Get a new pose',
};
