import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform, Settings } from 'react-native';

/** @import { Provider, ProviderSettings, SignInWith, SocialCredential } from './types' */

/**
 * Google's iOS SDK crashes unless the app's URL schemes include its client id, reversed.
 * AppDelegate.swift publishes this build's.
 * @param {string | null} iosClientId
 */
function canReturnFromGoogle(iosClientId) {
  const schemes = /** @type {string[]} */ (Settings.get('URLSchemes'));
  return schemes.includes(iosClientId?.split('.').reverse().join('.') ?? '');
}

/**
 * The providers that both the server and this phone support, in the order to show them.
 * @param {ProviderSettings} settings
 */
export function availableProviders({ apple, google }) {
  /** @type {Provider[]} */
  const providers = [];
  if (apple && appleAuth.isSupported) providers.push('apple');
  if (google && (Platform.OS === 'android' || canReturnFromGoogle(google.iosClientId)))
    providers.push('google');
  return providers;
}

/**
 * @param {string} nonce The library hashes it before Apple sees it.
 * @returns {Promise<SocialCredential | null>}
 */
async function signInWithApple(nonce) {
  const response = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    })
    .catch((error) => {
      if (error.code === appleAuth.Error.CANCELED) return null;
      throw error;
    });
  if (!response) return null;
  const { identityToken, authorizationCode } = response;
  if (!identityToken) throw new Error('Apple returned no identity token.');
  return { idToken: identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
}

/** @param {ProviderSettings} settings */
function configureGoogle({ google }) {
  if (!google) throw new Error('The server has no Google client id.');
  GoogleSignin.configure({
    webClientId: google.webClientId,
    iosClientId: google.iosClientId ?? undefined,
  });
}

/**
 * @param {ProviderSettings} settings
 * @returns {Promise<SocialCredential | null>}
 */
async function signInWithGoogle(settings) {
  configureGoogle(settings);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Android would otherwise reuse the last account without offering a choice.
  await signOutOfGoogle(settings);
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  if (!data.idToken) throw new Error('Google returned no identity token. Check the web client id.');
  return { idToken: data.idToken };
}

/** @type {SignInWith} */
export const signInWith = async (provider, settings, fetchNonce) =>
  provider === 'apple' ? signInWithApple(await fetchNonce()) : signInWithGoogle(settings);

/**
 * Call it on sign-out, so that the next member's deletion cannot revoke this one's access.
 * @param {ProviderSettings} settings
 */
export async function signOutOfGoogle(settings) {
  if (!settings.google || !GoogleSignin.hasPreviousSignIn()) return;
  configureGoogle(settings);
  await GoogleSignin.signOut();
}

/**
 * Call it on account deletion. It does nothing for a member who signed in another way.
 * @param {ProviderSettings} settings
 */
export async function revokeGoogleAccess(settings) {
  if (!settings.google || !GoogleSignin.hasPreviousSignIn()) return;
  configureGoogle(settings);
  // After a relaunch the SDK has no current user until it has restored the sign-in.
  const { type } = await GoogleSignin.signInSilently();
  if (type === 'success') await GoogleSignin.revokeAccess();
}
