import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { REFRESH_COOKIE_HEADER } from '../../../src/common/rules/index.js';
import { ok, refused, startServer } from '../../testing/server.js';

const PUBLIC_URL = 'https://dating.example';
const env = { ADDRESS_REQUESTS_PER_MINUTE: '8', MIN_FREE_DISK_MB: '0' };
const direct = await startServer({ env });
const proxied = await startServer({ env: { ...env, PUBLIC_URL, TRUST_PROXY: 'loopback' } });
const ada = await proxied.member();

test('every answer has the security headers, and of the API only media may be cached', async () => {
  for (const { headers } of [
    await ada.get('/me'),
    await ada.get('/nowhere'),
    await proxied.stranger.get('/me'),
  ]) {
    assert.match(
      headers.get('content-security-policy'),
      /default-src 'self';.*frame-ancestors 'none'/,
    );
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.match(headers.get('strict-transport-security'), /max-age=\d+/);
  }
  const photo = await fetch(proxied.url + ada.profile.photos[0].url, { method: 'HEAD' });
  assert.match(photo.headers.get('cache-control'), /^private, max-age=\d+$/);
});

test('the app’s hashed files are cached for good, and its page is checked each time', async () => {
  const page = await fetch(`${proxied.url}/matches`, { headers: { accept: 'text/html' } });
  assert.equal(page.status, 200, 'Run `npm run build` first');
  assert.equal(page.headers.get('cache-control'), 'no-cache');
  const [script] = /\/assets\/[^"]+\.js/.exec(await page.text());
  const { headers } = await fetch(proxied.url + script, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br' },
  });
  assert.equal(headers.get('cache-control'), 'max-age=31536000, immutable');
  assert.equal(headers.get('content-encoding'), 'br');
  const missing = await fetch(`${proxied.url}/assets/gone.js`);
  assert.deepEqual([missing.status, missing.headers.get('cache-control')], [404, 'no-store']);
});

test('large JSON is compressed as the caller allows, and photos are left alone', async () => {
  const read = (encoding) =>
    ada.request('GET', '/openapi.json', undefined, { 'accept-encoding': encoding });
  const plain = await read('identity');
  assert.equal(plain.headers.get('content-encoding'), null);
  for (const encoding of ['gzip', 'br']) {
    const { headers, body } = await read(encoding);
    assert.equal(headers.get('content-encoding'), encoding);
    assert.deepEqual(body, plain.body);
  }
  const photo = await fetch(proxied.url + ada.profile.photos[0].url);
  assert.equal(photo.headers.get('content-encoding'), null);
});

test('over plain http, nothing asks the browser for https', async () => {
  const { headers, body } = await direct.stranger.get('/ready');
  assert.deepEqual(body, { status: 'ok' });
  assert.equal(headers.get('strict-transport-security'), null);
  assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure-requests/);
});

test("another site's page can neither read answers nor open a socket", async () => {
  const origin = 'https://elsewhere.example';
  const { headers } = await ada.request('GET', '/me', undefined, { origin });
  assert.equal(headers.get('access-control-allow-origin'), null);

  const connects = (from) =>
    new Promise((resolve) => {
      const socket = io(proxied.url, {
        transports: ['websocket'],
        auth: { token: ada.accessToken },
        extraHeaders: { origin: from },
        forceNew: true,
      });
      const settle = (outcome) => () => (socket.close(), resolve(outcome));
      socket.on('connect', settle(true)).on('connect_error', settle(false));
    });
  const origins = [PUBLIC_URL, proxied.url, origin, 'null'];
  assert.deepEqual(await Promise.all(origins.map(connects)), [true, true, false, false]);
});

test('forwarded headers count only from a trusted proxy', async () => {
  const from = ({ stranger }, address) =>
    stranger.request('GET', '/config', undefined, { 'x-forwarded-for': address });
  for (let caller = 1; caller <= 8; caller++) {
    await ok(from(direct, `203.0.113.${caller}`));
    await ok(from(proxied, `203.0.113.${caller}, 203.0.113.200`));
  }
  await refused(from(direct, '203.0.113.9'), 429, 'rate_limited');
  await refused(from(proxied, '203.0.113.9, 203.0.113.200'), 429, 'rate_limited');
  await ok(from(proxied, '203.0.113.9'));

  const forwarded = { [REFRESH_COOKIE_HEADER]: '1', 'x-forwarded-proto': 'https' };
  const { headers } = await proxied.stranger.post('/auth/sign-out', {}, forwarded);
  assert.match(headers.get('set-cookie'), /; Secure/);
});

test(
  'a caller that stalls is dropped, but not one that waits for slow work',
  { timeout: 60_000 },
  async (t) => {
    const { server } = proxied.app.http;
    assert.ok(server.timeout > 0);
    server.timeout = 500;
    t.mock.method(proxied.inbox, 'sendSignInCode', () => sleep(1500));
    const body = JSON.stringify({ email: 'slow@example.com' });
    async function send(part) {
      const socket = connect(server.address().port, '127.0.0.1');
      await once(socket, 'connect');
      const head = `POST /api/auth/email HTTP/1.1\r\nhost: a\r\nconnection: close\r\nx-forwarded-for: 203.0.113.50\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
      socket.write(`${head}\r\n\r\n${part}`);
      return text(socket);
    }
    assert.equal(await send(body.slice(0, 5)), '');
    assert.match(await send(body), /^HTTP\/1.1 202/);
  },
);

test('an oversized address is refused by name, on a connection that says it is closing', async () => {
  const answer = await ada.get(`/cities?q=${'a'.repeat(20_000)}`);
  assert.match((await refused(answer, 431, 'too_large')).message, /16 KB/);
  assert.equal(answer.headers.get('connection'), 'close');
});

test('an infinite number in an address is refused', async () => {
  for (const limit of ['Infinity', '-Infinity', '1e999']) {
    await refused(ada.get(`/discover?limit=${limit}`), 422, 'invalid');
  }
});

test('a connection that has sent nothing does not hold up a shutdown', async () => {
  const { app, url, stranger } = direct;
  const silent = connect(new URL(url).port, '127.0.0.1');
  await once(silent, 'connect');
  await stranger.get('/health');
  const closed = once(silent, 'close', { signal: AbortSignal.timeout(20_000) });
  await Promise.all([app.http.close(), closed.finally(() => silent.destroy())]);
});
