import { sql } from 'kysely';
import { PREPARED } from '../../platform/database/prepared.js';
import { reminderDue } from './reminders.js';

/** @import { OutgoingMessage } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/** @typedef {OutgoingMessage & { senderId: string }} Draft */

/**
 * `recipientId` is null for a repeat of a message that was stored earlier.
 * @typedef {{ id: string, seq: number, sentAt: string, recipientId: string | null }} Stored
 */

/** Another transaction holds the chat's row, so nothing was stored for it. */
export const LOCKED = Symbol('locked');

/**
 * Authorises, de-duplicates, numbers and stores many messages in one statement, and so one commit.
 * Locking each chat's row makes the order of numbers the order of commits, across all servers.
 * @param {Scope} scope
 * @param {Draft[]} drafts no two with the same sender and client id
 * @returns {Promise<(Stored | typeof LOCKED | undefined)[]>} by draft; nothing where the sender has no such open chat
 */
export async function storeMessages({ db, now }, drafts) {
  /** @type {import('kysely').RawBuilder<Omit<Stored, 'id' | 'sentAt'> & { place: number, id: string | null, firstSentAt: Date | null }>} */
  const statement = sql`
    with drafts as (
      select * from rows from (
        json_to_recordset(${JSON.stringify(drafts)}::json)
          as ("matchId" uuid, "senderId" uuid, "clientId" text, body text)
      ) with ordinality as draft (match_id, sender_id, client_id, body, place)
    ), repeats as (
      select place, earlier.* from drafts, lateral (
        select id, seq, sent_at from messages
        where sender_id = drafts.sender_id and client_id = drafts.client_id
        limit 1
      ) earlier
    ), chats as (
      select id, user_a_id, user_b_id, last_seq from matches
      where id = any(array(select match_id from drafts)) and status = 'active'
      for no key update skip locked
    ), fresh as (
      select drafts.*, gen_random_uuid() as id,
        last_seq + row_number() over (partition by match_id order by place) as seq,
        sender_id = user_a_id as from_a,
        case sender_id when user_a_id then user_b_id else user_a_id end as recipient_id
      from drafts join chats on chats.id = match_id and sender_id in (user_a_id, user_b_id)
      where place not in (select place from repeats)
    ), inserted as (
      insert into messages (match_id, seq, id, sender_id, client_id, body, sent_at)
      select match_id, seq, id, sender_id, client_id, body, ${now} from fresh
    ), awaiting_reply as (
      insert into reply_reminders (match_id, user_id, due_at)
      select match_id, recipient_id, ${reminderDue(now)} from fresh where seq = 1
      on conflict do nothing
    ), counted as (
      update matches
      set last_seq = added.last_seq, active_at = ${now},
        unread_a = unread_a + added.to_a, unread_b = unread_b + added.to_b,
        unread_since_a = coalesce(unread_since_a, case when added.to_a > 0 then ${now}::timestamptz end),
        unread_since_b = coalesce(unread_since_b, case when added.to_b > 0 then ${now}::timestamptz end)
      from (
        select match_id, max(seq) as last_seq,
          count(*) filter (where not from_a) as to_a, count(*) filter (where from_a) as to_b
        from fresh group by match_id
      ) added
      where matches.id = added.match_id and matches.id = any(array(select id from chats))
    )
    select place, id, seq, null as first_sent_at, recipient_id from fresh
    union all
    select place, id, seq, sent_at, null from repeats
    union all
    select place, null, null, null, null from drafts
    where match_id not in (select id from chats) and place not in (select place from repeats)
      and (select status = 'active' and sender_id in (user_a_id, user_b_id) from matches where id = match_id)
    ${PREPARED}`;
  const { rows } = await statement.execute(db);
  const sentNow = now.toISOString();
  /** @type {(Stored | typeof LOCKED | undefined)[]} */
  const stored = drafts.map(() => undefined);
  for (const { place, id, seq, firstSentAt, recipientId } of rows) {
    const sentAt = firstSentAt?.toISOString() ?? sentNow;
    stored[place - 1] = id ? { id, seq, sentAt, recipientId } : LOCKED;
  }
  return stored;
}
