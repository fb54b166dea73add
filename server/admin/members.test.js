import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { DAY } from '../platform/clock.js';
import { NEEDS_POSTGRES, adminOf, runAdmin } from '../testing/admin.js';
import { POSTGRES_URL } from '../testing/database.js';
import { reviewing } from '../testing/reviews.js';
import { ok, refused, startServer } from '../testing/server.js';

const APP_SECRET = randomUUID();
const server = await startServer({ env: { APP_SECRET } });
const { blockAccount, decide, moderator, report } = await reviewing(server);
const admin = await adminOf(server);

async function assertFails(outcome, message) {
  const { code, stderr } = await outcome;
  assert.equal(code, 1);
  assert.match(stderr, message);
}

test('the moderator role is granted and revoked at once', NEEDS_POSTGRES, async () => {
  const ada = await server.signIn();
  await admin('moderators', 'grant', ` ${ada.email.toUpperCase()} `);
  await ok(ada.get('/moderation/counts'));
  assert.ok((await admin('moderators', 'list')).stdout.includes(ada.email));
  await admin('moderators', 'revoke', ada.id);
  await refused(ada.get('/moderation/counts'), 403, 'forbidden');
});

test('an unknown or shared address changes nothing, and says why', NEEDS_POSTGRES, async () => {
  await assertFails(admin('moderators', 'grant', 'nobody@example.com'), /No account has/);
  const [ada, twin] = [await server.signIn(), await server.signIn()];
  await server.db
    .updateTable('users')
    .set({ email: ada.email })
    .where('id', '=', twin.id)
    .execute();
  await assertFails(admin('moderators', 'grant', ada.email), new RegExp(`Several[^]*${twin.id}`));
  await refused(ada.get('/moderation/counts'), 403, 'forbidden');
});

test('lifting a block brings the profile back, but not old tokens', NEEDS_POSTGRES, async () => {
  const [ben, viewer] = [await server.member(), await server.member()];
  await ok(blockAccount(ben));
  await admin('members', 'unblock', ben.email, '--reason', 'Appeal');
  assert.equal((await server.signIn(ben.email)).id, ben.id);
  assert.ok((await ok(viewer.get('/discover'))).items.some((card) => card.userId === ben.id));
  await refused(ben.get('/me'), 401, 'unauthorized');
  await assertFails(admin('members', 'unblock', ben.email, '--reason', 'Again'), /is not blocked/);
});

test(
  'a blocked account that is deleted stays barred until that is lifted',
  NEEDS_POSTGRES,
  async () => {
    const ben = await server.member();
    const deletion = ['members', 'delete', ben.email, '--reason', 'Asked by mail'];
    await ok(blockAccount(ben));
    await assertFails(admin(...deletion), /--yes/);
    assert.match((await admin(...deletion, '--yes')).stdout, /is deleted/);
    server.clock.set(new Date(Date.now() + 30 * DAY).toISOString());
    await server.runJobs();
    assert.deepEqual(
      await server.db.selectFrom('users').select('id').where('id', '=', ben.id).execute(),
      [],
    );
    await assert.rejects(server.signIn(ben.email), /403/);

    const [{ name }] = (await sql`select current_database() as name`.execute(server.db)).rows;
    const env = { DATABASE_URL: new URL(`/${name}`, POSTGRES_URL).href, APP_SECRET };
    await runAdmin(env, 'members', 'unblock', ben.email, '--deleted', '--reason', 'Appeal');
    await server.signIn(ben.email);
  },
);

test('the log says who decided what and why, and a reason stays text', NEEDS_POSTGRES, async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  await ok(decide('reports', await report(ada, ben), 'reject', { reason: '=1+1\u001b[2J' }));
  await admin('moderators', 'grant', ben.email);

  const { stdout } = await admin('decisions', '--member', ben.email, '--csv');
  assert.deepEqual(
    parse(stdout, { bom: true, columns: true }).map((row) => [row.By, row.Action, row.Reason]),
    [
      ['operator', 'moderator granted', ''],
      [moderator.email, 'report dismissed', "'=1+1 [2J"],
    ],
  );
  const table = await admin('decisions', '--moderator', moderator.id, '--limit', '1');
  assert.match(table.stdout, /^Time.*\n.*report dismissed.*=1\+1 \[2J\n$/);
});
