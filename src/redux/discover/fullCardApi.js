import { api } from '../api';

/** @import { FullCard } from '../../common/rules' */
/** @import { Query } from '../api' */

export const fullCardApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<FullCard, string>} */
    getProfile: build.query({
      query: (userId) => `/profiles/${encodeURIComponent(userId)}`,
      providesTags: (_card, _error, id) => [{ type: 'Profile', id }],
    }),
  }),
});

export const { useGetProfileQuery } = fullCardApi;
