import { Type } from 'typebox';

export const NotificationSettings = Type.Object({
  gifts: Type.Boolean(),
  matches: Type.Boolean(),
  messages: Type.Boolean(),
  reviews: Type.Boolean(),
});
