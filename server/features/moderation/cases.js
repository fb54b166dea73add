import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { photoWithPath } from '../media/urls.js';
import { REPORT_OUTCOME, selectReports, toReport } from './reportViews.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Case, ReportItem } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

const REPORTS_SHOWN = 10;
const OTHER_REPORTS_SHOWN = 20;

/**
 * All that is open about each of these members, but for this moderator's own reports.
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {string[]} userIds
 * @returns {Promise<(userId: string) => Case>}
 */
export async function loadCases(scope, moderatorId, userIds) {
  const { db } = scope;
  const open = db
    .selectFrom('reports')
    .where((eb) => eb.and({ status: 'open' }))
    .where('reporterId', '<>', moderatorId);
  // Read first: whatever arrives after it has a later number, and so is not decided unseen.
  const totals = await open
    .select((eb) => ['targetId', eb.fn.countAll().as('count'), eb.fn.max('seq').as('latest')])
    .where('targetId', '=', anyOf(userIds))
    .groupBy('targetId')
    .execute();
  /** @type {RawBuilder<string>} */
  const mostUrgent = sql`any(array(
    select report.id from unnest(${userIds}::uuid[]) member, lateral ${open
      .select('id')
      .whereRef('targetId', '=', sql.ref('member'))
      .orderBy('place')
      .limit(REPORTS_SHOWN)} report
  ))`;
  const reports = await selectReports(scope, moderatorId, 'excerpt')
    .where('id', '=', mostUrgent)
    .orderBy('place')
    .execute();
  const flags = await db
    .selectFrom('flags')
    .selectAll()
    .where('userId', '=', anyOf(userIds))
    .where('resolvedAt', 'is', null)
    .orderBy('place')
    .execute();

  return (userId) => {
    const total = totals.find(({ targetId }) => targetId === userId);
    const theirs = flags.filter((flag) => flag.userId === userId);
    return {
      reports: reports.filter((row) => row.targetId === userId).map((row) => toReport(scope, row)),
      reportCount: Number(total?.count ?? 0),
      flags: theirs.map((flag) => ({
        ...flag,
        photo: flag.photoPath ? photoWithPath(scope, flag.photoPath, 'moderator') : null,
        createdAt: flag.createdAt.toISOString(),
      })),
      through: Math.max(total?.latest ?? 0, ...theirs.map(({ seq }) => seq)),
    };
  };
}

/**
 * The latest reports about each member, open or not, other than the item itself.
 * @param {Scope} scope
 * @param {{ id: string, userId: string }[]} items
 * @returns {Promise<(userId: string) => ReportItem['earlierReports']>}
 */
export async function loadOtherReports({ db }, items) {
  /** @type {RawBuilder<Omit<ReportItem['earlierReports'][number], 'createdAt'> & { userId: string, createdAt: Date }>} */
  const query = sql`
    select item.user_id, reason, created_at, ${REPORT_OUTCOME} as outcome
    from unnest(${items.map(({ id }) => id)}::uuid[], ${items.map(({ userId }) => userId)}::uuid[])
      item (id, user_id),
    lateral (
      select seq, reason, upheld, created_at from reports
      where target_id = item.user_id and id <> item.id
      order by seq desc limit ${OTHER_REPORTS_SHOWN}
    ) other
    order by seq desc`;
  const { rows } = await query.execute(db);
  return (userId) =>
    rows
      .filter((row) => row.userId === userId)
      .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
