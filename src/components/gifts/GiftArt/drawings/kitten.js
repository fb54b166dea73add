import { giftPalette } from '../../../../common/theme/giftPalette';
import { fill, HEART, line, oval, PAW } from '../shapes';

const { ink, white, berry, blush, kitten: coat } = giftPalette;

/** @type {import('../shapes').Part} */
const head = {
  pivot: [56, 68],
  motion: { rotate: { 0: 0, 25: -5, 45: -5, 70: 4, 100: 0 } },
  parts: [
    {
      pivot: [74, 32],
      motion: { rotate: { 0: 0, 56: 0, 60: 14, 64: 0, 68: 10, 73: 0, 100: 0 } },
      shapes: [
        fill('M62 24Q72 11 83 8Q87 7 87 12Q89 27 84 42Z', coat.shade),
        fill('M71 25Q76 17 82 15Q84 24 82 34Z', blush),
      ],
    },
    {
      shapes: [
        fill('M50 24Q40 11 29 8Q25 7 25 12Q23 27 28 42Z', coat.shade),
        fill('M41 25Q36 17 30 15Q28 24 30 34Z', blush),
        fill(
          'M56 19C76 19 87 31 89 48C90 64 74 72 56 72C38 72 22 64 23 48C25 31 36 19 56 19Z',
          coat.fur,
        ),
        fill('M56 43C59 53 74 54 75 68Q66 72 56 72Q46 72 37 68C38 54 53 53 56 43Z', coat.bib),
        line('M56 22V32M48 23L49.5 30M64 23L62.5 30M25 45L30 46M87 45L82 46', coat.stripe, 2.8),
        fill(oval(34, 56, 5, 3.2) + oval(78, 56, 5, 3.2), blush, 0.75),
        fill('M52.5 53Q56 51.5 59.5 53Q59 56.5 56 57.5Q53 56.5 52.5 53Z', berry),
        line('M49.5 60Q53.5 64 56 58Q58.5 64 62.5 60', ink, 1.4),
        line('M28 55L14 53M29 59L16 62M84 55L98 53M83 59L96 62', coat.whisker, 1.1),
      ],
    },
    {
      pivot: [56, 48],
      motion: {
        scaleY: { 0: 1, 26: 1, 31: 0.14, 37: 0.14, 43: 1, 82: 1, 85: 0.14, 88: 1, 100: 1 },
      },
      shapes: [
        fill(oval(42, 46, 5, 5.8) + oval(70, 46, 5, 5.8), ink),
        fill(
          oval(43.6, 43.8, 1.8) +
            oval(71.6, 43.8, 1.8) +
            oval(40.4, 48.6, 0.8) +
            oval(68.4, 48.6, 0.8),
          white,
        ),
      ],
    },
  ],
};

/** @type {import('../shapes').Drawing} */
export const kitten = {
  loopMs: 3200,
  glow: coat.fur,
  drift: 0,
  particles: [[fill(PAW, coat.fur)], [fill(HEART, blush)], [fill(PAW, coat.shade)]],
  parts: [
    {
      pivot: [74, 105],
      motion: { rotate: { 0: 0, 25: 14, 50: -8, 75: 12, 100: 0 } },
      shapes: [
        line('M72 105C96 108 100 96 96 86C93 78 95 73 100 71', coat.shade, 9),
        line('M95.5 77Q96 73 100 71', coat.bib, 7),
        line('M94 96L100 97.5M93 88L99 86', coat.stripe, 2.4),
      ],
    },
    {
      shapes: [
        fill(
          'M42 66C34 76 27 88 28 100Q29 112 42 112H70Q83 112 84 100C85 88 78 76 70 66Z',
          coat.shade,
        ),
        fill('M43 66Q37 86 42 110H70Q75 86 69 66Z', coat.fur),
        fill('M46 70Q45 86 56 95Q67 86 66 70Z', coat.bib),
        line('M31 92L36 94M30 100L36 101M81 92L76 94M82 100L76 101M56 98V109', coat.stripe, 2.2),
        fill(oval(48, 109, 7.5, 5) + oval(64, 109, 7.5, 5), coat.bib),
        line('M46 110V113M50.5 110V113M61.5 110V113M66 110V113', coat.shade, 1.1),
        line('M41 70Q56 79 71 70', berry, 4),
        fill('M56 76L47 83Q43 78 46 72ZM56 76L66 72Q69 78 65 83Z' + oval(56, 76.5, 3), berry),
      ],
    },
    head,
  ],
};
