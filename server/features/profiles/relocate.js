import { POSTCODE_HINT, isPostcode } from '../../../src/common/rules/index.js';
import { invalid } from '../../platform/errors.js';
import { cityById, findCities } from '../places/cities.js';
import { nameOfPlace } from '../places/nameOfPlace.js';
import { storePosition } from '../places/position.js';

/** @import { ProfileChanges } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from '../places/grid.js' */
/** @import { ProfileRow } from './ownProfile.js' */

/**
 * The columns that a change of place sets, if there is one.
 * @param {Scope} scope
 * @param {ProfileRow | undefined} current
 * @param {ProfileChanges} changes
 */
export async function relocate(scope, current, { lat, lng, city, cityId }) {
  if (lat !== undefined && lng !== undefined) {
    const stored = storePosition(scope, { lat, lng });
    // The name comes from the cell, since a name that changed inside a cell would split it.
    return { ...stored, city: await nameOfPlace(scope, stored) };
  }
  if (lat !== undefined || lng !== undefined) throw invalid({ lat: 'Send lat and lng together.' });
  if (cityId !== undefined) return atCentreOf(scope, await cityById(scope, Number(cityId)));
  if (city !== undefined) {
    if (isPostcode(city)) throw invalid({ city: POSTCODE_HINT });
    return atCentreOf(scope, (await findCities(scope, city, { partial: false }))[0]);
  }
  if (!current) throw invalid({ city: 'Share your location or choose a city.' });
  return undefined;
}

/**
 * @param {Scope} scope
 * @param {(Position & { name: string }) | undefined} city
 */
function atCentreOf(scope, city) {
  if (!city) throw invalid({ city: 'We do not know that city. Try its full name, or one nearby.' });
  return { ...storePosition(scope, city), city: city.name };
}
