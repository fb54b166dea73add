import { api } from '../api';

/** @import { Mutation } from '../api' */

export const videoApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<null>} */
    deleteVideo: build.mutation({
      query: () => ({ url: '/me/video', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),

    /** @type {Mutation<{ posePrompt: string }>} */
    requestPose: build.mutation({
      query: () => ({ url: '/me/verification/pose', method: 'POST' }),
    }),
  }),
});

export const { useDeleteVideoMutation, useRequestPoseMutation } = videoApi;
