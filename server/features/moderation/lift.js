import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { addNotice } from '../notices/add.js';
import { blockAccount, liftBar } from './accountBlocks.js';
import { logDecision } from './log.js';
import { endSanctions, endSuspensions, lockForSanction, suspendMember } from './sanctions.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

/**
 * @param {Scope} scope
 * @param {string} id
 */
const findSanction = ({ db }, id) =>
  db.selectFrom('sanctions').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/**
 * Lifts a block or a suspension, or withdraws a warning, even one that was acknowledged.
 * @param {Tx} tx
 * @param {string} id
 * @returns {Promise<boolean>} false if it was already over
 */
export async function liftSanction(tx, id) {
  const { kind, userId, mailboxHash } = await findSanction(tx, id);
  if (kind === 'warning') {
    await endSanctions(tx, (eb) => eb('id', '=', id));
    await addNotice(tx, userId, 'restored', { parts: [] });
    return true;
  }
  if (!mailboxHash) return false;
  if (kind === 'block') await liftBar(tx, mailboxHash);
  else await endSuspensions(tx, (eb) => eb('id', '=', id));
  return true;
}

/**
 * Brings back a block or a suspension that was lifted, with its reason.
 * @param {Tx} tx
 * @param {string} id
 * @param {string} moderatorId
 */
export async function reimposeSanction(tx, id, moderatorId) {
  const { userId, reason, endsAt } = await findSanction(tx, id);
  const ruling = { moderatorId, reason };
  // Any warning of fraud went out the first time.
  if (!endsAt) return blockAccount(tx, userId, { ...ruling, rule: 'other' });
  if (endsAt <= tx.now) throw new Refusal('not_reversible', { message: 'Its time is over.' });
  return suspendMember(tx, userId, ruling, endsAt);
}

/**
 * Lifts whatever keeps a member's mailbox from signing in, however old it is.
 * @param {Tx} tx
 * @param {string} userId
 * @param {import('./log.js').Ruling} ruling
 */
export async function liftAccountSanctions(tx, userId, ruling) {
  const { accountIds } = await lockForSanction(tx, userId, ruling.moderatorId);
  const inForce = await tx.db
    .selectFrom('sanctions')
    .select(['id', 'kind'])
    .where('userId', '=', anyOf(accountIds))
    .where('mailboxHash', 'is not', null)
    .execute();
  if (!inForce.length) {
    throw new Refusal('already_decided', { message: 'This account is not blocked or suspended.' });
  }
  for (const { id, kind } of inForce) {
    if (!(await liftSanction(tx, id))) continue;
    await logDecision(tx, ruling, { action: `${kind} lifted`, userId, undo: { lifted: id } });
  }
}
