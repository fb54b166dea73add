import { sql } from 'kysely';
import { lockUsers } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { decideRequest } from '../verification/requests.js';
import { decideVideo } from '../videos/videos.js';
import { logDecision } from './log.js';
import { removeFromProfile } from './removal.js';
import { waitingItems } from './waiting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ModerationQueue, Removal } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Ruling } from './log.js' */

/** @typedef {Ruling & { approved: boolean, remove?: Removal }} Verdict */

/**
 * Approves or rejects one item, once.
 * @param {Tx} tx
 * @param {ModerationQueue} queue
 * @param {string} itemId
 * @param {Verdict} verdict
 */
export async function decide(tx, queue, itemId, verdict) {
  const { userId, authorId } = await requireWaiting(tx, queue, itemId);
  if (verdict.moderatorId === userId || verdict.moderatorId === authorId) {
    throw new Refusal('forbidden', { message: 'Another moderator has to review this.' });
  }
  await lockUsers(tx, [userId]);
  // Another moderator, or the member, may have got the lock first.
  await requireWaiting(tx, queue, itemId);

  if (queue === 'reports') return resolveReport(tx, { userId, itemId }, verdict);
  await (queue === 'videos' ? decideVideo : decideRequest)(tx, userId, verdict);
  const subject = queue === 'videos' ? 'video' : 'verification';
  const action = `${subject} ${verdict.approved ? 'approved' : 'rejected'}`;
  await logDecision(tx, verdict, { action, userId, itemId });
}

/**
 * @param {Tx} tx with the reported member locked
 * @param {{ userId: string, itemId: string }} report
 * @param {Verdict} verdict
 */
export async function resolveReport(tx, report, verdict) {
  await tx.db
    .updateTable('reports')
    .set({ status: 'resolved', upheld: verdict.approved, resolvedAt: tx.now })
    .where('id', '=', report.itemId)
    .execute();
  const removed = verdict.remove ? await removeFromProfile(tx, report.userId, verdict.remove) : [];
  const outcome = verdict.approved ? 'report upheld' : 'report dismissed';
  const action = [outcome, ...removed.map((part) => `${part} removed`)].join(', ');
  await logDecision(tx, verdict, { action, ...report });
}

/**
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {string} itemId
 */
async function requireWaiting(scope, queue, itemId) {
  /** @type {RawBuilder<{ userId: string, authorId: string }>} */
  const query = sql`
    select user_id, author_id from ${waitingItems(scope)[queue]} item where id = ${itemId}`;
  const [item] = (await query.execute(scope.db)).rows;
  if (item) return item;
  const decided = await scope.db
    .selectFrom('decisions')
    .select('seq')
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  if (decided) throw new Refusal('already_decided');
  throw new Refusal('not_found', { message: 'This item was withdrawn or replaced.' });
}
