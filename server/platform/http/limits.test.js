import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { ok, refused, startServer } from '../../testing/server.js';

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

test('requests are counted for each member', async () => {
  for (let i = 0; i < 10; i++) await ok(ben.get('/me'));
  const answer = await ben.get('/me');
  assert.match((await refused(answer, 429, 'rate_limited')).message, /10 requests a minute/);
  assert.ok(Number(answer.headers.get('retry-after')) > 0);
  await ok(cat.get('/me'));
});

test('before sign-in they are counted by address, but refresh and members go on', async () => {
  await Promise.all(Array.from({ length: 20 }, () => server.stranger.get('/config')));
  await refused(server.stranger.get('/config'), 429, 'rate_limited');
  await ok(server.stranger.post('/auth/refresh', { refreshToken: cat.refreshToken }));
  await ok(cat.get('/me'));
});
