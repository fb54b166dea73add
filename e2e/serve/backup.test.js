// The move by dump of docs/deployment.md, from a running server to a new one.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { postgresProgram, startPostgres } from '../../scripts/services/postgres.mjs';
import { createClient, ok } from '../../server/testing/client.js';
import { SHORT_CLIP } from '../../server/testing/reviews.js';
import { startDeployment } from './deployment.js';

const deployment = await startDeployment();
const { command, folder, signUp, storage } = deployment;
const newPostgres = await startPostgres();
after(() => deployment.remove().then(newPostgres.remove));

const run = (program, ...args) => execFileSync(program, args, { cwd: folder, stdio: 'pipe' });
const runPostgres = (name, ...args) => run(postgresProgram(name), ...args);

function onDisk(name) {
  mkdirSync(join(folder, name));
  const noS3 = Object.fromEntries(Object.keys(storage.settings).map((setting) => [setting, '']));
  return { ...noS3, MEDIA_DIR: join(folder, name) };
}

/** Its owner is no superuser, as on a hosted database. */
function emptyDatabase() {
  const statements = ['create role app login', 'create database restored owner app'];
  runPostgres('psql', ...statements.flatMap((sql) => ['--command', sql]), newPostgres.url);
  return Object.assign(new URL('/restored', newPostgres.url), { username: 'app' }).href;
}

async function download(server, path) {
  const response = await fetch(server.url + path);
  assert.equal(response.status, 200, path);
  return Buffer.from(await response.arrayBuffer());
}

test('a backup of a running server carries on, on a new database and media folder', async () => {
  const oldSettings = onDisk('old');
  const old = await deployment.startServer({ env: oldSettings, standIns: true });
  await deployment.addCharity(oldSettings);
  const [ada, bo, cy] = [await signUp(old), await signUp(old), await signUp(old)];
  const purchase = await deployment.receiptFor(ada);
  await ok(ada.post('/purchases', purchase));
  const [{ id: charityId, logoUrl }] = (await ok(ada.get('/charities'))).items;
  const rose = ({ id }) => ({ recipientId: id, giftTypeId: 'rose', charityId, clientId: id });
  const { match } = await ok(
    bo.post(`/gifts/${(await ok(ada.post('/gifts', rose(bo)))).id}/accept`),
  );
  const say = async (member, body) =>
    (await member.connect()).emitWithAck('message:send', {
      matchId: match.id,
      clientId: body,
      body,
    });
  await say(ada, 'Before');
  const video = await ok(ada.upload('/me/video', SHORT_CLIP));
  const media = [ada.photo.url, bo.photo.thumbnailUrl, logoUrl, video.url];
  const stateOn = async (server, member) => ({
    files: await Promise.all(media.map((path) => download(server, path))),
    credits: await ok(member.get('/credits')),
    messages: await ok(member.get(`/matches/${match.id}/messages`)),
    nearby: (await ok(member.get('/discover'))).items.map(({ userId }) => userId),
    cities: await ok(member.get('/cities?q=Paris')),
  });
  const before = await stateOn(old, ada);
  assert.deepEqual(before.nearby, [cy.id]);

  runPostgres('pg_dump', '--format=custom', '--file=database.dump', deployment.postgres.url);
  run('tar', '-cf', 'media.tar', '--exclude=./drafts', '-C', oldSettings.MEDIA_DIR, '.');
  await old.stop();

  const env = { ...onDisk('new'), DATABASE_URL: emptyDatabase() };
  const options = ['--no-owner', '--no-privileges', '--single-transaction'];
  runPostgres('pg_restore', ...options, `--dbname=${env.DATABASE_URL}`, 'database.dump');
  runPostgres('psql', '--command=analyze', env.DATABASE_URL);
  run('tar', '-xf', 'media.tar', '-C', env.MEDIA_DIR);
  await command(['admin', 'audit'], env);
  const restored = await deployment.startServer({ env, standIns: true });

  const { refreshToken } = ada;
  const { accessToken } = await ok(restored.stranger.post('/auth/refresh', { refreshToken }));
  const adaAgain = createClient(restored.url, accessToken);
  assert.deepEqual(await stateOn(restored, adaAgain), before);
  assert.equal((await ok(adaAgain.post('/purchases', purchase))).balance, 20);
  await ok(adaAgain.post('/gifts', rose(cy)));
  assert.equal((await say(adaAgain, 'After')).seq, 2);
  await signUp(restored);
  await command(['admin', 'audit'], env);
});
