import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_PROFILE } from '../../common/forms/emptyProfile';
import { meApi } from '../me/meApi';
import { profileApi } from './profileApi';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** @typedef {{ step: number, values: import('../../common/forms/profile').ProfileValues }} Draft */

/** @type {Draft} */
const initialState = { step: 0, values: EMPTY_PROFILE };

/** How far Onboarding has got. It is saved, so that closing the app loses nothing. */
export const profileDraftSlice = createSlice({
  name: 'profileDraft',
  initialState,
  reducers: {
    /** @type {(draft: Draft, action: PayloadAction<Partial<Draft>>) => Draft} */
    draftChanged: (draft, { payload }) => ({ ...draft, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(profileApi.endpoints.createProfile.matchFulfilled, () => initialState)
      .addMatcher(meApi.endpoints.getMe.matchFulfilled, (draft, { payload }) =>
        payload.profile ? initialState : draft,
      ),
  selectors: { selectDraft: (draft) => draft },
});

export const { draftChanged } = profileDraftSlice.actions;
export const { selectDraft } = profileDraftSlice.selectors;
