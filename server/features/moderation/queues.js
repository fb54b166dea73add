import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { toPage } from '../../platform/http/paging.js';
import { videoUrl } from '../media/urls.js';
import { loadCases, loadOtherReports } from './cases.js';
import { selectReports, toReport } from './reportViews.js';
import { loadMembers } from './reviewedMembers.js';
import { waitingFor } from './waiting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ModerationQueue, QueueItem, QueueItems } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */
/** @import { WaitingItem } from './waiting.js' */

/**
 * What each queue's items hold beyond the common fields. An item that has gone meanwhile has none.
 * @type {{ [Queue in ModerationQueue]: (scope: Scope, items: WaitingItem[], moderatorId: string) =>
 *   Promise<(Omit<QueueItems[Queue], keyof QueueItem> & { id: string })[]> }}
 */
const DETAILS = {
  async verifications(scope, items) {
    const rows = await scope.db
      .selectFrom('verificationRequests')
      .select(['id', 'posePrompt', 'selfieVideoPath'])
      .where('id', '=', idOf(items))
      .execute();
    return rows.map(({ selfieVideoPath, ...row }) => ({
      ...row,
      mediaUrl: videoUrl(scope, selfieVideoPath, 'moderator'),
    }));
  },

  async videos(scope, items) {
    const rows = await scope.db
      .selectFrom('profileVideos')
      .select(['id', 'durationSec', 'storagePath'])
      .where('id', '=', idOf(items))
      .execute();
    return rows.map(({ storagePath, ...row }) => ({
      ...row,
      mediaUrl: videoUrl(scope, storagePath, 'moderator'),
    }));
  },

  async reports(scope, items, moderatorId) {
    const caseOf = await loadCases(scope, moderatorId, membersOf(items));
    const othersOf = await loadOtherReports(scope, items);
    const rows = await selectReports(scope, moderatorId, 'whole')
      .where('id', '=', idOf(items))
      .execute();
    return rows.map((row) => ({
      ...toReport(scope, row),
      ...caseOf(row.targetId),
      earlierReports: othersOf(row.targetId),
    }));
  },

  async flags(scope, items, moderatorId) {
    const caseOf = await loadCases(scope, moderatorId, membersOf(items));
    const othersOf = await loadOtherReports(scope, items);
    return items.flatMap(({ id, userId }) => {
      const open = caseOf(userId);
      const flag = open.flags.find((each) => each.id === id);
      return flag ? { ...flag, ...open, earlierReports: othersOf(userId) } : [];
    });
  },

  async appeals({ db }, items) {
    const rows = await db
      .selectFrom('appeals')
      .innerJoin('sanctions', 'sanctions.id', 'sanctionId')
      .select(['appeals.id', 'text', 'kind', 'reason', 'sanctions.createdAt', 'endsAt'])
      .where('appeals.id', '=', idOf(items))
      .execute();
    return rows.map(({ id, text, kind, reason, createdAt, endsAt }) => ({
      id,
      text,
      sanction: {
        kind,
        reason,
        createdAt: createdAt.toISOString(),
        until: endsAt?.toISOString() ?? null,
      },
    }));
  },
};

const idOf = (/** @type {WaitingItem[]} */ items) => anyOf(items.map(({ id }) => id));
const membersOf = (/** @type {WaitingItem[]} */ items) => items.map(({ userId }) => userId);

/**
 * Items as a moderator sees them, in the same few queries however many there are.
 * @template {ModerationQueue} Queue
 * @param {Scope} scope
 * @param {Queue} queue
 * @param {WaitingItem[]} items
 * @param {string} moderatorId
 * @returns {Promise<QueueItems[Queue][]>}
 */
export async function describeItems(scope, queue, items, moderatorId) {
  if (!items.length) return [];
  const photos = queue === 'verifications' ? 'comparedPhotoPaths' : 'photoPaths';
  const members = await loadMembers(scope, membersOf(items), photos);
  const details = await DETAILS[queue](scope, items, moderatorId);
  return items.flatMap(({ id, userId, createdAt }) => {
    const detail = details.find((each) => each.id === id);
    const member = members.get(userId) ?? null;
    const item = { ...detail, id, userId, member, createdAt: createdAt.toISOString() };
    return detail ? [/** @type {QueueItems[Queue]} */ (/** @type {QueueItem} */ (item))] : [];
  });
}

/**
 * A page of a queue, most urgent and then oldest first, whoever has claimed its items.
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {PageRequest & { moderatorId: string }} request
 */
export async function listQueue(scope, queue, { moderatorId, cursor, limit }) {
  /** @type {RawBuilder<WaitingItem>} */
  const query = sql`
    select * from ${waitingFor(queue, moderatorId)} and place > ${Number(cursor ?? 0)}
    order by place limit ${limit + 1}`;
  const { rows } = await query.execute(scope.db);
  const { items, nextCursor } = toPage(rows, limit, (row) => row.place);
  return { items: await describeItems(scope, queue, items, moderatorId), nextCursor };
}
