import {
  CAUSE_IDS,
  PROFILE_CHECKS,
  cleanLine,
  cleanText,
} from '../../../src/common/rules/index.js';
import { assertValid } from '../../platform/errors.js';

/** @import { CauseId, CauseNotes, ProfileChanges } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

/** @param {CauseId[]} causeIds without repeats */
export const causeMask = (causeIds) =>
  causeIds.reduce((mask, id) => mask | (1 << CAUSE_IDS.indexOf(id)), 0);

/**
 * The given fields as they are stored, apart from the place.
 * @param {ProfileChanges} changes
 * @param {ProfileRow | undefined} current
 */
export function cleanDetails(changes, current) {
  const { lat: _lat, lng: _lng, city: _city, cityId: _cityId, ...given } = changes;
  /** @type {Partial<ProfileRow>} */
  const details = given;
  if (given.displayName) details.displayName = cleanLine(given.displayName);
  if (given.birthDate) details.birthDate = given.birthDate.trim();
  if (given.bio) details.bio = cleanText(given.bio);
  if (given.work) details.work = cleanLine(given.work);
  if (given.seekingGenders) details.seekingGenders = [...new Set(given.seekingGenders)];
  if (given.photoPaths) details.photoPaths = [...new Set(given.photoPaths)];
  if (given.causeIds) {
    details.causeIds = [...new Set(given.causeIds)];
    details.causeMask = causeMask(details.causeIds);
  }
  if (given.causeIds || given.causeNotes) {
    const { causeIds = [], causeNotes = {} } = { ...current, ...details };
    details.causeNotes = notesFor(causeIds, causeNotes);
  }
  return details;
}

/**
 * @param {CauseId[]} causeIds
 * @param {CauseNotes} notes
 * @returns {CauseNotes} without empty lines, or those of other causes
 */
function notesFor(causeIds, notes) {
  const lines = causeIds.map((id) => [id, cleanLine(notes[id] ?? '')]);
  return Object.fromEntries(lines.filter(([, line]) => line));
}

/**
 * Refuses with every problem at once. A cause's line is named as `causeNotes.<id>`.
 * @param {Scope} scope
 * @param {Partial<ProfileRow>} details cleaned
 * @param {Pick<ProfileRow, 'ageMin' | 'ageMax'> & Partial<ProfileRow>} current
 */
export async function checkDetails(scope, details, current) {
  const { displayName, birthDate, bio, work, seekingGenders, photoPaths, causeIds } = details;
  const { ageMin, ageMax, favouriteCharityId } = { ...current, ...details };
  const check = PROFILE_CHECKS;
  const noteProblems = Object.entries(details.causeNotes ?? {}).map(([id, note]) => [
    `causeNotes.${id}`,
    check.causeNote(note),
  ]);
  assertValid({
    displayName: displayName === undefined ? undefined : check.displayName(displayName),
    birthDate: birthDate === undefined ? undefined : check.birthDate(birthDate, scope.now),
    bio: bio && check.bio(bio),
    work: work && check.work(work),
    seekingGenders: seekingGenders && check.seekingGenders(seekingGenders),
    photoPaths: photoPaths && check.photoPaths(photoPaths),
    causeIds: causeIds && check.causeIds(causeIds),
    ...Object.fromEntries(noteProblems),
    favouriteCharityId:
      favouriteCharityId && favouriteCharityId !== current.favouriteCharityId
        ? await checkCharity(scope, favouriteCharityId)
        : undefined,
    ageMin: ageMin > ageMax ? 'The lowest age cannot be above the highest.' : undefined,
  });
}

/**
 * @param {Scope} scope
 * @param {string} id
 */
async function checkCharity({ db }, id) {
  const listed = await db
    .selectFrom('charities')
    .select('id')
    .where((eb) => eb.and({ id, active: true }))
    .executeTakeFirst();
  return listed ? undefined : 'That charity is no longer listed. Choose another.';
}
