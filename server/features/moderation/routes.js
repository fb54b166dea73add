import { Type } from 'typebox';
import {
  CLAIM_MINUTES,
  MAX_PAGE_SIZE,
  MODERATION_QUEUES,
} from '../../../src/common/rules/index.js';
import { MODERATORS, memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { Id, IdParams, Nullable, OneOf } from '../../platform/http/schemas.js';
import { claimItems, deleteClaims, skipItem } from './claims.js';
import { decide } from './decide.js';
import { findOutcomes, requireWaiting } from './items.js';
import { describeItems, listQueue } from './queues.js';
import { loadReport } from './reportViews.js';
import { DECISION, rulingOf } from './ruling.js';
import {
  CaseChoices,
  FiledReport,
  ItemOutcome,
  QueueCounts,
  QueueItems,
  WithReason,
} from './schemas.js';
import { countWaiting } from './waiting.js';

const QueueParams = Type.Object({ queue: OneOf(MODERATION_QUEUES) });
const ItemParams = Type.Object({ ...QueueParams.properties, id: Id });

const Claim = Type.Object({
  limit: Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE, default: 5 }),
  holding: Type.Array(Id, {
    maxItems: MAX_PAGE_SIZE,
    default: [],
    description: 'The items that I had. `gone` says what became of any that I lost.',
  }),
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
    const Item = QueueItems.properties[queue];

    api.get(`/moderation/${queue}`, {
      schema: {
        summary: `The ${queue} that wait for review, one item for each member, but for my own`,
        security: MODERATORS,
        querystring: Type.Object(pageFields()),
        response: { 200: PageOf(Item) },
      },
      handler: (request) =>
        listQueue(scope(), queue, { ...request.query, moderatorId: memberOf(request).id }),
    });

    api.post(`/moderation/${queue}/claim`, {
      schema: {
        summary: `Take ${queue} that are mine alone for ${CLAIM_MINUTES} minutes, or renew them`,
        security: MODERATORS,
        body: Claim,
        response: {
          200: Type.Object({
            items: Type.Array(Item),
            gone: Type.Array(Type.Object({ id: Id, outcome: ItemOutcome })),
          }),
        },
      },
      async handler(request) {
        const { id } = memberOf(request);
        const { limit, holding } = request.body;
        const claimed = await transact((tx) => claimItems(tx, queue, id, limit));
        const items = await describeItems(scope(), queue, claimed, id);
        const lost = holding.filter((itemId) => !items.some((item) => item.id === itemId));
        return { items, gone: await findOutcomes(scope(), queue, lost, id) };
      },
    });
  }

  api.post('/moderation/:queue/release', {
    schema: {
      summary: 'Give back all that I hold of a queue, and forget what I skipped',
      params: QueueParams,
      ...DECISION,
    },
    async handler(request, reply) {
      await deleteClaims(scope(), request.params.queue, memberOf(request).id).execute();
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/:queue/:id/skip', {
    schema: { summary: 'Give an item back for someone else', params: ItemParams, ...DECISION },
    async handler(request, reply) {
      const { queue, id } = request.params;
      const moderatorId = memberOf(request).id;
      await transact(async (tx) =>
        skipItem(tx, queue, moderatorId, await requireWaiting(tx, queue, id, moderatorId)),
      );
      return reply.code(204).send(null);
    },
  });

  api.get('/moderation/reports/:id', {
    schema: {
      summary: 'One report with all of its evidence',
      security: MODERATORS,
      params: IdParams,
      response: { 200: FiledReport },
    },
    handler: (request) => loadReport(scope(), memberOf(request).id, request.params.id),
  });

  api.post('/moderation/:queue/:id/approve', {
    schema: {
      summary: 'Approve a verification, video or appeal, uphold a report’s case or clear a flag’s',
      params: ItemParams,
      body: Type.Object({
        reason: Type.Optional(Nullable(Type.String())),
        ...CaseChoices.properties,
      }),
      ...DECISION,
    },
    async handler(request, reply) {
      const { queue, id } = request.params;
      const ruling = rulingOf(request, { required: false });
      await transact((tx) => decide(tx, queue, id, { ...request.body, ...ruling, approved: true }));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/:queue/:id/reject', {
    schema: {
      summary: 'Reject a verification, video or appeal, dismiss a report’s case or uphold a flag’s',
      params: ItemParams,
      body: Type.Object({ ...WithReason.properties, ...CaseChoices.properties }),
      ...DECISION,
    },
    async handler(request, reply) {
      const { queue, id } = request.params;
      const ruling = rulingOf(request);
      await transact((tx) =>
        decide(tx, queue, id, { ...request.body, ...ruling, approved: false }),
      );
      return reply.code(204).send(null);
    },
  });
}
