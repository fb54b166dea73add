import { EVENTS_MISSED } from '../../src/common/rules/index.js';
import { Refusal } from './errors.js';
import { requireCurrentApp } from './appVersion.js';
import { spreadRefetch } from './refetchSpread.js';

/** @import { Server, Socket } from 'socket.io' */
/** @import { Context } from './context.js' */
/** @import { Authenticate } from './http/access.js' */

const userRoom = (/** @type {string} */ id) => `user:${id}`;
const sessionRoom = (/** @type {string} */ id) => `session:${id}`;
/** In one process. Far more than anyone's devices and tabs, but each takes memory. */
const MAX_SOCKETS = 50;

/**
 * Gets what happened, in this process or any other, to the sockets that it concerns.
 * @param {Server} io
 * @param {Context} context
 * @param {Authenticate} authenticate
 */
export function createRelay(io, { config, events, redis, watch }, authenticate) {
  let signOutCount = 0;
  /** @param {string} room */
  function disconnect(room) {
    signOutCount++;
    io.local.in(room).disconnectSockets(true);
  }

  /** @param {Socket} socket */
  const recheck = (socket) =>
    authenticate(socket.handshake.auth.token).catch((error) =>
      error instanceof Refusal ? socket.disconnect(true) : socket.conn.close(),
    );

  events.on('socketEvent', ({ userId, name, payload, from }) => {
    const audience = from
      ? io.to([userRoom(userId), userRoom(from.member.id)]).except(from.socketId)
      : io.to(userRoom(userId));
    audience.emit(name, payload);
  });
  // Other processes hear of it from the database, so this holds while Redis is unavailable too.
  events.on('signedOut', ({ userId, sessionId }) =>
    disconnect(sessionId ? sessionRoom(sessionId) : userRoom(userId)),
  );
  watch?.signals
    .on('session_ended', (sessionId) => disconnect(sessionRoom(sessionId)))
    .on('member_changed', (userId) => io.local.to(userRoom(userId)).emit(EVENTS_MISSED))
    .on('reconnected', async () => {
      // A commit whose answer was lost with the connection was never announced.
      askAllToRefetch();
      for (const socket of [...io.sockets.sockets.values()]) await recheck(socket);
    });
  // A process that has just started may replace one that died between a commit and its event.
  redis?.onJoined(askAllToRefetch);

  function askAllToRefetch() {
    io.emit(EVENTS_MISSED);
    spreadRefetch(io, io);
  }

  return {
    /**
     * Checks a handshake, and again if a session ended meanwhile: the socket was in no room yet,
     * so it would not have been disconnected.
     * @param {Socket} socket
     */
    async admit(socket) {
      requireCurrentApp(config, socket.handshake.auth.appVersion);
      for (;;) {
        const signOutsBefore = signOutCount;
        const member = await authenticate(socket.handshake.auth.token);
        if (signOutCount !== signOutsBefore) continue;
        if ((io.sockets.adapter.rooms.get(userRoom(member.id))?.size ?? 0) >= MAX_SOCKETS) {
          const message = `The limit is ${MAX_SOCKETS} open connections. Close the app somewhere.`;
          throw new Refusal('rate_limited', { message });
        }
        return { member, rooms: [userRoom(member.id), sessionRoom(member.sessionId)] };
      }
    },
  };
}
