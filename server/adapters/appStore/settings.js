import { X509Certificate, createHash, createPrivateKey } from 'node:crypto';
import { number, object, string } from 'yup';
import { readSettingFile, readSettingsGroup } from '../../platform/config.js';
import { notificationHistory } from './history.js';
import { appStore } from './index.js';

const API_URL = 'https://api.storekit.apple.com';
const APPLE_ROOT_CA_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

const SETTINGS = object({
  APP_STORE_BUNDLE_ID: string().trim().required(),
  APP_STORE_APP_ID: number().typeError("${path} must be the app's numeric Apple ID").required(),
  APP_STORE_ROOT_CERT_FILE: string().required(),
  APP_STORE_ISSUER_ID: string().trim().required(),
  APP_STORE_KEY_ID: string().trim().required(),
  APP_STORE_KEY_FILE: string().required(),
});

/**
 * The real App Store, if it is set up. No setting can make it trust any root but Apple's.
 * @param {Record<string, string | undefined>} env
 */
export function appStoreFromSettings(env, rootSha256 = APPLE_ROOT_CA_G3) {
  const settings = readSettingsGroup(SETTINGS, env);
  if (!settings) return undefined;
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appAppleId } = settings;
  const { APP_STORE_ISSUER_ID: issuerId, APP_STORE_KEY_ID: keyId } = settings;

  const root = readSettingFile(settings, 'APP_STORE_ROOT_CERT_FILE', (contents) => {
    const { raw } = new X509Certificate(contents);
    if (createHash('sha256').update(raw).digest('hex') === rootSha256) return raw;
    throw new Error('it is not "Apple Root CA - G3"');
  });
  const privateKey = readSettingFile(settings, 'APP_STORE_KEY_FILE', (contents) =>
    String(createPrivateKey(contents).export({ type: 'pkcs8', format: 'pem' })),
  );
  return appStore(
    { root, checkRevocation: true, bundleId, appAppleId },
    notificationHistory({ url: API_URL, privateKey, keyId, issuerId, bundleId }),
  );
}
