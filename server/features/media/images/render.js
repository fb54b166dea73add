import sharp from 'sharp';
import { openImage } from './openImage.js';

const CARD = { width: 1080, height: 1440 };
const THUMBNAIL = { width: 240, height: 240 };
const LOGO_SIZE = 256;

/**
 * A photo as it is served: upright, in two sizes, with no metadata.
 * @param {string | Buffer} source a file's path or contents
 */
export function renderPhoto(source) {
  return openImage(source, CARD.height, async (image) => {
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
  return openImage(source, LOGO_SIZE, async (image) => ({
    'logo.png': await image
      .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'white' })
      .flatten({ background: 'white' })
      .png()
      .toBuffer(),
  }));
}
