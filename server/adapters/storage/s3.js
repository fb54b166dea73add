import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { Readable, pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';

/** For silence, not for a whole transfer. */
const TIMEOUT_MS = 15_000;
/** S3 answers a small share of good requests with these, and expects them to be sent again. */
const RETRIED_STATUSES = [500, 503];
const RETRY_DELAYS_MS = [100, 300, 900];

/** @typedef {{ headers?: http.OutgoingHttpHeaders, body?: () => Readable, mayBeMissing?: boolean }} CallOptions */

/**
 * Any S3-compatible store, addressed by path. It uses Node's own client, because `fetch` can
 * neither time out on silence nor send a large file without holding it in memory.
 * @param {{ endpoint: string, bucket: string, region: string, accessKeyId: string, secretAccessKey: string, timeoutMs?: number }} settings
 * @returns {import('../types.js').Storage}
 */
export function s3Storage({ endpoint, bucket, timeoutMs = TIMEOUT_MS, ...credentials }) {
  const base = `${endpoint.replace(/\/+$/, '')}/${bucket}`;

  /**
   * @param {string} method
   * @param {string} key
   * @param {CallOptions} options
   * @returns {Promise<http.IncomingMessage>}
   */
  async function send(method, key, { headers, body }) {
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${base}/${key}`,
    });
    const signed = await signer.sign();
    return new Promise((resolve, reject) => {
      const request = (signed.url.protocol === 'https:' ? https : http).request(signed.url, {
        method,
        headers: { ...Object.fromEntries(signed.headers), ...headers },
        timeout: timeoutMs,
      });
      request.on('error', reject).on('response', (answer) => {
        // From here the pace is the reader's, and a paused video reads nothing.
        request.setTimeout(0);
        resolve(answer);
      });
      request.on('timeout', () => request.destroy(new Error('S3 did not answer in time')));
      if (body) pipeline(body(), request, (error) => error && reject(error));
      else request.end();
    });
  }

  /** @type {typeof send} */
  async function call(method, key, options) {
    let response = await send(method, key, options);
    for (const delay of RETRY_DELAYS_MS) {
      if (!RETRIED_STATUSES.includes(Number(response.statusCode))) break;
      response.destroy();
      await sleep(delay * Math.random());
      response = await send(method, key, options);
    }
    const { statusCode = 0 } = response;
    const succeeded = statusCode < 300 || (options.mayBeMissing && statusCode === 404);
    if (!succeeded || method !== 'GET') response.resume();
    if (!succeeded) throw new Error(`S3 answered ${method} with ${statusCode}`);
    return response;
  }

  /** @type {(key: string, size: number, body: () => Readable) => Promise<void>} */
  const upload = async (key, size, body) =>
    void (await call('PUT', key, { headers: { 'content-length': size }, body }));

  return {
    put: (key, contents) => upload(key, contents.length, () => Readable.from(contents)),
    putFile: async (key, path) =>
      upload(key, (await stat(path)).size, () => createReadStream(path)),
    async size(key) {
      const { statusCode, headers } = await call('HEAD', key, { mayBeMissing: true });
      return statusCode === 404 ? null : Number(headers['content-length']);
    },
    read: (key, range) =>
      call('GET', key, { headers: range && { range: `bytes=${range.start}-${range.end}` } }),
    remove: async (key) => void (await call('DELETE', key, { mayBeMissing: true })),
  };
}
