import { Type } from 'typebox';
import { REQUEST_KEY_HEADER } from '../../../src/common/rules/index.js';
import { ANYONE } from '../../platform/http/access.js';
import { Id } from '../../platform/http/schemas.js';
import { outcomeOf } from './outcomes.js';
import { RequestOutcome } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function requestRoutes(api, { scope }) {
  api.post('/requests/outcome', {
    schema: {
      summary: `How the request that carried this \`${REQUEST_KEY_HEADER}\` ended`,
      // The key is the proof. The request may have been a sign-in, or the account's deletion.
      security: ANYONE,
      body: Type.Object({ key: Id }),
      response: { 200: RequestOutcome },
    },
    async handler({ body }, response) {
      const { status, reply } = await outcomeOf(scope(), body.key);
      if (reply?.cookies) response.header('set-cookie', reply.cookies);
      return { status, reply: reply?.body };
    },
  });
}
