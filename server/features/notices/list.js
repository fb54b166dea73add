import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { toPage } from '../../platform/http/paging.js';
import { nameKnownTo } from '../profiles/formerNames.js';
import { isCurrent, isPersonGone, isShown } from './conditions.js';
import { KINDS } from './kinds.js';

/** @import { InferResult } from 'kysely' */
/** @import { Notice, Page } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { PageRequest } from '../../platform/http/paging.js' */

/** These are mailed even once they are seen. */
const ESSENTIAL_KINDS = /** @type {import('./kinds.js').StoredKind[]} */ (
  Object.keys(KINDS)
).filter((kind) => !KINDS[kind].setting);

/**
 * The notices that the app shows, for `toNotice`.
 * @param {Scope} scope
 */
export function selectNotices({ db, now }) {
  return db
    .selectFrom('notices')
    .select(['id', 'seq', 'notices.userId', 'kind', 'aboutId', 'details', 'createdAt', 'seenAt'])
    .select(nameKnownTo(sql.ref('notices.userId'), sql.ref('notices.aboutId')).as('displayName'))
    .select([isPersonGone.as('isPersonGone'), isCurrent(now).as('isCurrent')])
    .where('kind', '<>', 'message')
    .where(isShown);
}

/** @param {InferResult<ReturnType<typeof selectNotices>>[number]} row */
export function toNotice(row) {
  const { id, kind, details, aboutId: userId, displayName } = row;
  return /** @type {Notice} */ ({
    ...details,
    id,
    kind,
    createdAt: row.createdAt.toISOString(),
    seenAt: row.seenAt?.toISOString() ?? null,
    title: KINDS[kind].title,
    path: KINDS[kind].path(details),
    isCurrent: row.isCurrent,
    person: userId && displayName && !row.isPersonGone ? { userId, displayName } : null,
  });
}

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {PageRequest} page
 * @returns {Promise<Page<Notice>>} newest first
 */
export async function listNotices(scope, userId, { cursor, limit }) {
  const rows = await selectNotices(scope)
    .where('notices.userId', '=', userId)
    .$if(Boolean(cursor), (query) => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.seq);
  return { items: items.map(toNotice), nextCursor };
}

/**
 * Safe to repeat: the first time is kept.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} id
 */
export async function markSeen({ db, now, notify }, userId, id) {
  const { seenAt } = await db
    .updateTable('notices')
    .set((eb) => ({
      seenAt: eb.fn.coalesce('seenAt', eb.val(now)),
      pushAt: null,
      mailAt: eb.case().when('kind', '=', anyOf(ESSENTIAL_KINDS)).then(eb.ref('mailAt')).end(),
    }))
    .where((eb) => eb.and({ id, userId }))
    .returning('seenAt')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  notify(userId, 'notice:seen', { id, seenAt: (seenAt ?? now).toISOString() });
}
