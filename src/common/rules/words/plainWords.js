/** Words that people disguise. A disguise is undone when it spells one of these. */
const DISGUISED = `
  yourself asshole faggot nigger retard whatsapp telegram snapchat onlyfans bitcoin cashapp crypto
  tranny stupid idiot bitch whore nudes venmo paypal chink gift card snap ugly fuck cunt slut kill rape kike shit dick twat kys fag send die you off`
  .trim()
  .split(/\s+/);
const ENDINGS = ['', 's', 'es', 'ed', 'er', 'ing'];

/** @type {Record<string, string>} */
const STAND_INS = {
  a: '4@а',
  c: 'с',
  e: '3е',
  i: '1!і',
  k: 'к',
  o: '0о',
  s: '5$ѕ',
  t: '7',
  u: 'v',
};
/** Between two letters, as in "br3ak". */
const DIGIT_AS_LETTER = /(?<=[a-z])[013457](?=[a-z])/g;
const LETTERS = 'oi eas t';
/** No disguise is longer, and the cap keeps matching quick. */
const LONGEST_DISGUISE = 40;

/** @param {string} word */
function spellingsOf(word) {
  // Letters may be stretched, but not dropped: "Niger" is a country.
  const runs = word.match(/(.)\1*/g) ?? [];
  const letters = runs.map((run) => `[${run[0]}${STAND_INS[run[0]] ?? ''}]{${run.length},}`);
  const starred = [...word].map((letter, at) => (at ? `[${letter}*]` : letter));
  return new RegExp(`^(?:${letters.join('')}|${starred.join('')})$`);
}

/** @type {{ word: string, spellings: RegExp }[] | undefined} */
let dictionary;

/** @param {string} token */
function undisguise(token) {
  if (token.length > LONGEST_DISGUISE || !/[^a-z]|v|(.)\1\1/.test(token)) return token;
  dictionary ??= DISGUISED.flatMap((stem) =>
    ENDINGS.map((ending) => ({ word: stem + ending, spellings: spellingsOf(stem + ending) })),
  );
  return (
    dictionary.find(({ spellings }) => spellings.test(token))?.word ??
    token.replace(DIGIT_AS_LETTER, (digit) => LETTERS[Number(digit)])
  );
}

const SPELLED_OUT = /(?<![\p{L}\d])(?:[a-z\d@$][ ._*-]{1,3}){2,}[a-z\d@$](?![\p{L}\d])/gu;
const DISGUISED_WORD = new RegExp(`(?:${DISGUISED.join('|')})(?:ing|e?s$)?`, 'g');

/** @param {string} run of single letters, such as "f u c k y o u" */
const joinLetters = (run) => run.replace(/[ ._*-]/g, '').replace(DISGUISED_WORD, ' $& ');

/**
 * Text without case, accents or invisible characters.
 * @param {string} text
 */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, '')
    .toLowerCase();

/**
 * Folded text as words with one space between them, and "." for the end of a sentence. Apostrophes
 * are dropped, and spaced, dotted, stretched and starred spellings are undone.
 * @param {string} folded
 */
export function plainWords(folded) {
  const joined = folded.replace(/['’`]/g, '').replace(SPELLED_OUT, joinLetters);
  const tokens = joined.match(/(?:[\p{L}\d@$£€*]|!(?=\p{L})|[.,](?=\d))+|[.!?\n]+/gu) ?? [];
  return tokens
    .map((token) => (/^[.!?\n]+$/.test(token) ? '.' : undisguise(token).replaceAll('*', '')))
    .filter(Boolean)
    .join(' ');
}
