import { Type } from 'typebox';
import { MAX_POINTED_MESSAGES, REPORT_REASONS } from '../../../src/common/rules/index.js';
import { countRequest, memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { Id, NoContent, Nullable, OneOf, UserParams } from '../../platform/http/schemas.js';
import { blockMember, listBlocks, previewBlock, unblockMember } from './blocks.js';
import { findMailbox } from './mailbox.js';
import { listReportable } from './reportable.js';
import { fileReport } from './reports.js';
import { BlockPreview, BlockedMember, ReportableMember } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function safetyRoutes(api, { limits, scope, transact }) {
  api.post('/blocks', {
    schema: {
      summary: 'Block a member, both ways and without notice',
      body: Type.Object({ targetId: Id }),
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => blockMember(tx, memberOf(request).id, request.body.targetId));
      return reply.code(204).send(null);
    },
  });

  api.get('/blocks', {
    schema: {
      summary: 'People whom I blocked, newest first',
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(BlockedMember) },
    },
    handler: (request) => listBlocks(scope(), memberOf(request).id, request.query),
  });

  api.get('/blocks/:userId', {
    schema: {
      summary: 'Whether I have blocked this member, and what doing so would cost me',
      params: UserParams,
      response: { 200: BlockPreview },
    },
    handler: (request) => previewBlock(scope(), memberOf(request).id, request.params.userId),
  });

  api.delete('/blocks/:userId', {
    schema: { summary: 'Lift my block', params: UserParams, response: { 204: NoContent } },
    async handler(request, reply) {
      await unblockMember(scope(), memberOf(request).id, request.params.userId);
      return reply.code(204).send(null);
    },
  });

  api.get('/reportable', {
    schema: {
      summary: 'Whom I can still report: past matches and gifts either way, then whom I saw',
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(ReportableMember) },
    },
    handler: (request) => listReportable(scope(), memberOf(request).id, request.query),
  });

  api.post('/reports', {
    schema: {
      summary: 'Report a member; their profile, our chat and their gift note go with it',
      body: Type.Object({
        targetId: Id,
        reason: OneOf(REPORT_REASONS),
        text: Type.Optional(Nullable(Type.String())),
        messageIds: Type.Optional(
          Type.Array(Id, {
            maxItems: MAX_POINTED_MESSAGES,
            description: 'Messages of our chat for the moderator to read first',
          }),
        ),
      }),
      response: { 200: Type.Object({ id: Id }) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await countRequest(request, limits.reports, (await findMailbox(scope(), id)).mailboxHash);
      return transact((tx) => fileReport(tx, id, request.body));
    },
  });
}
