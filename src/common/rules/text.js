import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji take 15 UTF-16 units. The cap stops one "character" from being huge. */
const MAX_UNITS_PER_GRAPHEME = 16;
const INVISIBLE = /^[\p{White_Space}\p{Default_Ignorable_Code_Point}]*$/u;

/**
 * Text as it is stored: trimmed, with one spelling for accents and line breaks.
 * @param {string} text
 */
export function cleanText(text) {
  return INVISIBLE.test(text) ? '' : text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/**
 * The length that a person sees: an emoji or an accented letter counts once.
 * @param {string} text
 */
export function textLength(text) {
  return countGraphemes(cleanText(text));
}

/**
 * @param {string} text
 * @param {{ max: number, whenEmpty?: string }} rule `whenEmpty` makes the text required
 * @returns {string | undefined} what is wrong, if anything
 */
export function checkText(text, { max, whenEmpty }) {
  const cleaned = cleanText(text);
  if (!cleaned) return whenEmpty;
  if (cleaned.length <= max) return undefined;
  const tooLong = cleaned.length > max * MAX_UNITS_PER_GRAPHEME || countGraphemes(cleaned) > max;
  return tooLong ? `Use at most ${max} characters.` : undefined;
}
