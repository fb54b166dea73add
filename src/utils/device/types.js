// What each wrapper and its `.web.js` twin agree on.

/** @import { PublicConfig } from '../../common/rules' */
/** @import { LocalFile, LocalVideo } from './localFile' */

/**
 * @typedef {{ status: 'found', lat: number, lng: number }
 *   | { status: 'denied' | 'unavailable' }} LocationResult
 */

/** @typedef {{ status: 'cancelled' | 'denied' }} NothingPicked */
/**
 * `leftOut` counts photos past the limit, which a browser's dialog cannot enforce.
 * @typedef {{ status: 'picked', photos: LocalFile[], leftOut: number } | NothingPicked} PhotosResult
 */
/** @typedef {{ status: 'picked', video: LocalVideo } | NothingPicked} VideoResult */

/** @typedef {'ios' | 'android'} PhonePlatform */

/** @typedef {{ id: string, productId: string, platform: PhonePlatform, receipt: string }} StorePurchase */
/**
 * @typedef {{ status: 'purchased', purchase: StorePurchase }
 *   | { status: 'pending' | 'cancelled' }
 *   | { status: 'failed', code: string }} PurchaseOutcome
 */
/**
 * An open connection to the store.
 * @typedef {object} Billing
 * @property {(productIds: string[]) => Promise<Record<string, string>>} prices Formatted by the
 *   store. A product that it does not sell is absent.
 * @property {(productId: string, userId: string) => Promise<void>} buy Opens the payment sheet. It
 *   never rejects: every outcome goes to the connection's listener.
 * @property {() => Promise<StorePurchase[]>} unfinished Paid for and not yet finished.
 * @property {(purchase: StorePurchase) => Promise<void>} finish Call it only once the server has
 *   granted the credits, or said that the store refunded them. Safe to repeat.
 * @property {() => Promise<void>} close
 */

/** @typedef {{ token: string, platform: PhonePlatform }} PushDevice */
/** @typedef {{ path: string }} PushData the address of the screen that it opens */

/** @typedef {'apple' | 'google'} Provider */
/** @typedef {PublicConfig['providers']} ProviderSettings */
/**
 * The body of `POST /auth/apple` or `/auth/google`.
 * @typedef {{ idToken: string, nonce?: string, authorizationCode?: string }} SocialCredential
 */
/**
 * Resolves to null when the member cancels. Call it straight from the press, or a browser blocks
 * its popup.
 * @callback SignInWith
 * @param {Provider} provider
 * @param {ProviderSettings} settings
 * @param {() => Promise<string>} fetchNonce
 * @returns {Promise<SocialCredential | null>}
 */

export {};
