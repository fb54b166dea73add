import { Type } from 'typebox';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';

const named = { userId: Id, displayName: Type.String() };

export const BlockedMember = Type.Object({
  ...named,
  createdAt: Time,
  wasMatched: Type.Boolean({ description: 'People whose match ended do not meet again' }),
});

export const BlockPreview = Type.Object({
  blocked: Type.Boolean(),
  forfeitedCredits: Type.Integer({ description: 'Of my gift that is waiting for their answer' }),
});

export const ReportableMember = Type.Object({
  ...named,
  connection: OneOf(['match', 'gift', 'gift_sent', 'seen']),
  at: Time,
  thumbnailUrl: Nullable(Type.String(), 'A photo that they already had at that time'),
});
