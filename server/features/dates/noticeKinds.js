import { sql } from 'kysely';
import { Type } from 'typebox';
import { Id, OneOf } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

export const DATE_NOTICES = {
  date: noticeKind({
    setting: 'dates',
    title: 'There’s news about a plan',
    body: 'Open the app to see it.',
    details: {
      matchId: Id,
      event: OneOf(['proposed', 'changed', 'agreed', 'declined', 'cancelled', 'check_in']),
      checkInId: Type.Optional(Id),
    },
    path: ({ matchId, checkInId }) => (checkInId ? `/dates/${checkInId}` : `/matches/${matchId}`),
    // A question until it is answered, and a change until the next one.
    isCurrent: () => sql`case notices.details->>'event'
      when 'check_in' then (
        select met is null from date_check_ins where id = (notices.details->>'checkInId')::uuid
      )
      else not exists (
        select from notices later
        where later.user_id in (notices.user_id, notices.about_id) and later.seq > notices.seq
          and later.kind = 'date' and later.details->>'matchId' = notices.details->>'matchId'
          and later.details->>'event' <> 'check_in'
      )
    end`,
  }),
};
