import { api } from '../api';
import { serverEvent, socketConnected } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { dateOf } from './datesApi';

/** @param {import('../types').Listen} listen */
export function listenToDates(listen) {
  refetchOn(listen, ['Dates'], [socketConnected]);
  listen({
    actionCreator: serverEvent['date:updated'],
    effect: ({ payload }, { dispatch }) =>
      void dispatch(api.util.invalidateTags(dateOf(payload.matchId))),
  });
}
