import { giftPalette } from '../../../../common/theme/giftPalette';
import { HEART, fill, line } from '../shapes';

const { berry, blush, white } = giftPalette;

/**
 * Stands for a gift type that is newer than the app.
 * @type {import('../shapes').Drawing}
 */
export const parcel = {
  loopMs: 2800,
  glow: blush,
  drift: 0,
  particles: [[fill(HEART, blush)]],
  parts: [
    {
      shapes: [
        line('M60 40C30 38 36 6 60 40C84 6 90 38 60 40', berry, 6),
        fill('M26 56H94V104H26Z', blush),
        fill('M20 40H100V58H20Z', berry),
        fill('M54 40H66V104H54Z', white),
      ],
    },
  ],
};
