import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { prepareDatabase } from '../app.js';
import { createClient } from '../testing/client.js';
import { PROFILE, SMALL_PHOTO, ok } from '../testing/server.js';
import { demoGuard } from './guard.js';
import { startDemo } from './startDemo.js';

const data = await mkdtemp(join(tmpdir(), 'gift-dating-demo-'));
const start = (options) =>
  startDemo({ port: 0, host: '127.0.0.1', data, empty: false, ...options }, { LOG_LEVEL: 'error' });
let demo = await start();
const url = () => `http://127.0.0.1:${demo.port}`;
const client = (token) => createClient(url(), token);
after(async () => {
  await demo.close();
  await rm(data, { recursive: true });
});

async function signUp(email, place) {
  await ok(client().post('/auth/email', { email }));
  const { code } = await ok(client().get(`/demo/inbox?email=${email.toUpperCase()}`));
  const member = client(
    (await ok(client().post('/auth/email/verify', { email, code }))).accessToken,
  );
  const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
  await ok(member.put('/me/profile', { ...PROFILE, ...place, photoPaths: [path] }));
  return member;
}

const enter = async (as) => client((await ok(client().post('/demo/sign-in', { as }))).accessToken);

test('someone who signs up anywhere finds sample members, with photos, nearby', async () => {
  for (const [lat, lng] of [
    [-36.85, 174.76],
    [-16.8, 179.99],
    [78.22, 15.63],
  ]) {
    const member = await signUp(`at${lng}@example.com`, { lat, lng });
    const { items } = await ok(member.get('/discover'));
    assert.equal(items.length, 20);
    assert.equal(
      (await fetch(url() + items[0].photos[0].url)).headers.get('content-type'),
      'image/jpeg',
    );
  }
});

test('the demo opens with three months of payouts, and POST /demo/payouts pays the rest', async () => {
  const impact = () => ok(client().get('/impact'));
  const { charities, payouts, perCredit } = await impact();
  assert.deepEqual(perCredit, { amount: 5, currency: 'EUR' });
  assert.equal(new Set(payouts.flatMap(({ months }) => months)).size, 3);
  assert.ok(charities.some(({ owed }) => owed > 0));

  const paid = (await ok(client().post('/demo/payouts'))).payouts;
  assert.equal(paid.length, charities.filter(({ owed }) => owed).length);
  assert.ok((await impact()).charities.every(({ owed }) => owed === 0));
  assert.deepEqual(await ok(client().post('/demo/payouts')), { payouts: [] });
});

test('the sample member has credits, gifts and a chat waiting, also after the gifts ran out', async () => {
  const maya = await enter('member');
  assert.equal((await ok(maya.get('/me'))).balance, 30);
  assert.equal((await ok(maya.get('/charities'))).items.length, 24);
  assert.deepEqual(await ok(maya.get('/me/badges')), {
    giftsWaiting: 3,
    unreadChats: 1,
    newMatches: 1,
  });
  const sent = (await ok(maya.get('/gifts?box=sent'))).items;
  assert.deepEqual(
    sent.map(({ status }) => status),
    ['sent', 'accepted', 'declined'],
  );
  const shares = (await ok(maya.get('/me/charities'))).items;
  assert.equal(
    shares.reduce((sum, { credits }) => sum + credits, 0),
    25,
  );

  await ok(client().post('/demo/clock', { advanceSeconds: 7 * 86400 }));
  assert.equal((await ok(maya.get('/me/badges'))).giftsWaiting, 0);
  await enter('member');
  assert.deepEqual(await ok(maya.get('/me/badges')), {
    giftsWaiting: 3,
    unreadChats: 1,
    newMatches: 1,
  });
});

test('a request under a foreign host name cannot reach the demo routes', async () => {
  const request = get(`${url()}/demo/inbox?email=a`, { headers: { host: 'elsewhere.example' } });
  const response = await new Promise((resolve) => request.once('response', resolve));
  assert.equal(response.resume().statusCode, 403);
});

test('a taken data folder, and a database made for something else, are clear errors', async () => {
  await assert.rejects(start(), /another demo is using it/);
  await assert.rejects(prepareDatabase(demo.app.context.db, 'production'), /marked as "demo"/);
});

test('data, sign-ins and the moved clock survive a restart, and a taken port is a clear error', async () => {
  const { accessToken } = await signUp('stays@example.com');
  await ok(client(accessToken).post('/demo/credits', { amount: 3 }));
  const { now } = await ok(client().post('/demo/clock', { advanceSeconds: 86400 }));
  await demo.close();

  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  await assert.rejects(start({ port: squatter.address().port }), /Port \d+ is taken/);
  squatter.close();

  demo = await start();
  assert.equal((await ok(client(accessToken).get('/me'))).balance, 3);
  assert.ok((await ok(client().post('/demo/clock', { advanceSeconds: 0 }))).now >= now);
});

test('with a key, the demo routes need it', async () => {
  const api = Fastify()
    .addHook('onRequest', demoGuard('sesame'))
    .get('/', async () => 'open');
  const status = async (headers) => (await api.inject({ url: '/', headers })).statusCode;
  assert.deepEqual(
    [
      await status({}),
      await status({ 'x-demo-key': 'wrong' }),
      await status({ 'x-demo-key': 'sesame' }),
    ],
    [403, 403, 200],
  );
});
