import { Refusal } from '../../platform/errors.js';

/** @import { AppStoreServerAPIClient } from '@apple/app-store-server-library' */

/** @typedef {(from: Date, until: Date) => AsyncIterable<string> | Iterable<string>} History */
/** @typedef {AppStoreServerAPIClient['makeFetchRequest']} Send */

const TIMEOUT_MS = 30_000;

/**
 * The signed notifications that the App Store sent in a period, delivered or not.
 * @param {{ url: string, privateKey: string, keyId: string, issuerId: string, bundleId: string }} api
 * @returns {History}
 */
export function notificationHistory({ url, privateKey, keyId, issuerId, bundleId }) {
  return async function* (from, until) {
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
    const client = new Client(privateKey, keyId, issuerId, bundleId, apple.Environment.PRODUCTION);
    const period = { startDate: from.getTime(), endDate: until.getTime() };

    /** @type {string | null | undefined} */
    let nextPage = null;
    while (nextPage !== undefined) {
      /** @type {import('@apple/app-store-server-library').NotificationHistoryResponse} */
      const page = await client.getNotificationHistory(nextPage, period).catch((error) => {
        const message = `The App Store's history failed: ${error.httpStatusCode ?? error.message}`;
        throw new Refusal('unavailable', { message });
      });
      yield* (page.notificationHistory ?? []).flatMap(({ signedPayload }) => signedPayload ?? []);
      nextPage = page.hasMore ? page.paginationToken : undefined;
    }
  };
}
