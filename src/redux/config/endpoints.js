import { api } from '../api';

/** @import { PublicConfig } from '../../common/rules' */
/** @import { Query } from '../api' */

export const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<PublicConfig>} */
    getConfig: build.query({ query: () => ({ url: '/config', anonymous: true }) }),
  }),
});

export const { useGetConfigQuery } = configApi;
