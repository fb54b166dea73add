import { Type } from 'typebox';

export const Photo = Type.Object({
  url: Type.String({ description: 'A JPEG, or a WebP with `&width=` added' }),
  thumbnailUrl: Type.String(),
  placeholder: Type.Optional(Type.String({ description: 'A ThumbHash in base64' })),
});
export const OwnPhoto = Type.Object({
  path: Type.String(),
  ...Photo.properties,
  inReview: Type.Optional(
    Type.Boolean({ description: 'Only its owner sees it until a moderator approves it' }),
  ),
});
