import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { selectQueuedSwipes } from './swipesSlice';

/** @import { BaseQueryApi } from '@reduxjs/toolkit/query' */
/** @import { Card, Page } from '../../common/rules' */
/** @import { Failure } from '../../utils/network/errors' */
/** @import { Query, Services } from '../api' */
/** @import { Swipe } from './swipesSlice' */

/**
 * A page of Discover, less the people whose swipes have not reached the server yet.
 * @param {BaseQueryApi} context
 * @param {string} [cursor]
 * @returns {Promise<{ data: Page<Card> } | { error: Failure }>}
 */
async function fetchCards({ extra, getState, signal }, cursor) {
  const { network } = /** @type {Services} */ (extra);
  try {
    const answer = await network.request({ url: '/discover', params: { cursor }, signal });
    const { items, nextCursor } = /** @type {Page<Card>} */ (answer);
    const queued = selectQueuedSwipes(/** @type {{ swipes: Swipe[] }} */ (getState()));
    const swipedIds = new Set(queued.map((swipe) => swipe.targetId));
    return { data: { items: items.filter((card) => !swipedIds.has(card.userId)), nextCursor } };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

/** Both answers are folded into the deck's slice, which is what screens read and the device saves. */
export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Page<Card>>} */
    getDeck: build.query({
      queryFn: (_arg, context) => fetchCards(context),
      providesTags: ['Discover'],
    }),

    /** @type {Query<Page<Card>, string>} */
    getMoreCards: build.query({
      queryFn: (cursor, context) => fetchCards(context, cursor),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetDeckQuery } = deckApi;
