import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors.js';

/** @import { Api } from './server.js' */

const BUILD = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const NOT_A_SCREEN = /^\/(api|demo|assets)(\/|\?|$)/;

/**
 * Serves the browser build. Any other address that could be a screen gets the app's page.
 * @param {Api} http
 */
export async function serveWebApp(http) {
  await http.register(fastifyStatic, {
    root: BUILD,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = /[\\/]assets[\\/]/.test(path.slice(BUILD.length));
      response.setHeader('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (wantsPage && !NOT_A_SCREEN.test(request.url) && request.url !== '/') {
      return reply.sendFile('index.html');
    }
    throw new Refusal('not_found', { message: 'There is nothing at this address.' });
  });
}
