import { Type } from 'typebox';
import { PHOTO_COUNT, REPORT_REASONS } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { OwnPhoto } from '../media/schemas.js';

const Text = Type.String();
const Reason = OneOf(REPORT_REASONS);

/** The allow-list of what a moderator sees of a member. */
const ReviewedMember = Type.Object({
  displayName: Text,
  age: Type.Integer(),
  bio: Text,
  photos: Type.Array(OwnPhoto),
  videoUrl: Nullable(Text),
  verified: Type.Boolean(),
  status: OneOf(['active', 'blocked', 'deleted']),
});

const item = { id: Id, userId: Id, createdAt: Time, member: Nullable(ReviewedMember) };

export const QUEUE_ITEMS = {
  verifications: Type.Object({ ...item, mediaUrl: Text, posePrompt: Text }),
  videos: Type.Object({ ...item, mediaUrl: Text, durationSec: Type.Integer() }),
  reports: Type.Object({
    ...item,
    reason: Reason,
    text: Nullable(Text),
    evidence: Type.Object({
      messages: Type.Array(Type.Object({ fromTarget: Type.Boolean(), body: Text, sentAt: Time })),
      giftNote: Nullable(Text),
    }),
    earlierReports: Type.Array(
      Type.Object({
        reason: Reason,
        outcome: OneOf(['open', 'upheld', 'dismissed']),
        createdAt: Time,
      }),
    ),
  }),
};

export const QueueCounts = Type.Object({
  verifications: Type.Integer(),
  videos: Type.Integer(),
  reports: Type.Integer(),
});

export const WithReason = Type.Object({ reason: Text });

export const Approval = Type.Object({
  reason: Type.Optional(Nullable(Text)),
  remove: Type.Optional(
    Type.Object(
      {
        photoPaths: Type.Optional(Type.Array(Text, { maxItems: PHOTO_COUNT.max })),
        bio: Type.Optional(Type.Boolean()),
        video: Type.Optional(Type.Boolean()),
      },
      { description: 'For a report: what to take off the profile' },
    ),
  ),
});
