import { createSlice } from '@reduxjs/toolkit';
import { chatRead } from '../chat/reads';
import { applyRead } from './rows';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Match } from '../../common/rules' */

const SAVED_MATCHES = 30;
const REMEMBERED_ENDINGS = 20;

/** @typedef {{ recent: Match[], endedIds: string[] }} Matches */

/** The top of the Matches list as last heard. It is saved, so that the list opens offline. */
export const matchesSlice = createSlice({
  name: 'matches',
  initialState: /** @type {Matches} */ ({ recent: [], endedIds: [] }),
  reducers: {
    matchesListed(matches, /** @type {PayloadAction<Match[]>} */ { payload }) {
      matches.recent = payload.slice(0, SAVED_MATCHES);
    },

    /** By unmatching, blocking or deletion, on either side: they all look the same. */
    matchEnded(matches, /** @type {PayloadAction<string>} */ { payload: matchId }) {
      matches.recent = matches.recent.filter(({ id }) => id !== matchId);
      matches.endedIds = [...new Set([matchId, ...matches.endedIds])].slice(0, REMEMBERED_ENDINGS);
    },

    /** The account block that closed it was lifted. */
    matchRestored(matches, /** @type {PayloadAction<string>} */ { payload: matchId }) {
      matches.endedIds = matches.endedIds.filter((id) => id !== matchId);
    },
  },
  // After a cold start offline, this copy is the only list that there is.
  extraReducers: (builder) =>
    builder.addCase(chatRead, (matches, { payload }) => {
      const match = matches.recent.find(({ id }) => id === payload.matchId);
      if (match) applyRead(match, payload);
    }),
  selectors: {
    selectRecentMatches: (matches) => matches.recent,
    selectRecentMatch: (matches, /** @type {string} */ matchId) =>
      matches.recent.find(({ id }) => id === matchId),
    selectHasEnded: (matches, /** @type {string} */ matchId) => matches.endedIds.includes(matchId),
  },
});

export const { matchesListed, matchEnded, matchRestored } = matchesSlice.actions;
export const { selectRecentMatches, selectRecentMatch, selectHasEnded } = matchesSlice.selectors;
