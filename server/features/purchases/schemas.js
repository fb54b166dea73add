import { Type } from 'typebox';
import { OneOf } from '../../platform/http/schemas.js';
import { PLATFORMS } from './intake.js';

export const Claim = Type.Object({
  platform: OneOf(PLATFORMS),
  receipt: Type.String({
    minLength: 1,
    description: "StoreKit's signed transaction, or Google Play's purchase token",
  }),
});
