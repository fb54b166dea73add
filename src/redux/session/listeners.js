import { isAnyOf } from '@reduxjs/toolkit';
import { setCrashUser } from '../../utils/device/crashReports';
import { signOutOfGoogle } from '../../utils/device/socialSignIn';
import { api } from '../api';
import { fetchProviders } from '../config/configApi';
import { cameOnline } from '../connection/slice';
import { appLaunched } from '../lifecycle';
import { confirmSignOut } from './sessionApi';
import { selectUserId, sessionStarted, signOutConfirmed, signedIn, signedOut } from './slice';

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
    matcher: isAnyOf(appLaunched, cameOnline),
    effect: (_action, { dispatch }) => dispatch(confirmSignOut()).catch(() => {}),
  });

  // Google's library needs the server's settings, so this waits until the server has answered.
  listen({
    predicate: (action) =>
      signOutConfirmed.match(action) || (signedOut.match(action) && action.payload !== 'chosen'),
    effect: (_action, { extra }) => fetchProviders(extra.network).then(signOutOfGoogle, () => {}),
  });

  listen({
    predicate: (_action, state, before) => selectUserId(state) !== selectUserId(before),
    effect: (_action, { getState }) => setCrashUser(selectUserId(getState())),
  });
}
