export const appealStrings = {
  blockedTitle: 'Your account is blocked',
  suspendedTitle: 'Your account is suspended',
  suspendedUntil: (/** @type {string} */ when) =>
    `You can sign in again on ${when}. Your matches and chats will still be there.`,
  reason: 'The moderator’s reason',
  intro:
    'If you think this is wrong, you can appeal once. A different moderator reads it, where there is one.',
  textLabel: 'Why is the decision wrong?',
  send: 'Send appeal',
  waiting: 'Your appeal is with our moderators. We will e-mail you their answer.',
  refused: 'A moderator read your appeal, and the decision stands.',
  used: 'This decision has already been appealed.',
  done: 'Done',
  leaveTitle: 'Leave without appealing?',
  leaveMessage: 'What you wrote hasn’t been sent.',

  warningTitle: 'A warning from our moderators',
  warningMessage: 'If it happens again, your account may be suspended or blocked.',
  warningAppeal: 'Think this is wrong? Contact support',
  acknowledge: 'I understand',
};
