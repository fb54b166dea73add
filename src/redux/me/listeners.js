import { api } from '../api';
import { refetchOn } from '../realtime/refetchOn';
import { serverEvent } from '../realtime/events';
import { sessionStarted } from '../session/slice';
import { meApi } from './meApi';

/** @param {import('../types').Listen} listen */
export function listenToMe(listen) {
  // The subscription lasts until sign-out, so invalidating 'Me' always refreshes the slice.
  listen({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => void dispatch(meApi.endpoints.getMe.initiate()),
  });

  // The badge counts a new gift by itself, but an answer that is on its way would undo that.
  listen({
    actionCreator: serverEvent['gift:received'],
    effect(_action, { dispatch, getState }) {
      const { isLoading } = meApi.endpoints.getBadges.select()(getState());
      if (isLoading) dispatch(api.util.invalidateTags(['Badges']));
    },
  });

  refetchOn(listen, ['Me'], [serverEvent['me:changed'], serverEvent['review:decided']]);
  refetchOn(
    listen,
    ['Badges'],
    [
      serverEvent['gift:updated'],
      serverEvent['match:new'],
      serverEvent['match:closed'],
      serverEvent['match:restored'],
      serverEvent['message:new'],
      serverEvent['message:read'],
    ],
  );
}
