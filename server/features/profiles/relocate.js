import { sql } from 'kysely';
import { MAX_MOVES_PER_DAY, POSTCODE_HINT, isPostcode } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { invalid } from '../../platform/errors.js';
import { cityById, findCities } from '../places/cities.js';
import { snap } from '../places/grid.js';
import { nameOfPlace } from '../places/nameOfPlace.js';

/** @import { ProfileChanges } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from '../places/grid.js' */
/** @import { ProfileRow } from './ownProfile.js' */

/** @typedef {Partial<Pick<ProfileRow, 'lat' | 'lng' | 'city' | 'anchorLat' | 'anchorLng' | 'movedAt'>>} PlaceColumns */

const FREE_MOVE_KM = 1;

/**
 * The columns that a change of place sets.
 * @param {Scope} scope
 * @param {ProfileRow | undefined} current
 * @param {ProfileChanges} changes
 * @returns {Promise<PlaceColumns | null>} null if the member has moved too often today
 */
export async function relocate(scope, current, { lat, lng, city, cityId }) {
  if (lat !== undefined && lng !== undefined) return moveTo(scope, current, snap({ lat, lng }));
  if (lat !== undefined || lng !== undefined) throw invalid({ lat: 'Send lat and lng together.' });
  if (cityId !== undefined) return settleIn(await cityById(scope, Number(cityId)));
  if (city !== undefined && isPostcode(city)) throw invalid({ city: POSTCODE_HINT });
  if (city !== undefined) return settleIn((await findCities(scope, city, { partial: false }))[0]);
  if (!current) throw invalid({ city: 'Share your location or choose a city.' });
  return {};
}

/** @param {(Position & { name: string }) | undefined} city */
function settleIn(city) {
  if (!city) throw invalid({ city: 'We do not know that city. Try its full name, or one nearby.' });
  return anchoredAt(snap(city), city.name);
}

/**
 * @param {Position} position
 * @param {string} city
 */
const anchoredAt = ({ lat, lng }, city) => ({ lat, lng, city, anchorLat: lat, anchorLng: lng });

/**
 * @param {Scope} scope
 * @param {ProfileRow | undefined} current
 * @param {Position} position snapped
 * @returns {Promise<PlaceColumns | null>}
 */
async function moveTo(scope, current, position) {
  if (current?.lat === position.lat && current.lng === position.lng) return {};
  const city = await nameOfPlace(scope, position);
  if (!current) return anchoredAt(position, city);

  const { isNear } = await scope.db
    .selectNoFrom(
      sql`distance_km(${current.anchorLat}, ${current.anchorLng}, ${position.lat}, ${position.lng})
        <= ${FREE_MOVE_KM}`.as('isNear'),
    )
    .executeTakeFirstOrThrow();
  if (isNear) return { ...position, city };

  const today = current.movedAt.filter((time) => time > before(scope.now, DAY));
  if (today.length >= MAX_MOVES_PER_DAY) return null;
  return { ...anchoredAt(position, city), movedAt: [...today, scope.now] };
}
