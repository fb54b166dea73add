import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { FLUSH, PERSIST, persistStore } from 'redux-persist';
import { SERVER_URL } from '../common/config';
import { watchConnectivity } from '../utils/device/connectivity';
import { reportError } from '../utils/device/crashReports';
import { tokenStore as deviceTokenStore } from '../utils/device/tokenStore';
import { createNetwork } from '../utils/network/createNetwork';
import { api } from './api';
import { updateRequired } from './config/slice';
import { createReadGate } from './connection/readGate';
import { cameOnline, networkChanged, wentOffline } from './connection/slice';
import { requestUnconfirmed } from './connection/unconfirmed';
import { appBackgrounded, appForegrounded, appLaunched } from './lifecycle';
import { LISTENERS } from './listeners';
import { persistedReducer } from './persistence';
import { refetchSpread, serverEvent, socketConnected, socketDisconnected } from './realtime/events';
import { signedIn, signedOut } from './session/slice';

/** @import { TokenStore } from '../utils/device/tokenStore' */
/** @import { Listen } from './types' */

/** @typedef {ReturnType<typeof createStore>} RunningStore */

/**
 * Starts one device's state and its connection to the server.
 * @param {{ serverUrl?: string, storage?: typeof AsyncStorage, tokenStore?: TokenStore }} [device]
 */
export function createStore({
  serverUrl = SERVER_URL,
  storage = AsyncStorage,
  tokenStore = deviceTokenStore,
} = {}) {
  /** @type {import('../utils/network/createNetwork').Network} */
  const network = createNetwork(serverUrl, tokenStore, {
    onSignedIn: (user) => void store.dispatch(signedIn(user)),
    onRefused: (reason) => void store.dispatch(signedOut(reason)),
    onConnect: () => void store.dispatch(socketConnected()),
    onDisconnect: () => void store.dispatch(socketDisconnected()),
    onEvent(name, payload) {
      // A newer server may send events that this version has never heard of.
      if (name in serverEvent) store.dispatch({ type: serverEvent[name].type, payload });
    },
    onSpread: (withinMs) => void store.dispatch(refetchSpread(withinMs)),
    onOutdated: () => void store.dispatch(updateRequired()),
    isOnline: () => store.getState().connection.online,
    onUnconfirmed: (key) => void store.dispatch(requestUnconfirmed(key)),
    onReachable(reachable) {
      if (reachable === store.getState().connection.online) return;
      store.dispatch(reachable ? cameOnline() : wentOffline());
    },
  });

  /** @type {import('./api').Services} */
  const extra = { network, readGate: createReadGate(), saveState: () => persistor.flush() };
  const listeners = createListenerMiddleware({ extra, onError: reportError });
  for (const register of LISTENERS) register(/** @type {Listen} */ (listeners.startListening));

  const store = configureStore({
    reducer: persistedReducer(storage),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        // Walking the whole state on every action would make long chats crawl in debug builds.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST], ignoreState: true },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let onLaunched = () => {};
  /** @type {Promise<void>} */
  const launched = new Promise((resolve) => (onLaunched = resolve));
  const persistor = persistStore(store, null, () => {
    store.dispatch(appLaunched());
    onLaunched();
  });
  const stopWatchingNetwork = watchConnectivity((has) => store.dispatch(networkChanged(has)));
  /** @param {import('react-native').AppStateStatus} state */
  function followAppState(state) {
    if (state === 'active') store.dispatch(appForegrounded());
    if (state !== 'background') return;
    store.dispatch(appBackgrounded());
    // Saving waits on a timer, and timers stop in the background, where the app may be killed.
    persistor.flush();
  }
  const appState = AppState.addEventListener('change', followAppState);
  // Android starts a closed app unseen for each notification. Nothing must count as seen then.
  if (AppState.currentState === 'background') store.dispatch(appBackgrounded());

  return {
    store,
    persistor,
    /** Resolves once the saved state is back and requests can be signed. */
    launched,

    /** Stops everything and leaves what was saved, as closing the app does. */
    async close() {
      stopWatchingNetwork();
      appState.remove();
      listeners.clearListeners();
      network.socket.close();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
  };
}
