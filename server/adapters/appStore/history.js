import { Refusal } from '../../platform/errors.js';

/** @import { AppStoreServerAPIClient } from '@apple/app-store-server-library' */

/** @typedef {(from: Date, until: Date) => AsyncIterable<string> | Iterable<string>} History */
/** @typedef {AppStoreServerAPIClient['makeFetchRequest']} Send */
/** @typedef {{ privateKey: string, keyId: string, issuerId: string, bundleId: string }} Key */

const TIMEOUT_MS = 30_000;
const UNAUTHORIZED = 401;

/** Apple's production API refuses every key until the app's first release. */
export class AppNotReleased extends Error {}

/**
 * The signed notifications that the App Store sent in a period, delivered or not.
 * @param {{ url: string, sandboxUrl: string } & Key} api
 * @returns {History}
 */
export function notificationHistory({ url, sandboxUrl, ...key }) {
  return async function* (from, until) {
    const period = { startDate: from.getTime(), endDate: until.getTime() };
    const client = await createClient(url, key);

    /**
     * The sandbox takes a good key before the release too, which tells the two kinds of 401 apart.
     * @param {Error & { httpStatusCode?: number }} error
     * @returns {Promise<never>}
     */
    async function explain(error) {
      if (error.httpStatusCode !== UNAUTHORIZED) throw failed(error);
      const sandbox = await createClient(sandboxUrl, key);
      await sandbox.getNotificationHistory(null, period).catch((sandboxError) => {
        throw failed(sandboxError);
      });
      throw new AppNotReleased(
        "The App Store accepts the key, but keeps its history closed until the app's first release",
      );
    }

    /** @type {string | null | undefined} */
    let nextPage = null;
    while (nextPage !== undefined) {
      /** @type {import('@apple/app-store-server-library').NotificationHistoryResponse} */
      const page = await client.getNotificationHistory(nextPage, period).catch(explain);
      yield* (page.notificationHistory ?? []).flatMap(({ signedPayload }) => signedPayload ?? []);
      nextPage = page.hasMore ? page.paginationToken : undefined;
    }
  };
}

/** @param {Error & { httpStatusCode?: number }} error */
function failed({ httpStatusCode, message }) {
  return new Refusal('unavailable', {
    message:
      httpStatusCode === UNAUTHORIZED
        ? 'The App Store refuses our key. Check APP_STORE_KEY_FILE, APP_STORE_KEY_ID and APP_STORE_ISSUER_ID.'
        : `The App Store's history failed: ${httpStatusCode ?? message}`,
  });
}

/**
 * @param {string} url
 * @param {Key} key
 */
async function createClient(url, { privateKey, keyId, issuerId, bundleId }) {
  const apple = await import('@apple/app-store-server-library');
  // The library's own request has no timeout and a fixed address.
  class Client extends apple.AppStoreServerAPIClient {
    /** @param {Parameters<Send>} request */
    makeFetchRequest(...[path, query, method, body, headers]) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const answer = fetch(`${url}${path}?${query}`, { method, body, headers, signal });
      return /** @type {ReturnType<Send>} */ (/** @type {unknown} */ (answer));
    }
  }
  return new Client(privateKey, keyId, issuerId, bundleId, apple.Environment.PRODUCTION);
}
