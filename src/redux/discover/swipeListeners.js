import { isAnyOf } from '@reduxjs/toolkit';
import { discoverStrings } from '../../common/strings/discover';
import { isTemporary, toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { cameOnline, selectIsOnline } from '../connection/slice';
import { serverEvent } from '../realtime/events';
import { selectIsSignedIn, selectUserId, sessionStarted } from '../session/slice';
import { toastShown } from '../toasts/slice';
import { likeLimitEnded, likeLimitReached } from './likeLimitSlice';
import { matchMade } from './matchNewsSlice';
import { createSwipeRetries } from './swipeRetries';
import { selectQueuedSwipes, swipeQueued, swipeSettled } from './swipesSlice';

/** @import { Match } from '../../common/rules' */
/** @import { Request } from '../../utils/network/http' */
/** @import { Listen, RootState, Thunk } from '../types' */
/** @import { Swipe } from './swipesSlice' */

const RETRY_SECONDS = 3;
const LOOK_AGAIN_MS = 1000;

/** @param {RootState} state */
const canSend = (state) =>
  selectIsSignedIn(state) && selectIsOnline(state) && selectQueuedSwipes(state).length > 0;

/** @type {(swipe: Swipe) => Request} */
const requestFor = ({ targetId, action, keepLike }) =>
  action === 'undo'
    ? { url: `/passes/${targetId}`, method: 'DELETE', repeatable: true }
    : { url: '/swipes', method: 'POST', body: { targetId, action, keepLike }, repeatable: true };

/**
 * Drops a swipe, says so, and refreshes the deck, which deals that card again.
 * @param {Swipe} swipe
 * @param {string} reason
 * @returns {Thunk}
 */
const giveUp = (swipe, reason) => (dispatch) => {
  dispatch(swipeSettled(swipe));
  dispatch(toastShown(`${discoverStrings.notSent[swipe.action](swipe.name)} ${reason}`));
  dispatch(api.util.invalidateTags(['Discover']));
};

/**
 * Sends queued swipes one at a time, in order. The server treats a repeat as the same swipe.
 * @param {Listen} listen
 */
export function listenToSwipes(listen) {
  const retries = createSwipeRetries();
  let sending = false;

  listen({
    matcher: isAnyOf(swipeQueued, cameOnline, sessionStarted),
    async effect(_action, { condition, dispatch, getState, extra: { network } }) {
      /** @param {Swipe} swipe */
      async function send(swipe) {
        const swiperId = selectUserId(getState());
        const isSameAccount = () => swiperId === selectUserId(getState());
        try {
          const answer = await network.request(requestFor(swipe));
          const match = /** @type {{ match: Match | null } | null} */ (answer)?.match;
          if (match && isSameAccount()) dispatch(matchMade({ match, byMe: true }));
          dispatch(swipeSettled(swipe));
        } catch (error) {
          if (isSameAccount()) await recover(swipe, error);
        }
      }

      /** @type {(swipe: Swipe, error: unknown) => Promise<void>} */
      async function recover(swipe, error) {
        const { code, message, retryAfterSeconds = RETRY_SECONDS } = toFailure(error);
        if (code === 'internal') {
          if (!retries.postpone(swipe)) dispatch(giveUp(swipe, discoverStrings.ourFault));
        } else if (code === 'like_limit') {
          dispatch(likeLimitReached(Date.now() + retryAfterSeconds * 1000));
          dispatch(giveUp(swipe, message));
        } else if (isTemporary(error)) {
          await condition(isAnyOf(cameOnline, sessionStarted), retryAfterSeconds * 1000);
        } else {
          dispatch(swipeSettled(swipe));
        }
      }

      if (sending) return;
      sending = true;
      while (canSend(getState())) {
        const swipe = retries.nextDue(selectQueuedSwipes(getState()));
        await (swipe ? send(swipe) : condition(swipeQueued.match, LOOK_AGAIN_MS));
      }
      sending = false;
    },
  });

  listen({
    actionCreator: likeLimitReached,
    async effect({ payload: renewsAt }, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(renewsAt - Date.now());
      dispatch(likeLimitEnded());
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
