export const settingsStrings = {
  signedInAs: (/** @type {string} */ email) => `Signed in as ${email}`,
  notifications: {
    title: 'Notifications',
    kinds: {
      gifts: 'New gifts',
      matches: 'New matches',
      messages: 'New messages',
      reviews: 'Video and verification results',
    },
    off: 'Notifications are off for this app, so you may miss a gift or a message.',
    turnOn: 'Turn on notifications',
  },
  safety: 'Privacy and safety',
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
  downloadHint: 'A file of everything that we hold about you.',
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
