import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncStorage } from '../../../jest/fakes';
import { rowStorage } from './rowStorage';

const ROOT = 'persist:gift-dating';

const message = (seq, body = 'Hello') => ({ seq, body, sentAt: '2027-01-01T12:00:00Z' });
const stateOf = (userId, slices) => ({
  _persist: { version: 1 },
  session: { userId },
  me: { balance: 30 },
  chats: { noor: [message(1)], ines: [message(1)] },
  drafts: { noor: 'Half a thought' },
  outbox: [{ clientId: '01' }, { clientId: '02' }],
  ...slices,
});
const reopened = () => rowStorage(AsyncStorage).getItem(ROOT);
const stored = () => [...asyncStorage.databases.get('legacy')];

afterEach(() => jest.restoreAllMocks());

test('what was saved comes back, and a new message rewrites its own chat alone', async () => {
  const storage = rowStorage(AsyncStorage);
  const state = stateOf('ada');
  await storage.setItem(ROOT, state);
  const setMany = jest.spyOn(AsyncStorage, 'setMany');
  const next = { ...state, chats: { ...state.chats, noor: [message(1), message(2)] } };
  await storage.setItem(ROOT, next);

  expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
    'state/ada/chats/noor',
  ]);
  expect(await reopened()).toEqual(next);
});

test('the longest chats and lists keep their latest part, in rows that Android can read', async () => {
  const longest = '👩🏽‍❤️‍💋‍👨🏿'.repeat(1000);
  const chat = Array.from({ length: 50 }, (_, at) => message(at + 1, longest));
  const chats = Object.fromEntries(Array.from({ length: 12 }, (_, id) => [id, chat]));
  const lists = { deck: { cards: chat }, matches: { recent: chat } };
  const drafts = { noor: longest.repeat(100), ines: 'Short' };
  await rowStorage(AsyncStorage).setItem(ROOT, stateOf('ada', { chats, drafts, ...lists }));

  const sizes = stored().map(([, json]) => Buffer.byteLength(json));
  expect(Math.max(...sizes)).toBeLessThan(1_500_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  const saved = await reopened();
  expect(saved.chats[0].map(({ seq }) => seq)).toEqual([48, 49, 50]);
  expect([saved.deck.cards[0].seq, saved.drafts]).toEqual([1, { ines: 'Short' }]);
});

test('a change that is undone before it is written leaves the earlier value', async () => {
  const storage = rowStorage(AsyncStorage);
  await storage.setItem(ROOT, stateOf('ada'));
  storage.setItem(ROOT, stateOf('ada', { me: { balance: 20 } }));
  await storage.setItem(ROOT, stateOf('ada'));
  expect((await reopened()).me).toEqual({ balance: 30 });
});

test('signing out removes the rows that another tab wrote', async () => {
  const [one, other] = [rowStorage(AsyncStorage), rowStorage(AsyncStorage)];
  await one.setItem(ROOT, stateOf('ada'));
  await other.setItem(ROOT, stateOf('ada', { chats: { omar: [message(1)] } }));
  await one.setItem(ROOT, { _persist: { version: 1 }, session: { userId: null } });
  expect(stored().map(([key]) => key)).toEqual([ROOT]);
});

test('the single row of 1.0.0 opens whole, and is split by the first write', async () => {
  const { outbox: _outbox, ...old } = stateOf('ada');
  const slices = Object.entries(old).map(([name, slice]) => [name, JSON.stringify(slice)]);
  await AsyncStorage.setItem(ROOT, JSON.stringify(Object.fromEntries(slices)));
  const storage = rowStorage(AsyncStorage);
  expect(await storage.getItem(ROOT)).toEqual(old);

  await storage.setItem(ROOT, old);
  expect(await AsyncStorage.getItem(ROOT)).not.toContain('Hello');
  expect(await reopened()).toEqual(old);
});
