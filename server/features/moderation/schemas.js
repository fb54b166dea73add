import { Type } from 'typebox';
import { PHOTO_COUNT, REPORT_REASONS } from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { OwnPhoto } from '../media/schemas.js';

const Text = Type.String();
const Reason = OneOf(REPORT_REASONS);

/** The allow-list of what a moderator sees of a member. */
export const ReviewedMember = Type.Object({
  displayName: Text,
  age: Type.Integer(),
  bio: Text,
  photos: Type.Array(OwnPhoto),
  videoUrl: Nullable(Text),
  verified: Type.Boolean(),
  status: OneOf(['active', 'blocked', 'deleted']),
});

export const QueueItem = Type.Object({
  id: Id,
  userId: Id,
  createdAt: Time,
  member: Nullable(ReviewedMember, 'Null once they are erased'),
});

export const VerificationItem = Type.Object({
  ...QueueItem.properties,
  mediaUrl: Text,
  posePrompt: Text,
});

export const VideoItem = Type.Object({
  ...QueueItem.properties,
  mediaUrl: Text,
  durationSec: Type.Integer(),
});

export const Evidence = Type.Object({
  messages: Type.Array(Type.Object({ fromTarget: Type.Boolean(), body: Text, sentAt: Time }), {
    description: 'Oldest first',
  }),
  giftNote: Nullable(Text),
});

export const ReportItem = Type.Object({
  ...QueueItem.properties,
  reason: Reason,
  text: Nullable(Text),
  evidence: Evidence,
  earlierReports: Type.Array(
    Type.Object({
      reason: Reason,
      outcome: OneOf(['open', 'upheld', 'dismissed']),
      createdAt: Time,
    }),
  ),
});

/** The item of each queue. */
export const QueueItems = Type.Object({
  verifications: VerificationItem,
  videos: VideoItem,
  reports: ReportItem,
});

export const QueueCounts = Type.Object({
  verifications: Type.Integer(),
  videos: Type.Integer(),
  reports: Type.Integer(),
});

export const WithReason = Type.Object({ reason: Text });

export const Removal = Type.Object(
  {
    photoPaths: Type.Optional(Type.Array(Text, { maxItems: PHOTO_COUNT.max })),
    bio: Type.Optional(Type.Boolean()),
    video: Type.Optional(Type.Boolean()),
  },
  { description: 'For a report: what to take off the profile' },
);

export const Approval = Type.Object({
  reason: Type.Optional(Nullable(Text)),
  remove: Type.Optional(Removal),
});
