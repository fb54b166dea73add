import { createSlice } from '@reduxjs/toolkit';
import { matchEnded, selectHasEnded } from '../matches/slice';
import { messageQueued } from './outbox';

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
    builder
      .addCase(messageQueued, (drafts, { payload }) => void delete drafts[payload.matchId])
      .addCase(matchEnded, (drafts, { payload: matchId }) => void delete drafts[matchId]),
  selectors: {
    selectDraft: (drafts, /** @type {string} */ matchId) => drafts[matchId] ?? '',
  },
});

export const { selectDraft } = draftsSlice.selectors;

/**
 * A send box saves as it goes away, which must not bring back what a sign-out or an unmatch cleared,
 * nor hand it to the next account.
 * @param {string | null} authorId
 * @param {string} matchId
 * @param {string} text
 * @returns {import('../types').Thunk}
 */
export const saveDraft = (authorId, matchId, text) => (dispatch, getState) => {
  const { session } = getState();
  if (!authorId || session.userId !== authorId || selectHasEnded(getState(), matchId)) return;
  dispatch(draftsSlice.actions.draftChanged({ matchId, text }));
};
