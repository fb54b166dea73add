// A perceptual hash: the signs of 256 low frequencies of a picture's middle. Resizing and
// recompression barely change them. A crop moves the middle and mirroring flips known signs, so a
// search tries every place where the middle could be, both ways round.

/** The side of the square, grey picture that is hashed. */
export const GREY_SIDE = 64;
const HASH_BYTES = 32;
const FREQUENCIES = 16;
/** How much of each edge lies outside the middle. */
const MARGIN = 0.1;
/** Where that margin ends in a copy with 5% more or less at an edge, and halfway there. */
const MARGINS = [0.056, 0.079, MARGIN, 0.12, 0.14];
/** In grey levels. Below it, rounding would decide the signs. */
const MIN_AMPLITUDE = 0.03;
/** The bytes of each index key: the rows and columns of the first nine, laid out as a square. */
const KEY_BYTES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [0, 3, 6],
  [1, 4, 7],
  [2, 5, 8],
];

/** The pairs of frequencies, lowest first, since those are the most stable. */
const ORDER = Array.from({ length: FREQUENCIES ** 2 }, (_, index) => index).sort(
  (one, other) => sumOfFrequencies(one) - sumOfFrequencies(other),
);

/** Mirroring flips the sign of every odd frequency across. */
const MIRROR = hashOf(Float32Array.from(ORDER, (_, index) => (index % 2 ? -1 : 1)));

/**
 * @typedef {object} Fingerprint
 * @property {Uint8Array} hash to store
 * @property {Uint8Array} variants to search for: the hashes, end to end, that a look-alike may have
 * @property {number[]} searchKeys the index keys of all the variants
 */

/**
 * @param {Uint8Array} pixels grey
 * @returns {Fingerprint | null} null for a featureless picture
 */
export function fingerprintOf(pixels) {
  const grey = new Float32Array(pixels);
  const middle = cosines(MARGIN, MARGIN);
  const amplitudes = project(project(grey, middle), middle);
  const sizes = amplitudes.map(Math.abs).sort();
  if (sizes[sizes.length / 2] < MIN_AMPLITUDE) return null;

  const windows = MARGINS.flatMap((start) => MARGINS.map((end) => cosines(start, end)));
  const hashes = windows.flatMap((across) => {
    const rows = project(grey, across);
    return windows.map((down) => hashOf(project(rows, down)));
  });
  const mirrored = hashes.map((hash) => hash.map((byte, at) => byte ^ MIRROR[at]));
  const variants = [...hashes, ...mirrored];
  return {
    hash: hashOf(amplitudes),
    variants: Buffer.concat(variants),
    searchKeys: [...new Set(variants.flatMap(keysOf))],
  };
}

/**
 * A test of whether a hash differs from any of these in at most `limit` bits.
 * @param {Uint8Array} hashes end to end
 * @param {number} limit
 * @returns {(hash: Uint8Array) => boolean}
 */
export function nearTo(hashes, limit) {
  const known = wordsOf(hashes);
  return (hash) => {
    const words = wordsOf(hash);
    for (let start = 0; start < known.length; start += words.length) {
      let distance = 0;
      // The highest frequencies differ most, so most comparisons end early.
      for (let at = words.length - 1; at >= 0 && distance <= limit; at -= 1) {
        distance += countBits(words[at] ^ known[start + at]);
      }
      if (distance <= limit) return true;
    }
    return false;
  };
}

/** @param {Uint8Array} bytes copied, since they need not start on a word's edge */
const wordsOf = (bytes) => new Int32Array(new Uint8Array(bytes).buffer);

/** @param {number} word */
function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/**
 * Short pieces of a hash, for the index. A look-alike shares at least one with some variant.
 * @param {Uint8Array} hash
 */
export const keysOf = (hash) =>
  KEY_BYTES.map((bytes, number) => bytes.reduce((key, at) => key * 256 + hash[at], number));

/**
 * Each frequency's weight on each pixel, for a window that need not end on a pixel's edge.
 * @param {number} startMargin
 * @param {number} endMargin
 */
function cosines(startMargin, endMargin) {
  const width = 1 - startMargin - endMargin;
  const phase = (/** @type {number} */ pixel) =>
    Math.PI * Math.min(Math.max((pixel / GREY_SIDE - startMargin) / width, 0), 1);
  return Float32Array.from({ length: FREQUENCIES * GREY_SIDE }, (_, index) => {
    const [waves, pixel] = [Math.floor(index / GREY_SIDE) + 1, index % GREY_SIDE];
    return (
      (Math.sin(waves * phase(pixel + 1)) - Math.sin(waves * phase(pixel))) / (waves * Math.PI)
    );
  });
}

/**
 * The cosine transform of each line, transposed, so that doing it twice covers both directions.
 * @param {Float32Array} lines
 * @param {Float32Array} weights
 */
function project(lines, weights) {
  const count = lines.length / GREY_SIDE;
  const result = new Float32Array(FREQUENCIES * count);
  for (let frequency = 0; frequency < FREQUENCIES; frequency += 2) {
    const row = frequency * GREY_SIDE;
    for (let line = 0; line < count; line += 1) {
      // Two frequencies at once take little longer than one.
      let first = 0;
      let second = 0;
      for (let at = 0; at < GREY_SIDE; at += 1) {
        const value = lines[line * GREY_SIDE + at];
        first += value * weights[row + at];
        second += value * weights[row + GREY_SIDE + at];
      }
      result[frequency * count + line] = first;
      result[(frequency + 1) * count + line] = second;
    }
  }
  return result;
}

/** @param {number} index of an amplitude */
function sumOfFrequencies(index) {
  return (index % FREQUENCIES) + Math.floor(index / FREQUENCIES);
}

/** @param {Float32Array} amplitudes */
function hashOf(amplitudes) {
  const hash = new Uint8Array(HASH_BYTES);
  for (let bit = 0; bit < ORDER.length; bit += 1) {
    hash[bit >> 3] |= Number(amplitudes[ORDER[bit]] > 0) << (bit & 7);
  }
  return hash;
}
