import { isAnyOf } from '@reduxjs/toolkit';
import { CREDIT_PACK_IDS } from '../../common/rules';
import { appLaunched } from '../lifecycle';
import { socketConnected } from '../realtime/events';
import { selectIsSignedIn, selectUserId } from '../session/slice';
import {
  packChosen,
  paymentEnded,
  purchaseProgressed,
  restoreAsked,
  selectIsPurchasing,
  selectProgress,
  shopAsked,
  shopFound,
} from './slice';
import { createStoreConnection } from './storeConnection';

/** @import { Listen, Thunk } from '../types' */
/** @import { Progress } from './slice' */

const RETRY_AFTER_MS = 20_000;

/** @type {Progress} */
const UNREACHABLE = { step: 'unreachable' };

/** @param {Progress[]} results of several purchases, of which the member is told one */
const firstPaid = (results) =>
  results.find(({ step }) => step === 'delayed') ?? results.find(({ step }) => step === 'granted');

/** @param {Listen} listen */
export function listenToPurchases(listen) {
  const connection = createStoreConnection();

  /** @returns {Thunk<Promise<void>>} */
  const retryUnfinished = () => async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const results = await dispatch(connection.redeemUnfinished()).catch(() => []);
    // A refusal is shown only to someone who is waiting for credits. Restore shows the others.
    const isAwaited = selectProgress(getState()).step === 'delayed';
    const news = firstPaid(results) ?? (isAwaited ? results[0] : undefined);
    if (news && !selectIsPurchasing(getState())) dispatch(purchaseProgressed(news));
  };

  // This effect lasts as long as the app does, and so does the connection to the store.
  listen({
    actionCreator: appLaunched,
    effect: (_action, { condition }) =>
      condition(() => false).then(connection.close, connection.close),
  });

  // The socket connects at launch, after signing in, and whenever the app or its network is back.
  listen({
    matcher: isAnyOf(socketConnected, shopAsked),
    effect: (_action, { dispatch }) => dispatch(retryUnfinished()),
  });

  listen({
    predicate: (action) => purchaseProgressed.match(action) && action.payload.step === 'delayed',
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(RETRY_AFTER_MS);
      await dispatch(retryUnfinished());
    },
  });

  listen({
    actionCreator: shopAsked,
    async effect(_action, { dispatch }) {
      try {
        const { kind, billing } = await dispatch(connection.connect());
        dispatch(
          shopFound(billing ? { kind, prices: await billing.prices(CREDIT_PACK_IDS) } : { kind }),
        );
      } catch {
        dispatch(shopFound({ kind: 'unreachable' }));
      }
    },
  });

  listen({
    actionCreator: packChosen,
    async effect({ payload: productId }, { dispatch, getState }) {
      const { billing } = await dispatch(connection.connect());
      const userId = selectUserId(getState());
      if (userId) await billing?.buy(productId, userId);
    },
  });

  listen({
    actionCreator: paymentEnded,
    async effect({ payload: outcome }, { dispatch, getState }) {
      if (!selectIsSignedIn(getState())) return;
      if (outcome.status !== 'purchased') {
        dispatch(purchaseProgressed({ step: outcome.status }));
        return;
      }
      dispatch(purchaseProgressed({ step: 'confirming', productId: outcome.purchase.productId }));
      const result = await dispatch(connection.redeem(outcome.purchase)).catch(() => UNREACHABLE);
      dispatch(purchaseProgressed(result));
    },
  });

  listen({
    actionCreator: restoreAsked,
    async effect(_action, { dispatch }) {
      const results = await dispatch(connection.redeemUnfinished()).catch(() => [UNREACHABLE]);
      dispatch(
        purchaseProgressed(firstPaid(results) ?? results[0] ?? { step: 'nothingToRestore' }),
      );
    },
  });
}
