// HEIC and AVIF can name their colours by code, in place of a profile. sharp ignores the codes, so
// a wide-gamut picture would come out dull, and an HDR one grey.

/** @import { ColourCodes } from './heif.js' */

/** By primaries: from linear light in Rec. 2020 and Display P3 to that in sRGB, row by row. */
const TO_SRGB = new Map([
  [9, [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187]],
  [12, [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983]],
]);
const UNCHANGED = [1, 0, 0, 0, 1, 0, 0, 0, 1];
/** HDR's diffuse white, in cd/m² (ITU-R BT.2408). */
const WHITE_NITS = 203;
/** Light up to here is kept as it is, and HDR's highlights are fitted into the rest. */
const KNEE = 0.6;
const LEVELS = 4096;

/** @typedef {(signal: number) => number} Curve from 0 to 1, to linear light with white at 1 */

/** @type {Curve} */
function pq(signal) {
  const power = signal ** (1 / 78.84375);
  const light = (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** 6.277394636;
  return (light * 10_000) / WHITE_NITS;
}

/** @type {Curve} */
function hlg(signal) {
  const scene =
    signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.559911) / 0.178833) + 0.284669) / 12;
  return (scene ** 1.2 * 1000) / WHITE_NITS;
}

/** @type {Curve} */
const srgb = (signal) => (signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4);

/** By transfer characteristics. */
const HDR_CURVES = new Map([
  [16, pq],
  [18, hlg],
]);

/** @param {ColourCodes} codes */
export const differsFromSrgb = ({ primaries, transfer }) =>
  TO_SRGB.has(primaries) || HDR_CURVES.has(transfer);

/**
 * @param {{ samples: Uint16Array, codes: ColourCodes }} picture in 16-bit RGB
 * @returns {Uint8ClampedArray} 8-bit sRGB
 */
export function toSrgb({ samples, codes }) {
  const hdrCurve = HDR_CURVES.get(codes.transfer);
  const mix = TO_SRGB.get(codes.primaries) ?? UNCHANGED;
  const table = (/** @type {(value: number) => number} */ at) =>
    Float32Array.from({ length: LEVELS }, (_, level) => at(level / (LEVELS - 1)));
  const decoded = table(hdrCurve ?? srgb);
  const encoded = table(
    (light) => 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055),
  );

  const lightAt = (/** @type {number} */ index) => decoded[samples[index] >> 4];
  const pixels = new Uint8ClampedArray(samples.length);
  const light = new Float64Array(3);
  for (let at = 0; at < samples.length; at += 3) {
    for (let row = 0; row < 3; row += 1) {
      light[row] =
        mix[3 * row] * lightAt(at) +
        mix[3 * row + 1] * lightAt(at + 1) +
        mix[3 * row + 2] * lightAt(at + 2);
    }
    // One factor for all three channels keeps the hue.
    const peak = Math.max(light[0], light[1], light[2]);
    const scale = hdrCurve && peak > KNEE ? compress(peak) / peak : 1;
    for (let row = 0; row < 3; row += 1) {
      const shown = Math.min(Math.max(light[row] * scale, 0), 1);
      pixels[at + row] = encoded[Math.round(shown * (LEVELS - 1))];
    }
  }
  return pixels;
}

/** @param {number} light above the knee */
function compress(light) {
  const excess = (light - KNEE) / (1 - KNEE);
  return KNEE + ((1 - KNEE) * excess) / (1 + excess);
}
