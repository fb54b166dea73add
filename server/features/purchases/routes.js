import { Type } from 'typebox';
import { ANYONE, memberOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { Balance } from '../credits/schemas.js';
import { STORE_NAMES, receiveNotification, redeemReceipt } from './intake.js';
import { Claim } from './schemas.js';

const NOTIFICATIONS = /** @type {const} */ ([
  { path: 'apple', platform: 'ios', body: Type.Object({ signedPayload: Type.String() }) },
  {
    path: 'google',
    platform: 'android',
    body: Type.Object({ message: Type.Object({ data: Type.String() }) }),
  },
]);

/** @type {import('../index.js').Routes} */
export function purchaseRoutes(api, context) {
  api.post('/purchases', {
    schema: {
      summary: 'Turn a store receipt into credits; safe to repeat',
      body: Claim,
      response: { 200: Balance },
    },
    handler: async (request) => ({
      balance: await redeemReceipt(context, memberOf(request).id, request.body),
    }),
  });

  for (const { path, platform, body } of NOTIFICATIONS) {
    api.post(`/store-notifications/${path}`, {
      schema: {
        summary: `Purchases and refunds, sent and signed by ${STORE_NAMES[platform]}`,
        security: ANYONE,
        body,
        response: { 204: NoContent },
      },
      async handler(request, reply) {
        const { authorization } = request.headers;
        await receiveNotification(context, platform, { body: request.body, authorization });
        return reply.code(204).send(null);
      },
    });
  }
}
