import { createSelector, createSlice } from '@reduxjs/toolkit';
import { itemsOf } from '../paging';
import { noticesApi } from './noticesApi';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { RootState } from '../types' */

const REMEMBERED = 200;

/** @type {(known: string[], added: string[]) => string[]} */
const withIds = (known, added) => [...new Set([...added, ...known])].slice(0, REMEMBERED);

/**
 * What this device has shown. It is saved, so nothing is shown twice if the server was not told.
 * A notice that was only counted in a summary stays unseen until the list is opened.
 */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    shownIds: /** @type {string[]} */ ([]),
    countedIds: /** @type {string[]} */ ([]),
  },
  reducers: {
    noticesShown(notices, /** @type {PayloadAction<string[]>} */ { payload }) {
      notices.shownIds = withIds(notices.shownIds, payload);
    },
    noticesCounted(notices, /** @type {PayloadAction<string[]>} */ { payload }) {
      notices.countedIds = withIds(notices.countedIds, payload);
    },
  },
});

export const { noticesShown, noticesCounted } = noticesSlice.actions;

const selectQuery = noticesApi.endpoints.getNotices.select();
const selectShownIds = (/** @type {RootState} */ state) => state.notices.shownIds;

/** Newest first, as are the selections from it. */
export const selectNotices = createSelector(
  [(/** @type {RootState} */ state) => selectQuery(state).data],
  (data) => itemsOf(data),
);

export const selectUnseen = createSelector([selectNotices, selectShownIds], (notices, shownIds) =>
  notices.filter(({ id, seenAt, isCurrent }) => isCurrent && !seenAt && !shownIds.includes(id)),
);

export const selectUnannounced = createSelector(
  [selectUnseen, (/** @type {RootState} */ state) => state.notices.countedIds],
  (unseen, countedIds) => unseen.filter(({ id }) => !countedIds.includes(id)),
);

/** Shown here, though the server does not know yet. */
export const selectUnreported = createSelector(
  [selectNotices, selectShownIds],
  (notices, shownIds) => notices.filter(({ id, seenAt }) => !seenAt && shownIds.includes(id)),
);

/**
 * What the other person said on ending this chat, if anything.
 * @param {RootState} state
 * @param {string} matchId
 */
export const selectFarewell = (state, matchId) =>
  selectNotices(state).find((notice) => notice.kind === 'farewell' && notice.matchId === matchId);
