import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { PHOTO_WIDTHS } from '../../../../src/common/rules/index.js';
import { openImage } from './openImage.js';

/** @typedef {{ data: Buffer, info: { width: number, height: number, channels: import('sharp').Channels } }} Pixels */

const CARD = { width: 1080, height: 1440 };
const THUMBNAIL = { width: 240, height: 240 };
const PLACEHOLDER_SIDE = 32;
const LOGO_SIZE = 256;

/** @param {Pixels} pixels */
const imageOf = ({ data, info }) => sharp(data, { raw: info });

/**
 * A photo's pixels: upright, in sRGB, no larger than a card, and with no metadata.
 * @param {string | Buffer} source a file's path or contents
 * @returns {Promise<Pixels>}
 */
export function decodePhoto(source) {
  return openImage(source, CARD.height, (image) =>
    image
      .resize({ ...CARD, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
}

/**
 * @param {Pixels} pixels
 * @returns {Promise<Record<string, Buffer>>} by file name
 */
export async function renderJpegs(pixels) {
  return {
    'card.jpg': await imageOf(pixels).jpeg({ quality: 82, progressive: true }).toBuffer(),
    'thumbnail.jpg': await imageOf(pixels).resize(THUMBNAIL).jpeg({ quality: 80 }).toBuffer(),
  };
}

/**
 * @param {Pixels} pixels
 * @returns {Promise<Record<string, Buffer>>} by file name
 */
export async function renderWebps(pixels) {
  const files = PHOTO_WIDTHS.map(async (width) => [
    `${width}.webp`,
    await imageOf(pixels)
      .resize({ width, withoutEnlargement: true })
      .webp({ quality: 75 })
      .toBuffer(),
  ]);
  return Object.fromEntries(await Promise.all(files));
}

/**
 * @param {Pixels} pixels
 * @returns {Promise<string>} a ThumbHash in base64
 */
export async function renderPlaceholder(pixels) {
  const { data, info } = await imageOf(pixels)
    .resize(PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** @param {string | Buffer} source a file's path or contents */
export function renderLogo(source) {
  return openImage(source, LOGO_SIZE, async (image) => ({
    'logo.png': await image
      .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'white' })
      .flatten({ background: 'white' })
      .png()
      .toBuffer(),
  }));
}
