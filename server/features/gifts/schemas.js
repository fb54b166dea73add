import { Type } from 'typebox';
import { Id, Nullable } from '../../platform/http/schemas.js';
import { Gift } from '../giftRecords/schemas.js';
import { Card } from '../profiles/schemas.js';

export const ListedGift = Type.Object({
  ...Gift.properties,
  profile: Nullable(Card, 'The other person, and null once they are gone for any reason'),
  matchId: Nullable(Id),
});
