import { Type } from 'typebox';
import { GENDERS } from '../../../src/common/rules/index.js';
import { Nullable, OneOf, Time } from '../../platform/http/schemas.js';

const Count = Type.Integer();
const Rounded = Type.Integer({ description: 'Rounded down to a multiple of 5' });

export const DayFigures = Type.Object({
  date: Type.String({ description: 'A UTC day, as 2030-06-15' }),
  signUps: Count,
  giftsSent: Count,
  giftsAccepted: Count,
  matches: Count,
  replies: Type.Integer({ description: 'Chats in which the second person first wrote' }),
  datesAgreed: Count,
});

export const CityFigures = Type.Object({
  name: Type.String(),
  members: Rounded,
  groups: Type.Array(
    Type.Object({ gender: OneOf(GENDERS), seeks: OneOf(GENDERS), members: Rounded }),
    { description: 'Someone who seeks two genders is in two. Groups under 5 are left out' },
  ),
});

export const Overview = Type.Object({
  days: Type.Array(DayFigures, { description: 'The last 30, oldest first' }),
  cities: Type.Array(CityFigures, { description: 'Largest first' }),
  oldestWaiting: Nullable(Type.Object({ queue: Type.String(), since: Time, minutes: Count })),
});
