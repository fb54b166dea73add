import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import pg from 'pg';
import { freePort } from '../../scripts/services/freePort.mjs';
import { s3Storage } from '../../server/adapters/storage/s3.js';
import { createClient, ok, refused } from '../../server/testing/client.js';
import { startFcm } from '../../server/testing/fcm.js';
import { SMALL_PHOTO } from '../../server/testing/server.js';
import { EVENTS_MISSED } from '../../src/common/rules/index.js';
import { eventually, startDeployment } from './deployment.js';

const deployment = await startDeployment();
after(deployment.remove);
const { command, mail, postgres, redis, signIn, signUp, storage } = deployment;
const fcm = await startFcm();

// Both start at once on an empty database. The first is the real command, unchanged.
const env = { REPORTS_PER_DAY: '2', TEST_FCM_URL: fcm.baseUrl };
const [one, two] = await Promise.all([
  deployment.startServer({ env }),
  deployment.startServer({ env, standIns: true }),
]);

const via = (server, { accessToken }) => createClient(server.url, accessToken);
const say = (socket, matchId, body) =>
  socket.timeout(30_000).emitWithAck('message:send', { matchId, clientId: randomUUID(), body });
const untilStatus = (status) =>
  Promise.all(
    [one, two].map(({ stranger }) =>
      eventually(status, async () => (await stranger.get('/ready')).body.status === status),
    ),
  );

/** A match whose members are connected to different processes. */
async function chatAcrossProcesses() {
  const [ada, bo] = [await signUp(one), await signUp(two)];
  await ok(ada.post('/swipes', { targetId: bo.id, action: 'like' }));
  const { match } = await ok(bo.post('/swipes', { targetId: ada.id, action: 'like' }));
  return { ada, bo, id: match.id, adas: await ada.connect(), bos: await bo.connect() };
}

test('the main journey, with the two members on different processes', async () => {
  await deployment.addCharity();
  const [ada, bo] = [await signUp(two), await signUp(one)];
  const [adas, bos] = [await ada.connect(), await bo.connect()];
  const { items: cards } = await ok(ada.get('/discover'));
  assert.deepEqual(
    cards.map(({ userId }) => userId),
    [bo.id],
  );
  const photo = await fetch(two.url + cards[0].photos[0].url, { headers: { range: 'bytes=0-1' } });
  assert.deepEqual([photo.status, ...new Uint8Array(await photo.arrayBuffer())], [206, 0xff, 0xd8]);

  const purchase = await deployment.receiptFor(ada);
  await refused(via(one, ada).post('/purchases', purchase), 503, 'not_configured');
  assert.equal((await ok(ada.post('/purchases', purchase))).balance, 30);
  const [{ id: charityId }] = (await ok(ada.get('/charities'))).items;
  const order = { recipientId: bo.id, giftTypeId: 'rose', charityId, clientId: 'first' };
  const gift = await ok(ada.post('/gifts', order));
  assert.equal((await bos.next('gift:received')).id, gift.id);
  const { match } = await ok(bo.post(`/gifts/${gift.id}/accept`));
  assert.equal((await adas.next('match:new')).id, match.id);

  await say(adas, match.id, 'Hello');
  assert.equal((await bos.next('message:new')).body, 'Hello');
  await bos.emitWithAck('message:read', { matchId: match.id });
  assert.equal((await adas.next('message:read')).readerId, bo.id);
  assert.equal((await ok(via(one, ada).get('/me'))).balance, 20);
});

test("a message reaches the sender's device on another process, and not its own", async () => {
  const { ada, id, adas, bos } = await chatAcrossProcesses();
  const laptop = await via(two, ada).connect();
  await say(adas, id, 'Hello');
  assert.equal((await laptop.next('message:new')).body, 'Hello');
  laptop.close();
  await say(bos, id, 'Hello yourself');
  assert.equal((await adas.next('message:new')).body, 'Hello yourself');
});

