import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMUNITY_RULES, MODERATION_QUEUES } from '../../../src/common/rules/index.js';
import { MINUTE } from '../../platform/clock.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { PROFILE, SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { picture } from '../screening/testing/pictures.js';
import { listQueue } from './queues.js';

const server = await startServer();
const review = await reviewing(server);
const { moderator, decide, download, itemOf, queue, report } = review;
const reporter = await server.member();

const SCAM = 'Please send me money';
const oneOfEach = async (member) => ({
  verifications: await review.askToVerify(member),
  videos: await ok(member.upload('/me/video', SHORT_CLIP)),
  reports: await report(reporter, member),
});
const noticesOf = async (member) => (await ok(member.get('/notices'))).items;
const logAbout = ({ id }) =>
  server.db.selectFrom('decisions').selectAll().where('userId', '=', id).orderBy('seq').execute();

test('reports come oldest first, with child safety, underage and abuse ahead, across pages', async () => {
  for (const reason of ['spam', 'abuse', 'fake', 'underage', 'other', 'child_safety']) {
    await report(reporter, await server.member(), { reason });
  }
  const reasons = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(moderator.get(`/moderation/reports?limit=2&cursor=${cursor}`));
    reasons.push(...page.items.map((item) => item.reason));
    // Deciding as one goes must not shift the next page.
    await ok(decide('reports', page.items[0], 'approve'));
    cursor = page.nextCursor;
  }
  assert.deepEqual(reasons, ['child_safety', 'abuse', 'underage', 'spam', 'fake', 'other']);
});

test('queues are oldest first, counted, and need no dating profile', async () => {
  assert.equal((await ok(moderator.get('/me'))).profile, null);
  const [first, second] = [await server.member(), await server.member()];
  for (const member of [first, second]) {
    await oneOfEach(member);
    await ok(member.patch('/me/profile', { bio: SCAM }));
  }
  const appellants = [await server.member(), await server.member()];
  for (const member of appellants) {
    await ok(review.blockAccount(member));
    const { appealToken: token } = (await review.trySignIn(member)).body;
    await ok(server.stranger.post('/appeals', { token, text: 'Why?' }));
  }
  const counts = await ok(moderator.get('/moderation/counts'));
  for (const name of MODERATION_QUEUES) {
    const items = await queue(name);
    assert.deepEqual(
      items.slice(-2).map((item) => item.userId),
      (name === 'appeals' ? appellants : [first, second]).map(({ id }) => id),
    );
    assert.equal(counts[name], items.length);
    assert.equal((await download(items.at(-1).member.photos[0].url)).status, 200);
  }
});

test('a page takes as many queries for one item as for many', async () => {
  for (const name of MODERATION_QUEUES) {
    async function cost(limit) {
      let queries = 0;
      const db = server.db.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => ((queries += 1), result),
      });
      const request = { moderatorId: moderator.id, limit };
      const { items } = await listQueue({ ...server.context.scope(), db }, name, request);
      return { queries, items: items.length };
    }
    const [one, many] = [await cost(1), await cost(100)];
    assert.ok(many.items > one.items && one.queries > 0);
    assert.equal(many.queries, one.queries);
  }
});

test('rejecting needs a reason, and each decision is logged with who, when and why', async () => {
  const member = await server.member();
  for (const [name, item] of Object.entries(await oneOfEach(member))) {
    for (const body of [undefined, { reason: ' \n' }, { reason: 'x'.repeat(501) }]) {
      assert.ok((await refused(decide(name, item, 'reject', body), 422, 'invalid')).fields.reason);
    }
    await ok(decide(name, item, 'reject', { reason: `No: ${name}` }));
  }
  const [who, when] = [moderator.id, server.clock.now()];
  assert.deepEqual(
    (await logAbout(member)).map((row) => [row.action, row.moderatorId, row.createdAt, row.reason]),
    [
      ['verification rejected', who, when, 'No: verifications'],
      ['video rejected', who, when, 'No: videos'],
      ['report dismissed', who, when, 'No: reports'],
    ],
  );
});

