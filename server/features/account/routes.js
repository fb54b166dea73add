import { Readable } from 'node:stream';
import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { loadBadges } from './badges.js';
import { downloadData } from './download.js';
import { loadMe } from './me.js';
import { deleteAccount } from './withdraw.js';
import { Badges, Me } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function accountRoutes(api, { scope, transact }) {
  api.get('/me', {
    schema: { summary: 'My account, profile and balance', response: { 200: Me } },
    handler: (request) => loadMe(scope(), memberOf(request).id),
  });

  api.delete('/me', {
    schema: {
      summary: 'Delete my account: hidden at once, and erased within 30 days',
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => deleteAccount(tx, memberOf(request).id));
      return reply.code(204).send(null);
    },
  });

  api.get('/me/export', {
    schema: {
      summary: 'Download my data',
      response: { 200: Type.Unknown({ type: 'object', additionalProperties: true }) },
    },
    handler: (request, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="gift-dating-data.json"')
        .header('cache-control', 'no-store')
        .send(Readable.from(downloadData(scope(), memberOf(request).id), { objectMode: false })),
  });

  api.get('/me/badges', {
    schema: {
      summary: 'What is waiting for me',
      response: { 200: Badges },
    },
    handler: (request) => loadBadges(scope(), memberOf(request).id),
  });
}
