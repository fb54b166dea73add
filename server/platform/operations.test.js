import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { freePort } from '../../scripts/services/freePort.mjs';
import { NEEDS_POSTGRES } from '../testing/admin.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../testing/server.js';
import { HOUR } from './clock.js';
import { defaultConfig } from './config.js';
import { connectPostgres, poolOf } from './database/connect.js';
import { takeStartupLock } from './database/locks.js';
import { isUnavailable } from './errors.js';
import { createJobRunner } from './jobs.js';
import { createLog } from './log.js';

const METRICS_PORT = String(await freePort());
const LIMITS = {
  MEMBER_REQUESTS_PER_MINUTE: '12',
  UPLOADS_PER_HOUR: '3',
  ADDRESS_REQUESTS_PER_MINUTE: '30',
  ADDRESS_CODES_PER_HOUR: '8',
  MESSAGES_PER_MINUTE: '3',
};
const server = await startServer({
  env: { METRICS_PORT, MIN_FREE_DISK_MB: '0', ...LIMITS },
  log: createLog('silent'),
});
const { context, stranger } = server;
const [ada, bo] = [await server.member(), await server.member()];
const match = await server.match(ada, bo);

const connectionRefused = () =>
  Promise.reject(Object.assign(new Error('Refused'), { code: 'ECONNREFUSED' }));
const stopDatabase = (t) =>
  t.mock.method(server.db.getExecutor(), 'provideConnection', connectionRefused);

async function readMetrics() {
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  const samples = [...text.matchAll(/^gift_dating_(\S+) (\S+)$/gm)];
  return { text, value: (name) => Number(samples.find((sample) => sample[1] === name)?.[2]) };
}

test('metrics time routes by their pattern, and count sockets and waits', async () => {
  await ada.connect();
  await ok(ada.get(`/matches/${match.id}/messages`));
  await ok(bo.post('/reports', { targetId: ada.id, reason: 'spam' }));
  server.clock.advance(HOUR);

  const { text, value } = await readMetrics();
  const labels = 'method="GET",route="/api/matches/:id/messages",status="200"';
  assert.equal(value(`request_duration_seconds_count{${labels}}`), 1);
  assert.ok(!text.includes(match.id));
  assert.equal(value('sockets'), 1);
  assert.equal(value('queue_oldest_age_seconds{queue="reports"}'), 3600);
  assert.equal(value('queue_oldest_age_seconds{queue="videos"}'), 0);
  assert.equal(value('pool{state="max"}'), server.databaseUrl ? 10 : NaN);
  assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
  ada.disconnect();
});

test('metrics say when each job last succeeded, and outlast the database', async (t) => {
  const jobs = createJobRunner(context, [
    { name: 'works', everySeconds: 1, run: async () => {} },
    { name: 'fails', everySeconds: 1, run: connectionRefused },
  ]);
  const timer = t.mock.method(globalThis, 'setInterval', (tick) => void tick());
  jobs.start();
  timer.mock.restore();
  await jobs.stop();
  const { value } = await readMetrics();
  assert.ok(Date.now() / 1000 - value('job_last_success_timestamp_seconds{task="works"}') < 600);
  assert.equal(value('job_last_success_timestamp_seconds{task="fails"}'), 0);

  stopDatabase(t);
  const { text } = await readMetrics();
  assert.match(text, /^gift_dating_sockets \d/m);
  assert.doesNotMatch(text, /task="works"/);
});

test('retrying through a database outage never ends in a 429', async (t) => {
  const socket = await bo.connect();
  const message = { matchId: match.id, clientId: 'once', body: 'Hello' };
  const outage = stopDatabase(t);
  for (let tries = 0; tries < 40; tries++) {
    await refused(bo.get('/me'), 503, 'unavailable');
    await refused(stranger.post('/auth/email', { email: bo.email }), 503, 'unavailable');
    assert.equal((await socket.emitWithAck('message:send', message)).error.code, 'unavailable');
  }
  outage.mock.restore();
  await ok(bo.get('/me'));
  assert.equal((await socket.emitWithAck('message:send', message)).seq, 1);
  bo.disconnect();
});

test('nor does retrying while storage or mail is down', async (t) => {
  const ask = () => stranger.post('/auth/email', { email: 'new@example.com' });
  const outages = [
    t.mock.method(context.adapters.storage, 'put', connectionRefused),
    t.mock.method(server.inbox, 'sendSignInCode', connectionRefused),
  ];
  for (let tries = 0; tries < 13; tries++) {
    await refused(ada.upload('/me/photos', SMALL_PHOTO), 503, 'unavailable');
    await refused(ask(), 503, 'unavailable');
  }
  outages.forEach(({ mock }) => mock.restore());
  await ok(ada.upload('/me/photos', SMALL_PHOTO));
  await ok(ask());
});

test('a full disk shows in /ready', async () => {
  assert.deepEqual(await ok(stranger.get('/ready')), { status: 'ok' });
  context.config.MIN_FREE_DISK_MB = 1e12;
  assert.deepEqual(await ok(stranger.get('/ready')), {
    status: 'degraded',
    problems: ['disk_full'],
  });
});

test(
  'a slow statement and a held lock time out, but not at start-up',
  NEEDS_POSTGRES,
  async (t) => {
    const open = (settings) => {
      const db = connectPostgres(server.databaseUrl, context.log, {
        ...defaultConfig(),
        ...settings,
      });
      t.after(() => db.destroy());
      return db;
    };
    const hasty = open({ DATABASE_STATEMENT_TIMEOUT_SECONDS: 1, DATABASE_POOL_SIZE: 3 });
    const impatient = open({ DATABASE_LOCK_TIMEOUT_SECONDS: 1 });
    assert.equal(poolOf(hasty).options.max, 3);
    const timesOut = (code) => (error) => error.code === code && isUnavailable(error);
    const lockAda = sql`select from users where id = ${ada.id} for update`;

    await server.db.transaction().execute(async (holder) => {
      await lockAda.execute(holder);
      await Promise.all([
        assert.rejects(sql`select pg_sleep(60)`.execute(hasty), timesOut('57014')),
        assert.rejects(lockAda.execute(impatient), timesOut('55P03')),
        hasty.transaction().execute(async (trx) => {
          await takeStartupLock(trx, 'test');
          await sql`select pg_sleep(1.2)`.execute(trx);
        }),
      ]);
    });
  },
);
