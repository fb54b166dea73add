import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporary } from '../../utils/network/errors';
import { selectIsSocketConnected } from '../connection/slice';
import { socketConnected } from '../realtime/events';
import { selectUserId } from '../session/slice';
import { chatRead, readSettled, selectNextRead } from './reads';

/** @import { Match } from '../../common/rules' */
/** @import { Listen, Thunk } from '../types' */

const RETRY_MS = 5000;

/**
 * The member has opened a chat and seen it up to a message. It holds at once, also offline.
 * @param {Match} match
 * @param {number} throughSeq
 * @returns {Thunk}
 */
export const markRead =
  ({ id: matchId, isNew, unreadCount }, throughSeq) =>
  (dispatch, getState) => {
    const readerId = selectUserId(getState());
    if (!readerId) return;
    const countedIn = unreadCount ? 'unreadChats' : isNew ? 'newMatches' : null;
    const readAt = new Date().toISOString();
    dispatch(chatRead({ matchId, readerId, throughSeq, readAt, countedIn }));
  };

/**
 * Tells the server what was read, now or when the connection returns.
 * @param {Listen} listen
 */
export function sendReads(listen) {
  listen({
    matcher: isAnyOf(chatRead, socketConnected),
    async effect(_action, { condition, dispatch, getState, subscribe, unsubscribe, extra }) {
      unsubscribe();
      for (;;) {
        const mark = selectNextRead(getState());
        if (!mark || !selectIsSocketConnected(getState())) break;
        const isSettled = await extra.network.socket.send('message:read', mark).then(
          () => true,
          (error) => !isTemporary(error),
        );
        if (isSettled) dispatch(readSettled(mark));
        else await condition(socketConnected.match, RETRY_MS);
      }
      subscribe();
    },
  });
}
