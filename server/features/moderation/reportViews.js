import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { photoWithPath, videoUrl } from '../media/urls.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { FiledReport, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */
/** @import { FiledEvidence } from '../safety/evidence.js' */

const EXCERPT_MESSAGES = 20;

/**
 * The evidence with only the latest messages, and those pointed at.
 * @type {RawBuilder<FiledEvidence | null>}
 */
const EXCERPT = sql`jsonb_set(evidence, '{messages}', (
  select coalesce(jsonb_agg(message order by number), '[]')
  from jsonb_array_elements(evidence -> 'messages') with ordinality copied (message, number)
  where number > jsonb_array_length(evidence -> 'messages') - ${EXCERPT_MESSAGES}
    or message -> 'pointedAt' is not null
))`;

/** @type {RawBuilder<FiledReport['outcome']>} */
export const REPORT_OUTCOME = sql`
  case upheld when true then 'upheld' when false then 'dismissed' else 'open' end`;

/**
 * Reports for `toReport`. A moderator never sees one that is about themselves.
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {'whole' | 'excerpt'} chat
 */
export function selectReports({ db }, moderatorId, chat) {
  /** @type {RawBuilder<number>} */
  const messageCount = sql`coalesce(jsonb_array_length(evidence -> 'messages'), 0)`;
  /** @type {typeof EXCERPT} */
  const evidence = chat === 'whole' ? sql`evidence` : EXCERPT;
  return db
    .selectFrom('reports')
    .select(['id', 'seq', 'place', 'targetId', 'reason', 'text', 'createdAt'])
    .select([
      REPORT_OUTCOME.as('outcome'),
      evidence.as('evidence'),
      messageCount.as('messageCount'),
    ])
    .where('targetId', '<>', moderatorId);
}

/**
 * @param {Scope} scope
 * @param {InferResult<ReturnType<typeof selectReports>>[number]} row
 * @returns {FiledReport}
 */
export function toReport(scope, { id, reason, text, outcome, messageCount, createdAt, evidence }) {
  const { messages = [], giftNote = null, datePlaces = [], profile } = evidence ?? {};
  const asFiled = profile && {
    displayName: profile.displayName,
    bio: profile.bio,
    details: profile.details,
    photos: profile.photoPaths.map((path) => photoWithPath(scope, path, 'moderator')),
    videoUrl: profile.videoPath && videoUrl(scope, profile.videoPath, 'moderator'),
  };
  return {
    id,
    reason,
    text,
    outcome,
    messageCount,
    createdAt: createdAt.toISOString(),
    evidence: { messages, giftNote, datePlaces, profile: asFiled ?? null },
  };
}

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {string} id
 */
export async function loadReport(scope, moderatorId, id) {
  const row = await selectReports(scope, moderatorId, 'whole')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toReport(scope, row);
}

/**
 * @param {Scope} scope
 * @param {string} moderatorId
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<FiledReport>>} the reports about one member, newest first
 */
export async function listReportsAbout(scope, moderatorId, userId, { cursor, limit }) {
  const rows = await selectReports(scope, moderatorId, 'excerpt')
    .where('targetId', '=', userId)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  return { items: items.map((row) => toReport(scope, row)), nextCursor };
}
