import { io } from 'socket.io-client';
import { APP_VERSION, EVENTS_MISSED, REFETCH_SPREAD } from '../../common/rules';
import { ApiError, offlineError } from './errors';
import { HEALTH_CHECK } from './http';

/** @import { ClientEvents, ErrorBody, ServerEvents } from '../../common/rules' */
/** @import { Auth } from './auth' */

const ACK_TIMEOUT_MS = 10_000;
const QUICK_RETRY_MS = 250;
const SLOW_RETRY_MS = 2_000;

/**
 * @typedef {object} SocketEvents
 * @property {() => void} onConnect
 * @property {() => void} onDisconnect
 * @property {(name: keyof ServerEvents, payload: unknown) => void} onEvent
 * @property {(reachable: boolean) => void} onReachable
 * @property {() => void} onOutdated
 * @property {(withinMs: number) => void} onSpread
 */

/**
 * @template {keyof ClientEvents} Name
 * @typedef {Exclude<Parameters<NonNullable<Parameters<ClientEvents[Name]>[1]>>[0], { error: ErrorBody }>} Ack
 */

/**
 * The realtime connection, which stays up from `open` until `close`.
 * @param {string} serverUrl
 * @param {Auth} auth
 * @param {SocketEvents} events
 */
export function createSocket(serverUrl, auth, events) {
  const { onConnect, onDisconnect, onEvent, onOutdated, onReachable, onSpread } = events;
  /** @type {string | undefined} */
  let token;
  /** @type {string | undefined} */
  let refusedToken;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;
  let wasRefused = false;

  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    async auth(answer) {
      const { engine } = socket.io;
      // With no token the server refuses the handshake, which leads to another try.
      token = await auth.accessToken(refusedToken).catch(() => undefined);
      // The connection may have been replaced meanwhile, and a second handshake would break it.
      if (engine === socket.io.engine) answer({ token, appVersion: APP_VERSION });
    },
  });

  /**
   * Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
   * @param {number} delay
   */
  function connectAfter(delay) {
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), delay);
  }

  socket.onAny((name, payload) => {
    if (name === EVENTS_MISSED) onConnect();
    else if (name === REFETCH_SPREAD) onSpread(payload.withinMs);
    else onEvent(name, payload);
  });
  socket.on('connect', () => {
    wasRefused = false;
    onReachable(true);
    onConnect();
  });
  socket.on('disconnect', (reason) => {
    onDisconnect();
    if (reason !== 'io server disconnect') return;
    // The token expired, or the account was signed out or blocked. A refresh finds out which.
    refusedToken = token;
    connectAfter(QUICK_RETRY_MS);
  });
  socket.on('connect_error', (/** @type {Error & { data?: ErrorBody }} */ { data }) => {
    // Some networks stop sockets alone, so a plain request says whether the app is offline.
    if (socket.active) return void auth.request(HEALTH_CHECK).catch(() => {});
    if (data?.code === 'update_required') return onOutdated();
    if (data?.code === 'unauthorized' || data?.code === 'blocked') refusedToken = token;
    // A first refusal is routine: the token expired while the app was in the background.
    connectAfter(wasRefused ? SLOW_RETRY_MS : QUICK_RETRY_MS);
    wasRefused = true;
  });

  return {
    open() {
      socket.connect();
    },

    close() {
      clearTimeout(retry);
      socket.disconnect();
    },

    /**
     * Sends an event and resolves to its acknowledgement. Nothing is buffered while offline.
     * @template {keyof ClientEvents} Name
     * @param {Name} name
     * @param {Parameters<ClientEvents[Name]>[0]} payload
     * @returns {Promise<Ack<Name>>}
     */
    async send(name, payload) {
      if (!socket.connected) throw offlineError();
      const answer = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(/** @type {string} */ (name), payload)
        .catch(() => Promise.reject(offlineError()));
      if (answer?.error) throw new ApiError(answer.error);
      return answer;
    },
  };
}
