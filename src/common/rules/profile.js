import { checkBirthDate } from './age.js';
import { CAUSE_COUNT, PHOTO_COUNT, TEXT_LIMITS } from './limits.js';
import { checkText } from './text.js';
import { checkWords } from './words/index.js';

export const GENDERS = /** @type {const} */ (['woman', 'man', 'nonbinary']);

/** @typedef {(typeof GENDERS)[number]} Gender */

/** The optional questions that are answered from a list, each with its answers. */
export const PROFILE_CHOICES = /** @type {const} */ ({
  lookingFor: ['life_partner', 'relationship', 'open_to_see', 'unsure'],
  children: ['want', 'dont_want', 'have_want_more', 'have_enough', 'open'],
  smoking: ['no', 'sometimes', 'yes'],
  drinking: ['no', 'sometimes', 'yes'],
});

/** @typedef {keyof typeof PROFILE_CHOICES} ChoiceName */

export const DISTANCE_UNITS = /** @type {const} */ (['km', 'mi']);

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

/** @param {Parameters<typeof checkText>[1]} rule */
const publicText = (rule) => (/** @type {string} */ text) =>
  checkText(text, rule) ?? checkWords(text);

/** Each profile field's rule, for the forms and the server. A check returns what is wrong. */
export const PROFILE_CHECKS = Object.freeze({
  displayName: publicText({ max: TEXT_LIMITS.displayName, whenEmpty: 'Enter your name.' }),
  birthDate: checkBirthDate,
  seekingGenders: countWithin({ min: 1, max: GENDERS.length }, 'Choose who you want to see.'),
  bio: publicText({ max: TEXT_LIMITS.bio }),
  work: publicText({ max: TEXT_LIMITS.work }),
  causeNote: publicText({ max: TEXT_LIMITS.causeNote }),
  consent: (/** @type {boolean} */ agreed) =>
    agreed ? undefined : 'We need your agreement to introduce you to anyone.',
  photoPaths: countWithin(PHOTO_COUNT, `Add ${PHOTO_COUNT.min} to ${PHOTO_COUNT.max} photos.`),
  causeIds: countWithin(CAUSE_COUNT, `Pick ${CAUSE_COUNT.min} to ${CAUSE_COUNT.max} causes.`),
});
