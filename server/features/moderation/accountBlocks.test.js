import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../platform/clock.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const review = await reviewing(server);
const { blockAccount, download, itemOf, report } = review;
const reporter = await server.member();

async function trySignIn({ email }) {
  await ok(server.stranger.post('/auth/email', { email }));
  return server.stranger.post('/auth/email/verify', {
    email,
    code: server.inbox.latestCode(email),
  });
}

test('a blocked account is signed out at once and cannot come back', async () => {
  const him = await server.member();
  const disconnected = once(await him.connect(), 'disconnect');
  await ok(blockAccount(him));
  await disconnected;
  assert.equal((await refused(him.get('/me'), 403, 'blocked')).status, 'blocked');
  const { refreshToken } = him;
  await refused(server.stranger.post('/auth/refresh', { refreshToken }), 403, 'blocked');
  await assert.rejects(him.connect(), (error) => error.data.code === 'blocked');
  await refused(trySignIn(him), 403, 'blocked');
  await refused(blockAccount(him), 409, 'already_decided');
});

test('it leaves Discover, gifts, matches and media, and waiting gifts are refunded', async () => {
  const [him, admirer] = [
    await server.member({ credits: 10 }),
    await server.member({ credits: 10 }),
  ];
  const [recipient, partner] = [await server.member(), await server.member()];
  const video = await review.approvedVideo(him);
  await ok(server.gift(him, recipient));
  await ok(server.gift(admirer, him));
  const match = await server.match(him, partner);
  const socket = await partner.connect();
  await ok(blockAccount(him));

  const { items } = await ok(reporter.get('/discover?limit=100'));
  assert.ok(items.length && !items.some((card) => card.userId === him.id));
  await refused(reporter.get(`/profiles/${him.id}`), 404, 'not_found');
  assert.deepEqual((await ok(recipient.get('/gifts?box=received'))).items, []);
  assert.deepEqual(await socket.next('match:closed'), { matchId: match.id });
  assert.deepEqual((await ok(partner.get('/matches'))).items, []);
  for (const { url } of [video, ...him.profile.photos]) {
    assert.equal((await download(url)).status, 404);
  }
  const [gift] = (await ok(admirer.get('/gifts?box=sent'))).items;
  assert.deepEqual([gift.status, gift.profile], ['expired', null]);
  const users = server.db.selectFrom('users').select('balance');
  const balances = await users.where('id', 'in', [him.id, admirer.id]).execute();
  assert.deepEqual(balances, [{ balance: 10 }, { balance: 10 }]);
});

test('its items leave the queues, and its selfie is erased', async () => {
  const him = await server.member();
  const items = {
    verifications: await review.askToVerify(him),
    videos: await ok(him.upload('/me/video', SHORT_CLIP)),
    reports: await report(reporter, him),
  };
  await ok(blockAccount(him));
  for (const [name, item] of Object.entries(items))
    assert.equal(await itemOf(name, item), undefined);
  assert.deepEqual(await review.storedFiles('selfies/'), []);

  const later = await itemOf('reports', await report(reporter, him));
  assert.deepEqual([later.member.status, later.earlierReports[0].outcome], ['blocked', 'upheld']);
  assert.equal((await download(later.member.photos[0].url)).status, 200);
  await ok(blockAccount(him));
  assert.equal(await itemOf('reports', later), undefined);
});

test('deleting the account and signing up again does not escape an open report', async () => {
  const him = await server.member();
  const filed = await report(reporter, him);
  await ok(him.delete('/me'));
  const again = await server.signIn(him.email);
  assert.equal((await itemOf('reports', filed)).member.status, 'deleted');
  await ok(blockAccount(him));
  await refused(again.get('/me'), 403, 'blocked');
});

test('nor does waiting until the account is erased', async () => {
  const him = await server.member();
  const filed = await report(reporter, him);
  await ok(him.delete('/me'));
  server.clock.advance(30 * DAY);
  await server.runJobs();
  const { userId, member } = await itemOf('reports', filed);
  assert.equal(member, null);
  await ok(blockAccount({ id: userId }));
  await server.runJobs();
  await refused(trySignIn(him), 403, 'blocked');
  const erased = await server.db.selectFrom('users').selectAll().where('id', '=', userId).execute();
  assert.equal(erased[0].subjectHash, null);
});

test('a block needs a reason and someone else’s account', async () => {
  const { moderator } = review;
  const blank = moderator.post(`/moderation/users/${reporter.id}/block`, { reason: ' ' });
  await refused(blank, 422, 'invalid');
  await refused(blockAccount(moderator), 403, 'forbidden');
  await refused(blockAccount({ id: crypto.randomUUID() }), 404, 'not_found');
  await ok(reporter.get('/me'));
});

test('a block covers the mailbox: its other accounts go, and 200 plus tags stay out', async () => {
  const him = await server.signIn('con.man+first@gmail.com');
  const alias = await server.signIn('conman@googlemail.com');
  const bystander = await server.signIn('con.man@example.com');
  await ok(him.delete('/me'));
  await ok(blockAccount(him));
  await refused(alias.get('/me'), 403, 'blocked');
  await ok(bystander.get('/me'));

  for (let tag = 0; tag < 200; tag++) {
    // Past the limit on codes, and past the moderator's token: keep this test last.
    server.clock.advanceReal(15 * MINUTE);
    await refused(trySignIn({ email: `conman+${tag}@gmail.com` }), 403, 'blocked');
  }
});
