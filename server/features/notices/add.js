import { MINUTE, SECOND, after } from '../../platform/clock.js';
import { PREPARED, anyOfIds } from '../../platform/database/prepared.js';
import { KINDS } from './kinds.js';
import { selectNotices, toNotice } from './list.js';

/** @import { Notice, NoticeBasics } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * A kind's own fields, and in `aboutId` the other member that it concerns.
 * @template {Notice['kind']} Kind
 * @typedef {Omit<Extract<Notice, { kind: Kind }>, keyof NoticeBasics | 'kind'> & { aboutId?: string }} Details
 */

/** Long enough for an open app to show it and say so. */
export const PUSH_AFTER = 10 * SECOND;
export const MAIL_AFTER = 15 * MINUTE;
/** Keeps a statement under PostgreSQL's limit on parameters. */
const ROWS_PER_INSERT = 1000;

/**
 * Stores something that a member must learn, in the transaction that caused it. Their open apps
 * hear of it at the commit, and a push and a mail follow if it stays unseen.
 * @template {Notice['kind']} Kind
 * @param {Tx} tx
 * @param {string} userId
 * @param {Kind} kind
 * @param {Details<Kind>} details
 */
export const addNotice = (tx, userId, kind, details) => addNotices(tx, kind, [{ userId, details }]);

/**
 * The same for many members at once.
 * @template {Notice['kind']} Kind
 * @param {Tx} tx
 * @param {Kind} kind
 * @param {{ userId: string, details: Details<Kind> }[]} notices
 */
export async function addNotices(tx, kind, notices) {
  const { setting, mailAfter = setting ? MAIL_AFTER : 0 } = KINDS[kind];
  const rows = notices.map(({ userId, details: { aboutId, ...details } }) => ({
    userId,
    kind,
    aboutId,
    details,
    createdAt: tx.now,
    pushAt: after(tx.now, PUSH_AFTER),
    mailAt: after(tx.now, mailAfter),
  }));
  while (rows.length) {
    const added = await tx.db
      .insertInto('notices')
      .values(rows.splice(0, ROWS_PER_INSERT))
      .returning('id')
      .execute();
    const shown = await selectNotices(tx)
      .where('id', '=', anyOfIds(added.map(({ id }) => id)))
      .modifyEnd(PREPARED)
      .execute();
    for (const row of shown) tx.notify(row.userId, 'notice:new', toNotice(row));
  }
}
