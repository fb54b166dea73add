import { HOUR, MINUTE, SECOND } from '../clock.js';

/** @import { Api } from './server.js' */

/** A request may take long, if it keeps moving: two hours carries 500 MB at 0.6 Mbit/s. */
export const TIMEOUTS = {
  connectionTimeout: MINUTE,
  requestTimeout: 2 * HOUR,
  http: { headersTimeout: 30 * SECOND },
};

/**
 * Drops connections that stall, and lets those at work finish when the server closes.
 * @param {Api} http
 */
export function manageConnections(http) {
  http.addHook('onRequest', (request, reply, done) => {
    reply.raw.on('timeout', (socket) => {
      // Silence is not the caller's fault while we work on a request that has fully arrived.
      if (!request.raw.complete || reply.raw.headersSent) socket.destroy();
    });
    done();
  });

  // Closing ends only the connections that are idle at that moment. The rest would be kept alive.
  http.addHook('preClose', async () => {
    const sweep = setInterval(() => http.server.closeIdleConnections(), 50).unref();
    http.server.once('close', () => clearInterval(sweep));
  });
}
