import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { SAMPLE_MEMBERS } from '../../demo/samples/members.js';
import { drawPhotos } from '../../demo/samples/photos.js';
import { nsfwClassifier } from './index.js';

const EXTRACT = fileURLToPath(new URL('../../../scripts/extract-classifier.mjs', import.meta.url));

test('the real model, as the build extracts it, scores ordinary pictures low', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'gift-dating-test-'));
  t.after(() => rm(folder, { recursive: true }));
  await promisify(execFile)(process.execPath, [EXTRACT, folder]);
  const { side, score } = nsfwClassifier(folder);

  const scores = [];
  for (const drawing of SAMPLE_MEMBERS.slice(0, 2).flatMap(drawPhotos)) {
    const image = sharp(Buffer.from(drawing)).resize(side, side, { fit: 'fill' }).removeAlpha();
    scores.push(await score(await image.raw().toBuffer()));
  }
  assert.ok(
    scores.every((chance) => chance > 0 && chance < 0.4),
    `Got ${scores}`,
  );
  assert.equal(new Set(scores).size, scores.length);
});
