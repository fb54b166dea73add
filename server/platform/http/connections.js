import { STATUS_CODES, maxHeaderSize } from 'node:http';
import { HOUR, MINUTE, SECOND } from '../clock.js';
import { Refusal } from '../errors.js';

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

  /** @type {Set<import('node:net').Socket>} */
  const open = new Set();
  http.server.on('connection', (socket) => {
    open.add(socket.once('close', () => open.delete(socket)));
  });

  function closeIdle() {
    http.server.closeIdleConnections();
    // Browsers and proxies connect ahead of need, and Node counts such a connection as busy.
    for (const socket of open) if (!socket.bytesRead) socket.destroy();
  }

  // Closing ends only the connections that are idle at that moment. The rest would be kept alive.
  http.addHook('preClose', async () => {
    const sweep = setInterval(closeIdle, 50).unref();
    http.server.once('close', () => clearInterval(sweep));
  });
}

/** @type {Record<string, [status: number, refusal: Refusal]>} */
const UNREADABLE = {
  HPE_HEADER_OVERFLOW: [
    431,
    new Refusal('too_large', {
      message: `An address and its headers can be at most ${maxHeaderSize / 1024} KB.`,
    }),
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [408, new Refusal('bad_request', { message: 'The request stalled.' })],
};

/**
 * Answers what is not valid HTTP. Fastify's own answer does not say that the connection ends, so
 * a proxy would send someone else's request down it.
 * @param {{ code: string }} error
 * @param {import('node:net').Socket} socket
 */
export function refuseUnreadable({ code }, socket) {
  const [status, refusal] = UNREADABLE[code] ?? [400, new Refusal('bad_request')];
  const body = JSON.stringify(refusal.body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
