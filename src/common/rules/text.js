import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji take 15 UTF-16 units. The cap stops one "character" from being huge. */
const MAX_UNITS_PER_GRAPHEME = 16;
/** Tibetan and Burmese put up to five marks on a letter. More would draw over other lines. */
const MAX_STACKED_MARKS = 5;

/** Direction overrides, embeddings and isolates, and control codes other than white space. */
const CONTROLS = /[\u202a-\u202e\u2066-\u2069]|(?!\s)\p{Cc}/gu;
/** Letters and symbols that draw nothing: Hangul fillers, empty Braille, the null notehead. */
const BLANKS = /[\u115f\u1160\u3164\uffa0\u2800\u{1d159}]/gu;
/** Joiners do not end a run, since the marks after one still pile up. */
const MARK_RUN = /[\p{M}\p{Default_Ignorable_Code_Point}]+/gu;
const INVISIBLE = /^[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{M}]*$/u;

/** @param {string} run */
function limitMarks(run) {
  let count = 0;
  return run.replace(/[\p{Mn}\p{Me}]/gu, (mark) => (++count <= MAX_STACKED_MARKS ? mark : ''));
}

/**
 * Text as it is stored: trimmed, with one spelling for accents and line breaks, and nothing that
 * could reverse or cover the text around it. Text that shows nothing becomes empty.
 * @param {string} text
 */
export function cleanText(text) {
  const cleaned = text
    .replace(CONTROLS, '')
    .replace(BLANKS, ' ')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .replace(MARK_RUN, limitMarks);
  return INVISIBLE.test(cleaned) ? '' : cleaned.trim();
}

/**
 * As `cleanText`, for a field that is one line.
 * @param {string} text
 */
export function cleanLine(text) {
  return cleanText(text).replace(/\s+/g, ' ');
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
