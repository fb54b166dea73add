import { Type } from 'typebox';
import { MAX_RECHECKED_CARDS } from '../../../src/common/rules/index.js';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { NoContent, Nullable, UserParams } from '../../platform/http/schemas.js';
import { Match } from '../matches/schemas.js';
import { Card, FullCard } from '../profiles/schemas.js';
import { hasAlert, setAlert } from './alerts.js';
import { CURSOR_PATTERN } from './cursor.js';
import { discover } from './discover.js';
import { loadFullCard } from './fullCard.js';
import { recheck } from './recheck.js';
import { DiscoverAlert, NewSwipe, RecheckedCards } from './schemas.js';
import { swipe, undoPass } from './swipe.js';

const UUID = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const ID_LIST = `^${UUID}(,${UUID}){0,${MAX_RECHECKED_CARDS - 1}}$`;

/** @type {import('../index.js').Routes} */
export function discoveryRoutes(api, context) {
  const { config, scope } = context;

  api.get('/discover', {
    schema: {
      summary: 'People nearby, by shared causes and then distance',
      querystring: Type.Object(pageFields({ cursorPattern: CURSOR_PATTERN })),
      response: { 200: PageOf(Card) },
    },
    handler: (request) =>
      discover(scope(), memberOf(request).id, {
        ...request.query,
        perDay: config.DISCOVER_CARDS_PER_DAY,
      }),
  });

  api.get('/discover/recheck', {
    schema: {
      summary: 'Which of these people Discover would still show',
      querystring: Type.Object({
        userIds: Type.String({ pattern: ID_LIST, description: 'Separated by commas' }),
      }),
      response: { 200: RecheckedCards },
    },
    handler: async (request) => ({
      items: await recheck(scope(), memberOf(request).id, request.query.userIds.split(',')),
    }),
  });

  api.get('/discover/alert', {
    schema: {
      summary: 'Whether I am told when someone new fits',
      response: { 200: DiscoverAlert },
    },
    handler: async (request) => ({ enabled: await hasAlert(scope(), memberOf(request).id) }),
  });

  api.put('/discover/alert', {
    schema: {
      summary: 'Ask for a notice whenever my empty Discover has someone new',
      body: DiscoverAlert,
      response: { 200: DiscoverAlert },
    },
    async handler(request) {
      await setAlert(scope(), memberOf(request).id, request.body.enabled);
      return request.body;
    },
  });

  api.get('/profiles/:userId', {
    schema: { summary: "Someone's profile", params: UserParams, response: { 200: FullCard } },
    handler: (request) => loadFullCard(scope(), memberOf(request).id, request.params.userId),
  });

  api.post('/swipes', {
    schema: {
      summary: 'Like or pass; safe to repeat',
      body: NewSwipe,
      response: { 200: Type.Object({ match: Nullable(Match) }) },
    },
    handler: async (request) => ({
      match: await swipe(context, memberOf(request).id, request.body),
    }),
  });

  api.delete('/passes/:userId', {
    schema: {
      summary: 'Undo a pass; safe to repeat',
      params: UserParams,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await undoPass(scope(), memberOf(request).id, request.params.userId);
      return reply.code(204).send(null);
    },
  });
}
