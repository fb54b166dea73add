// Google's OpenID Connect flow in a popup. Google sends the popup to a small page of ours, which
// passes the answer back over a broadcast channel.

/** @import { Provider, ProviderSettings, SignInWith } from './types' */

const AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const RETURN_PATH = '/google-sign-in.html';
const CHANNEL = 'google-sign-in';
const POLL_MS = 250;
/** The popup already counts as closed while it loads the return page. */
const RETURN_GRACE_MS = 3000;

/** @type {(settings: ProviderSettings) => Provider[]} */
export const availableProviders = ({ google }) => (google ? ['google'] : []);

/**
 * @param {Window} popup
 * @param {string} state Tells this attempt's answer from any other.
 * @returns {Promise<URLSearchParams | null>} Null when the member closes the popup.
 */
function awaitAnswer(popup, state) {
  return new Promise((resolve) => {
    const channel = new BroadcastChannel(CHANNEL);
    let closedForMs = 0;
    const poll = setInterval(() => {
      // A strict opener policy reports an open popup as closed, so focus must have come back too.
      closedForMs = popup.closed && document.hasFocus() ? closedForMs + POLL_MS : 0;
      if (closedForMs > RETURN_GRACE_MS) settle(null);
    }, POLL_MS);
    channel.onmessage = ({ data }) => {
      const answer = new URLSearchParams(data);
      if (answer.get('state') === state) settle(answer);
    };

    /** @param {URLSearchParams | null} answer */
    function settle(answer) {
      clearInterval(poll);
      channel.close();
      resolve(answer);
    }
  });
}

/** @type {SignInWith} */
export async function signInWith(provider, { google }, fetchNonce) {
  if (provider !== 'google' || !google) throw new Error(`A browser cannot use ${provider} here.`);
  // Opened before anything is awaited, while the press still counts as the member's.
  const popup = window.open('', '_blank', 'popup,width=480,height=640');
  if (!popup) throw Object.assign(new Error('The popup was blocked.'), { code: 'popup_blocked' });
  const nonce = await fetchNonce().catch((error) => {
    popup.close();
    throw error;
  });

  const state = crypto.randomUUID();
  const query = new URLSearchParams({
    client_id: google.webClientId,
    redirect_uri: new URL(RETURN_PATH, location.origin).href,
    response_type: 'id_token',
    scope: 'openid email',
    prompt: 'select_account',
    nonce,
    state,
  });
  popup.location.replace(`${AUTHORIZATION_URL}?${query}`);

  const answer = await awaitAnswer(popup, state);
  if (!answer || answer.get('error') === 'access_denied') return null;
  const idToken = answer.get('id_token');
  if (!idToken) throw new Error(`Google refused the sign-in: ${answer.get('error')}.`);
  return { idToken, nonce };
}

// The browser holds no Google session or access token, so there is nothing to end or revoke.

/** @type {(settings: ProviderSettings) => Promise<void>} */
export const signOutOfGoogle = async () => {};

/** @type {(settings: ProviderSettings) => Promise<void>} */
export const revokeGoogleAccess = async () => {};
