// nsfwjs installs 116 MB, and asks for 286 MB of TensorFlow.js. The server needs one 4 MB model of
// it, so the build copies that out, into dist/classifier or the folder that is given.
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { MODEL_FOLDER } from '../server/adapters/classifier/index.js';

const require = createRequire(import.meta.url);
const library = join(dirname(require.resolve('nsfwjs')), '../..');
const read = (/** @type {string} */ name) =>
  require(join(library, 'dist/models/mobilenet_v2_mid', `${name}.min.js`));

const folder = process.argv[2] ?? MODEL_FOLDER;
const model = read('model');
/** @type {string[]} */
const shards = model.weightsManifest[0].paths;
const weights = Buffer.concat(shards.map((name) => Buffer.from(read(name), 'base64')));

await mkdir(folder, { recursive: true });
await copyFile(join(library, 'LICENSE'), join(folder, 'LICENSE'));
await writeFile(join(folder, 'weights.bin'), weights);
await writeFile(join(folder, 'model.json'), JSON.stringify(model));
