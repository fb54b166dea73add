import { REQUEST_KEY_HEADER } from '../../../src/common/rules/index.js';
import { Refusal, invalid } from '../../platform/errors.js';
import { UUID_PATTERN } from '../../platform/http/schemas.js';
import { claimKey, recordOutcome } from './outcomes.js';

const UUID = new RegExp(`^${UUID_PATTERN}$`);

/**
 * Runs a changing request that carries a key at most once, and remembers how it ended.
 * @param {import('../../platform/http/server.js').Api} api
 * @param {import('../../platform/context.js').Context} context
 */
export function recordRequestOutcomes(api, { scope }) {
  /** @type {WeakMap<object, string>} */
  const claimed = new WeakMap();

  api.addHook('preHandler', async (request) => {
    const key = request.headers[REQUEST_KEY_HEADER];
    if (key === undefined || request.method === 'GET' || request.method === 'HEAD') return;
    if (typeof key !== 'string' || !UUID.test(key)) {
      throw invalid({ [REQUEST_KEY_HEADER]: 'A request key must be a UUID in lower case.' });
    }
    if (!(await claimKey(scope(), key, 'running'))) throw new Refusal('request_repeated');
    claimed.set(request, key);
  });

  api.addHook('onSend', (request, reply, payload, done) => {
    const key = claimed.get(request);
    if (!key) return done();
    const isJson = String(reply.getHeader('content-type')).startsWith('application/json');
    const sent = {
      body: isJson && payload ? JSON.parse(String(payload)) : null,
      cookies: /** @type {string | string[] | undefined} */ (reply.getHeader('set-cookie')),
    };
    return void recordOutcome(scope(), key, reply.statusCode, sent)
      // The work is done, and its reply will most likely arrive.
      .catch((err) => request.log.error({ err }, "A request's outcome could not be recorded"))
      .then(() => done());
  });
}
