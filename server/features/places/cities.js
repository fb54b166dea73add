import { sql } from 'kysely';
import { isPostcode } from '../../../src/common/rules/index.js';
import { areaScore } from './areas.js';
import { foldName } from './names.js';

/** @import { Scope } from '../../platform/context.js' */

/** The most common name belongs to about 300 places, so a qualifier can always pick among them. */
const CANDIDATES = 500;
/** A shorter text matches whole names only: it starts too many to be of help. */
const MIN_PREFIX_LENGTH = 2;
/** Two letters can start 15,000 spellings. Only the likeliest are worth grouping by city. */
const PREFIX_SPELLINGS = 200;
/**
 * A city weighs its population under its own name, or that name's first words. GeoNames' other
 * names are local ("Roma"), foreign and former ones alike, so under those it weighs at most a town:
 * enough to beat a village called Roma, but "Dili" must not mean Delhi.
 */
const OTHER_NAME = { share: 0.2, atMost: 40_000 };
const UNFINISHED_SHARE = 0.05;
const MOST_WORDS_IN_A_NAME = 8;

/**
 * Cities for what someone typed, likeliest first. Whatever follows the name, as in "Portland,
 * Maine" or "austin tx 78701", only changes the order.
 * @param {Scope} scope
 * @param {string} text
 * @param {{ partial: boolean }} options whether the last word may be unfinished
 */
export async function findCities(scope, text, { partial }) {
  if (isPostcode(text)) return [];
  for (const [name, ...qualifiers] of readings(text)) {
    const cities = await citiesNamed(scope, name, partial && !qualifiers.length);
    if (!cities.length) continue;
    if (!qualifiers.length) return cities;
    return cities
      .map((city) => ({ city, score: areaScore(city, qualifiers) }))
      .sort((a, b) => b.score - a.score)
      .map(({ city }) => city);
  }
  return [];
}

/**
 * The ways to split a text into a name and its qualifiers, the longest name first. Words with
 * digits, such as postcodes, are left out.
 * @param {string} text
 */
function readings(text) {
  const [first, ...rest] = text
    .split(/[,，、،]/)
    .map((part) =>
      foldName(part)
        .replace(/\S*\p{N}\S* ?/gu, '')
        .trim(),
    )
    .filter(Boolean);
  if (!first) return [];
  const words = first.split(' ');
  const splits = words
    .slice(0, MOST_WORDS_IN_A_NAME)
    .map((_word, index) => [words.slice(0, index + 1), words.slice(index + 1)])
    .map((halves) => [...halves.map((half) => half.join(' ')).filter(Boolean), ...rest]);
  return splits.reverse();
}

/**
 * @param {Scope} scope
 * @param {string} name folded
 * @param {boolean} partial
 */
function citiesNamed({ db }, name, partial) {
  const isPrefix = partial && name.length >= MIN_PREFIX_LENGTH;
  const isWhole = sql`name = ${name} or is_main and starts_with(name, ${`${name} `})`;
  const weight = sql`
    case when is_main then population + 1
      else least((population + 1) * ${OTHER_NAME.share}::float8, ${OTHER_NAME.atMost}) end
    * case when ${isWhole} then 1 else ${UNFINISHED_SHARE}::float8 end`;
  const spellings = db
    .selectFrom('cityNames')
    .select(['name', 'cityId', 'population', weight.as('weight')])
    // Names that go on after a space sort before "!", and every other that starts alike after it.
    .where((eb) => eb.between('name', name, name + (isPrefix ? '\u{10FFFF}' : '!')))
    .$if(isPrefix, (query) =>
      query.orderBy('weight', 'desc').orderBy('population', 'desc').limit(PREFIX_SPELLINGS),
    );
  const likeliest = db
    .selectFrom(spellings.as('spellings'))
    .select(['cityId', sql`max(weight)`.as('weight')])
    .groupBy(['cityId', 'population'])
    .$if(!isPrefix, (query) => query.having(sql`bool_or(name = ${name})`, '=', true))
    .orderBy('weight', 'desc')
    .orderBy('population', 'desc')
    .limit(CANDIDATES);
  return db
    .selectFrom(likeliest.as('likeliest'))
    .innerJoin('cities', 'cities.id', 'cityId')
    .selectAll('cities')
    .orderBy('weight', 'desc')
    .orderBy('population', 'desc')
    .orderBy('id')
    .execute();
}

/**
 * @param {Scope} scope
 * @param {number} id
 */
export function cityById({ db }, id) {
  return db.selectFrom('cities').selectAll().where('id', '=', id).executeTakeFirst();
}
