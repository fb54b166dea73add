import { api } from '../api';

/** @import { Badges, Me } from '../../common/rules' */
/** @import { Query } from '../api' */

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Me>} */
    getMe: build.query({ query: () => '/me', providesTags: ['Me'] }),

    /** @type {Query<Badges>} */
    getBadges: build.query({ query: () => '/me/badges', providesTags: ['Badges'] }),
  }),
});

export const { useGetBadgesQuery, useLazyGetMeQuery } = meApi;
