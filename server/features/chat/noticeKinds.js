import { sql } from 'kysely';
import { Id } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

/** @import { RawBuilder } from 'kysely' */

/**
 * Whether a member has yet to write in a chat.
 * @param {RawBuilder<unknown>} matchId
 * @param {RawBuilder<unknown>} userId
 */
export const owesReply = (matchId, userId) =>
  sql`(select true from messages where match_id = ${matchId} and sender_id = ${userId} limit 1) is null`;

export const CHAT_NOTICES = {
  // Only pushed and mailed: the app has the chat's unread count.
  message: noticeKind({
    setting: 'messages',
    title: 'You have a new message',
    body: 'Open the chat.',
    details: { matchId: Id },
    path: ({ matchId }) => `/matches/${matchId}`,
    isCurrent: () => sql`(
      select unread_count > 0 from match_sides
      where id = (notices.details->>'matchId')::uuid and user_id = notices.user_id
    )`,
  }),

  reply_reminder: noticeKind({
    setting: 'reminders',
    title: 'Someone is waiting to hear from you',
    body: 'A short hello is enough.',
    details: { matchId: Id },
    path: ({ matchId }) => `/matches/${matchId}`,
    isCurrent: () => owesReply(sql`(notices.details->>'matchId')::uuid`, sql`notices.user_id`),
  }),
};
