/** Every drawing is on a square canvas of this many units. */
export const CANVAS = 120;

/**
 * @typedef {{ d: string, fill: string, stroke?: string, strokeWidth?: number, opacity: number }} Shape
 * @typedef {Record<number, number>} Track Values by whole percent of the timeline, from 0 to 100.
 * @typedef {Partial<Record<'x' | 'y' | 'rotate' | 'scale' | 'scaleY' | 'opacity', Track>>} Motion
 */

/**
 * A layer of a drawing. At 0 percent it must rest as drawn, or be invisible.
 * @typedef {object} Part
 * @property {Shape[]} [shapes]
 * @property {number} [extent] Draws the shapes centred, at this share of the size.
 * @property {Part[]} [parts] Layers that move with this one.
 * @property {[number, number]} [pivot]
 * @property {Motion} [motion]
 */

/**
 * @typedef {object} Drawing
 * @property {number} loopMs
 * @property {Part[]} parts From back to front.
 * @property {string} glow
 * @property {Shape[][]} particles Each fills a canvas of its own.
 * @property {number} drift How far particles sink (or rise, if negative), as a share of the size.
 */

/** @type {(d: string, color: string, opacity?: number) => Shape} */
export const fill = (d, color, opacity = 1) => ({ d, fill: color, opacity });

/** @type {(d: string, color: string, width: number, opacity?: number) => Shape} */
export const line = (d, color, width, opacity = 1) => ({
  d,
  fill: 'none',
  stroke: color,
  strokeWidth: width,
  opacity,
});

/** @type {(x: number, y: number, rx: number, ry?: number) => string} */
export const oval = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}A${rx} ${ry} 0 0 1 ${x + rx} ${y}A${rx} ${ry} 0 0 1 ${x - rx} ${y}Z`;

/** @type {(x: number, y: number, r: number) => string} */
export const sparkle = (x, y, r) =>
  [
    [r, 0],
    [0, r],
    [-r, 0],
    [0, -r],
  ].reduce(
    (d, [dx, dy]) => `${d}Q${x + (dx + dy) / 9} ${y + (dy - dx) / 9} ${x + dx} ${y + dy}`,
    `M${x} ${y - r}`,
  );

export const HEART = 'M60 104C-10 58 18 6 46 22Q56 28 60 38Q64 28 74 22C102 6 130 58 60 104Z';

export const PAW =
  'M60 58C78 58 82 72 92 82C102 102 82 110 60 102C38 110 18 102 28 82C38 72 42 58 60 58Z' +
  oval(44, 30, 12, 17) +
  oval(76, 30, 12, 17) +
  oval(18, 56, 11, 14) +
  oval(102, 56, 11, 14);
