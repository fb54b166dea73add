import { Refusal } from '../../platform/errors.js';
import { tokenVerifier } from './idTokens.js';

const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/**
 * @param {{ webClientId: string, iosClientId?: string, keysUrl?: string }} settings
 * @returns {import('../types.js').GoogleSignIn}
 */
export function googleSignIn({ webClientId, iosClientId, keysUrl = KEYS_URL }) {
  const { identityOf } = tokenVerifier({
    name: 'Google',
    keysUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: iosClientId ? [webClientId, iosClientId] : [webClientId],
  });

  return {
    clientIds: { webClientId, iosClientId: iosClientId ?? null },
    async verify({ idToken, nonce }, now) {
      const { sub, email, claims } = await identityOf(idToken, now);
      // The phones' library cannot pass our nonce on. A browser can, so its token must carry one.
      const isFromBrowser = (claims.azp ?? claims.aud) === webClientId;
      const isBound = nonce ? claims.nonce === nonce : !isFromBrowser;
      if (!isBound) throw new Refusal('invalid_token');
      return { sub, email };
    },
  };
}
