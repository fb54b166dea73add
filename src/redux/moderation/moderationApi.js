import { api } from '../api';

/** @import { ModerationQueue, Page, QueueCounts, QueueItems, Removal } from '../../common/rules' */
/** @import { Mutation, Query } from '../api' */

/** @typedef {QueueItems[ModerationQueue]} Item */

/**
 * @typedef {object} Decision
 * @property {ModerationQueue} queue
 * @property {Item} item
 * @property {'approve' | 'reject' | 'block'} action
 * @property {string} [reason]
 * @property {Removal} [remove]
 */

/** Decided items leave a queue, so its first page is all that is ever needed. */
const ITEMS_AHEAD = 30;

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<QueueCounts>} */
    getQueueCounts: build.query({
      query: () => '/moderation/counts',
      providesTags: ['Moderation'],
      keepUnusedDataFor: 0,
    }),

    /** @type {Query<Page<Item>, ModerationQueue>} */
    getQueue: build.query({
      query: (queue) => ({ url: `/moderation/${queue}`, params: { limit: ITEMS_AHEAD } }),
      providesTags: ['Moderation'],
      keepUnusedDataFor: 0,
    }),

    /** @type {Mutation<null, Decision>} */
    sendDecision: build.mutation({
      query: ({ queue, item, action, reason, remove }) => ({
        url: `/moderation/${action === 'block' ? `users/${item.userId}` : `${queue}/${item.id}`}/${action}`,
        method: 'POST',
        body: { reason, remove },
      }),
    }),
  }),
});

export const { useGetQueueCountsQuery, useGetQueueQuery } = moderationApi;
