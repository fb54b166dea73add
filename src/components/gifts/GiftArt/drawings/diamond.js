import { giftPalette } from '../../../../common/theme/giftPalette';
import { fill, line, sparkle } from '../shapes';

const { white, diamond: tone } = giftPalette;

const OUTLINE = 'M34 26H86L108 52L60 108L12 52Z';

/** Light crosses these facets, peaking at `peak` percent. @type {(d: string, peak: number) => import('../shapes').Part} */
const flash = (d, peak) => ({
  motion: { opacity: { 0: 0, [peak - 10]: 0, [peak]: 0.8, [peak + 14]: 0, 100: 0 } },
  shapes: [fill(d, white)],
});

/** @type {(x: number, y: number, radius: number, peak: number) => import('../shapes').Part} */
const glint = (x, y, radius, peak) => ({
  pivot: [x, y],
  motion: {
    scale: { 0: 1, [peak - 14]: 0.2, [peak]: 1.4, [peak + 18]: 0.5, 100: 1 },
    rotate: { 0: 0, [peak - 14]: 0, [peak + 18]: 90, 100: 90 },
  },
  shapes: [fill(sparkle(x, y, radius), tone.lilac), fill(sparkle(x, y, radius * 0.55), white)],
});

/** @type {import('../shapes').Drawing} */
export const diamond = {
  loopMs: 2800,
  glow: tone.sky,
  drift: 0,
  particles: [
    [fill(sparkle(60, 60, 58), tone.sky)],
    [fill(sparkle(60, 60, 58), tone.lilac)],
    [fill(OUTLINE, tone.blue), fill('M34 26H86L108 52H12Z', tone.pale)],
  ],
  parts: [
    {
      motion: { y: { 0: 0, 50: -4, 100: 0 } },
      parts: [
        {
          shapes: [
            fill(OUTLINE, tone.sky),
            fill('M34 26H60L40 52Z', tone.ice),
            fill('M60 26L80 52H40Z', tone.pale),
            fill('M60 26H86L80 52Z', tone.lilac),
            fill('M86 26L108 52H80ZM12 52H40L60 108Z', tone.blue),
            fill('M80 52H108L60 108Z', tone.deep),
            fill('M40 52H62L60 108Z', tone.pale, 0.7),
            line('M12 52H108M34 26L40 52L60 26L80 52L86 26M40 52L60 108L80 52', white, 1, 0.75),
            line(OUTLINE, tone.blue, 2),
          ],
        },
        flash('M34 26L40 52L60 108L12 52Z', 16),
        flash('M60 26L80 52L60 108L40 52Z', 26),
        flash('M86 26L108 52L60 108L80 52Z', 36),
      ],
    },
    glint(20, 22, 10, 22),
    glint(100, 20, 13, 46),
    glint(96, 88, 8, 70),
  ],
};
