import { api } from '../api';
import { selectIsOnline } from '../connection/slice';
import { selectProfile } from '../me/slice';
import { serverEvent } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { deckApi } from './deckApi';
import { searchChanged, selectCards, selectNextCursor } from './deckSlice';

/** @import { Listen, RootState } from '../types' */

const FETCH_MORE_BELOW = 10;
const ONCE = { subscribe: false, forceRefetch: true };

/** The parts of a member's profile that decide whom they see, and in what order. */
const SEARCH_FIELDS = /** @type {const} */ ([
  'ageMin',
  'ageMax',
  'maxDistanceKm',
  'verifiedOnly',
  'gender',
  'seekingGenders',
  'birthDate',
  'causeIds',
  'lat',
  'lng',
]);

/** @type {(state: RootState, before: RootState) => boolean} */
function hasSearchChanged(state, before) {
  const [now, then] = [selectProfile(state), selectProfile(before)];
  if (!now || !then || now === then) return false;
  return SEARCH_FIELDS.some((field) => String(now[field]) !== String(then[field]));
}

/**
 * Fetches more cards before the deck runs out, and refreshes it when the search changes.
 * @param {Listen} listen
 */
export function listenToDeck(listen) {
  refetchOn(listen, ['Profile'], [serverEvent['match:new'], serverEvent['match:closed']]);

  listen({
    predicate: (_action, state, before) => hasSearchChanged(state, before),
    effect(_action, { dispatch }) {
      dispatch(searchChanged());
      dispatch(api.util.invalidateTags(['Discover']));
    },
  });

  const { getDeck, getMoreCards } = deckApi.endpoints;
  listen({
    predicate: (_action, state, before) =>
      selectCards(state) !== selectCards(before) ||
      selectNextCursor(state) !== selectNextCursor(before),
    effect(_action, { dispatch, getState }) {
      const cursor = selectNextCursor(getState());
      const isLow = selectCards(getState()).length < FETCH_MORE_BELOW;
      // Saved cards come back before the session does, and then the first page is fetched anyway.
      const canAsk = selectIsOnline(getState()) && getDeck.select()(getState()).isSuccess;
      if (cursor && isLow && canAsk) dispatch(getMoreCards.initiate(cursor, ONCE));
    },
  });

  listen({
    actionCreator: serverEvent['notice:new'],
    effect({ payload: notice }, { dispatch }) {
      if (notice.kind === 'someone_new') dispatch(api.util.invalidateTags(['Discover']));
    },
  });
}
