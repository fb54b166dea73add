import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), 'gift-dating-clips-'));
process.once('exit', () => rmSync(folder, { recursive: true }));

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';

/** The bytes that ffmpeg makes from these arguments, which are split at spaces. */
export async function ffmpeg(args, format, input) {
  const target = join(folder, randomUUID());
  const source = input ? ['-i', await save(input)] : [];
  await run('ffmpeg', ['-v', 'error', ...source, ...args.split(/ +/), '-f', format, target]);
  return readFile(target);
}

/** A test pattern, by default as a small H.264 MP4 with sound. */
export function clip({
  seconds = 1,
  size = '64x48',
  silent,
  format = 'mp4',
  codec = H264,
  extra = '',
} = {}) {
  const sound = silent ? '' : '-f lavfi -i sine=sample_rate=8000';
  const picture = `-f lavfi -i testsrc=size=${size}:rate=5`;
  return ffmpeg(`${picture} ${sound} -t ${seconds} ${codec} ${extra}`.trim(), format);
}

/** What ffprobe says of a video: its `format`, and its `picture` and `sound` streams. */
export async function probe(contents) {
  const args = '-v error -count_frames -show_format -show_streams -of json'.split(' ');
  const { format, streams } = JSON.parse(
    (await run('ffprobe', [...args, await save(contents)])).stdout,
  );
  const stream = (type) => streams.find((found) => found.codec_type === type);
  return { format, streams, picture: stream('video'), sound: stream('audio') };
}

export async function save(contents) {
  const path = join(folder, randomUUID());
  await writeFile(path, contents);
  return path;
}
