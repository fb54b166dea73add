import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporary, toFailure } from '../../utils/network/errors';
import { cameOnline, selectIsOnline } from '../connection/slice';
import { serverEvent } from '../realtime/events';
import { selectIsSignedIn, selectUserId, sessionStarted } from '../session/slice';
import { matchMade } from './matchNewsSlice';
import { selectQueuedSwipes, swiped, swipeSettled } from './swipesSlice';

/** @import { Match } from '../../common/rules' */
/** @import { Listen, RootState } from '../types' */

const RETRY_SECONDS = 3;

/** @param {RootState} state */
const nextToSend = (state) =>
  selectIsSignedIn(state) && selectIsOnline(state) ? selectQueuedSwipes(state)[0] : undefined;

/**
 * Sends queued swipes one at a time, in order. The server treats a repeat as the same swipe.
 * @param {Listen} listen
 */
export function listenToSwipes(listen) {
  let sending = false;

  listen({
    matcher: isAnyOf(swiped, cameOnline, sessionStarted),
    async effect(_action, { condition, dispatch, getState, extra: { network } }) {
      if (sending) return;
      sending = true;
      for (let swipe; (swipe = nextToSend(getState()));) {
        const swiperId = selectUserId(getState());
        const body = { targetId: swipe.targetId, action: swipe.action };
        try {
          const answer = await network.request({
            url: '/swipes',
            method: 'POST',
            body,
            repeatable: true,
          });
          const { match } = /** @type {{ match: Match | null }} */ (answer);
          const isSameAccount = swiperId === selectUserId(getState());
          if (match && isSameAccount) dispatch(matchMade({ match, byMe: true }));
        } catch (error) {
          if (isTemporary(error)) {
            const { retryAfterSeconds = RETRY_SECONDS } = toFailure(error);
            await condition(isAnyOf(cameOnline, sessionStarted), retryAfterSeconds * 1000);
            continue;
          }
        }
        dispatch(swipeSettled(swipe));
      }
      sending = false;
    },
  });

  // This event can come before the answer to the like that caused it.
  listen({
    actionCreator: serverEvent['match:new'],
    effect({ payload: match }, { dispatch, getState }) {
      const queued = selectQueuedSwipes(getState());
      const byMe = queued.some(({ targetId }) => targetId === match.profile.userId);
      dispatch(matchMade({ match, byMe }));
    },
  });
}
