import { sql } from 'kysely';
import { PREPARED } from '../../platform/database/prepared.js';
import { openMatches } from '../matches/list.js';

/** @import { Badges } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * @param {Scope} scope
 * @param {string} userId
 * @returns {Promise<Badges>}
 */
export async function loadBadges(scope, userId) {
  const { db, now } = scope;
  const count = db.fn.countAll().as('count');
  const gifts = db
    .selectFrom('gifts')
    .select(count)
    .where('recipientId', '=', userId)
    .where('status', '=', sql.lit('sent'))
    .where('expiresAt', '>', now);
  const chats = openMatches(scope, userId).select(count).where('unreadCount', '>', sql.lit(0));
  const matches = openMatches(scope, userId).select(count).where('isNew', '=', sql.lit(true));
  const counts = await db
    .selectNoFrom([gifts.as('gifts'), chats.as('chats'), matches.as('matches')])
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return {
    giftsWaiting: Number(counts.gifts),
    unreadChats: Number(counts.chats),
    newMatches: Number(counts.matches),
  };
}
