import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

const HEADER_BYTES = 16;
const ESSENTIAL_BOXES = new Set(['mdat', 'moov', 'moof']);

/**
 * Whether a video file ends in the middle of one of its parts. Players show what there is of such
 * a file without complaint. This blocks, so it is for a worker thread.
 * @param {string} filePath
 * @param {'mp4' | 'webm'} container
 */
export function isCutOff(filePath, container) {
  const lengthOf = container === 'mp4' ? boxLength : elementLength;
  const file = openSync(filePath, 'r');
  try {
    const { size } = fstatSync(file);
    const header = Buffer.alloc(HEADER_BYTES);
    let position = 0;
    while (position < size) {
      readSync(file, header.fill(0), 0, HEADER_BYTES, position);
      position += lengthOf(header, size - position);
    }
    return position > size;
  } finally {
    closeSync(file);
  }
}

/**
 * @param {Buffer} header
 * @param {number} left bytes to the end of the file
 */
function boxLength(header, left) {
  const short = header.readUInt32BE(0);
  const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short;
  if (length < 8) return left;
  // Some phones append notes of their own, which read as a box of any length.
  return ESSENTIAL_BOXES.has(header.toString('latin1', 4, 8)) ? length : Math.min(length, left);
}

/**
 * A WebM element is an id, a size and its contents. The leading zeros of each number give its width.
 * @param {Buffer} header
 * @param {number} left
 */
function elementLength(header, left) {
  const widthAt = (/** @type {number} */ index) => Math.clz32(header[index]) - 23;
  const idWidth = widthAt(0);
  const sizeWidth = widthAt(idWidth);
  if (idWidth > 4 || sizeWidth > 8) return left;
  const mask = (1n << BigInt(7 * sizeWidth)) - 1n;
  const size = BigInt(`0x${header.toString('hex', idWidth, idWidth + sizeWidth)}`) & mask;
  // A live recording leaves sizes open, as all ones. Its contents are then read one by one.
  return idWidth + sizeWidth + (size === mask ? 0 : Number(size));
}
