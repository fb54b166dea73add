import { constants } from 'node:zlib';
import compress from '@fastify/compress';

/** Up to this size, compressing at once costs less than handing the work to a thread. */
const INLINE_BYTES = 64 * 1024;

/**
 * Compresses answers of a kilobyte or more. The low levels keep nearly all of the gain on JSON.
 * @param {import('./server.js').Api} http
 */
export async function addCompression(http) {
  await http.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
    syncThreshold: INLINE_BYTES,
    globalDecompression: false,
  });
}