test('nothing of the demo exists, and the demo refuses this database', async () => {
  const member = await signIn(one);
  const posted = ['clock', 'sign-in', 'credits', 'receipts', 'refunds', 'moderators'];
  for (const name of posted) await refused(member.post(`/demo/${name}`, {}), 404, 'not_found');
  for (const path of [`/demo/inbox?email=${member.email}`, '/demo/policies/terms']) {
    await refused(
      member.request('GET', path, undefined, { accept: 'text/html' }),
      404,
      'not_found',
    );
  }
  assert.equal((await ok(member.get('/config'))).demo, false);
  const demo = ['demo', '--port', '0', '--data', ':memory:', '--database-url', postgres.url];
  await assert.rejects(command(demo), { code: 1, stderr: /Another server process/ });
});

test('a further process is refused without Redis, or with one it cannot reach', async () => {
  const serve = (REDIS_URL) => command(['serve'], { PORT: '0', REDIS_URL });
  await assert.rejects(serve(''), { code: 1, stderr: /Another server process.*REDIS_URL/ });
  await assert.rejects(serve(`redis://127.0.0.1:${await freePort()}`), {
    code: 1,
    stderr: /^Cannot connect to Redis/,
  });
});

test('a message is pushed unless it was read, on whichever process', async () => {
  const [here, away] = [await chatAcrossProcesses(), await chatAcrossProcesses()];
  await ok(here.ada.put('/me/device', { token: 'here', platform: 'ios' }));
  await ok(away.ada.put('/me/device', { token: 'away', platform: 'ios' }));
  await say(here.bos, here.id, 'Are you there?');
  await here.adas.emitWithAck('message:read', { matchId: here.id });
  await say(away.bos, away.id, 'Are you there?');
  const pushes = () => fcm.accepted.filter(({ data }) => data.kind === 'message');
  await eventually('a push is sent', () => pushes().length > 0);
  assert.deepEqual(
    pushes().map(({ token }) => token),
    ['away'],
  );
});

test('a limit is counted across processes', async () => {
  const { ada, bo } = await chatAcrossProcesses();
  const report = (server) => via(server, ada).post('/reports', { targetId: bo.id, reason: 'spam' });
  await ok(report(one));
  await ok(report(two));
  await refused(report(one), 429, 'rate_limited');
});

for (const [fault, recovery] of [
  ['crash', 'start'],
  ['freeze', 'thaw'],
]) {
  test(`through a ${fault} of Redis chat and blocks work, and apps then refetch`, async () => {
    const { ada, bo, id, adas, bos } = await chatAcrossProcesses();
    const [moderator, target] = [await signIn(one), await signUp(two)];
    await command(['admin', 'moderators', 'grant', moderator.email]);
    const [bosOnOne, targets] = [await via(one, bo).connect(), await target.connect()];
    await redis[fault]();
    try {
      assert.equal((await say(adas, id, 'While away')).seq, 1);
      assert.equal((await bosOnOne.next('message:new')).body, 'While away');
      await untilStatus('degraded');
      const report = () => ada.post('/reports', { targetId: bo.id, reason: 'spam' });
      await ok(report());
      await ok(report());
      await refused(report(), 429, 'rate_limited');
      await ok(moderator.post(`/moderation/users/${target.id}/block`, { reason: 'Spam' }));
      await eventually('the blocked member is cut off', () => targets.disconnected);
      bos.unheard = [];
    } finally {
      await redis[recovery]();
    }
    await bos.next(EVENTS_MISSED);
    await untilStatus('ok');
    await say(adas, id, 'Back');
    await eventually('it arrives', () =>
      bos.unheard.some(({ payload }) => payload?.body === 'Back'),
    );
  });
}

test("an operator's deletion ends the member's sockets, and reaches their match", async () => {
  const { ada, adas, bos } = await chatAcrossProcesses();
  const sockets = [adas, await via(two, ada).connect()];
  await command(['admin', 'members', 'delete', ada.email, '--reason', 'Asked', '--yes'], {
    REDIS_URL: '',
  });
  await eventually('both are cut off', () => sockets.every(({ disconnected }) => disconnected));
  await bos.next(EVENTS_MISSED);
});

