import { Type } from 'typebox';

export const Photo = Type.Object({ url: Type.String(), thumbnailUrl: Type.String() });
export const OwnPhoto = Type.Object({
  path: Type.String(),
  ...Photo.properties,
  inReview: Type.Optional(
    Type.Boolean({ description: 'Only its owner sees it until a moderator has' }),
  ),
});
