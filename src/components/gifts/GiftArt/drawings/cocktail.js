import { giftPalette } from '../../../../common/theme/giftPalette';
import { fill, line, oval, sparkle } from '../shapes';

const { white, berry, cocktail: tone } = giftPalette;

const BOWL = 'M22 36H94C94 60 78 72 58 72C38 72 22 60 22 36Z';

/** @type {(color: string) => import('../shapes').Shape[]} */
const bubble = (color) => [
  fill(oval(60, 60, 46), color, 0.25),
  line(oval(60, 60, 46), color, 8),
  line('M36 56Q38 40 54 35', white, 9),
];

/** A bubble that leaves the drink at `start` percent. @type {(x: number, radius: number, start: number) => import('../shapes').Part} */
const fizz = (x, radius, start) => ({
  motion: {
    y: { 0: 0, [start]: 0, [start + 44]: -50, 100: -50 },
    x: { 0: 0, [start]: 0, [start + 44]: (x - 58) / 3, 100: 0 },
    opacity: { 0: 0, [start]: 0, [start + 6]: 1, [start + 32]: 1, [start + 42]: 0, 100: 0 },
  },
  shapes: [fill(oval(x, 58, radius), tone.surface), line(oval(x, 58, radius), tone.drink, 1)],
});

/** @type {import('../shapes').Drawing} */
export const cocktail = {
  loopMs: 2800,
  glow: tone.drink,
  drift: -0.16,
  particles: [bubble(tone.drink), bubble(tone.glass), [fill(sparkle(60, 60, 50), tone.peel)]],
  parts: [
    {
      pivot: [58, 110],
      motion: { rotate: { 0: 0, 22: -6, 52: 4, 78: -1.5, 100: 0 } },
      shapes: [
        fill(oval(90, 32, 16), tone.peel),
        fill(oval(90, 32, 13), tone.pulp),
        line('M90 20V44M78 32H102M81.5 23.5L98.5 40.5M98.5 23.5L81.5 40.5', tone.peel, 1.5),
        fill(BOWL, tone.glass, 0.22),
        fill('M24 44H92C89 61 76 70 58 70C40 70 27 61 24 44Z', tone.drink),
        fill('M92 44C89 61 76 70 58 70Q44 70 36 64C58 68 78 60 82 44Z', tone.deep),
        fill(oval(58, 44, 34, 3.6), tone.surface),
        line('M28 18L54 58', tone.glass, 1.8),
        fill(oval(35, 28.5, 6.5), berry),
        fill(
          oval(33, 26.3, 1.7) + oval(62, 56, 1.8) + oval(70, 52, 1.3) + oval(58, 63, 1.2),
          white,
          0.8,
        ),
        line(BOWL, tone.glass, 2.6),
        line('M31 51Q34 58 41 62', white, 2.2, 0.8),
        fill(
          'M50 72H66Q60 75 60 84V100Q60 107 76 109Q80 113 75 113H41Q36 113 40 109Q56 107 56 100V84Q56 75 50 72Z',
          tone.glass,
        ),
      ],
    },
    fizz(52, 3, 2),
    fizz(68, 2.2, 12),
    fizz(44, 2, 23),
    fizz(61, 3.4, 33),
    fizz(72, 2.6, 44),
    fizz(50, 2.2, 54),
  ],
};
