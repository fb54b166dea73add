import { api } from '../api';
import { paged } from '../paging';

/** @import { Farewell, Match } from '../../common/rules' */
/** @import { Mutation, PagedQuery, Query } from '../api' */

/** @param {string} matchId */
export const matchUrl = (matchId) => `/matches/${encodeURIComponent(matchId)}`;

export const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<Match>} */
    getMatches: build.infiniteQuery({
      ...paged(() => ({ url: '/matches' })),
      providesTags: ['Matches'],
    }),

    /** @type {Query<Match, string>} */
    getMatch: build.query({
      query: matchUrl,
      providesTags: (_match, _error, id) => [{ type: 'Matches', id }],
    }),

    /** @type {Mutation<null, { matchId: string, farewell?: Farewell }>} */
    unmatch: build.mutation({
      query: ({ matchId, farewell }) => ({
        url: matchUrl(matchId),
        method: 'DELETE',
        params: { farewell },
      }),
      invalidatesTags: ['Badges', 'Reportable'],
    }),
  }),
});

export const { useGetMatchesInfiniteQuery, useGetMatchQuery, useUnmatchMutation } = matchesApi;
