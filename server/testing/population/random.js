/** @typedef {ReturnType<typeof createRandom>} Random */

/**
 * Fast, repeatable draws, for making a million people from one seed.
 * @param {number} seed
 */
export function createRandom(seed) {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  /** From 0 up to but excluding 1: a counter, scrambled. */
  function fraction() {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  /** @type {(min: number, max: number) => number} */
  const between = (min, max) => min + fraction() * (max - min);
  /** @type {(min: number, max: number) => number} both included */
  const integer = (min, max) => Math.floor(between(min, max + 1));
  const hex = () => (fraction() * 2 ** 32).toString(16).padStart(8, '0');

  return {
    fraction,
    between,
    integer,
    /** @type {(probability: number) => boolean} */
    chance: (probability) => fraction() < probability,
    /** @type {<T>(options: readonly T[]) => T} */
    pick: (options) => options[integer(0, options.length - 1)],
    /** @type {<T>(options: readonly T[]) => T} the nth is about n times rarer than the first */
    pickUnevenly: (options) =>
      options[Math.round(0.5 * (2 * options.length + 1) ** fraction()) - 1],
    uuid: () => (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
