import { createSlice } from '@reduxjs/toolkit';
import { appForegrounded } from '../lifecycle';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** When the member can like again, in milliseconds, while they have used up the day's likes. */
export const likeLimitSlice = createSlice({
  name: 'likeLimit',
  initialState: /** @type {number | null} */ (null),
  reducers: {
    likeLimitReached: (_renewsAt, /** @type {PayloadAction<number>} */ { payload }) => payload,
    likeLimitEnded: () => null,
  },
  // Timers stop in the background.
  extraReducers: (builder) => builder.addCase(appForegrounded, () => null),
  selectors: { selectLikesRenewAt: (renewsAt) => renewsAt },
});

export const { likeLimitReached, likeLimitEnded } = likeLimitSlice.actions;
export const { selectLikesRenewAt } = likeLimitSlice.selectors;
