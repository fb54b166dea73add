import { sql } from 'kysely';
import { utcDate } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { toPage } from '../../platform/http/paging.js';
import { photoWithPath, videoUrl } from '../media/urls.js';
import { reviewableBy, waitingItems } from './waiting.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { ModerationQueue, Page, QueueItems, ReportItem, ReviewedMember } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/** @typedef {PageRequest & { moderatorId: string }} QueueRequest */

const EARLIER_REPORTS_SHOWN = 20;

/**
 * A page of each queue, oldest first, in the same few queries whatever its size.
 * @type {{ [Queue in ModerationQueue]: (scope: Scope, request: QueueRequest) => Promise<Page<QueueItems[Queue]>> }}
 */
export const QUEUE_PAGES = {
  async verifications(scope, request) {
    const waiting = waitingItems(scope).verifications;
    const page = await readPage(scope, waiting, request, 'comparedPhotoPaths');
    const items = page.items.map((item) => ({
      ...item,
      mediaUrl: videoUrl(scope, item.selfieVideoPath, 'moderator'),
    }));
    return { ...page, items };
  },

  async videos(scope, request) {
    const page = await readPage(scope, waitingItems(scope).videos, request, 'photoPaths');
    const items = page.items.map((item) => ({
      ...item,
      mediaUrl: videoUrl(scope, item.storagePath, 'moderator'),
    }));
    return { ...page, items };
  },

  async reports(scope, request) {
    const page = await readPage(scope, waitingItems(scope).reports, request, 'photoPaths');
    const earlier = await loadEarlierReports(
      scope,
      page.items.map((item) => item.id),
    );
    const items = page.items.map((item) => ({
      ...item,
      evidence: item.evidence ?? { messages: [], giftNote: null },
      earlierReports: earlier.filter((report) => report.laterId === item.id),
    }));
    return { ...page, items };
  },
};

/**
 * @template {{ userId: string, place: number, createdAt: Date }} Row
 * @param {Scope} scope
 * @param {Expression<Row>} waiting
 * @param {QueueRequest} request
 * @param {'photoPaths' | 'comparedPhotoPaths'} photos which of the member's photos to show
 */
async function readPage(scope, waiting, { moderatorId, cursor, limit }, photos) {
  /** @type {RawBuilder<Row>} */
  const query = sql`
    select * from ${reviewableBy(waiting, moderatorId)} and place > ${Number(cursor ?? 0)}
    order by place limit ${limit + 1}`;
  const { rows } = await query.execute(scope.db);
  const page = toPage(rows, limit, (row) => row.place);
  const members = await loadMembers(
    scope,
    page.items.map((row) => row.userId),
    photos,
  );
  const items = page.items.map(({ createdAt, ...row }) => ({
    ...row,
    createdAt: createdAt.toISOString(),
    member: members.get(row.userId) ?? null,
  }));
  return { ...page, items };
}

/**
 * @param {Scope} scope
 * @param {string[]} userIds
 * @param {'photoPaths' | 'comparedPhotoPaths'} photos
 * @returns {Promise<Map<string, ReviewedMember>>}
 */
async function loadMembers(scope, userIds, photos) {
  /** @type {RawBuilder<number>} */
  const age = sql`age_on(birth_date, ${utcDate(scope.now)})`;
  const rows = await scope.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'bio', 'status', 'verification', 'approvedVideoPath'])
    .select([age.as('age'), `${photos} as paths`])
    .where('userId', '=', anyOf(userIds))
    .execute();
  return new Map(
    rows.map(({ userId, paths, approvedVideoPath, verification, ...member }) => [
      userId,
      {
        ...member,
        photos: paths.map((path) => photoWithPath(scope, path, 'moderator')),
        videoUrl: approvedVideoPath && videoUrl(scope, approvedVideoPath, 'moderator'),
        verified: verification === 'verified',
      },
    ]),
  );
}

/**
 * What was reported about the same member before each of these reports, latest first.
 * @param {Scope} scope
 * @param {string[]} reportIds
 */
async function loadEarlierReports({ db }, reportIds) {
  /** @type {RawBuilder<Omit<ReportItem['earlierReports'][number], 'createdAt'> & { laterId: string, createdAt: Date }>} */
  const query = sql`
    select later.id as later_id, earlier.reason, earlier.created_at,
      case earlier.upheld when true then 'upheld' when false then 'dismissed' else 'open' end as outcome
    from reports later, lateral (
      select seq, reason, upheld, created_at from reports
      where target_id = later.target_id and seq < later.seq
      order by seq desc limit ${EARLIER_REPORTS_SHOWN}
    ) earlier
    where later.id = ${anyOf(reportIds)}
    order by earlier.seq desc`;
  const { rows } = await query.execute(db);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
