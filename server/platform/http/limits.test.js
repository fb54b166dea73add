import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { REFETCH_SPREAD } from '../../../src/common/rules/index.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { MINUTE } from '../clock.js';

const server = await startServer({
  env: { MEMBER_REQUESTS_PER_MINUTE: '10', ADDRESS_REQUESTS_PER_MINUTE: '20' },
});
const [ada, ben, cat] = [await server.signIn(), await server.signIn(), await server.signIn()];

test('a body, packet or page past its limit is refused', async () => {
  const bio = 'x'.repeat(64 * 1024);
  assert.match(
    (await refused(ada.patch('/me/profile', { bio }), 413, 'too_large')).message,
    /64 KB/,
  );
  assert.match(
    (await refused(ada.get('/matches?limit=101'), 422, 'invalid')).message,
    /limit.*100/,
  );
  const socket = await ada.connect();
  socket.emit('message:send', { body: bio });
  await once(socket, 'disconnect');
});

test('bad JSON, ids, cursors and addresses get errors in the usual shape', async () => {
  const response = await fetch(`${server.url}/api/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  assert.deepEqual([response.status, (await response.json()).code], [400, 'bad_request']);
  await refused(ada.get('/matches/nonsense'), 404, 'not_found');
  await refused(ada.get('/matches?cursor=nonsense'), 422, 'invalid');
  await refused(ada.get('/nowhere'), 404, 'not_found');
  await refused(server.stranger.get('/demo/inbox?email=a@example.com'), 404, 'not_found');
});

test('the fixed lists take a limit and a cursor like any other', async () => {
  const dan = await server.signIn();
  for (const path of ['/causes?', '/gift-types?', '/credit-packs?', '/cities?q=paris&']) {
    const first = await ok(dan.get(`${path}limit=2`));
    const rest = await ok(dan.get(`${path}limit=100&cursor=${first.nextCursor}`));
    assert.deepEqual([first.items.length, rest.nextCursor], [2, null], path);
    assert.ok(rest.items.length && !rest.items.some(({ id }) => id === first.items[1].id), path);
  }
});

test('a member can hold 50 sockets, and another once one has closed', async (t) => {
  t.after(() => cat.disconnect());
  const sockets = [];
  while (sockets.length < 50) sockets.push(await cat.connect());
  await assert.rejects(cat.connect(), ({ data }) => /50 open/.test(data.message));
  (await ada.connect()).close();
  sockets[0].emit('message:send', 'x'.repeat(65 * 1024));
  await once(sockets[0], 'disconnect');
  await cat.connect();
});

test('requests are counted for each member', async () => {
  for (let i = 0; i < 10; i++) await ok(ben.get('/me'));
  const answer = await ben.get('/me');
  assert.match((await refused(answer, 429, 'rate_limited')).message, /10 requests a minute/);
  assert.ok(Number(answer.headers.get('retry-after')) > 0);
  await ok(cat.get('/me'));
});

test('the addresses of one IPv6 network count as one', async () => {
  const from = async (remoteAddress) =>
    (await server.app.http.inject({ url: '/api/config', remoteAddress })).statusCode;
  for (let host = 1; host <= 20; host += 1) assert.equal(await from(`2001:db8:0:1::${host}`), 200);
  assert.deepEqual([await from('2001:db8:0:1:ffff::'), await from('2001:db8:0:2::1')], [429, 200]);
});

test('before sign-in they are counted by address, but refresh and members go on', async () => {
  await Promise.all(Array.from({ length: 20 }, () => server.stranger.get('/config')));
  await refused(server.stranger.get('/config'), 429, 'rate_limited');
  await ok(server.stranger.post('/auth/refresh', { refreshToken: cat.refreshToken }));
  await ok(cat.get('/me'));
});

test('a server that has just started asks a crowd to spread its refetch, and later does not', async (t) => {
  t.after(() => [ada, ben].forEach((member) => member.disconnect()));
  const crowd = await Promise.all(Array.from({ length: 50 }, () => ada.connect()));
  assert.ok((await (await ben.connect()).next(REFETCH_SPREAD)).withinMs >= 1000);

  server.clock.advanceReal(3 * MINUTE);
  const later = await ben.connect();
  await later.emitWithAck('message:read', {});
  assert.deepEqual([later.unheard, crowd.every(({ connected }) => connected)], [[], true]);
});
