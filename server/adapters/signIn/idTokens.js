import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { cleanEmail } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';

const CLOCK_TOLERANCE_SECONDS = 30;

/**
 * Checks a provider's tokens against its published keys.
 * @param {{ name: string, keysUrl: string, issuer: string[], audience: string[] }} provider
 */
export function tokenVerifier({ name, keysUrl, issuer, audience }) {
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
   * @param {string} token
   * @param {Date} now
   * @param {string[]} requiredClaims
   */
  async function claimsOf(token, now, requiredClaims) {
    const { payload } = await jwtVerify(token, keyFor, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: now,
    }).catch((error) => {
      throw error instanceof Refusal ? error : new Refusal('invalid_token');
    });
    return payload;
  }

  /**
   * @param {string} idToken an OpenID Connect identity token
   * @param {Date} now
   */
  async function identityOf(idToken, now) {
    const claims = await claimsOf(idToken, now, ['sub', 'exp']);
    // Apple may send the flag as text.
    const isVerified = String(claims.email_verified) === 'true';
    const email = isVerified && typeof claims.email === 'string' ? cleanEmail(claims.email) : null;
    return { sub: String(claims.sub), email, claims };
  }

  return { claimsOf, identityOf };
}
