import { createSlice } from '@reduxjs/toolkit';
import { matchEnded } from '../matches/slice';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** What was typed in each chat's send box and not yet sent, by match id. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: /** @type {Record<string, string>} */ ({}),
  reducers: {
    draftChanged(drafts, /** @type {PayloadAction<{ matchId: string, text: string }>} */ action) {
      const { matchId, text } = action.payload;
      if (text) drafts[matchId] = text;
      else delete drafts[matchId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(matchEnded, (drafts, { payload: matchId }) => void delete drafts[matchId]),
  selectors: {
    selectDraft: (drafts, /** @type {string} */ matchId) => drafts[matchId] ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
