/** @import { Billing, PurchaseOutcome } from './types' */

export const billingAvailable = /** @type {boolean} */ (false);

/** @type {(onOutcome: (outcome: PurchaseOutcome) => void) => Promise<Billing>} */
export const connectBilling = () => Promise.reject(new Error('A browser has no store billing.'));
