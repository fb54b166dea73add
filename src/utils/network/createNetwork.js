import { createAuth } from './auth';
import { createHttp } from './http';
import { recoverLostReplies } from './lostReplies';
import { createSocket } from './socket';

/** @import { TokenStore } from '../device/tokenStore' */
/** @import { AuthEvents } from './auth' */
/** @import { LostReplyEvents } from './lostReplies' */
/** @import { SocketEvents } from './socket' */

/** @typedef {ReturnType<typeof createNetwork>} Network */

/**
 * All of one device's traffic with the server. It reports upward only through `events`.
 * @param {string} serverUrl
 * @param {TokenStore} tokenStore
 * @param {AuthEvents & LostReplyEvents & SocketEvents} events
 */
export function createNetwork(serverUrl, tokenStore, events) {
  const send = recoverLostReplies(createHttp(serverUrl, events), events);
  const auth = createAuth(send, tokenStore, events);
  return { ...auth, socket: createSocket(serverUrl, auth, events) };
}
