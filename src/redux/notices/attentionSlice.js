import { createSlice } from '@reduxjs/toolkit';
import { selectIsForeground } from '../connection/slice';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

export const attentionSlice = createSlice({
  name: 'attention',
  initialState: true,
  reducers: {
    attentionChanged: (_attentive, /** @type {PayloadAction<boolean>} */ { payload }) => payload,
  },
});

export const { attentionChanged } = attentionSlice.actions;

/**
 * Whether the member is there to see the screen. Only then is anything marked as seen or read,
 * which cancels its push.
 * @param {import('../types').RootState} state
 */
export const selectIsPresent = (state) => state.attention && selectIsForeground(state);
