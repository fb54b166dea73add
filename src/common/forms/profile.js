import { array, boolean, mixed, object, string } from 'yup';
import { PROFILE_CHECKS } from '../rules';
import { profileStrings } from '../strings/profile';
import { checked } from './checked';
import { EMPTY_PROFILE } from './emptyProfile';

/** @import { MixedSchema, ObjectSchema, StringSchema } from 'yup' */
/** @import { CauseNotes, Gender, OptionalDetails, OwnPhoto, OwnProfile, ProfileChanges, ProfileDetails } from '../rules' */

/**
 * `sent` is what the server is told, which is nothing for the place that it has already.
 * @typedef {{ label: string, sent: Pick<ProfileChanges, 'lat' | 'lng' | 'cityId'> }} Place
 */

/**
 * `causeNotes` has every cause, so that a line survives unticking its cause and ticking it again.
 * @typedef {Omit<ProfileDetails, 'gender' | 'photoPaths'> & OptionalDetails & {
 *   gender: Gender | '',
 *   photos: (OwnPhoto & { uploadedAt?: number })[],
 *   place: Place | null,
 *   consent: boolean,
 * }} ProfileValues
 */

/** @typedef {import('react-hook-form').UseFormReturn<ProfileValues>} ProfileForm */
/** @typedef {ProfileForm['control']} ProfileControl */

/**
 * A value that is picked from a list, and so cannot be wrong.
 * @type {<Name extends keyof OptionalDetails>(name: Name) => MixedSchema<OptionalDetails[Name]>}
 */
const chosen = (name) => /** @type {never} */ (mixed().nullable().label(name));

const causeNotes = /** @type {MixedSchema<CauseNotes>} */ (mixed().required()).test(
  (notes, { parent, createError }) => {
    for (const id of /** @type {ProfileValues} */ (parent).causeIds) {
      const problem = PROFILE_CHECKS.causeNote(notes[id] ?? '');
      if (problem) return createError({ path: `causeNotes.${id}`, message: () => problem });
    }
    return true;
  },
);

/** @type {ObjectSchema<ProfileValues>} */
export const profileSchema = object({
  displayName: checked(string().defined(), PROFILE_CHECKS.displayName),
  birthDate: checked(string().defined(), (date) => PROFILE_CHECKS.birthDate(date, new Date())),
  gender: /** @type {StringSchema<Gender | ''>} */ (
    string().required(profileStrings.genderMissing)
  ),
  seekingGenders: checked(array().defined(), PROFILE_CHECKS.seekingGenders),
  bio: checked(string().defined(), PROFILE_CHECKS.bio),
  photos: checked(array().defined(), PROFILE_CHECKS.photoPaths),
  causeIds: checked(array().defined(), PROFILE_CHECKS.causeIds),
  lookingFor: chosen('lookingFor'),
  children: chosen('children'),
  smoking: chosen('smoking'),
  drinking: chosen('drinking'),
  work: checked(string().defined(), PROFILE_CHECKS.work),
  heightCm: chosen('heightCm'),
  causeNotes,
  favouriteCharityId: chosen('favouriteCharityId'),
  place: /** @type {MixedSchema<Place | null>} */ (mixed().required(profileStrings.place.missing)),
  consent: checked(boolean().defined(), PROFILE_CHECKS.consent),
});

/**
 * A copy, since the form changes its values in place. What an earlier release saved lacks the
 * newer fields, which start empty.
 * @param {Partial<ProfileValues>} given
 * @returns {ProfileValues}
 */
export function completeValues(given) {
  const causeNotes = { ...EMPTY_PROFILE.causeNotes, ...given.causeNotes };
  const all = { ...EMPTY_PROFILE, ...given, causeNotes };
  const fields = Object.entries(all).filter(([name]) => name in EMPTY_PROFILE);
  return JSON.parse(JSON.stringify(Object.fromEntries(fields)));
}

/**
 * Consent is asked for once, in Onboarding.
 * @param {OwnProfile} profile
 */
export const toValues = (profile) =>
  completeValues({ ...profile, place: { label: profile.city, sent: {} }, consent: true });

/**
 * @param {ProfileValues} values
 * @returns {ProfileChanges & { consent: boolean }}
 */
export function toRequest({ gender, photos, place, causeNotes: notes, ...rest }) {
  const lines = rest.causeIds.filter((id) => notes[id]).map((id) => [id, notes[id]]);
  return {
    ...rest,
    gender: gender || undefined,
    photoPaths: photos.map((photo) => photo.path),
    causeNotes: Object.fromEntries(lines),
    ...place?.sent,
  };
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
