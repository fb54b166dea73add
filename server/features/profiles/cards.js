import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { anyOf } from '../../platform/database/sql.js';
import { photoUrls, videoUrl } from '../media/urls.js';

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
  const { db, now } = scope;
  /** @type {RawBuilder<number>} */
  const age = sql`age_on(them.birth_date, ${utcDate(now)})`;
  /** @type {RawBuilder<number>} */
  const distanceKm = sql`round(distance_km(me.lat, me.lng, them.lat, them.lng))`;
  /** @type {RawBuilder<boolean>} */
  const giftPending = sql`exists (
    select from gifts
    where sender_id = me.user_id and recipient_id = them.user_id
      and status = 'sent' and expires_at > ${now}
  )`;
  const rows = await db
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
      'them.shownPhotoPaths as photoPaths',
      'them.approvedVideoPath',
      'them.verification',
      age.as('age'),
      distanceKm.as('distanceKm'),
      giftPending.as('giftPending'),
    ])
    .where('me.userId', '=', viewerId)
    .where('them.userId', '=', anyOf(userIds))
    .modifyEnd(PREPARED)
    .execute();

  return new Map(
    rows.map(({ photoPaths, approvedVideoPath, verification, ...card }) => [
      card.userId,
      {
        ...card,
        verified: verification === 'verified',
        photos: photoPaths.map((path) => photoUrls(scope, path)),
        videoUrl: approvedVideoPath && videoUrl(scope, approvedVideoPath),
      },
    ]),
  );
}
