import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY, HOUR, MINUTE } from '../../platform/clock.js';
import { reviewing } from '../../testing/reviews.js';
import { PROFILE, SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { eraseDeletedAccounts } from '../account/erase.js';
import { accountsWithSamePhotos } from './looks.js';
import { altered, disguised, picture } from './testing/pictures.js';
import { approvePhotos } from './verdicts.js';

const classifier = { side: 8, score: async () => 0 };
const server = await startServer({ adapters: { classifier } });
const review = await reviewing(server);
const { act, askToVerify, blockAccount, decide, history, makeModerator } = review;
const { moderator, queue, report, reverse, verify } = review;
const { transact, scope } = server.context;
const viewer = await server.member();

const upload = async (member, contents) => (await ok(member.upload('/me/photos', contents))).path;
const ownPhotos = async (member) => (await ok(member.get('/me'))).profile.photos;
const cardOf = (member) => ok(viewer.get(`/profiles/${member.id}`));
const shownPaths = async (member) =>
  (await cardOf(member)).photos.map(({ url }) => url.match(/photos\/[\w-]+/)[0]);

/** Puts a photo first on a profile, and gives it as its owner sees it. */
async function addPhoto(member, contents) {
  const photoPaths = [
    await upload(member, contents),
    ...(await ownPhotos(member)).map(({ path }) => path),
  ];
  return (await ok(member.patch('/me/profile', { photoPaths }))).photos[0];
}

async function joinWith(contents) {
  const member = await server.signIn();
  const photoPaths = [await upload(member, contents)];
  const { photos } = await ok(member.put('/me/profile', { ...PROFILE, photoPaths }));
  return Object.assign(member, { photo: photos[0] });
}

async function openFlags({ id }) {
  const flags = await server.db
    .selectFrom('flags')
    .select('kind')
    .where('userId', '=', id)
    .where('resolvedAt', 'is', null)
    .orderBy('seq')
    .execute();
  return flags.map(({ kind }) => kind);
}

async function removeOnReport(member, path) {
  const remove = { photoPaths: [path] };
  await ok(decide('reports', await report(viewer, member), 'approve', { remove }));
}

async function isInDiscover(member) {
  const { items } = await ok(viewer.get('/discover?limit=100'));
  return items.some(({ userId }) => userId === member.id);
}

test('an ordinary new member is visible at once', async () => {
  const member = await joinWith(await picture('ordinary'));
  assert.deepEqual([member.photo.inReview, await openFlags(member)], [false, []]);
  assert.ok(await isInDiscover(member));
});

test('an explicit photo is held, and a member with no other is not in Discover', async (t) => {
  t.mock.method(classifier, 'score', async () => 0.9);
  const member = await joinWith(await picture('explicit'));
  assert.deepEqual([member.photo.inReview, await openFlags(member)], [true, ['explicit_photo']]);
  assert.equal(await isInDiscover(member), false);

  await transact((tx) => approvePhotos(tx, member.id, [member.photo.path]));
  assert.deepEqual(await shownPaths(member), [member.photo.path]);
  assert.ok(await isInDiscover(member));
});

async function takeDown(member, { path }) {
  const photoPaths = (await ownPhotos(member)).map((own) => own.path).filter((own) => own !== path);
  await ok(member.patch('/me/profile', { photoPaths }));
  await server.runJobs();
}

test('a flagged photo that its owner takes down stays for the moderator, until it is cleared', async (t) => {
  const member = await server.member();
  t.mock.method(classifier, 'score', async () => 0.9);
  const photo = await addPhoto(member, await picture('taken down in time'));
  await takeDown(member, photo);
  assert.deepEqual(await openFlags(member), ['explicit_photo']);
  const item = (await queue('flags')).find(({ userId }) => userId === member.id);
  const statusOf = async ({ url }) => (await fetch(server.url + url)).status;
  assert.deepEqual([await statusOf(item.flags[0].photo), await statusOf(photo)], [200, 404]);

  await ok(decide('flags', item, 'approve'));
  await server.runJobs();
  assert.equal(await statusOf(item.flags[0].photo), 404);
});

test('a member has at most 20 flags waiting on photos that they took down', async (t) => {
  const member = await server.member();
  t.mock.method(classifier, 'score', async () => 0.9);
  for (let i = 0; i < 22; i++) {
    await ok(member.patch('/me/profile', { photoPaths: [await upload(member, SMALL_PHOTO)] }));
  }
  assert.equal((await openFlags(member)).length, 20 + 1);
});

test('a flagged photo is erased with its account', async (t) => {
  const member = await server.member();
  t.mock.method(classifier, 'score', async () => 0.9);
  const { path } = await addPhoto(member, await picture('left with its owner'));
  await ok(member.delete('/me'));
  server.clock.advance(30 * DAY);
  await eraseDeletedAccounts.run(server.context);
  assert.deepEqual(await review.storedFiles(path.split('/')[1]), []);
});

test('upholding the flag on a photo that was taken down holds its look-alikes', async (t) => {
  const member = await server.member();
  const contents = await picture('tried and taken down');
  t.mock.method(classifier, 'score', async () => 0.9, { times: 1 });
  await takeDown(member, await addPhoto(member, contents));
  const item = (await queue('flags')).find(({ userId }) => userId === member.id);
  await ok(decide('flags', item, 'reject', { reason: 'Explicit' }));
  await server.runJobs();
  assert.deepEqual(await openFlags(await joinWith(contents)), ['banned_photo']);
});

test('a photo is taken when the classifier fails, and screened by a job later', async (t) => {
  t.mock.method(server.context.log, 'error', () => {});
  const score = t.mock.method(classifier, 'score', () => Promise.reject(new Error('No memory')));
  const member = await joinWith(await picture('unlucky'));
  assert.equal(member.photo.inReview, false);
  const [shown] = (await ok(viewer.get(`/profiles/${member.id}`))).photos;
  const statuses = () =>
    Promise.all(
      [shown, member.photo].map(async ({ url }) => (await fetch(server.url + url)).status),
    );
  assert.deepEqual(await statuses(), [200, 200]);

  score.mock.mockImplementation(async () => 0.9);
  server.clock.advance(HOUR);
  await server.runJobs();
  assert.equal((await ownPhotos(member))[0].inReview, true);
  assert.deepEqual(await statuses(), [404, 200]);
  assert.deepEqual(await openFlags(member), ['explicit_photo']);
});

for (const [name, changes] of Object.entries({
  'resized and recompressed': {},
  mirrored: { mirrored: true },
  'cropped by 5% at one edge': { crop: [0.05, 0, 0, 0] },
  'cropped unevenly': { crop: [0.01, 0.04, 0.035, 0.015] },
  'mirrored and cropped by 5% all round': { crop: [0.05, 0.05, 0.05, 0.05], mirrored: true },
})) {
  test(`a removed photo does not go back up ${name}, and nor does the original of such a copy`, async () => {
    for (const order of ['as is', 'reversed']) {
      const original = await picture(`${name} ${order}`);
      const pair = [original, await altered(original, changes)];
      const [first, second] = order === 'as is' ? pair : pair.reverse();
      const member = await server.member();
      await removeOnReport(member, (await addPhoto(member, first)).path);

      assert.equal((await addPhoto(member, second)).inReview, true);
      assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
      assert.deepEqual(await openFlags(member), ['banned_photo']);
    }
  });
}

test('a copy that was uploaded before the removal is held too', async () => {
  const original = await picture('in advance');
  const member = await server.member();
  const { path } = await addPhoto(member, original);
  const spare = await upload(member, await disguised(original));
  await removeOnReport(member, path);
  const { photos } = await ok(member.patch('/me/profile', { photoPaths: [spare] }));
  assert.equal(photos[0].inReview, true);
});

test('reversing a removal brings the photo back, and frees its look-alikes', async () => {
  const original = await picture('wrongly removed');
  const member = await server.member();
  const { path } = await addPhoto(member, original);
  await removeOnReport(member, path);
  await ok(reverse(member));
  assert.deepEqual(await shownPaths(member), [...member.profile.photoPaths, path]);
  assert.equal((await addPhoto(member, original)).inReview, false);
});

test('a reversal does not put back a photo that its owner had taken down', async () => {
  const member = await server.member();
  const { photoPaths } = member.profile;
  const { path } = await addPhoto(member, await picture('taken down'));
  const filed = await report(viewer, member);
  await ok(member.patch('/me/profile', { photoPaths }));
  await ok(decide('reports', filed, 'approve', { remove: { photoPaths: [path] } }));
  await ok(reverse(member));
  assert.deepEqual(await shownPaths(member), photoPaths);
});

test('a reversal puts a photo under a badge only if it was compared', async () => {
  const member = await server.member();
  const remove = (path) =>
    ok(act('remove', member, { remove: { photoPaths: [path] }, rule: 'other' }));
  const { path } = await addPhoto(member, await picture('before the selfie'));
  await remove(path);
  const [removal] = await history(member);
  await verify(member);
  await ok(moderator.post(`/moderation/decisions/${removal.id}/reverse`, { reason: 'A mistake' }));
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
  assert.deepEqual(await openFlags(member), ['uncompared_photo']);

  await transact((tx) => approvePhotos(tx, member.id, [path]));
  await remove(path);
  await ok(reverse(member));
  assert.deepEqual(await shownPaths(member), [...member.profile.photoPaths, path]);
});

test("a blocked account's photo is held on another, also once that account is erased", async () => {
  const [first, second] = [await picture('blocked'), await picture('deleted and blocked')];
  await ok(blockAccount(await joinWith(first)));
  assert.equal((await joinWith(await disguised(first))).photo.inReview, true);

  const leaver = await joinWith(second);
  await ok(leaver.delete('/me'));
  await ok(blockAccount(leaver));
  server.clock.advance(30 * DAY);
  await server.runJobs();
  assert.equal((await joinWith(await disguised(second))).photo.inReview, true);
});

test('the same photo on two live accounts is flagged and stays up', async () => {
  const original = await picture('shared');
  const first = await joinWith(original);
  await addPhoto(first, original);
  assert.deepEqual(await openFlags(first), []);

  const second = await joinWith(await disguised(original));
  assert.deepEqual(await shownPaths(second), [second.photo.path]);
  assert.deepEqual(await openFlags(second), ['duplicate_photo']);
  assert.deepEqual(await accountsWithSamePhotos(scope(), first.id), [second.id]);
});

test('copies that arrive at the same moment find each other', async () => {
  const original = await picture('at once');
  const members = await Promise.all([original, await disguised(original)].map(joinWith));
  assert.deepEqual(await accountsWithSamePhotos(scope(), members[0].id), [members[1].id]);
});

test('a photo that its owner removed leaves no hash, and may go back up', async () => {
  const hashCount = async () =>
    (await server.db.selectFrom('photoHashKeys').selectAll().execute()).length;
  const [member, original] = [await server.member(), await picture('second thoughts')];
  const before = await hashCount();
  await addPhoto(member, original);
  assert.ok((await hashCount()) > before);
  await ok(member.patch('/me/profile', { photoPaths: member.profile.photoPaths }));
  assert.equal(await hashCount(), before);
  assert.equal((await addPhoto(member, original)).inReview, false);
});

test('featureless pictures match nothing', async () => {
  const fade = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <linearGradient id="a" x2="1" y2="1"><stop stop-color="#124"/><stop offset="1" stop-color="#fdb"/></linearGradient>
    <rect width="600" height="800" fill="url(#a)"/></svg>`;
  for (const contents of [SMALL_PHOTO, await sharp(Buffer.from(fade)).jpeg().toBuffer()]) {
    const [first, second] = [await server.member(), await server.member()];
    await addPhoto(first, contents);
    await removeOnReport(first, (await addPhoto(first, contents)).path);
    assert.equal((await addPhoto(second, contents)).inReview, false);
    assert.deepEqual(await openFlags(second), []);
  }
});

test("a verified member cannot put someone else's face first and keep the badge on it", async () => {
  const member = await server.member();
  await verify(member);
  const stranger = await addPhoto(member, await picture('stranger'));
  assert.equal(stranger.inReview, true);
  assert.equal((await cardOf(member)).verified, true);
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
  assert.deepEqual(await openFlags(member), ['uncompared_photo']);

  await ok(member.patch('/me/profile', { photoPaths: [stranger.path] }));
  assert.equal((await cardOf(member)).verified, false);
  assert.deepEqual([await shownPaths(member), await openFlags(member)], [[stranger.path], []]);
});

test('a photo added while a selfie waits is compared after it, and then the badge covers it', async () => {
  const member = await server.member();
  const request = await askToVerify(member);
  const { path, inReview } = await addPhoto(member, await picture('meanwhile'));
  assert.equal(inReview, true);
  await transact((tx) => approvePhotos(tx, member.id, [path]));
  await ok(decide('verifications', request, 'approve'));
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
  assert.deepEqual(await openFlags(member), ['uncompared_photo']);

  await transact((tx) => approvePhotos(tx, member.id, [path]));
  await ok(member.patch('/me/profile', { photoPaths: [path] }));
  assert.deepEqual([(await cardOf(member)).verified, await shownPaths(member)], [true, [path]]);
});

test('clearing a flag that was read before the badge does not count as comparing its photo', async () => {
  const stolen = await picture('stolen');
  await joinWith(stolen);
  const member = await server.member();
  const request = await askToVerify(member);
  await addPhoto(member, stolen);
  const item = (await queue('flags')).find(({ userId }) => userId === member.id);
  await ok(decide('verifications', request, 'approve'));
  await ok(decide('flags', item, 'approve', { through: item.through }));
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
  assert.deepEqual(await openFlags(member), ['uncompared_photo']);
});

test('a photo added while a selfie waits is shown once that is rejected', async () => {
  const member = await server.member();
  const request = await askToVerify(member);
  const { path } = await addPhoto(member, await picture('no badge'));
  await ok(decide('verifications', request, 'reject', { reason: 'Too dark' }));
  assert.equal((await shownPaths(member))[0], path);
});

const claim = (by, holding) => ok(by.post('/moderation/photos/claim', { holding }));
const decidePhotos = (by, verdicts) => ok(by.post('/moderation/photos/decide', verdicts));
const pathsOf = ({ items }) => items.map(({ photo }) => photo.path);

/** Two moderators, and a queue with nothing from earlier tests. */
async function freshTeam() {
  for (const table of ['photoReviews', 'flags', 'claims'])
    await server.db.deleteFrom(table).execute();
  return [await makeModerator(await server.signIn()), await makeModerator(await server.signIn())];
}

test('a grid has 24 photos, held ones first, and no two moderators get the same', async (t) => {
  const [first, second] = await freshTeam();
  for (let count = 0; count < 5; count += 1) {
    const member = await server.member();
    for (let photos = 1; photos < 6; photos += 1) await addPhoto(member, SMALL_PHOTO);
  }
  t.mock.method(classifier, 'score', async () => 0.9);
  const { photo } = await joinWith(SMALL_PHOTO);

  const grid = await claim(first);
  assert.deepEqual([grid.items.length, grid.waiting], [24, 31]);
  const [{ photo: top, isHeld, isLikelyExplicit, findings }, next] = grid.items;
  assert.deepEqual(
    [top.path, isHeld, isLikelyExplicit, findings],
    [photo.path, true, true, ['explicit_photo']],
  );
  assert.deepEqual([next.isHeld, next.isLikelyExplicit], [false, false]);
  const other = pathsOf(await claim(second));
  assert.deepEqual([other.length, other.filter((path) => pathsOf(grid).includes(path))], [6, []]);
  assert.deepEqual((await ok(second.post('/moderation/flags/claim', {}))).items, []);

  assert.deepEqual(
    pathsOf(await claim(first, pathsOf(grid).slice(0, 3))),
    pathsOf(grid).slice(0, 3),
  );
  server.clock.advance(5 * MINUTE);
  assert.equal((await claim(second)).items[0].photo.path, photo.path);
});

test('a grid is kept, removed and skipped at once, and a colleague learns which way each went', async () => {
  const member = await server.member();
  await verify(member);
  const [first, second] = await freshTeam();
  const photos = [];
  for (const name of ['kept', 'removed', 'skipped'])
    photos.push(await addPhoto(member, await picture(name)));
  const [kept, removed, skipped] = (await claim(first)).items;
  assert.deepEqual(
    kept.verifiedPhotos.map(({ path }) => path),
    member.profile.photoPaths,
  );

  const verdicts = {
    keep: [kept.id],
    remove: [{ id: removed.id, rule: 'fake' }],
    skip: [skipped.id],
  };
  assert.deepEqual(await decidePhotos(first, verdicts), { missed: [] });
  assert.deepEqual(await shownPaths(member), [photos[0].path, ...member.profile.photoPaths]);
  assert.deepEqual(await openFlags(member), ['uncompared_photo']);
  assert.equal((await ok(member.get('/notices'))).items[0].kind, 'removal');
  assert.deepEqual(pathsOf(await claim(first)), []);

  const { items, gone } = await claim(
    second,
    photos.map(({ path }) => path),
  );
  assert.deepEqual(
    [items[0].id, ...gone.map(({ outcome }) => outcome)],
    [skipped.id, 'approved', 'rejected'],
  );
  assert.deepEqual(await decidePhotos(second, { keep: [removed.id] }), { missed: [removed.id] });

  const history = (await ok(second.get(`/moderation/users/${member.id}/history`))).items;
  const { id } = history.find(({ action }) => action === 'photo approved');
  await ok(second.post(`/moderation/decisions/${id}/reverse`, { reason: 'Not them' }));
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
});

test('a verdict on a photo that has since come to need comparing does nothing', async () => {
  const member = await server.member();
  const request = await askToVerify(member);
  const [moderator] = await freshTeam();
  await addPhoto(member, SMALL_PHOTO);
  const [{ id }] = (await claim(moderator)).items;
  await ok(decide('verifications', request, 'approve'));
  assert.deepEqual(await decidePhotos(moderator, { keep: [id] }), { missed: [id] });
  assert.deepEqual(await shownPaths(member), member.profile.photoPaths);
});

test("nobody decides their own photo, and a blocked account's leave the queue", async () => {
  const [colleague] = await freshTeam();
  const moderator = await makeModerator(await server.member());
  assert.deepEqual(pathsOf(await claim(moderator)), []);
  const [{ id }] = (await claim(colleague)).items;
  await refused(moderator.post('/moderation/photos/decide', { keep: [id] }), 403, 'forbidden');
  await ok(blockAccount(moderator));
  assert.deepEqual(pathsOf(await claim(colleague)), []);
});
