import { Refusal } from '../../platform/errors.js';
import { ownPhotos } from '../media/profilePhotos.js';
import { readPosition } from '../places/position.js';

/** @import { OwnProfile } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {import('kysely').Selectable<import('../../platform/database/tables.js').Profiles>} ProfileRow */

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<ProfileRow | undefined>}
 */
export function findProfile({ db }, userId) {
  return db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst();
}

/**
 * @param {Scope} scope
 * @param {string} userId
 */
export async function requireProfile(scope, userId) {
  const profile = await findProfile(scope, userId);
  if (!profile) throw new Refusal('profile_required');
  return profile;
}

/**
 * @param {Scope} scope
 * @param {ProfileRow} row
 * @returns {OwnProfile}
 */
export function toOwnProfile(scope, row) {
  const { encryptedPosition: _encrypted, ...columns } = row;
  return { ...columns, ...readPosition(scope, row), photos: ownPhotos(scope, row) };
}
