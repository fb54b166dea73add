import { readFile } from 'node:fs/promises';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { MAX_PHOTO_PIXELS } from '../../../../src/common/rules/index.js';
import { Refusal } from '../../../platform/errors.js';
import { differsFromSrgb } from './colour.js';
import { readHeif } from './heif.js';

/** @import { Metadata, Sharp } from 'sharp' */

const FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
/** Some phones write JPEGs that draw a warning and are fine. */
const LENIENT = /** @type {const} */ ({ failOn: 'error' });

// For what sharp cannot do. Decoding a HEIC blocks a thread for half a second and takes 13 bytes a
// pixel, so there is only one.
const decoder = new Piscina({
  filename: new URL('decode.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

// Each image is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

/**
 * Recognises an image by its content, whatever it is called, and hands it to `draw` upright and in
 * its true colours.
 * @template Result
 * @param {string | Buffer} source a file's path or contents
 * @param {number} longestSide the most that `draw` needs
 * @param {(image: Sharp) => Promise<Result>} draw
 */
export async function openImage(source, longestSide, draw) {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new Refusal('invalid_photo')));
  const { format, width, height } = metadata;
  if (!FORMATS.has(format)) throw new Refusal('invalid_photo');
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
    throw new Refusal('too_large', { message });
  }
  try {
    return await draw(
      format === 'heif'
        ? await openHeif(source, metadata, longestSide)
        : sharp(source, LENIENT).autoOrient(),
    );
  } catch (cause) {
    const message = 'That photo is damaged or incomplete. Try another.';
    throw new Refusal('invalid_photo', { message }, { cause });
  }
}

/**
 * @param {string | Buffer} source a HEIC or an AVIF
 * @param {Metadata} metadata
 * @param {number} longestSide
 */
async function openHeif(source, { compression, width, height, exif, icc }, longestSide) {
  const contents = typeof source === 'string' ? await readFile(source) : source;
  const { colour, exifTurn } = readHeif(contents, exif);
  const heic = { contents, pixels: width * height, icc, longestSide };
  const image =
    compression === 'hevc'
      ? sharp(await decoder.run(heic, { name: 'decodeHeic' })).rotate(exifTurn)
      : sharp(contents, LENIENT).autoOrient();
  if (icc || !colour || !differsFromSrgb(colour)) return image;

  const { data, info } = await image
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('rgb16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });
  const samples = new Uint16Array(data.buffer, data.byteOffset, data.length / 2);
  const pixels = await decoder.run({ samples, codes: colour }, { name: 'toSrgb' });
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 3 } });
}
