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

/** Mutual likes heard of since launch. Each is told once, though it can be heard of twice. */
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
    /** One's own match waits for the hand to be free. */
    selectDueNews: ({ news, busy }) => news.find(({ told, byMe }) => !told && !(byMe && busy)),
    selectNewMatch: ({ news }, /** @type {string} */ matchId) =>
      news.find(({ match }) => match.id === matchId)?.match,
  },
});

export const { deckBusyChanged, matchMade, matchTold } = matchNewsSlice.actions;
export const { selectDueNews, selectNewMatch } = matchNewsSlice.selectors;
