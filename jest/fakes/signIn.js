import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { controls, emitterMethods, nativeError } from './support';

const APPLE_CANCELLED = '1001';

/**
 * Set `issueToken` to a function, which may be async, from the claims `{ nonce }` to an identity
 * token. While it is null the member cancels.
 */
export const appleAccount = controls(() => ({ issueToken: null }));

/** As `appleAccount`, with the claims `{ aud }`. `urlSchemes` are those of the iOS build. */
export const googleAccount = controls(() => ({
  issueToken: null,
  urlSchemes: ['com.googleusercontent.apps.ios'],
  configuration: null,
  signedIn: false,
  revoked: false,
}));

export const appleAuthModule = {
  ...emitterMethods,
  get isSupported() {
    return Platform.OS === 'ios';
  },
  async performRequest({ nonce }) {
    if (!appleAccount.issueToken) throw nativeError(APPLE_CANCELLED);
    const hashed = createHash('sha256').update(nonce).digest('hex');
    const identityToken = await appleAccount.issueToken({ nonce: hashed });
    return { identityToken, nonce, authorizationCode: 'apple-authorization-code' };
  },
};

/** The user defaults, as AppDelegate.swift registers them. */
export const settingsModule = {
  getConstants: () => ({
    settings: {
      get URLSchemes() {
        return googleAccount.urlSchemes;
      },
    },
  }),
};

function configured(action) {
  return async () => {
    if (!googleAccount.configuration) throw new Error('apiClient is null - call configure() first');
    return action();
  };
}

export const googleSignInModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled', SIGN_IN_REQUIRED: 'required' }),
  async configure(configuration) {
    googleAccount.configuration = configuration;
  },
  playServicesAvailable: async () => true,
  hasPreviousSignIn: () => googleAccount.signedIn,
  signIn: configured(async () => {
    const scheme = googleAccount.configuration.iosClientId?.split('.').reverse().join('.');
    if (Platform.OS === 'ios' && !googleAccount.urlSchemes.includes(scheme)) {
      throw new Error(`Your app is missing support for the following URL schemes: ${scheme}`);
    }
    if (!googleAccount.issueToken) throw nativeError('cancelled');
    const idToken = await googleAccount.issueToken({
      aud: googleAccount.configuration.webClientId,
    });
    googleAccount.signedIn = true;
    return { idToken };
  }),
  signInSilently: configured(() => {
    if (!googleAccount.signedIn) throw nativeError('required');
    return {};
  }),
  signOut: configured(() => void (googleAccount.signedIn = false)),
  revokeAccess: configured(() => {
    if (!googleAccount.signedIn) throw nativeError('required');
    Object.assign(googleAccount, { signedIn: false, revoked: true });
  }),
};
