import { isAnyOf } from '@reduxjs/toolkit';
import { TAGS, api } from '../api';
import { appLaunched } from '../lifecycle';
import { refetchSpread, socketConnected } from '../realtime/events';
import { selectIsSignedIn } from '../session/slice';
import { cameOnline, selectIsSocketConnected, selectShouldConnect, wentOffline } from './slice';

/** @import { Listen, RootState } from '../types' */

/** Some networks let no socket through, so nothing waits for one for longer than this. */
const SOCKET_WAIT_MS = 1500;
/** A server that wants refetches spread out says so right after the socket connects. */
const SPREAD_WAIT_MS = 100;

/** @param {RootState} state */
const awaitsSocket = (state) =>
  selectIsSignedIn(state) && selectShouldConnect(state) && !selectIsSocketConnected(state);

/** @param {RootState} state */
const hasFailedQuery = (state) =>
  Object.values(state.api.queries).some((query) => query?.status === 'rejected' && !query.data);

/**
 * Fetches everything once after a time in which events may have been missed.
 * @param {Listen} listen
 */
export function listenToCatchUp(listen) {
  listen({
    actionCreator: appLaunched,
    async effect(_action, { condition, getState, extra: { readGate } }) {
      const isSettled = isAnyOf(socketConnected, wentOffline);
      if (awaitsSocket(getState())) await condition(isSettled, SOCKET_WAIT_MS);
      readGate.open();
    },
  });

  let hasBeenOffline = false;
  listen({
    matcher: isAnyOf(cameOnline, socketConnected),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState, take, extra }) {
      if (!extra.readGate.isOpen) return;
      cancelActiveListeners();
      hasBeenOffline ||= cameOnline.match(action);
      // The socket's own turn in this listener cancels the wait.
      if (awaitsSocket(getState())) await delay(SOCKET_WAIT_MS);

      const [spread] = (await take(refetchSpread.match, SPREAD_WAIT_MS)) ?? [];
      // Someone who is looking at an error is not kept waiting.
      if (spread && !hasFailedQuery(getState())) await delay(Math.random() * spread.payload);
      dispatch(api.util.invalidateTags([...TAGS]));
      // This reaches the queries that have no tag.
      if (hasBeenOffline) dispatch(api.internalActions.onOnline());
      hasBeenOffline = false;
    },
  });
}
