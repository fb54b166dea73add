import { darkColors, lightColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS = ['background', 'surface', 'surfaceMuted'];
const TINTS = ['accent', 'credit', 'danger', 'success'];
const PAIRS = [
  ...['text', 'textMuted', ...TINTS].flatMap((ink) => GROUNDS.map((ground) => [ink, ground, 4.5])),
  ...TINTS.flatMap((tint) => [tint, 'text', 'textMuted'].map((ink) => [ink, `${tint}Soft`, 4.5])),
  ['onAccent', 'accent', 4.5],
  ['onInverse', 'inverse', 4.5],
  ['borderStrong', 'background', 3],
  ['borderStrong', 'surface', 3],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours meet WCAG AA', (_mode, colors) => {
  const tooFaint = PAIRS.filter(([ink, on, least]) => contrast(colors[ink], colors[on]) < least);
  expect(tooFaint).toEqual([]);
});
