import { api } from '../api';
import { selectQueuedSwipes } from './swipesSlice';

/** @import { Card, Page } from '../../common/rules' */
/** @import { Query } from '../api' */

/** @type {NonNullable<Query<Page<Card>, string | void>['queryFn']>} */
const fetchCards = async (cursor, { getState }, _options, request) => {
  const { data, error } = await request({ url: '/discover', params: { cursor } });
  if (error) return { error };
  const { items, nextCursor } = /** @type {Page<Card>} */ (data);
  // The server still offers people whose swipes have not reached it.
  const queued = selectQueuedSwipes(
    /** @type {Parameters<typeof selectQueuedSwipes>[0]} */ (getState()),
  );
  const swipedIds = new Set(queued.map((swipe) => swipe.targetId));
  return { data: { items: items.filter((card) => !swipedIds.has(card.userId)), nextCursor } };
};

/** Both answers are folded into the deck's slice, which is what screens read and the device saves. */
export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<Page<Card>>} */
    getDeck: build.query({ queryFn: fetchCards, providesTags: ['Discover'] }),

    /** @type {Query<Page<Card>, string>} */
    getMoreCards: build.query({ queryFn: fetchCards, keepUnusedDataFor: 0 }),
  }),
});

export const { useGetDeckQuery } = deckApi;
