/** The version in package.json, which is too big to bundle. A test keeps the two equal. */
export const APP_VERSION = '1.1.0';

/** The app names its version in this header, and as `appVersion` in the socket's handshake. */
export const APP_VERSION_HEADER = 'x-app-version';

/** @param {unknown} text */
export const isVersion = (text) => typeof text === 'string' && /^\d{1,6}(\.\d{1,6}){2}$/.test(text);

/**
 * A client that names no version, or none that can be read, is not held to the minimum.
 * @param {unknown} version
 * @param {string} minimum
 */
export function isOutdated(version, minimum) {
  if (!isVersion(version) || !isVersion(minimum)) return false;
  const [have, need] = [String(version), minimum].map((text) => text.split('.').map(Number));
  return (have[0] - need[0] || have[1] - need[1] || have[2] - need[2]) < 0;
}
