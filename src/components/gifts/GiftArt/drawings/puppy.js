import { giftPalette } from '../../../../common/theme/giftPalette';
import { fill, line, oval, PAW } from '../shapes';

const { ink, white, berry, blush, teal, puppy: coat } = giftPalette;

const BONE =
  'M34 50H86V70H34Z' + oval(24, 49, 15) + oval(24, 71, 15) + oval(96, 49, 15) + oval(96, 71, 15);

/** @type {(swing: number) => import('../shapes').Track} */
const backAndForth = (swing) =>
  Object.fromEntries(Array.from({ length: 21 }, (_, i) => [i * 5, (i % 2) * swing]));

/** @type {import('../shapes').Part} */
const head = {
  pivot: [58, 64],
  motion: { rotate: { 0: 0, 10: 0, 24: 12, 48: 12, 64: -8, 84: -8, 100: 0 } },
  parts: [
    {
      shapes: [
        fill(
          'M58 12C76 12 85 24 86 42C87 60 74 70 58 70C42 70 29 60 30 42C31 24 40 12 58 12Z',
          coat.fur,
        ),
        fill(oval(71, 37, 9.5, 10.5), coat.shade),
        fill('M55 13H61Q60 32 64 42C80 48 78 70 58 70C38 70 36 48 52 42Q56 32 55 13Z', coat.bib),
        fill(oval(45, 39, 4.2, 4.8) + oval(71, 39, 4.2, 4.8), ink),
        fill(oval(46.4, 37.2, 1.5) + oval(72.4, 37.2, 1.5), white),
        line('M42 30Q45 27.5 48 29M68 29Q71 27.5 74 30', coat.ear, 1.6),
        fill('M49 58Q55 60 58 56Q61 60 67 58Q65 66 58 66Q51 66 49 58Z', ink),
      ],
    },
    {
      motion: { y: backAndForth(0.9) },
      shapes: [
        fill('M53.5 61Q58 59 62.5 61V66C62.5 73 53.5 73 53.5 66Z', blush),
        line('M58 62V66', berry, 0.9),
      ],
    },
    {
      shapes: [
        fill('M51.5 47.5Q58 44.5 64.5 47.5Q64.5 53 58 54.5Q51.5 53 51.5 47.5Z', ink),
        line('M58 53V56M46.5 56Q53 62 58 56Q63 62 69.5 56', ink, 1.5),
        line('M55 48Q57 47.2 59 47.5', white, 1.1, 0.7),
      ],
    },
    {
      pivot: [40, 18],
      motion: { rotate: { 0: 0, 12: 0, 28: -8, 48: -5, 66: 14, 84: 9, 100: 0 } },
      shapes: [fill('M45 14C30 10 18 26 16 44C15 58 28 62 32 51C36 40 34 26 45 14Z', coat.ear)],
    },
    {
      pivot: [76, 18],
      motion: { rotate: { 0: 0, 12: 0, 28: -18, 48: -12, 66: 7, 84: 4, 100: 0 } },
      shapes: [fill('M71 14C86 10 98 26 100 44C101 58 88 62 84 51C80 40 82 26 71 14Z', coat.ear)],
    },
  ],
};

/** @type {import('../shapes').Drawing} */
export const puppy = {
  loopMs: 3000,
  glow: coat.fur,
  drift: 0.06,
  particles: [[fill(PAW, coat.shade)], [fill(BONE, coat.fur)], [fill(PAW, teal)]],
  parts: [
    {
      pivot: [80, 101],
      motion: { rotate: backAndForth(26) },
      shapes: [fill('M78 96C90 95 95 87 96 76Q98 72 100.5 76C105 92 96 106 78 106Z', coat.ear)],
    },
    {
      shapes: [
        fill(
          oval(40, 99, 12, 13) +
            oval(76, 99, 12, 13) +
            oval(32, 109, 8, 4.5) +
            oval(84, 109, 8, 4.5),
          coat.shade,
        ),
        fill('M43 64Q35 84 42 110H74Q81 84 73 64Z', coat.fur),
        fill('M48 72Q47 90 58 98Q69 90 68 72Z', coat.bib),
        line('M58 99V109', coat.ear, 2.2),
        fill(oval(49, 109, 8.5, 5.2) + oval(67, 109, 8.5, 5.2), coat.bib),
        line('M46.5 110V113M51.5 110V113M64.5 110V113M69.5 110V113', coat.shade, 1.1),
        fill('M41 64H75L77 70Q70 82 58 88Q46 82 39 70Z', teal),
        fill(oval(48, 74, 1.3) + oval(68, 74, 1.3) + oval(54, 79, 1.3) + oval(62, 79, 1.3), white),
      ],
    },
    head,
  ],
};
