import { Piscina } from 'piscina';
import sharp from 'sharp';
import { GREY_SIDE } from './fingerprint.js';

/** @import { Context } from '../../platform/context.js' */
/** @import { Pixels } from '../media/images/render.js' */
/** @import { Fingerprint } from './fingerprint.js' */

const hasher = new Piscina({
  filename: new URL('fingerprint.js', import.meta.url).href,
  name: 'fingerprintOf',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/**
 * What screening needs to know of a picture, worked out off the event loop. A classifier that fails
 * keeps nobody from adding a photo: the analysis is then incomplete, and a job repeats it.
 * @param {Pick<Context, 'log'> & { adapters: Pick<Context['adapters'], 'classifier'> }} context
 * @param {Pixels} pixels
 */
export async function analysePhoto({ adapters: { classifier }, log }, { data, info }) {
  const square = (/** @type {number} */ side) =>
    sharp(data, { raw: info }).resize(side, side, { fit: 'fill' });
  /** @type {Fingerprint | null} */
  const fingerprint = await hasher.run(await square(GREY_SIDE).greyscale().raw().toBuffer());
  try {
    const explicitScore = await classifier?.score(await square(classifier.side).raw().toBuffer());
    return { fingerprint, explicitScore, isComplete: true };
  } catch (err) {
    log.error({ err }, 'The photo classifier failed');
    return { fingerprint, isComplete: false };
  }
}
