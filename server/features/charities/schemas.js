import { Type } from 'typebox';
import { CAUSE_IDS } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';
import { Money } from '../pledges/schemas.js';

export const CharitySummary = Type.Object({
  id: Id,
  name: Type.String(),
  cause: OneOf(CAUSE_IDS),
  logoUrl: Type.String(),
});

export const CharityDetails = Type.Object({
  ...CharitySummary.properties,
  description: Type.String(),
  website: Nullable(Type.String()),
  registrationNumber: Nullable(Type.String()),
  active: Type.Boolean(),
});

export const Charity = Type.Object({
  ...CharityDetails.properties,
  tally: Type.Integer({ description: 'Credits spent on its sent, accepted and declined gifts' }),
});

export const CharityShare = Type.Object({
  charity: CharitySummary,
  credits: Type.Integer(),
  giftCount: Type.Integer(),
  raised: Type.Array(Money, { description: 'The pledges of the answered ones, by currency' }),
});
