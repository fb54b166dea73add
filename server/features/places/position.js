// The database holds each member's grid cell in the clear and their own position encrypted. Every
// distance runs from the viewer's own position to the centre of the other person's cell.
import { PREPARED } from '../../platform/database/prepared.js';
import { decrypt, encrypt } from '../../platform/encryption.js';
import { Refusal } from '../../platform/errors.js';
import { snap } from './grid.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from './grid.js' */

/** @typedef {Position & { encryptedPosition: string | null }} StoredPosition */

const DECIMALS = 6;
const EARTH_RADIUS_KM = 6371.0088;
const RADIAN = Math.PI / 180;

/**
 * @param {Pick<Scope, 'keys'>} scope
 * @param {Position} position
 * @returns {StoredPosition} a profile's columns
 */
export function storePosition({ keys }, position) {
  // As text, so that the length does not depend on the digits.
  const digits = [position.lat.toFixed(DECIMALS), position.lng.toFixed(DECIMALS)];
  return { ...snap(position), encryptedPosition: encrypt(keys.positions, digits) };
}

/**
 * A member's own position, or their cell's centre if none can be read, as after a new APP_SECRET.
 * @param {Pick<Scope, 'keys'>} scope
 * @param {StoredPosition} stored
 * @returns {Position}
 */
export function readPosition({ keys }, { lat, lng, encryptedPosition }) {
  const digits = encryptedPosition && decrypt(keys.positions, encryptedPosition);
  return digits ? { lat: Number(digits[0]), lng: Number(digits[1]) } : { lat, lng };
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function requirePosition(scope, userId) {
  const stored = await scope.db
    .selectFrom('profiles')
    .select(['lat', 'lng', 'encryptedPosition'])
    .where('userId', '=', userId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!stored) throw new Refusal('profile_required');
  return readPosition(scope, stored);
}

/**
 * The great-circle distance in whole kilometres, as the search has it from `distance_km`.
 * @param {Position} from
 * @param {Position} to
 */
export function wholeKmBetween(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIAN) / 2) ** 2 +
    Math.cos(from.lat * RADIAN) *
      Math.cos(to.lat * RADIAN) *
      Math.sin(((to.lng - from.lng) * RADIAN) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine))));
}
