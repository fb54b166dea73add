import { api } from '../api';
import { paged } from '../paging';

/** @import { Notice } from '../../common/rules' */
/** @import { PagedQuery } from '../api' */

export const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<Notice>} */
    getNotices: build.infiniteQuery({
      ...paged(() => ({ url: '/notices' })),
      providesTags: ['Notices'],
    }),
  }),
});

export const { useGetNoticesInfiniteQuery } = noticesApi;
