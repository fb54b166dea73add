import { X509Certificate, createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRemoteJWKSet } from 'jose';
import { Type } from 'typebox';
import { allOrNone, fileSetting, mustBe, textSetting } from '../platform/settingTypes.js';
import { notificationHistory } from './appStore/history.js';
import { appStore } from './appStore/index.js';
import { readAppleKey, readServiceAccount } from './keyFiles.js';
import { playApi } from './play/api.js';
import { playStore } from './play/index.js';
import { accessTokensOf } from './serviceAccount.js';

/** @typedef {Record<keyof typeof STORE_SETTINGS, string>} Settings */

const APPLE_API = {
  url: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};
const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
const PLAY_API = 'https://androidpublisher.googleapis.com/';
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs';

/**
 * Only Apple's own root passes, so no setting can make production trust a home-made chain.
 * @param {string} path
 */
function readAppleRoot(path) {
  const { raw } = new X509Certificate(readFileSync(path));
  if (createHash('sha256').update(raw).digest('hex') === APPLE_ROOT_SHA256) return raw;
  throw new Error('Its fingerprint is that of another certificate');
}

/** Each store refuses every purchase until it is given all of its settings. */
export const STORE_SETTINGS = {
  ...allOrNone({
    APP_STORE_BUNDLE_ID: Type.String(),
    APP_STORE_APP_ID: textSetting(mustBe((id) => /^\d+$/.test(id), "the app's numeric Apple ID")),
    APP_STORE_ROOT_CERT_FILE: fileSetting('the certificate "Apple Root CA - G3"', readAppleRoot),
    APP_STORE_ISSUER_ID: Type.String(),
    APP_STORE_KEY_ID: Type.String(),
    APP_STORE_KEY_FILE: fileSetting("Apple's .p8 key", readAppleKey),
  }),
  ...allOrNone({
    PLAY_PACKAGE_NAME: Type.String(),
    PLAY_SERVICE_ACCOUNT_FILE: fileSetting("a service account's JSON key", readServiceAccount),
    PLAY_PUSH_AUDIENCE: Type.String(),
    PLAY_PUSH_EMAIL: Type.String({
      clean: (/** @type {string} */ text) => text.toLowerCase(),
      checks: [mustBe((email) => /^[^\s@]+@[^\s@]+$/.test(email), 'an e-mail address')],
    }),
  }),
};

/**
 * The real stores that are set up.
 * @param {Partial<Settings>} config
 * @returns {Promise<import('./types.js').Adapters['stores']>}
 */
export async function storeAdapters(config) {
  const settings = /** @type {Settings} */ (config);
  return {
    ios: config.APP_STORE_BUNDLE_ID ? realAppStore(settings) : undefined,
    android: config.PLAY_PACKAGE_NAME ? await realPlay(settings) : undefined,
  };
}

/** @param {Settings} settings */
function realAppStore(settings) {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_ISSUER_ID: issuerId } = settings;
  const root = readAppleRoot(settings.APP_STORE_ROOT_CERT_FILE);
  const key = readAppleKey(settings.APP_STORE_KEY_FILE).export({ type: 'pkcs8', format: 'pem' });
  const keyId = settings.APP_STORE_KEY_ID;
  return appStore(
    { root, checkRevocation: true, bundleId, appAppleId: Number(settings.APP_STORE_APP_ID) },
    notificationHistory({ ...APPLE_API, privateKey: String(key), keyId, issuerId, bundleId }),
  );
}

/** @param {Settings} settings */
async function realPlay(settings) {
  const { PLAY_PACKAGE_NAME: packageName, PLAY_PUSH_AUDIENCE: audience } = settings;
  const account = readServiceAccount(settings.PLAY_SERVICE_ACCOUNT_FILE);
  const accessToken = await accessTokensOf(account, PLAY_SCOPE);
  const keys = createRemoteJWKSet(new URL(GOOGLE_KEYS));
  return playStore({
    packageName,
    api: playApi({ packageName, url: PLAY_API, accessToken }),
    sender: { keys, audience, email: settings.PLAY_PUSH_EMAIL },
  });
}
