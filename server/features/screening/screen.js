import { anyOf } from '../../platform/database/sql.js';
import { raiseFlag } from '../flags/flags.js';
import { findBan } from './looks.js';

/** @import { ExpressionBuilder } from 'kysely' */
/** @import { DB } from '../../platform/database/tables.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/** The classifier's score from which a photo is held. */
const EXPLICIT = 0.7;

/**
 * Holds and flags what needs it, among photos that are going on a profile. This happens then, and
 * not at the upload, so that a copy uploaded in advance meets the latest bans.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string[]} paths
 * @returns {Promise<string[]>} the paths of those that are held
 */
export async function screenPhotos(tx, userId, paths) {
  const photos = await tx.db
    .selectFrom('media')
    .select(['path', 'lookId', 'explicitScore'])
    .where('path', '=', anyOf(paths))
    .execute();
  const held = [];
  for (const { path: photoPath, lookId, explicitScore } of photos) {
    const isExplicit = (explicitScore ?? 0) >= EXPLICIT;
    const ban = lookId ? await findBan(tx, lookId) : null;
    const otherUserId = lookId && (await findOtherLiveOwner(tx, userId, lookId));
    if (isExplicit) await raiseFlag(tx, userId, { kind: 'explicit_photo', photoPath });
    if (ban) await raiseFlag(tx, userId, { kind: 'banned_photo', photoPath });
    if (otherUserId)
      await raiseFlag(tx, userId, { kind: 'duplicate_photo', photoPath, otherUserId });

    const hold = isExplicit ? 'explicit' : ban;
    if (!hold) continue;
    await tx.db.updateTable('media').set({ hold }).where('path', '=', photoPath).execute();
    held.push(photoPath);
  }
  return held;
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {number} lookId
 */
async function findOtherLiveOwner({ db }, userId, lookId) {
  const other = await db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'ownerId')
    .select('users.id')
    .where((eb) => eb.and({ lookId, state: 'in_use', status: 'active' }))
    .where('ownerId', '<>', userId)
    .orderBy('stateSince')
    .limit(1)
    .executeTakeFirst();
  return other?.id;
}

/**
 * Puts photos in the moderators' queue. One that was already waiting gets a new id, so that no
 * verdict on what was shown earlier applies to it.
 * @param {Tx} tx with the member locked
 * @param {string} userId
 * @param {string[]} paths
 * @param {string[]} hidden those of them that wait for the verdict
 */
export async function queuePhotos({ db, now }, userId, paths, hidden) {
  if (!paths.length) return;
  await db.deleteFrom('photoReviews').where('path', '=', anyOf(paths)).execute();
  await db
    .insertInto('photoReviews')
    .values(
      paths.map((path) => ({ path, userId, isHidden: hidden.includes(path), createdAt: now })),
    )
    .execute();
}

/**
 * Asks moderators to compare the photos that a member's badge does not cover, and no others. Call
 * it after any change to their photos or their badge.
 * @param {Tx} tx with the member locked
 * @param {{ userId: string, verification: string, photoPaths: string[], comparedPhotoPaths: string[] }} profile
 */
export async function requestComparisons(tx, profile) {
  const { userId, verification, photoPaths, comparedPhotoPaths } = profile;
  const uncompared = photoPaths.filter(
    (path) => verification === 'verified' && !comparedPhotoPaths.includes(path),
  );
  const open = (/** @type {ExpressionBuilder<DB, 'flags'>} */ eb) =>
    eb.and({ userId, kind: 'uncompared_photo' }).and('resolvedAt', 'is', null);
  const flags = await tx.db.selectFrom('flags').select('photoPath').where(open).execute();
  const asked = flags.map(({ photoPath }) => String(photoPath));

  const added = uncompared.filter((path) => !asked.includes(path));
  await queuePhotos(tx, userId, added, added);
  for (const photoPath of added)
    await raiseFlag(tx, userId, { kind: 'uncompared_photo', photoPath });

  const needless = asked.filter((path) => !uncompared.includes(path));
  if (!needless.length) return;
  await tx.db.deleteFrom('flags').where(open).where('photoPath', '=', anyOf(needless)).execute();
}
