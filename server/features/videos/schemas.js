import { Type } from 'typebox';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';

export const OwnVideo = Type.Object({
  id: Id,
  storagePath: Type.String(),
  status: OneOf(['in_review', 'approved', 'rejected']),
  durationSec: Type.Integer(),
  rejectReason: Nullable(Type.String()),
  url: Nullable(Type.String(), 'Null until it is converted, and once it is rejected'),
});
