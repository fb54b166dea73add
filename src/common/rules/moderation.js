import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

/** @import { Flag, Removal } from './apiTypes.js' */
/** @import { ReportReason } from './safety.js' */

export const MODERATION_QUEUES = /** @type {const} */ ([
  'verifications',
  'videos',
  'reports',
  'flags',
  'appeals',
]);

/** @typedef {(typeof MODERATION_QUEUES)[number]} ModerationQueue */

export const CLAIM_MINUTES = 5;
export const PHOTOS_PER_GRID = 24;
export const SUSPENSION_DAYS = Object.freeze({ min: 1, max: 365 });
/** A queue is counted no further, so that a long one costs no more to open. */
export const MAX_QUEUE_COUNT = 500;

/** Each rule, in the words that the member who broke it reads. */
export const COMMUNITY_RULES = Object.freeze({
  abuse: 'No abuse, threats or hate',
  fake: 'No fake profiles or other people’s photos',
  scam: 'No scams, spam or requests for money',
  underage: 'Members must be 18 or older',
  sexual: 'No sexual or violent content',
  children: 'Nothing that endangers a child',
  other: 'Treat other members with respect',
});

/** @typedef {keyof typeof COMMUNITY_RULES} CommunityRule */

export const COMMUNITY_RULE_IDS = /** @type {CommunityRule[]} */ (Object.keys(COMMUNITY_RULES));

/**
 * The rule that a report's reason, a flag's kind or a text's category points to.
 * @type {Record<string, CommunityRule | undefined>}
 */
const RULE_BEHIND = {
  abuse: 'abuse',
  hate: 'abuse',
  slur: 'abuse',
  threat: 'abuse',
  fake: 'fake',
  banned_photo: 'fake',
  duplicate_photo: 'fake',
  uncompared_photo: 'fake',
  spam: 'scam',
  money: 'scam',
  contact: 'scam',
  underage: 'underage',
  explicit_photo: 'sexual',
  sexual: 'sexual',
  solicitation: 'sexual',
  child_safety: 'children',
};

/**
 * The rule that a case is upheld under, unless the moderator picks another.
 * @param {{ reason: ReportReason }[]} reports most urgent first
 * @param {Pick<Flag, 'kind' | 'category'>[]} flags
 * @returns {CommunityRule}
 */
export function likelyRule([report], [flag]) {
  return RULE_BEHIND[report?.reason ?? flag?.category ?? flag?.kind] ?? 'other';
}

/**
 * The part of a removal that takes away the text that a flag is about.
 * @param {string | null} field
 * @returns {'displayName' | 'bio' | 'giftNotes' | 'details'}
 */
export function removablePart(field) {
  if (field === 'displayName' || field === 'bio') return field;
  return field === 'giftNote' ? 'giftNotes' : 'details';
}

/**
 * What upholding a case removes, unless the moderator marks something else.
 * @param {{ field: string | null, photo: { path: string } | null }[]} flags
 * @returns {Removal}
 */
export function flaggedParts(flags) {
  const texts = flags.flatMap(({ field }) => (field ? [[removablePart(field), true]] : []));
  const paths = flags.flatMap(({ photo }) => photo?.path ?? []);
  return { ...Object.fromEntries(texts), photoPaths: [...new Set(paths)] };
}

/** @param {string} reason why a moderator rejects an item, or acts on an account */
export function checkDecisionReason(reason) {
  return checkText(reason, { max: TEXT_LIMITS.decisionReason, whenEmpty: 'Give a reason.' });
}
