import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporary, toFailure } from '../../utils/network/errors';
import { selectIsSocketConnected } from '../connection/slice';
import { matchEnded } from '../matches/slice';
import { socketConnected } from '../realtime/events';
import { selectUserId } from '../session/slice';
import {
  messageDelivered,
  messageFailed,
  messageQueued,
  messageRetried,
  selectNextToSend,
} from './outbox';

/** @import { Failure } from '../../utils/network/errors' */
/** @import { Listen, Thunk } from '../types' */
/** @import { Unsent } from './outbox' */

const RETRY_SECONDS = 2;
/** A message that keeps breaking the server must not hold up the rest for ever. */
const MAX_SERVER_FAULTS = 4;

/**
 * @param {Unsent} unsent
 * @param {string} senderId
 * @returns {Thunk<Promise<Failure | undefined>>}
 */
const deliver =
  ({ matchId, clientId, body }, senderId) =>
  async (dispatch, _getState, { network, saveState }) => {
    const message = { matchId, clientId, body };
    try {
      await saveState();
      const receipt = await network.socket.send('message:send', message);
      dispatch(messageDelivered({ ...message, ...receipt, senderId, readAt: null }));
      return undefined;
    } catch (error) {
      return toFailure(error);
    }
  };

/**
 * Sends a chat's messages one at a time, which is what keeps them in order. Each chat goes by
 * itself, so that one which cannot be written to holds up no other.
 * @param {Listen} listen
 */
export function sendOutbox(listen) {
  /** @type {Set<string>} match ids */
  const sending = new Set();

  listen({
    matcher: isAnyOf(messageQueued, messageRetried, socketConnected),
    async effect(_action, { condition, dispatch, getState }) {
      /** @param {string} matchId */
      async function sendChat(matchId) {
        sending.add(matchId);
        let faults = 0;
        for (;;) {
          const unsent = selectNextToSend(getState(), matchId);
          const senderId = selectUserId(getState());
          if (!unsent || !senderId || !selectIsSocketConnected(getState())) break;

          const failure = await dispatch(deliver(unsent, senderId));
          faults = failure?.code === 'internal' ? faults + 1 : 0;
          if (!failure) continue;
          if (failure.code === 'match_closed') {
            dispatch(matchEnded(matchId));
          } else if (isTemporary(failure) && faults < MAX_SERVER_FAULTS) {
            const seconds = failure.retryAfterSeconds ?? RETRY_SECONDS;
            await condition(socketConnected.match, seconds * 1000);
          } else {
            faults = 0;
            dispatch(messageFailed({ clientId: unsent.clientId, failure: failure.message }));
          }
        }
        sending.delete(matchId);
      }

      await Promise.all(
        getState().outbox.map(({ matchId }) => !sending.has(matchId) && sendChat(matchId)),
      );
    },
  });
}
