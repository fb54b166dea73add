import { describeNotice, noticesStrings } from '../../common/strings/notices';
import { watchAttention } from '../../utils/device/attention';
import { isTemporary } from '../../utils/network/errors';
import { selectIsSocketConnected } from '../connection/slice';
import { selectIsPinned } from '../dates/slice';
import { selectNewMatch } from '../discover/matchNewsSlice';
import { listRows } from '../listRows';
import { serverEvent, socketConnected } from '../realtime/events';
import { sessionStarted, signedOut } from '../session/slice';
import { selectToast, toastShown } from '../toasts/slice';
import { attentionChanged, selectIsPresent } from './attentionSlice';
import { noticesApi } from './noticesApi';
import { noticesCounted, noticesShown, selectUnannounced, selectUnreported } from './slice';

/** @import { Listen, RootState, Thunk } from '../types' */

/** More than this many at once are told as a count. */
const MAX_TOASTS = 3;
const RETRY_MS = 5000;

const { getNotices } = noticesApi.endpoints;
const rows = listRows(getNotices, { url: '/notices' });

/** @type {(id: string, seenAt: string) => Thunk<unknown>} */
const markRowSeen = (id, seenAt) => rows.update(id, (notice) => void (notice.seenAt ??= seenAt));

/** @param {Listen} listen */
function keepListCurrent(listen) {
  listen({
    actionCreator: sessionStarted,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners();
      dispatch(getNotices.initiate());
      const stop = watchAttention((isAttentive) => dispatch(attentionChanged(isAttentive)));
      await condition(signedOut.match).finally(stop);
    },
  });

  // The notices about that person are gone.
  listen({
    actionCreator: serverEvent['match:closed'],
    effect: (_action, { dispatch }) => dispatch(rows.refreshFirstPage()),
  });

  listen({
    actionCreator: serverEvent['notice:new'],
    effect: ({ payload }, { dispatch }) => dispatch(rows.add(payload)),
  });

  listen({
    actionCreator: serverEvent['notice:seen'],
    effect: ({ payload }, { dispatch }) => void dispatch(markRowSeen(payload.id, payload.seenAt)),
  });
}

/** @param {RootState} state */
const hasNewsToTell = (state) =>
  selectUnannounced(state).length > 0 && selectIsPresent(state) && !selectToast(state);

/**
 * Shows each notice once, oldest first, whenever no other toast is showing.
 * @param {Listen} listen
 */
function announce(listen) {
  listen({
    predicate: (_action, state) => hasNewsToTell(state),
    effect(_action, { dispatch, getState }) {
      if (!hasNewsToTell(getState())) return;
      const news = selectUnannounced(getState());
      if (news.length > MAX_TOASTS) {
        dispatch(toastShown(noticesStrings.many(news.length)));
        return void dispatch(noticesCounted(news.map(({ id }) => id)));
      }
      const notice = news[news.length - 1];
      // A warning, and a mutual like that arrives live, have screens of their own.
      const isTold =
        notice.kind === 'warning' ||
        (notice.kind === 'match' && selectNewMatch(getState(), notice.matchId));
      if (!isTold && !selectIsPinned(getState(), notice))
        dispatch(toastShown(describeNotice(notice).text));
      dispatch(noticesShown([notice.id]));
    },
  });
}

/** @param {RootState} state */
const nextToReport = (state) =>
  selectIsSocketConnected(state) ? selectUnreported(state)[0] : undefined;

/** @param {Listen} listen */
function reportSeen(listen) {
  listen({
    predicate: (_action, state) => Boolean(nextToReport(state)),
    async effect(_action, { condition, dispatch, getState, subscribe, unsubscribe, extra }) {
      unsubscribe();
      for (let notice; (notice = nextToReport(getState()));) {
        const url = `/notices/${notice.id}/seen`;
        const isSettled = await extra.network
          .request({ url, method: 'POST', repeatable: true })
          .then(
            () => true,
            (error) => !isTemporary(error),
          );
        if (isSettled) dispatch(markRowSeen(notice.id, new Date().toISOString()));
        else await condition(socketConnected.match, RETRY_MS);
      }
      subscribe();
    },
  });
}

/** @param {Listen} listen */
export function listenToNotices(listen) {
  keepListCurrent(listen);
  announce(listen);
  reportSeen(listen);
}
