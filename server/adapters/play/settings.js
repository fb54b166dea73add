import { JWT } from 'google-auth-library';
import { createRemoteJWKSet } from 'jose';
import { object, string } from 'yup';
import { readSettingFile, readSettingsGroup } from '../../platform/config.js';
import { TIMEOUT_MS, playApi } from './api.js';
import { playStore } from './index.js';

const API_URL = 'https://androidpublisher.googleapis.com/';
const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const SETTINGS = object({
  PLAY_PACKAGE_NAME: string().trim().required(),
  PLAY_SERVICE_ACCOUNT_FILE: string().required(),
  PLAY_PUSH_AUDIENCE: string().trim().required(),
  PLAY_PUSH_EMAIL: string().trim().lowercase().email().required(),
});

/**
 * The real Google Play, if it is set up. The key is always the given one: Google's search for
 * default credentials is never used.
 * @param {Record<string, string | undefined>} env
 */
export function playFromSettings(env) {
  const settings = readSettingsGroup(SETTINGS, env);
  if (!settings) return undefined;
  const { PLAY_PACKAGE_NAME: packageName, PLAY_PUSH_AUDIENCE: audience } = settings;

  const client = readSettingFile(settings, 'PLAY_SERVICE_ACCOUNT_FILE', (contents) => {
    const { client_email: email, private_key: key } = JSON.parse(String(contents));
    if (!email || !key) throw new Error("it is not a service account's JSON key");
    return new JWT({ email, key, scopes: [SCOPE], transporterOptions: { timeout: TIMEOUT_MS } });
  });
  const accessToken = async () => String((await client.getAccessToken()).token);
  const keys = createRemoteJWKSet(new URL(KEYS_URL));
  return playStore({
    packageName,
    api: playApi({ packageName, url: API_URL, accessToken }),
    sender: { keys, audience, email: settings.PLAY_PUSH_EMAIL },
  });
}
