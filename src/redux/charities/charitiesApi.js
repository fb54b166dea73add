import { api } from '../api';

/** @import { Charity, CharityShare, Page } from '../../common/rules' */
/** @import { Answer, Query, SendQuery } from '../api' */

/**
 * Follows a short list's cursors to its end, for screens that sort or group all of it.
 * @template Item
 * @param {string} url
 * @param {SendQuery} send
 * @returns {Answer<Item[]>}
 */
async function wholeList(url, send) {
  /** @type {Item[]} */
  const items = [];
  /** @type {string | undefined} */
  let cursor;
  do {
    const { data, error } = await send({ url, params: { cursor } });
    if (error) return { error };
    const page = /** @type {Page<Item>} */ (data);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}

export const charitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Charity[]>} */
    getCharities: build.query({
      queryFn: (_arg, _api, _options, send) => wholeList('/charities', send),
      providesTags: ['Charities'],
    }),

    /** @type {Query<Charity, string>} */
    getCharity: build.query({
      query: (id) => `/charities/${encodeURIComponent(id)}`,
      providesTags: ['Charities'],
    }),

    /** @type {Query<CharityShare[]>} */
    getMyCharities: build.query({
      queryFn: (_arg, _api, _options, send) => wholeList('/me/charities', send),
      providesTags: ['Charities'],
    }),
  }),
});

export const { useGetCharitiesQuery, useGetCharityQuery, useGetMyCharitiesQuery } = charitiesApi;
