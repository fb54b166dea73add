import { readFile } from 'node:fs/promises';
import readExif from 'exif-reader';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { MAX_PHOTO_PIXELS } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';

const FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const CARD = { width: 1080, height: 1440 };
const THUMBNAIL = { width: 240, height: 240 };
const LOGO_SIZE = 256;
const EXIF_TURNS = new Map([
  [3, 180],
  [6, 90],
  [8, 270],
]);
/** Some phones write JPEGs that draw a warning and are fine. */
const LENIENT = /** @type {const} */ ({ failOn: 'error' });

// sharp cannot decode HEIC, and the decoder that can blocks its thread for half a second. It
// takes 13 bytes a pixel, so there is only one.
const heicDecoder = new Piscina({
  filename: new URL('decodeHeic.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

// Each image is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

/**
 * A photo as it is served: upright, in two sizes, with no metadata.
 * @param {string | Buffer} source a file's path or contents
 */
export function renderPhoto(source) {
  return render(source, async (image) => {
    const { data, info } = await image
      .resize({ ...CARD, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = () => sharp(data, { raw: info });
    const [card, thumbnail] = await Promise.all([
      pixels().jpeg({ quality: 82, progressive: true }).toBuffer(),
      pixels().resize(THUMBNAIL).jpeg({ quality: 80 }).toBuffer(),
    ]);
    return { 'card.jpg': card, 'thumbnail.jpg': thumbnail };
  });
}

/** @param {string | Buffer} source a file's path or contents */
export function renderLogo(source) {
  return render(source, async (image) => ({
    'logo.png': await image
      .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'white' })
      .flatten({ background: 'white' })
      .png()
      .toBuffer(),
  }));
}

/**
 * Judges an image by its content, whatever it is called.
 * @template Files
 * @param {string | Buffer} source
 * @param {(upright: import('sharp').Sharp) => Promise<Files>} draw
 */
async function render(source, draw) {
  const metadata = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new Refusal('invalid_photo')));
  const { format, compression, width, height } = metadata;
  if (!FORMATS.has(format)) throw new Refusal('invalid_photo');
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
    throw new Refusal('too_large', { message });
  }
  try {
    const isHeic = compression === 'hevc';
    return await draw(
      isHeic ? await openHeic(source, metadata) : sharp(source, LENIENT).autoOrient(),
    );
  } catch (cause) {
    const message = 'That photo is damaged or incomplete. Try another.';
    throw new Refusal('invalid_photo', { message }, { cause });
  }
}

/**
 * Phones put a HEIC's rotation in an `irot` box, which the decoder applies. Some converters
 * leave only the EXIF tag.
 * @param {string | Buffer} source
 * @param {import('sharp').Metadata} metadata
 */
async function openHeic(source, { width, height, exif, icc }) {
  const contents = typeof source === 'string' ? await readFile(source) : source;
  const heic = { contents, pixels: width * height, icc, longestSide: CARD.height };
  const png = await heicDecoder.run(heic);
  const orientation = exif && !contents.includes('irot') && readExif(exif).Image?.Orientation;
  return sharp(png).rotate(EXIF_TURNS.get(orientation || 1) ?? 0);
}
