import { isRejectedWithValue } from '@reduxjs/toolkit';
import { toFailure } from '../../utils/network/errors';
import { api } from '../api';
import { serverEvent } from '../realtime/events';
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

  // A moderator whose role was revoked loses the screens, and what they held, once `me` says so.
  listen({
    predicate: (action) =>
      isRejectedWithValue(action) && toFailure(action.payload).code === 'forbidden',
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Me'])),
  });

  refetchOn(
    listen,
    ['Reportable'],
    [memberBlocked, serverEvent['match:closed'], serverEvent['gift:updated']],
  );
}
