/** @import { Drawing, Part } from './shapes' */
import { CANVAS, fill, line, oval } from './shapes';

const PARTICLE_COUNT = 22;
const CENTRE = CANVAS / 2;
const DISC = oval(CENTRE, CENTRE, CENTRE - 2);

/** The gift overshoots, squashes and settles. @type {Part} */
export const ENTRANCE = {
  pivot: [CENTRE, CANVAS * 0.7],
  motion: {
    opacity: { 0: 0, 5: 1, 100: 1 },
    scale: { 0: 0.15, 14: 1.12, 24: 0.92, 33: 1.02, 42: 0.98, 100: 1 },
    scaleY: { 0: 1.2, 14: 1.04, 23: 0.93, 33: 1, 100: 1 },
    y: { 0: 24, 13: -10, 24: 2, 34: 0, 100: 0 },
    rotate: { 0: -16, 15: 6, 27: -3, 38: 0, 100: 0 },
  },
};

/** @type {(drawing: Drawing, index: number) => Part} */
function particle({ particles, drift }, index) {
  const near = index % 2 === 1;
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const reach = CANVAS * (near ? 0.6 : 0.76) + ((index * 7) % 5) * 2;
  const [x, y] = [Math.sin(angle) * reach, -Math.cos(angle) * reach];
  const start = (near ? 12 : 3) + ((index * 5) % 4);
  const out = start + 22;
  const end = 84 + ((index * 3) % 5) * 3;
  const extent = (near ? 0.09 : 0.14) + (index % 3) * 0.015;
  const spin = (index % 4 < 2 ? 1 : -1) * (24 + ((index * 13) % 40));
  return {
    extent,
    shapes: particles[index % particles.length],
    motion: {
      x: { 0: 0, [start]: 0, [out]: x * 0.9, 100: x },
      y: { 0: 0, [start]: 0, [out]: y * 0.9, 100: y + drift * CANVAS },
      scale: { 0: 0.2, [start]: 0.2, [out]: 1, 100: 0.7 },
      rotate: { 0: -spin, 100: spin },
      opacity: { 0: 0, [start]: 0, [start + 6]: 1, [end - 22]: 1, [end]: 0, 100: 0 },
    },
  };
}

/**
 * What happens behind the gift: a glow, two ripples and the gift's own particles.
 * @param {Drawing} drawing
 * @returns {Part[]}
 */
export const burstParts = (drawing) => [
  {
    shapes: [
      fill(DISC, drawing.glow, 0.12),
      fill(oval(CENTRE, CENTRE, CENTRE * 0.8), drawing.glow, 0.12),
    ],
    motion: { scale: { 0: 0.1, 18: 1.32, 36: 1.2, 100: 1.26 } },
  },
  ...[2, 12].map((start) => ({
    shapes: [line(DISC, drawing.glow, 1.2)],
    motion: {
      scale: { 0: 0.3, [start]: 0.3, [start + 34]: 1.6, 100: 1.6 },
      opacity: { 0: 0, [start]: 0, [start + 8]: 0.8, [start + 34]: 0, 100: 0 },
    },
  })),
  ...Array.from({ length: PARTICLE_COUNT }, (_, index) => particle(drawing, index)),
];
