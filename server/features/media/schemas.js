import { Type } from 'typebox';

export const Photo = Type.Object({ url: Type.String(), thumbnailUrl: Type.String() });
export const OwnPhoto = Type.Object({ path: Type.String(), ...Photo.properties });
