import { lockUsers } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';
import { withdrawAccount } from '../account/withdraw.js';
import { resolveReport } from './decide.js';
import { logDecision } from './log.js';

/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Ruling } from './log.js' */

/**
 * Bars an account's sign-in identity and upholds the open reports about it. If its owner deleted it
 * and signed up again, the new account is blocked too.
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling} ruling
 */
export async function blockAccount(tx, userId, ruling) {
  const { db } = tx;
  const { subjectHash, accountIds } = await findIdentity(tx, userId);
  if (ruling.moderatorId && accountIds.includes(ruling.moderatorId)) {
    throw new Refusal('forbidden', { message: 'You cannot block your own account.' });
  }
  const accounts = await lockUsers(tx, accountIds);
  const newlyBarred = await db
    .insertInto('barredSubjects')
    .values({ subjectHash })
    .onConflict((known) => known.doNothing())
    .returning('subjectHash')
    .executeTakeFirst();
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
 * Lets a barred identity sign in again. Chats that the block closed stay closed.
 * @param {Tx} tx
 * @param {string} subjectHash
 * @returns {Promise<boolean>} whether it was barred
 */
export async function liftBar({ db }, subjectHash) {
  await db
    .updateTable('users')
    .set({ status: 'active' })
    .where((eb) => eb.and({ subjectHash, status: 'blocked' }))
    .execute();
  const lifted = await db
    .deleteFrom('barredSubjects')
    .where('subjectHash', '=', subjectHash)
    .returning('subjectHash')
    .execute();
  return lifted.length > 0;
}

/**
 * An account's sign-in identity, and every account that it has had.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function findIdentity({ db }, userId) {
  const accounts = await db
    .selectFrom('users as named')
    .innerJoin('users', 'users.subjectHash', 'named.subjectHash')
    .select(['users.id', 'users.subjectHash'])
    .where('named.id', '=', userId)
    .execute();
  const subjectHash = accounts[0]?.subjectHash;
  if (!subjectHash) throw new Refusal('not_found', { message: 'There is no such account.' });
  return { subjectHash, accountIds: accounts.map(({ id }) => id) };
}
