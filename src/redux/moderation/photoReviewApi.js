import { api } from '../api';

/** @import { ClaimedPhotos, DecidedPhotos, PhotoVerdicts } from '../../common/rules' */
/** @import { Mutation } from '../api' */

/** @type {(step: string, body?: object) => import('../../utils/network/http').Request} */
const post = (step, body) => ({ url: `/moderation/photos/${step}`, method: 'POST', body });

export const photoReviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<ClaimedPhotos, string[]>} */
    claimPhotos: build.mutation({
      query: (holding) => ({ ...post('claim', { holding }), repeatable: true }),
    }),

    /** @type {Mutation<DecidedPhotos, PhotoVerdicts>} */
    decidePhotos: build.mutation({
      query: (verdicts) => post('decide', verdicts),
      invalidatesTags: ['Moderation'],
    }),

    /** @type {Mutation<null>} */
    releasePhotos: build.mutation({ query: () => ({ ...post('release'), repeatable: true }) }),
  }),
});
