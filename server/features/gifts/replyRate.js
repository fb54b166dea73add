import { sql } from 'kysely';
import { GIFT_LIFETIME_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';

/** @import { Scope } from '../../platform/context.js' */

const WINDOW_DAYS = 90;
const MIN_GIFTS = 5;
const MIN_PERCENT = 70;

/**
 * Whether a member answers most gifts. A gift that is still waiting, or was withdrawn before its
 * time, says nothing about them and is left out.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function usuallyReplies({ db, now }, userId) {
  const ranOut = sql`expires_at <= ${now}
    and expires_at - created_at >= make_interval(days => ${GIFT_LIFETIME_DAYS})`;
  const counts = await db
    .selectFrom('gifts')
    .select([
      sql`count(responded_at)`.as('answered'),
      sql`count(*) filter (where responded_at is not null or ${ranOut})`.as('total'),
    ])
    .where('recipientId', '=', userId)
    .where('createdAt', '>', before(now, WINDOW_DAYS * DAY))
    .executeTakeFirstOrThrow();
  const total = Number(counts.total);
  return total >= MIN_GIFTS && Number(counts.answered) * 100 >= total * MIN_PERCENT;
}
