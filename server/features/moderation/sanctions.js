import { lockUsers } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { endAllSessions } from '../auth/sessions.js';
import { addNotice } from '../notices/add.js';
import { lockMailbox } from '../safety/mailbox.js';
import { logDecision } from './log.js';

/** @import { ExpressionOrFactory, Insertable, SqlBool } from 'kysely' */
/** @import { Warning } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { DB, Sanctions } from '../../platform/database/tables.js' */
/** @import { Ruling } from './log.js' */

/**
 * Locks every account on a member's mailbox, which must not be the moderator's own.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string | null} moderatorId
 */
export async function lockForSanction(tx, userId, moderatorId) {
  const { mailboxHash, accountIds } = await lockMailbox(tx, userId);
  if (moderatorId && accountIds.includes(moderatorId)) {
    throw new Refusal('forbidden', { message: 'You cannot moderate your own account.' });
  }
  const accounts = await lockUsers(tx, accountIds);
  const activeIds = accounts.filter(({ status }) => status === 'active').map(({ id }) => id);
  return { mailboxHash, accountIds, activeIds };
}

/**
 * @param {Tx} tx
 * @param {Omit<Insertable<Sanctions>, 'createdAt'>} sanction
 * @returns {Promise<string>} its id
 */
export async function addSanction({ db, now }, sanction) {
  const { id } = await db
    .insertInto('sanctions')
    .values({ ...sanction, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Records that sanctions are over. Their open appeals have nothing left to decide.
 * @param {Tx} tx
 * @param {ExpressionOrFactory<DB, 'sanctions', SqlBool>} which
 */
export async function endSanctions({ db, now, notify }, which) {
  const ended = await db
    .updateTable('sanctions')
    .set({ endedAt: now, mailboxHash: null })
    .where('endedAt', 'is', null)
    .where(which)
    .returning(['id', 'userId'])
    .execute();
  for (const { userId } of ended) notify(userId, 'me:changed', {});
  await db
    .updateTable('appeals')
    .set({ status: 'lapsed' })
    .where('sanctionId', '=', anyOf(ended.map(({ id }) => id)))
    .where('status', '=', 'open')
    .execute();
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling} ruling whose reason the member reads
 */
export async function addWarning(tx, userId, { moderatorId, reason }) {
  const warning = { reason: String(reason) };
  await addNotice(tx, userId, 'warning', warning);
  tx.notify(userId, 'me:changed', {});
  return addSanction(tx, { ...warning, userId, moderatorId, kind: 'warning' });
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling} ruling whose reason the member reads
 */
export async function warnMember(tx, userId, ruling) {
  const { activeIds } = await lockForSanction(tx, userId, ruling.moderatorId);
  if (!activeIds.includes(userId)) throw notInUse();
  const imposed = await addWarning(tx, userId, ruling);
  await logDecision(tx, ruling, { action: 'warned', userId, undo: { imposed } });
}

const notInUse = () =>
  new Refusal('already_decided', { message: 'This account is blocked or deleted.' });

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<Warning | null>} the oldest that the member has not acknowledged
 */
export async function findWarning({ db }, userId) {
  const warning = await db
    .selectFrom('sanctions')
    .select(['id', 'reason'])
    .where((eb) => eb.and({ userId, kind: 'warning' }))
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .executeTakeFirst();
  return warning ?? null;
}

/**
 * Keeps a mailbox from signing in, and out of Discover, for a time. Its matches and gifts stay. It
 * replaces any suspension in force.
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling} ruling whose reason the member reads
 * @param {Date} endsAt
 */
export async function suspendMember(tx, userId, ruling, endsAt) {
  const { moderatorId } = ruling;
  const reason = String(ruling.reason);
  const { mailboxHash, activeIds } = await lockForSanction(tx, userId, moderatorId);
  const barred = tx.db
    .selectFrom('barredSubjects')
    .select('subjectHash')
    .where('mailboxHash', '=', mailboxHash);
  if (await barred.executeTakeFirst()) throw notInUse();
  await endSanctions(tx, (eb) => eb.and({ mailboxHash, kind: 'suspension' }));
  const sanction = { userId, moderatorId, reason, mailboxHash, endsAt };
  const imposed = await addSanction(tx, { ...sanction, kind: 'suspension' });
  await tx.db
    .updateTable('users')
    .set({ suspendedUntil: endsAt })
    .where('id', '=', anyOf(activeIds))
    .execute();
  const until = endsAt.toISOString();
  for (const id of activeIds) {
    await endAllSessions(tx, id);
    await addNotice(tx, id, 'removal', { parts: ['account'], reason, until });
  }
  const action = `suspended until ${until.slice(0, 10)}`;
  await logDecision(tx, ruling, { action, userId, undo: { imposed } });
}

/**
 * Ends suspensions early, or because their time is up, and tells their members.
 * @param {Tx} tx
 * @param {ExpressionOrFactory<DB, 'sanctions', SqlBool>} which
 */
export async function endSuspensions(tx, which) {
  const suspensions = await tx.db
    .selectFrom('sanctions')
    .select(['id', 'userId', 'mailboxHash'])
    .where('kind', '=', 'suspension')
    .where('endedAt', 'is', null)
    .where(which)
    .execute();
  for (const { id, userId, mailboxHash } of suspensions) {
    await endSanctions(tx, (eb) => eb('id', '=', id));
    const freed = await tx.db
      .updateTable('users')
      .set({ suspendedUntil: null })
      .where((eb) => eb.or({ id: userId, mailboxHash: String(mailboxHash) }))
      .where('suspendedUntil', 'is not', null)
      .returning(['id', 'status'])
      .execute();
    for (const account of freed.filter(({ status }) => status === 'active')) {
      await addNotice(tx, account.id, 'restored', { parts: ['account'] });
    }
  }
}
