import { api } from '../api';
import { paged } from '../paging';

/** @import { Match } from '../../common/rules' */
/** @import { Mutation, PagedQuery, Query } from '../api' */

/** @param {string} matchId */
export const matchUrl = (matchId) => `/matches/${encodeURIComponent(matchId)}`;

export const MATCH_LIST = /** @type {const} */ ({ type: 'Matches', id: 'list' });

export const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<Match>} */
    getMatches: build.infiniteQuery({
      ...paged(() => ({ url: '/matches' })),
      providesTags: [MATCH_LIST],
    }),

    /** @type {Query<Match, string>} */
    getMatch: build.query({
      query: matchUrl,
      providesTags: (_match, _error, id) => [{ type: 'Matches', id }],
    }),

    /** @type {Mutation<null, string>} */
    unmatch: build.mutation({
      query: (matchId) => ({ url: matchUrl(matchId), method: 'DELETE' }),
      invalidatesTags: ['Badges', 'Reportable'],
    }),
  }),
});

export const { useGetMatchesInfiniteQuery, useGetMatchQuery, useUnmatchMutation } = matchesApi;
