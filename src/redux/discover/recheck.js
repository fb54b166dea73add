// The server tells nobody that a stranger has left, so what is on screen is checked again by asking.
import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_RECHECKED_CARDS } from '../../common/rules';
import { selectShouldConnect } from '../connection/slice';
import { useAppSelector } from '../hooks';
import { selectIsSignedIn, sessionStarted } from '../session/slice';
import { deckApi } from './deckApi';
import { CARDS_IN_VIEW, cardOf, cardsRechecked, selectCards } from './deckSlice';
import { selectQueuedSwipes, swipeQueued, swipeSettled } from './swipesSlice';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { RecheckedCards } from '../../common/rules' */
/** @import { Listen, RootState } from '../types' */

/** These leave a slow reply time to arrive within the 15 s and 30 s of docs/rules/discover.md. */
const DECK_EVERY_MS = 10_000;
const SCREEN_EVERY_MS = 20_000;

/** A query's options, on a screen that shows one person and must notice when they have gone. */
export function useRecheckOptions() {
  const isConnected = useAppSelector(selectShouldConnect);
  return { refetchOnMountOrArgChange: true, pollingInterval: isConnected ? SCREEN_EVERY_MS : 0 };
}

/** @param {RootState} state */
const shouldRecheck = (state) => selectIsSignedIn(state) && selectShouldConnect(state);

/**
 * The cards to ask about. The server has yet to hear of an undo that is still queued.
 * @param {RootState} state
 */
function idsToRecheck(state) {
  const queuedIds = new Set(selectQueuedSwipes(state).map(({ targetId }) => targetId));
  const userIds = selectCards(state).map(({ userId }) => userId);
  return userIds.filter((userId) => !queuedIds.has(userId)).slice(0, MAX_RECHECKED_CARDS);
}

/**
 * Whether a card was put back by an undo, or kept its place without being on a fresh page.
 * @param {UnknownAction} action
 * @param {RootState} state
 */
function castsDoubt(action, state) {
  if (isAnyOf(swipeQueued, swipeSettled)(action)) return action.payload.action === 'undo';
  if (!deckApi.endpoints.getDeck.matchFulfilled(action)) return false;
  const inView = selectCards(state).slice(0, CARDS_IN_VIEW);
  return inView.some(({ userId }) => !cardOf(action.payload.items, userId));
}

/**
 * Rechecks the deck in the background, on every tab, so that the next card never waits for it.
 * @param {Listen} listen
 */
export function listenToRecheck(listen) {
  listen({
    predicate: (action, state, before) =>
      sessionStarted.match(action) ||
      (selectShouldConnect(state) && !selectShouldConnect(before)) ||
      castsDoubt(action, state),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause, extra }) {
      cancelActiveListeners();
      while (shouldRecheck(getState())) {
        const interval = delay(DECK_EVERY_MS);
        const askedIds = idsToRecheck(getState());
        const request = { url: '/discover/recheck', params: { userIds: askedIds.join() } };
        if (askedIds.length) {
          const answer = await pause(extra.network.request(request).catch(() => null));
          const kept = /** @type {RecheckedCards | null} */ (answer)?.items;
          if (kept) dispatch(cardsRechecked({ askedIds, kept }));
        }
        await interval;
      }
    },
  });
}
