import { DEFAULT_FILTERS } from '../../../src/common/rules/index.js';
import { Refusal } from '../../platform/errors.js';
import { lockActiveUser } from '../auth/accounts.js';
import { swapPhotos } from '../media/profilePhotos.js';
import { checkDetails, cleanDetails } from './details.js';
import { flagTexts } from './flagTexts.js';
import { findProfile, toOwnProfile } from './ownProfile.js';
import { relocate } from './relocate.js';

/** @import { ProfileChanges, SavedProfile } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

const NEW_PROFILE = { ...DEFAULT_FILTERS, bio: '' };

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

  const details = cleanDetails(changes, current);
  await checkDetails(tx, details, { ...NEW_PROFILE, ...current });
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
  await flagTexts(tx, saved, current);
  if (place?.lat !== undefined) tx.announce('placed', { userId, lat: saved.lat, lng: saved.lng });
  return { ...toOwnProfile(tx, saved), moveRefused: place === null };
}
