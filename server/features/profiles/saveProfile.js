import { DEFAULT_FILTERS, PROFILE_CHECKS } from '../../../src/common/rules/index.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { lockActiveUser } from '../auth/accounts.js';
import { swapPhotos } from '../media/profilePhotos.js';
import { requestComparisons } from '../screening/screen.js';
import { checkDetails, cleanDetails } from './details.js';
import { flagTexts } from './flagTexts.js';
import { keepFormerName } from './formerNames.js';
import { findProfile, requireProfile, toOwnProfile } from './ownProfile.js';
import { relocate } from './relocate.js';

/** @import { OwnProfile, ProfileChanges, WholeProfile } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { ProfileRow } from './ownProfile.js' */

const NEW_PROFILE = { ...DEFAULT_FILTERS, bio: '' };

/**
 * Makes or replaces a profile. Optional fields that are not given stay as they are.
 * @param {Tx} tx
 * @param {string} userId
 * @param {WholeProfile} profile
 */
export async function putProfile(tx, userId, { createOnly, ...fields }) {
  await lockActiveUser(tx, userId);
  const current = await findProfile(tx, userId);
  if (current && createOnly) throw new Refusal('profile_exists');
  return save(tx, userId, current, fields);
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {ProfileChanges} changes
 */
export async function changeProfile(tx, userId, changes) {
  await lockActiveUser(tx, userId);
  return save(tx, userId, await requireProfile(tx, userId), changes);
}

/**
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {ProfileRow | undefined} current
 * @param {ProfileChanges} changes every required field, if there is no profile yet
 * @returns {Promise<OwnProfile>}
 */
async function save(tx, userId, current, { consent, ...changes }) {
  if (consent !== undefined) await recordConsent(tx, userId, consent);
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
  if (current?.verification === 'verified') await requestComparisons(tx, saved);
  if (current && current.displayName !== saved.displayName) await keepFormerName(tx, current);
  await flagTexts(tx, saved, current);
  tx.notify(userId, 'me:changed', {});
  if (place) tx.announce('placed', { userId, lat: saved.lat, lng: saved.lng });
  return toOwnProfile(tx, saved);
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {boolean} consent
 */
async function recordConsent(tx, userId, consent) {
  assertValid({ consent: PROFILE_CHECKS.consent(consent) });
  await tx.db.updateTable('users').set({ consentedAt: tx.now }).where('id', '=', userId).execute();
}
