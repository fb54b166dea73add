import { REFRESH_COOKIE_HEADER } from '../../common/rules';

/**
 * The server keeps the refresh token in an HttpOnly cookie, out of the reach of any script.
 * @type {import('./tokenStore').TokenStore}
 */
export const tokenStore = {
  headers: { [REFRESH_COOKIE_HEADER]: '1' },
  read: async () => ({}),
  save: async () => {},
  clear: async () => {},
  // Tabs share the cookie, so they take turns. A demo on a plain-HTTP LAN address has no locks.
  exclusively: async (task) =>
    isSecureContext ? await navigator.locks.request('refresh-token', task) : task(),
};
