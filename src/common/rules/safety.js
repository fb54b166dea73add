import { TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

export const REPORT_REASONS = /** @type {const} */ ([
  'fake',
  'abuse',
  'spam',
  'underage',
  'child_safety',
  'other',
]);

/** @typedef {(typeof REPORT_REASONS)[number]} ReportReason */

/** Past matches, gifts either way and swiped profiles stay reportable for this long. */
export const REPORTABLE_DAYS = 30;
export const MAX_POINTED_MESSAGES = 20;
export const POSE_MINUTES = 10;
/** A pose with no more than this left is replaced when the member asks for one. */
export const POSE_RENEWAL_MINUTES = 5;

/** @param {string} text */
export function checkReportText(text) {
  return checkText(text, { max: TEXT_LIMITS.reportText });
}

/** @param {string} text */
export function checkAppealText(text) {
  return checkText(text, {
    max: TEXT_LIMITS.reportText,
    whenEmpty: 'Tell us why the decision was wrong.',
  });
}
