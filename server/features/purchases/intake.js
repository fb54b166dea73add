import { Refusal } from '../../platform/errors.js';
import { balanceOf } from '../credits/ledger.js';
import { recordReport } from './record.js';

/** @import { StoreNotification, StorePlatform, StoreReport } from '../../adapters/storeTypes.js' */
/** @import { Context } from '../../platform/context.js' */

export const STORE_NAMES = { ios: 'the App Store', android: 'Google Play' };
export const PLATFORMS = /** @type {StorePlatform[]} */ (Object.keys(STORE_NAMES));

/**
 * Grants a member the purchase that their receipt proves. A repeat changes nothing.
 * @param {Context} context
 * @param {string} userId
 * @param {{ platform: StorePlatform, receipt: string }} claim
 * @returns {Promise<number>} the balance
 */
export async function redeemReceipt(context, userId, { platform, receipt }) {
  const report = await storeFor(context, platform).verifyReceipt(receipt.trim());
  const refusal = await record(context, report, userId);
  if (refusal) throw new Refusal(refusal);
  // The credits are granted, so this is no failure: the app finishes the purchase next, and the
  // store's notification is repeated until we have acknowledged it.
  await report.acknowledge?.().catch((error) => {
    context.log.warn({ err: error.cause ?? error }, 'A purchase could not be acknowledged');
  });
  return balanceOf(context.scope(), userId);
}

/**
 * @param {Context} context
 * @param {StorePlatform} platform
 * @param {StoreNotification} notification
 */
export async function receiveNotification(context, platform, notification) {
  const report = await storeFor(context, platform).readNotification(notification);
  if (report) await applyReport(context, report);
}

/**
 * Applies a report that no member is waiting for, so a refusal is only logged.
 * @param {Context} context
 * @param {StoreReport} report
 */
export async function applyReport(context, report) {
  const refusal = await record(context, report);
  if (refusal) context.log.info({ refusal }, "A store's report granted nothing");
  else await report.acknowledge?.();
}

/**
 * @param {Context} context
 * @param {StoreReport} report
 * @param {string} [claimantId]
 */
function record({ config, transact }, report, claimantId) {
  const sandboxCap = config.SANDBOX_CREDITS_PER_ACCOUNT;
  return transact((tx) => recordReport(tx, report, { claimantId, sandboxCap }));
}

/**
 * @param {Context} context
 * @param {StorePlatform} platform
 */
function storeFor({ adapters }, platform) {
  const store = adapters.stores?.[platform];
  if (store) return store;
  const message = `Purchases through ${STORE_NAMES[platform]} are not set up on this server.`;
  throw new Refusal('not_configured', { message });
}
