import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import tf from '@tensorflow/tfjs-core';
import { Piscina } from 'piscina';

/** The model's classes are drawing, hentai, neutral, porn and sexy. Swimwear is the last. */
const EXPLICIT_CLASSES = [1, 3];

const folder = Piscina.workerData;
const { modelTopology, weightsManifest } = JSON.parse(
  await readFile(join(folder, 'model.json'), 'utf8'),
);
// Its notices would be lines of plain text in the JSON log.
tf.enableProdMode();
await tf.setBackend('wasm');
const model = await loadGraphModel(
  tf.io.fromMemory({
    modelTopology,
    weightSpecs: weightsManifest[0].weights,
    weightData: new Uint8Array(await readFile(join(folder, 'weights.bin'))).buffer,
  }),
);

/** @param {Uint8Array} pixels a square in RGB */
export default function classify(pixels) {
  const side = Math.sqrt(pixels.length / 3);
  const chances = tf.tidy(() => {
    const input = tf.div(tf.tensor4d(new Float32Array(pixels), [1, side, side, 3]), 255);
    return /** @type {tf.Tensor} */ (model.predict(input)).dataSync();
  });
  return EXPLICIT_CLASSES.reduce((sum, index) => sum + chances[index], 0);
}
