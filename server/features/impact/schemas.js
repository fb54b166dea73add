import { Type } from 'typebox';
import { PAYMENT_STATUSES } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';
import { CharityDetails } from '../charities/schemas.js';
import { Payout } from '../payouts/schemas.js';
import { Money } from '../pledges/schemas.js';

const Month = Type.String({ description: 'A UTC month, as 2030-06' });

/** One charity's finished months in one currency. `owed` plus `paid` is all that was pledged. */
export const CharityTotals = Type.Object({
  id: Id,
  name: Type.String(),
  currency: Money.properties.currency,
  owed: Type.Integer({ description: 'Pledged and still unpaid, in minor units' }),
  overdue: Type.Integer({ description: 'The part of `owed` that is past its due day' }),
  paid: Type.Integer({ description: 'Pledged and paid' }),
  extra: Type.Integer({ description: 'Paid beyond what was pledged' }),
  dueOn: Nullable(Type.String(), 'The due day of the oldest unpaid month'),
});

export const Impact = Type.Object({
  through: Month,
  perCredit: Nullable(Money),
  charities: Type.Array(CharityTotals),
  payouts: Type.Array(Payout, { description: 'Latest record first' }),
  nextCursor: Nullable(Type.String(), 'For earlier payouts'),
});

export const PledgedMonth = Type.Object({
  month: Month,
  ...Money.properties,
  status: OneOf(PAYMENT_STATUSES),
});

export const CharityImpact = Type.Object({
  through: Month,
  charity: CharityDetails,
  totals: Type.Array(CharityTotals, { description: 'One for each currency' }),
  months: Type.Array(PledgedMonth, { description: 'Oldest first' }),
  payouts: Type.Array(Payout),
});
