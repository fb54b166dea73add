import { Type } from 'typebox';
import { Nullable, OneOf } from '../../platform/http/schemas.js';
import { User } from '../auth/schemas.js';
import { Warning } from '../moderation/schemas.js';
import { OwnProfile } from '../profiles/schemas.js';
import { OwnVideo } from '../videos/schemas.js';

export const VerificationStatus = OneOf(['none', 'pending', 'verified', 'rejected']);

export const Me = Type.Object({
  user: Type.Object({ ...User.properties, email: Nullable(Type.String()) }),
  profile: Nullable(OwnProfile),
  balance: Type.Integer(),
  needsConsent: Type.Boolean({ description: 'My profile was saved without `consent`' }),
  video: Nullable(OwnVideo),
  warning: Nullable(Warning, 'One that I have yet to acknowledge'),
  verification: Type.Object({
    status: VerificationStatus,
    reason: Nullable(Type.String()),
  }),
  comparedPhotoPaths: Type.Array(Type.String(), {
    description: 'A verification holds while one of these is on the profile',
  }),
});

export const Badges = Type.Object({
  giftsWaiting: Type.Integer(),
  unreadChats: Type.Integer(),
  newMatches: Type.Integer({ description: 'Not opened, and with no message yet' }),
});
