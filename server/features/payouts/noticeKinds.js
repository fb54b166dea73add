import { Type } from 'typebox';
import { GIFT_TYPE_IDS, formatBookDay, formatMoney } from '../../../src/common/rules/index.js';
import { Id, OneOf } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';
import { Money } from '../pledges/schemas.js';

export const PAYOUT_NOTICES = {
  payout: noticeKind({
    setting: 'payouts',
    title: 'We have paid your charity',
    body: 'See the receipt.',
    details: {
      payoutId: Id,
      charityId: Id,
      charityName: Type.String(),
      ...Money.properties,
      paidOn: Type.String(),
      giftCount: Type.Integer({ description: 'How many of my gifts it covers' }),
      giftId: Id,
      giftTypeId: OneOf(GIFT_TYPE_IDS),
      isSender: Type.Boolean({ description: 'Of `giftId`, which is the latest of them' }),
    },
    path: ({ giftId }) => `/gifts/${giftId}`,
    // A charity's name can say much about a member, so it stays out of their inbox.
    mailText: (payout) =>
      `A gift of yours was part of ${formatMoney(payout)} that we paid on ${formatBookDay(payout.paidOn)}`,
  }),
};
