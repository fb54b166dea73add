import { Type } from 'typebox';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';

export const DateProposal = Type.Object({
  place: Type.String(),
  startsAt: Type.String({ description: 'ISO 8601, with Z or an offset' }),
});

export const DatePlan = Type.Object({
  matchId: Id,
  status: OneOf(['proposed', 'agreed']),
  place: Type.String(),
  startsAt: Time,
  proposedBy: Id,
});

export const DateOverview = Type.Object({
  plan: Nullable(DatePlan),
  isSuggested: Type.Boolean({ description: 'Until `POST …/date/suggestion/seen`' }),
  checkInId: Nullable(Id, 'A question about a past date that I have not answered'),
});

export const CheckInAnswers = Type.Object({ met: Type.Boolean(), feltSafe: Type.Boolean() });

export const DateCheckIn = Type.Object({
  id: Id,
  matchId: Id,
  person: Type.Object({ userId: Id, displayName: Type.String() }),
  startsAt: Time,
  answers: Nullable(CheckInAnswers),
});
