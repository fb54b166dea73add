import { Type } from 'typebox';
import { MODERATION_QUEUES } from '../../../src/common/rules/index.js';
import { MODERATORS, memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { Id, NoContent, OneOf, UserParams } from '../../platform/http/schemas.js';
import { blockAccount } from './accountBlocks.js';
import { decide } from './decide.js';
import { readReason } from './log.js';
import { QUEUE_PAGES } from './queues.js';
import { Approval, QueueItems, QueueCounts, WithReason } from './schemas.js';
import { countWaiting } from './waiting.js';

const ItemParams = Type.Object({ queue: OneOf(MODERATION_QUEUES), id: Id });
const DECISION = { security: MODERATORS, response: { 204: NoContent } };

/**
 * @param {{ id: string, body: { reason?: string | null } }} request
 * @param {{ required: boolean }} rule
 */
const rulingOf = (request, rule) => ({
  moderatorId: memberOf(request).id,
  reason: readReason(request.body.reason, rule),
});

/** @type {import('../index.js').Routes} */
export function moderationRoutes(api, { scope, transact }) {
  api.get('/moderation/counts', {
    schema: {
      summary: 'How many items wait in each queue',
      security: MODERATORS,
      response: { 200: QueueCounts },
    },
    handler: (request) => countWaiting(scope(), memberOf(request).id),
  });

  for (const queue of MODERATION_QUEUES) {
    api.get(`/moderation/${queue}`, {
      schema: {
        summary: `The ${queue} that wait for review, but for my own`,
        security: MODERATORS,
        querystring: Type.Object(pageFields()),
        response: { 200: PageOf(QueueItems.properties[queue]) },
      },
      handler: (request) =>
        QUEUE_PAGES[queue](scope(), { ...request.query, moderatorId: memberOf(request).id }),
    });
  }

  api.post('/moderation/:queue/:id/approve', {
    schema: {
      summary: 'Approve a verification or video, or uphold a report',
      params: ItemParams,
      body: Approval,
      ...DECISION,
    },
    async handler(request, reply) {
      const { queue, id } = request.params;
      const ruling = rulingOf(request, { required: false });
      const verdict = { ...ruling, approved: true, remove: request.body.remove };
      await transact((tx) => decide(tx, queue, id, verdict));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/:queue/:id/reject', {
    schema: {
      summary: 'Reject a verification or video, or dismiss a report',
      params: ItemParams,
      body: WithReason,
      ...DECISION,
    },
    async handler(request, reply) {
      const { queue, id } = request.params;
      const verdict = { ...rulingOf(request, { required: true }), approved: false };
      await transact((tx) => decide(tx, queue, id, verdict));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/users/:userId/block', {
    schema: {
      summary: 'Block an account, which also upholds the open reports about it',
      params: UserParams,
      body: WithReason,
      ...DECISION,
    },
    async handler(request, reply) {
      const ruling = rulingOf(request, { required: true });
      await transact((tx) => blockAccount(tx, request.params.userId, ruling));
      return reply.code(204).send(null);
    },
  });
}
