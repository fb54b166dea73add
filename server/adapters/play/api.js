import { Refusal } from '../../platform/errors.js';

/** @import { androidpublisher_v3 as Publisher } from '@googleapis/androidpublisher' */

/**
 * The calls that we make to the Play Developer API, with Google's own answers.
 * @typedef {object} PlayApi
 * @property {(token: string) => Promise<Publisher.Schema$ProductPurchaseV2 | null>} lookUp
 *   null for a token that Google does not know for this app
 * @property {(productId: string, token: string) => Promise<void>} acknowledge
 * @property {(from: Date, until: Date, page?: string) => Promise<Publisher.Schema$VoidedPurchasesListResponse>} listVoided
 */

const TIMEOUT_MS = 10_000;
/** A 401 or 403 is our own misconfiguration, and must not cost a member their purchase. */
const UNKNOWN_TOKEN = [400, 404, 410];

/**
 * @param {{ packageName: string, url: string, accessToken: () => Promise<string> }} options
 * @returns {PlayApi}
 */
export function playApi({ packageName, url, accessToken }) {
  // The token is fetched apart from the call, so that a refusal of our key is never mistaken for
  // Google's verdict on a purchase.
  async function purchases() {
    const { androidpublisher } = await import('@googleapis/androidpublisher');
    const headers = { authorization: `Bearer ${await accessToken().catch(unavailable)}` };
    const options = { rootUrl: url, headers, timeout: TIMEOUT_MS, retry: false };
    return androidpublisher({ version: 'v3', ...options }).purchases;
  }

  return {
    async lookUp(token) {
      return (await purchases()).productsv2.getproductpurchasev2({ packageName, token }).then(
        ({ data }) => data,
        (error) => (UNKNOWN_TOKEN.includes(error.status) ? null : unavailable(error)),
      );
    },
    async acknowledge(productId, token) {
      const { products } = await purchases();
      await products.acknowledge({ packageName, productId, token }).catch(unavailable);
    },
    async listVoided(from, until, page) {
      const { voidedpurchases } = await purchases();
      const answer = voidedpurchases.list({
        packageName,
        startTime: String(from.getTime()),
        endTime: String(until.getTime()),
        includeQuantityBasedPartialRefund: true,
        token: page,
      });
      return (await answer.catch(unavailable)).data;
    },
  };
}

/**
 * The library's message can quote the URL, which holds a purchase token, so it is not logged.
 * @param {{ status?: number, code?: string, name: string }} error
 * @returns {never}
 */
function unavailable({ status, code, name }) {
  const cause = new Error(`A call to Google Play failed: ${status ?? code ?? name}`);
  throw new Refusal('unavailable', {}, { cause });
}
