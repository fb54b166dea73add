import { api } from '../api';

/** @import { Overview } from '../../common/rules' */
/** @import { Query } from '../api' */

const overviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Overview>} */
    getOverview: build.query({ query: () => '/moderation/overview' }),
  }),
});

export const { useGetOverviewQuery } = overviewApi;
