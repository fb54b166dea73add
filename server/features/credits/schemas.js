import { Type } from 'typebox';
import { GIFT_TYPE_IDS, WITHDRAWAL_REASONS } from '../../../src/common/rules/index.js';
import { Nullable, OneOf, Time } from '../../platform/http/schemas.js';

export const Balance = Type.Object({ balance: Type.Integer() });

export const CreditPack = Type.Object({
  id: Type.String(),
  productId: Type.String(),
  credits: Type.Integer(),
});

export const LedgerEntry = Type.Object({
  id: Type.String(),
  delta: Type.Integer(),
  reason: OneOf(['purchase', 'gift', 'refund']),
  kind: OneOf(['pack', 'grant', 'gift', 'gift_refund', 'store_refund', 'refund_reversal']),
  giftTypeId: Nullable(OneOf(GIFT_TYPE_IDS)),
  withdrawnFor: Nullable(OneOf(WITHDRAWAL_REASONS), 'As on its gift'),
  createdAt: Time,
});
