import { api } from '../api';
import { paged } from '../paging';

/** @import { LedgerEntry } from '../../common/rules' */
/** @import { Mutation, PagedQuery } from '../api' */

export const creditsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<LedgerEntry>} */
    getLedger: build.infiniteQuery({
      ...paged(() => ({ url: '/credits' })),
      providesTags: ['Credits'],
    }),

    /** @type {Mutation<{ balance: number }, { platform: string, receipt: string }>} */
    redeemReceipt: build.mutation({
      query: (body) => ({ url: '/purchases', method: 'POST', body, repeatable: true }),
      invalidatesTags: (_balance, error) => (error ? [] : ['Credits']),
    }),
  }),
});

export const { useGetLedgerInfiniteQuery } = creditsApi;
