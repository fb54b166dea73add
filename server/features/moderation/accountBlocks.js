import { lockUsers, takeLock } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { withdrawAccount } from '../account/withdraw.js';
import { barAccounts } from '../auth/bars.js';
import { resolveReport } from './decide.js';
import { logDecision } from './log.js';

/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Ruling } from './log.js' */

/**
 * Bars an account's mailbox, blocks every account on it, and upholds the open reports about them.
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling} ruling
 */
export async function blockAccount(tx, userId, ruling) {
  const { db } = tx;
  await takeLock(db, (await findIdentity(tx, userId)).mailboxHash);
  const { accountIds } = await findIdentity(tx, userId);
  if (ruling.moderatorId && accountIds.includes(ruling.moderatorId)) {
    throw new Refusal('forbidden', { message: 'You cannot block your own account.' });
  }
  const accounts = await lockUsers(tx, accountIds);
  const newlyBarred = await barAccounts(tx, accountIds);
  const active = accounts.filter(({ status }) => status === 'active');
  const open = await db
    .selectFrom('reports')
    .select(['id as itemId', 'targetId as userId'])
    .where('targetId', 'in', accountIds)
    .where('status', '=', 'open')
    .where('reporterId', 'is distinct from', ruling.moderatorId)
    .execute();
  if (!newlyBarred && !active.length && !open.length) {
    throw new Refusal('already_decided', { message: 'This account is already blocked.' });
  }

  for (const { id } of active) await withdrawAccount(tx, id, 'blocked');
  for (const id of new Set([userId, ...active.map((account) => account.id)])) {
    await logDecision(tx, ruling, { action: 'account blocked', userId: id });
  }
  for (const report of open) await resolveReport(tx, report, { ...ruling, approved: true });
}

/**
 * Lets a barred mailbox sign in again. Chats that the block closed stay closed.
 * @param {Tx} tx
 * @param {string} mailboxHash
 * @returns {Promise<boolean>} whether it was barred
 */
export async function liftBar({ db }, mailboxHash) {
  await db
    .updateTable('users')
    .set({ status: 'active' })
    .where((eb) => eb.and({ mailboxHash, status: 'blocked' }))
    .execute();
  const lifted = await db
    .deleteFrom('barredSubjects')
    .where('mailboxHash', '=', mailboxHash)
    .returning('subjectHash')
    .execute();
  return lifted.length > 0;
}

/**
 * An account's mailbox, and every account that is on it or has had the same sign-in identity.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function findIdentity({ db }, userId) {
  const { subjectHash, mailboxHash } =
    (await db
      .selectFrom('users')
      .select(['subjectHash', 'mailboxHash'])
      .where('id', '=', userId)
      .executeTakeFirst()) ?? {};
  if (!subjectHash || !mailboxHash) {
    throw new Refusal('not_found', { message: 'There is no such account.' });
  }
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or({ subjectHash, mailboxHash }))
    .execute();
  return { mailboxHash, accountIds: accounts.map(({ id }) => id) };
}
