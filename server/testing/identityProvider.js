import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { SignJWT, UnsecuredJWT, jwtVerify } from 'jose';
import { startLoopback } from './loopback.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const newSigningKey = () => ({
  kid: randomUUID(),
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
});

/** Publishes keys and signs identity tokens, and has Apple's token and revocation endpoints. */
export async function startIdentityProvider() {
  const client = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apple = { clientId: 'app.example', teamId: 'TEAM123456', keyId: 'KEY1234567' };
  const codes = new Map();
  const provider = {
    key: newSigningKey(),
    revoked: [],
    sign: (claims, key = provider.key) =>
      new SignJWT({ exp: Math.floor(Date.now() / 1000) + 3600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: key.kid })
        .sign(key.privateKey),
    issueCode(sub) {
      const code = randomUUID();
      codes.set(code, sub);
      return code;
    },
  };

  async function isOurClient(form) {
    const { protectedHeader } = await jwtVerify(form.get('client_secret'), client.publicKey, {
      issuer: apple.teamId,
      subject: apple.clientId,
      audience: APPLE_ISSUER,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => ({}));
    return protectedHeader?.kid === apple.keyId && form.get('client_id') === apple.clientId;
  }

  const service = await startLoopback(async ({ url: { pathname: path }, body }) => {
    if (path === '/auth/keys') {
      const { kid, publicKey } = provider.key;
      return [200, { keys: [{ ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256' }] }];
    }
    const form = new URLSearchParams(body);
    if (!(await isOurClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke') {
      provider.revoked.push(form.get('token'));
      return [200];
    }
    const sub = codes.get(form.get('code'));
    if (!codes.delete(form.get('code')) || form.get('grant_type') !== 'authorization_code') {
      return [400, { error: 'invalid_grant' }];
    }
    return [200, { refresh_token: `refresh-${sub}`, id_token: new UnsecuredJWT({ sub }).encode() }];
  });

  return Object.assign(provider, {
    service,
    keysUrl: `${service.url}/auth/keys`,
    appleSettings: { ...apple, privateKey: client.privateKey, baseUrl: service.url },
  });
}
