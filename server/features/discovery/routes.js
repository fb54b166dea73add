import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { Id, Nullable, OneOf, UserParams } from '../../platform/http/schemas.js';
import { Match } from '../matches/schemas.js';
import { Card, FullCard } from '../profiles/schemas.js';
import { CURSOR_PATTERN } from './cursor.js';
import { discover } from './discover.js';
import { loadFullCard } from './fullCard.js';
import { swipe } from './swipe.js';

/** @type {import('../index.js').Routes} */
export function discoveryRoutes(api, { scope, transact }) {
  api.get('/discover', {
    schema: {
      summary: 'People nearby, by shared causes and then distance',
      querystring: Type.Object(pageFields({ cursorPattern: CURSOR_PATTERN })),
      response: { 200: PageOf(Card) },
    },
    handler: (request) => discover(scope(), memberOf(request).id, request.query),
  });

  api.get('/profiles/:userId', {
    schema: { summary: "Someone's profile", params: UserParams, response: { 200: FullCard } },
    handler: (request) => loadFullCard(scope(), memberOf(request).id, request.params.userId),
  });

  api.post('/swipes', {
    schema: {
      summary: 'Like or pass; safe to repeat',
      body: Type.Object({ targetId: Id, action: OneOf(['like', 'pass']) }),
      response: { 200: Type.Object({ match: Nullable(Match) }) },
    },
    handler: async (request) => ({
      match: await transact((tx) => swipe(tx, memberOf(request).id, request.body)),
    }),
  });
}
