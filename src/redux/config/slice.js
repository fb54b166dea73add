import { createSlice } from '@reduxjs/toolkit';
import { APP_VERSION, isOutdated } from '../../common/rules';
import { configApi } from './configApi';

/** Whether the server has said that this version of the app is too old. */
export const outdatedSlice = createSlice({
  name: 'outdated',
  initialState: false,
  reducers: { updateRequired: () => true },
  extraReducers: (builder) =>
    builder.addMatcher(configApi.endpoints.getConfig.matchFulfilled, (_outdated, { payload }) =>
      isOutdated(APP_VERSION, payload.minimumAppVersion),
    ),
  selectors: { selectIsOutdated: (outdated) => outdated },
});

export const { updateRequired } = outdatedSlice.actions;
export const { selectIsOutdated } = outdatedSlice.selectors;
