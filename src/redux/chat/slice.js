import { createSlice, original } from '@reduxjs/toolkit';
import { matchEnded } from '../matches/slice';
import { CHAT_PAGE_SIZE, chatApi } from './chatApi';
import { withMessages, withPage, withReceipt } from './history';
import { isNewMessage } from './outbox';
import { isRead } from './reads';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Message } from '../../common/rules' */

/** @typedef {Record<string, Message[]>} Chats by match id */

/** How many of the latest chats stay readable offline. */
export const SAVED_CHATS = 10;

/**
 * Works on the plain array, since a draft would wrap each of thousands of messages in a proxy.
 * @param {Chats} chats
 * @param {string} matchId
 * @param {(held: Message[]) => Message[]} change
 */
function update(chats, matchId, change) {
  chats[matchId] = change(original(chats)?.[matchId] ?? []);
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState: /** @type {Chats} */ ({}),
  reducers: {
    chatLeft(chats, /** @type {PayloadAction<string>} */ { payload: matchId }) {
      if (matchId in chats) update(chats, matchId, (held) => held.slice(-CHAT_PAGE_SIZE));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(matchEnded, (chats, { payload: matchId }) => void delete chats[matchId])
      .addMatcher(isRead, (chats, { payload }) => {
        if (payload.matchId in chats) {
          update(chats, payload.matchId, (held) => withReceipt(held, payload));
        }
      })
      .addMatcher(isNewMessage, (chats, { payload }) =>
        update(chats, payload.matchId, (held) => withMessages(held, [payload])),
      )
      .addMatcher(chatApi.endpoints.getMessages.matchFulfilled, (chats, { meta, payload }) =>
        update(chats, meta.arg.originalArgs.matchId, (held) => withPage(held, payload.items)),
      ),
  selectors: {
    /** @type {(chats: Chats, matchId: string) => Message[] | undefined} */
    selectMessages: (chats, matchId) => chats[matchId],
  },
});

export const { chatLeft } = chatsSlice.actions;
export const { selectMessages } = chatsSlice.selectors;

/**
 * What is worth saving: the last page of each of the latest chats.
 * @param {Chats} chats
 * @returns {Chats}
 */
export function recentChats(chats) {
  const lastSentAt = (/** @type {Message[]} */ held) => Date.parse(held.at(-1)?.sentAt ?? '') || 0;
  return Object.fromEntries(
    Object.entries(chats)
      .sort(([, one], [, other]) => lastSentAt(other) - lastSentAt(one))
      .slice(0, SAVED_CHATS)
      .map(([matchId, held]) => [matchId, held.slice(-CHAT_PAGE_SIZE)]),
  );
}
