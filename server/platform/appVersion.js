import { isOutdated } from '../../src/common/rules/index.js';
import { Refusal } from './errors.js';

/**
 * An app that is too old is refused before its request is read, so it keeps what it has not sent.
 * @param {Pick<import('./config.js').Config, 'MINIMUM_APP_VERSION'>} config
 * @param {unknown} version as the app names it
 */
export function requireCurrentApp({ MINIMUM_APP_VERSION }, version) {
  if (isOutdated(version, MINIMUM_APP_VERSION)) throw new Refusal('update_required');
}
