import { sql } from 'kysely';
import { GIFT_LIFETIME_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { isPair } from '../profiles/visibility.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Scope } from '../../platform/context.js' */

const WINDOW_DAYS = 90;
const MIN_GIFTS = 5;
const MAX_GIFTS = 50;
const MIN_PERCENT = 70;

/**
 * Whether a member replies to most gifts, by declining, or by accepting and then writing. A gift
 * says nothing about them, and is left out, while it waits, if it was withdrawn or refunded early,
 * or once its chat has been erased.
 * @param {Scope} scope
 * @param {string} userId
 */
export async function usuallyReplies({ db, now }, userId) {
  /** @type {RawBuilder<{ replied: boolean | null }>} */
  const replies = sql`
    select case status
      when 'accepted' then (
        select exists (select from messages where match_id = matches.id and sender_id = ${userId})
        from matches where ${isPair(userId, sql.ref('gift.senderId'))}
      )
      else status = 'declined'
    end as replied
    from (
      select sender_id, status from gifts
      where recipient_id = ${userId} and created_at > ${before(now, WINDOW_DAYS * DAY)}
        and withdrawn_for is null
        and (
          responded_at is not null
          or expires_at <= ${now}
            and expires_at - created_at >= make_interval(days => ${GIFT_LIFETIME_DAYS})
        )
      order by created_at desc limit ${MAX_GIFTS}
    ) gift`;
  const counted = (await replies.execute(db)).rows.filter(({ replied }) => replied !== null);
  const replied = counted.filter((gift) => gift.replied).length;
  return counted.length >= MIN_GIFTS && replied * 100 >= counted.length * MIN_PERCENT;
}
