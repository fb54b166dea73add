import { Type } from 'typebox';
import { COMMUNITY_RULE_IDS, SUSPENSION_DAYS } from '../../../src/common/rules/index.js';
import { DAY, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { MODERATORS, memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { IdParams, OneOf, UserParams } from '../../platform/http/schemas.js';
import { blockAccount } from './accountBlocks.js';
import { liftAccountSanctions } from './lift.js';
import { listHistory, loadMemberPage, lookUp, searchMembers } from './memberPage.js';
import { removeByModerator } from './removal.js';
import { listReportsAbout } from './reportViews.js';
import { reverseDecision } from './reverse.js';
import { DECISION, rulingOf } from './ruling.js';
import { lockForSanction, suspendMember, warnMember } from './sanctions.js';
import {
  FiledReport,
  FoundMember,
  MemberPage,
  PastDecision,
  Removal,
  WithReason,
} from './schemas.js';

const Rule = OneOf(COMMUNITY_RULE_IDS);
const ABOUT_MEMBER = { security: MODERATORS, params: UserParams };
const ON_MEMBER = { ...DECISION, params: UserParams };

/** @type {import('../index.js').Routes} */
export function moderatedMemberRoutes(api, { scope, transact }) {
  api.get('/moderation/users', {
    schema: {
      summary: 'Find members by the start of a name, an e-mail address or an id. It is logged.',
      security: MODERATORS,
      querystring: Type.Object({ q: Type.String({ maxLength: 320 }), ...pageFields() }),
      response: { 200: PageOf(FoundMember) },
    },
    handler: (request) => searchMembers(scope(), memberOf(request).id, request.query),
  });

  api.get('/moderation/users/:userId', {
    schema: {
      summary: 'A member, what is in force against them and their linked accounts. It is logged.',
      ...ABOUT_MEMBER,
      response: { 200: MemberPage },
    },
    handler: (request) => loadMemberPage(scope(), memberOf(request).id, request.params.userId),
  });

  api.get('/moderation/users/:userId/history', {
    schema: {
      summary: 'Every decision about a member, newest first',
      ...ABOUT_MEMBER,
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(PastDecision) },
    },
    async handler(request) {
      await lookUp(scope(), memberOf(request).id, request.params.userId);
      return listHistory(scope(), request.params.userId, request.query);
    },
  });

  api.get('/moderation/users/:userId/reports', {
    schema: {
      summary: 'Every report about a member, newest first',
      ...ABOUT_MEMBER,
      querystring: Type.Object(pageFields({ size: 10 })),
      response: { 200: PageOf(FiledReport) },
    },
    async handler(request) {
      const { id } = memberOf(request);
      await lookUp(scope(), id, request.params.userId);
      return listReportsAbout(scope(), id, request.params.userId, request.query);
    },
  });

  api.post('/moderation/users/:userId/warn', {
    schema: { summary: 'Warn a member, who must acknowledge it', body: WithReason, ...ON_MEMBER },
    async handler(request, reply) {
      const ruling = rulingOf(request);
      await transact((tx) => warnMember(tx, request.params.userId, ruling));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/users/:userId/suspend', {
    schema: {
      summary: 'Suspend a member for some days',
      body: Type.Object({
        ...WithReason.properties,
        days: Type.Integer({ minimum: SUSPENSION_DAYS.min, maximum: SUSPENSION_DAYS.max }),
      }),
      ...ON_MEMBER,
    },
    async handler(request, reply) {
      const ruling = rulingOf(request);
      await transact((tx) =>
        suspendMember(tx, request.params.userId, ruling, after(tx.now, request.body.days * DAY)),
      );
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/users/:userId/block', {
    schema: {
      summary: 'Block an account and its mailbox, which also upholds its open reports and flags',
      body: Type.Object({ ...WithReason.properties, rule: Type.Optional(Rule) }),
      ...ON_MEMBER,
    },
    async handler(request, reply) {
      const ruling = { ...rulingOf(request), rule: request.body.rule };
      await transact((tx) => blockAccount(tx, request.params.userId, ruling));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/users/:userId/unblock', {
    schema: { summary: 'Lift a block or a suspension', body: WithReason, ...ON_MEMBER },
    async handler(request, reply) {
      const ruling = rulingOf(request);
      await transact((tx) => liftAccountSanctions(tx, request.params.userId, ruling));
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/users/:userId/remove', {
    schema: {
      summary: 'Take parts off a profile',
      body: Type.Object({ remove: Removal, rule: Rule }),
      ...ON_MEMBER,
    },
    async handler(request, reply) {
      const { userId } = request.params;
      const { remove, rule } = request.body;
      const ruling = { moderatorId: memberOf(request).id, reason: null, rule };
      await transact(async (tx) => {
        await lockForSanction(tx, userId, ruling.moderatorId);
        if (await removeByModerator(tx, userId, remove, ruling)) return;
        throw new Refusal('not_found', { message: 'None of that is on the profile any more.' });
      });
      return reply.code(204).send(null);
    },
  });

  api.post('/moderation/decisions/:id/reverse', {
    schema: { summary: 'Reverse a decision', params: IdParams, body: WithReason, ...DECISION },
    async handler(request, reply) {
      const ruling = rulingOf(request);
      await transact((tx) => reverseDecision(tx, request.params.id, ruling));
      return reply.code(204).send(null);
    },
  });
}
