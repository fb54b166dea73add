import { Type } from 'typebox';
import { Id, OneOf } from '../../platform/http/schemas.js';

export const NewSwipe = Type.Object({
  targetId: Id,
  action: OneOf(['like', 'pass']),
  keepLike: Type.Optional(
    Type.Boolean({
      description: 'A pass leaves a like of the last 30 days in place, as the card may be stale',
    }),
  ),
});

export const RecheckedCards = Type.Object({
  items: Type.Array(Type.Object({ userId: Id, distanceKm: Type.Integer() })),
});

export const DiscoverAlert = Type.Object({ enabled: Type.Boolean() });
