import { sql } from 'kysely';
import { Type } from 'typebox';
import { Id, OneOf } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

export const MATCH_NOTICES = {
  match: noticeKind({
    setting: 'matches',
    title: 'You have a new match',
    body: 'Say hello.',
    details: { matchId: Id, origin: OneOf(['mutual_like', 'gift']) },
    path: ({ matchId }) => `/matches/${matchId}`,
    // Until they open the chat or write in it.
    isCurrent: () => sql`(
      select case notices.user_id
        when user_a_id then not opened_a and unread_a = last_seq
        else not opened_b and unread_b = last_seq
      end
      from matches where id = (notices.details->>'matchId')::uuid
    )`,
  }),

  farewell: noticeKind({
    setting: 'matches',
    title: 'A chat has ended, with a note for you',
    body: 'Read the note.',
    details: { matchId: Id, sentence: Type.String() },
    path: () => '/notices',
    outlivesMatch: true,
  }),
};
