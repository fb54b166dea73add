import { sql } from 'kysely';
import { DAY, before } from '../../platform/clock.js';
import { accountsOnMailbox } from '../auth/mailbox.js';
import { addNotice } from '../notices/add.js';
import { matchBetween } from '../profiles/visibility.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ReportReason } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

/** @type {ReportReason[]} */
const GRAVE_REASONS = ['fake', 'abuse', 'underage', 'child_safety'];
const MAILBOXES_NEEDED = 3;
const WITHIN = 7 * DAY;

/**
 * Whether a report counts toward a restriction. Accounts cost nothing, so a stranger's counts only
 * if they are verified.
 * @param {Scope} scope
 * @param {{ reporterId: string, targetId: string, reason: ReportReason }} report
 */
export async function isCredible({ db }, { reporterId, targetId, reason }) {
  if (!GRAVE_REASONS.includes(reason)) return false;
  /** @type {RawBuilder<{ credible: boolean }>} */
  const query = sql`
    select verification = 'verified'
      or ${matchBetween(reporterId, sql`${targetId}::uuid`)} is not null
      or exists (select from gifts where sender_id = ${reporterId} and recipient_id = ${targetId})
      or exists (select from gifts where sender_id = ${targetId} and recipient_id = ${reporterId})
      as credible
    from profiles where user_id = ${reporterId}`;
  return (await query.execute(db)).rows[0].credible;
}

/**
 * Takes a member's mailbox out of Discover and new gifts once enough others have reported it.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function restrictIfReported(tx, userId) {
  if ((await countReporters(tx, userId, before(tx.now, WITHIN))) < MAILBOXES_NEEDED) return;
  for (const id of await setRestriction(tx, userId, tx.now)) {
    await addNotice(tx, id, 'removal', {
      parts: ['discover'],
      reason: 'We received reports about it, which a moderator has yet to decide.',
    });
  }
}

/**
 * @param {Tx} tx after a moderator decided reports about this member
 * @param {string} userId
 */
export async function reviewRestriction(tx, userId) {
  if ((await countReporters(tx, userId, new Date(0))) >= MAILBOXES_NEEDED) return;
  for (const id of await setRestriction(tx, userId, null)) {
    await addNotice(tx, id, 'restored', { parts: ['discover'] });
  }
}

/**
 * How many mailboxes have an open, credible report about any account on this member's mailbox.
 * @param {Scope} scope
 * @param {string} userId
 * @param {Date} since
 */
async function countReporters(scope, userId, since) {
  const { count } = await scope.db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .select((eb) => eb.fn.count('reporter.mailboxHash').distinct().as('count'))
    .where('targetId', 'in', accountsOnMailbox(scope, userId))
    .where('reports.status', '=', 'open')
    .where('credible', '=', true)
    .where('reports.createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {Date | null} restrictedAt
 * @returns {Promise<string[]>} the accounts in use for which it changed
 */
async function setRestriction(tx, userId, restrictedAt) {
  const changed = await tx.db
    .updateTable('users')
    .set({ restrictedAt })
    .where('id', 'in', accountsOnMailbox(tx, userId))
    .where('restrictedAt', restrictedAt ? 'is' : 'is not', null)
    .returning(['id', 'status', 'suspendedUntil'])
    .execute();
  return changed
    .filter(({ status, suspendedUntil }) => status === 'active' && !suspendedUntil)
    .map(({ id }) => id);
}
