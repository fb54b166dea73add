// Builders for patterns over the text that `plainWords` gives: lowercase words, one space apart.

/**
 * Any one of these, as part of a pattern. A comma separates them, and each may be a pattern itself.
 * @param {string} list
 */
export const anyOf = (list) => `(?:${list.trim().split(/,\s+/).join('|')})`;

/**
 * Up to `count` more words of the same sentence.
 * @param {number} count
 */
export const gap = (count) => `(?: [^ .]+){0,${count}}`;

/**
 * Matches any of these patterns, on whole words only.
 * @param {string[]} patterns
 */
export const phrases = (patterns) => new RegExp(`(?<![^ ])(?:${patterns.join('|')})(?![^ ])`);
