import { checkDecisionReason, cleanText } from '../../../src/common/rules/index.js';
import { assertValid } from '../../platform/errors.js';
import { unpinMedia } from '../media/pins.js';

/** @import { ExpressionOrFactory, SqlBool } from 'kysely' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { DB } from '../../platform/database/tables.js' */

/**
 * Who decided, and why. The operator has no `moderatorId`.
 * @typedef {{ moderatorId: string | null, reason: string | null }} Ruling
 */

/**
 * What a decision changed, so that it can be reversed.
 * @typedef {object} Undo
 * @property {string} [imposed] a sanction's id
 * @property {string} [lifted] a sanction's id
 * @property {{ upheld: boolean, reportIds: string[], flagIds: string[] }} [decidedCase]
 * @property {import('./removal.js').Removed} [removed]
 * @property {{ queue: 'videos' | 'verifications', id: string, approved: boolean }} [review]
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
 * @param {{ action: string, userId: string | null, itemId?: string, undo?: Undo, id?: string }} what
 *   its `id` also holds the pins on any media that reversing it needs
 */
export async function logDecision({ db, now }, { moderatorId, reason }, what) {
  await db
    .insertInto('decisions')
    .values({ ...what, moderatorId, reason, createdAt: now })
    .execute();
}

/**
 * Erases what was kept for reversing these decisions.
 * @param {Tx} tx
 * @param {ExpressionOrFactory<DB, 'decisions', SqlBool>} which
 */
export async function makeFinal(tx, which) {
  const final = await tx.db
    .updateTable('decisions')
    .set({ undo: null })
    .where('undo', 'is not', null)
    .where(which)
    .returning('id')
    .execute();
  await unpinMedia(
    tx,
    final.map(({ id }) => id),
  );
}
