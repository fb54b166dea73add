import { pino } from 'pino';

/** @import { FastifyRequest } from 'fastify' */

/**
 * JSON lines. Requests are logged by route and errors by kind, because URLs, bodies and a database
 * error's details can hold tokens, codes, messages and positions.
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] standard output by default
 */
export function createLog(level, destination) {
  const serializers = {
    req: (/** @type {FastifyRequest} */ { method, routeOptions }) => ({
      method,
      route: routeOptions.url,
    }),
    err: (/** @type {NodeJS.ErrnoException} */ { name, code, message, stack }) => ({
      name,
      code,
      message,
      stack,
    }),
  };
  return pino({ level, serializers }, destination);
}
