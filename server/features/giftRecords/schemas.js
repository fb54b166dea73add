import { Type } from 'typebox';
import { GIFT_STATUSES, GIFT_TYPE_IDS } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { CharitySummary } from '../charities/schemas.js';

export const Gift = Type.Object({
  id: Id,
  senderId: Id,
  recipientId: Id,
  giftTypeId: OneOf(GIFT_TYPE_IDS),
  charityId: Id,
  charity: CharitySummary,
  note: Nullable(Type.String()),
  creditsSpent: Type.Integer(),
  status: OneOf(GIFT_STATUSES),
  createdAt: Time,
  expiresAt: Time,
  respondedAt: Nullable(Time),
});
