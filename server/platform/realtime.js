import { Server } from 'socket.io';
import { MAX_JSON_BYTES } from '../../src/common/rules/index.js';
import { SECOND } from './clock.js';
import { Refusal, toRefusal } from './errors.js';
import { isOwnOrigin } from './http/origins.js';
import { spreadRefetchAfterStart } from './refetchSpread.js';
import { createRelay } from './relay.js';
import { parserFor } from './validation.js';

/** @import { Static, TSchema } from 'typebox' */
/** @import { Socket } from 'socket.io' */
/** @import { Context } from './context.js' */
/** @import { Authenticate, Member } from './http/access.js' */

/** @typedef {ReturnType<typeof createRealtime>} Realtime */
/** @typedef {{ member: Member, socketId: string }} Caller */

/** A phone that has lost its network never answers the close frame. */
const CLOSE_TIMEOUT_MS = SECOND;

/**
 * Socket.IO for signed-in members: it relays events to their devices and takes their events.
 * @param {import('node:http').Server} httpServer
 * @param {Context} context
 * @param {Authenticate} authenticate
 */
export function createRealtime(httpServer, context, authenticate) {
  const { config, clock, log, redis } = context;
  let isClosing = false;
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: redis?.adapter,
    allowRequest: ({ headers }, decide) => decide(null, !isClosing && isOwnOrigin(config, headers)),
  });
  const { admit } = createRelay(io, context, authenticate);
  /** @type {Map<string, (caller: Caller, payload: unknown) => Promise<object>>} */
  const handlers = new Map();
  /** @type {Set<Promise<void>>} */
  const answering = new Set();
  /** @type {Set<import('node:stream').Duplex>} */
  const upgraded = new Set();
  httpServer.on('upgrade', (_request, connection) => {
    upgraded.add(connection.once('close', () => upgraded.delete(connection)));
  });

  io.use((socket, next) => {
    admit(socket).then(
      (admitted) => {
        socket.data = { ...admitted, socketId: socket.id };
        next();
      },
      (error) => {
        const { body } = toRefusal(error, log);
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  spreadRefetchAfterStart(io, clock);
  io.on('connection', (socket) => {
    const { member, rooms } = /** @type {Awaited<ReturnType<typeof admit>>} */ (socket.data);
    socket.join(rooms);
    // The token is checked only at the handshake, so the socket must not outlive it.
    const expiry = setTimeout(() => socket.disconnect(true), +member.expiresAt - +clock.realNow());
    socket.on('disconnect', () => clearTimeout(expiry));
    for (const name of handlers.keys()) {
      socket.on(name, (...args) => {
        const work = answer(socket, name, args).finally(() => answering.delete(work));
        answering.add(work);
      });
    }
  });

  /**
   * @param {Socket} socket
   * @param {string} name
   * @param {unknown[]} args the payload, then the acknowledgement if the client asked for one
   */
  async function answer(socket, name, args) {
    const acknowledge = args.at(-1);
    const outcome = isClosing
      ? { error: new Refusal('unavailable').body }
      : await handlers
          .get(name)?.(socket.data, args[0])
          .catch((error) => ({ error: toRefusal(error, log).body }));
    if (typeof acknowledge === 'function') acknowledge(outcome);
  }

  return {
    countSockets: () => io.sockets.sockets.size,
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
    /** Answers the events under way, then closes the transports, so apps reconnect by themselves. */
    async close() {
      isClosing = true;
      await Promise.all(answering);
      for (const { conn } of io.sockets.sockets.values()) conn.close();
      setTimeout(
        () => upgraded.forEach((connection) => connection.destroy()),
        CLOSE_TIMEOUT_MS,
      ).unref();
    },
  };
}
