import { api } from '../api';

/** @import { Pose } from '../../common/rules' */
/** @import { Mutation } from '../api' */

const videoApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<null>} */
    deleteVideo: build.mutation({
      query: () => ({ url: '/me/video', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),

    /** @type {Mutation<Pose>} */
    requestPose: build.mutation({
      query: () => ({ url: '/me/verification/pose', method: 'POST' }),
      // A refusal may mean that the member was verified, or lost their last photo, meanwhile.
      invalidatesTags: (_pose, error) => (error ? ['Me'] : []),
    }),
  }),
});

export const { useDeleteVideoMutation, useRequestPoseMutation } = videoApi;
