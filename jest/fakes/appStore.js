// The App Store or Google Play as react-native-iap presents it. Purchases stay unfinished until the
// app finishes them, however often it is remounted.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { controls, nativeError, subscribe } from './support';

const { ErrorCode } = jest.requireActual(
  require.resolve('react-native-iap/package.json').replace('package.json', 'src/types.ts'),
);

export const appStore = controls(
  () => ({
    available: true,
    prices: { credits_30: '$2.99', credits_100: '$8.99', credits_300: '$23.99' },
    /** Supplies each purchase's receipt, given `{ productId, accountId }`. May be async. */
    issueReceipt: () => `receipt-${randomUUID()}`,
    /** How the next payment ends: 'purchased', 'pending', or an error code like 'user-cancelled'. */
    nextOutcome: 'purchased',
    /** An error code with which finishing fails, as long as it is set. */
    finishError: null,
    /** Older StoreKit bridges list unfinished transactions without their receipt. */
    listsReceipts: true,
    requests: [],
    unfinished: [],
    finished: [],
    awaitingApproval: [],
    connected: false,
    purchaseListeners: new Set(),
    errorListeners: new Set(),
  }),
  {
    /** A purchase that was paid for while the app was not listening. */
    async addUnfinished(request) {
      const purchase = await createPurchase(request);
      appStore.unfinished.push(purchase);
      return purchase;
    },
    /** Pending payments go through. */
    approvePending: () => appStore.awaitingApproval.splice(0).forEach(deliver),
  },
);

async function createPurchase(request) {
  return {
    id: randomUUID(),
    productId: request.productId,
    purchaseState: 'purchased',
    purchaseToken: await appStore.issueReceipt(request),
  };
}

const announce = (purchase) => appStore.purchaseListeners.forEach((listener) => listener(purchase));
const refuse = (code) => appStore.errorListeners.forEach((listener) => listener(nativeError(code)));
const asPending = (purchase) => ({ ...purchase, purchaseState: 'pending' });

function deliver(purchase) {
  appStore.unfinished.push(purchase);
  announce(purchase);
}

async function pay(request) {
  const outcome = appStore.nextOutcome;
  appStore.nextOutcome = 'purchased';
  const owned = [...appStore.unfinished, ...appStore.awaitingApproval].some(
    ({ productId }) => productId === request.productId,
  );
  if (Platform.OS === 'android' && owned) return refuse(ErrorCode.AlreadyOwned);
  if (outcome === 'purchased') return deliver(await createPurchase(request));
  if (outcome !== 'pending') return refuse(outcome);

  const purchase = await createPurchase(request);
  appStore.awaitingApproval.push(purchase);
  return Platform.OS === 'ios' ? refuse(ErrorCode.DeferredPayment) : announce(asPending(purchase));
}

function connected(action) {
  return async (...args) => {
    if (!appStore.connected) throw nativeError(ErrorCode.NotPrepared);
    return action(...args);
  };
}

export const iapLibrary = {
  ErrorCode,
  async initConnection() {
    if (!appStore.available) throw nativeError(ErrorCode.InitConnection);
    return (appStore.connected = true);
  },
  async endConnection() {
    appStore.connected = false;
    return true;
  },
  purchaseUpdatedListener: (listener) => ({
    remove: subscribe(appStore.purchaseListeners, listener),
  }),
  purchaseErrorListener: (listener) => ({ remove: subscribe(appStore.errorListeners, listener) }),
  fetchProducts: connected(({ skus }) =>
    skus
      .filter((id) => appStore.prices[id])
      .map((id) => ({ id, displayPrice: appStore.prices[id] })),
  ),
  requestPurchase: connected(({ request: { apple, google } }) => {
    const request =
      Platform.OS === 'ios'
        ? { productId: apple.sku, accountId: apple.appAccountToken }
        : { productId: google.skus[0], accountId: google.obfuscatedAccountId };
    appStore.requests.push(request);
    pay(request);
  }),
  getPendingTransactionsIOS: connected(() =>
    Platform.OS === 'ios'
      ? appStore.unfinished.map((purchase) =>
          appStore.listsReceipts ? purchase : { ...purchase, purchaseToken: null },
        )
      : [],
  ),
  getAvailablePurchases: connected(({ onlyIncludeActiveItemsIOS = true } = {}) => {
    // StoreKit's current entitlements leave out consumables.
    if (Platform.OS === 'ios') return onlyIncludeActiveItemsIOS ? [] : [...appStore.unfinished];
    return [...appStore.unfinished, ...appStore.awaitingApproval.map(asPending)];
  }),
  finishTransaction: connected(({ purchase, isConsumable }) => {
    if (appStore.finishError) throw nativeError(appStore.finishError);
    const key = Platform.OS === 'ios' ? 'id' : 'purchaseToken';
    const index = appStore.unfinished.findIndex((held) => held[key] === purchase[key]);
    if (Platform.OS === 'android' && index < 0) throw nativeError(ErrorCode.ItemNotOwned);
    // Without the flag, Play only acknowledges the purchase and the pack stays owned.
    if (index < 0 || (Platform.OS === 'android' && !isConsumable)) return;
    appStore.finished.push(...appStore.unfinished.splice(index, 1));
  }),
};