test('of two decisions on one item, the second gets 409', async () => {
  const colleague = await review.makeModerator(await server.signIn());
  const member = await server.member();
  for (const [name, item] of Object.entries(await oneOfEach(member))) {
    const answers = await Promise.all([
      decide(name, item, 'approve'),
      decide(name, item, 'reject', { reason: 'No' }, colleague),
    ]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 409]);
    const { outcome } = await refused(decide(name, item, 'approve'), 409, 'already_decided');
    assert.match(outcome, answers[0].status === 204 ? /approved|upheld/ : /rejected|dismissed/);
    assert.equal(await itemOf(name, item), undefined);
  }
  assert.equal((await logAbout(member)).length, 3);
});

test('nobody reviews their own item, their own report or a report about themselves', async () => {
  const self = await review.makeModerator(await server.member());
  const before = await ok(self.get('/moderation/counts'));
  const own = [...Object.entries(await oneOfEach(self)), ['reports', await report(self, reporter)]];
  assert.deepEqual(await ok(self.get('/moderation/counts')), before);
  for (const [name, item] of own) {
    assert.ok(!(await queue(name, self)).some(({ id }) => id === item.id));
    await refused(decide(name, item, 'approve', {}, self), 403, 'forbidden');
    await ok(decide(name, item, 'approve'));
  }
});

test('a report shows what came of the others, and not who made it', async () => {
  const target = await server.member();
  await ok(decide('reports', await report(reporter, target, { reason: 'fake' }), 'approve'));
  await ok(decide('reports', await report(reporter, target), 'reject', { reason: 'Harmless' }));
  const first = await report(reporter, target);
  await report(reporter, target, { reason: 'other' });
  const item = await itemOf('reports', first);
  assert.deepEqual(
    item.earlierReports.map(({ reason, outcome }) => `${reason} ${outcome}`),
    ['other open', 'spam dismissed', 'fake upheld'],
  );
  assert.ok(!JSON.stringify(item).includes(reporter.id));
});

test('upholding a report can remove a photo, the bio and the video, until it is reversed', async () => {
  const target = await server.member();
  const [kept] = target.profile.photos;
  const bad = await ok(target.upload('/me/photos', SMALL_PHOTO));
  const photoPaths = [kept.path, bad.path];
  await ok(target.patch('/me/profile', { photoPaths }));
  const video = await review.approvedVideo(target);

  const [someoneElses] = reporter.profile.photos;
  const remove = { photoPaths: [bad.path, someoneElses.path], bio: true, video: true };
  await ok(decide('reports', await report(reporter, target), 'approve', { remove }));
  const card = await ok(reporter.get(`/profiles/${target.id}`));
  assert.deepEqual([card.photos.length, card.bio, card.videoUrl], [1, '', null]);
  const files = await Promise.all([bad, video, kept, someoneElses].map(({ url }) => download(url)));
  assert.deepEqual(
    files.map(({ status }) => status),
    [404, 404, 200, 200],
  );
  assert.equal((await ok(target.get('/me'))).video.status, 'rejected');
  await refused(target.patch('/me/profile', { photoPaths }), 422, 'invalid');
  const { action } = (await logAbout(target)).at(-1);
  assert.equal(action, 'report upheld, photo removed, bio removed, video removed');
  const { parts, reason } = (await noticesOf(target)).find(({ kind }) => kind === 'removal');
  assert.deepEqual([parts, reason], [['photo', 'bio', 'video'], COMMUNITY_RULES.scam]);

  await server.runJobs();
  await ok(review.reverse(target));
  const back = await ok(reporter.get(`/profiles/${target.id}`));
  assert.deepEqual([back.photos.length, back.bio], [2, target.profile.bio]);
  for (const url of [back.videoUrl, back.photos[1].url]) {
    assert.equal((await download(url)).status, 200);
  }
});

test('a member cannot make themselves a moderator, or verified', async () => {
  const member = await server.member();
  await ok(member.patch('/me/profile', { role: 'moderator', verification: 'verified' }));
  const { user, verification } = await ok(member.get('/me'));
  assert.deepEqual([user.role, verification.status], ['member', 'none']);
});

