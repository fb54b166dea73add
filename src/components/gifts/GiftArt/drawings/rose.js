import { giftPalette } from '../../../../common/theme/giftPalette';
import { fill, line } from '../shapes';

const { rose: tone } = giftPalette;

const PETAL = 'M44 114C46 84 8 62 26 26C42-2 100 4 104 44C106 80 70 94 44 114Z';
const LEAF = 'M14 106C6 46 46 12 106 14C108 74 74 114 14 106Z';

/** @type {(degrees: number, shapes: import('../shapes').Shape[]) => import('../shapes').Part} */
const opening = (degrees, shapes) => ({
  pivot: [60, 68],
  motion: { rotate: { 0: 0, 34: degrees, 72: degrees, 100: 0 } },
  shapes,
});

/** @type {import('../shapes').Part[]} */
const bloom = [
  opening(-13, [fill('M58 68C34 66 30 46 21 36C28 26 42 28 54 40Z', tone.deep)]),
  opening(13, [fill('M62 68C86 66 90 46 99 36C92 26 78 28 66 40Z', tone.deep)]),
  {
    pivot: [60, 56],
    motion: { scale: { 0: 1, 34: 1.1, 72: 1.1, 100: 1 } },
    shapes: [
      fill('M34 30C32 18 42 12 50 13C56 6 68 7 73 13C84 13 89 22 86 32L74 62H46Z', tone.petal),
      fill('M41 24C42 12 78 11 79 24L74 56H46Z', tone.heart),
      fill('M50 22C52 15 69 15 70 22L67 38H53Z', tone.deep),
      line('M60 23C55 22 57 18.5 62 19C70 20 68 27 59 27C52 27 48 22 52 18', tone.lit, 2),
      fill('M80 22C72 32 54 30 46 38L52 64H68Q83 48 80 22Z', tone.deep),
      fill('M40 22C48 32 66 31 74 42L68 64H52Q37 48 40 22Z', tone.petal),
      line('M40.5 22.5C48 32 66 31 74 42M79.5 22.5Q74 29 63 31.5', tone.edge, 1.3),
    ],
  },
  opening(8, [
    fill('M90 29C74 30 56 42 48 60Q50 71 62 71C82 70 88 54 86 42Q86 34 90 29Z', tone.petal),
    line('M89 29.5C76 31 64 38 56 48', tone.edge, 1.4),
  ]),
  opening(-8, [
    fill('M30 29C48 30 66 44 72 62Q70 71 58 71C38 70 32 54 34 42Q34 34 30 29Z', tone.lit),
    fill('M30 29C46 30 58 38 66 50C56 43 46 46 38 38Z', tone.edge),
    fill('M35 52C42 66 58 69 72 62Q70 71 58 71Q39 70 35 52Z', tone.petal),
  ]),
  { shapes: [fill('M60 78Q50 78 43 71Q52 68 60 71Q68 68 77 71Q70 78 60 78Z', tone.leaf)] },
];

/** @type {import('../shapes').Drawing} */
export const rose = {
  loopMs: 4200,
  glow: tone.lit,
  drift: 0.16,
  particles: [
    [fill(PETAL, tone.petal)],
    [fill(PETAL, tone.edge)],
    [fill(PETAL, tone.lit)],
    [fill(PETAL, tone.deep)],
    [fill(LEAF, tone.leaf)],
  ],
  parts: [
    {
      pivot: [84, 52],
      motion: {
        opacity: { 0: 0, 26: 0, 32: 1, 78: 1, 92: 0, 100: 0 },
        x: { 0: 0, 28: 0, 48: 18, 68: 8, 92: 18, 100: 18 },
        y: { 0: 0, 28: 0, 92: 56, 100: 56 },
        rotate: { 0: 0, 28: 0, 48: 70, 68: 20, 92: 110, 100: 110 },
      },
      shapes: [fill('M81 61C81 56 75 52 78 47C81 42 90 43 90 50C90 56 85 58 81 61Z', tone.lit)],
    },
    {
      pivot: [58, 114],
      motion: { rotate: { 0: 0, 30: 3, 70: -3, 100: 0 } },
      parts: [
        {
          shapes: [
            fill('M59 104C44 108 32 98 29 84C44 81 56 88 59 104Z', tone.leaf),
            fill('M61 98C64 84 76 78 90 81C87 94 76 101 61 98Z', tone.leaf),
            line('M59 104Q48 94 38 89M61 98Q70 90 81 86', tone.stem, 1.4),
            line('M60 72Q62 94 58 114', tone.stem, 4.4),
          ],
        },
        ...bloom,
      ],
    },
  ],
};
