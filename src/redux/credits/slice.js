import { createAction, createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { CreditPackId } from '../../common/rules' */

/**
 * Where packs are bought. `none` is a browser outside the demo.
 * @typedef {{ kind: 'connecting' | 'unreachable' | 'none' }
 *   | { kind: 'phone' | 'sandbox', prices: Record<string, string> }} Shop
 */

/**
 * How far the latest purchase or restore has come. `pending` waits for the store to take the
 * payment, and `delayed` is paid for and waits for our server.
 * @typedef {{ step: 'idle' | 'restoring' | 'nothingToRestore' | 'unreachable' }
 *   | { step: 'cancelled' | 'failed' | 'pending' | 'delayed' | 'otherAccount' }
 *   | { step: 'paying' | 'confirming' | 'granted', productId: string }
 *   | { step: 'refused', message: string }} Progress
 */

/** @typedef {{ shop: Shop, progress: Progress }} Purchases */

/** @type {Progress['step'][]} */
const BUSY = ['paying', 'confirming', 'restoring'];
/** @type {Progress['step'][]} */
const UNDECIDED = [...BUSY, 'pending', 'delayed'];

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: /** @type {Purchases} */ ({
    shop: { kind: 'connecting' },
    progress: { step: 'idle' },
  }),
  reducers: {
    storeOpened(purchases) {
      if (!UNDECIDED.includes(purchases.progress.step)) purchases.progress = { step: 'idle' };
    },
    shopAsked(purchases) {
      if (purchases.shop.kind === 'unreachable') purchases.shop = { kind: 'connecting' };
    },
    shopFound(purchases, /** @type {PayloadAction<Shop>} */ { payload }) {
      purchases.shop = payload;
    },
    packChosen(purchases, /** @type {PayloadAction<CreditPackId>} */ { payload }) {
      purchases.progress = { step: 'paying', productId: payload };
    },
    restoreAsked(purchases) {
      purchases.progress = { step: 'restoring' };
    },
    purchaseProgressed(purchases, /** @type {PayloadAction<Progress>} */ { payload }) {
      purchases.progress = payload;
    },
  },
  selectors: {
    selectShop: (purchases) => purchases.shop,
    selectProgress: (purchases) => purchases.progress,
    selectIsPurchasing: (purchases) => BUSY.includes(purchases.progress.step),
  },
});

export const { storeOpened, shopAsked, shopFound, packChosen, restoreAsked, purchaseProgressed } =
  purchasesSlice.actions;
export const { selectShop, selectProgress, selectIsPurchasing } = purchasesSlice.selectors;

/**
 * The store said how a payment ended, which can be long after it began.
 * @type {import('@reduxjs/toolkit').PayloadActionCreator<import('../../utils/device/types').PurchaseOutcome>}
 */
export const paymentEnded = createAction('purchases/paymentEnded');
