import { CODE_MINUTES } from '../rules';

export const welcomeStrings = {
  headline: 'Start with something kind',
  pitch: 'Meet people who share your causes. Say hello with a gift that counts toward a charity.',
  email: 'E-mail address',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Continue with e-mail',
  continueWith: { apple: 'Continue with Apple', google: 'Continue with Google' },
  popupBlocked:
    'Your browser blocked the sign-in window. Allow pop-ups for this site and try again.',
  providerFailed: 'That sign-in didn’t go through. Try again, or continue with e-mail.',
  codeTitle: 'Check your e-mail',
  codeSent: (/** @type {string} */ email) =>
    `We sent a code to ${email}. It works for ${CODE_MINUTES} minutes.`,
  earlierCode: (/** @type {string} */ email) =>
    `We sent no new code. One that went to ${email} in the last ${CODE_MINUTES} minutes still works.`,
  code: 'Sign-in code',
  codeMissing: 'Enter the whole code from the e-mail.',
  confirm: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another address',
  ended: {
    blocked:
      'This account has been suspended or blocked by a moderator. Sign in to see why, and to appeal.',
    expired: 'Your sign-in has expired. Sign in again to pick up where you left off.',
  },
  contactSupport: 'Contact support',
  legal: {
    accept: 'By continuing you accept the ',
    terms: 'Terms',
    and: ' and ',
    communityRules: 'Community Rules',
    see: '. See how we use your data in the ',
    privacy: 'Privacy Policy',
    end: '.',
  },
  demo: {
    title: 'This is a demo. Look around with no account:',
    member: 'Sample member',
    moderator: 'Moderator',
    code: (/** @type {string} */ code) => `The demo sends no mail. Your code is ${code}.`,
    useCode: 'Use this code',
  },
};
