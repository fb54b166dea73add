import { Type } from 'typebox';
import { COMMUNITY_RULE_IDS, PHOTOS_PER_GRID } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf } from '../../platform/http/schemas.js';
import { OwnPhoto } from '../media/schemas.js';
import { ItemOutcome } from '../moderation/schemas.js';

const GRID = { maxItems: PHOTOS_PER_GRID, default: [] };

export const PhotoItem = Type.Object({
  id: Id,
  userId: Id,
  displayName: Type.String(),
  photo: OwnPhoto,
  isHeld: Type.Boolean({ description: 'Others see it only once it is kept' }),
  isLikelyExplicit: Type.Boolean(),
  findings: Type.Array(
    OneOf(['explicit_photo', 'banned_photo', 'duplicate_photo', 'uncompared_photo']),
  ),
  verifiedPhotos: Type.Array(OwnPhoto, { description: 'To compare it with, if it needs that' }),
});

export const PhotoClaim = Type.Object({
  holding: Type.Array(Type.String({ maxLength: 100 }), {
    ...GRID,
    description:
      'The paths on my screen, which are renewed and not added to. Empty for a new grid.',
  }),
});

export const ClaimedPhotos = Type.Object({
  items: Type.Array(PhotoItem),
  gone: Type.Array(Type.Object({ path: Type.String(), outcome: ItemOutcome })),
  waiting: Type.Integer({ description: 'In the whole queue, whoever has them' }),
});

export const PhotoVerdicts = Type.Object({
  keep: Type.Array(Id, GRID),
  remove: Type.Array(
    Type.Object({
      id: Id,
      rule: OneOf(COMMUNITY_RULE_IDS),
      reason: Type.Optional(Nullable(Type.String(), 'For the log. The member reads the rule.')),
    }),
    GRID,
  ),
  skip: Type.Array(Id, GRID),
});

export const DecidedPhotos = Type.Object({
  missed: Type.Array(Id, { description: 'No longer waiting, so nothing was done to them' }),
});
