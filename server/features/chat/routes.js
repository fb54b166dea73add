import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { IdParams } from '../../platform/http/schemas.js';
import { listMessages } from './history.js';
import { Message } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function chatRoutes(api, { scope }) {
  api.get('/matches/:id/messages', {
    schema: {
      summary: "A chat's messages, newest first",
      params: IdParams,
      querystring: Type.Object(pageFields({ size: 50 })),
      response: { 200: PageOf(Message) },
    },
    handler: (request) =>
      listMessages(scope(), memberOf(request).id, request.params.id, request.query),
  });
}
