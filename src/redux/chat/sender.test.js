// The waits here last up to a minute, so the clock is fake and the socket is scripted.
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { ApiError } from '../../utils/network/errors';
import { socketConnected } from '../realtime/events';
import { rootReducer } from '../reducer';
import { signedIn } from '../session/slice';
import { messageQueued } from './outbox';
import { sendOutbox } from './sender';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function start(refusalOf, saveState = async () => {}) {
  const tries = [];
  async function send(_name, { body }) {
    tries.push(body);
    const refusal = refusalOf(body, tries.length);
    if (refusal) throw new ApiError({ message: 'Refused.', ...refusal });
    return { id: body, seq: tries.length, sentAt: new Date().toISOString() };
  }
  const extra = { network: { socket: { send } }, saveState };
  const listeners = createListenerMiddleware({ extra });
  sendOutbox(listeners.startListening);
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra } }).prepend(listeners.middleware),
  });
  store.dispatch(signedIn({ id: 'me' }));
  store.dispatch(socketConnected());
  store.dispatch(messageQueued('match', 'First'));
  store.dispatch(messageQueued('match', 'Second'));
  return { store, tries };
}

test('nothing is sent until it is on the disk', async () => {
  const disk = {};
  const saved = new Promise((resolve) => (disk.finish = resolve));
  const { tries } = start(
    () => null,
    () => saved,
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect(tries).toEqual([]);

  disk.finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(tries).toEqual(['First', 'Second']);
});

test('a rate limit is waited out for as long as the server says', async () => {
  const limit = { code: 'rate_limited', retryAfterSeconds: 40 };
  const { store, tries } = start((_body, count) => count === 1 && limit);
  await jest.advanceTimersByTimeAsync(39_000);
  expect(tries).toEqual(['First']);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(tries).toEqual(['First', 'First', 'Second']);
  expect(store.getState().outbox).toEqual([]);
});

test('a message that keeps breaking the server is given up, and the next one goes', async () => {
  const { store, tries } = start((body) => body === 'First' && { code: 'internal' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(tries).toEqual(['First', 'First', 'First', 'First', 'Second']);
  expect(store.getState().outbox).toMatchObject([{ body: 'First', failure: 'Refused.' }]);
});

test('a chat that cannot be written to holds up no other', async () => {
  const { store, tries } = start((body) => body === 'First' && { code: 'unavailable' });
  store.dispatch(messageQueued('other', 'Elsewhere'));
  await jest.advanceTimersByTimeAsync(0);

  expect(tries).toEqual(['First', 'Elsewhere']);
  expect(store.getState().outbox).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});
