import { sql } from 'kysely';
import { countryName } from './areas.js';
import { areaAt } from './borders.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from './grid.js' */

const NEARBY_DEGREES = 0.5;
/** Borders are approximate and some are disputed, so a town across one only counts as further. */
const ACROSS_A_BORDER_KM = 10;

/**
 * What to call a position. The nearest town on its side of any border decides the region, and
 * within that region a big city a little way off outweighs a hamlet next door.
 * @param {Scope} scope
 * @param {Position} position
 * @returns {Promise<string>} the country far from any town, and empty on the open sea
 */
export async function nameOfPlace({ db }, { lat, lng }) {
  const { country, region } = areaAt({ lat, lng });
  const isInside = sql`country_code = ${country} and region is not distinct from coalesce(${region}, region)`;
  const city = await db
    .with('nearby', (query) =>
      query
        .selectFrom('cities')
        .select(['name', 'population', 'countryCode', 'region'])
        .select(sql`distance_km(lat, lng, ${lat}, ${lng})`.as('km'))
        .where((eb) => eb.between('lat', lat - NEARBY_DEGREES, lat + NEARBY_DEGREES))
        .where((eb) => eb.between('lng', lng - 2 * NEARBY_DEGREES, lng + 2 * NEARBY_DEGREES)),
    )
    .with('nearest', (query) =>
      query
        .selectFrom('nearby')
        .select(['countryCode', 'region'])
        .orderBy(sql`km + case when ${isInside} then 0 else ${ACROSS_A_BORDER_KM}::int end`)
        .limit(1),
    )
    .selectFrom(['nearby', 'nearest'])
    .select('name')
    .whereRef('nearby.countryCode', '=', 'nearest.countryCode')
    .whereRef('nearby.region', 'is not distinct from', 'nearest.region')
    .orderBy(sql`(population + 500) / (km + 4) ^ 3`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return city?.name ?? (country ? countryName(country) : '');
}
