import { checkDecisionReason, cleanText } from '../../../src/common/rules/index.js';
import { assertValid } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */

/**
 * Who decided, and why. The operator has no `moderatorId`.
 * @typedef {{ moderatorId: string | null, reason: string | null }} Ruling
 */

/**
 * A reason as it is stored, or a refusal.
 * @param {string | null | undefined} text
 * @param {{ required: boolean }} rule
 */
export function readReason(text, { required }) {
  const reason = cleanText(text ?? '');
  if (reason || required) assertValid({ reason: checkDecisionReason(reason) });
  return reason || null;
}

/**
 * @param {Scope} scope
 * @param {Ruling} ruling
 * @param {{ action: string, userId: string | null, itemId?: string }} what
 */
export async function logDecision({ db, now }, { moderatorId, reason }, what) {
  await db
    .insertInto('decisions')
    .values({ ...what, moderatorId, reason, createdAt: now })
    .execute();
}
