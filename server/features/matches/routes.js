import { Type } from 'typebox';
import { Refusal } from '../../platform/errors.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { IdParams, NoContent } from '../../platform/http/schemas.js';
import { closeMatches } from './lifecycle.js';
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
    schema: { summary: 'Unmatch, for good', params: IdParams, response: { 204: NoContent } },
    async handler(request, reply) {
      const closed = await transact((tx) => closeMatches(tx, memberOf(request).id, request.params));
      if (!closed) throw new Refusal('match_closed');
      return reply.code(204).send(null);
    },
  });
}
