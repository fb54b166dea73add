// A changing request can succeed while its reply is lost. Each one carries a key, with which the
// server is then asked what happened, so its caller gets the real reply or a true "not done".
import { v4 as randomKey } from 'uuid';
import { REQUEST_KEY_HEADER } from '../../common/rules';
import { ApiError, isFailure, offlineError, toFailure, unconfirmedError } from './errors';
import { HEALTH_CHECK } from './http';

/** @import { RequestOutcome } from '../../common/rules' */
/** @import { Request, Send } from './http' */

/**
 * @typedef {object} LostReplyEvents
 * @property {() => boolean} isOnline
 * @property {(key: string) => void} onUnconfirmed a member was told that the outcome is not known yet
 */

const ASK_EVERY_MS = 1000;
const ASK_TIMEOUT_MS = 5000;
/** How long a caller is kept waiting, while the server is out of reach and while it is still busy. */
const PATIENCE_MS = { unreachable: 2500, running: 20_000 };

/**
 * @param {string} key
 * @returns {Request} that answers with a RequestOutcome
 */
export const outcomeRequest = (key) => ({
  url: '/requests/outcome',
  method: 'POST',
  body: { key },
  anonymous: true,
  repeatable: true,
  timeoutMs: ASK_TIMEOUT_MS,
});

/** @param {Request} request */
const fingerprintOf = ({ method, url, body, file }) =>
  JSON.stringify([method, url, body, file?.uri]);

/**
 * Wraps `send` so that it fails as `offline` only if nothing was changed, and as `unconfirmed` if
 * the server cannot say, or cannot be asked.
 * @param {Send} send
 * @param {LostReplyEvents} events
 * @returns {Send}
 */
export function recoverLostReplies(send, { isOnline, onUnconfirmed }) {
  /** @type {{ key: string, fingerprint: string } | undefined} */
  let unconfirmed;

  /**
   * @param {string} key
   * @returns {Promise<RequestOutcome | undefined>} nothing, if it is still not known
   */
  async function findOut(key) {
    const since = Date.now();
    for (;;) {
      const answer = await send(outcomeRequest(key)).catch(() => undefined);
      const outcome = /** @type {RequestOutcome | undefined} */ (answer);
      if (outcome && outcome.status !== 'running') return outcome;
      if (Date.now() - since >= PATIENCE_MS[outcome ? 'running' : 'unreachable']) return undefined;
      await new Promise((resolve) => setTimeout(() => resolve(null), ASK_EVERY_MS));
    }
  }

  /** @param {Request} request */
  async function sendOnce(request) {
    // Trying first would leave the outcome in doubt, where it can be plainly "not done".
    if (!isOnline()) await send(HEALTH_CHECK);
    const key = randomKey();
    try {
      return await send({ ...request, headers: { ...request.headers, [REQUEST_KEY_HEADER]: key } });
    } catch (error) {
      // Browsers and phones resend a request by themselves when a reused connection is cut.
      if (!['offline', 'request_repeated'].includes(toFailure(error).code)) throw error;
    }
    const outcome = await findOut(key);
    if (outcome?.status === 'done') return outcome.reply;
    if (isFailure(outcome?.reply)) throw new ApiError(outcome.reply);
    if (outcome?.status === 'not_done') throw offlineError();
    unconfirmed = { key, fingerprint: fingerprintOf(request) };
    if (request.headers?.authorization) onUnconfirmed(key);
    throw unconfirmedError();
  }

  return async (request) => {
    if ((request.method ?? 'GET') === 'GET' || request.repeatable) return send(request);
    if (unconfirmed?.fingerprint === fingerprintOf(request)) {
      const earlier = await findOut(unconfirmed.key);
      if (!earlier) throw unconfirmedError();
      unconfirmed = undefined;
      if (earlier.status === 'done') return earlier.reply;
    }
    // After any other change, the same request again is meant anew.
    unconfirmed = undefined;
    return sendOnce(request);
  };
}
