import { sql } from 'kysely';
import { Id } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

export const MATCH_NOTICES = {
  match: noticeKind({
    setting: 'matches',
    title: 'You have a new match',
    body: 'Say hello.',
    details: { matchId: Id },
    path: ({ matchId }) => `/matches/${matchId}`,
    isCurrent: () => sql`(
      select not case notices.user_id when user_a_id then opened_a else opened_b end
      from matches where id = (notices.details->>'matchId')::uuid
    )`,
  }),
};
