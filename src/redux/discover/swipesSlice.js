import { createSlice, nanoid } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** @typedef {'like' | 'pass'} SwipeAction */
/** @typedef {{ id: string, targetId: string, action: SwipeAction }} Swipe */

/** Likes and passes that the server has not answered yet, oldest first. They are saved. */
export const swipesSlice = createSlice({
  name: 'swipes',
  initialState: /** @type {Swipe[]} */ ([]),
  reducers: {
    swiped: {
      prepare: (/** @type {string} */ targetId, /** @type {SwipeAction} */ action) => ({
        payload: { id: nanoid(), targetId, action },
      }),
      reducer(queue, /** @type {PayloadAction<Swipe>} */ { payload }) {
        queue.push(payload);
      },
    },

    /**
     * The server took the swipe, or refused it for good.
     * @type {(queue: Swipe[], action: PayloadAction<Swipe>) => Swipe[]}
     */
    swipeSettled: (queue, { payload }) => queue.filter((swipe) => swipe.id !== payload.id),
  },
  selectors: { selectQueuedSwipes: (queue) => queue },
});

export const { swiped, swipeSettled } = swipesSlice.actions;
export const { selectQueuedSwipes } = swipesSlice.selectors;
