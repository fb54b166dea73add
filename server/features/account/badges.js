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
    .where((eb) => eb.and({ recipientId: userId, status: 'sent' }))
    .where('expiresAt', '>', now);
  const chats = openMatches(scope, userId).select(count).where('unreadCount', '>', 0);
  const matches = openMatches(scope, userId).select(count).where('isNew', '=', true);
  const counts = await db
    .selectNoFrom([gifts.as('gifts'), chats.as('chats'), matches.as('matches')])
    .executeTakeFirstOrThrow();
  return {
    giftsWaiting: Number(counts.gifts),
    unreadChats: Number(counts.chats),
    newMatches: Number(counts.matches),
  };
}
