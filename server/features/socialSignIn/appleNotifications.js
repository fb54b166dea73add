import { lockUsers } from '../../platform/database/locks.js';
import { deleteAccount } from '../account/withdraw.js';
import { endAllSessions } from '../auth/sessions.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * Withdrawn consent can be given again, so the account stays. A deleted Apple Account was the only
 * way into ours. Apple has spelled that event in two ways.
 * @type {Map<string, (tx: Tx, userId: string) => Promise<void>>}
 */
const ACTIONS = new Map([
  ['consent-revoked', endAllSessions],
  ['account-deleted', deleteAccount],
  ['account-delete', deleteAccount],
]);

/**
 * Acts on a change that a member made at Apple. Other events and unknown people are ignored.
 * @param {Tx} tx
 * @param {{ type: string, sub: string }} event
 */
export async function applyAppleEvent(tx, { type, sub }) {
  const action = ACTIONS.get(type);
  const user = await tx.db
    .selectFrom('users')
    .select('id')
    .where('authSubject', '=', `apple:${sub}`)
    .executeTakeFirst();
  if (!action || !user) return;
  await lockUsers(tx, [user.id]);
  // Apple has revoked the token already.
  await tx.db.deleteFrom('appleTokens').where('userId', '=', user.id).execute();
  await action(tx, user.id);
}
