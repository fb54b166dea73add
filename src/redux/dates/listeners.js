import { api } from '../api';
import { serverEvent } from '../realtime/events';
import { dateOf } from './datesApi';

/** @param {import('../types').Listen} listen */
export function listenToDates(listen) {
  listen({
    actionCreator: serverEvent['date:updated'],
    effect: ({ payload }, { dispatch }) =>
      void dispatch(api.util.invalidateTags(dateOf(payload.matchId))),
  });
}
