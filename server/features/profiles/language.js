import { DataSet, RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

/** Words on the library's list that adults use about themselves or their pets without abuse. */
const NOT_ABUSE = new Set([
  'sex',
  'cum',
  'dyke',
  'tit',
  'penis',
  'vagina',
  'semen',
  'anal',
  'anus',
]);
/** Innocent words that hold a listed one. */
const INNOCENT = [
  'shiitake',
  'shitake',
  'pussycat',
  'pussy willow',
  'moby dick',
  'dickinson',
  'cockapoo',
  'cocker',
  'rapeseed',
  'fagioli',
];

/** @type {RegExpMatcher | undefined} */
let matcher;

function createMatcher() {
  const { blacklistedTerms, whitelistedTerms = [] } = /** @type {typeof englishDataset} */ (
    new DataSet()
  )
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => NOT_ABUSE.has(phrase.metadata?.originalWord ?? ''))
    .build();
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
    ...englishRecommendedTransformers,
  });
}

/**
 * @param {string} text
 * @returns {string | undefined} a request to rephrase, which names the word, if the text is abusive
 */
export function checkLanguage(text) {
  matcher ??= createMatcher();
  const [match] = matcher.getAllMatches(text);
  if (!match) return undefined;
  const word = text.slice(match.startIndex, match.endIndex + 1);
  return `Please rephrase this without "${word}", which could hurt someone.`;
}
