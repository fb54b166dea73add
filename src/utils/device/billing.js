import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  endConnection,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';
import { reportError } from './crashReports';
import { phonePlatform } from './phonePlatform';

/** @import { Purchase } from 'react-native-iap' */
/** @import { Billing, PurchaseOutcome, StorePurchase } from './types' */

export const billingAvailable = /** @type {boolean} */ (true);

/** StoreKit may list an unfinished transaction without its receipt, so each is kept on arrival. */
const savedReceipts = createAsyncStorage('receipts');

/**
 * @param {Purchase} purchase
 * @param {string} receipt
 * @returns {StorePurchase}
 */
const toStorePurchase = ({ id, productId }, receipt) => ({
  id,
  productId,
  platform: phonePlatform,
  receipt,
});

async function connect() {
  if (!(await initConnection())) throw new Error('The store refused the connection.');
}

/**
 * Play's billing service can drop at any time, and the library neither reports that nor reconnects.
 * So each call on Android connects first. `endConnection` is no way to start over, because it also
 * removes the listeners. On iOS the library reconnects by itself.
 * @template {unknown[]} Args
 * @template Result
 * @param {(...args: Args) => Promise<Result>} call
 * @returns {(...args: Args) => Promise<Result>}
 */
const withConnection =
  (call) =>
  async (...args) => {
    if (phonePlatform === 'android') await connect();
    return call(...args);
  };

/** @param {Purchase} purchase */
async function findReceipt({ id, purchaseToken }) {
  const receipt = purchaseToken || (await savedReceipts.getItem(id));
  if (receipt) return receipt;
  const history = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return history.find((purchase) => purchase.id === id)?.purchaseToken;
}

/** @type {Billing['unfinished']} */
async function unfinished() {
  // On iOS the available purchases are entitlements, which leave out consumables.
  const held = await (phonePlatform === 'ios'
    ? getPendingTransactionsIOS()
    : getAvailablePurchases());
  const paid = held.filter(({ purchaseState }) => purchaseState !== 'pending');
  const receipts = await Promise.all(paid.map(findReceipt));
  return paid.flatMap((purchase, index) => {
    const receipt = receipts[index];
    return receipt ? [toStorePurchase(purchase, receipt)] : [];
  });
}

/** @type {Billing['prices']} */
async function prices(productIds) {
  const products = (await fetchProducts({ skus: productIds, type: 'in-app' })) ?? [];
  return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
}

/** @type {Billing['finish']} */
async function finish({ id, receipt }) {
  const purchase = /** @type {Purchase} */ ({ id, purchaseToken: receipt });
  await finishTransaction({ purchase, isConsumable: true }).catch((error) => {
    // The server consumes Play purchases too, and may have got there first.
    if (error.code !== ErrorCode.ItemNotOwned) throw error;
  });
  await savedReceipts.removeItem(id).catch(reportError);
}

/**
 * @param {Purchase} purchase
 * @returns {Promise<PurchaseOutcome>}
 */
async function outcomeOfPurchase(purchase) {
  const { id, purchaseState, purchaseToken } = purchase;
  if (purchaseState === 'pending' || !purchaseToken) return { status: 'pending' };
  if (phonePlatform === 'ios') await savedReceipts.setItem(id, purchaseToken).catch(reportError);
  return { status: 'purchased', purchase: toStorePurchase(purchase, purchaseToken) };
}

/**
 * @param {{ code?: string }} error
 * @param {string} [productId] What the member was buying.
 * @returns {Promise<PurchaseOutcome>}
 */
async function outcomeOfError({ code = ErrorCode.Unknown }, productId) {
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase: {
      // The same pack was bought earlier and never finished, or its payment is still pending.
      const purchase = (await unfinished()).find((held) => held.productId === productId);
      return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
    }
    default:
      return { status: 'failed', code };
  }
}

/**
 * Rejects when the store cannot be reached. Keep one connection open at a time.
 * @param {(outcome: PurchaseOutcome) => void} onOutcome Also hears of payments that complete later.
 * @returns {Promise<Billing>}
 */
export async function connectBilling(onOutcome) {
  /** @type {string | undefined} */
  let lastRequested;
  /** @param {{ code?: string }} error */
  const onError = (error) =>
    outcomeOfError(error, lastRequested).then(onOutcome, () =>
      onOutcome({ status: 'failed', code: error.code ?? ErrorCode.Unknown }),
    );

  // Listening comes first, because iOS replays unfinished transactions as the connection opens.
  const subscriptions = [
    purchaseUpdatedListener((purchase) => outcomeOfPurchase(purchase).then(onOutcome)),
    purchaseErrorListener(onError),
  ];
  const stopListening = () => subscriptions.forEach((subscription) => subscription.remove());
  try {
    await connect();
  } catch (error) {
    stopListening();
    throw error;
  }

  return {
    prices: withConnection(prices),
    unfinished: withConnection(unfinished),
    finish: withConnection(finish),
    async buy(productId, userId) {
      lastRequested = productId;
      await withConnection(requestPurchase)({
        type: 'in-app',
        request: {
          apple: { sku: productId, appAccountToken: userId },
          google: { skus: [productId], obfuscatedAccountId: userId },
        },
      }).catch(onError);
    },
    async close() {
      stopListening();
      await endConnection();
    },
  };
}
