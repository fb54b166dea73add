import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../platform/clock.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, refused, startServer } from '../../testing/server.js';
import { clip } from '../../testing/videos.js';

const server = await startServer();
const { askToVerify, decide, download, itemOf, report, storedFiles, verify } =
  await reviewing(server);
const viewer = await server.member({ verifiedOnly: true });

const stateOf = async (member) => (await ok(member.get('/me'))).verification;
const newPhoto = async (member) => (await ok(member.upload('/me/photos', SMALL_PHOTO))).path;
const setPhotos = (member, ...photoPaths) => ok(member.patch('/me/profile', { photoPaths }));
const selfieFiles = (item) => storedFiles(item.mediaUrl.match(/selfies\/[\w-]+/)[0]);

/** The member's own status, their card and the verified-only filter must all agree. */
async function assertStatus(member, status) {
  const { items } = await ok(viewer.get('/discover?limit=100'));
  const { verified } = await ok(viewer.get(`/profiles/${member.id}`));
  assert.deepEqual(
    [(await stateOf(member)).status, verified, items.some((card) => card.userId === member.id)],
    [status, status === 'verified', status === 'verified'],
  );
}

test('approval gives the badge and erases the selfie', async () => {
  const member = await server.member();
  await assertStatus(member, 'none');
  const request = await askToVerify(member);
  await assertStatus(member, 'pending');
  const item = await itemOf('verifications', request);
  assert.equal(item.posePrompt, request.posePrompt);
  assert.equal((await download(item.mediaUrl)).headers.get('cache-control'), 'no-store');

  await ok(decide('verifications', request, 'approve'));
  await assertStatus(member, 'verified');
  assert.equal((await download(item.mediaUrl)).status, 404);
  assert.deepEqual(await selfieFiles(item), []);
  await refused(member.post('/me/verification/pose'), 409, 'already_decided');
});

test('a rejection shows its reason and no badge, and the member can try again', async () => {
  const member = await server.member();
  const socket = await member.connect();
  const item = await itemOf('verifications', await askToVerify(member));
  await ok(decide('verifications', item, 'reject', { reason: 'Too dark to see you' }));
  assert.deepEqual(await socket.next('review:decided'), { kind: 'verification', approved: false });
  assert.deepEqual(await stateOf(member), { status: 'rejected', reason: 'Too dark to see you' });
  await assertStatus(member, 'rejected');
  assert.deepEqual(await selfieFiles(item), []);

  await refused(member.upload('/me/verification', SHORT_CLIP), 409, 'pose_expired');
  await askToVerify(member);
  assert.deepEqual(await stateOf(member), { status: 'pending', reason: null });
});

