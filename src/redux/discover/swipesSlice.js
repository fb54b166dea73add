import { createSlice, nanoid } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** @typedef {'like' | 'pass'} SwipeAction */

/**
 * @typedef {object} Swipe
 * @property {string} id
 * @property {string} targetId
 * @property {SwipeAction | 'undo'} action
 * @property {string} [name] the target's, for saying that it failed
 * @property {boolean} [keepLike]
 */

/** Likes, passes and undone passes that the server has not answered, oldest first. They are saved. */
export const swipesSlice = createSlice({
  name: 'swipes',
  initialState: /** @type {Swipe[]} */ ([]),
  reducers: {
    swipeQueued: {
      prepare: (/** @type {Omit<Swipe, 'id'>} */ swipe) => ({
        payload: { id: nanoid(), ...swipe },
      }),
      reducer(queue, /** @type {PayloadAction<Swipe>} */ { payload }) {
        queue.push(payload);
      },
    },

    /**
     * The server took the swipe, or it was given up.
     * @type {(queue: Swipe[], action: PayloadAction<Swipe>) => Swipe[]}
     */
    swipeSettled: (queue, { payload }) => queue.filter((swipe) => swipe.id !== payload.id),
  },
  selectors: { selectQueuedSwipes: (queue) => queue },
});

export const { swipeQueued, swipeSettled } = swipesSlice.actions;
export const { selectQueuedSwipes } = swipesSlice.selectors;
