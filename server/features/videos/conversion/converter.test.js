import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { HOUR } from '../../../platform/clock.js';
import { Refusal } from '../../../platform/errors.js';
import { SHORT_CLIP, reviewing } from '../../../testing/reviews.js';
import { ok, startServer } from '../../../testing/server.js';
import { ffmpeg, save } from '../../../testing/videos.js';
import { createVideoConverter } from './converter.js';

const server = await startServer();
const { askToVerify, converted, download, itemOf, storedFiles } = await reviewing(server);
const { transcoder } = server.context.adapters;
const { prepare } = transcoder;
const ownVideo = async (owner) => (await ok(owner.get('/me'))).video;
const noticesOf = async (member) => (await ok(member.get('/notices'))).items;

// It counts as long work, but is copied and not encoded, so it costs little here.
const second = await ffmpeg(
  '-f lavfi -i color=size=1280x720:rate=30 -t 1 -preset ultrafast',
  'mp4',
);
const LONG_CLIP = await ffmpeg(`-stream_loop 39 -i ${await save(second)} -c copy`, 'mp4');

/** Holds the next conversion until `finish`. `started` gives its abort signal. */
function holdNextConversion(t) {
  let start, finish;
  const started = new Promise((resolve) => (start = resolve));
  const finished = new Promise((resolve) => (finish = resolve));
  t.after(() => finish());
  t.mock
    .method(transcoder, 'prepare')
    .mock.mockImplementationOnce(async (source, target, facts, signal) => {
      start(signal);
      await finished;
      return prepare(source, target, facts);
    });
  return { started, finish };
}

test('an upload is answered before it is converted, and moderators see it once it is', async (t) => {
  const owner = await server.member();
  const { finish } = holdNextConversion(t);
  const video = await ok(owner.upload('/me/video', LONG_CLIP));
  assert.deepEqual([video.status, video.durationSec, video.url], ['in_review', 40, null]);
  assert.equal(await itemOf('videos', video), undefined);

  finish();
  await converted();
  assert.ok(await itemOf('videos', video));
  assert.equal((await download((await ownVideo(owner)).url)).status, 200);
  assert.deepEqual(await storedFiles(video.storagePath), [`${video.storagePath}.video.mp4`]);
});

test('short clips and selfies do not wait behind a long one', async (t) => {
  const [slow, quick] = [await server.member(), await server.member()];
  const { started } = holdNextConversion(t);
  await ok(slow.upload('/me/video', LONG_CLIP));
  await started;
  const short = server.app.jobs.all.find(({ name }) => name === 'convert short videos');
  const video = await ok(quick.upload('/me/video', SHORT_CLIP));
  await ok(quick.post('/me/verification/pose'));
  const request = await ok(quick.upload('/me/verification', SHORT_CLIP));
  await short.run();
  assert.ok((await itemOf('videos', video)) && (await itemOf('verifications', request)));
  assert.equal((await ownVideo(slow)).url, null);
});

for (const [change, act] of Object.entries({
  'replaces a newer video': (owner) => ok(owner.upload('/me/video', SHORT_CLIP)),
  'revives a deleted one': (owner) => ok(owner.delete('/me/video')),
})) {
  test(`a slow conversion is stopped, and never ${change}`, async (t) => {
    await converted();
    const owner = await server.member();
    const { started, finish } = holdNextConversion(t);
    const slow = await ok(owner.upload('/me/video', LONG_CLIP));
    const signal = await started;
    const newer = await act(owner);
    assert.ok(signal.aborted);

    finish();
    await converted();
    assert.equal((await ownVideo(owner))?.id, newer?.id);
    assert.deepEqual([await storedFiles(slow.storagePath), await noticesOf(owner)], [[], []]);
  });
}

test('a file that cannot be converted is erased, and its owner is told', async (t) => {
  t.mock.method(transcoder, 'prepare', () => Promise.reject(new Refusal('invalid_video')));
  const owner = await server.member();
  const { storagePath } = await ok(owner.upload('/me/video', SHORT_CLIP));
  await askToVerify(owner);

  const { video, verification } = await ok(owner.get('/me'));
  assert.deepEqual(
    [video, verification.status, await storedFiles(storagePath)],
    [null, 'none', []],
  );
  assert.deepEqual(
    (await noticesOf(owner)).map(({ kind, review }) => `${kind} ${review}`),
    ['video_failed verification', 'video_failed video'],
  );
});

test('a conversion survives a shutdown, and a process that was killed', async (t) => {
  const owner = await server.member();
  const prepared = t.mock.method(transcoder, 'prepare', () => Promise.reject(new Error('No disk')));
  const video = await ok(owner.upload('/me/video', LONG_CLIP));
  await converted();
  const makeDue = (changes) =>
    server.db
      .updateTable('videoConversions')
      .set({ availableAt: new Date(0), ...changes })
      .execute();

  const stopping = createVideoConverter(server.context);
  prepared.mock.mockImplementation(async (_source, _target, _facts, signal) => {
    const aborted = once(signal, 'abort');
    void stopping.close();
    await aborted;
    throw signal.reason;
  });
  await makeDue();
  await Promise.all(stopping.jobs.map((job) => job.run()));
  const left = await server.db.selectFrom('videoConversions').selectAll().executeTakeFirst();
  assert.ok(left.attempts === 1 && left.availableAt <= server.clock.realNow());

  // As a killed process leaves it: claimed, until that runs out.
  prepared.mock.restore();
  await makeDue({ availableAt: new Date(+server.clock.realNow() + HOUR), attempts: 2 });
  await converted();
  assert.equal(await itemOf('videos', video), undefined);
  await makeDue();
  await converted();
  assert.ok(await itemOf('videos', video));
});

test('a fault of ours is retried five times before the owner is told', async (t) => {
  const owner = await server.member();
  const prepared = t.mock.method(transcoder, 'prepare', () => Promise.reject(new Error('No disk')));
  await ok(owner.upload('/me/video', LONG_CLIP));
  for (let round = 0; round < 6; round += 1) {
    await converted();
    await server.db
      .updateTable('videoConversions')
      .set({ availableAt: new Date(0) })
      .execute();
  }
  assert.equal(prepared.mock.callCount(), 5);
  assert.equal((await noticesOf(owner))[0].kind, 'video_failed');
});
