// The regions and countries that tell cities of one name apart: "Portland, Maine".
import { feature } from '@rapideditor/country-coder';
import { foldName } from './names.js';

/** @typedef {{ region: string | null, district: string | null, regionCode: string | null, countryCode: string }} Area */

/** A country is known by its name in these languages, and in its own. */
const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'it', 'ru', 'ar', 'zh', 'ja'];
const LONGEST_ABBREVIATION = 3;

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
/** @type {Map<string, string[]>} */
const namesByCountry = new Map();

export const countryName = (/** @type {string} */ code) => englishNames.of(code) ?? code;

/** @param {string} code */
function namesOfCountry(code) {
  const known = namesByCountry.get(code);
  if (known) return known;
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const translations = [language, ...LANGUAGES].map((locale) =>
    new Intl.DisplayNames(locale, { type: 'region' }).of(code),
  );
  const { nameEn, iso1A3, aliases = [] } = feature(code)?.properties ?? {};
  const names = foldAll([code, iso1A3, nameEn, ...aliases, ...translations]);
  namesByCountry.set(code, names);
  return names;
}

/** @param {(string | null | undefined)[]} names */
const foldAll = (names) => [...new Set(names.flatMap((name) => (name ? foldName(name) : [])))];

/**
 * @param {string} typed folded
 * @param {string} name folded
 * @returns {number} from 0 for no likeness to 3 for the same
 */
function likeness(typed, name) {
  if (typed === name) return 3;
  const initials = name.includes(' ') && name.replace(/(\S)\S* ?/g, '$1');
  if (name.startsWith(typed) || typed === initials) return 2;
  // "qc" for Quebec: the first letter, then others in order.
  const isAbbreviation =
    typed.length <= LONGEST_ABBREVIATION && new RegExp(`^${[...typed].join('.*')}`, 'u').test(name);
  return isAbbreviation ? 1 : 0;
}

/**
 * How well what was typed after a city's name describes an area. Unknown words add nothing.
 * @param {Area} area
 * @param {string[]} qualifiers folded
 */
export function areaScore({ region, district, regionCode, countryCode }, qualifiers) {
  const names = [...foldAll([region, district, regionCode]), ...namesOfCountry(countryCode)];
  // Without commas, one qualifier can name both a region and a country.
  const phrases = new Set(qualifiers.flatMap((qualifier) => [qualifier, ...qualifier.split(' ')]));
  let score = 0;
  for (const phrase of phrases) {
    score += phrase.length * Math.max(...names.map((name) => likeness(phrase, name)));
  }
  return score;
}
