import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { cleanText } from '../../common/rules';
import { matchEnded } from '../matches/slice';
import { serverEvent } from '../realtime/events';
import { chatApi } from './chatApi';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Message, OutgoingMessage } from '../../common/rules' */

/** @typedef {OutgoingMessage & { queuedAt: string, failure?: string }} Unsent */

/** @type {(outbox: Unsent[], stored: { clientId: string }[]) => Unsent[]} */
function without(outbox, stored) {
  const rest = outbox.filter((unsent) => !stored.some((m) => m.clientId === unsent.clientId));
  return rest.length === outbox.length ? outbox : rest;
}

/** Messages that the server has not confirmed, in the order that they were written. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: /** @type {Unsent[]} */ ([]),
  reducers: {
    messageQueued: {
      prepare: (/** @type {string} */ matchId, /** @type {string} */ text) => ({
        payload: {
          matchId,
          clientId: timeOrderedId(),
          body: cleanText(text),
          queuedAt: new Date().toISOString(),
        },
      }),
      reducer: (outbox, /** @type {PayloadAction<Unsent>} */ { payload }) => [...outbox, payload],
    },

    /** @type {(outbox: Unsent[], action: PayloadAction<Message>) => Unsent[]} */
    messageDelivered: (outbox, { payload }) => without(outbox, [payload]),

    /** @type {(outbox: Unsent[], action: PayloadAction<{ clientId: string, failure: string }>) => void} */
    messageFailed(outbox, { payload: { clientId, failure } }) {
      const unsent = outbox.find((message) => message.clientId === clientId);
      if (unsent) unsent.failure = failure;
    },

    /** @type {(outbox: Unsent[], action: PayloadAction<string>) => void} */
    messageRetried(outbox, { payload: clientId }) {
      delete outbox.find((message) => message.clientId === clientId)?.failure;
    },

    /** @type {(outbox: Unsent[], action: PayloadAction<string>) => Unsent[]} */
    messageDiscarded: (outbox, { payload: clientId }) => without(outbox, [{ clientId }]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(matchEnded, (outbox, { payload }) => outbox.filter((m) => m.matchId !== payload))
      // A message whose acknowledgement was lost, or that another tab sent, turns up in the chat.
      .addCase(serverEvent['message:new'], (outbox, { payload }) => without(outbox, [payload]))
      .addMatcher(chatApi.endpoints.getMessages.matchFulfilled, (outbox, { payload }) =>
        without(outbox, payload.items),
      ),
  selectors: {
    selectNextToSend: (outbox, /** @type {string} */ matchId) =>
      outbox.find((unsent) => unsent.matchId === matchId && !unsent.failure),
    selectLastUnsent: (outbox, /** @type {string} */ matchId) =>
      outbox.filter((unsent) => unsent.matchId === matchId).at(-1),
    selectUnsent: createSelector(
      [(/** @type {Unsent[]} */ outbox) => outbox, (_, /** @type {string} */ matchId) => matchId],
      (outbox, matchId) => outbox.filter((unsent) => unsent.matchId === matchId),
    ),
  },
});

export const { messageQueued, messageDelivered, messageFailed, messageRetried, messageDiscarded } =
  outboxSlice.actions;
export const { selectNextToSend, selectLastUnsent, selectUnsent } = outboxSlice.selectors;

/** A message that the server has stored, whether from this device or any other. */
export const isNewMessage = isAnyOf(serverEvent['message:new'], messageDelivered);
