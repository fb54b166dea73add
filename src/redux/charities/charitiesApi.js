import { api } from '../api';

/** @import { Charity, CharityImpact, CharityShare, Page, PledgeTerms } from '../../common/rules' */
/** @import { Answer, Query, SendQuery } from '../api' */

/**
 * Follows a short list's cursors to its end, for screens that sort or group all of it.
 * @template Item
 * @param {string} url
 * @param {SendQuery} send
 * @param {Record<string, string>} [params]
 * @returns {Answer<Item[]>}
 */
async function wholeList(url, send, params) {
  /** @type {Item[]} */
  const items = [];
  /** @type {string | undefined} */
  let cursor;
  do {
    const { data, error } = await send({ url, params: { ...params, cursor } });
    if (error) return { error };
    const page = /** @type {Page<Item>} */ (data);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}

const charitiesApi = api.injectEndpoints({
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

    /** @type {Query<CharityImpact, string>} */
    getCharityImpact: build.query({
      query: (id) => `/impact/${encodeURIComponent(id)}`,
      providesTags: ['Charities'],
    }),

    /** @type {Query<PledgeTerms>} */
    getPledge: build.query({ query: () => '/pledge', providesTags: ['Charities'] }),

    /** @type {Query<CharityShare[], 'sent' | 'received'>} */
    getMyCharities: build.query({
      queryFn: (box, _api, _options, send) => wholeList('/me/charities', send, { box }),
      providesTags: ['Charities'],
    }),
  }),
});

export const {
  useGetCharitiesQuery,
  useGetCharityQuery,
  useGetCharityImpactQuery,
  useGetPledgeQuery,
  useGetMyCharitiesQuery,
} = charitiesApi;
