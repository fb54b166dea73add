import { ageOn } from '../../src/common/rules/index.js';
import { accountsOnMailbox } from '../features/auth/mailbox.js';
import { printTable } from './output.js';

/** @import { Scope } from '../platform/context.js' */

const RECENT_DECISIONS = 10;

/**
 * Prints what support needs to know of an account. It holds no message, position or swipe.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function showMember(scope, userId) {
  const { db, now } = scope;
  const user = await db
    .selectFrom('users')
    .leftJoin('profiles', 'userId', 'id')
    .selectAll('users')
    .select(['displayName', 'birthDate', 'city', 'verification', 'paused'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const aliases = await accountsOnMailbox(scope, userId)
    .select(['users.email', 'users.status'])
    .where('users.id', '<>', userId)
    .execute();
  const reports = await db
    .selectFrom('reports')
    .select(['status', db.fn.countAll().as('count')])
    .where('targetId', '=', userId)
    .groupBy('status')
    .orderBy('status')
    .execute();
  const decisions = await db
    .selectFrom('decisions')
    .select(['createdAt', 'action', 'reason'])
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(RECENT_DECISIONS)
    .execute();

  const states = [
    user.status,
    user.paused && 'paused',
    user.restrictedAt && 'hidden until its reports are decided',
    user.suspendedUntil && `suspended until ${user.suspendedUntil.toISOString()}`,
  ];
  const facts = {
    Name: user.displayName ?? 'no profile',
    Age: user.birthDate && ageOn(user.birthDate, now),
    City: user.city,
    'E-mail address': user.email,
    'Signs in with': user.authSubject?.split(':')[0],
    Role: user.role,
    Status: states.filter(Boolean).join(', '),
    Verification: user.verification,
    Credits: user.balance,
    Joined: user.createdAt.toISOString(),
    'Last active': user.lastActiveAt.toISOString(),
    Consent: user.consentedAt?.toISOString() ?? 'not recorded',
    'Reports about them': reports.map(({ status, count }) => `${count} ${status}`).join(', '),
  };
  printTable(
    ['Id', userId],
    Object.entries(facts).map(([name, value]) => [name, String(value ?? '') || 'none']),
  );
  printSection(
    ['On the same mailbox', 'E-mail address', 'Status'],
    aliases.map(({ id, email, status }) => [id, email ?? '', status]),
  );
  printSection(
    ['Latest decisions', 'Action', 'Reason'],
    decisions.map(({ createdAt, action, reason }) => [
      createdAt.toISOString(),
      action,
      reason ?? '',
    ]),
  );
}

/** @type {typeof printTable} */
function printSection(headings, rows) {
  if (!rows.length) return;
  console.log();
  printTable(headings, rows);
}
