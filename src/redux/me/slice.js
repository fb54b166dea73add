import { createSlice } from '@reduxjs/toolkit';
import { serverEvent } from '../realtime/events';
import { meApi } from './meApi';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Me } from '../../common/rules' */

/** The member's own account as last fetched. It is saved, so that the app opens offline. */
export const meSlice = createSlice({
  name: 'me',
  initialState: /** @type {Me | null} */ (null),
  reducers: {
    /** @type {(me: Me | null, action: PayloadAction<Partial<Me>>) => Me | null} */
    meChanged: (me, { payload }) => me && { ...me, ...payload },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverEvent['credits:changed'], (me, { payload }) => {
        if (me) me.balance = payload.balance;
      })
      .addMatcher(meApi.endpoints.getMe.matchFulfilled, (_me, { payload }) => payload),
  selectors: {
    selectMe: (me) => me,
    selectProfile: (me) => me?.profile ?? null,
    selectBalance: (me) => me?.balance ?? 0,
    selectIsModerator: (me) => me?.user.role === 'moderator',
  },
});

export const { meChanged } = meSlice.actions;
export const { selectMe, selectProfile, selectBalance, selectIsModerator } = meSlice.selectors;
