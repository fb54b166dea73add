import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { photoWithPath, videoUrl } from '../media/urls.js';
import { detailsOf } from '../safety/evidence.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ReviewedMember } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * Profiles as a moderator sees them.
 * @param {Scope} scope
 * @param {string[]} userIds
 * @param {'photoPaths' | 'comparedPhotoPaths'} [photos] which of the member's photos to show
 * @returns {Promise<Map<string, ReviewedMember>>}
 */
export async function loadMembers(scope, userIds, photos = 'photoPaths') {
  /** @type {RawBuilder<number>} */
  const age = sql`age_on(birth_date, ${utcDate(scope.now)})`;
  const rows = await scope.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'bio', 'work', 'causeNotes', 'city', 'verification'])
    .select(['approvedVideoPath', 'shownPhotoPaths', age.as('age'), `${photos} as paths`])
    .select(['status', 'restrictedAt', 'suspendedUntil'])
    .where('userId', '=', anyOf(userIds))
    .execute();
  return new Map(
    rows.map((row) => [
      row.userId,
      {
        displayName: row.displayName,
        age: row.age,
        city: row.city,
        bio: row.bio,
        details: detailsOf(row),
        photos: row.paths.map((path) => ({
          ...photoWithPath(scope, path, 'moderator'),
          inReview: !row.shownPhotoPaths.includes(path),
        })),
        videoUrl: row.approvedVideoPath && videoUrl(scope, row.approvedVideoPath, 'moderator'),
        verified: row.verification === 'verified',
        status: row.status,
        restricted: row.restrictedAt !== null,
        suspendedUntil: row.suspendedUntil?.toISOString() ?? null,
      },
    ]),
  );
}
