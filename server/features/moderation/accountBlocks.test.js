import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../platform/clock.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';

const server = await startServer();
const review = await reviewing(server);
const { blockAccount, download, itemOf, report, trySignIn } = review;
const { act, decide, history, reverse } = review;
const noticesOf = async (member) => (await ok(member.get('/notices'))).items;
const appeal = (token, text = 'It was not me') => server.stranger.post('/appeals', { token, text });
const reporter = await server.member();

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

async function mailTo({ email }) {
  server.clock.advance(HOUR);
  await server.runJobs();
  return server.inbox
    .mailTo(email)
    .map(({ text }) => text)
    .join('\n');
}

test('a warning reaches the member by notice and mail, and stays until they acknowledge it', async () => {
  const him = await server.member();
  const socket = await him.connect();
  await ok(act('warn', him, { reason: 'Stop asking for addresses' }));
  assert.equal((await socket.next('notice:new')).kind, 'warning');
  await socket.next('me:changed');
  assert.match(await mailTo(him), /Stop asking for addresses.*To appeal/s);

  const { warning } = await ok(him.get('/me'));
  await ok(reporter.post(`/me/warnings/${warning.id}/acknowledge`));
  assert.deepEqual((await ok(him.get('/me'))).warning, warning);
  await ok(him.post(`/me/warnings/${warning.id}/acknowledge`));
  assert.equal((await ok(him.get('/me'))).warning, null);
});

test('a suspension holds for the mailbox, keeps the chats and ends by itself', async () => {
  const [him, partner, viewer] = [
    await server.member({ lat: 10, lng: 10 }),
    await server.member(),
    await server.member({ lat: 10, lng: 10 }),
  ];
  const match = await server.match(him, partner);
  const deck = async () => (await ok(viewer.get('/discover'))).items.map(({ userId }) => userId);
  for (const days of [0, 366, 1.5]) await refused(act('suspend', him, { days }), 422, 'invalid');
  await ok(act('suspend', him, { days: 3 }));

  const until = new Date(+server.clock.now() + 3 * DAY).toISOString();
  assert.equal((await refused(him.get('/me'), 403, 'blocked')).until, until);
  const { refreshToken } = him;
  await refused(server.stranger.post('/auth/refresh', { refreshToken }), 403, 'blocked');
  const alias = { email: him.email.replace('@', '+again@') };
  const refusal = await refused(trySignIn(alias), 403, 'blocked');
  assert.deepEqual([refusal.reason, refusal.until, await deck()], ['Threats', until, []]);
  assert.match(await mailTo(him), /suspended your account until.*Threats/s);
  const filed = await ok(appeal(refusal.appealToken));

  server.clock.advance(3 * DAY);
  const back = await server.signIn(him.email);
  await server.runJobs();
  await ok(back.get(`/matches/${match.id}/messages`));
  assert.deepEqual([await deck(), await itemOf('appeals', filed)], [[him.id], undefined]);
  assert.equal((await history(him))[0].reversible, false);
});

test('a suspended member is not mailed about chats that they cannot open', async () => {
  const [him, partner] = [await server.member(), await server.member()];
  const match = await server.match(him, partner);
  await ok(act('suspend', him, { days: 3 }));
  await review.say(partner, match, 'Are you there?');
  const mail = await mailTo(him);
  assert.match(mail, /suspended your account/);
  assert.doesNotMatch(mail, /new message/);
});

