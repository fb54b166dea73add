/** @import { InferResult } from 'kysely' */
/** @import { Payout } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @param {string} payoutId */
export const receiptUrlOf = (payoutId) => `/api/receipts/${payoutId}`;

/**
 * Every payout, latest record first, with its `voidReason` if it was voided.
 * @param {Pick<Scope, 'db'>} scope
 */
export function selectPayouts({ db }) {
  return db
    .selectFrom('payouts')
    .innerJoin('charities', 'charities.id', 'charityId')
    .leftJoin('payoutVoids', 'payoutVoids.payoutId', 'payouts.id')
    .selectAll('payouts')
    .select(['charities.name as charityName', 'payoutVoids.reason as voidReason'])
    .orderBy('payouts.seq', 'desc');
}

/** @param {Pick<Scope, 'db'>} scope */
export const selectValidPayouts = (scope) =>
  selectPayouts(scope).where('payoutVoids.payoutId', 'is', null);

/**
 * @param {InferResult<ReturnType<typeof selectPayouts>>[number]} row
 * @returns {Payout}
 */
export const toPayout = (row) => ({ ...row, receiptUrl: receiptUrlOf(row.id) });
