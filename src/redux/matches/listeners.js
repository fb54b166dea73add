import { toFailure } from '../../utils/network/errors';
import { isNewMessage } from '../chat/outbox';
import { isRead } from '../chat/reads';
import { listRows } from '../listRows';
import { itemsOf } from '../paging';
import { serverEvent } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { memberBlocked } from '../safety/actions';
import { sessionStarted } from '../session/slice';
import { matchesApi } from './matchesApi';
import { applyMessage, applyRead } from './rows';
import {
  matchEnded,
  matchRestored,
  matchesListed,
  selectHasEnded,
  selectRecentMatches,
} from './slice';

/** @import { Listen, RootState } from '../types' */

const { getMatch, getMatches, unmatch } = matchesApi.endpoints;

const rows = listRows(getMatches, { url: '/matches' });

/**
 * Events change the list in place, so that a lively chat costs no requests.
 * @param {Listen} listen
 */
function keepListCurrent(listen) {
  refetchOn(listen, ['Matches'], [serverEvent['match:restored']]);

  listen({
    actionCreator: serverEvent['match:new'],
    effect: ({ payload }, { dispatch }) => dispatch(rows.add(payload)),
  });

  /** @type {Map<string, Promise<void>>} by the id of a chat that is on a page not loaded yet */
  const fetching = new Map();
  listen({
    matcher: isNewMessage,
    async effect({ payload: message }, { dispatch, getState }) {
      const { matchId } = message;
      if (!rows.select(getState(), matchId) && !fetching.has(matchId)) {
        const refreshed = dispatch(rows.refreshFirstPage());
        fetching.set(
          matchId,
          refreshed.finally(() => fetching.delete(matchId)),
        );
      }
      if (fetching.has(matchId)) await fetching.get(matchId);
      await dispatch(rows.update(matchId, (match) => applyMessage(match, message)));
    },
  });

  // Opening a chat fetches the person afresh.
  listen({
    matcher: getMatch.matchFulfilled,
    effect: ({ payload: { id, profile } }, { dispatch }) =>
      dispatch(rows.update(id, (match) => void (match.profile = profile))),
  });

  listen({
    matcher: isRead,
    effect: ({ payload }, { dispatch }) =>
      dispatch(rows.update(payload.matchId, (match) => applyRead(match, payload))),
  });

  listen({
    actionCreator: matchEnded,
    effect: ({ payload }, { dispatch }) => dispatch(rows.remove(({ id }) => id === payload)),
  });
}

/** @param {Listen} listen */
function followEndings(listen) {
  listen({
    actionCreator: serverEvent['match:closed'],
    effect: ({ payload }, { dispatch }) => void dispatch(matchEnded(payload.matchId)),
  });

  listen({
    matcher: unmatch.matchFulfilled,
    effect: ({ meta }, { dispatch }) => void dispatch(matchEnded(meta.arg.originalArgs.matchId)),
  });

  // A match that ended while the app was away is found out by asking about it.
  for (const { matchRejected } of [getMatch, unmatch]) {
    listen({
      matcher: matchRejected,
      effect({ meta, payload }, { dispatch }) {
        const asked = /** @type {string | { matchId: string }} */ (meta.arg.originalArgs);
        const matchId = typeof asked === 'string' ? asked : asked.matchId;
        if (toFailure(payload).code === 'match_closed') dispatch(matchEnded(matchId));
      },
    });
  }

  listen({
    actionCreator: memberBlocked,
    effect({ payload: { userId } }, { dispatch, getState }) {
      const match = selectRecentMatches(getState()).find((m) => m.profile.userId === userId);
      if (match) dispatch(matchEnded(match.id));
    },
  });
}

/** @param {Listen} listen */
function followRestorations(listen) {
  listen({
    actionCreator: serverEvent['match:restored'],
    effect: ({ payload }, { dispatch }) => void dispatch(matchRestored(payload.matchId)),
  });

  // The event is missed while the app is closed. A list that was asked for after the ending shows it.
  listen({
    matcher: getMatches.matchPending,
    async effect(_action, { cancelActiveListeners, dispatch, getState, take }) {
      cancelActiveListeners();
      const before = getState();
      const [{ payload }] = await take(getMatches.matchFulfilled);
      const restored = itemsOf(payload).filter(({ id }) => selectHasEnded(before, id));
      for (const { id } of restored) dispatch(matchRestored(id));
    },
  });
}

/** @param {Listen} listen */
function saveList(listen) {
  const select = getMatches.select();
  const selectList = (/** @type {RootState} */ state) => select(state).data;

  // The subscription lasts until sign-out, so the saved copy is fresh without a visit to the tab.
  listen({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => void dispatch(getMatches.initiate()),
  });

  listen({
    predicate: (_action, state, before) => selectList(state) !== selectList(before),
    effect(_action, { dispatch, getState }) {
      const list = selectList(getState());
      if (!list) return;
      const listed = itemsOf(list);
      const { chats, drafts } = getState();
      const missing = selectRecentMatches(getState()).filter(
        (saved) =>
          (chats[saved.id] || drafts[saved.id]) && !listed.some(({ id }) => id === saved.id),
      );
      dispatch(matchesListed(listed));
      // Its messages must go if it ended while the app was away, but it may only be on a later page.
      for (const { id } of missing)
        dispatch(matchesApi.util.prefetch('getMatch', id, { force: true }));
    },
  });
}

/** @param {Listen} listen */
export function listenToMatches(listen) {
  keepListCurrent(listen);
  followEndings(listen);
  followRestorations(listen);
  saveList(listen);
}
