import { sql } from 'kysely';
import { areaNames, foldName } from './names.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from './grid.js' */

/** The most common name belongs to about 300 places, so a qualifier can always pick among them. */
const CANDIDATES = 500;
/** A shorter text matches whole names only: it starts too many to be of help. */
const MIN_PREFIX_LENGTH = 2;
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
        areaNames(city).some((known) => (partial ? known.startsWith(area) : known === area)),
      ),
    );
    if (found.length) return found;
  }
  return [];
}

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
 * @param {string} name folded, so it holds none of LIKE's wildcards
 * @param {boolean} partial
 */
function citiesNamed({ db }, name, partial) {
  const pattern = partial && name.length >= MIN_PREFIX_LENGTH ? `${name}%` : name;
  // By population, discounted for an unfinished name and for a foreign or former one.
  const weight = sql`max(
    (population + 1)::float8
    * case when name = ${name} then 1 else 0.05 end
    * case when is_main then 1 else 0.1 end
  )`;
  const likeliest = db
    .selectFrom('cityNames')
    .select(['cityId', weight.as('weight')])
    .where('name', 'like', pattern)
    .groupBy('cityId')
    .orderBy('weight', 'desc')
    .limit(CANDIDATES);
  return db
    .selectFrom(likeliest.as('likeliest'))
    .innerJoin('cities', 'cities.id', 'cityId')
    .selectAll('cities')
    .orderBy('weight', 'desc')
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
