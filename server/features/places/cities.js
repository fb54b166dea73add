import { sql } from 'kysely';
import { areaNames, foldName } from './names.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from './grid.js' */

/** The most common name belongs to about 300 places, so a qualifier can always pick among them. */
const CANDIDATES = 500;
/** A shorter text matches whole names only: it starts too many to be of help. */
const MIN_PREFIX_LENGTH = 2;
/** Two letters can start 15,000 spellings. Only the weightiest are worth grouping by city. */
const PREFIX_SPELLINGS = 200;
/**
 * A city weighs its population under its own name, or that name's first words. GeoNames' other
 * names are local ("Roma"), foreign and former ones alike, so under those it weighs at most a town:
 * enough to beat a village called Roma, but "Dili" must not mean Delhi.
 */
const OTHER_NAME = { share: 0.2, atMost: 40_000 };
const UNFINISHED_SHARE = 0.05;
const NEARBY_DEGREES = 0.5;

/**
 * Cities for what someone typed, likeliest first. "Portland, Maine", "Paris, FR" and "austin tx"
 * name a city and then its region or country.
 * @param {Scope} scope
 * @param {string} text
 * @param {{ partial: boolean }} options whether the last word may be unfinished
 */
export async function findCities(scope, text, { partial }) {
  for (const [name, ...areas] of readings(text)) {
    const cities = await citiesNamed(scope, name, partial && !areas.length);
    const found = cities.filter((city) =>
      areas.every((area) =>
        areaNames(city).some(
          (known) =>
            initialsOf(known) === area || (partial ? known.startsWith(area) : known === area),
        ),
      ),
    );
    if (found.length) return found;
  }
  return [];
}

/** @param {string} name folded: "british columbia" gives "bc" */
const initialsOf = (name) => name.includes(' ') && name.replace(/(\S)\S* ?/g, '$1');

/**
 * The ways to split a text into a name and its areas, the plainest first.
 * @param {string} text
 */
function readings(text) {
  const parts = text
    .split(/[,，、،]/)
    .map(foldName)
    .filter(Boolean);
  if (parts.length !== 1) return parts.length ? [parts, [parts.join(' ')]] : [];
  const words = parts[0].split(' ');
  const areaLengths = [1, 2].filter((length) => length < words.length);
  return [
    parts,
    ...areaLengths.map((n) => [words.slice(0, -n).join(' '), words.slice(-n).join(' ')]),
  ];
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

/**
 * What to call a position: a big city a little way off outweighs a hamlet next door.
 * @param {Scope} scope
 * @param {Position} position
 * @returns {Promise<string>} empty far from any town
 */
export async function nameOfPlace({ db }, { lat, lng }) {
  const city = await db
    .selectFrom('cities')
    .select('name')
    .where((eb) => eb.between('lat', lat - NEARBY_DEGREES, lat + NEARBY_DEGREES))
    .where((eb) => eb.between('lng', lng - 2 * NEARBY_DEGREES, lng + 2 * NEARBY_DEGREES))
    .orderBy(sql`(population + 500) / (distance_km(lat, lng, ${lat}, ${lng}) + 4) ^ 3`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return city?.name ?? '';
}
