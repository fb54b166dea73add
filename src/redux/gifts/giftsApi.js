import { api } from '../api';
import { paged } from '../paging';

/** @import { Gift, GiftTypeId, ListedGift, Match } from '../../common/rules' */
/** @import { Mutation, PagedQuery } from '../api' */

/** @typedef {'received' | 'sent'} GiftBox */
/**
 * @typedef {object} GiftOrder
 * @property {string} recipientId
 * @property {GiftTypeId} giftTypeId
 * @property {string} charityId
 * @property {string} note
 * @property {string} clientId the same on every try, so that a lost reply cannot cost twice
 */

/** Received lists only what still needs an answer; an accepted gift lives on in its chat. */
const BOX_PARAMS = { received: { box: 'received', status: 'sent' }, sent: { box: 'sent' } };

export const giftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<ListedGift, GiftBox>} */
    getGifts: build.infiniteQuery({
      ...paged((/** @type {GiftBox} */ box) => ({ url: '/gifts', params: BOX_PARAMS[box] })),
      providesTags: ['Gifts'],
    }),

    /** @type {Mutation<Gift, GiftOrder>} */
    sendGift: build.mutation({
      query: (body) => ({ url: '/gifts', method: 'POST', body }),
      // A refusal also means that the balance, the charities or the person have changed.
      invalidatesTags: ['Charities', 'Credits', 'Gifts', 'Me', 'Profile'],
    }),

    /** @type {Mutation<{ match: Match }, string>} */
    acceptGift: build.mutation({
      query: (giftId) => ({ url: `/gifts/${giftId}/accept`, method: 'POST' }),
      invalidatesTags: ['Badges', 'Gifts', 'Matches', 'Profile'],
    }),

    /** @type {Mutation<Gift, string>} */
    declineGift: build.mutation({
      query: (giftId) => ({ url: `/gifts/${giftId}/decline`, method: 'POST' }),
      invalidatesTags: ['Badges', 'Gifts', 'Profile'],
    }),
  }),
});

export const {
  useGetGiftsInfiniteQuery,
  useSendGiftMutation,
  useAcceptGiftMutation,
  useDeclineGiftMutation,
} = giftsApi;
