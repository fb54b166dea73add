import { fcmPush } from '../adapters/push.js';
import { startLoopback } from './loopback.js';

/** An error in the form that FCM gives it. */
export const fcmError = (status, errorCode, { message = 'Refused', headers } = {}) => [
  status,
  {
    error: {
      code: status,
      message,
      details: errorCode && [
        { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
      ],
    },
  },
  headers,
];

/** The real adapter over a stand-in for FCM. `refusals` holds the answer for a device token. */
export async function startFcm() {
  const accepted = [];
  const refusals = new Map();
  const { url: baseUrl } = await startLoopback(({ url, headers, body }) => {
    if (url.pathname !== '/v1/projects/example/messages:send') return fcmError(404);
    if (headers.authorization !== 'Bearer access') return fcmError(401);
    const { message } = JSON.parse(body);
    const isText = Object.values(message.data).every((value) => typeof value === 'string');
    if (!isText) return fcmError(400, 'INVALID_ARGUMENT');
    if (refusals.has(message.token)) return refusals.get(message.token);
    accepted.push(message);
    return [200, { name: `projects/example/messages/${accepted.length}` }];
  });
  const push = fcmPush({ projectId: 'example', accessToken: async () => 'access', baseUrl });
  return { push, baseUrl, accepted, refusals };
}
