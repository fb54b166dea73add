import { Type } from 'typebox';
import { FAREWELL_IDS } from '../../../src/common/rules/index.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { IdParams, NoContent, OneOf } from '../../platform/http/schemas.js';
import { unmatch } from './lifecycle.js';
import { MATCH_CURSOR, listMatches, requireMatch } from './list.js';
import { Match } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function matchRoutes(api, { scope, transact }) {
  api.get('/matches', {
    schema: {
      summary: 'My chats, latest activity first',
      querystring: Type.Object(pageFields({ cursorPattern: MATCH_CURSOR })),
      response: { 200: PageOf(Match) },
    },
    handler: (request) => listMatches(scope(), memberOf(request).id, request.query),
  });

  api.get('/matches/:id', {
    schema: { summary: 'One of my chats', params: IdParams, response: { 200: Match } },
    handler: (request) => requireMatch(scope(), memberOf(request).id, request.params.id),
  });

  api.delete('/matches/:id', {
    schema: {
      summary: 'Unmatch, for good, with a fixed sentence for the other person if one is chosen',
      params: IdParams,
      querystring: Type.Object({ farewell: Type.Optional(OneOf(FAREWELL_IDS)) }),
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      const { params, query } = request;
      await transact((tx) => unmatch(tx, memberOf(request).id, params.id, query.farewell));
      return reply.code(204).send(null);
    },
  });
}
