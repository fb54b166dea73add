import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'gift-dating-videos-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** A real MP4 on the phone, in the shape that `gallery.willPick` takes. */
export function sampleVideo(seconds = 1) {
  const path = join(folder, `${seconds}.mp4`);
  const pattern = `-y -v error -f lavfi -i testsrc=size=64x48:rate=5 -t ${seconds} -pix_fmt yuv420p`;
  execFileSync('ffmpeg', [...pattern.split(' '), path]);
  return { path, duration: seconds * 1000, bytes: readFileSync(path) };
}
