import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { MAX_VIDEO_BYTES } from '../../../src/common/rules/index.js';
import { DAY, HOUR } from '../../platform/clock.js';
import { reviewing } from '../../testing/reviews.js';
import { SMALL_PHOTO, ok, startServer } from '../../testing/server.js';
import { registerMedia, storageKey } from './library.js';
import { pinMedia, unpinMedia } from './pins.js';
import { SCRATCH_PREFIX, withScratchFolder } from './scratch.js';
import { photoUrls, videoUrl } from './urls.js';

const server = await startServer();
const { approvedVideo, download, storedFiles } = await reviewing(server);

/** Gives the server a temporary folder that no other process writes to. */
async function privateScratch(t) {
  const shared = tmpdir();
  const folder = await mkdtemp(join(shared, 'gift-dating-test-'));
  process.env.TMPDIR = folder;
  t.after(() => rm(folder, { recursive: true }).finally(() => (process.env.TMPDIR = shared)));
  return folder;
}

function startUpload(member, headers) {
  const upload = request(`${server.url}/api/me/video`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  }).on('error', () => {});
  upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  upload.write(Buffer.alloc(100_000));
  return upload;
}

test('uploads that nothing uses are swept after a day, and the rest stay', async () => {
  const member = await server.member();
  const upload = () => ok(member.upload('/me/photos', SMALL_PHOTO));
  const [takenDown] = member.profile.photos;
  const [inUse, neverUsed] = [await upload(), await upload()];
  await ok(member.patch('/me/profile', { photoPaths: [inUse.path] }));
  assert.deepEqual(await storedFiles(takenDown.path), [], 'a removed photo is erased at once');
  const video = await approvedVideo(member);
  const { logoPath } = await server.charity();

  server.clock.advance(DAY - HOUR);
  await server.runJobs();
  assert.equal((await storedFiles(neverUsed.path)).length, 5);
  server.clock.advance(HOUR);
  await server.runJobs();
  const paths = [takenDown.path, neverUsed.path, inUse.path, video.storagePath, logoPath];
  const files = await Promise.all(paths.map((path) => storedFiles(path)));
  assert.deepEqual(
    files.map((found) => found.length),
    [0, 0, 5, 1, 1],
  );
});

test('pinned media stays for moderators alone through removal and erasure, until it is unpinned', async () => {
  const { scope, transact } = server.context;
  const member = await server.member();
  const [photo] = member.profile.photos;
  const video = await approvedVideo(member);
  const holderId = crypto.randomUUID();
  await transact((tx) => pinMedia(tx, holderId, [photo.path, video.storagePath]));
  const statuses = (audience) =>
    Promise.all(
      [
        photoUrls(scope(), photo.path, audience).url,
        videoUrl(scope(), video.storagePath, audience),
      ].map(async (url) => (await download(url)).status),
    );

  const { path } = await ok(member.upload('/me/photos', SMALL_PHOTO));
  await ok(member.patch('/me/profile', { photoPaths: [path] }));
  await ok(member.delete('/me/video'));
  assert.deepEqual(await statuses('member'), [404, 404]);
  await ok(member.delete('/me'));
  server.clock.advance(30 * DAY);
  await server.runJobs();
  assert.deepEqual(await storedFiles(path), []);
  assert.deepEqual(await statuses('moderator'), [200, 200]);

  await unpinMedia(scope(), [holderId]);
  await server.runJobs();
  assert.deepEqual([await storedFiles(photo.path), await storedFiles(video.storagePath)], [[], []]);
});

test('a file that storage failed to erase is not served, and the sweep erases it later', async (t) => {
  const member = await server.member();
  const video = await approvedVideo(member);
  t.mock.method(server.context.log, 'error', () => {});
  const outage = t.mock.method(server.context.adapters.storage, 'remove', () =>
    Promise.reject(new Error('Storage is down')),
  );
  await ok(member.delete('/me/video'));
  assert.equal((await download(video.url)).status, 404);
  assert.equal((await storedFiles(video.storagePath)).length, 1);
  outage.mock.restore();
  await server.runJobs();
  assert.deepEqual(await storedFiles(video.storagePath), []);
});

test('a half-written file that a killed process left is swept', async () => {
  const path = await registerMedia(server.context.scope(), 'selfie', (await server.member()).id);
  const draft = `${encodeURIComponent(storageKey(path, 'video.mp4'))}+unfinished`;
  await writeFile(join(server.mediaDir, 'drafts', draft), 'half a selfie');
  server.clock.advance(DAY);
  await server.runJobs();
  assert.deepEqual(await storedFiles('unfinished'), []);
});

test('an aborted upload leaves no file', { timeout: 60_000 }, async (t) => {
  const member = await server.member();
  const [scratch, before] = [await privateScratch(t), await storedFiles()];
  const upload = startUpload(member);
  while ((await readdir(scratch, { recursive: true })).length < 2) await setTimeout(10);
  upload.destroy();
  while ((await readdir(scratch)).length) await setTimeout(10);
  assert.deepEqual(await storedFiles(), before);
  assert.equal((await ok(member.get('/me'))).video, null);
});

test('a video over the size limit is refused before it is sent', async () => {
  const upload = startUpload(await server.member(), { 'content-length': MAX_VIDEO_BYTES * 2 });
  const [response] = await once(upload, 'response');
  assert.equal(response.statusCode, 413);
  assert.match(String(await response.toArray()), /at most 500 MB/);
  upload.destroy();
});

test('scratch folders that a killed process left are swept, and no others', async (t) => {
  const scratch = await privateScratch(t);
  const yesterday = new Date(Date.now() - DAY);
  const { pid: endedPid } = spawnSync('true');
  const [old, ended, earlierSelf, running] = [
    `${process.ppid}-old`,
    `${endedPid}-a`,
    `${process.pid}-before-a-restart`,
    `${process.ppid}-busy`,
  ].map((name) => SCRATCH_PREFIX + name);
  for (const name of [old, ended, earlierSelf, running, 'unrelated'])
    await mkdir(join(scratch, name));
  for (const name of [old, 'unrelated']) await utimes(join(scratch, name), yesterday, yesterday);
  await withScratchFolder(async (own) => {
    await server.runJobs();
    assert.deepEqual((await readdir(scratch)).sort(), [running, basename(own), 'unrelated'].sort());
  });
});
