import { PHOTO_COUNT } from '../../../common/rules';
import { space } from '../../../common/theme';

const COLUMNS = 3;
const ROWS = Math.ceil(PHOTO_COUNT.max / COLUMNS);
const GAP = space.sm;
const HEIGHT_PER_WIDTH = 4 / 3;

/** @typedef {{ left: number, top: number, width: number, height: number }} Cell */

/**
 * Where each photo goes in a grid of this width.
 * @param {number} gridWidth
 */
export function photoGrid(gridWidth) {
  const width = Math.max(0, gridWidth - GAP * (COLUMNS - 1)) / COLUMNS;
  const height = width * HEIGHT_PER_WIDTH;

  /** @type {(index: number) => Cell} */
  const cell = (index) => ({
    left: (index % COLUMNS) * (width + GAP),
    top: Math.floor(index / COLUMNS) * (height + GAP),
    width,
    height,
  });

  /** @type {(offset: number, size: number, count: number) => number} */
  const nearest = (offset, size, count) =>
    Math.min(count - 1, Math.max(0, Math.round(offset / (size + GAP))));

  return {
    height: ROWS * height + (ROWS - 1) * GAP,
    cell,
    /** The cell nearest to a photo whose corner is here. */
    indexAt: (/** @type {number} */ left, /** @type {number} */ top) =>
      nearest(top, height, ROWS) * COLUMNS + nearest(left, width, COLUMNS),
  };
}
