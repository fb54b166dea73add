import { moderationStrings } from '../../common/strings/moderation';
import { api } from '../api';
import { selectIsModerator } from '../me/slice';
import { toastShown } from '../toasts/slice';
import { itemsClaimed, selectDesk } from './slice';

/** @import { FiledReport, ItemOutcome, ModerationQueue, QueueCounts } from '../../common/rules' */
/** @import { Answer, Mutation, Query } from '../api' */
/** @import { RootState, Thunk } from '../types' */
/** @import { Decision, Item } from './slice' */

export const KEEP_FRESH = { pollingInterval: 10_000, refetchOnMountOrArgChange: true };

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<QueueCounts>} */
    getQueueCounts: build.query({
      query: () => '/moderation/counts',
      providesTags: ['Moderation'],
      keepUnusedDataFor: 0,
    }),

    /**
     * Renews and tops up the moderator's items, which go to the slice.
     * @type {Query<null, ModerationQueue>}
     */
    claimItems: build.query({
      /** @returns {Answer<null>} */
      async queryFn(queue, { dispatch, getState }, _options, send) {
        const readDesk = () => selectDesk(/** @type {RootState} */ (getState()));
        const { items: held, clock: askedAt } = readDesk();
        const { data, error } = await send({
          url: `/moderation/${queue}/claim`,
          method: 'POST',
          body: { holding: held.map(({ id }) => id) },
          repeatable: true,
        });
        if (error) return { error };

        const { items, gone } =
          /** @type {{ items: Item[], gone: { id: string, outcome: ItemOutcome }[] }} */ (data);
        const [shown] = readDesk().items;
        const outcome = gone.find(({ id }) => id === shown?.id)?.outcome;
        // A case takes a new id when a more urgent report joins it, and is still the moderator's.
        const isRenamed =
          outcome === 'reassigned' && items.some(({ userId }) => userId === shown.userId);
        const isLost = outcome && !isRenamed;
        if (isLost) dispatch(toastShown(moderationStrings.gone(shown.member, outcome)));
        dispatch(itemsClaimed({ queue, items, askedAt, lostId: isLost ? shown.id : undefined }));
        return { data: null };
      },
      providesTags: ['Moderation'],
      keepUnusedDataFor: 0,
    }),

    /** @type {Mutation<null, ModerationQueue>} */
    releaseItems: build.mutation({
      query: (queue) => ({ url: `/moderation/${queue}/release`, method: 'POST', repeatable: true }),
      invalidatesTags: ['Moderation'],
    }),

    /** @type {Mutation<null, Decision>} */
    sendDecision: build.mutation({
      query: ({ queue, item, action, body = {} }) => ({
        url: `/moderation/${action === 'block' ? `users/${item.userId}` : `${queue}/${item.id}`}/${action}`,
        method: 'POST',
        body,
      }),
    }),

    /** @type {Query<FiledReport, string>} */
    getReport: build.query({ query: (id) => `/moderation/reports/${id}`, keepUnusedDataFor: 0 }),
  }),
});

export const { useGetQueueCountsQuery, useClaimItemsQuery, useGetReportQuery } = moderationApi;

/**
 * Gives a queue's items back to the team, and forgets which were skipped.
 * @param {ModerationQueue} queue
 * @returns {Thunk<void>}
 */
export const release = (queue) => (dispatch, getState) => {
  // After a sign-out there is nobody to ask for, and the claims lapse by themselves.
  if (!selectIsModerator(getState())) return;
  dispatch(moderationApi.endpoints.releaseItems.initiate(queue, { track: false }));
};
