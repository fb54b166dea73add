import { createHash } from 'node:crypto';
import { Refusal } from '../../platform/errors.js';
import { openPush } from './push.js';

/** @import { Store, StoreReport } from '../storeTypes.js' */

const PURCHASED = 1;
export const ONE_TIME_PRODUCT = 2;
export const FULL_REFUND = 1;
/** A token becomes part of a URL's path, and one purchase must have only one spelling. */
const TOKEN = /^[\w-][\w.-]*$/;

/** @param {string} token */
const idOf = (token) => `android:${createHash('sha256').update(token).digest('base64url')}`;

/**
 * Needs no lookup, which may lag behind the refund or no longer know the token.
 * @param {string} token
 * @returns {StoreReport}
 */
const fullRefund = (token) => ({ id: idOf(token), refund: { share: 1 } });

/**
 * @param {{ packageName: string, api: import('./api.js').PlayApi, sender: import('./push.js').PushSender }} options
 * @returns {Store}
 */
export function playStore({ packageName, api, sender }) {
  /**
   * @param {string} token
   * @returns {Promise<StoreReport | null>}
   */
  async function lookUp(token) {
    const found = TOKEN.test(token) ? await api.lookUp(token) : null;
    if (!found) return null;
    const state = found.purchaseStateContext?.purchaseState;
    if (state === 'CANCELLED') return fullRefund(token);
    if (state !== 'PURCHASED') throw new Refusal('purchase_pending');

    const [item] = found.productLineItem ?? [];
    const productId = item?.productId ?? '';
    const quantity = item?.productOfferDetails?.quantity ?? 1;
    const kept = item?.productOfferDetails?.refundableQuantity ?? quantity;
    const accountId = found.obfuscatedExternalAccountId?.toLowerCase() || null;
    const acknowledged = found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {
      id: idOf(token),
      purchase: { productId, quantity, accountId, sandbox: Boolean(found.testPurchaseContext) },
      refund: { share: (quantity - kept) / quantity },
      // Google refunds what is not acknowledged in three days, so that is not left to the app.
      // Consuming is, since the app's own attempt would fail after ours.
      acknowledge: acknowledged ? undefined : () => api.acknowledge(productId, token),
    };
  }

  return {
    async verifyReceipt(token) {
      const report = await lookUp(token);
      if (!report) throw new Refusal('invalid_receipt');
      return report;
    },

    async readNotification(push) {
      const notification = await openPush(sender, push);
      if (notification.packageName !== packageName) return null;
      const { oneTimeProductNotification: sale, voidedPurchaseNotification: voided } = notification;
      if (sale?.notificationType === PURCHASED) return lookUp(sale.purchaseToken);
      if (voided?.productType !== ONE_TIME_PRODUCT) return null;
      const { refundType, purchaseToken } = voided;
      return refundType === FULL_REFUND ? fullRefund(purchaseToken) : lookUp(purchaseToken);
    },

    async *reportsBetween(from, until) {
      /** @type {string | undefined} */
      let page;
      do {
        const { voidedPurchases = [], tokenPagination } = await api.listVoided(from, until, page);
        for (const { purchaseToken: token, voidedQuantity } of voidedPurchases) {
          const report = token && (voidedQuantity ? await lookUp(token) : fullRefund(token));
          if (report) yield report;
        }
        page = tokenPagination?.nextPageToken ?? undefined;
      } while (page);
    },
  };
}
