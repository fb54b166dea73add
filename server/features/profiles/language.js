import { DataSet, RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

/** Words on the library's list that adults use about themselves without abusing anyone. */
const NOT_ABUSE = new Set(['sex', 'porn', 'orgasm', 'cum', 'dyke', 'penis', 'vagina', 'semen']);
const WORD_ENDINGS = /^(?:s|es|ed|er|ers|ing|in|y|hole|holes|head|heads|face)?$/i;

/** @type {RegExpMatcher | undefined} */
let matcher;

function createMatcher() {
  const words = /** @type {typeof englishDataset} */ (new DataSet())
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => NOT_ABUSE.has(phrase.metadata?.originalWord ?? ''));
  return new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers });
}

/**
 * The library also matches inside innocent words, as in "shiitake", so only whole words count.
 * @param {string} text
 * @returns {string | undefined} a request to rephrase, if the text is abusive
 */
export function checkLanguage(text) {
  matcher ??= createMatcher();
  const isAbusive = matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const start = /\p{L}*$/u.exec(text.slice(0, startIndex))?.[0] ?? '';
    const end = /^\p{L}*/u.exec(text.slice(endIndex + 1))?.[0] ?? '';
    return /^(?:mother|bull|dumb)?$/i.test(start) && WORD_ENDINGS.test(end);
  });
  return isAbusive ? 'Some of those words could hurt. Please rephrase.' : undefined;
}
