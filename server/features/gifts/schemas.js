import { Type } from 'typebox';
import { ClientId, ErrorBody, Id, Nullable } from '../../platform/http/schemas.js';
import { Gift } from '../giftRecords/schemas.js';
import { Card } from '../profiles/schemas.js';

export const GiftOrder = Type.Object({
  recipientId: Id,
  giftTypeId: Gift.properties.giftTypeId,
  charityId: Id,
  note: Type.Optional(Nullable(Type.String())),
  quote: Type.Optional(Gift.properties.quote),
  clientId: ClientId,
});

export const GiftCheck = Type.Object({
  refusal: Nullable(ErrorBody, 'What sending any gift to this person would answer now'),
});

export const ListedGift = Type.Object({
  ...Gift.properties,
  profile: Nullable(Card, 'The other person, and null once they are gone for any reason'),
  matchId: Nullable(Id),
});
