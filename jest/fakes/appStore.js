// The App Store or Google Play, as the native object under react-native-iap's own JavaScript. It
// follows HybridRnIap.kt and HybridRnIap.swift. Purchases stay unfinished until the app finishes
// them, however often it is remounted.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { controls } from './support';

const isAndroid = Platform.OS === 'android';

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
    purchaseListeners: new Map(),
    errorListeners: new Set(),
  }),
  {
    /** Play's billing service goes, as when the Play Store updates itself. The app is not told. */
    dropConnection: () => void (appStore.connected = false),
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

// The library's JavaScript has listeners of its own, which a new phone must not have either.
const resetFields = appStore.reset;
appStore.reset = () => {
  resetFields();
  require('react-native-iap').resetListenerState();
};

async function createPurchase(request) {
  const id = randomUUID();
  return {
    id,
    transactionId: id,
    productId: request.productId,
    store: isAndroid ? 'google' : 'apple',
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: false,
    purchaseState: 'purchased',
    purchaseToken: await appStore.issueReceipt(request),
  };
}

const errorResult = (code) => ({ responseCode: -1, code, message: code });
/** A rejection carries its code as JSON in its message. */
const rejection = (code) => new Error(JSON.stringify(errorResult(code)));
const announce = (purchase) => appStore.purchaseListeners.forEach((listener) => listener(purchase));
const refuse = (code) => appStore.errorListeners.forEach((listener) => listener(errorResult(code)));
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
  if (isAndroid && owned) return refuse('already-owned');
  if (outcome === 'purchased') return deliver(await createPurchase(request));
  if (outcome !== 'pending') return refuse(outcome);

  const purchase = await createPurchase(request);
  appStore.awaitingApproval.push(purchase);
  return isAndroid ? announce(asPending(purchase)) : refuse('deferred-payment');
}

async function initConnection() {
  if (!appStore.available) throw rejection('init-connection');
  return (appStore.connected = true);
}

/** Without a connection, iOS makes one and Android fails. */
async function requireConnection() {
  if (appStore.connected) return;
  if (isAndroid) throw rejection('not-prepared');
  await initConnection();
}

function finish(isIt) {
  const index = appStore.unfinished.findIndex(isIt);
  if (index >= 0) appStore.finished.push(...appStore.unfinished.splice(index, 1));
  return index >= 0;
}

/** Play reports a failure in its result, and does not reject. */
function finishOnPlay({ purchaseToken, isConsumable }) {
  if (!appStore.connected) return errorResult('not-prepared');
  if (appStore.finishError) return errorResult(appStore.finishError);
  // Without the flag, Play only acknowledges the purchase and the pack stays owned.
  const done = !isConsumable || finish((held) => held.purchaseToken === purchaseToken);
  return done ? { responseCode: 0 } : errorResult('item-not-owned');
}

async function finishOnAppStore({ transactionId }) {
  await requireConnection();
  if (appStore.finishError) throw rejection(appStore.finishError);
  if (finish(({ id }) => id === transactionId)) return true;
  throw new Error('Transaction not found');
}

let lastListenerToken = 0;

const nativeObject = {
  initConnection,
  async endConnection() {
    appStore.connected = false;
    appStore.purchaseListeners.clear();
    appStore.errorListeners.clear();
    return true;
  },
  addPurchaseUpdatedListener(listener) {
    appStore.purchaseListeners.set((lastListenerToken += 1), listener);
    return lastListenerToken;
  },
  removePurchaseUpdatedListener: (token) => void appStore.purchaseListeners.delete(token),
  addPurchaseErrorListener: (listener) => void appStore.errorListeners.add(listener),
  removePurchaseErrorListener: (listener) => void appStore.errorListeners.delete(listener),
  async fetchProducts(skus, type) {
    await requireConnection();
    const product = { type, platform: Platform.OS, title: 'Credits', description: 'A pack' };
    return skus
      .filter((id) => appStore.prices[id])
      .map((id) => ({ ...product, id, displayPrice: appStore.prices[id] }));
  },
  async requestPurchase({ apple, google }) {
    if (isAndroid && !appStore.connected) return refuse('not-prepared');
    await requireConnection();
    const request = isAndroid
      ? { productId: google.skus[0], accountId: google.obfuscatedAccountId }
      : { productId: apple.sku, accountId: apple.appAccountToken };
    appStore.requests.push(request);
    return void pay(request);
  },
  async getPendingTransactionsIOS() {
    await requireConnection();
    return appStore.unfinished.map((purchase) =>
      appStore.listsReceipts ? purchase : { ...purchase, purchaseToken: null },
    );
  },
  async getAvailablePurchases({ ios, android }) {
    await requireConnection();
    // StoreKit's current entitlements leave out consumables.
    if (ios) return ios.onlyIncludeActiveItemsIOS ? [] : [...appStore.unfinished];
    if (android.type === 'subs') return [];
    return [...appStore.unfinished, ...appStore.awaitingApproval.map(asPending)];
  },
  finishTransaction: async ({ ios, android }) =>
    android ? finishOnPlay(android) : finishOnAppStore(ios),
};

export const nitroLibrary = { NitroModules: { createHybridObject: () => nativeObject } };
