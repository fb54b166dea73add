import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { ffmpegTranscoder } from '../adapters/ffmpeg.js';

const checked = new Set();
const prepared = new Map();

async function hashOf(path) {
  return createHash('sha1')
    .update(await readFile(path))
    .digest('hex');
}

/** The real ffmpeg, run once for each different video: most tests upload the same one. */
export function cachingTranscoder() {
  const ffmpeg = ffmpegTranscoder('ffmpeg');
  return {
    async check(source, facts) {
      const hash = await hashOf(source);
      if (!checked.has(hash)) await ffmpeg.check(source, facts);
      checked.add(hash);
    },
    async prepare(source, target, ...rest) {
      const hash = await hashOf(source);
      if (prepared.has(hash)) return writeFile(target, prepared.get(hash));
      await ffmpeg.prepare(source, target, ...rest);
      prepared.set(hash, await readFile(target));
    },
  };
}
