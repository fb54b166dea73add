/** @import { TextStyle } from 'react-native' */

export const space = /** @type {const} */ ({
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
});

export const radius = /** @type {const} */ ({ sm: 8, md: 14, lg: 20, xl: 28, pill: 999 });

export const size = /** @type {const} */ ({
  /** The smallest thing that a thumb is asked to hit. */
  touch: 44,
  control: 52,
  header: 56,
  /** The widest that a screen's content grows: the member app, and the moderator's. */
  column: 520,
  wideColumn: 1200,
});

export const shadow = /** @type {const} */ ({
  card: '0 2px 12px rgba(46, 20, 40, 0.08)',
  floating: '0 8px 28px rgba(46, 20, 40, 0.2)',
});

// The file holds one weight. Asking for another makes Android drop the font and browsers fake it.
const serif = /** @type {const} */ ({ fontFamily: 'Lora-SemiBold', fontWeight: 'normal' });

/** @satisfies {Record<string, TextStyle>} */
export const type = /** @type {const} */ ({
  display: { ...serif, fontSize: 34, lineHeight: 41, letterSpacing: -0.5 },
  title: { ...serif, fontSize: 27, lineHeight: 34, letterSpacing: -0.3 },
  heading: { ...serif, fontSize: 20, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});

/** @typedef {keyof typeof type} TypeName */
