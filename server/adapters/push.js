import { accessTokensOf } from './serviceAccount.js';

/** @import { Push, PushOutcome } from './types.js' */

const BASE_URL = 'https://fcm.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
const QUOTA_WAIT_SECONDS = 60;

/**
 * @typedef {object} FcmError
 * @property {string} [message]
 * @property {{ errorCode?: string, fieldViolations?: { field: string }[] }[]} [details]
 */

/**
 * @param {{ project_id: string, client_email: string, private_key: string }} account
 * @returns {Promise<Push>}
 */
export async function fcmPushAs(account) {
  const accessToken = await accessTokensOf(account, SCOPE);
  return fcmPush({ projectId: account.project_id, accessToken });
}

/**
 * Firebase Cloud Messaging's HTTP v1 API.
 * @param {{ projectId: string, accessToken: () => Promise<string>, baseUrl?: string }} settings
 * @returns {Push}
 */
export function fcmPush({ projectId, accessToken, baseUrl = BASE_URL }) {
  return {
    async send({ token, topic, title, body, data }) {
      const message = {
        token,
        notification: { title, body },
        data,
        // A notification with the same tag or collapse id replaces the one on the screen.
        android: { priority: 'HIGH', notification: { tag: topic } },
        apns: { headers: { 'apns-collapse-id': topic }, payload: { aps: { sound: 'default' } } },
      };
      const response = await fetch(`${baseUrl}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = /** @type {{ error?: FcmError }} */ (await response.json().catch(() => ({})));
      return response.ok ? { status: 'sent' } : readFailure(response, answer.error ?? {});
    },
  };
}

/**
 * A token is given up only when FCM blames the token itself: a wrong project also answers 404.
 * @param {Response} response
 * @param {FcmError} error
 * @returns {PushOutcome}
 */
function readFailure({ status, headers }, { message = '', details = [] }) {
  const code = details.find((detail) => detail.errorCode)?.errorCode;
  const fields = details.flatMap((detail) => detail.fieldViolations ?? []);
  const isMalformedToken =
    code === 'INVALID_ARGUMENT' &&
    (fields.some(({ field }) => field === 'message.token') || /registration token/i.test(message));
  if (code === 'UNREGISTERED' || isMalformedToken) return { status: 'dead_token' };
  return {
    status: 'failed',
    reason: `FCM answered ${status} ${code ?? ''}`.trim(),
    waitSeconds: Number(headers.get('retry-after')) || (status === 429 ? QUOTA_WAIT_SECONDS : 0),
  };
}
