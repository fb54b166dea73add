import decode from 'heic-decode';

/**
 * @param {Uint8Array} buffer
 * @returns upright RGBA pixels
 */
export default function decodeHeic(buffer) {
  return decode({ buffer });
}
