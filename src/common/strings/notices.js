import { dateNoticeText } from './dates';
import { commonStrings } from './common';
import { giftNames } from './gifts';
import { paidSentence } from './giftWay';
import { inSentence } from './inSentence';
import { AWAY_DAYS, moderationWords } from '../rules';

/** @import { Notice } from '../rules' */

/**
 * Each kind's icon and sentence. `name` is "Someone" once that person is gone.
 * @type {{ [Kind in Notice['kind']]?: {
 *   icon: import('../../components/basics/Icon').IconName,
 *   text: (notice: Extract<Notice, { kind: Kind }>, name: string) => string,
 * } }}
 */
const noticeWords = {
  match: {
    icon: 'heart-outline',
    text: ({ origin }, name) =>
      origin === 'gift' ? `${name} accepted your gift.` : `You matched with ${name}.`,
  },
  reply_reminder: {
    icon: 'chatbubble-outline',
    text: (_, name) => `${name} is waiting to hear from you.`,
  },
  farewell: {
    icon: 'leaf-outline',
    text: ({ sentence }, name) => `${name} ended your chat: “${sentence}”`,
  },

  away_soon: {
    icon: 'moon-outline',
    text: () =>
      `Profiles are hidden after ${AWAY_DAYS.hidden} days away. Opening the app brings yours back.`,
  },
  someone_new: { icon: 'compass-outline', text: () => 'Someone new nearby fits your filters.' },

  gift: { icon: 'gift-outline', text: (_, name) => `${name} sent you a gift.` },
  gift_expiring: {
    icon: 'hourglass-outline',
    text: ({ isCurrent }, name) =>
      isCurrent ? `${name}’s gift expires within a day.` : `${name}’s gift was about to expire.`,
  },
  gift_refunded: {
    icon: 'sparkles-outline',
    text: ({ credits, person }, name) =>
      `Your gift${person ? ` to ${name}` : ''} wasn’t answered, so your ${commonStrings.credits(credits)} are back.`,
  },
  payout: {
    icon: 'receipt-outline',
    text(notice) {
      const { one } = giftNames[notice.giftTypeId];
      return `${paidSentence(notice.isSender ? `Your ${one}` : `The ${one} you received`, notice)} See the receipt.`;
    },
  },

  date: { icon: 'calendar-outline', text: ({ event }, name) => dateNoticeText[event](name) },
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
  const name = notice.person ? inSentence(notice.person.displayName) : 'Someone';
  return {
    icon: words?.icon ?? 'notifications-outline',
    text: words?.text(/** @type {never} */ (notice), name) ?? notice.title,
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
