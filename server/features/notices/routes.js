import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { PageOf, pageFields } from '../../platform/http/paging.js';
import { IdParams, NoContent } from '../../platform/http/schemas.js';
import { listNotices, markSeen } from './list.js';
import { Notice, NotificationSettings } from './schemas.js';
import { loadNotificationSettings, saveNotificationSettings } from './settings.js';

/** @type {import('../index.js').Routes} */
export function noticeRoutes(api, { scope, transact }) {
  api.get('/notices', {
    schema: {
      summary: 'My notices, newest first',
      querystring: Type.Object(pageFields()),
      response: { 200: PageOf(Notice) },
    },
    handler: (request) => listNotices(scope(), memberOf(request).id, request.query),
  });

  api.post('/notices/:id/seen', {
    schema: {
      summary: 'Mark a notice as seen, which cancels its push and its mail',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => markSeen(tx, memberOf(request).id, request.params.id));
      return reply.code(204).send(null);
    },
  });

  api.get('/me/notifications', {
    schema: {
      summary: 'Which kinds of notice are pushed and mailed, and whether mail is on',
      response: { 200: NotificationSettings },
    },
    handler: (request) => loadNotificationSettings(scope(), memberOf(request).id),
  });

  api.patch('/me/notifications', {
    schema: {
      summary: 'Switch kinds of notice, or mail, on or off',
      body: Type.Partial(NotificationSettings),
      response: { 200: NotificationSettings },
    },
    handler: (request) => saveNotificationSettings(scope(), memberOf(request).id, request.body),
  });
}
