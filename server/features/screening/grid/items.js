import { sql } from 'kysely';
import { MAX_QUEUE_COUNT } from '../../../../src/common/rules/index.js';
import { anyOf } from '../../../platform/database/sql.js';
import { photoWithPath } from '../../media/urls.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ClaimedPhotos, PhotoItem } from '../../../../src/common/rules/index.js' */
/** @import { Scope } from '../../../platform/context.js' */

/** The classifier's score from which a photo is blurred. It is lower than the one that holds it. */
const LIKELY_EXPLICIT = 0.4;

/**
 * @param {Scope} scope
 * @param {string[]} reviewIds
 * @returns {Promise<PhotoItem[]>} in the queue's order
 */
export async function describePhotos(scope, reviewIds) {
  /** @type {RawBuilder<PhotoItem['findings']>} */
  const findings = sql`array(
    select kind from flags where photo_path = review.path and resolved_at is null order by seq
  )`;
  const rows = await scope.db
    .selectFrom('photoReviews as review')
    .innerJoin('media', 'media.path', 'review.path')
    .innerJoin('profiles', 'profiles.userId', 'review.userId')
    .select(['review.id', 'review.userId', 'review.path', 'displayName', 'explicitScore', 'hold'])
    .select(['verification', 'photoPaths', 'comparedPhotoPaths', findings.as('findings')])
    .where('review.id', '=', anyOf(reviewIds))
    .orderBy('review.place')
    .execute();

  const photoAt = (/** @type {string} */ path) => photoWithPath(scope, path, 'moderator');
  return rows.map(({ path, hold, verification, photoPaths, comparedPhotoPaths, ...row }) => {
    const needsComparing = verification === 'verified' && !comparedPhotoPaths.includes(path);
    const verified = photoPaths.filter((other) => comparedPhotoPaths.includes(other));
    return {
      ...row,
      photo: photoAt(path),
      isHeld: Boolean(hold) || needsComparing,
      isLikelyExplicit: (row.explicitScore ?? 0) >= LIKELY_EXPLICIT,
      verifiedPhotos: needsComparing ? verified.map(photoAt) : [],
    };
  });
}

/**
 * What became of photos that a moderator no longer holds.
 * @param {Scope} scope
 * @param {string[]} paths
 * @returns {Promise<ClaimedPhotos['gone']>}
 */
export async function findPhotoOutcomes({ db }, paths) {
  if (!paths.length) return [];
  /** @type {RawBuilder<ClaimedPhotos['gone'][number]>} */
  const query = sql`
    select lost.path, case
      when exists (select from photo_reviews where path = lost.path) then 'reassigned'
      when exists (select from media where path = lost.path and state = 'in_use') then 'approved'
      when exists (
        select from media_pins join decisions on decisions.id = holder_id where path = lost.path
      ) then 'rejected'
      else 'withdrawn'
    end as outcome
    from unnest(${paths}::text[]) lost (path)`;
  return (await query.execute(db)).rows;
}

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 */
export async function countPhotos({ db }, moderatorId) {
  const waiting = await db
    .selectFrom(
      db
        .selectFrom('photoReviews')
        .select('id')
        .where('userId', '<>', moderatorId)
        .limit(MAX_QUEUE_COUNT)
        .as('counted'),
    )
    .select(db.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(waiting.count);
}
