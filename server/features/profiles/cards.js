import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { PREPARED, anyOfIds } from '../../platform/database/prepared.js';
import { photoUrls, videoUrl } from '../media/urls.js';
import { readPosition, wholeKmBetween } from '../places/position.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Card } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * Cards as one viewer sees them, in one query. The caller decides whom the viewer may see.
 * @param {Scope} scope
 * @param {string} viewerId
 * @param {string[]} userIds
 * @returns {Promise<Map<string, Card>>} by user id
 */
export async function loadCards(scope, viewerId, userIds) {
  const rows = await selectCards(scope, viewerId)
    .select(['me.lat as myLat', 'me.lng as myLng', 'me.encryptedPosition'])
    .where('them.userId', '=', anyOfIds(userIds))
    .modifyEnd(PREPARED)
    .execute();
  if (!rows.length) return new Map();
  const [{ myLat, myLng, encryptedPosition }] = rows;
  const from = readPosition(scope, { lat: myLat, lng: myLng, encryptedPosition });
  return new Map(rows.map((row) => [row.userId, toCard(scope, row, from)]));
}

/**
 * The rows that `toCard` takes. The caller narrows `them` to the people it wants.
 * @param {Scope} scope
 * @param {string} viewerId
 */
export function selectCards({ db, now }, viewerId) {
  /** @type {RawBuilder<number>} */
  const age = sql`age_on(them.birth_date, ${utcDate(now)})`;
  /** @type {RawBuilder<boolean>} */
  const giftPending = sql`exists (
    select from gifts
    where sender_id = me.user_id and recipient_id = them.user_id
      and status = 'sent' and expires_at > ${now}
  )`;
  return db
    .selectFrom(['profiles as me', 'profiles as them'])
    .select([
      'them.userId',
      'them.displayName',
      'them.gender',
      'them.bio',
      'them.city',
      'them.causeIds',
      'them.lookingFor',
      'them.children',
      'them.smoking',
      'them.drinking',
      'them.work',
      'them.heightCm',
      'them.causeNotes',
      'them.favouriteCharityId',
      'them.shownPhotoPaths',
      'them.shownPlaceholders',
      'them.approvedVideoPath',
      'them.verification',
      'them.lat',
      'them.lng',
      age.as('age'),
      giftPending.as('giftPending'),
    ])
    .where('me.userId', '=', viewerId);
}

/**
 * Each field is named, because the row also holds the member's cell, and events have no allow-list.
 * @param {Scope} scope
 * @param {import('kysely').InferResult<ReturnType<typeof selectCards>>[number]} row
 * @param {import('../places/grid.js').Position} from the viewer's own position
 * @returns {Card}
 */
export function toCard(scope, row, from) {
  return {
    userId: row.userId,
    displayName: row.displayName,
    age: row.age,
    gender: row.gender,
    bio: row.bio,
    city: row.city,
    causeIds: row.causeIds,
    lookingFor: row.lookingFor,
    children: row.children,
    smoking: row.smoking,
    drinking: row.drinking,
    work: row.work,
    heightCm: row.heightCm,
    causeNotes: row.causeNotes,
    favouriteCharityId: row.favouriteCharityId,
    giftPending: row.giftPending,
    distanceKm: wholeKmBetween(from, row),
    verified: row.verification === 'verified',
    photos: row.shownPhotoPaths.map((path, at) => {
      const { url, thumbnailUrl } = photoUrls(scope, path);
      return { url, thumbnailUrl, placeholder: row.shownPlaceholders[at] || undefined };
    }),
    videoUrl: row.approvedVideoPath && videoUrl(scope, row.approvedVideoPath),
  };
}
