import { Type } from 'typebox';
import {
  CAUSE_IDS,
  DECLINE_REASON_IDS,
  GIFT_STATUSES,
  GIFT_TYPE_IDS,
  WITHDRAWAL_REASONS,
} from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { CharitySummary } from '../charities/schemas.js';
import { Payout } from '../payouts/schemas.js';
import { Money } from '../pledges/schemas.js';

export const Gift = Type.Object({
  id: Id,
  senderId: Id,
  recipientId: Id,
  giftTypeId: OneOf(GIFT_TYPE_IDS),
  charityId: Id,
  charity: CharitySummary,
  note: Nullable(Type.String()),
  quote: Nullable(
    Type.Object({ causeId: OneOf(CAUSE_IDS), text: Type.String() }),
    "The recipient's cause line that the gift replies to",
  ),
  creditsSpent: Type.Integer(),
  status: OneOf(GIFT_STATUSES),
  declineReason: Nullable(OneOf(DECLINE_REASON_IDS), 'The fixed sentence sent with a decline'),
  withdrawnFor: Nullable(
    OneOf(WITHDRAWAL_REASONS),
    "For the sender only: their own block, or a store's refund, ended it",
  ),
  createdAt: Time,
  expiresAt: Time,
  respondedAt: Nullable(Time),
  pledge: Nullable(Money, 'What the operator gives for it, once it is accepted or declined'),
  paidOn: Nullable(Type.String(), 'The day on which the operator paid its pledge'),
  payout: Nullable(
    Type.Pick(Payout, ['id', 'amount', 'currency', 'receiptUrl']),
    'The payment that its pledge was part of',
  ),
});
