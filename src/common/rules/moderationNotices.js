// What members are told of moderation. The app and the mail use the same words.

const PART_NAMES = Object.freeze({
  photo: 'a photo',
  video: 'your video',
  displayName: 'your name',
  bio: 'your bio',
  details: 'your work and cause lines',
  giftNotes: 'a gift note',
  discover: 'your place in Discover',
  account: 'your account',
});

/** @typedef {keyof typeof PART_NAMES} RestrictedPart */

export const RESTRICTED_PARTS = /** @type {RestrictedPart[]} */ (Object.keys(PART_NAMES));

const ASK_SUPPORT = 'To appeal, choose Contact support in Settings.';
const SIGN_IN_TO_APPEAL = 'To appeal, sign in and tell us why it is wrong.';

/** @param {RestrictedPart[]} parts */
function listParts(parts) {
  const names = parts.map((part) => PART_NAMES[part] ?? 'part of your profile');
  const last = names.pop();
  return names.length ? `${names.join(', ')} and ${last}` : last;
}

/** @param {string} reason */
const because = (reason) => `Reason: ${/[.!?]$/.test(reason) ? reason : `${reason}.`}`;

export const moderationWords = {
  /** @param {{ reason: string }} notice */
  warning: ({ reason }) =>
    `A moderator has warned you. ${because(reason)} If it happens again, your account may be suspended or blocked. ${ASK_SUPPORT}`,

  /** @param {{ parts: RestrictedPart[], reason: string, until?: string }} notice */
  removal({ parts, reason, until }) {
    if (parts.includes('discover')) {
      return `Your profile is out of Discover and new gifts for now. This was automatic. ${reason} Your chats carry on. ${ASK_SUPPORT}`;
    }
    if (!parts.includes('account')) {
      return `A moderator removed ${listParts(parts)}. ${because(reason)} ${ASK_SUPPORT}`;
    }
    const step = until
      ? `suspended your account until ${until.slice(0, 16).replace('T', ' ')} UTC`
      : 'blocked your account';
    return `A moderator ${step}. ${because(reason)} ${SIGN_IN_TO_APPEAL}`;
  },

  /** @param {{ parts: RestrictedPart[] }} notice */
  restored({ parts }) {
    if (parts.includes('account')) return 'You can use your account again, with its chats.';
    if (parts.includes('discover'))
      return 'A moderator has decided the reports about you, and they no longer keep you out of Discover.';
    return parts.length
      ? `We reversed a decision, and put back ${listParts(parts)}.`
      : 'We withdrew a warning that we sent you.';
  },

  /** @param {{ reason: string }} notice */
  appeal_refused: ({ reason }) =>
    `A moderator read your appeal, and the decision stands. ${because(reason)}`,

  /** @param {{ upheld: boolean }} notice */
  report_outcome: ({ upheld }) =>
    upheld
      ? 'A moderator reviewed your report and took action. Thank you. We did not say who reported.'
      : 'A moderator reviewed your report and found no rule broken. We did not say who reported. You can still block the person.',

  /** @param {{ displayName?: string }} notice */
  scam_warning: ({ displayName }) =>
    `We blocked ${displayName ? `\u2068${displayName}\u2069, whom` : 'someone whom'} you chatted with, for fraud. Never send money, gift cards or codes to someone you met here. If you already did, contact your bank now.`,
};
