import { array, mixed, object, string } from 'yup';
import { GENDERS, PROFILE_CHECKS } from '../rules';
import { profileStrings } from '../strings/profile';
import { checked } from './checked';

/** @import { MixedSchema, ObjectSchema } from 'yup' */
/** @import { CauseId, Gender, OwnPhoto, OwnProfile, ProfileChanges } from '../rules' */

/**
 * `sent` is what the server is told, which is nothing for the place that it has already.
 * @typedef {{ label: string, sent: Pick<ProfileChanges, 'lat' | 'lng' | 'cityId'> }} Place
 */

/**
 * @typedef {object} ProfileValues
 * @property {string} displayName
 * @property {string} birthDate
 * @property {Gender | ''} gender
 * @property {Gender[]} seekingGenders
 * @property {string} bio
 * @property {(OwnPhoto & { uploadedAt?: number })[]} photos
 * @property {CauseId[]} causeIds
 * @property {Place | null} place
 */

/** @typedef {import('react-hook-form').UseFormReturn<ProfileValues>} ProfileForm */
/** @typedef {ProfileForm['control']} ProfileControl */

/** @type {ProfileValues} */
export const EMPTY_PROFILE = {
  displayName: '',
  birthDate: '',
  gender: '',
  seekingGenders: [],
  bio: '',
  photos: [],
  causeIds: [],
  place: null,
};

const anyPlace = /** @type {MixedSchema<Place | undefined>} */ (mixed());

/** @type {ObjectSchema<ProfileValues>} */
export const profileSchema = object({
  displayName: checked(string().defined(), PROFILE_CHECKS.displayName),
  birthDate: checked(string().defined(), (date) => PROFILE_CHECKS.birthDate(date, new Date())),
  gender: string().defined().oneOf(GENDERS, profileStrings.genderMissing),
  seekingGenders: checked(array().defined(), PROFILE_CHECKS.seekingGenders),
  bio: checked(string().defined(), PROFILE_CHECKS.bio),
  photos: checked(array().defined(), PROFILE_CHECKS.photoPaths),
  causeIds: checked(array().defined(), PROFILE_CHECKS.causeIds),
  place: anyPlace.required(profileStrings.place.missing),
});

/**
 * @param {OwnProfile} profile
 * @returns {ProfileValues}
 */
export function toValues(profile) {
  const { displayName, birthDate, gender, seekingGenders, bio, photos, causeIds, city } = profile;
  const place = { label: city, sent: {} };
  return { displayName, birthDate, gender, seekingGenders, bio, photos, causeIds, place };
}

/**
 * @param {ProfileValues} values
 * @returns {ProfileChanges}
 */
export function toRequest({ gender, photos, place, ...rest }) {
  const photoPaths = photos.map((photo) => photo.path);
  return { ...rest, gender: gender || undefined, photoPaths, ...place?.sent };
}

/**
 * Only what differs, so that saving cannot undo a change made meanwhile on another device.
 * @param {ProfileValues} before
 * @param {ProfileValues} after
 * @returns {ProfileChanges}
 */
export function changesBetween(before, after) {
  const old = /** @type {Record<string, unknown>} */ (toRequest(before));
  return Object.fromEntries(
    Object.entries(toRequest(after)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(old[name]),
    ),
  );
}

/** @type {Record<string, keyof ProfileValues>} */
const FORM_NAMES = {
  photoPaths: 'photos',
  lat: 'place',
  lng: 'place',
  city: 'place',
  cityId: 'place',
};

/**
 * A refusal, with its fields named as the form names them.
 * @param {{ message: string, fields?: Record<string, string> }} failure
 */
export function inFormTerms({ message, fields = {} }) {
  const renamed = Object.entries(fields).map(([name, why]) => [FORM_NAMES[name] ?? name, why]);
  return { message, fields: /** @type {Record<string, string>} */ (Object.fromEntries(renamed)) };
}
