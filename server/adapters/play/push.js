import { errors, jwtVerify } from 'jose';
import { Refusal } from '../../platform/errors.js';

/**
 * Who may push notifications. Anyone can get a token from Google for our audience, so the sender's
 * address is what proves it.
 * @typedef {{ keys: import('jose').JWTVerifyGetKey, audience: string, email: string }} PushSender
 */

/**
 * @typedef {object} DeveloperNotification
 * @property {string} [packageName]
 * @property {{ notificationType: number, purchaseToken: string }} [oneTimeProductNotification]
 * @property {{ productType: number, refundType: number, purchaseToken: string }} [voidedPurchaseNotification]
 */

export const GOOGLE_ISSUER = 'https://accounts.google.com';

/** The rest of what can go wrong is the token's fault. */
const KEYS_UNREADABLE = [errors.JWKSTimeout.code, errors.JWKSInvalid.code, errors.JOSEError.code];

/**
 * Authenticates a Pub/Sub push and gives the notification inside.
 * @param {PushSender} sender
 * @param {import('../storeTypes.js').StoreNotification} push
 * @returns {Promise<DeveloperNotification>}
 */
export async function openPush({ keys, audience, email }, { body, authorization = '' }) {
  const claims = await jwtVerify(authorization.replace(/^Bearer /i, ''), keys, {
    algorithms: ['RS256'],
    issuer: GOOGLE_ISSUER,
    audience,
    requiredClaims: ['exp'],
  }).then(
    ({ payload }) => payload,
    (cause) => {
      if (cause instanceof errors.JOSEError && !KEYS_UNREADABLE.includes(cause.code)) return null;
      throw new Refusal('unavailable', {}, { cause });
    },
  );
  if (claims?.email !== email || claims.email_verified !== true) {
    throw new Refusal('unauthorized', { message: 'Our Pub/Sub subscription did not send this.' });
  }
  try {
    return Object(JSON.parse(Buffer.from(Object(body).message.data, 'base64').toString()));
  } catch {
    throw new Refusal('bad_request', { message: 'message.data must be JSON in base64.' });
  }
}
