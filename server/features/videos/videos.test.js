import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { SHORT_CLIP, reviewing } from '../../testing/reviews.js';
import { ok, refused, startServer } from '../../testing/server.js';
import { clip } from '../../testing/videos.js';

const server = await startServer();
const { approvedVideo, decide, download, itemOf, storedFiles } = await reviewing(server);
const viewer = await server.member();
const shownUrl = async (owner) => (await ok(viewer.get(`/profiles/${owner.id}`))).videoUrl;
const ownVideo = async (owner) => (await ok(owner.get('/me'))).video;

test('a 30-second video is in review, and others see it only after approval', async () => {
  const owner = await server.member();
  const socket = await owner.connect();
  const video = await ok(owner.upload('/me/video', await clip({ seconds: 30 })));
  assert.deepEqual([video.status, video.durationSec], ['in_review', 30]);
  assert.deepEqual(await ownVideo(owner), video);
  assert.equal(await shownUrl(owner), null);

  assert.equal((await download((await itemOf('videos', video)).mediaUrl)).status, 200);
  await ok(decide('videos', video, 'approve'));
  assert.deepEqual(await socket.next('review:decided'), { kind: 'video', approved: true });
  assert.equal((await ownVideo(owner)).status, 'approved');

  const part = await download(await shownUrl(owner), { range: 'bytes=4-7' });
  assert.deepEqual([part.status, String(part.contents)], [206, 'ftyp']);
  assert.equal(part.headers.get('content-type'), 'video/mp4');
});

test('a rejected video shows its reason, and its file is erased once the decision is final', async () => {
  const owner = await server.member();
  const video = await ok(owner.upload('/me/video', SHORT_CLIP));
  await ok(decide('videos', video, 'reject', { reason: ' Shows a phone number ' }));
  const rejected = { status: 'rejected', rejectReason: 'Shows a phone number', url: null };
  assert.deepEqual(await ownVideo(owner), { ...video, ...rejected });
  assert.equal((await download(video.url)).status, 404);
  server.clock.advance(90 * DAY);
  // One job lets go of it, and the next sweep erases it.
  await server.runJobs();
  await server.runJobs();
  assert.deepEqual(await storedFiles(video.storagePath), []);
});

test('a replacement is reviewed afresh', async () => {
  const owner = await server.member();
  const first = await approvedVideo(owner);
  const second = await ok(owner.upload('/me/video', SHORT_CLIP));
  assert.equal(second.status, 'in_review');
  assert.equal(await shownUrl(owner), null);
  assert.equal((await download(first.url)).status, 404);
});

test('approving a video that was replaced meanwhile approves nothing', async () => {
  const owner = await server.member();
  const watched = await ok(owner.upload('/me/video', SHORT_CLIP));
  await ok(owner.upload('/me/video', SHORT_CLIP));
  await refused(decide('videos', watched, 'approve'), 404, 'not_found');
  assert.equal(await shownUrl(owner), null);
});

test('a deleted video is gone at once, and deleting again is harmless', async () => {
  const owner = await server.member();
  const video = await approvedVideo(owner);
  const url = await shownUrl(owner);
  await ok(owner.delete('/me/video'));
  await ok(owner.delete('/me/video'));
  assert.deepEqual([await ownVideo(owner), await shownUrl(owner)], [null, null]);
  assert.equal((await download(url)).status, 404);
  assert.deepEqual(await storedFiles(video.storagePath), []);
});

test('uploads at the same moment leave one video', async () => {
  const owner = await server.member();
  const videos = await Promise.all([1, 2, 3].map(() => ok(owner.upload('/me/video', SHORT_CLIP))));
  const kept = await Promise.all(videos.map((video) => storedFiles(video.storagePath)));
  assert.deepEqual(kept.flat(), [`${(await ownVideo(owner)).storagePath}.video.mp4`]);
});

test('a video needs a profile', async () => {
  await refused((await server.signIn()).upload('/me/video', SHORT_CLIP), 409, 'profile_required');
});
