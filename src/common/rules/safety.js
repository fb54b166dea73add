import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

export const REPORT_REASONS = /** @type {const} */ (['fake', 'abuse', 'spam', 'underage', 'other']);
export const MODERATION_QUEUES = /** @type {const} */ (['verifications', 'videos', 'reports']);

/** @typedef {(typeof REPORT_REASONS)[number]} ReportReason */
/** @typedef {(typeof MODERATION_QUEUES)[number]} ModerationQueue */

/** Past matches and gift senders stay reportable for this long. */
export const REPORTABLE_DAYS = 30;
export const POSE_MINUTES = 10;
/** A pose with no more than this left is replaced when the member asks for one. */
export const POSE_RENEWAL_MINUTES = 5;

/** @param {string} text */
export function checkReportText(text) {
  return checkText(text, { max: TEXT_LIMITS.reportText });
}

/** @param {string} reason why a moderator rejects an item or blocks an account */
export function checkDecisionReason(reason) {
  return checkText(reason, { max: TEXT_LIMITS.decisionReason, whenEmpty: 'Give a reason.' });
}
