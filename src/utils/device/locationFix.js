/** @import { LocationResult } from './types' */

/** The timeout is long because on iOS it also runs while the permission prompt is showing. */
const COARSE_FIX = { enableHighAccuracy: false, maximumAge: 5 * 60_000, timeout: 30_000 };
const PERMISSION_DENIED = 1;

/**
 * @typedef {object} PositionSource The W3C interface, which the phones' library follows too.
 * @property {(
 *   onFix: (fix: { coords: { latitude: number, longitude: number } }) => void,
 *   onError: (error: { code: number }) => void,
 *   options: typeof COARSE_FIX,
 * ) => void} getCurrentPosition
 */

/**
 * @param {PositionSource} source
 * @returns {Promise<LocationResult>}
 */
export const coarseFix = (source) =>
  new Promise((resolve) => {
    source.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      COARSE_FIX,
    );
  });
