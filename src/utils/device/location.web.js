import { coarseFix } from './locationFix';

/** @returns {Promise<import('./types').LocationResult>} */
export const locate = () => coarseFix(navigator.geolocation);
