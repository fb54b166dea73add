import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { cleanEmail } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';

const CLOCK_TOLERANCE_SECONDS = 30;

/**
 * Checks OpenID Connect identity tokens against a provider's published keys.
 * @param {{ name: string, keysUrl: string, issuer: string[], audience: string[] }} provider
 */
export function idTokenVerifier({ name, keysUrl, issuer, audience }) {
  const publishedKeys = createRemoteJWKSet(new URL(keysUrl));

  /** @type {import('jose').JWTVerifyGetKey} */
  const keyFor = (header, token) =>
    publishedKeys(header, token).catch((cause) => {
      const isUnknownKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) throw cause;
      const message = `${name} could not be reached. Try again in a moment.`;
      throw new Refusal('unavailable', { message }, { cause });
    });

  /**
   * @param {string} idToken
   * @param {Date} now
   */
  return async (idToken, now) => {
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: now,
    }).catch((error) => {
      throw error instanceof Refusal ? error : new Refusal('invalid_token');
    });
    // Apple may send the flag as text.
    const isVerified = String(payload.email_verified) === 'true';
    const email =
      isVerified && typeof payload.email === 'string' ? cleanEmail(payload.email) : null;
    return { sub: String(payload.sub), email, claims: payload };
  };
}
