import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY } from '../platform/clock.js';
import { NEEDS_POSTGRES, adminOf, runAdmin } from '../testing/admin.js';
import { createClient } from '../testing/client.js';
import { reviewing } from '../testing/reviews.js';
import { ok, refused, startServer } from '../testing/server.js';

const APP_SECRET = randomUUID();
const server = await startServer({ env: { APP_SECRET } });
const { blockAccount, decide, moderator, report } = await reviewing(server);
const admin = adminOf(server);

const adminWithSecret = (...args) =>
  runAdmin({ DATABASE_URL: server.databaseUrl, APP_SECRET }, ...args);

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

    await adminWithSecret('members', 'unblock', ben.email, '--deleted', '--reason', 'Appeal');
    await server.signIn(ben.email);
  },
);

test('the log says who decided what and why, and a reason stays text', NEEDS_POSTGRES, async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  await ok(decide('reports', await report(ada, ben), 'reject', { reason: '=1+1\t\u001b[2J' }));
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

test('an account is shown with its aliases, and blocked with them', NEEDS_POSTGRES, async () => {
  const ada = await server.member({ displayName: 'Ada', credits: 12 });
  const alias = await server.signIn(ada.email.replace('@', '+2@'));
  await admin('members', 'block', ada.email, '--reason', 'Threats by mail');
  await refused(alias.get('/me'), 403, 'blocked');

  const { stdout } = await admin('members', 'show', ada.email);
  for (const line of [
    /Name +Ada/,
    /Status +blocked/,
    /Credits +12/,
    /account blocked +Threats by mail/,
  ]) {
    assert.match(stdout, line);
  }
  assert.ok(stdout.includes(alias.id));
  assert.match((await admin('decisions', '--member', ada.id)).stdout, /operator +looked up/);
});

test('someone who lost their mailbox is moved to a new one', NEEDS_POSTGRES, async () => {
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const move = (to) => adminWithSecret('members', 'email', ada.email, to, '--reason', 'Receipt');
  await assertFails(move(ben.email), /Another account uses/);
  await move(' Found@Example.com');
  await refused(ada.get('/me'), 401, 'unauthorized');
  assert.equal((await server.signIn('found@example.com')).id, ada.id);
  await server.runJobs();
  assert.match(server.inbox.mailTo(ada.email)[0].subject, /address .* was changed/);
});

test("a reviewer's code works without mail until it expires", NEEDS_POSTGRES, async () => {
  await assertFails(adminWithSecret('review-account', 'ada@example.com'), /review\.invalid/);
  const { stdout } = await adminWithSecret('review-account', '--days', '2');
  const [, email, code] = /address: (\S+)\nCode: (\d{12})/.exec(stdout);
  const verify = (typed) => server.stranger.post('/auth/email/verify', { email, code: typed });
  await ok(server.stranger.post('/auth/email', { email }));
  assert.equal(server.inbox.latestCode(email), undefined);
  await refused(verify('0'.repeat(12)), 401, 'invalid_code');
  const first = await ok(verify(code));
  await ok(createClient(server.url, first.accessToken).delete('/me'));
  const { refreshToken } = await ok(verify(code));

  server.clock.advanceReal(2 * DAY);
  await refused(verify(code), 401, 'invalid_code');
  await server.runJobs();
  await refused(server.stranger.post('/auth/refresh', { refreshToken }), 401, 'unauthorized');
  await assertFails(admin('review-account', '--revoke'), /has no sign-in/);
});
