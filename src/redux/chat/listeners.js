import { api } from '../api';
import { matchesApi } from '../matches/matchesApi';
import { itemsOf } from '../paging';
import { chatApi } from './chatApi';
import { hasGap } from './history';
import { sendReads } from './markRead';
import { isNewMessage } from './outbox';
import { sendOutbox } from './sender';
import { SAVED_CHATS, selectMessages } from './slice';

/** @import { Listen } from '../types' */

/** @param {Listen} listen */
export function listenToChat(listen) {
  sendOutbox(listen);
  sendReads(listen);

  // An open chat fetches what it missed, read state included.

  listen({
    matcher: isNewMessage,
    effect({ payload: { matchId } }, { dispatch, getState }) {
      if (!hasGap(selectMessages(getState(), matchId) ?? [])) return;
      dispatch(api.util.invalidateTags([{ type: 'Messages', id: matchId }]));
    },
  });

  // The latest chats catch up without being opened, so that they can be read offline.
  listen({
    matcher: matchesApi.endpoints.getMatches.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      const started = itemsOf(payload).filter(({ lastMessage }) => lastMessage);
      for (const { id, lastMessage } of started.slice(0, SAVED_CHATS)) {
        const held = selectMessages(getState(), id) ?? [];
        if (held.at(-1)?.seq === lastMessage?.seq && !hasGap(held)) continue;
        dispatch(chatApi.util.prefetch('getMessages', { matchId: id }, { force: true }));
      }
    },
  });
}
