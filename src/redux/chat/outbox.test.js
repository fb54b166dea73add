import { waitFor } from '@testing-library/react-native';
import { startStore } from '../../../jest/app';
import { read, say, storedMessages } from '../../../jest/chat';
import { asyncStorage, network } from '../../../jest/fakes';
import { createMember, matchMembers } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { signOut } from '../session/sessionApi';
import { signedOut } from '../session/slice';
import { messageQueued } from './outbox';

setUpServer();

async function startChat() {
  const [me, them] = [await createMember(), await createMember()];
  const match = await matchMembers(me, them);
  const bodies = async () => (await storedMessages(them, match)).map(({ body }) => body);
  return { me, them, match, bodies, app: await startStore({ as: me }) };
}

const write = ({ store }, match, ...texts) =>
  texts.forEach((text) => store.dispatch(messageQueued(match.id, text)));
const emptied = ({ store }) => waitFor(() => expect(store.getState().outbox).toEqual([]));

test('messages written offline survive closing the app, and go once each, in order', async () => {
  const { app, them, match } = await startChat();
  const texts = Array.from({ length: 15 }, (_, index) => `Message ${index}`);
  network.goOffline();
  write(app, match, ...texts);
  const clientIds = app.store.getState().outbox.map(({ clientId }) => clientId);
  await app.close();

  const relaunched = await startStore();
  network.goOnline();
  await emptied(relaunched);

  const stored = await storedMessages(them, match);
  expect(stored.map(({ body }) => body)).toEqual(texts);
  expect(stored.map(({ clientId }) => clientId)).toEqual(clientIds);
  await relaunched.close();
  expect((await startStore()).store.getState().outbox).toEqual([]);
});

test('a connection that drops at every message loses and repeats none', async () => {
  const { app, match, bodies } = await startChat();
  for (const text of ['One', 'Two', 'Three']) {
    await waitFor(() => expect(app.store.getState().connection.live).toBe(true));
    write(app, match, text);
    await app.persistor.flush();
    await new Promise(setImmediate);
    network.dropConnections();
    await waitFor(() => expect(app.store.getState().connection.live).toBe(false), { interval: 1 });
  }
  await emptied(app);
  expect(await bodies()).toEqual(['One', 'Two', 'Three']);
});

test('a message that can never be sent is marked, and the rest go on', async () => {
  const { app, match, bodies } = await startChat();
  write(app, match, 'x'.repeat(1001), 'Next');

  await waitFor(async () => expect(await bodies()).toEqual(['Next']));
  await waitFor(() =>
    expect(app.store.getState().outbox).toMatchObject([
      { failure: 'Use at most 1000 characters.' },
    ]),
  );
});

test('two tabs over one storage keep each other’s unsent messages', async () => {
  const { app: first, match, bodies } = await startChat();
  await first.persistor.flush();
  network.goOffline();
  const second = await startStore();
  write(first, match, 'From the first');
  await first.close();
  write(second, match, 'From the second');
  await second.close();

  const third = await startStore();
  network.goOnline();
  await emptied(third);
  expect(await bodies()).toEqual(['From the first', 'From the second']);
});

test('an expired sign-in keeps the outbox for the same account', async () => {
  const { app, me, match, bodies } = await startChat();
  network.goOffline();
  write(app, match, 'Still here');
  app.store.dispatch(signedOut('expired'));
  await app.close();

  network.goOnline();
  await emptied(await startStore({ as: me }));
  expect(await bodies()).toEqual(['Still here']);
});

test('signing out leaves no message on the device, whichever tab wrote it', async () => {
  const { app, match } = await startChat();
  await app.persistor.flush();
  network.goOffline();
  const otherTab = await startStore();
  write(otherTab, match, 'A secret');
  await otherTab.close();
  expect(asyncStorage.dump()).toContain('A secret');

  await app.store.dispatch(signOut());
  await app.close();
  expect(asyncStorage.dump()).not.toContain('A secret');
});

test('a chat that was never opened catches up after a reconnect', async () => {
  const { app, them, match } = await startChat();
  write(app, match, 'Hello');
  await emptied(app);
  network.goOffline();
  await read(them, match);
  await say(them, match, 'Hi', 'Are you there?');
  network.goOnline();

  await waitFor(() =>
    expect(app.store.getState().chats[match.id]).toMatchObject([
      { body: 'Hello', readAt: expect.any(String) },
      { body: 'Hi' },
      { body: 'Are you there?' },
    ]),
  );
});

test('a message for a chat that ended meanwhile closes it', async () => {
  const { app, them, match } = await startChat();
  network.goOffline();
  write(app, match, 'Too late');
  await them.call('DELETE', `/matches/${match.id}`);
  network.goOnline();

  await emptied(app);
  expect(app.store.getState().matches).toEqual({ recent: [], endedIds: [match.id] });
});

test('a chat that ended while the app was closed is erased from the device', async () => {
  const { app, them, match } = await startChat();
  await say(them, match, 'Between us');
  await waitFor(() => expect(asyncStorage.dump()).toMatch(/recent.*Between us/));
  await app.close();
  await them.call('DELETE', `/matches/${match.id}`);

  await startStore();
  await waitFor(() => expect(asyncStorage.dump()).not.toContain('Between us'));
});
