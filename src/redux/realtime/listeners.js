import { selectIsOutdated } from '../config/slice';
import { selectShouldConnect } from '../connection/slice';
import { sessionStarted } from '../session/slice';

/** @import { Listen, RootState } from '../types' */

/** @param {RootState} state */
const isWanted = (state) =>
  state.session.status === 'signedIn' && selectShouldConnect(state) && !selectIsOutdated(state);

/**
 * Keeps the socket open while a member is in the app and online. In the background it is closed.
 * @param {Listen} listen
 */
export function listenToRealtime(listen) {
  listen({
    predicate: (action, state, before) =>
      sessionStarted.match(action) ||
      selectShouldConnect(state) !== selectShouldConnect(before) ||
      selectIsOutdated(state) !== selectIsOutdated(before) ||
      (isWanted(before) && !isWanted(state)),
    effect(_action, { getState, extra: { network } }) {
      network.socket.close();
      if (isWanted(getState())) network.socket.open();
    },
  });
}
