import { sql } from 'kysely';
import { CLOSED_CHAT_KEPT_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';

const CHATS_PER_BATCH = 50;

/**
 * The numbering starts again too, so that a chat that is restored later has no gap.
 * @type {import('../../platform/jobs.js').Job}
 */
export const eraseClosedChats = {
  name: 'erase closed chats',
  everySeconds: 3600,
  async run({ db, clock }) {
    const erase = sql`
      with due as materialized (
        select id from matches
        where closed_at <= ${before(clock.now(), CLOSED_CHAT_KEPT_DAYS * DAY)} and last_seq > 0
        limit ${CHATS_PER_BATCH} for no key update skip locked
      ), erased as (
        delete from messages where match_id in (select id from due)
      )
      update matches set last_seq = 0, read_seq_a = 0, read_seq_b = 0, unread_a = 0, unread_b = 0
      where id in (select id from due)`;
    while ((await erase.execute(db)).numAffectedRows);
  },
};
