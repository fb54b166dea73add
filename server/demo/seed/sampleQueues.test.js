import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient, ok } from '../../testing/client.js';
import { createTestDatabase } from '../../testing/database.js';
import { clip, probe } from '../../testing/videos.js';
import { startDemo } from '../startDemo.js';

async function open(t, { empty = false, env } = {}) {
  const { db, close } = await createTestDatabase({ purpose: 'demo' });
  const options = { port: 0, host: '127.0.0.1', data: ':memory:', empty, db };
  const demo = await startDemo(options, { LOG_LEVEL: 'error', ...env });
  t.after(() => demo.close().then(close));
  const url = `http://127.0.0.1:${demo.port}`;
  return {
    enter: async (as) =>
      createClient(url, (await ok(createClient(url).post('/demo/sign-in', { as }))).accessToken),
    watch: async (path) => probe(Buffer.from(await (await fetch(url + path)).arrayBuffer())),
  };
}

const countsFor = async (moderator) => ok((await moderator).get('/moderation/counts'));

test('the sample moderator finds items with playable clips, and more when they run out', async (t) => {
  const { enter, watch } = await open(t);
  const { items: deck } = await ok((await enter('member')).get('/discover?limit=10'));
  const { videoUrl } = deck.find((card) => card.videoUrl);
  assert.equal((await watch(videoUrl)).picture.codec_name, 'h264');

  const full = { verifications: 3, videos: 3, reports: 4, flags: 4, appeals: 1 };
  await enter('moderator');
  const moderator = await enter('moderator');
  assert.deepEqual(await countsFor(moderator), full);

  const flagged = (await ok(moderator.get('/moderation/flags'))).items;
  const kinds = flagged.map(({ flags }) => flags.map(({ kind }) => kind).join());
  assert.deepEqual(kinds, [...Array(3).fill('text,duplicate_photo'), 'explicit_photo']);
  const ring = await ok(moderator.get(`/moderation/users/${flagged[0].userId}`));
  assert.deepEqual([ring.sameMailbox.length, ring.samePhotos.length], [2, 2]);

  for (const queue of Object.keys(full)) {
    const { items } = await ok(moderator.get(`/moderation/${queue}`));
    if (queue === 'reports') assert.equal(items[0].evidence.messages.length, 5);
    if (items[0].mediaUrl)
      assert.equal(Number((await watch(items[0].mediaUrl)).format.duration), 4);
    for (const { id } of items) await ok(moderator.post(`/moderation/${queue}/${id}/approve`));
  }
  assert.deepEqual(await countsFor(enter('moderator')), full);
});

test('an empty demo has empty queues', async (t) => {
  const { enter } = await open(t, { empty: true });
  assert.deepEqual(await countsFor(enter('moderator')), {
    verifications: 0,
    videos: 0,
    reports: 0,
    flags: 0,
    appeals: 0,
  });
});

test('without ffmpeg there are no sample clips, and uploads still work', async (t) => {
  const { enter, watch } = await open(t, { env: { FFMPEG_PATH: 'no-such-program' } });
  assert.deepEqual(await countsFor(enter('moderator')), {
    verifications: 0,
    videos: 0,
    reports: 4,
    flags: 4,
    appeals: 1,
  });
  const { url } = await ok((await enter('member')).upload('/me/video', await clip()));
  assert.equal((await watch(url)).picture.nb_read_frames, '5');
});
