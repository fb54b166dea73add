// What the App Store and Google Play look like to the rest of the server.

/** @typedef {'ios' | 'android'} StorePlatform */

/**
 * @typedef {object} Purchase
 * @property {string} productId
 * @property {number} quantity
 * @property {string | null} accountId the member that the app bought it for, in lower case
 * @property {boolean} sandbox no money changed hands
 */

/**
 * How much of a purchase stands refunded: a total so far, never a step, so a repeat is harmless.
 * @typedef {object} Refund
 * @property {number} share from 0, after a reversal, to 1
 * @property {Date} [asOf] the newest report wins; without it, the share can only grow
 */

/**
 * What a store has vouched for about one transaction.
 * @typedef {object} StoreReport
 * @property {string} id unique across stores and environments
 * @property {Purchase} [purchase]
 * @property {Refund} [refund] absent when the store said nothing on the matter
 * @property {() => Promise<void>} [acknowledge] present if the store waits to hear of the grant
 */

/** @typedef {{ body: unknown, authorization?: string }} StoreNotification */

/**
 * Every method refuses with `unavailable` when the store cannot be asked.
 * @typedef {object} Store
 * @property {(receipt: string) => Promise<StoreReport>} verifyReceipt
 * @property {(notification: StoreNotification) => Promise<StoreReport | null>} readNotification
 *   null for one that is genuine and changes nothing
 * @property {(from: Date, until: Date) => AsyncIterable<StoreReport>} reportsBetween
 */

export {};
