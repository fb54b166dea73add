import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { serverEvent } from '../realtime/events';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { ServerEvents } from '../../common/rules' */

/**
 * `countedIn` is the tab's count that the chat was part of until now.
 * @typedef {ServerEvents['message:read'] & { countedIn: 'unreadChats' | 'newMatches' | null }} Read
 */

/** How far each chat was read on this device, by match id, until the server has been told. */
export const readsSlice = createSlice({
  name: 'reads',
  initialState: /** @type {Record<string, number>} */ ({}),
  reducers: {
    chatRead(reads, /** @type {PayloadAction<Read>} */ { payload: { matchId, throughSeq } }) {
      reads[matchId] = Math.max(reads[matchId] ?? 0, throughSeq);
    },
    /** @type {(reads: Record<string, number>, action: PayloadAction<{ matchId: string, throughSeq: number }>) => void} */
    readSettled(reads, { payload: { matchId, throughSeq } }) {
      if (reads[matchId] === throughSeq) delete reads[matchId];
    },
  },
  selectors: {
    selectNextRead(reads) {
      const [matchId] = Object.keys(reads);
      return matchId ? { matchId, throughSeq: reads[matchId] } : undefined;
    },
  },
});

export const { chatRead, readSettled } = readsSlice.actions;
export const { selectNextRead } = readsSlice.selectors;

/** A chat was read, on this device or any other, by either person. */
export const isRead = isAnyOf(serverEvent['message:read'], chatRead);
