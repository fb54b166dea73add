import { api } from '../api';
import { serverEvent, socketConnected } from '../realtime/events';
import { refetchOn } from '../realtime/refetchOn';
import { memberBlocked } from './actions';
import { safetyApi } from './safetyApi';

/** @param {import('../types').Listen} listen */
export function listenToSafety(listen) {
  listen({
    matcher: safetyApi.endpoints.blockMember.matchFulfilled,
    effect({ meta }, { dispatch }) {
      dispatch(memberBlocked({ userId: meta.arg.originalArgs }));
      dispatch(api.util.invalidateTags(['Badges', 'Blocks', 'Gifts', 'Matches', 'Profile']));
    },
  });

  refetchOn(
    listen,
    ['Reportable'],
    [socketConnected, memberBlocked, serverEvent['match:closed'], serverEvent['gift:updated']],
  );
}
