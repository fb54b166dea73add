import { likelyRule } from '../../../src/common/rules/index.js';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { withdrawAccount } from '../account/withdraw.js';
import { barAccounts } from '../auth/bars.js';
import { restoreMatches } from '../matches/lifecycle.js';
import { addNotice, addNotices } from '../notices/add.js';
import { nameKnownTo } from '../profiles/formerNames.js';
import { closeCase, describeVerdict, findOpenCase } from './decideCase.js';
import { logDecision } from './log.js';
import { addSanction, endSanctions, endSuspensions, lockForSanction } from './sanctions.js';

/** @import { CommunityRule } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { Ruling } from './log.js' */

/** @type {CommunityRule[]} */
const FRAUD_RULES = ['scam', 'fake'];
const NAMES_FRAUD = /scam|fraud|fake/i;

/**
 * Bars an account's mailbox, blocks every account on it, and upholds what is open about them.
 * @param {Tx} tx
 * @param {string} userId
 * @param {Ruling & { rule?: CommunityRule }} ruling whose reason the member reads. Without a rule,
 *   the reason and the open reports say whether it is for fraud.
 */
export async function blockAccount(tx, userId, ruling) {
  const { moderatorId } = ruling;
  const reason = String(ruling.reason);
  const { mailboxHash, accountIds, activeIds } = await lockForSanction(tx, userId, moderatorId);
  const isNew = (await barAccounts(tx, accountIds)) || activeIds.length > 0;
  const cases = [];
  for (const id of accountIds) {
    const open = await findOpenCase(tx, id, { moderatorId });
    if (open.reports.length + open.flags.length) cases.push({ ...open, userId: id });
  }
  if (!isNew && !cases.length) {
    throw new Refusal('already_decided', { message: 'This account is already blocked.' });
  }

  if (isNew) {
    const sanction = { userId, moderatorId, reason, mailboxHash };
    const imposed = await addSanction(tx, { ...sanction, kind: 'block' });
    const rules = ruling.rule
      ? [ruling.rule]
      : cases.map(({ reports, flags }) => likelyRule(reports, flags));
    const isFraud =
      rules.some((rule) => FRAUD_RULES.includes(rule)) ||
      (!ruling.rule && NAMES_FRAUD.test(reason));
    if (isFraud) await warnContacts(tx, accountIds);
    for (const id of activeIds) {
      await withdrawAccount(tx, id, 'blocked');
      await addNotice(tx, id, 'removal', { parts: ['account'], reason });
    }
    await endSuspensions(tx, (eb) => eb('mailboxHash', '=', mailboxHash));
    for (const id of new Set([userId, ...activeIds])) {
      await logDecision(tx, ruling, { action: 'account blocked', userId: id, undo: { imposed } });
    }
  }
  for (const open of cases) {
    const decidedCase = await closeCase(tx, open.userId, open, true);
    const action = describeVerdict(open, true);
    const itemId = (open.reports[0] ?? open.flags[0]).id;
    await logDecision(tx, ruling, { action, userId: open.userId, itemId, undo: { decidedCase } });
  }
}

/**
 * Warns everyone who has chatted with these accounts, whether or not the chat is still open.
 * @param {Tx} tx
 * @param {string[]} accountIds
 */
async function warnContacts(tx, accountIds) {
  const contacts = await tx.db
    .selectFrom('matchSides')
    .innerJoin('users as contact', 'contact.id', 'otherId')
    .select(['otherId', 'matchSides.userId as aboutId'])
    .select((eb) =>
      nameKnownTo(eb.ref('matchSides.otherId'), eb.ref('matchSides.userId')).as('displayName'),
    )
    .where('matchSides.userId', '=', anyOf(accountIds))
    .where('lastSeq', '>', 0)
    .where('contact.status', '=', 'active')
    .execute();
  const notices = contacts
    .filter(({ otherId }) => !accountIds.includes(otherId))
    .map(({ otherId, ...details }) => ({ userId: otherId, details }));
  await addNotices(tx, 'scam_warning', notices);
}

/**
 * Lets a barred mailbox sign in again, and brings back the matches and chats that the block closed.
 * @param {Tx} tx
 * @param {string} mailboxHash
 * @returns {Promise<boolean>} whether it was barred
 */
export async function liftBar(tx, mailboxHash) {
  const { db } = tx;
  const lifted = await db
    .deleteFrom('barredSubjects')
    .where((eb) => eb.or({ mailboxHash, subjectHash: mailboxHash }))
    .returning('subjectHash')
    .execute();
  const hashes = [mailboxHash, ...lifted.map(({ subjectHash }) => subjectHash)];
  await endSanctions(tx, (eb) => eb('mailboxHash', '=', anyOf(hashes)).and('kind', '=', 'block'));
  const restored = await db
    .updateTable('users')
    .set({ status: 'active' })
    .where((eb) => eb('mailboxHash', '=', mailboxHash).or('subjectHash', '=', anyOf(hashes)))
    .where('status', '=', 'blocked')
    .returning('id')
    .execute();
  for (const { id } of restored) await resumeAccount(tx, id);
  return lifted.length > 0;
}

/**
 * @param {Tx} tx
 * @param {string} userId active again
 */
async function resumeAccount(tx, userId) {
  const { db } = tx;
  await restoreMatches(tx, userId);
  await db
    .deleteFrom('notices')
    .where((eb) => eb.and({ kind: 'scam_warning', aboutId: userId }))
    .execute();
  // The block closed these flags, and their photos stay hidden until someone decides them.
  const stillThere = db
    .selectFrom('media')
    .select('path')
    .where((eb) => eb.and({ ownerId: userId, state: 'in_use' }));
  await db
    .updateTable('flags')
    .set({ upheld: null, resolvedAt: null })
    .where((eb) => eb.and({ userId, upheld: true }))
    .where('photoPath', 'in', stillThere)
    .execute();
  await addNotice(tx, userId, 'restored', { parts: ['account'] });
}
