import { refetchOn } from '../realtime/refetchOn';
import { serverEvent, socketConnected } from '../realtime/events';
import { sessionStarted } from '../session/slice';
import { meApi } from './meApi';

/** @param {import('../types').Listen} listen */
export function listenToMe(listen) {
  // The subscription lasts until sign-out, so invalidating 'Me' always refreshes the slice.
  listen({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => void dispatch(meApi.endpoints.getMe.initiate()),
  });

  refetchOn(
    listen,
    ['Me'],
    [socketConnected, serverEvent['me:changed'], serverEvent['review:decided']],
  );
  refetchOn(
    listen,
    ['Badges'],
    [
      socketConnected,
      serverEvent['gift:received'],
      serverEvent['gift:updated'],
      serverEvent['match:new'],
      serverEvent['match:closed'],
      serverEvent['match:restored'],
      serverEvent['message:new'],
      serverEvent['message:read'],
    ],
  );
}
