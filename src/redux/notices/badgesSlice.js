import { createSlice } from '@reduxjs/toolkit';
import { chatRead } from '../chat/reads';
import { meApi } from '../me/meApi';
import { serverEvent } from '../realtime/events';

/** @import { Badges } from '../../common/rules' */

/** The tabs' counts as last heard. They are saved, so that they show on a cold start offline. */
export const badgesSlice = createSlice({
  name: 'badges',
  initialState: /** @type {Badges} */ ({ giftsWaiting: 0, unreadChats: 0, newMatches: 0 }),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(serverEvent['gift:received'], (badges) => void (badges.giftsWaiting += 1))
      .addCase(chatRead, (badges, { payload: { countedIn } }) => {
        if (countedIn) badges[countedIn] = Math.max(0, badges[countedIn] - 1);
      })
      .addMatcher(meApi.endpoints.getBadges.matchFulfilled, (_badges, { payload }) => payload),
  selectors: { selectBadges: (badges) => badges },
});

export const { selectBadges } = badgesSlice.selectors;
