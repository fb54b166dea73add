import { Type } from 'typebox';
import { memberOf } from '../../platform/http/access.js';
import { NoContent, OneOf } from '../../platform/http/schemas.js';
import { registerDevice } from './devices.js';
import { loadNotificationSettings, saveNotificationSettings } from './settings.js';
import { NotificationSettings } from './schemas.js';

/** @type {import('../index.js').Routes} */
export function pushRoutes(api, { scope, transact }) {
  api.put('/me/device', {
    schema: {
      summary: 'Send pushes to this device until this sign-in ends',
      body: Type.Object({
        token: Type.String({ pattern: '^[!-~]{1,2048}$' }),
        platform: OneOf(['ios', 'android']),
      }),
      response: { 204: NoContent },
    },
    async handler(request, reply) {
      await transact((tx) => registerDevice(tx, memberOf(request).sessionId, request.body));
      return reply.code(204).send(null);
    },
  });

  api.get('/me/notifications', {
    schema: { summary: 'Which kinds of push are on', response: { 200: NotificationSettings } },
    handler: (request) => loadNotificationSettings(scope(), memberOf(request).id),
  });

  api.patch('/me/notifications', {
    schema: {
      summary: 'Switch kinds of push on or off',
      body: Type.Partial(NotificationSettings),
      response: { 200: NotificationSettings },
    },
    handler: (request) => saveNotificationSettings(scope(), memberOf(request).id, request.body),
  });
}
