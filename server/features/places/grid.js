/** About 670 m. No point is 500 m from its cell's centre, so 5 km still rounds to 5 km. */
const CELL_DEGREES = 0.006;

/** @typedef {{ lat: number, lng: number }} Position */

const tidy = (/** @type {number} */ degrees) => Number(degrees.toFixed(6)) || 0;

/**
 * The centre of the privacy grid's cell. Cells are as wide on the ground as they are high, and a
 * whole number of them fits around each parallel.
 * @param {Position} position
 * @returns {Position}
 */
export function snap(position) {
  const lat = Math.round(position.lat / CELL_DEGREES) * CELL_DEGREES;
  const cells = Math.max(1, Math.round((360 * Math.cos((lat * Math.PI) / 180)) / CELL_DEGREES));
  const cell = Math.round(((position.lng + 180) / 360) * cells) % cells;
  return { lat: tidy(lat), lng: tidy((cell / cells) * 360 - 180) };
}
