import { createHash } from 'node:crypto';
import { SignJWT, decodeJwt } from 'jose';
import { Refusal } from '../../platform/errors.js';
import { tokenVerifier } from './idTokens.js';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

/**
 * @param {object} settings
 * @param {string} settings.clientId the iOS app's bundle id
 * @param {string} settings.teamId
 * @param {string} settings.keyId
 * @param {import('node:crypto').KeyObject} settings.privateKey
 * @param {string} [settings.baseUrl]
 * @returns {import('../types.js').AppleSignIn}
 */
export function appleSignIn({ clientId, teamId, keyId, privateKey, baseUrl = ISSUER }) {
  const { claimsOf, identityOf } = tokenVerifier({
    name: 'Apple',
    keysUrl: `${baseUrl}/auth/keys`,
    issuer: [ISSUER],
    audience: [clientId],
  });

  /**
   * @param {string} path
   * @param {Record<string, string>} fields
   */
  async function post(path, fields) {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (response.ok) return answer;
    throw new Error(`Apple answered ${path} with ${response.status}: ${answer.slice(0, 200)}`);
  }

  return {
    async verify({ idToken, nonce = '' }, now) {
      const { sub, email, claims } = await identityOf(idToken, now);
      // The app's library hashes the nonce before Apple sees it.
      const hashed = createHash('sha256').update(nonce).digest('hex');
      if (claims.nonce !== hashed) throw new Refusal('invalid_token');
      return { sub, email };
    },
    async readNotification(payload, now) {
      const { events } = await claimsOf(payload, now, ['events']);
      // Apple's documentation shows an object, and its servers send that object as JSON text.
      const { type, sub } = typeof events === 'string' ? JSON.parse(events) : events;
      return { type, sub };
    },
    async exchange(code) {
      const answer = await post('/auth/token', { grant_type: 'authorization_code', code });
      const { refresh_token: refreshToken, id_token: idToken } = JSON.parse(answer);
      return { refreshToken, sub: String(decodeJwt(idToken).sub) };
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
