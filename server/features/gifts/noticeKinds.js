import { sql } from 'kysely';
import { Id } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

/** @param {Date} now */
const isStillWaiting = (now) => sql`(
  select status = 'sent' and expires_at > ${now}
  from gifts where id = (notices.details->>'giftId')::uuid
)`;

export const GIFT_NOTICES = {
  gift: noticeKind({
    setting: 'gifts',
    title: 'You have a gift',
    body: 'See who sent it.',
    details: { giftId: Id },
    path: () => '/gifts',
    isCurrent: isStillWaiting,
  }),
};
