import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { isNewMessage } from '../chat/outbox';
import { itemsOf } from '../paging';
import { serverEvent, socketConnected } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { memberBlocked } from '../safety/actions';
import { selectUserId, sessionStarted } from '../session/slice';
import { MATCH_LIST, matchesApi } from './matchesApi';
import { matchEnded, matchesListed, selectRecentMatches } from './slice';

/** @import { Match, Page } from '../../common/rules' */
/** @import { Listen, RootState, Thunk } from '../types' */

const { getMatch, getMatches, unmatch } = matchesApi.endpoints;

/**
 * Changes one row of the list in place, so that a lively chat costs no requests.
 * @param {string} matchId
 * @param {(match: Match, page: Page<Match>, firstPage: Page<Match>) => void} edit
 * @returns {Thunk}
 */
const editRow = (matchId, edit) => (dispatch, getState) => {
  let found = false;
  dispatch(
    matchesApi.util.updateQueryData('getMatches', undefined, ({ pages }) => {
      for (const page of pages) {
        const match = page.items.find(({ id }) => id === matchId);
        if (!match) continue;
        found = true;
        return edit(match, page, pages[0]);
      }
    }),
  );
  // An answer that is already on its way may be older than this change.
  const { isLoading } = getMatches.select()(getState());
  if (!found || isLoading) dispatch(api.util.invalidateTags([MATCH_LIST]));
};

/** @type {(match: Match, page: Page<Match>) => void} */
const removeRow = (match, page) => void page.items.splice(page.items.indexOf(match), 1);

/** @param {Listen} listen */
function keepListCurrent(listen) {
  refetchOn(listen, ['Matches'], [socketConnected, serverEvent['match:new']]);

  listen({
    matcher: isNewMessage,
    effect({ payload: message }, { dispatch, getState }) {
      const isMine = message.senderId === selectUserId(getState());
      dispatch(
        editRow(message.matchId, (match, page, firstPage) => {
          if (message.seq <= (match.lastMessage?.seq ?? 0)) return;
          match.lastMessage = message;
          if (!isMine) match.unreadCount += 1;
          removeRow(match, page);
          firstPage.items.unshift(match);
        }),
      );
    },
  });

  listen({
    actionCreator: serverEvent['message:read'],
    effect({ payload: { matchId, readerId, throughSeq } }, { dispatch, getState }) {
      if (readerId !== selectUserId(getState())) return;
      dispatch(
        editRow(matchId, (match) => {
          const newer = (match.lastMessage?.seq ?? 0) - throughSeq;
          match.unreadCount = Math.max(0, Math.min(match.unreadCount, newer));
        }),
      );
    },
  });

  listen({
    actionCreator: matchEnded,
    effect: ({ payload }, { dispatch }) => dispatch(editRow(payload, removeRow)),
  });
}

/** @param {Listen} listen */
function noticeEndings(listen) {
  listen({
    actionCreator: serverEvent['match:closed'],
    effect: ({ payload }, { dispatch }) => void dispatch(matchEnded(payload.matchId)),
  });

  listen({
    matcher: unmatch.matchFulfilled,
    effect: ({ meta }, { dispatch }) => void dispatch(matchEnded(meta.arg.originalArgs)),
  });

  // A match that ended while the app was away is found out by asking about it.
  for (const { matchRejected } of [getMatch, unmatch]) {
    listen({
      matcher: matchRejected,
      effect({ meta, payload }, { dispatch }) {
        if (toFailure(payload).code === 'match_closed') dispatch(matchEnded(meta.arg.originalArgs));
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
      const missing = selectRecentMatches(getState()).filter(
        (saved) => !listed.some(({ id }) => id === saved.id),
      );
      dispatch(matchesListed(listed));
      // It ended while the app was away, or it only slipped to a later page. The server knows which.
      for (const { id } of missing)
        dispatch(matchesApi.util.prefetch('getMatch', id, { force: true }));
    },
  });
}

/** @param {Listen} listen */
export function listenToMatches(listen) {
  keepListCurrent(listen);
  noticeEndings(listen);
  saveList(listen);
}
