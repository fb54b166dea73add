import { completeValues, profileSchema } from '../../common/forms/profile';
import { UNUSED_UPLOAD_HOURS } from '../../common/rules';

/** @import { ProfileValues } from '../../common/forms/profile' */
/** @import { Draft } from '../../redux/profile/draftSlice' */

/** @satisfies {readonly { name: string, icon: import('../../components/basics/Icon').IconName, fields: readonly (keyof ProfileValues)[] }[]} */
export const STEPS = /** @type {const} */ ([
  {
    name: 'basics',
    icon: 'person-outline',
    fields: ['displayName', 'birthDate', 'gender', 'seekingGenders'],
  },
  { name: 'bio', icon: 'create-outline', fields: ['bio', 'lookingFor'] },
  { name: 'photos', icon: 'images-outline', fields: ['photos'] },
  { name: 'causes', icon: 'heart-outline', fields: ['causeIds', 'causeNotes'] },
  { name: 'place', icon: 'location-outline', fields: ['place', 'consent'] },
]);

/** The server erases an unused upload. The last hour is left for finishing the profile. */
const UPLOAD_LIFETIME_MS = (UNUSED_UPLOAD_HOURS - 1) * 60 * 60_000;

/**
 * @param {(field: keyof ProfileValues) => boolean} hasProblem
 * @returns {number | undefined} the earliest step with such a field
 */
export function firstStepWith(hasProblem) {
  const index = STEPS.findIndex(({ fields }) => fields.some(hasProblem));
  return index < 0 ? undefined : index;
}

/**
 * Where to pick up a saved draft: where it was left, or at an earlier step that needs redoing.
 * @param {Draft} draft
 * @param {number} now
 */
export function resume({ step, values: saved }, now) {
  const photos = saved.photos.filter(({ uploadedAt = 0 }) => now - uploadedAt < UPLOAD_LIFETIME_MS);
  const values = completeValues({ ...saved, photos });
  const unfinished = firstStepWith((field) => !profileSchema.pick([field]).isValidSync(values));
  const photosExpired = photos.length < saved.photos.length;
  const photosStep = firstStepWith((field) => photosExpired && field === 'photos');
  return { values, photosExpired, step: Math.min(step, unfinished ?? step, photosStep ?? step) };
}
