/** @typedef {Document & { ariaNotify?: (message: string) => void }} Notifying older browsers lack it */

/** @param {string} message */
export function announce(message) {
  /** @type {Notifying} */ (document).ariaNotify?.(message);
}
