import { DAY, HOUR, after, before } from '../../platform/clock.js';
import { takeLock } from '../../platform/database/locks.js';
import { anyOf } from '../../platform/database/sql.js';
import { isNews } from '../notices/conditions.js';
import { KINDS } from '../notices/kinds.js';
import { composeMail } from './compose.js';
import { unsubscribeUrl } from './unsubscribe.js';

/** @import { Context, Scope, Tx } from '../../platform/context.js' */

const BETWEEN_MAILS = HOUR;
const GIVE_UP_AFTER = 3 * DAY;
/** Also the most connections that a process has open to the mail server. */
const BATCH = 5;

/**
 * Mails each member what they have not seen, at most once an hour.
 * @param {Context} context
 * @param {string} publicUrl
 */
export async function sendDueMail(context, publicUrl) {
  for (;;) {
    const due = await context.db
      .selectFrom('notices')
      .select('userId')
      .where('mailAt', '<=', context.clock.now())
      .orderBy('mailAt')
      .limit(BATCH)
      .execute();
    if (!due.length) return;
    const userIds = [...new Set(due.map(({ userId }) => userId))];
    const sent = await Promise.all(userIds.map((id) => mailMember(context, id, publicUrl)));
    // If the mail server is unavailable, the others keep their turn for the next run.
    if (!sent.some(Boolean)) return;
  }
}

/**
 * @param {Context} context
 * @param {string} userId
 * @param {string} publicUrl
 * @returns {Promise<boolean>} false if a mail failed
 */
async function mailMember({ adapters, keys, log, scope, transact }, userId, publicUrl) {
  const claimed = await transact((tx) => claimMail(tx, userId));
  if (!claimed) return true;
  const { to, notices } = claimed;
  const links = { publicUrl, unsubscribeUrl: unsubscribeUrl(keys, publicUrl, userId) };
  try {
    await adapters.mail.send({ to, ...composeMail(notices, links) });
  } catch (err) {
    log.warn({ err }, 'A mail could not be sent');
    const tooOld = notices.filter(
      ({ createdAt }) => createdAt < before(scope().now, GIVE_UP_AFTER),
    );
    await scheduleMail(scope(), tooOld, null);
    return false;
  }
  await scheduleMail(scope(), notices, null);
  return true;
}

/**
 * Takes this hour's mail for a member, if one is due. Its notices are put off until the next hour,
 * so they are tried again if sending fails or the process dies.
 * @param {Tx} tx
 * @param {string} userId
 */
async function claimMail(tx, userId) {
  const { db, now } = tx;
  await takeLock(db, `mail:${userId}`);
  const member = await db
    .selectFrom('users')
    .leftJoin('notificationSettings', 'userId', 'id')
    .select(['email', 'status', 'suspendedUntil', 'switchedOff', 'mailedAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!member) return null;
  const { email, status, suspendedUntil, switchedOff, mailedAt } = member;
  const waiting = await db
    .selectFrom('notices')
    .select(['id', 'kind', 'details', 'createdAt', 'mailAt', isNews(now).as('isNews')])
    .where('userId', '=', userId)
    .where('mailAt', 'is not', null)
    .orderBy('seq')
    .execute();

  const isWanted = (/** @type {(typeof waiting)[number]} */ notice) => {
    const { setting } = KINDS[notice.kind];
    if (!email || !setting) return Boolean(email);
    const isOff = switchedOff?.some((name) => name === setting || name === 'mail');
    return status === 'active' && !suspendedUntil && notice.isNews && !isOff;
  };
  const unwanted = waiting.filter((notice) => !isWanted(notice));
  await scheduleMail(tx, unwanted, null);
  const notices = waiting.filter(isWanted);
  const due = notices.filter(({ mailAt }) => mailAt && mailAt <= now);
  if (!email || !due.length) return null;
  if (mailedAt && mailedAt > before(now, BETWEEN_MAILS)) {
    await scheduleMail(tx, due, after(mailedAt, BETWEEN_MAILS));
    return null;
  }

  await scheduleMail(tx, notices, after(now, BETWEEN_MAILS));
  await db
    .insertInto('notificationSettings')
    .values({ userId, mailedAt: now })
    .onConflict((saved) => saved.column('userId').doUpdateSet({ mailedAt: now }))
    .execute();
  return { to: email, notices };
}

/**
 * @param {Scope} scope
 * @param {{ id: string }[]} notices
 * @param {Date | null} mailAt null for never
 */
async function scheduleMail({ db }, notices, mailAt) {
  if (!notices.length) return;
  const ids = notices.map(({ id }) => id);
  await db.updateTable('notices').set({ mailAt }).where('id', '=', anyOf(ids)).execute();
}
