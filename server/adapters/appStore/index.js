import { Refusal } from '../../platform/errors.js';
import { createVerifier } from './verifier.js';

/** @import { JWSTransactionDecodedPayload as Transaction, ResponseBodyV2DecodedPayload as Notification } from '@apple/app-store-server-library' */
/** @import { Store, StoreReport } from '../storeTypes.js' */

/** Apple counts a refund in thousandths of a percent. */
const WHOLE_REFUND = 100_000;
const TYPES_THAT_MOVE_CREDITS = ['ONE_TIME_CHARGE', 'REFUND', 'REFUND_REVERSED'];

/**
 * @param {import('./verifier.js').Trust} trust
 * @param {import('./history.js').History} history
 * @returns {Store}
 */
export function appStore(trust, history) {
  const verify = createVerifier(trust);
  const openTransaction = (/** @type {string} */ signed) =>
    verify((verifier) => verifier.verifyAndDecodeTransaction(signed));

  /**
   * @param {string} signedPayload
   * @returns {Promise<{ genuine: boolean, report: StoreReport | null }>}
   */
  async function openNotification(signedPayload) {
    const notification = await verify((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!TYPES_THAT_MOVE_CREDITS.includes(notification?.notificationType ?? '')) {
      return { genuine: Boolean(notification), report: null };
    }
    const transaction = await openTransaction(notification?.data?.signedTransactionInfo ?? '');
    return { genuine: Boolean(transaction), report: toReport(transaction, notification) };
  }

  return {
    async verifyReceipt(receipt) {
      const report = toReport(await openTransaction(receipt));
      if (!report) throw new Refusal('invalid_receipt');
      return report;
    },

    async readNotification({ body }) {
      const { genuine, report } = await openNotification(String(Object(body).signedPayload));
      if (genuine) return report;
      throw new Refusal('unauthorized', { message: 'The App Store did not sign this for us.' });
    },

    async *reportsBetween(from, until) {
      let unverified = 0;
      for await (const signedPayload of history(from, until)) {
        const { genuine, report } = await openNotification(signedPayload);
        if (!genuine) unverified += 1;
        if (report) yield report;
      }
      // Most likely our settings are wrong. Failing keeps the period open, so no refund is lost.
      if (unverified) throw new Error(`${unverified} of the App Store's history did not verify`);
    },
  };
}

/**
 * @param {Transaction | null} transaction
 * @param {Notification | null} [notification] that carried it
 * @returns {StoreReport | null} null for anything but a consumable
 */
function toReport(transaction, notification) {
  if (transaction?.type !== 'Consumable' || !transaction.transactionId) return null;
  const { transactionId, productId = '', quantity = 1, appAccountToken } = transaction;
  const sandbox = transaction.environment !== 'Production';
  return {
    id: `ios:${sandbox ? 'sandbox' : 'production'}:${transactionId}`,
    purchase: { productId, quantity, sandbox, accountId: appAccountToken?.toLowerCase() || null },
    refund: refundOf(transaction, notification),
  };
}

/**
 * A transaction with no revocation proves nothing: it may have been saved before a refund.
 * @param {Transaction} transaction
 * @param {Notification | null} [notification]
 */
function refundOf(transaction, notification) {
  const type = notification?.notificationType;
  const asOf = new Date((notification ?? transaction).signedDate ?? 0);
  if (type === 'REFUND_REVERSED') return { share: 0, asOf };
  if (type !== 'REFUND' && transaction.revocationDate === undefined) return undefined;
  return { share: (transaction.revocationPercentage ?? WHOLE_REFUND) / WHOLE_REFUND, asOf };
}
