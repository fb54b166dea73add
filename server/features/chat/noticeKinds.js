import { sql } from 'kysely';
import { Id } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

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
};
