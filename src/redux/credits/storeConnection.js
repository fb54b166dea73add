import { billingAvailable, connectBilling } from '../../utils/device/billing';
import { reportError } from '../../utils/device/crashReports';
import { isTemporary, toFailure } from '../../utils/network/errors';
import { configApi } from '../config/configApi';
import { meChanged } from '../me/slice';
import { creditsApi } from './creditsApi';
import { sandboxBilling } from './sandboxBilling';
import { paymentEnded } from './slice';

/** @import { Billing, PurchaseOutcome, StorePurchase } from '../../utils/device/types' */
/** @import { Thunk } from '../types' */
/** @import { Progress } from './slice' */

/** @typedef {{ kind: 'phone' | 'sandbox', billing: Billing } | { kind: 'none', billing?: never }} Connection */

/** @returns {Thunk<Promise<Connection>>} */
const openConnection =
  () =>
  async (dispatch, _getState, { network }) => {
    const config = configApi.endpoints.getConfig.initiate(undefined, { subscribe: false });
    const { demo } = await dispatch(config).unwrap();
    const onOutcome = (/** @type {PurchaseOutcome} */ outcome) => dispatch(paymentEnded(outcome));
    if (demo) return { kind: 'sandbox', billing: sandboxBilling(network, onOutcome) };
    if (!billingAvailable) return { kind: 'none' };
    return { kind: 'phone', billing: await connectBilling(onOutcome) };
  };

/** @type {(error: unknown) => Progress} */
function progressAfter(error) {
  const { code, message } = toFailure(error);
  if (code === 'purchase_pending') return { step: 'pending' };
  if (code === 'wrong_account') return { step: 'otherAccount' };
  return isTemporary(error) ? { step: 'delayed' } : { step: 'refused', message };
}

/**
 * Hands a receipt to the server. The store keeps the purchase until it is finished, and the server
 * grants each receipt once, so stopping at any point and starting again is safe.
 * @param {Billing} billing
 * @param {StorePurchase} purchase
 * @returns {Thunk<Promise<Progress>>}
 */
const grantAndFinish = (billing, purchase) => async (dispatch) => {
  const { platform, receipt, productId } = purchase;
  const { data, error } = await dispatch(
    creditsApi.endpoints.redeemReceipt.initiate({ platform, receipt }, { track: false }),
  );
  if (data) dispatch(meChanged({ balance: data.balance }));
  // A refunded purchase can never be granted, and until it is finished Play will not sell its pack.
  const isSettled = data || toFailure(error).code === 'purchase_refunded';
  // If this fails, the next pass finishes it.
  if (isSettled) await billing.finish(purchase).catch(reportError);
  return data ? { step: 'granted', productId } : progressAfter(error);
};

/** The app's one connection to a store, and the purchases that are being redeemed through it. */
export function createStoreConnection() {
  /** @type {Promise<Connection> | undefined} */
  let connection;
  /** @type {Map<string, Promise<Progress>>} */
  const redeeming = new Map();

  /** @returns {Thunk<Promise<Connection>>} */
  const connect = () => (dispatch) =>
    (connection ??= dispatch(openConnection()).catch((error) => {
      connection = undefined;
      throw error;
    }));

  /** @type {(purchase: StorePurchase) => Thunk<Promise<Progress>>} */
  const redeem = (purchase) => async (dispatch) => {
    const { billing } = await dispatch(connect());
    if (!billing) return { step: 'unreachable' };
    const result =
      redeeming.get(purchase.id) ??
      dispatch(grantAndFinish(billing, purchase)).finally(() => redeeming.delete(purchase.id));
    redeeming.set(purchase.id, result);
    return result;
  };

  /** @returns {Thunk<Promise<Progress[]>>} */
  const redeemUnfinished = () => async (dispatch) => {
    const { billing } = await dispatch(connect());
    const results = [];
    // One at a time, so that the last balance to arrive is the latest.
    for (const purchase of (await billing?.unfinished()) ?? []) {
      results.push(await dispatch(redeem(purchase)));
    }
    return results;
  };

  const close = () => connection?.then(({ billing }) => billing?.close()).catch(() => {});

  return { connect, redeem, redeemUnfinished, close };
}
