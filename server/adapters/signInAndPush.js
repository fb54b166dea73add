import { Type } from 'typebox';
import { allOrNone, fileSetting, requiredWith, textSetting } from '../platform/settingTypes.js';
import { readAppleKey, readServiceAccount } from './keyFiles.js';
import { fcmPushAs } from './push.js';
import { appleSignIn } from './signIn/apple.js';
import { googleSignIn } from './signIn/google.js';

/** Each service is off until it is given its settings. */
export const SIGN_IN_AND_PUSH_SETTINGS = {
  ...allOrNone({
    APPLE_SIGN_IN_CLIENT_ID: Type.String(),
    APPLE_SIGN_IN_TEAM_ID: Type.String(),
    APPLE_SIGN_IN_KEY_ID: Type.String(),
    APPLE_SIGN_IN_KEY_FILE: fileSetting("Apple's .p8 key", readAppleKey),
  }),
  GOOGLE_WEB_CLIENT_ID: Type.Optional(textSetting(requiredWith(['GOOGLE_IOS_CLIENT_ID']))),
  GOOGLE_IOS_CLIENT_ID: Type.Optional(Type.String()),
  FCM_SERVICE_ACCOUNT_FILE: Type.Optional(
    fileSetting("a service account's JSON key", readServiceAccount),
  ),
};

/**
 * @param {Partial<Record<keyof typeof SIGN_IN_AND_PUSH_SETTINGS, string>>} config
 * @returns {Promise<Pick<import('./types.js').Adapters, 'appleSignIn' | 'googleSignIn' | 'push'>>}
 */
export async function signInAndPushAdapters(config) {
  const {
    APPLE_SIGN_IN_CLIENT_ID: clientId = '',
    APPLE_SIGN_IN_TEAM_ID: teamId = '',
    APPLE_SIGN_IN_KEY_ID: keyId = '',
    APPLE_SIGN_IN_KEY_FILE: keyFile,
    GOOGLE_WEB_CLIENT_ID: webClientId,
    GOOGLE_IOS_CLIENT_ID: iosClientId,
    FCM_SERVICE_ACCOUNT_FILE: accountFile,
  } = config;
  return {
    ...(keyFile && {
      appleSignIn: appleSignIn({ clientId, teamId, keyId, privateKey: readAppleKey(keyFile) }),
    }),
    ...(webClientId && { googleSignIn: googleSignIn({ webClientId, iosClientId }) }),
    ...(accountFile && { push: await fcmPushAs(readServiceAccount(accountFile)) }),
  };
}
