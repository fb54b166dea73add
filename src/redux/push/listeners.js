import { isAnyOf } from '@reduxjs/toolkit';
import {
  deletePushToken,
  getPushDevice,
  hasPushPermission,
  onPushDeviceChange,
  pushAvailable,
  startPush,
} from '../../utils/device/push';
import { selectIsForeground } from '../connection/slice';
import { setAlert } from '../discover/alertApi';
import { swipeQueued } from '../discover/swipesSlice';
import { giftsApi } from '../gifts/giftsApi';
import { serverEvent, socketConnected } from '../realtime/events';
import { selectIsSignedIn, sessionStarted, signedOut } from '../session/slice';
import { askForPush } from './pushApi';
import { pushAllowed, pushTokenChanged, selectPushAsked } from './slice';

/** Long enough for the gift's animation, or the match's, to play first. */
const ASK_AFTER_MS = 3000;

/**
 * @param {unknown} action
 * @returns {action is ReturnType<typeof swipeQueued>}
 */
const isLike = (action) => swipeQueued.match(action) && action.payload.action === 'like';

/** @param {import('../types').Listen} listen */
export function listenToPush(listen) {
  if (!pushAvailable()) return;
  startPush();

  // Permission is asked for when there is first an answer to wait for.
  listen({
    matcher: isAnyOf(
      isLike,
      setAlert.matchFulfilled,
      giftsApi.endpoints.sendGift.matchFulfilled,
      serverEvent['gift:received'],
      serverEvent['match:new'],
    ),
    async effect(_action, { delay, dispatch, getState }) {
      await delay(ASK_AFTER_MS);
      const state = getState();
      if (selectPushAsked(state) || !selectIsSignedIn(state) || !selectIsForeground(state)) return;
      await dispatch(askForPush());
    },
  });

  // Every connection is a chance to try again, and follows a change in the system's settings.
  listen({
    matcher: isAnyOf(socketConnected, pushAllowed, pushTokenChanged),
    async effect(_action, { extra: { network } }) {
      if (!(await hasPushPermission())) return;
      await getPushDevice()
        .then((body) =>
          network.request({ url: '/me/device', method: 'PUT', body, repeatable: true }),
        )
        .catch(() => {});
    },
  });

  listen({
    actionCreator: sessionStarted,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners();
      const stop = onPushDeviceChange(() => dispatch(pushTokenChanged()));
      await condition(signedOut.match).finally(stop);
    },
  });

  // With no connection this fails, and ending the session on the server detaches the device.
  listen({ actionCreator: signedOut, effect: () => deletePushToken().catch(() => {}) });
}
