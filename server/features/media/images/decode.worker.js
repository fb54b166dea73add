import { crc32, deflateSync } from 'node:zlib';
import decode from 'heic-decode';
import sharp from 'sharp';

export { toSrgb } from './colour.js';

/** @typedef {Awaited<ReturnType<typeof decode>>} Pixels */
/** @typedef {{ width: number, height: number, decode: () => Promise<Pixels> }} Picture */

/** A PNG's signature and header, which its colour profile follows. */
const PNG_HEADER_BYTES = 33;

/**
 * Turns a HEIC into a PNG, shrunk here so that its full-size pixels are never copied.
 * @param {object} heic
 * @param {Uint8Array} heic.contents
 * @param {number} heic.pixels in its main picture, which has passed the size limit
 * @param {Uint8Array} [heic.icc] its colour profile, which the decoder ignores
 * @param {number} heic.longestSide of the result
 * @returns {Promise<Uint8Array>}
 */
export async function decodeHeic({ contents, pixels, icc, longestSide }) {
  // The library's types leave out the sizes and `dispose`.
  const pictures = /** @type {Picture[] & { dispose: () => void }} */ (
    await decode.all({ buffer: contents })
  );
  try {
    // A file can hold several pictures, and the first need not be the main one.
    const main = pictures.find(({ width, height }) => width * height === pixels);
    if (!main) throw new Error('The HEIC has no picture of its stated size');
    const { data, width, height } = await main.decode();
    const png = await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .png({ compressionLevel: 0 })
      .toBuffer();
    return icc ? withProfile(png, icc) : png;
  } finally {
    pictures.dispose();
  }
}

/**
 * sharp converts colours from a profile only when it finds that profile in a file.
 * @param {Buffer} png
 * @param {Uint8Array} icc
 */
function withProfile(png, icc) {
  const chunk = Buffer.concat([Buffer.from('iCCPheic\0\0', 'latin1'), deflateSync(icc)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(chunk.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(chunk));
  const [header, rest] = [png.subarray(0, PNG_HEADER_BYTES), png.subarray(PNG_HEADER_BYTES)];
  return Buffer.concat([header, length, chunk, checksum, rest]);
}
