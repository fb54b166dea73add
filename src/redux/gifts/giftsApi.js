import { api } from '../api';
import { paged } from '../paging';

/** @import { DeclineReason, Gift, GiftCheck, GiftOrder, ListedGift, Match, Page } from '../../common/rules' */
/** @import { Mutation, PagedQuery, Query } from '../api' */

/** @typedef {'received' | 'sent'} GiftBox */

/**
 * Received lists only what still needs an answer; an accepted gift lives on in its chat. The oldest
 * comes first, since it expires first, and so a new gift never moves the one being read.
 */
const BOX_PARAMS = {
  received: { box: 'received', status: 'sent', order: 'oldest' },
  sent: { box: 'sent' },
};

/** @param {GiftBox} box */
export const boxRequest = (box) => ({ url: '/gifts', params: BOX_PARAMS[box] });

/** The tag of what is fetched again when a gift changes. The two boxes are patched instead. */
export const GIFT_DETAILS = /** @type {const} */ ({ type: 'Gifts', id: 'details' });

export const giftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<ListedGift, GiftBox>} */
    getGifts: build.infiniteQuery({
      ...paged(boxRequest),
      providesTags: ['Gifts'],
    }),

    /** @type {PagedQuery<ListedGift, string>} */
    getGiftsToward: build.infiniteQuery({
      ...paged((/** @type {string} */ id) => ({
        url: `/charities/${encodeURIComponent(id)}/gifts`,
      })),
      providesTags: [GIFT_DETAILS],
    }),

    /** @type {Query<ListedGift, string>} */
    getGift: build.query({
      query: (id) => `/gifts/${encodeURIComponent(id)}`,
      providesTags: [GIFT_DETAILS],
    }),

    /** @type {Query<GiftCheck, string>} */
    checkGift: build.query({
      query: (userId) => `/gift-checks/${encodeURIComponent(userId)}`,
      providesTags: (_check, _error, id) => [{ type: 'Profile', id }],
      keepUnusedDataFor: 0,
    }),

    /**
     * The gift that a try made, if it made one. `attemptId` keeps an earlier try's answer from
     * being used for a later one.
     * @type {Query<Page<ListedGift>, { clientId: string, attemptId?: string }>}
     */
    findSentGift: build.query({
      query: ({ clientId }) => ({ url: '/gifts', params: { box: 'sent', clientId } }),
      providesTags: [GIFT_DETAILS],
    }),

    /** @type {Mutation<Gift, GiftOrder>} */
    sendGift: build.mutation({
      query: (body) => ({ url: '/gifts', method: 'POST', body }),
      // A refusal also means that the balance, the charities or the person have changed.
      invalidatesTags: ['Charities', 'Me', 'Profile'],
    }),

    /** @type {Mutation<{ match: Match }, string>} */
    acceptGift: build.mutation({
      query: (giftId) => ({ url: `/gifts/${giftId}/accept`, method: 'POST' }),
      invalidatesTags: ['Badges', 'Profile'],
    }),

    /** @type {Mutation<Gift, { giftId: string, reason?: DeclineReason }>} */
    declineGift: build.mutation({
      query: ({ giftId, ...body }) => ({ url: `/gifts/${giftId}/decline`, method: 'POST', body }),
      invalidatesTags: ['Badges', 'Profile'],
    }),
  }),
});

export const {
  useGetGiftsInfiniteQuery,
  useGetGiftsTowardInfiniteQuery,
  useGetGiftQuery,
  useCheckGiftQuery,
  useFindSentGiftQuery,
  useSendGiftMutation,
  useAcceptGiftMutation,
  useDeclineGiftMutation,
} = giftsApi;
