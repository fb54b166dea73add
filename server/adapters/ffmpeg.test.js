import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { clip, save } from '../testing/videos.js';
import { ffmpegTranscoder } from './ffmpeg.js';

const FACTS = { container: 'mp4', seconds: 1, codec: '', width: 64, height: 48, hdr: null };
const source = await save(await clip());

test('a file is read only as its stated container, never as a list of other files', async () => {
  const list = await save(`ffconcat version 1.0\nfile ${basename(source)}\n`);
  const prepared = ffmpegTranscoder('ffmpeg').prepare(list, `${list}.out`, FACTS);
  await assert.rejects(prepared, (error) => error.body.code === 'invalid_video');
  assert.equal(existsSync(`${list}.out`), false);
});

test('when too many videos wait, the next is refused and the rest are done', async () => {
  const { prepare } = ffmpegTranscoder('ffmpeg');
  const outcomes = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => prepare(source, `${source}.${index}`, FACTS)),
  );
  assert.equal(outcomes.at(-1).reason.body.code, 'unavailable');
  assert.ok(outcomes.slice(0, 16).every(({ status }) => status === 'fulfilled'));
});

test('a missing program is our fault, and is not blamed on the video', async () => {
  const prepared = ffmpegTranscoder('no-such-program').prepare(source, `${source}.out`, FACTS);
  await assert.rejects(prepared, { code: 'ENOENT' });
});
