import axios from 'axios';
import { DEMO_KEY } from '../../common/config';
import { APP_VERSION, APP_VERSION_HEADER, ERRORS, REQUEST_KEY_HEADER } from '../../common/rules';
import { toFormData } from '../device/localFile';
import { ApiError, isFailure, offlineError } from './errors';
import { readBlob } from './readBlob';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 30 * 60_000;
const SLOWEST_BYTES_PER_MS = 16;

/** @param {{ size?: number }} file gets long enough for the largest video on the poorest link */
const uploadTimeout = ({ size = 0 }) => UPLOAD_TIMEOUT_MS + Math.ceil(size / SLOWEST_BYTES_PER_MS);

/**
 * @typedef {object} Request
 * @property {string} url under /api, such as `/me`
 * @property {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} [method]
 * @property {Record<string, unknown>} [params]
 * @property {unknown} [body] sent as JSON
 * @property {import('../device/localFile').LocalFile} [file] sent as multipart `file`
 * @property {(fraction: number) => void} [onProgress] of the upload, from 0 to 1
 * @property {boolean} [anonymous] needs no sign-in
 * @property {boolean} [repeatable] does no harm twice, and its sender retries it, so a lost reply
 *   is not asked for
 * @property {boolean} [endsSignIn] its success ends the sign-in, which is then no expiry
 * @property {boolean} [urgent] a query that goes at launch without waiting for the socket
 * @property {number} [timeoutMs]
 * @property {boolean} [asBlob] the answer is a file
 * @property {boolean} [demo] the `url` is under /demo
 * @property {Record<string, string>} [headers]
 * @property {AbortSignal} [signal]
 */

/** Its only use is to find out whether the server answers. */
export const HEALTH_CHECK = { url: '/health', anonymous: true };

/** @typedef {(request: Request) => Promise<unknown>} Send resolves to the answer's body */

/** @param {{ status: number, data: Blob }} response */
async function readRefusal({ status, data }) {
  const body = await readBlob(data, 'readAsText')
    .then(JSON.parse)
    .catch(() => null);
  return { status, data: body };
}

/**
 * @typedef {object} HttpEvents
 * @property {(reachable: boolean) => void} onReachable told after every call
 * @property {() => void} onOutdated the server no longer serves this version of the app
 */

/**
 * Plain HTTP: every call has a timeout, and every refusal is an ApiError.
 * @param {string} serverUrl
 * @param {HttpEvents} events
 * @returns {Send}
 */
export function createHttp(serverUrl, { onReachable, onOutdated }) {
  const client = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
  });

  return async (request) => {
    const { url, method, params, body, file, onProgress, demo, headers, signal } = request;
    const { status, data } = await client
      .request({
        url: `${demo ? '/demo' : '/api'}${url}`,
        method,
        params,
        signal,
        data: file ? toFormData(file) : body,
        timeout: file ? uploadTimeout(file) : (request.timeoutMs ?? TIMEOUT_MS),
        responseType: request.asBlob ? 'blob' : undefined,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        headers: {
          // Left to itself, axios labels a phone's form, and an empty POST, as URL-encoded.
          ...(body === undefined && { 'content-type': file ? 'multipart/form-data' : false }),
          ...(demo && DEMO_KEY && { 'x-demo-key': DEMO_KEY }),
          ...headers,
        },
      })
      .then((response) =>
        request.asBlob && response.status >= 400 ? readRefusal(response) : response,
      )
      .catch((error) => {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        return { status: 0, data: null };
      });

    const succeeded = status >= 200 && status < 300;
    if (status === 413 && !isFailure(data)) {
      throw new ApiError({ code: 'too_large', message: ERRORS.too_large[1] });
    }
    // An error in any other shape came from a proxy or a captive portal, not from our server.
    const reachable = succeeded || isFailure(data);
    // One lost reply is no outage. Asking what became of a keyed request will show if there is one.
    if (reachable || !headers?.[REQUEST_KEY_HEADER]) onReachable(reachable);
    if (!reachable) throw offlineError();
    if (!succeeded && data.code === 'update_required') onOutdated();
    if (!succeeded) throw new ApiError(data);
    return data === '' ? null : data;
  };
}
