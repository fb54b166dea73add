import { CHAT_NOTICES } from '../chat/noticeKinds.js';
import { DISCOVERY_NOTICES } from '../discovery/noticeKinds.js';
import { DATE_NOTICES } from '../dates/noticeKinds.js';
import { GIFT_NOTICES } from '../gifts/noticeKinds.js';
import { MATCH_NOTICES } from '../matches/noticeKinds.js';
import { MODERATION_NOTICES } from '../moderation/noticeKinds.js';
import { PAYOUT_NOTICES } from '../payouts/noticeKinds.js';
import { REVIEW_NOTICES } from '../videos/noticeKinds.js';

/** Every kind of notice. Each is declared in its feature's noticeKinds.js. */
export const KINDS = {
  ...CHAT_NOTICES,
  ...DISCOVERY_NOTICES,
  ...DATE_NOTICES,
  ...GIFT_NOTICES,
  ...MATCH_NOTICES,
  ...MODERATION_NOTICES,
  ...PAYOUT_NOTICES,
  ...REVIEW_NOTICES,
};

/** @typedef {keyof typeof KINDS} StoredKind */
