import { Type } from 'typebox';
import { Nullable } from '../../platform/http/schemas.js';

export const Money = Type.Object({
  amount: Type.Integer({ description: "In the currency's minor units" }),
  currency: Type.String({ description: 'ISO 4217' }),
});

export const PledgeTerms = Type.Object({
  perCredit: Nullable(Money, 'What the operator gives for each credit, if it has said'),
  testCredits: Type.Integer({
    description: 'My credits from free test purchases, which are spent first and pledge nothing',
  }),
});
