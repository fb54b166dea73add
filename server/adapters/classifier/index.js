import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';
import { MINUTE } from '../../platform/clock.js';
import { SetupError } from '../../platform/errors.js';

/** Where `npm run build` puts the model. */
export const MODEL_FOLDER = fileURLToPath(new URL('../../../dist/classifier', import.meta.url));

export const isClassifierBuilt = () => existsSync(join(MODEL_FOLDER, 'model.json'));

/** @param {{ CLASSIFY_PHOTOS: boolean }} settings */
export function openClassifier({ CLASSIFY_PHOTOS }) {
  if (!CLASSIFY_PHOTOS) return undefined;
  if (isClassifierBuilt()) return nsfwClassifier(MODEL_FOLDER);
  throw new SetupError(
    'The photo classifier is missing. Run `npm run build`, or set CLASSIFY_PHOTOS=false.',
  );
}

/**
 * nsfwjs's MobileNetV2Mid, in a worker that starts on first use and ends when it is idle.
 * @param {string} folder
 * @returns {import('../types.js').Classifier}
 */
export function nsfwClassifier(folder) {
  const worker = new Piscina({
    filename: new URL('classify.worker.js', import.meta.url).href,
    workerData: folder,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * MINUTE,
  });
  return { side: 224, score: (pixels) => worker.run(pixels) };
}
