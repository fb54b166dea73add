/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' }),
);
const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    sta: 'santa',
    sto: 'santo',
    ft: 'fort',
    mt: 'mount',
    pt: 'port',
  }),
);

/**
 * A place name without case, accents or punctuation, so that "St. Étienne" is "saint etienne".
 * @param {string} name
 */
export function foldName(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻ`]/gu, '')
    .replace(/[^a-z ]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\S+(?= )/g, (word) => ABBREVIATIONS.get(word) ?? word);
}
