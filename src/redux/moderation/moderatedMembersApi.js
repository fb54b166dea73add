import { api } from '../api';
import { paged } from '../paging';

/** @import { FiledReport, FoundMember, MemberPage, PastDecision } from '../../common/rules' */
/** @import { Mutation, PagedQuery, Query } from '../api' */

/** Nothing about a member stays on the device once its page is closed. */
const WHILE_OPEN = {
  providesTags: /** @type {const} */ (['ModeratedMember']),
  keepUnusedDataFor: 0,
};

const moderatedMembersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<FoundMember, string>} */
    findMembers: build.infiniteQuery({
      ...paged((/** @type {string} */ q) => ({ url: '/moderation/users', params: { q } })),
      ...WHILE_OPEN,
    }),

    /** @type {Query<MemberPage, string>} */
    getMemberPage: build.query({ query: (id) => `/moderation/users/${id}`, ...WHILE_OPEN }),

    /** @type {PagedQuery<PastDecision, string>} */
    getMemberHistory: build.infiniteQuery({
      ...paged((/** @type {string} */ id) => ({ url: `/moderation/users/${id}/history` })),
      ...WHILE_OPEN,
    }),

    /** @type {PagedQuery<FiledReport, string>} */
    getMemberReports: build.infiniteQuery({
      ...paged((/** @type {string} */ id) => ({ url: `/moderation/users/${id}/reports` })),
      ...WHILE_OPEN,
    }),

    /** @type {Mutation<null, { path: string, body: object }>} */
    moderate: build.mutation({
      query: ({ path, body }) => ({ url: `/moderation/${path}`, method: 'POST', body }),
      invalidatesTags: ['ModeratedMember', 'Moderation'],
    }),
  }),
});

export const {
  useFindMembersInfiniteQuery,
  useGetMemberPageQuery,
  useGetMemberHistoryInfiniteQuery,
  useGetMemberReportsInfiniteQuery,
  useModerateMutation,
} = moderatedMembersApi;
