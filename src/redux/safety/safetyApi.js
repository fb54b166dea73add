import { api } from '../api';
import { paged } from '../paging';

/** @import { BlockPreview, BlockedMember, ReportReason, ReportableMember } from '../../common/rules' */
/** @import { Mutation, PagedQuery, Query } from '../api' */

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<BlockedMember>} */
    getBlocked: build.infiniteQuery({
      ...paged(() => ({ url: '/blocks' })),
      providesTags: ['Blocks'],
    }),

    /** @type {Query<BlockPreview, string>} */
    getBlockPreview: build.query({ query: (userId) => `/blocks/${userId}`, keepUnusedDataFor: 0 }),

    /** @type {Mutation<null, string>} */
    blockMember: build.mutation({
      query: (targetId) => ({ url: '/blocks', method: 'POST', body: { targetId } }),
    }),

    /** @type {Mutation<null, string>} */
    unblockMember: build.mutation({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'DELETE' }),
      invalidatesTags: (_result, error) => (error ? [] : ['Blocks', 'Gifts', 'Profile']),
    }),

    /** @type {PagedQuery<ReportableMember>} */
    getReportable: build.infiniteQuery({
      ...paged(() => ({ url: '/reportable' })),
      providesTags: ['Reportable'],
    }),

    /** @type {Mutation<{ id: string }, { targetId: string, reason: ReportReason, text?: string, messageIds: string[] }>} */
    reportMember: build.mutation({ query: (body) => ({ url: '/reports', method: 'POST', body }) }),
  }),
});

export const {
  useGetBlockedInfiniteQuery,
  useGetBlockPreviewQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
  useGetReportableInfiniteQuery,
  useReportMemberMutation,
} = safetyApi;
