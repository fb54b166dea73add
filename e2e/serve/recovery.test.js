// Point-in-time recovery, as docs/deployment.md describes it and with compose.yaml's settings.
import assert from 'node:assert/strict';
import { chownSync, copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { parse } from 'yaml';
import { postgresUser, runAsPostgres } from '../../scripts/services/postgres.mjs';
import { ok, refused } from '../../server/testing/client.js';
import { eventually, startDeployment } from './deployment.js';

const PROJECT = join(import.meta.dirname, '../..');
const compose = parse(readFileSync(join(PROJECT, 'compose.yaml'), 'utf8'), { merge: true });
const { command: postgresCommand, volumes } = compose.services.postgres;
const [source, mountedAt] = volumes.find((volume) => volume.includes('.sh')).split(':');

const BACKUP_DIR = mkdtempSync(join(tmpdir(), 'gift-dating-backups-'));
const script = join(BACKUP_DIR, 'script.sh');
copyFileSync(join(PROJECT, source), script);
const user = postgresUser();
if (user) chownSync(BACKUP_DIR, user.uid, user.gid);
process.env.BACKUP_DIR = BACKUP_DIR;

const postgresSettings = Object.fromEntries(
  postgresCommand.slice(1).map((option) => option.replace(mountedAt, script).slice(2).split('=')),
);
const deployment = await startDeployment({ postgresSettings });
const { postgres, signUp } = deployment;
after(() => deployment.remove().then(() => rmSync(BACKUP_DIR, { recursive: true })));

const backup = (...args) => runAsPostgres('bash', [script, ...args], { PGDATA: postgres.dataDir });

async function query(text, ...values) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows[0];
}

/** What `archive_timeout` does each minute. */
async function archiveLog() {
  const { name } = await query('select pg_walfile_name(pg_switch_wal()) as name');
  const isArchived = 'select from pg_stat_archiver where last_archived_wal >= $1';
  await eventually('the log is archived', () => query(isArchived, name));
}

async function loseDiskAndRestore(server, ...time) {
  await archiveLog();
  await server.stop();
  postgres.crash();
  assert.throws(() => backup('restore'), /is not empty/);
  rmSync(postgres.dataDir, { recursive: true });
  runAsPostgres('mkdir', [postgres.dataDir]);
  assert.throws(() => backup('restore', '2001-01-01 00:00 UTC'), /has no backup from before/);
  backup('restore', ...time);
  postgres.start();
  await eventually('recovery ends', () => query('select where not pg_is_in_recovery()'));
  await deployment.command(['admin', 'audit']);
  await server.start();
}

test('sales, blocks and deletions since the nightly backup survive the loss of the disk', async (t) => {
  const server = await deployment.startServer({ standIns: true });
  const [ada, bo, cy, di] = await Promise.all(Array.from({ length: 4 }, () => signUp(server)));
  backup('base', `--dbname=${postgres.url}`);

  await ok(ada.post('/purchases', await deployment.receiptFor(ada)));
  await ok(ada.post('/blocks', { targetId: bo.id }));
  await ok(cy.delete('/me'));
  async function assertNothingUndone() {
    assert.equal((await ok(ada.get('/me'))).balance, 30);
    await refused(bo.get(`/profiles/${ada.id}`), 404, 'not_found');
    assert.equal((await cy.get('/me')).status, 401);
    const { items } = await ok(ada.get('/discover'));
    assert.deepEqual(
      items.map(({ userId }) => userId),
      [di.id],
    );
    assert.ok((await fetch(server.url + items[0].photos[0].url)).ok);
  }

  await t.test('to the end of the log', async () => {
    await loseDiskAndRestore(server);
    await assertNothingUndone();
  });

  await t.test('to just before a mistake, after an earlier restore', async () => {
    await sleep(2);
    const beforeMistake = new Date().toISOString();
    await sleep(2);
    await query('delete from blocks');
    await loseDiskAndRestore(server, beforeMistake);
    await assertNothingUndone();
  });
});
