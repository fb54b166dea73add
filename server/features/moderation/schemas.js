import { Type } from 'typebox';
import {
  COMMUNITY_RULE_IDS,
  MAX_QUEUE_COUNT,
  REPORT_REASONS,
} from '../../../src/common/rules/index.js';
import { Id, Nullable, OneOf, Time } from '../../platform/http/schemas.js';
import { OwnPhoto } from '../media/schemas.js';

const Text = Type.String();
const Reason = OneOf(REPORT_REASONS);
const ReportOutcome = OneOf(['open', 'upheld', 'dismissed']);
const AccountStatus = OneOf(['active', 'blocked', 'deleted']);
const MAX_REMOVED_PHOTOS = 100;

export const ReportedProfile = Type.Object({
  displayName: Text,
  bio: Text,
  details: Type.Array(Text, { description: 'Their work, and their lines on causes' }),
  photos: Type.Array(OwnPhoto),
  videoUrl: Nullable(Text),
});

/** The allow-list of what a moderator sees of a member. */
export const ReviewedMember = Type.Object({
  ...ReportedProfile.properties,
  age: Type.Integer(),
  city: Text,
  verified: Type.Boolean(),
  status: AccountStatus,
  restricted: Type.Boolean({ description: 'Out of Discover until their reports are decided' }),
  suspendedUntil: Nullable(Time),
});

export const QueueItem = Type.Object({
  id: Id,
  userId: Id,
  createdAt: Time,
  member: Nullable(ReviewedMember, 'Null if they have no profile, or once they are erased'),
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
  messages: Type.Array(
    Type.Object({
      fromTarget: Type.Boolean(),
      body: Text,
      sentAt: Time,
      pointedAt: Type.Optional(Type.Boolean({ description: 'By the reporter' })),
    }),
    { description: 'Oldest first' },
  ),
  giftNote: Nullable(Text),
  datePlaces: Type.Array(Text, { description: 'That the reported member proposed' }),
  profile: Nullable(ReportedProfile, 'As it was when the report was filed'),
});

export const FiledReport = Type.Object({
  id: Id,
  reason: Reason,
  text: Nullable(Text),
  createdAt: Time,
  outcome: ReportOutcome,
  evidence: Evidence,
  messageCount: Type.Integer({ description: 'In a list, `evidence` may hold only some of them' }),
});

export const Flag = Type.Object({
  id: Id,
  kind: OneOf([
    'underage',
    'text',
    'explicit_photo',
    'banned_photo',
    'duplicate_photo',
    'uncompared_photo',
  ]),
  createdAt: Time,
  field: Nullable(Text, 'Where the text is: a field of the profile, or `giftNote`'),
  text: Nullable(Text),
  category: Nullable(Text, 'What the text check found'),
  photo: Nullable(OwnPhoto),
  otherUserId: Nullable(Id, 'Who has the photo that this one looks like'),
});

export const Case = Type.Object({
  reports: Type.Array(FiledReport, { description: 'The most urgent of the open ones' }),
  reportCount: Type.Integer(),
  flags: Type.Array(Flag),
  through: Type.Integer({ description: 'Send it with the verdict' }),
});

const OtherReports = Type.Array(
  Type.Object({ reason: Reason, outcome: ReportOutcome, createdAt: Time }),
  { description: 'The latest other reports about this member' },
);

export const ReportItem = Type.Object({
  ...FiledReport.properties,
  ...QueueItem.properties,
  ...Case.properties,
  earlierReports: OtherReports,
});

export const FlagItem = Type.Object({
  ...Flag.properties,
  ...QueueItem.properties,
  ...Case.properties,
  earlierReports: OtherReports,
});

export const Sanction = Type.Object({
  kind: OneOf(['warning', 'suspension', 'block']),
  reason: Text,
  createdAt: Time,
  until: Nullable(Time),
});

export const AppealItem = Type.Object({ ...QueueItem.properties, text: Text, sanction: Sanction });

/** The item of each queue. */
export const QueueItems = Type.Object({
  verifications: VerificationItem,
  videos: VideoItem,
  reports: ReportItem,
  flags: FlagItem,
  appeals: AppealItem,
});

const Count = Type.Integer({ description: `At most ${MAX_QUEUE_COUNT}` });

export const QueueCounts = Type.Object({
  verifications: Count,
  videos: Count,
  reports: Count,
  flags: Count,
  appeals: Count,
});

export const ItemOutcome = OneOf([
  'approved',
  'rejected',
  'upheld',
  'dismissed',
  'withdrawn',
  'reassigned',
]);

export const WithReason = Type.Object({ reason: Text });

export const Removal = Type.Object(
  {
    photoPaths: Type.Optional(Type.Array(Text, { maxItems: MAX_REMOVED_PHOTOS })),
    video: Type.Optional(Type.Boolean()),
    displayName: Type.Optional(Type.Boolean()),
    bio: Type.Optional(Type.Boolean()),
    details: Type.Optional(Type.Boolean()),
    giftNotes: Type.Optional(Type.Boolean({ description: 'Those with an open flag' })),
  },
  { description: 'What to take off the profile' },
);

export const CaseChoices = Type.Object({
  remove: Type.Optional(Removal),
  rule: Type.Optional(OneOf(COMMUNITY_RULE_IDS)),
  through: Type.Optional(
    Type.Integer({
      minimum: 0,
      maximum: Number.MAX_SAFE_INTEGER,
      description: 'From the item. Reports and flags that came after it stay open.',
    }),
  ),
});

export const Warning = Type.Object({ id: Id, reason: Text });

export const FoundMember = Type.Object({
  userId: Id,
  displayName: Nullable(Text),
  city: Nullable(Text),
  thumbnailUrl: Nullable(Text),
  status: AccountStatus,
  joinedAt: Time,
});

export const MemberPage = Type.Object({
  userId: Id,
  status: AccountStatus,
  role: OneOf(['member', 'moderator']),
  joinedAt: Time,
  member: Nullable(ReviewedMember),
  sanctions: Type.Array(Type.Object({ id: Id, ...Sanction.properties }), {
    description: 'Those in force',
  }),
  sameMailbox: Type.Array(FoundMember),
  samePhotos: Type.Array(FoundMember),
});

export const PastDecision = Type.Object({
  id: Id,
  action: Text,
  reason: Nullable(Text),
  by: Text,
  createdAt: Time,
  reversed: Type.Boolean(),
  reversible: Type.Boolean(),
});
