import { Type } from 'typebox';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';

export const OwnVideo = Type.Object({
  id: Id,
  storagePath: Type.String(),
  status: OneOf(['in_review', 'approved', 'rejected']),
  durationSec: Type.Integer(),
  rejectReason: Nullable(Type.String()),
  url: Nullable(Type.String(), 'Null once rejected'),
});
