import { createHmac, createSecretKey, hkdfSync } from 'node:crypto';

/** @import { KeyObject } from 'node:crypto' */
/** @typedef {ReturnType<typeof deriveKeys>} Keys */

/**
 * One key for each purpose, so that nothing signed for one passes as another.
 * @param {string} secret
 */
export function deriveKeys(secret) {
  const keyFor = (/** @type {string} */ purpose) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  return {
    accessTokens: keyFor('access tokens'),
    appeals: keyFor('appeals'),
    appleTokens: keyFor('apple tokens'),
    cursors: keyFor('cursors'),
    mediaUrls: keyFor('media urls'),
    requests: keyFor('requests'),
    refreshTokens: keyFor('refresh tokens'),
    positions: keyFor('positions'),
    signInCodes: keyFor('sign-in codes'),
    subjects: keyFor('subjects'),
    unsubscribe: keyFor('unsubscribe'),
  };
}

/**
 * @param {KeyObject} key
 * @param {string} text
 */
export function keyedHash(key, text) {
  return createHmac('sha256', key).update(text).digest('base64url');
}
