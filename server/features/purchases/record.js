import { grantPurchase } from './grant.js';
import { settleRefund } from './refund.js';

/** @import { Selectable } from 'kysely' */
/** @import { ErrorCode } from '../../../src/common/rules/index.js' */
/** @import { Refund, StoreReport } from '../../adapters/storeTypes.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { StorePurchases } from '../../platform/database/tables.js' */

/**
 * Brings the ledger into line with what a store says about one transaction. Receipts,
 * notifications and the catch-up all end here, and may come in any order, any number of times.
 * A refusal is returned and not thrown, so that a refund is recorded even then.
 * @param {Tx} tx
 * @param {StoreReport} report
 * @param {{ claimantId?: string, sandboxCap: number }} terms `claimantId` presented the receipt
 * @returns {Promise<ErrorCode | undefined>} why the purchase is not granted, if it is not
 */
export async function recordReport(tx, { id, purchase, refund }, { claimantId, sandboxCap }) {
  const known = await lockPurchase(tx, id);
  const userId = known.userId ?? purchase?.accountId ?? claimantId;
  if (claimantId && userId !== claimantId) return 'wrong_account';

  const share = refund && isNewer(refund, known) ? await noteRefund(tx, id, refund) : undefined;
  const refundedShare = share ?? known.refundedShare;

  let { credits } = known;
  if (!credits) {
    if (refundedShare === 1) return 'purchase_refunded';
    if (!purchase || !userId) return 'invalid_receipt';
    const grant = await grantPurchase(tx, { id, userId, purchase, sandboxCap });
    if ('refusal' in grant) return grant.refusal;
    credits = grant.credits;
  }
  const refunded = Math.round(credits * refundedShare);
  const sandbox = known.sandbox ?? Boolean(purchase?.sandbox);
  if (userId) await settleRefund(tx, { id, userId, sandbox, refunded });
  return undefined;
}

/**
 * The transaction's row, made if it is new, and locked either way.
 * @param {Tx} tx
 * @param {string} id
 */
function lockPurchase({ db }, id) {
  return db
    .insertInto('storePurchases')
    .values({ id })
    .onConflict((known) =>
      known.column('id').doUpdateSet((eb) => ({ credits: eb.ref('storePurchases.credits') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * @param {Refund} refund
 * @param {Selectable<StorePurchases>} known
 */
function isNewer({ share, asOf }, { refundedShare, refundAsOf }) {
  if (!asOf || asOf.getTime() === refundAsOf?.getTime()) return share > refundedShare;
  return !refundAsOf || asOf > refundAsOf;
}

/**
 * @param {Tx} tx
 * @param {string} id
 * @param {Refund} refund
 */
async function noteRefund({ db }, id, { share, asOf }) {
  await db
    .updateTable('storePurchases')
    .set({ refundedShare: share, refundAsOf: asOf })
    .where('id', '=', id)
    .execute();
  return share;
}
