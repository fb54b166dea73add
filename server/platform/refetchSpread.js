import { REFETCH_SPREAD } from '../../src/common/rules/index.js';
import { MINUTE, SECOND } from './clock.js';

/** @import { Server } from 'socket.io' */

const APPS_PER_SECOND = 50;
const LONGEST_SPREAD = 30 * SECOND;
const RUSH_LASTS = 2 * MINUTE;

/**
 * Asks apps to refetch at a random moment, within a time that grows with how many there are.
 * @param {Server} io
 * @param {Pick<Server, 'emit'> | import('socket.io').Socket} apps
 */
export function spreadRefetch(io, apps) {
  const seconds = Math.floor(io.sockets.sockets.size / APPS_PER_SECOND);
  const withinMs = Math.min(seconds * SECOND, LONGEST_SPREAD);
  if (withinMs > 0) apps.emit(REFETCH_SPREAD, { withinMs });
}

/**
 * After a start, every app reconnects within seconds and would refetch everything at once.
 * @param {Server} io
 * @param {import('./clock.js').Clock} clock
 */
export function spreadRefetchAfterStart(io, clock) {
  const rushEndsAt = +clock.realNow() + RUSH_LASTS;
  io.on('connection', (socket) => {
    if (+clock.realNow() < rushEndsAt) spreadRefetch(io, socket);
  });
}
