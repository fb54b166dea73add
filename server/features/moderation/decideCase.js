import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import {
  COMMUNITY_RULES,
  flaggedParts,
  likelyRule,
  removablePart,
} from '../../../src/common/rules/index.js';
import { anyOf } from '../../platform/database/sql.js';
import { addNotices } from '../notices/add.js';
import { reviewRestriction } from '../safety/restriction.js';
import { approvePhotos } from '../screening/verdicts.js';
import { logDecision } from './log.js';
import { describeRemoved, removeParts } from './removal.js';
import { addWarning } from './sanctions.js';

/** @import { CaseChoices } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Ruling } from './log.js' */

/**
 * The open reports and flags about a member, most urgent first, but for the moderator's own reports.
 * @param {Scope} scope
 * @param {string} userId
 * @param {{ moderatorId: string | null, through?: number, skipPhotos?: boolean }} which
 */
export async function findOpenCase({ db }, userId, which) {
  const { moderatorId, through = Number.MAX_SAFE_INTEGER, skipPhotos = false } = which;
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'reporterId', 'reason'])
    .where((eb) => eb.and({ targetId: userId, status: 'open' }))
    .where('reporterId', 'is distinct from', moderatorId)
    .where('seq', '<=', through)
    .orderBy('place')
    .execute();
  const flags = await db
    .selectFrom('flags')
    .select(['id', 'kind', 'field', 'category', 'photoPath'])
    .where('userId', '=', userId)
    .where('resolvedAt', 'is', null)
    .where('seq', '<=', through)
    .$if(skipPhotos, (query) => query.where('photoPath', 'is', null))
    .orderBy('place')
    .execute();
  return { reports, flags };
}

/** @typedef {Awaited<ReturnType<typeof findOpenCase>>} OpenCase */

/**
 * Decides a member's reports and flags together. If they are upheld, the member loses what is
 * marked, or else gets a warning.
 * @param {Tx} tx with the member and their mailbox locked
 * @param {string} userId
 * @param {Ruling & CaseChoices & { upheld: boolean, itemId: string, skipPhotos: boolean }} verdict
 */
export async function decideCase(tx, userId, verdict) {
  const { upheld, itemId } = verdict;
  const open = await findOpenCase(tx, userId, verdict);
  const { reports, flags } = open;
  const id = randomUUID();
  const rule = verdict.rule ?? likelyRule(reports, flags);
  const flagged = flaggedParts(
    flags.map(({ field, photoPath }) => ({ field, photo: photoPath ? { path: photoPath } : null })),
  );
  const removal = upheld ? (verdict.remove ?? flagged) : {};
  const { photoPaths = [] } = removal;

  const removed = await removeParts(tx, userId, removal, { decisionId: id, rule });
  const lost = describeRemoved(removed);
  const warning = { moderatorId: verdict.moderatorId, reason: COMMUNITY_RULES[rule] };
  const imposed = upheld && !lost.length ? await addWarning(tx, userId, warning) : undefined;

  const decidedCase = await closeCase(tx, userId, open, upheld, ({ field, photoPath }) =>
    photoPath ? photoPaths.includes(photoPath) : !field || Boolean(removal[removablePart(field)]),
  );
  // A flag that came later, such as one for a new badge, asks something that was not decided here.
  const later = await findOpenCase(tx, userId, { moderatorId: verdict.moderatorId });
  const notKept = [...photoPaths, ...later.flags.map(({ photoPath }) => photoPath)];
  const kept = (flagged.photoPaths ?? []).filter((path) => !notKept.includes(path));
  if (kept.length) await approvePhotos(tx, userId, kept);

  const action = [describeVerdict(open, upheld), ...lost].join(', ');
  const undo = { decidedCase, removed, imposed };
  await logDecision(tx, verdict, { id, action, userId, itemId, undo });
}

/**
 * Closes reports and flags, and tells each reporter once.
 * @param {Tx} tx
 * @param {string} userId
 * @param {OpenCase} open
 * @param {boolean} upheld
 * @param {(flag: OpenCase['flags'][number]) => boolean} [isFounded] which flags an upheld case bears out
 */
export async function closeCase(tx, userId, { reports, flags }, upheld, isFounded = () => true) {
  const reportIds = reports.map(({ id }) => id);
  const flagIds = flags.map(({ id }) => id);
  const founded = flags.filter((flag) => upheld && isFounded(flag)).map(({ id }) => id);
  await tx.db
    .updateTable('reports')
    .set({ status: 'resolved', upheld, resolvedAt: tx.now })
    .where('id', '=', anyOf(reportIds))
    .execute();
  await tx.db
    .updateTable('flags')
    .set({ upheld: sql`id = ${anyOf(founded)}`, resolvedAt: tx.now })
    .where('id', '=', anyOf(flagIds))
    .execute();
  if (reports.length) {
    const reporters = await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', anyOf(reports.map(({ reporterId }) => reporterId)))
      .where('status', '=', 'active')
      .execute();
    const notices = reporters.map(({ id }) => ({ userId: id, details: { upheld } }));
    await addNotices(tx, 'report_outcome', notices);
    await reviewRestriction(tx, userId);
  }
  return { upheld, reportIds, flagIds };
}

/**
 * For the log, such as "report upheld" or "2 reports and flag dismissed".
 * @param {OpenCase} open
 * @param {boolean} upheld
 */
export function describeVerdict({ reports, flags }, upheld) {
  const counted = Object.entries({ report: reports.length, flag: flags.length })
    .filter(([, count]) => count)
    .map(([name, count]) => (count === 1 ? name : `${count} ${name}s`));
  return `${counted.join(' and ')} ${upheld ? 'upheld' : 'dismissed'}`;
}
