import { waitFor } from '@testing-library/react-native';
import { reaches, startStore } from '../../../jest/app';
import { asyncStorage, keychain, network } from '../../../jest/fakes';
import { createMember } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { signOut } from './sessionApi';

setUpServer();

const request = ({ store }, url) =>
  store.dispatch((_dispatch, _getState, extra) => extra.network.request({ url }));
const savedRefreshToken = () => [...keychain.items.values()][0].password;
const refreshes = () => network.requests.filter((line) => line === 'POST /api/auth/refresh');

async function signedInThenClosed() {
  const member = await createMember();
  await (await startStore({ as: member })).close();
  return member;
}

test('requests that all need a new token share one refresh', async () => {
  const member = await signedInThenClosed();
  const app = await startStore();
  const answers = await Promise.all([1, 2, 3, 4].map(() => request(app, '/me')));

  expect(answers.map(({ user }) => user.id)).toEqual(Array(4).fill(member.id));
  expect(refreshes()).toHaveLength(1);
});

test('a launch with no connection stays signed in, and recovers by itself', async () => {
  const member = await signedInThenClosed();
  network.goOffline();
  const app = await startStore();
  await expect(request(app, '/me')).rejects.toMatchObject({ failure: { code: 'offline' } });
  expect(app.store.getState()).toMatchObject({
    session: { status: 'signedIn' },
    me: { user: { id: member.id } },
    connection: { online: false },
  });

  await member.grantCredits(7);
  network.goOnline();
  await reaches(app, { connection: { online: true, live: true }, me: { balance: 7 } });
});

test('a lost reply to a refresh signs nobody out', async () => {
  await signedInThenClosed();
  network.loseNextReply('POST /api/auth/refresh');
  const app = await startStore();

  await reaches(app, { session: { status: 'signedIn' }, connection: { live: true } });
  expect(refreshes()).toHaveLength(2);
});

test('a sign-in that the server has ended expires, and remembers whose it was', async () => {
  const member = await createMember();
  const app = await startStore({ as: member });
  await server.call('POST', '/api/auth/sign-out', { body: { refreshToken: savedRefreshToken() } });

  await reaches(app, { session: { status: 'expired', userId: member.id }, me: null });
  await waitFor(() => expect(keychain.items.size).toBe(0));
});

test('signing out revokes the token and leaves nothing of the member on the device', async () => {
  const member = await createMember();
  const app = await startStore({ as: member });
  const body = { refreshToken: savedRefreshToken() };
  await app.persistor.flush();
  expect(asyncStorage.dump()).toContain(member.id);
  expect(asyncStorage.dump()).not.toContain(body.refreshToken);

  await app.store.dispatch(signOut());
  await app.persistor.flush();

  expect(asyncStorage.dump() + JSON.stringify(app.store.getState())).not.toContain(member.id);
  expect(keychain.items.size).toBe(0);
  await expect(server.call('POST', '/api/auth/refresh', { body })).rejects.toThrow('401');
});

test('a keychain that can no longer be read does not prevent signing in afresh', async () => {
  const member = await signedInThenClosed();
  keychain.undecryptable = true;
  const app = await startStore();
  await app.store.dispatch(signOut());
  await app.close();

  const { store } = await startStore({ as: member });
  expect(store.getState().session).toEqual({ status: 'signedIn', userId: member.id });
});

test('a sign-out made offline ends the session once the app is online, even after a relaunch', async () => {
  const app = await startStore({ as: await createMember() });
  const body = { refreshToken: savedRefreshToken() };
  network.goOffline();
  await app.store.dispatch(signOut());
  expect(app.store.getState()).toMatchObject({ session: { status: 'signedOut' }, me: null });
  await app.close();

  await startStore();
  network.goOnline();
  await waitFor(() => expect(keychain.items.size).toBe(0));
  await expect(server.call('POST', '/api/auth/refresh', { body })).rejects.toThrow('401');
});
