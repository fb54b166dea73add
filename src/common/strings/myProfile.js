export const myProfileStrings = {
  mainPhoto: 'Your main photo',
  edit: 'Edit profile',
  preview: 'See what others see',
  previewNote: 'This is your profile as others see it. They also see how far away you are.',
  previewHidden: 'What is still in review is left out.',
  addDetails:
    'Say what you’re looking for, and why a cause matters to you. It helps the right people choose you.',
  about: 'About me',
  noBio: 'No bio yet. A few lines make it easier for someone to say hello.',
  noPhotos: 'A moderator removed your last photo. Edit your profile to add another.',
  paused: 'Your profile is paused, so nobody new can see you. Resume it in Settings.',
  video: {
    none: { hint: 'Let people hear your voice. It’s free.' },
    in_review: { state: 'In review', hint: 'Others see it once it’s approved.' },
    approved: { state: 'Approved', hint: 'It plays on your profile.' },
    rejected: { state: 'Rejected', hint: 'See why, and try another.' },
  },
  verification: {
    none: { hint: 'Earn the badge with a quick selfie.' },
    pending: { state: 'Pending', hint: 'A moderator will take a look.' },
    verified: { state: 'Verified', hint: 'Your profile wears the badge.' },
    rejected: { state: 'Rejected', hint: 'See why, and try again.' },
  },
  balance: (/** @type {string} */ credits) => `You have ${credits}.`,
  causesHint: 'See what your gifts counted toward.',
};

export const editProfileStrings = {
  photos: 'Photos',
  about: 'About you',
  causes: 'Causes',
  details: 'Details',
  place: 'Location',
  changeCauses: 'Change causes',
  done: 'Done',
  save: 'Save changes',
  saved: 'Profile saved.',
  editedSince: 'Saved, but not what you changed after that. Save again to keep it too.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  badge: {
    title: 'This removes your verified badge',
    pendingTitle: 'This cancels your verification request',
    birthDate: 'Verification is tied to your birth date. You can verify again afterwards.',
    photos:
      'Verification is tied to the photos that you had then, and none of them is left. You can verify again afterwards.',
    confirm: 'Save anyway',
  },
};
