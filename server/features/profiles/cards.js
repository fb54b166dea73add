import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { anyOf } from '../../platform/database/sql.js';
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
  const { db, now } = scope;
  /** @type {RawBuilder<number>} */
  const age = sql`age_on(them.birth_date, ${utcDate(now)})`;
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
      'them.shownPlaceholders',
      'them.approvedVideoPath',
      'them.verification',
      'them.lat',
      'them.lng',
      age.as('age'),
      giftPending.as('giftPending'),
    ])
    .select(['me.lat as myLat', 'me.lng as myLng', 'me.encryptedPosition'])
    .where('me.userId', '=', viewerId)
    .where('them.userId', '=', anyOf(userIds))
    .modifyEnd(PREPARED)
    .execute();

  if (!rows.length) return new Map();
  const [{ myLat, myLng, encryptedPosition }] = rows;
  const from = readPosition(scope, { lat: myLat, lng: myLng, encryptedPosition });

  return new Map(
    rows.map(
      ({
        photoPaths,
        shownPlaceholders,
        approvedVideoPath,
        verification,
        lat,
        lng,
        myLat: _myLat,
        myLng: _myLng,
        encryptedPosition: _encrypted,
        ...card
      }) => [
        card.userId,
        {
          ...card,
          distanceKm: wholeKmBetween(from, { lat, lng }),
          verified: verification === 'verified',
          photos: photoPaths.map((path, at) => ({
            ...photoUrls(scope, path),
            placeholder: shownPlaceholders[at] || undefined,
          })),
          videoUrl: approvedVideoPath && videoUrl(scope, approvedVideoPath),
        },
      ],
    ),
  );
}
