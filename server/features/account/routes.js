import { Readable } from 'node:stream';
import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { memberOf, networkOf } from '../../platform/http/access.js';
import { NoContent } from '../../platform/http/schemas.js';
import { readEmail, redeemCode, sendCode } from '../auth/codes.js';
import { archiveData } from './archive.js';
import { loadBadges } from './badges.js';
import { changeEmail, requireOtherEmail, warnOldAddresses } from './changeEmail.js';
import { downloadData } from './download.js';
import { loadMe } from './me.js';
import { deleteAccount } from './withdraw.js';
import { Badges, Me } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function accountRoutes(api, context) {
  const { scope, transact } = context;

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

  api.post('/me/email', {
    schema: {
      summary: 'Mail a code to the address that I want to change to',
      body: Type.Object({ email: Type.String() }),
      response: { 202: Type.Object({}) },
    },
    async handler(request, reply) {
      const purpose = { userId: memberOf(request).id, email: readEmail(request.body.email) };
      await requireOtherEmail(scope(), purpose.userId, purpose.email);
      await sendCode(context, purpose, networkOf(request.ip));
      return reply.code(202).send({});
    },
  });

  api.post('/me/email/verify', {
    schema: {
      summary: 'Change my address with that code. The old address is warned',
      body: Type.Object({ email: Type.String(), code: Type.String() }),
      response: { 200: Me },
    },
    async handler(request) {
      const purpose = { userId: memberOf(request).id, email: readEmail(request.body.email) };
      const isRight = await transact(async (tx) => {
        if (!(await redeemCode(tx, purpose, request.body.code))) return false;
        await changeEmail(tx, purpose.userId, purpose.email);
        return true;
      });
      if (!isRight) throw new Refusal('invalid_code');
      await warnOldAddresses.run(context);
      return loadMe(scope(), purpose.userId);
    },
  });

  api.get('/me/export.zip', {
    schema: {
      summary: 'Download my data, photos and video as a ZIP',
      response: { 200: Type.Unknown({ type: 'string', contentMediaType: 'application/zip' }) },
    },
    async handler(request, reply) {
      const archive = await archiveData(scope(), context.adapters.storage, memberOf(request).id);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="gift-based-dating-data.zip"')
        .header('cache-control', 'no-store')
        .send(archive);
    },
  });

  api.get('/me/export', {
    schema: {
      summary: 'Download my data as JSON, with links to my media',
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
