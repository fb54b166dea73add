import { dateNoticeText } from './dates';
import { commonStrings } from './common';
import { giftNames } from './gifts';
import { paidSentence } from './giftWay';
import { inSentence } from './inSentence';
import { AWAY_DAYS, moderationWords } from '../rules';

/** @import { Notice } from '../rules' */

/**
 * Each kind's icon and sentence. `who` has been through `inSentence`, and is "Someone" once
 * that person is gone.
 * @type {{ [Kind in Notice['kind']]?: {
 *   icon: import('../../components/basics/Icon').IconName,
 *   text: (notice: Extract<Notice, { kind: Kind }>, who: string) => string,
 * } }}
 */
const noticeWords = {
  match: {
    icon: 'heart-outline',
    text: ({ origin }, who) =>
      origin === 'gift' ? `${who} accepted your gift.` : `You matched with ${who}.`,
  },
  reply_reminder: {
    icon: 'chatbubble-outline',
    text: (_, who) => `${who} is waiting to hear from you.`,
  },
  farewell: {
    icon: 'leaf-outline',
    text: ({ sentence }, who) => `${who} ended your chat: “${sentence}”`,
  },

  away_soon: {
    icon: 'moon-outline',
    text: () =>
      `Profiles are hidden after ${AWAY_DAYS.hidden} days away. Opening the app brings yours back.`,
  },
  someone_new: { icon: 'compass-outline', text: () => 'Someone new nearby fits your filters.' },

  gift: { icon: 'gift-outline', text: (_, who) => `${who} sent you a gift.` },
  gift_expiring: {
    icon: 'hourglass-outline',
    text: ({ isCurrent }, who) =>
      isCurrent ? `${who}’s gift expires within a day.` : `${who}’s gift was about to expire.`,
  },
  gift_refunded: {
    icon: 'sparkles-outline',
    text: ({ credits, person }, who) =>
      `Your gift${person ? ` to ${who}` : ''} wasn’t answered, so your ${commonStrings.credits(credits)} are back.`,
  },
  payout: {
    icon: 'receipt-outline',
    text(notice) {
      const { one } = giftNames[notice.giftTypeId];
      return `${paidSentence(notice.isSender ? `Your ${one}` : `The ${one} you received`, notice)} See the receipt.`;
    },
  },

  date: { icon: 'calendar-outline', text: ({ event }, who) => dateNoticeText[event](who) },
  warning: { icon: 'warning-outline', text: moderationWords.warning },
  removal: { icon: 'shield-outline', text: moderationWords.removal },
  restored: { icon: 'shield-checkmark-outline', text: moderationWords.restored },
  appeal_refused: { icon: 'shield-outline', text: moderationWords.appeal_refused },
  report_outcome: { icon: 'flag-outline', text: moderationWords.report_outcome },
  scam_warning: { icon: 'warning-outline', text: moderationWords.scam_warning },

  video_failed: {
    icon: 'videocam-off-outline',
    text: ({ review }) =>
      `Your ${review === 'video' ? 'video' : 'selfie'} couldn’t be prepared for review. Please send another.`,
  },

  review: {
    icon: 'shield-checkmark-outline',
    text: ({ review, approved }) => `Your ${review} was ${approved ? 'approved' : 'not approved'}.`,
  },
};

/**
 * A kind that this version does not know is told in the server's own words.
 * @param {Notice} notice
 */
export function describeNotice(notice) {
  const words = noticeWords[notice.kind];
  const who = notice.person ? inSentence(notice.person.displayName) : 'Someone';
  return {
    icon: words?.icon ?? 'notifications-outline',
    text: words?.text(/** @type {never} */ (notice), who) ?? notice.title,
  };
}

export const noticesStrings = {
  many: (/** @type {number} */ count) => `You have ${count} new notices. Tap the bell in Matches.`,
  newSince: (/** @type {string} */ when) => `New · ${when}`,
  emptyTitle: 'Nothing yet',
  empty: 'News of your matches, gifts and dates is kept here for 90 days.',
  settings: 'Notification settings',
  /** @type {Record<import('../rules').NotificationSwitch, string>} */
  switches: {
    gifts: 'Gifts',
    matches: 'Matches',
    messages: 'Messages',
    reminders: 'Reminders',
    dates: 'Dates',
    payouts: 'Payments to charities',
    nearby: 'Someone new nearby',
    reviews: 'Review results',
    mail: 'E-mail me what I miss',
  },
  mailHint: 'At most one an hour, with no names or messages.',
};
