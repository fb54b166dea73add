import { Server } from 'socket.io';
import { MAX_JSON_BYTES } from '../../src/common/rules/index.js';
import { toRefusal } from './errors.js';
import { parserFor } from './validation.js';

/** @import { Static, TSchema } from 'typebox' */
/** @import { Socket } from 'socket.io' */
/** @import { Context } from './context.js' */
/** @import { Authenticate, Member } from './http/access.js' */

/** @typedef {ReturnType<typeof createRealtime>} Realtime */
/** @typedef {{ member: Member, socketId: string }} Caller */

const userRoom = (/** @type {string} */ id) => `user:${id}`;
const sessionRoom = (/** @type {string} */ id) => `session:${id}`;

/**
 * Socket.IO for signed-in members: it relays notices to their devices and takes their events.
 * @param {import('node:http').Server} httpServer
 * @param {Context} context
 * @param {Authenticate} authenticate
 */
export function createRealtime(httpServer, { events, clock, log }, authenticate) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
  });
  /** @type {Map<string, (caller: Caller, payload: unknown) => Promise<object>>} */
  const handlers = new Map();

  io.use((socket, next) => {
    authenticate(socket.handshake.auth.token).then(
      (member) => {
        socket.data = { member, socketId: socket.id };
        next();
      },
      (error) => {
        const { body } = toRefusal(error, log);
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { id, sessionId, expiresAt } = /** @type {Caller} */ (socket.data).member;
    socket.join([userRoom(id), sessionRoom(sessionId)]);
    // The token is checked only at the handshake, so the socket must not outlive it.
    const expiry = setTimeout(() => socket.disconnect(true), +expiresAt - +clock.realNow());
    socket.on('disconnect', () => clearTimeout(expiry));
    for (const name of handlers.keys()) socket.on(name, (...args) => answer(socket, name, args));
  });

  /**
   * @param {Socket} socket
   * @param {string} name
   * @param {unknown[]} args the payload, then the acknowledgement if the client asked for one
   */
  async function answer(socket, name, args) {
    const acknowledge = args.at(-1);
    const outcome = await handlers
      .get(name)?.(socket.data, args[0])
      .catch((error) => ({ error: toRefusal(error, log).body }));
    if (typeof acknowledge === 'function') acknowledge(outcome);
  }

  events.on('notice', ({ userId, name, payload, exceptSocketId }) => {
    io.to(userRoom(userId))
      .except(exceptSocketId ?? [])
      .emit(name, payload);
  });
  events.on('signedOut', ({ userId, sessionId }) => {
    io.in(sessionId ? sessionRoom(sessionId) : userRoom(userId)).disconnectSockets(true);
  });

  const isConnectedHere = (/** @type {string} */ userId) =>
    io.sockets.adapter.rooms.has(userRoom(userId));

  return {
    isConnectedHere,
    whoIsConnected: async (/** @type {string[]} */ userIds) =>
      new Set(userIds.filter(isConnectedHere)),
    /**
     * Answers a client event. A refusal is acknowledged as `{error}`.
     * @template {TSchema} Schema
     * @param {keyof import('../../src/common/rules/index.js').ClientEvents} name
     * @param {Schema} schema
     * @param {(caller: Caller, payload: Static<Schema>) => Promise<object>} handler
     */
    on(name, schema, handler) {
      const parse = parserFor(schema);
      handlers.set(name, async (caller, payload) => handler(caller, parse(payload)));
    },
    /** Closes the transports, which tells apps to reconnect by themselves. */
    close: () => io.engine.close(),
  };
}
