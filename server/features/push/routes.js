import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { NoContent, OneOf } from '../../platform/http/schemas.js';
import { registerDevice } from './devices.js';

/** @type {import('../index.js').Routes} */
export function pushRoutes(api, { transact }) {
  api.put('/me/device', {
    schema: {
      summary: 'Send pushes to this device until this sign-in ends',
      body: Type.Object({
        token: Type.String({ pattern: '^[!-~]{1,2048}$' }),
        platform: OneOf(['ios', 'android']),
      }),
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => registerDevice(tx, memberOf(request).sessionId, request.body));
      return reply.code(204).send(null);
    },
  });
}
