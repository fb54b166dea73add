import { sql } from 'kysely';

/** @import { QueueCounts } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * The undecided items of each queue, in one shape. `authorId` made the item, and `userId` is whom
 * it is about. Neither may review it.
 * @param {Scope} scope
 */
export function waitingItems({ db }) {
  const upload = /** @type {const} */ ([
    'id',
    'userId',
    'userId as authorId',
    'seq as place',
    'createdAt',
  ]);
  return {
    verifications: db
      .selectFrom('verificationRequests')
      .select([...upload, 'posePrompt', 'selfieVideoPath'])
      .where('status', '=', 'pending'),
    videos: db
      .selectFrom('profileVideos')
      .select([...upload, 'storagePath', 'durationSec'])
      .where('status', '=', 'in_review'),
    reports: db
      .selectFrom('reports')
      .select(['id', 'targetId as userId', 'reporterId as authorId', 'place', 'createdAt'])
      .select(['seq', 'reason', 'text', 'evidence'])
      .where('status', '=', 'open'),
  };
}

/**
 * What one moderator may review of a queue.
 * @param {import('kysely').Expression<unknown>} items
 * @param {string} moderatorId
 */
export const reviewableBy = (items, moderatorId) =>
  sql`${items} item where ${moderatorId} not in (user_id, author_id)`;

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @returns {Promise<QueueCounts>}
 */
export async function countWaiting(scope, moderatorId) {
  const counts = Object.entries(waitingItems(scope)).map(
    ([queue, items]) =>
      sql`(select count(*) from ${reviewableBy(items, moderatorId)}) as ${sql.id(queue)}`,
  );
  const { rows } = await sql`select ${sql.join(counts)}`.execute(scope.db);
  return /** @type {QueueCounts} */ (rows[0]);
}
