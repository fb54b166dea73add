import { api } from '../api';

/** @import { Mutation } from '../api' */

const appealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<{ id: string }, { token: string, text: string }>} */
    sendAppeal: build.mutation({
      query: (body) => ({ url: '/appeals', method: 'POST', body, anonymous: true }),
    }),

    /** @type {Mutation<null, string>} */
    acknowledgeWarning: build.mutation({
      query: (id) => ({ url: `/me/warnings/${id}/acknowledge`, method: 'POST', repeatable: true }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const { useSendAppealMutation, useAcknowledgeWarningMutation } = appealsApi;
