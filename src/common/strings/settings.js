export const settingsStrings = {
  signedInAs: (/** @type {string} */ email) => `Signed in as ${email}`,
  notifications: {
    hint: 'Choose what we tell you about.',
    intro:
      'We tell you about these when you haven’t seen them in the app. Safety notices always reach you.',
    off: 'Notifications are off for this app, so you may miss a gift or a message.',
    turnOn: 'Turn on notifications',
  },
  safety: 'Privacy and safety',
  pause: {
    title: 'Pause my profile',
    subtitle: 'Hides you from Discover and new gifts. Your chats stay open.',
  },
  verifiedGifts: {
    title: 'Gifts from verified members only',
    subtitle: 'Anyone can still like you. Gifts that are already waiting stay.',
  },
  display: 'Display',
  miles: 'Show distances in miles',
  pastConnectionsHint: 'Report someone you’re no longer in touch with.',
  help: 'Help and policies',
  links: {
    support: 'Contact support',
    communityRules: 'Community Rules',
    childSafety: 'Child Safety Standards',
    privacy: 'Privacy Policy',
    terms: 'Terms',
  },
  linkFailed: (/** @type {string} */ address) => `No app on this phone can open ${address}.`,
  account: 'Account',
  download: 'Download my data',
  downloadHint: 'A ZIP file of your profile, history, photos and video.',
  signOut: {
    title: 'Sign out?',
    message: 'Unsent messages and anything else not yet saved will be removed from this device.',
  },
  deletion: {
    row: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your profile disappears at once, and your photos, video and messages are erased within 30 days. This cannot be undone.',
    credits: (/** @type {string} */ credits) =>
      `You still have ${credits}, which will be lost and cannot be refunded.`,
    confirm: 'Delete my account',
    cancel: 'Keep my account',
    done: 'Your account has been deleted.',
  },
};

export const changeEmailStrings = {
  current: (/** @type {string} */ email) => `Your account uses ${email}.`,
  lead: 'We’ll send a code to the new address, and tell the old one once it has changed.',
  email: 'New e-mail address',
  sendCode: 'Send a code',
  code: 'Code',
  confirm: 'Change my address',
  done: (/** @type {string} */ email) => `Your address is now ${email}.`,
};
