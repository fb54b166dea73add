import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Match } from '../../common/rules' */

/**
 * @typedef {object} MatchNews
 * @property {Match} match
 * @property {boolean} byMe the member's own swipe made it
 * @property {boolean} wasBusy they were in the middle of something on Discover when it came
 * @property {boolean} told
 */

/** Mutual likes since launch. Each is shown once, though both a reply and an event can report it. */
export const matchNewsSlice = createSlice({
  name: 'matchNews',
  initialState: { busy: false, news: /** @type {MatchNews[]} */ ([]) },
  reducers: {
    /** A finger is on a card, or a sheet covers the deck. */
    deckBusyChanged(state, /** @type {PayloadAction<boolean>} */ { payload }) {
      state.busy = payload;
    },
    matchMade(state, /** @type {PayloadAction<{ match: Match, byMe: boolean }>} */ { payload }) {
      const isKnown = state.news.some(({ match }) => match.id === payload.match.id);
      if (isKnown || payload.match.origin !== 'mutual_like') return;
      state.news.push({ ...payload, wasBusy: state.busy, told: false });
    },
    matchTold(state, /** @type {PayloadAction<string>} */ { payload: matchId }) {
      for (const news of state.news) news.told ||= news.match.id === matchId;
    },
  },
  selectors: {
    /** A match made by the member's own swipe opens a screen, so it waits while the deck is busy. */
    selectDueNews: ({ news, busy }) => news.find(({ told, byMe }) => !told && !(byMe && busy)),
    selectNewMatch: ({ news }, /** @type {string} */ matchId) =>
      news.find(({ match }) => match.id === matchId)?.match,
  },
});

export const { deckBusyChanged, matchMade, matchTold } = matchNewsSlice.actions;
export const { selectDueNews, selectNewMatch } = matchNewsSlice.selectors;
