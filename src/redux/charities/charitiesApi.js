import { toFailure } from '../../utils/network/errors';
import { api } from '../api';

/** @import { Charity, CharityShare, Page } from '../../common/rules' */
/** @import { Failure } from '../../utils/network/errors' */
/** @import { Query, Services } from '../api' */

/**
 * Follows a short list's cursors to its end, for screens that sort or group all of it.
 * @template Item
 * @param {string} url
 * @param {Services} services
 */
async function wholeList(url, { network }) {
  /** @type {Item[]} */
  const items = [];
  /** @type {string | undefined} */
  let cursor;
  do {
    const page = /** @type {Page<Item>} */ (await network.request({ url, params: { cursor } }));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/**
 * @template Item
 * @param {string} url
 * @returns {(arg: void, api: { extra: unknown }) => Promise<{ data: Item[] } | { error: Failure }>}
 */
const allOf =
  (url) =>
  (_arg, { extra }) =>
    wholeList(url, /** @type {Services} */ (extra)).then(
      (data) => ({ data }),
      (error) => ({ error: toFailure(error) }),
    );

export const charitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Charity[]>} */
    getCharities: build.query({ queryFn: allOf('/charities'), providesTags: ['Charities'] }),

    /** @type {Query<Charity, string>} */
    getCharity: build.query({
      query: (id) => `/charities/${encodeURIComponent(id)}`,
      providesTags: ['Charities'],
    }),

    /** @type {Query<CharityShare[]>} */
    getMyCharities: build.query({ queryFn: allOf('/me/charities'), providesTags: ['Charities'] }),
  }),
});

export const { useGetCharitiesQuery, useGetCharityQuery, useGetMyCharitiesQuery } = charitiesApi;
