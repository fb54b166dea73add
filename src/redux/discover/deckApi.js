import { api } from '../api';
import { selectQueuedSwipes } from './swipesSlice';

/** @import { Card, Page } from '../../common/rules' */
/** @import { Answer, Query, SendQuery } from '../api' */
/** @import { Swipe } from './swipesSlice' */

/**
 * A page of Discover, less the people whose swipes have not reached the server yet.
 * @param {string | undefined} cursor
 * @param {() => unknown} getState
 * @param {SendQuery} send
 * @returns {Answer<Page<Card>>}
 */
async function fetchCards(cursor, getState, send) {
  const { data, error } = await send({ url: '/discover', params: { cursor }, urgent: true });
  if (error) return { error };
  const { items, nextCursor } = /** @type {Page<Card>} */ (data);
  const queued = selectQueuedSwipes(/** @type {{ swipes: Swipe[] }} */ (getState()));
  const swipedIds = new Set(queued.map((swipe) => swipe.targetId));
  return { data: { items: items.filter((card) => !swipedIds.has(card.userId)), nextCursor } };
}

/** Both answers are folded into the deck's slice, which is what screens read and the device saves. */
export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Page<Card>>} */
    getDeck: build.query({
      queryFn: (_arg, { getState }, _options, send) => fetchCards(undefined, getState, send),
      providesTags: ['Discover'],
    }),

    /** @type {Query<Page<Card>, string>} */
    getMoreCards: build.query({
      queryFn: (cursor, { getState }, _options, send) => fetchCards(cursor, getState, send),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetDeckQuery } = deckApi;
