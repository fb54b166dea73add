import { checkBirthDate } from './age.js';
import { CAUSE_COUNT, PHOTO_COUNT, TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';

export const GENDERS = /** @type {const} */ (['woman', 'man', 'nonbinary']);

/** @typedef {(typeof GENDERS)[number]} Gender */

/** @type {Readonly<import('./apiTypes.js').Filters>} */
export const DEFAULT_FILTERS = Object.freeze({
  ageMin: 18,
  ageMax: 99,
  maxDistanceKm: 50,
  verifiedOnly: false,
});

/**
 * @param {{ min: number, max: number }} range
 * @param {string} message
 */
const countWithin = (range, message) => (/** @type {readonly unknown[]} */ list) =>
  list.length < range.min || list.length > range.max ? message : undefined;

/** Each profile field's rule, for the forms and the server. A check returns what is wrong. */
export const PROFILE_CHECKS = Object.freeze({
  displayName: (/** @type {string} */ name) =>
    checkText(name, { max: TEXT_LIMITS.displayName, whenEmpty: 'Enter your name.' }),
  birthDate: checkBirthDate,
  seekingGenders: countWithin({ min: 1, max: GENDERS.length }, 'Choose who you want to see.'),
  bio: (/** @type {string} */ bio) => checkText(bio, { max: TEXT_LIMITS.bio }),
  photoPaths: countWithin(PHOTO_COUNT, `Add ${PHOTO_COUNT.min} to ${PHOTO_COUNT.max} photos.`),
  causeIds: countWithin(CAUSE_COUNT, `Pick ${CAUSE_COUNT.min} to ${CAUSE_COUNT.max} causes.`),
});
