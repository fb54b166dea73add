import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MODERATION_QUEUES } from '../../../src/common/rules/index.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { QUEUE_PAGES } from './queues.js';

const server = await startServer();
const review = await reviewing(server);
const { moderator, decide, download, itemOf, queue, report } = review;
const reporter = await server.member();

const oneOfEach = async (member) => ({
  verifications: await review.askToVerify(member),
  videos: await ok(member.upload('/me/video', SHORT_CLIP)),
  reports: await report(reporter, member),
});
const logAbout = ({ id }) =>
  server.db.selectFrom('decisions').selectAll().where('userId', '=', id).orderBy('seq').execute();

test('reports come oldest first, with underage and abuse ahead, across pages', async () => {
  const target = await server.member();
  for (const reason of ['spam', 'abuse', 'fake', 'underage', 'other']) {
    await report(reporter, target, { reason });
  }
  const reasons = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(moderator.get(`/moderation/reports?limit=2&cursor=${cursor}`));
    reasons.push(...page.items.map((item) => item.reason));
    // Deciding as one goes must not shift the next page.
    await ok(decide('reports', page.items[0], 'approve'));
    cursor = page.nextCursor;
  }
  assert.deepEqual(reasons, ['abuse', 'underage', 'spam', 'fake', 'other']);
});

test('queues are oldest first, counted, and need no dating profile', async () => {
  assert.equal((await ok(moderator.get('/me'))).profile, null);
  const [first, second] = [await server.member(), await server.member()];
  await oneOfEach(first);
  await oneOfEach(second);
  const counts = await ok(moderator.get('/moderation/counts'));
  for (const name of MODERATION_QUEUES) {
    const items = await queue(name);
    assert.deepEqual(
      items.slice(-2).map((item) => item.userId),
      [first.id, second.id],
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
      const { items } = await QUEUE_PAGES[name]({ ...server.context.scope(), db }, request);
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
    await refused(decide(name, item, 'approve'), 409, 'already_decided');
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

test('a report shows what came of earlier ones, and not who made it', async () => {
  const target = await server.member();
  await ok(decide('reports', await report(reporter, target, { reason: 'fake' }), 'approve'));
  await ok(decide('reports', await report(reporter, target), 'reject', { reason: 'Harmless' }));
  await report(reporter, target, { reason: 'other' });
  const item = await itemOf('reports', await report(reporter, target));
  assert.deepEqual(
    item.earlierReports.map(({ reason, outcome }) => `${reason} ${outcome}`),
    ['other open', 'spam dismissed', 'fake upheld'],
  );
  assert.ok(!JSON.stringify(item).includes(reporter.id));
});

test('upholding a report can remove a photo, the bio and the video, for good', async () => {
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
});

test('a member cannot make themselves a moderator, or verified', async () => {
  const member = await server.member();
  await ok(member.patch('/me/profile', { role: 'moderator', verification: 'verified' }));
  const { user, verification } = await ok(member.get('/me'));
  assert.deepEqual([user.role, verification.status], ['member', 'none']);
});
