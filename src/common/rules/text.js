import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji take 35 bytes. The cap stops one "character" from holding a megabyte. */
const MAX_BYTES_PER_GRAPHEME = 36;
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
  const tooLong =
    new TextEncoder().encode(cleaned).length > max * MAX_BYTES_PER_GRAPHEME ||
    countGraphemes(cleaned) > max;
  return tooLong ? `Use at most ${max} characters.` : undefined;
}