test('a case is one item however many report it, and one verdict decides what was seen', async () => {
  const target = await server.member({ bio: SCAM });
  const others = await Promise.all(Array.from({ length: 12 }, () => server.member()));
  for (const other of others) await report(other, target);
  const urgent = await report(others[0], target, { reason: 'abuse' });
  const next = await report(others[1], await server.member());

  const about = async (name) => (await queue(name)).filter(({ userId }) => userId === target.id);
  const [item, ...rest] = await about('reports');
  assert.deepEqual(
    [rest, item.id, item.reportCount, item.reports.length, item.flags.map(({ text }) => text)],
    [[], urgent.id, 13, 10, [SCAM]],
  );
  assert.equal((await queue('reports')).at(-1).id, next.id);
  assert.equal((await about('flags'))[0].reportCount, 13);

  const late = await report(others[2], target, { text: 'After they looked' });
  await ok(decide('reports', item, 'approve', { through: item.through }));
  assert.deepEqual(
    [(await about('reports')).map(({ id }) => id), await about('flags')],
    [[late.id], []],
  );
  assert.equal((await ok(target.get('/me'))).profile.bio, '');
  for (const other of others) {
    const told = (await noticesOf(other)).map(({ kind, upheld }) => [kind, upheld]);
    assert.deepEqual(told, [['report_outcome', true]]);
  }
  const toTarget = JSON.stringify([await noticesOf(target), await ok(target.get('/me/export'))]);
  assert.ok(!others.some(({ id }) => toTarget.includes(id)));
});

test('approving a flag keeps the words or shows the photo, and rejecting removes them', async () => {
  for (const [verdict, isKept] of [
    ['approve', true],
    ['reject', false],
  ]) {
    const member = await server.member({ credits: 10 });
    const recipient = await server.member();
    await review.verify(member);
    const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
    await ok(
      member.patch('/me/profile', {
        bio: SCAM,
        work: 'Buy crypto on Telegram',
        photoPaths: [...member.profile.photoPaths, path],
      }),
    );
    await ok(server.gift(member, recipient, { note: 'Can you lend me 500 dollars?' }));
    const item = (await queue('flags')).find(({ userId }) => userId === member.id);
    assert.equal(item.flags.length, 4);

    await ok(decide('flags', item, verdict, { reason: 'Looked' }));
    const [{ note, profile }] = (await ok(recipient.get('/gifts?box=received'))).items;
    const kept = [note, profile.bio, profile.work, profile.photos[1]].map(Boolean);
    assert.deepEqual(kept, Array(4).fill(isKept));
    assert.equal(await itemOf('flags', item), undefined);
  }
});

test('a verdict on a report that does not say what was seen leaves a waiting photo hidden', async () => {
  const member = await server.member();
  await review.verify(member);
  const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
  await ok(member.patch('/me/profile', { photoPaths: [...member.profile.photoPaths, path] }));
  await ok(decide('reports', await report(reporter, member), 'reject', { reason: 'Harmless' }));
  assert.equal((await ok(reporter.get(`/profiles/${member.id}`))).photos.length, 1);
  assert.ok((await queue('flags')).some(({ photo }) => photo?.path === path));
});

test('claimed items are one moderator’s until they are skipped, released or five minutes old', async () => {
  const [one, two, three] = await Promise.all(
    [1, 2, 3].map(async () => review.makeModerator(await server.signIn())),
  );
  const claim = (by, body, name = 'reports') => ok(by.post(`/moderation/${name}/claim`, body));
  const idsOf = async (...args) => (await claim(...args)).items.map(({ id }) => id);
  for (const name of ['reports', 'flags']) {
    for (const item of await queue(name)) await ok(decide(name, item, 'approve'));
  }
  const ids = [];
  while (ids.length < 6)
    ids.push((await report(reporter, await server.member({ bio: SCAM }), { reason: 'other' })).id);

  const hands = await Promise.all([one, two].map((by) => idsOf(by, { limit: 3 })));
  assert.deepEqual(hands.flat().sort(), ids.toSorted());
  assert.deepEqual([await idsOf(three), await idsOf(three, {}, 'flags')], [[], []]);
  assert.deepEqual(await idsOf(one), hands[0]);

  const [skipped, decided, kept] = hands[0];
  await ok(one.post(`/moderation/reports/${skipped}/skip`));
  await ok(decide('reports', { id: decided }, 'reject', { reason: 'Harmless' }));
  const { items, gone } = await claim(one, { holding: [decided, kept] });
  assert.deepEqual(
    [items.map(({ id }) => id), gone],
    [[kept], [{ id: decided, outcome: 'dismissed' }]],
  );
  assert.deepEqual(await idsOf(three), [skipped]);
  await ok(three.post('/moderation/reports/release'));

  server.clock.advance(4 * MINUTE);
  assert.deepEqual(await idsOf(one), [skipped, kept]);
  assert.deepEqual(await idsOf(three), []);
  server.clock.advance(MINUTE);
  assert.deepEqual(await idsOf(three), hands[1]);
  const lost = await claim(two, { holding: hands[1].slice(0, 1) });
  assert.deepEqual(lost, { items: [], gone: [{ id: hands[1][0], outcome: 'reassigned' }] });
});

