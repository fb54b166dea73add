/**
 * `now` is product time: ages, gift expiry, retention. `realNow` is for tokens, codes and signed
 * URLs, which must not lapse when product time is moved on.
 * @typedef {{ now: () => Date, realNow: () => Date }} Clock
 */

/** @type {Clock} */
export const systemClock = { now: () => new Date(), realNow: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Always 24 hours, whatever the server's time zone does. */
export const DAY = 24 * HOUR;

/**
 * @param {Date} time
 * @param {number} milliseconds
 */
export const after = (time, milliseconds) => new Date(time.getTime() + milliseconds);

/**
 * @param {Date} time
 * @param {number} milliseconds
 */
export const before = (time, milliseconds) => after(time, -milliseconds);

/** @param {Date} time */
export const utcDate = (time) => time.toISOString().slice(0, 10);
