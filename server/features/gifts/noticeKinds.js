import { sql } from 'kysely';
import { Type } from 'typebox';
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
    path: () => '/gifts?box=received',
    isCurrent: isStillWaiting,
  }),

  gift_expiring: noticeKind({
    setting: 'reminders',
    title: 'A gift expires within a day',
    body: 'Accept or decline it while you can.',
    details: { giftId: Id },
    path: () => '/gifts?box=received',
    isCurrent: isStillWaiting,
  }),

  gift_refunded: noticeKind({
    setting: 'gifts',
    title: 'Your credits are back',
    body: 'A gift that you sent was not answered.',
    details: { giftId: Id, credits: Type.Integer() },
    path: () => '/gifts?box=sent',
    outlivesPerson: true,
  }),
};
