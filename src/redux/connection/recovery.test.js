// Nobody presses anything to bring the app back in these tests.
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launchApp, reaches, startStore } from '../../../jest/app';
import { say, storedMessages } from '../../../jest/chat';
import { asyncStorage, messaging, network, system } from '../../../jest/fakes';
import { createAccount, createMember, matchMembers } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, sees, type } from '../../../jest/user';
import { saveDraft } from '../chat/drafts';

const server = setUpServer();
jest.setTimeout(180_000);

const count = (line) => network.requests.filter((sent) => sent === line).length;
const bodies = async (member, match) =>
  (await storedMessages(member, match)).map(({ body }) => body);

async function openChat() {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  const match = await matchMembers(me, them);
  const app = await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Noor,/);
  await screen.findByLabelText('Message');
  return { me, them, match, app };
}

async function send(text) {
  await type('Message', text);
  await press('Send');
}

test('the socket closes in the background, and an open chat catches up on the return', async () => {
  const { me, them, match, app } = await openChat();
  system.setAppState('background');
  await reaches(app, { connection: { live: false } });
  await say(them, match, 'Are you there?');
  await me.grantCredits(5);

  system.setAppState('active');
  await sees('Are you there?');
  await reaches(app, { me: { balance: 5 } });
});

test('going to the background saves at once, with no help from a timer', async () => {
  const member = await createMember();
  const { store } = await startStore({ as: member });
  store.dispatch(saveDraft(member.id, 'a-match', 'Half a thought'));
  system.setAppState('background');

  expect(asyncStorage.dump()).toContain('Half a thought');
});

test('an app that a notification started unseen opens no socket until it is shown', async () => {
  await (await startStore({ as: await createMember() })).close();
  network.requests.length = 0;
  system.appState = 'background';
  const app = await startStore();
  await waitFor(() => expect(count('GET /api/me')).toBeGreaterThan(0));
  expect(count('SOCKET')).toBe(0);
  await expect(messaging.backgroundHandler({ data: { kind: 'gift' } })).resolves.toBeUndefined();

  system.setAppState('active');
  await reaches(app, { connection: { live: true } });
});

test('a network that stops only sockets does not take the app offline', async () => {
  const app = await startStore({ as: await createMember() });
  const online = new Set();
  app.store.subscribe(() => online.add(app.store.getState().connection.online));
  network.stopSockets();
  await waitFor(() => expect(count('SOCKET')).toBeGreaterThan(2));

  network.allowsSockets = true;
  await reaches(app, { connection: { live: true } });
  expect([...online]).toEqual([true]);
});

test('across a restart of the server, what was written goes once and what was missed arrives', async () => {
  const { them, match } = await openChat();
  await server.stop();
  await sees(/You’re offline/);
  await send('Still here');
  await sees('sending');

  await server.start();
  await waitFor(async () => expect(await bodies(them, match)).toEqual(['Still here']));
  await say(them, match, 'So am I');
  await sees('So am I');
  expect(screen.queryByText(/You’re offline/)).not.toBeOnTheScreen();
  expect(await bodies(them, match)).toEqual(['Still here', 'So am I']);
});

test('a token that expired in the background is renewed once, for requests and socket alike', async () => {
  const { them, match, app } = await openChat();
  system.setAppState('background');
  await server.stop();
  await server.start({ minutesLater: 16 });
  await expect(them.call('GET', '/me')).rejects.toThrow('401');
  const noor = await createAccount({ email: them.email });
  await say(noor, match, 'Good morning');

  system.setAppState('active');
  await send('Morning!');
  await sees('Good morning');
  await waitFor(async () =>
    expect(await bodies(noor, match)).toEqual(['Good morning', 'Morning!']),
  );
  expect(count('POST /api/auth/refresh')).toBe(1);
  expect(app.store.getState().session.status).toBe('signedIn');
});

test('an app that the server no longer serves offers its update, and keeps its outbox', async () => {
  const { me, match, app } = await openChat();
  const storeLinks = { ios: 'https://apps.example/ios', android: 'https://apps.example/android' };
  await server.stop();
  await send('Still there?');
  await server.start({
    settings: {
      MINIMUM_APP_VERSION: '99.0.0',
      APP_STORE_URL: storeLinks.ios,
      PLAY_STORE_URL: storeLinks.android,
    },
  });

  await sees('Time to update');
  await press(/^Update/);
  expect(Linking.openURL).toHaveBeenCalledWith(storeLinks[Platform.OS]);
  await app.close();
  expect(await bodies(me, match)).toEqual([]);

  // The updated app meets the minimum, as this one does again without the setting.
  await server.stop();
  await server.start();
  await launchApp();
  await waitFor(async () => expect(await bodies(me, match)).toEqual(['Still there?']));
});
