import { isAnyOf } from '@reduxjs/toolkit';
import { HEALTH_CHECK } from '../../utils/network/http';
import { appForegrounded } from '../lifecycle';
import { listenToCatchUp } from './catchUp';
import { cameOnline, networkChanged, selectIsOnline, wentOffline } from './slice';
import { listenToUnconfirmed } from './unconfirmed';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 8_000;

const isWorthTryingNow = isAnyOf(networkChanged, appForegrounded, cameOnline);

/** @param {import('../types').Listen} listen */
export function listenToConnection(listen) {
  listenToCatchUp(listen);
  listenToUnconfirmed(listen);

  listen({
    actionCreator: networkChanged,
    effect({ payload: hasNetwork }, { dispatch, getState }) {
      if (!hasNetwork && selectIsOnline(getState())) dispatch(wentOffline());
    },
  });

  // Asks the server, less and less often, until it answers. Any answer brings the app online.
  listen({
    actionCreator: wentOffline,
    async effect(_action, { cancelActiveListeners, condition, getState, signal, extra }) {
      cancelActiveListeners();
      for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
        // The jitter keeps every phone from returning at the same instant after an outage.
        await condition(isWorthTryingNow, pause * (0.5 + Math.random()));
        if (selectIsOnline(getState())) return;
        await extra.network.request({ ...HEALTH_CHECK, signal }).catch(() => {});
      }
    },
  });
}
