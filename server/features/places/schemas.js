import { Type } from 'typebox';
import { Nullable } from '../../platform/http/schemas.js';

export const CityText = Type.String({ maxLength: 200 });

export const City = Type.Object({
  id: Type.String(),
  name: Type.String(),
  region: Nullable(Type.String()),
  country: Type.String(),
});
