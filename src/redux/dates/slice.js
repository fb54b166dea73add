import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Notice } from '../../common/rules' */

/** The match whose chat, with its pinned plan, is on screen. */
export const pinnedDateSlice = createSlice({
  name: 'pinnedDate',
  initialState: /** @type {string | null} */ (null),
  reducers: {
    /** @type {(matchId: string | null, action: PayloadAction<string>) => string} */
    pinShown: (_matchId, { payload }) => payload,
    /** @type {(matchId: string | null, action: PayloadAction<string>) => string | null} */
    pinHidden: (matchId, { payload }) => (matchId === payload ? null : matchId),
  },
  selectors: {
    /** A toast would cover the very card that it is about. A plan that is dropped leaves no card. */
    selectIsPinned: (matchId, /** @type {Notice} */ notice) =>
      notice.kind === 'date' &&
      notice.matchId === matchId &&
      notice.event !== 'declined' &&
      notice.event !== 'cancelled',
  },
});

export const { pinShown, pinHidden } = pinnedDateSlice.actions;
export const { selectIsPinned } = pinnedDateSlice.selectors;
