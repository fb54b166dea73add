import { Type } from 'typebox';
import { CAUSE_IDS } from '../../../src/common/rules/index.js';
import { Id, OneOf } from '../../platform/http/schemas.js';

export const CharitySummary = Type.Object({
  id: Id,
  name: Type.String(),
  cause: OneOf(CAUSE_IDS),
  logoUrl: Type.String(),
});

export const Charity = Type.Object({
  ...CharitySummary.properties,
  description: Type.String(),
  active: Type.Boolean(),
  tally: Type.Integer({ description: 'Credits spent on its sent, accepted and declined gifts' }),
});

export const CharityShare = Type.Object({
  charity: CharitySummary,
  credits: Type.Integer(),
  giftCount: Type.Integer(),
});
