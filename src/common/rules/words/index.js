// Screens what members write. It knows English only, and a person makes every decision on a flag.
import { ABUSE, HATE, MAYBE_ABUSE, SLURS, THREATS } from './abuse.js';
import { weighCues } from './cues/index.js';
import { fold, plainWords } from './plainWords.js';
import {
  LINK,
  MONEY_TALK,
  OTHER_APPS,
  PHONE_NUMBER,
  SEXUAL_DEMANDS,
  SOLICITATION,
} from './scams.js';

/** @typedef {'slur' | 'threat' | 'abuse' | 'hate' | 'sexual' | 'solicitation' | 'money' | 'contact'} WordsCategory */

/**
 * `excerpt` is the words that matched, without case or punctuation.
 * @typedef {{ outcome: 'pass' } | { outcome: 'flag' | 'refuse', category: WordsCategory, excerpt: string }} Screening
 */

/**
 * Gravest first.
 * @type {{ outcome: 'flag' | 'refuse', category: WordsCategory, pattern: RegExp, needsPunctuation?: boolean }[]}
 */
const RULES = [
  { outcome: 'refuse', category: 'threat', pattern: THREATS },
  { outcome: 'refuse', category: 'slur', pattern: SLURS },
  { outcome: 'refuse', category: 'abuse', pattern: ABUSE },
  { outcome: 'flag', category: 'hate', pattern: HATE },
  { outcome: 'flag', category: 'abuse', pattern: MAYBE_ABUSE },
  { outcome: 'flag', category: 'money', pattern: MONEY_TALK },
  { outcome: 'flag', category: 'solicitation', pattern: SOLICITATION },
  { outcome: 'flag', category: 'sexual', pattern: SEXUAL_DEMANDS },
  { outcome: 'flag', category: 'contact', pattern: OTHER_APPS },
  { outcome: 'flag', category: 'contact', pattern: LINK, needsPunctuation: true },
  { outcome: 'flag', category: 'contact', pattern: PHONE_NUMBER, needsPunctuation: true },
];

/**
 * Refuses slurs, threats and abuse aimed at someone. Flags what may be hate, solicitation or a
 * scam. Passes all else, swearing and hard subjects included.
 * @param {string} text
 * @returns {Screening}
 */
export function screenText(text) {
  const folded = fold(text);
  const words = plainWords(folded);
  for (const { outcome, category, pattern, needsPunctuation } of RULES) {
    const [match] = pattern.exec(needsPunctuation ? folded : words) ?? [];
    if (match) return { outcome, category, excerpt: match.replace(/^\. /, '') };
  }
  const cued = weighCues(words);
  return cued ? { outcome: 'flag', ...cued } : { outcome: 'pass' };
}

/**
 * @param {string} text
 * @returns {string | undefined} a request to rephrase, which names the words, if they are refused
 */
export function checkWords(text) {
  const screening = screenText(text);
  if (screening.outcome !== 'refuse') return undefined;
  return `Please rephrase this without "${screening.excerpt}", which could hurt someone.`;
}
