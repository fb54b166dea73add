import { Type } from 'typebox';
import { OneOf } from '../../platform/http/schemas.js';

export const RequestOutcome = Type.Object({
  status: OneOf(['running', 'done', 'not_done', 'unknown']),
  reply: Type.Optional(
    Type.Unknown({ description: 'The body that was sent: the answer, or the refusal' }),
  ),
});
