import assert from 'node:assert/strict';
import { test } from 'node:test';
import { once } from 'node:events';
import { REFRESH_COOKIE_HEADER } from '../../../src/common/rules/index.js';
import { DAY, MINUTE } from '../../platform/clock.js';
import { createClient } from '../../testing/client.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const { stranger, clock } = server;
const refresh = ({ refreshToken }) => stranger.post('/auth/refresh', { refreshToken });
const me = ({ accessToken }) => createClient(server.url, accessToken).get('/me');

test('a missing, made-up or altered token is refused, on the socket too', async () => {
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const spliced = [...ada.accessToken.split('.').slice(0, 2), ben.accessToken.split('.')[2]].join(
    '.',
  );
  for (const accessToken of [undefined, 'nonsense', spliced]) {
    await refused(me({ accessToken }), 401, 'unauthorized');
    await assert.rejects(
      createClient(server.url, accessToken).connect(),
      (error) => error.data.code === 'unauthorized',
    );
  }
});

test('an access token lasts 15 minutes of real time, and takes its socket with it', async () => {
  const ada = await server.signIn();
  clock.advance(30 * DAY);
  clock.advanceReal(15 * MINUTE - 4000);
  await ok(me(ada));
  const [reason] = await once(await ada.connect(), 'disconnect');
  assert.equal(reason, 'io server disconnect');
  clock.advanceReal(1000);
  await refused(me(ada), 401, 'unauthorized');
  await ok(me(await ok(refresh(ada))));
});

test('a refresh token works again until its successor is used', async () => {
  const ada = await server.signIn();
  await ok(refresh(ada));
  const retried = await ok(refresh(ada));
  await ok(me(await ok(refresh(retried))));
});

test('a token that is replayed again and again adds no rows, and is then limited', async () => {
  const ada = await server.signIn();
  for (let i = 0; i < 120; i++) await ok(refresh(ada));
  await refused(refresh(ada), 429, 'rate_limited');
  const rows = await server.db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('hash')
    .where('userId', '=', ada.id)
    .execute();
  assert.equal(rows.length, 2);
  await ok(refresh(await server.signIn(ada.email)));
});

test("reuse after its successor was used ends that device's chain and no other", async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  const newest = await ok(refresh(await ok(refresh(phone))));
  await refused(refresh(phone), 401, 'unauthorized');
  await refused(refresh(newest), 401, 'unauthorized');
  await refused(me(newest), 401, 'unauthorized');
  await ok(me(await ok(refresh(laptop))));
});

test('of two devices that trade one token, the second to go on ends the session', async () => {
  const phone = await server.signIn();
  const [thief, owner] = [await ok(refresh(phone)), await ok(refresh(phone))];
  const newest = await ok(refresh(thief));
  await refused(refresh(owner), 401, 'unauthorized');
  await refused(me(newest), 401, 'unauthorized');
});

test('refresh tokens are stored hashed and last 90 days', async () => {
  const ada = await server.signIn();
  const stored = await server.db.selectFrom('refreshTokens').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(ada.refreshToken.split('.')[0]));
  clock.advanceReal(89 * DAY);
  await server.runJobs();
  const renewed = await ok(refresh(ada));
  clock.advanceReal(90 * DAY);
  await refused(refresh(renewed), 401, 'unauthorized');
});

test("signing out ends that device's tokens and socket at once", async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];
  const dropped = once(phoneSocket, 'disconnect');
  await ok(stranger.post('/auth/sign-out', { refreshToken: phone.refreshToken }));
  await dropped;
  await refused(me(phone), 401, 'unauthorized');
  await refused(refresh(phone), 401, 'unauthorized');
  await ok(me(laptop));
  assert.ok(laptopSocket.connected);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const email = 'browser@example.com';
  const asBrowser = { [REFRESH_COOKIE_HEADER]: '1' };
  await ok(stranger.post('/auth/email', { email }));
  const code = server.inbox.latestCode(email);
  const { body, headers } = await stranger.post('/auth/email/verify', { email, code }, asBrowser);
  assert.equal(body.refreshToken, undefined);
  assert.match(headers.get('set-cookie'), /Path=\/api\/auth; HttpOnly; SameSite=Strict/);

  const cookie = headers.get('set-cookie').split(';')[0];
  await refused(stranger.post('/auth/refresh', {}, { cookie }), 401, 'unauthorized');
  await ok(me(await ok(stranger.post('/auth/refresh', {}, { cookie, ...asBrowser }))));
  const signedOut = await stranger.post('/auth/sign-out', {}, { cookie, ...asBrowser });
  assert.match(signedOut.headers.get('set-cookie'), /^refresh_token=;/);
});

test('activity is written at most every five minutes', async () => {
  const ada = await server.signIn();
  const start = +clock.now();
  async function activeAfter(wait) {
    clock.advance(wait);
    await ok(me(ada));
    const row = await server.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', ada.id)
      .executeTakeFirst();
    return +row.lastActiveAt - start;
  }
  assert.equal(await activeAfter(4 * MINUTE), 0);
  assert.equal(await activeAfter(MINUTE), 5 * MINUTE);
});