test('each verdict on a video, a selfie or a report can be reversed, once', async () => {
  const member = await server.member();
  const card = () => ok(reporter.get(`/profiles/${member.id}`));
  const { verifications, videos, reports } = await oneOfEach(member);

  for (const [name, item, field] of [
    ['videos', videos, 'videoUrl'],
    ['verifications', verifications, 'verified'],
  ]) {
    await ok(decide(name, item, 'reject', { reason: 'A slip' }));
    await server.runJobs();
    const [{ id }] = await review.history(member);
    await ok(review.reverse(member));
    assert.ok((await card())[field]);
    const again = moderator.post(`/moderation/decisions/${id}/reverse`, { reason: 'Again' });
    await refused(again, 409, 'already_decided');
    await ok(review.reverse(member));
    assert.ok(!(await card())[field]);
  }

  await ok(decide('reports', reports, 'reject', { reason: 'Harmless' }));
  await ok(review.reverse(member));
  await ok(decide('reports', await itemOf('reports', reports), 'approve'));
  assert.equal((await ok(member.get('/me'))).warning.reason, COMMUNITY_RULES.scam);
  await ok(review.reverse(member));
  assert.equal((await ok(member.get('/me'))).warning, null);
  const [filed] = (await ok(moderator.get(`/moderation/users/${member.id}/reports`))).items;
  assert.equal(filed.outcome, 'dismissed');
});

test('a member is found by name, address or id, with their other accounts, and it is logged', async () => {
  const photo = await picture();
  const withPhoto = async (email, displayName) => {
    const member = await server.signIn(email);
    const { path } = await ok(member.upload('/me/photos', photo));
    await ok(member.put('/me/profile', { ...PROFILE, displayName, photoPaths: [path] }));
    return member;
  };
  const him = await withPhoto('zed.ring@gmail.com', 'Zedekiah');
  const alias = await server.signIn('zedring+2@googlemail.com');
  const copy = await withPhoto(undefined, '100%_Zed');
  await review.say(him, await server.match(him, reporter), 'Never reported');

  const find = async (q) =>
    (await ok(moderator.get(`/moderation/users?q=${encodeURIComponent(q)}`))).items.map(
      ({ userId }) => userId,
    );
  assert.deepEqual(await find(' zEde '), [him.id]);
  assert.deepEqual(await find(him.id.toUpperCase()), [him.id]);
  assert.deepEqual(await find('ZedRing@gmail.com'), [him.id, alias.id]);
  assert.deepEqual([await find('100%'), await find('%'), await find(' ')], [[copy.id], [], []]);

  const answers = [];
  for (const part of ['', '/history', '/reports']) {
    answers.push(await ok(moderator.get(`/moderation/users/${him.id}${part}`)));
  }
  const [{ sameMailbox, samePhotos, joinedAt }] = answers;
  assert.deepEqual(
    [sameMailbox.map(({ userId }) => userId), samePhotos.map(({ userId }) => userId), joinedAt],
    [[alias.id], [copy.id], server.clock.now().toISOString()],
  );
  assert.doesNotMatch(JSON.stringify(answers), /Never reported|zed\.ring/);
  assert.deepEqual(
    (await logAbout(him)).map(({ action, moderatorId }) => [action, moderatorId]),
    [
      ['found in a search', moderator.id],
      ['looked up', moderator.id],
    ],
  );
  await refused(moderator.get(`/moderation/users/${moderator.id}/reports`), 403, 'forbidden');
});
