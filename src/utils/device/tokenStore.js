import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/**
 * Where the refresh token rests between launches.
 * @typedef {object} TokenStore
 * @property {Record<string, string>} headers sent with every sign-in, refresh and sign-out
 * @property {() => Promise<{ refreshToken?: string } | null>} read the proof to send, if any
 * @property {(refreshToken: string | undefined) => Promise<void>} save
 * @property {() => Promise<void>} clear
 * @property {<Result>(task: () => Promise<Result>) => Promise<Result>} exclusively runs a task
 *   while no other copy of the app uses the token
 */

const service = 'gift-dating.session';

/** @type {TokenStore} */
export const tokenStore = {
  headers: {},
  async read() {
    const saved = await getGenericPassword({ service });
    return saved ? { refreshToken: saved.password } : null;
  },
  async save(refreshToken) {
    if (!refreshToken) return;
    await setGenericPassword('refreshToken', refreshToken, {
      service,
      // Readable when a notification wakes the app, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
  exclusively: (task) => task(),
};
