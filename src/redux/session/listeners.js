import { setCrashUser } from '../../utils/device/crashReports';
import { api } from '../api';
import { appLaunched } from '../lifecycle';
import { selectUserId, sessionStarted, signedIn, signedOut } from './slice';

/** @param {import('../types').Listen} listen */
export function listenToSession(listen) {
  listen({
    actionCreator: appLaunched,
    effect(_action, { dispatch, getState, extra }) {
      const userId = selectUserId(getState());
      if (!userId) return;
      extra.network.resume(userId);
      dispatch(sessionStarted());
    },
  });

  listen({
    actionCreator: signedIn,
    effect(_action, { dispatch, getOriginalState }) {
      // Another tab can change accounts with no sign-out in this one.
      if (selectUserId(getOriginalState())) dispatch(api.util.resetApiState());
      dispatch(sessionStarted());
    },
  });

  listen({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  listen({
    predicate: (_action, state, before) => selectUserId(state) !== selectUserId(before),
    effect: (_action, { getState }) => setCrashUser(selectUserId(getState())),
  });
}
