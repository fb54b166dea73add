import {
  CAUSE_IDS,
  DEFAULT_FILTERS,
  PROFILE_CHECKS,
  cleanText,
} from '../../../src/common/rules/index.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { lockActiveUser } from '../auth/accounts.js';
import { swapPhotos } from '../media/profilePhotos.js';
import { checkLanguage } from './language.js';
import { findProfile, toOwnProfile } from './ownProfile.js';
import { relocate } from './relocate.js';

/** @import { CauseId, ProfileChanges, SavedProfile } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

const NEW_PROFILE = { ...DEFAULT_FILTERS, bio: '' };

/** @param {CauseId[]} causeIds without repeats */
export const causeMask = (causeIds) =>
  causeIds.reduce((mask, id) => mask | (1 << CAUSE_IDS.indexOf(id)), 0);

/**
 * Makes or changes a profile. Fields that are not given stay as they are.
 * @param {Tx} tx
 * @param {string} userId
 * @param {ProfileChanges} changes
 * @param {{ mayCreate: boolean }} options with `mayCreate`, `changes` holds every required field
 * @returns {Promise<SavedProfile>}
 */
export async function saveProfile(tx, userId, changes, { mayCreate }) {
  await lockActiveUser(tx, userId);
  const current = await findProfile(tx, userId);
  if (!current && !mayCreate) throw new Refusal('profile_required');

  const details = cleanDetails(changes);
  checkDetails(details, { ...NEW_PROFILE, ...current, ...details }, tx.now);
  const place = await relocate(tx, current, changes);
  if (details.photoPaths)
    await swapPhotos(tx, userId, current?.photoPaths ?? [], details.photoPaths);

  const columns = { ...details, ...place, userId };
  const write = current
    ? tx.db.updateTable('profiles').set(columns).where('userId', '=', userId).returningAll()
    : tx.db
        .insertInto('profiles')
        .values(/** @type {ProfileRow} */ ({ ...NEW_PROFILE, ...columns }))
        .returningAll();
  const saved = await write.executeTakeFirstOrThrow();
  if (place?.lat !== undefined) tx.announce('placed', { userId, lat: saved.lat, lng: saved.lng });
  return { ...toOwnProfile(tx, saved), moveRefused: place === null };
}

/**
 * The given fields as they are stored, apart from the place.
 * @param {ProfileChanges} changes
 */
function cleanDetails({ lat: _lat, lng: _lng, city: _city, cityId: _cityId, ...given }) {
  /** @type {Partial<ProfileRow>} */
  const details = given;
  if (given.displayName) details.displayName = cleanText(given.displayName).replace(/\s+/g, ' ');
  if (given.birthDate) details.birthDate = given.birthDate.trim();
  if (given.bio) details.bio = cleanText(given.bio);
  if (given.seekingGenders) details.seekingGenders = [...new Set(given.seekingGenders)];
  if (given.photoPaths) details.photoPaths = [...new Set(given.photoPaths)];
  if (given.causeIds) {
    details.causeIds = [...new Set(given.causeIds)];
    details.causeMask = causeMask(details.causeIds);
  }
  return details;
}

/**
 * @param {Partial<ProfileRow>} details
 * @param {{ ageMin: number, ageMax: number }} merged the profile as it would be
 * @param {Date} now
 */
function checkDetails(details, { ageMin, ageMax }, now) {
  const { displayName, birthDate, bio, seekingGenders, photoPaths, causeIds } = details;
  const check = PROFILE_CHECKS;
  assertValid({
    displayName: displayName === undefined ? undefined : check.displayName(displayName),
    birthDate: birthDate === undefined ? undefined : check.birthDate(birthDate, now),
    bio: bio && (check.bio(bio) ?? checkLanguage(bio)),
    seekingGenders: seekingGenders && check.seekingGenders(seekingGenders),
    photoPaths: photoPaths && check.photoPaths(photoPaths),
    causeIds: causeIds && check.causeIds(causeIds),
    ageMin: ageMin > ageMax ? 'The lowest age cannot be above the highest.' : undefined,
  });
}
