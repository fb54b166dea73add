import { Type } from 'typebox';
import { Id, OneOf } from '../../platform/http/schemas.js';

export const User = Type.Object({ id: Id, role: OneOf(['member', 'moderator']) });

export const Tokens = Type.Object({
  accessToken: Type.String(),
  refreshToken: Type.Optional(Type.String()),
  user: User,
});
