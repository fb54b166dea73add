import { REPORTABLE_DAYS } from '../rules';
import { commonStrings } from './common';
import { withFallback } from './withFallback';

/** @import { ReportReason } from '../rules' */

export const safetyStrings = {
  thisPerson: 'this person',
  report: 'Report',
  reportHint: 'Tell a moderator. They won’t know it was you.',
  block: 'Block',
  blockHint: 'You won’t see each other again.',
  blockTitle: (/** @type {string} */ name) => `Block ${name}?`,
  blockMessage:
    'You won’t see each other anywhere in the app, and any chat between you ends. We don’t tell them.',
  forfeit: (/** @type {number} */ credits) =>
    credits
      ? `Your gift to them is still waiting. Blocking gives it up: its ${commonStrings.credits(credits)} count toward its charity and don’t come back.`
      : '',
  anyForfeit: 'If a gift from you is waiting, its credits don’t come back.',
  blocked: (/** @type {string} */ name) => `You blocked ${name}.`,

  reportTitle: (/** @type {string} */ name) => `Report ${name}`,
  reportIntro: 'A moderator reads every report. We never tell anyone who reported them.',
  reasonQuestion: 'What’s wrong?',
  reasonMissing: 'Choose what’s wrong.',
  /** @type {Record<ReportReason, { title: string, hint: string }>} */
  reasons: withFallback(
    {
      abuse: { title: 'Abuse or harassment', hint: 'Threats, hate or unwanted sexual content' },
      child_safety: {
        title: 'A child is at risk',
        hint: 'Sexual content, grooming or harm involving a child',
      },
      fake: { title: 'Fake profile', hint: 'Someone else’s photos, or not who they say' },
      spam: { title: 'Spam or scam', hint: 'Selling something, or asking for money' },
      underage: { title: 'Under 18', hint: 'They look or say they are underage' },
      other: { title: 'Something else', hint: 'Here or in person' },
    },
    { title: 'Another reason', hint: '' },
  ),
  details: 'What happened? (optional)',
  detailsHint: 'Their profile as it is now, your chat and any gift note go with the report.',
  pointAt: 'Which messages? (optional)',
  emergency: 'If you are in danger right now, call your local emergency number.',
  sendReport: 'Send report',
  leaveTitle: 'Leave without reporting?',
  leaveMessage: 'What you wrote hasn’t been sent.',
  thanksTitle: 'Thank you for telling us',
  thanksMessage:
    'We’re sorry this happened. A moderator will look into it, and we’ll tell you when they have.',
  blockToo: (/** @type {string} */ name) => `Block ${name} too`,
  done: 'Done',

  blockedIntro: 'You and these people can’t see or contact each other. They weren’t told.',
  blockedOn: (/** @type {string} */ date) => `Blocked ${date}`,
  noBlocksTitle: 'You haven’t blocked anyone',
  noBlocksMessage: 'You can block someone from their profile, their gift or your chat.',
  unblock: 'Unblock',
  unblockTitle: (/** @type {string} */ name) => `Unblock ${name}?`,
  unblockMessage: 'You may see each other again.',
  unblockPastMatch:
    'They leave this list, and nothing else changes: your chat stays ended, and people who were matched don’t see each other again.',
  unblocked: (/** @type {string} */ name) => `You unblocked ${name}.`,

  pastIntro: `You can report anyone you matched with, exchanged a gift with or saw in Discover for ${REPORTABLE_DAYS} days, even if they have unmatched you or left.`,
  connections: withFallback(
    {
      match: 'Match',
      gift: 'Sent you a gift',
      gift_sent: 'You sent a gift',
      seen: 'Seen',
    },
    'In touch',
  ),
  noPastTitle: 'No past connections',
};
