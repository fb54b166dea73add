import { api } from '../api';

/** @import { DiscoverAlert } from '../../common/rules' */
/** @import { Mutation, Query } from '../api' */

const alertApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<DiscoverAlert>} */
    getAlert: build.query({ query: () => '/discover/alert' }),

    /** @type {Mutation<DiscoverAlert, DiscoverAlert>} */
    setAlert: build.mutation({
      query: (body) => ({ url: '/discover/alert', method: 'PUT', body }),
      async onQueryStarted(_alert, { dispatch, queryFulfilled }) {
        const saved = await queryFulfilled.catch(() => null);
        if (saved) dispatch(showAlert(saved.data));
      },
    }),
  }),
});

/** @type {(value: DiscoverAlert) => import('@reduxjs/toolkit').UnknownAction} */
const showAlert = (value) =>
  alertApi.util.upsertQueryEntries([{ endpointName: 'getAlert', arg: undefined, value }]);

export const { useGetAlertQuery, useSetAlertMutation } = alertApi;
export const { setAlert } = alertApi.endpoints;