test('a blocked member reads why and appeals once, and another moderator brings back their chats', async () => {
  const colleague = await review.makeModerator(await server.signIn());
  const [him, partner, blocker, ex] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const match = await server.match(him, partner);
  await review.say(him, match, 'Hello');
  await server.match(him, blocker);
  await ok(ex.delete(`/matches/${(await server.match(him, ex)).id}`));
  await ok(blockAccount(him));
  await ok(blocker.post('/blocks', { targetId: him.id }));
  await ok(blocker.delete(`/blocks/${him.id}`));
  assert.equal((await refused(him.get('/me'), 403, 'blocked')).appealToken, undefined);
  assert.match(await mailTo(him), /blocked your account.*Threats.*To appeal/s);

  const { reason, appealToken } = await refused(trySignIn(him), 403, 'blocked');
  assert.equal(reason, 'Threats');
  await refused(appeal(him.accessToken), 401, 'invalid_token');
  await refused(appeal(appealToken, ' '), 422, 'invalid');
  const filed = await ok(appeal(appealToken));
  await refused(appeal(appealToken), 409, 'already_appealed');
  const again = await refused(trySignIn(him), 403, 'blocked');
  assert.deepEqual([again.appealToken, again.appeal.status], [undefined, 'open']);

  assert.equal(await itemOf('appeals', filed), undefined);
  await refused(decide('appeals', filed, 'approve'), 403, 'forbidden');
  const [item] = await review.queue('appeals', colleague);
  assert.deepEqual([item.text, item.sanction.reason], ['It was not me', 'Threats']);
  await ok(decide('appeals', item, 'approve', {}, colleague));

  const back = await server.signIn(him.email);
  assert.deepEqual(
    (await ok(back.get('/matches'))).items.map(({ id }) => id),
    [match.id],
  );
  assert.equal((await ok(partner.get(`/matches/${match.id}/messages`))).items[0].body, 'Hello');
  assert.match(await mailTo(him), /use your account again/);
  const news = (await noticesOf(back)).filter(({ kind }) => ['removal', 'restored'].includes(kind));
  assert.deepEqual(
    news.map(({ kind, isCurrent }) => [kind, isCurrent]),
    [
      ['restored', true],
      ['removal', false],
    ],
  );
  await ok(colleague.delete('/me'));
});

test('a lone moderator hears an appeal of their own block, and can still reverse the refusal', async () => {
  const him = await server.member();
  await ok(blockAccount(him));
  const filed = await ok(appeal((await trySignIn(him)).body.appealToken));
  await ok(decide('appeals', await itemOf('appeals', filed), 'reject', { reason: 'It was you' }));
  assert.deepEqual((await trySignIn(him)).body.appeal, { status: 'refused', answer: 'It was you' });
  assert.match(await mailTo(him), /decision stands.*It was you/s);

  await ok(reverse(him));
  const back = await server.signIn(him.email);
  await refused(act('unblock', him), 409, 'already_decided');
  await ok(reverse(him));
  await refused(back.get('/me'), 403, 'blocked');
  await ok(act('unblock', him));
  await ok(trySignIn(him));
});

test('whoever chatted with an account that is blocked for fraud is warned while the block stands, and nobody else', async () => {
  for (const [why, isFraud] of [
    [{ rule: 'scam' }, true],
    [{ reason: 'Romance fraud' }, true],
    [{ reason: 'Threats' }, false],
  ]) {
    const him = await server.member({ displayName: 'Rex' });
    const [chatted, silent] = [await server.member(), await server.member()];
    const match = await server.match(him, chatted);
    await review.say(him, match, 'Hello');
    await ok(chatted.delete(`/matches/${match.id}`));
    await server.match(him, silent);
    await ok(him.patch('/me/profile', { displayName: 'Unknown to them' }));
    await ok(act('block', him, why));

    const warningsOf = async (member) =>
      (await noticesOf(member))
        .filter(({ kind }) => kind === 'scam_warning')
        .map(({ displayName }) => displayName);
    assert.deepEqual(
      [await warningsOf(chatted), await warningsOf(silent)],
      [isFraud ? ['Rex'] : [], []],
    );
    assert.equal(/Never send money/.test(await mailTo(chatted)), isFraud);

    await ok(act('unblock', him));
    assert.deepEqual(await warningsOf(chatted), []);
  }
});

// Last, since it moves real time past the moderator's sign-in.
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