test('without the database, requests and events are "unavailable", and then work again', async () => {
  const { ada, id, adas, bos } = await chatAcrossProcesses();
  postgres.crash();
  try {
    await refused(ada.get('/me'), 503, 'unavailable');
    await refused(ada.get('/ready'), 503, 'unavailable');
    await ok(ada.get('/health'));
    assert.equal((await say(adas, id, 'Anyone?')).error.code, 'unavailable');
    await assert.rejects(ada.connect(), ({ data }) => data.code === 'unavailable');
  } finally {
    postgres.start();
  }
  await bos.next(EVENTS_MISSED);
  await untilStatus('ok');
  await say(adas, id, 'There you are');
  assert.equal((await bos.next('message:new')).body, 'There you are');
});

test('without storage or mail, only what needs them is "unavailable"', async () => {
  const { ada, id, adas } = await chatAcrossProcesses();
  await Promise.all([storage.crash(), mail.crash()]);
  try {
    await refused(ada.upload('/me/photos', SMALL_PHOTO), 503, 'unavailable');
    await refused(ada.get(ada.photo.url.replace('/api', '')), 503, 'unavailable');
    await refused(ada.post('/auth/email', { email: ada.email }), 503, 'unavailable');
    assert.equal((await say(adas, id, 'Still here')).seq, 1);
  } finally {
    await Promise.all([storage.start(), mail.start()]);
  }
  await signUp(one);
});

test('S3 streams a large file, serves ranges, and gives up on silence', async () => {
  const { S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = storage.settings;
  const open = (changes) =>
    s3Storage({
      endpoint: S3_ENDPOINT,
      bucket: 'media',
      region: 'us-east-1',
      accessKeyId: S3_ACCESS_KEY_ID,
      secretAccessKey: S3_SECRET_ACCESS_KEY,
      ...changes,
    });
  const [s3, key, path] = [open(), 'videos/large.mp4', join(deployment.folder, 'large')];
  const digest = (contents) => createHash('sha256').update(contents).digest('hex');
  writeFileSync(path, randomBytes(30_000_000));
  await s3.putFile(key, path);
  assert.equal(await s3.size(key), 30_000_000);
  assert.equal(digest(await buffer(await s3.read(key))), digest(readFileSync(path)));
  const range = await buffer(await s3.read(key, { start: 20_000_000, end: 20_000_009 }));
  assert.deepEqual(range, readFileSync(path).subarray(20_000_000, 20_000_010));
  await assert.rejects(open({ secretAccessKey: 'wrong' }).size(key), /403/);

  storage.freeze();
  await assert.rejects(open({ timeoutMs: 200 }).size(key), /in time/).finally(storage.thaw);
  await s3.remove(key);
  await s3.remove(key);
  assert.equal(await s3.size(key), null);
});

test('a stopping process answers the requests and messages under way', async () => {
  const { ada, bo, id, adas } = await chatAcrossProcesses();
  const holder = new pg.Client(postgres.url);
  await holder.connect();
  await holder.query('begin; lock table matches');
  const [listing, sending] = [ada.get('/matches'), say(adas, id, 'Last words')];
  const waiting = "select from pg_locks where not granted and relation = 'matches'::regclass";
  await eventually('both wait', async () => (await holder.query(waiting)).rowCount >= 2);

  const [exited, closed] = [one.stop('SIGTERM'), once(adas, 'disconnect')];
  await eventually('it is stopping', () => one.log.includes('Stopping'));
  await holder.end();
  assert.equal((await ok(listing)).items.length, 1);
  assert.equal((await sending).seq, 1);
  assert.equal((await closed)[0], 'transport close');
  assert.equal(await exited, 0);
  assert.equal((await ok(bo.get(`/matches/${id}/messages`))).items[0].body, 'Last words');
});

test('the logs of all the above are JSON, and hold no address, token or message', () => {
  const log = one.log + two.log;
  const lines = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ req, status }) => req?.route === '/api/gifts' && status === 200));
  assert.doesNotMatch(log, /@example\.com|eyJ|signature=|Anyone\?|Last words|p@ss|p%40ss/);
});
