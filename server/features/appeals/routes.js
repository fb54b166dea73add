import { Type } from 'typebox';
import { ANYONE, memberOf } from '../../platform/http/access.js';
import { Id, IdParams, NoContent } from '../../platform/http/schemas.js';
import { endSanctions } from '../moderation/sanctions.js';
import { fileAppeal } from './appeals.js';
import { readAppealToken } from './refusal.js';

/**
 * How a member answers a moderator.
 * @type {import('../index.js').Routes}
 */
export function appealRoutes(api, { scope, transact }) {
  api.post('/appeals', {
    schema: {
      summary: 'Appeal a block or a suspension, once',
      security: ANYONE,
      body: Type.Object({
        token: Type.String({ description: 'The `appealToken` of the refused sign-in' }),
        text: Type.String(),
      }),
      response: { 200: Type.Object({ id: Id }) },
    },
    async handler({ body }) {
      const sanctionId = await readAppealToken(scope(), body.token);
      return transact((tx) => fileAppeal(tx, sanctionId, body.text));
    },
  });

  api.post('/me/warnings/:id/acknowledge', {
    schema: {
      summary: 'Say that I have read a warning',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      const warning = { id: request.params.id, userId: memberOf(request).id };
      await transact((tx) => endSanctions(tx, (eb) => eb.and({ ...warning, kind: 'warning' })));
      return reply.code(204).send(null);
    },
  });
}
