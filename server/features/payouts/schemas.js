import { Type } from 'typebox';
import { Id, Nullable } from '../../platform/http/schemas.js';
import { Money } from '../pledges/schemas.js';

export const Payout = Type.Object({
  id: Id,
  charityId: Id,
  charityName: Type.String(),
  ...Money.properties,
  pledged: Type.Integer({ description: 'What its months owed. `amount` is at least this' }),
  months: Type.Array(Type.String({ description: 'A UTC month, as 2030-06' })),
  paidOn: Type.String({ description: 'A day, as 2030-07-03' }),
  reference: Type.String(),
  note: Nullable(Type.String(), 'From the charity'),
  receiptUrl: Type.String(),
});
