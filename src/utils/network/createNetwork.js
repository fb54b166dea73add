import { createAuth } from './auth';
import { createHttp } from './http';
import { createSocket } from './socket';

/** @import { TokenStore } from '../device/tokenStore' */
/** @import { AuthEvents } from './auth' */
/** @import { SocketEvents } from './socket' */

/** @typedef {ReturnType<typeof createNetwork>} Network */

/**
 * All of one device's traffic with the server. It reports upward only through `events`.
 * @param {string} serverUrl
 * @param {TokenStore} tokenStore
 * @param {AuthEvents & SocketEvents} events
 */
export function createNetwork(serverUrl, tokenStore, events) {
  const auth = createAuth(createHttp(serverUrl, events.onReachable), tokenStore, events);
  return { ...auth, socket: createSocket(serverUrl, auth, events) };
}
