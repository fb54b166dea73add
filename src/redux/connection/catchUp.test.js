import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../api';
import { appLaunched } from '../lifecycle';
import { meApi } from '../me/meApi';
import { refetchSpread, socketConnected, socketDisconnected } from '../realtime/events';
import { rootReducer } from '../reducer';
import { signedIn } from '../session/slice';
import { listenToCatchUp } from './catchUp';
import { createReadGate } from './readGate';
import { cameOnline, wentOffline } from './slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** `after(ms, ...actions)` gives the number of requests so far, that long after those actions. */
function launch() {
  const request = jest.fn(async () => ({}));
  const extra = { network: { request }, readGate: createReadGate() };
  const listeners = createListenerMiddleware({ extra });
  listenToCatchUp(listeners.startListening);
  const { dispatch } = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra } })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  [signedIn({ id: 'ada' }), appLaunched(), meApi.endpoints.getMe.initiate()].forEach(dispatch);
  return async function after(ms, ...actions) {
    actions.forEach(dispatch);
    await jest.advanceTimersByTimeAsync(ms);
    return request.mock.calls.length;
  };
}

test('a launch and a reconnection each fetch once, when the socket is listening', async () => {
  const after = launch();
  expect(await after(500)).toBe(0);
  expect(await after(5000, socketConnected())).toBe(1);
  expect(await after(500, wentOffline(), socketDisconnected(), cameOnline())).toBe(1);
  expect(await after(5000, socketConnected())).toBe(2);
});

test('where no socket gets through, fetching goes on without one', async () => {
  const after = launch();
  expect(await after(2000)).toBe(1);
  expect(await after(2000, wentOffline(), cameOnline())).toBe(2);
});

test('a server that has just started spreads the refetch', async () => {
  const after = launch();
  await after(1000, socketConnected());
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  expect(await after(9000, socketDisconnected(), socketConnected(), refetchSpread(20_000))).toBe(1);
  expect(await after(2000)).toBe(2);
});
