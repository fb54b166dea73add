import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { test } from 'node:test';
import { clip, probe, save } from '../testing/videos.js';
import { ffmpegTranscoder } from './ffmpeg.js';
import { convertArguments } from './ffmpegArguments.js';

const FACTS = { container: 'mp4', seconds: 1, codec: '', width: 64, height: 48, hdr: null };
const source = await save(await clip());

test('a file is read only as its stated container, never as a list of other files', async () => {
  const list = await save(`ffconcat version 1.0\nfile ${basename(source)}\n`);
  const prepared = ffmpegTranscoder('ffmpeg').prepare(list, `${list}.out`, FACTS);
  await assert.rejects(prepared, (error) => error.body.code === 'invalid_video');
  assert.equal(existsSync(`${list}.out`), false);
});

test('when too many videos wait, the next is refused and the rest are done', async () => {
  const { check } = ffmpegTranscoder('ffmpeg');
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => check(source, FACTS)));
  assert.equal(outcomes.at(-1).reason.body.code, 'unavailable');
  assert.ok(outcomes.slice(0, 16).every(({ status }) => status === 'fulfilled'));
});

test('a missing program is our fault, and is not blamed on the video', async () => {
  const prepared = ffmpegTranscoder('no-such-program').prepare(source, `${source}.out`, FACTS);
  await assert.rejects(prepared, { code: 'ENOENT' });
});

test('ffmpeg stops by itself when the server is no longer there to read from it', async () => {
  const long = await save(await clip({ seconds: 60 }));
  const args = convertArguments(long, `${long}.out`, { ...FACTS, seconds: 60 });
  // At its own speed, which would take the whole minute.
  const child = spawn('ffmpeg', ['-re', ...args], { stdio: ['ignore', 'pipe', 'ignore'] });
  await once(child.stdout, 'data');
  child.stdout.destroy();
  await once(child, 'exit');
  assert.ok((await probe(await readFile(`${long}.out`))).format.duration < 30);
});