test('only moderators are given the selfie, and it cannot pass as a photo', async () => {
  const member = await server.member();
  const request = await askToVerify(member);
  const own = [request, await ok(member.get('/me')), await ok(member.get('/me/export'))];
  assert.doesNotMatch(JSON.stringify(own), /selfies\//);
  const { mediaUrl } = await itemOf('verifications', request);
  assert.equal((await download(mediaUrl.replace('=moderator', '=member'))).status, 404);
  const photoPaths = mediaUrl.match(/selfies\/[\w-]+/);
  await refused(member.patch('/me/profile', { photoPaths }), 422, 'invalid');
});

test('the server picks the pose, which lasts ten minutes', async () => {
  const member = await server.member();
  await refused(member.upload('/me/verification', SHORT_CLIP), 409, 'pose_expired');
  const pose = await ok(member.post('/me/verification/pose'));
  assert.equal(pose.secondsLeft, 600);

  server.clock.advance(10 * MINUTE - 1);
  const request = await ok(member.upload('/me/verification', SHORT_CLIP));
  assert.equal((await itemOf('verifications', request)).posePrompt, pose.posePrompt);
  server.clock.advance(1);
  await refused(member.upload('/me/verification', SHORT_CLIP), 409, 'pose_expired');
});

test('asking again, from any device, gives the same pose and uses up none', async () => {
  const member = await server.member();
  const ask = () => ok(member.post('/me/verification/pose'));
  const [first, second] = await Promise.all([ask(), ask()]);
  assert.deepEqual(second, first);
  server.clock.advance(MINUTE);
  for (let count = 0; count < 12; count += 1) {
    assert.deepEqual(await ask(), { ...first, secondsLeft: 540 });
  }
  server.clock.advance(4 * MINUTE);
  assert.equal((await ask()).secondsLeft, 600);
});

test('a selfie of a pose that has since been replaced is refused', async () => {
  const member = await server.member();
  const { posePrompt } = await ok(member.post('/me/verification/pose'));
  const send = (filmed) =>
    member.upload(`/me/verification?posePrompt=${encodeURIComponent(filmed)}`, SHORT_CLIP);
  await refused(send('Stand on one leg'), 409, 'pose_expired');
  await ok(send(posePrompt));
});

test('poses differ, and after ten in a day the last one stands, and then there is no other', async () => {
  const member = await server.member();
  const ask = () => member.post('/me/verification/pose');
  const poses = [];
  while (poses.length < 10) {
    poses.push(await ok(ask()));
    server.clock.advance(8 * MINUTE);
  }
  assert.ok(new Set(poses.map((pose) => pose.posePrompt)).size > 1);
  assert.deepEqual(await ok(ask()), { ...poses.at(-1), secondsLeft: 120 });
  server.clock.advance(2 * MINUTE);
  assert.match((await refused(ask(), 429, 'rate_limited')).message, /10 poses a day/);
});

test('a selfie over 15 seconds is refused, and sending one again replaces the request', async () => {
  const member = await server.member();
  const first = await itemOf('verifications', await askToVerify(member));
  await refused(
    member.upload('/me/verification', await clip({ seconds: 16 })),
    422,
    'video_too_long',
  );
  await ok(member.upload('/me/verification', await clip({ seconds: 15 })));
  assert.deepEqual(await selfieFiles(first), []);
  await refused(decide('verifications', first, 'approve'), 404, 'not_found');
});

test('changing the birth date removes the badge, and other edits do not', async () => {
  const member = await server.member();
  await verify(member);
  await ok(member.put('/me/profile', { ...member.profile, city: undefined, bio: 'New words' }));
  await assertStatus(member, 'verified');
  await ok(member.patch('/me/profile', { birthDate: '1997-04-12' }));
  await assertStatus(member, 'none');
});

test('the badge stays while one verified photo does', async () => {
  const member = await server.member();
  const [first] = member.profile.photoPaths;
  const second = await newPhoto(member);
  await setPhotos(member, first, second);
  await verify(member);
  const later = await newPhoto(member);
  await setPhotos(member, later, second);
  await assertStatus(member, 'verified');
  await setPhotos(member, later);
  await assertStatus(member, 'none');
});

test('a moderator removing the last verified photo removes the badge', async () => {
  const member = await server.member();
  await verify(member);
  const { photoPaths } = member.profile;
  await setPhotos(member, ...photoPaths, await newPhoto(member));
  await ok(decide('reports', await report(viewer, member), 'approve', { remove: { photoPaths } }));
  await assertStatus(member, 'none');
});

test('a request verifies only photos that the moderator was shown', async () => {
  const member = await server.member();
  const [shown] = member.profile.photoPaths;
  const [hidden, added] = [await newPhoto(member), await newPhoto(member)];
  await setPhotos(member, shown, hidden);
  const request = await askToVerify(member);
  await setPhotos(member, shown, added);
  const item = await itemOf('verifications', request);
  assert.deepEqual(
    item.member.photos.map(({ path }) => path),
    [shown],
  );

  await ok(decide('verifications', request, 'approve'));
  await setPhotos(member, added);
  await assertStatus(member, 'none');
});

test('swapping every photo, or the birth date, withdraws a waiting request', async () => {
  const member = await server.member();
  for (const changes of [{ photoPaths: [await newPhoto(member)] }, { birthDate: '1990-01-01' }]) {
    const item = await itemOf('verifications', await askToVerify(member));
    await ok(member.patch('/me/profile', changes));
    await refused(decide('verifications', item, 'approve'), 404, 'not_found');
    await assertStatus(member, 'none');
    await server.runJobs();
    assert.deepEqual(await selfieFiles(item), []);
  }
});
