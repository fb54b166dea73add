// Generated from the routes' schemas by `npm run generate`. Do not edit.

/**
 * A refusal
 */
export type ErrorBody = {
  code:
    | 'bad_request'
    | 'unauthorized'
    | 'invalid_code'
    | 'invalid_token'
    | 'insufficient_credits'
    | 'blocked'
    | 'forbidden'
    | 'not_found'
    | 'match_closed'
    | 'profile_required'
    | 'profile_exists'
    | 'gift_pending'
    | 'gift_from_them'
    | 'already_matched'
    | 'gift_declined'
    | 'gift_verified_only'
    | 'gift_restricted'
    | 'gift_closed'
    | 'purchase_pending'
    | 'purchase_refunded'
    | 'wrong_account'
    | 'pose_expired'
    | 'already_decided'
    | 'date_changed'
    | 'own_proposal'
    | 'request_repeated'
    | 'already_appealed'
    | 'not_reversible'
    | 'too_large'
    | 'unsupported_type'
    | 'invalid'
    | 'invalid_photo'
    | 'invalid_video'
    | 'video_too_long'
    | 'invalid_receipt'
    | 'update_required'
    | 'rate_limited'
    | 'gift_limit'
    | 'card_limit'
    | 'like_limit'
    | 'sandbox_limit'
    | 'internal'
    | 'unavailable'
    | 'not_configured';
  message: string;
  /**
   * With `invalid`: what is wrong with each field
   */
  fields?: {
    /**
     * This interface was referenced by `undefined`'s JSON-Schema definition
     * via the `patternProperty` "^[\s\S]*$".
     */
    [k: string]: string;
  };
  status?: 'blocked';
  /**
   * With `blocked`, at sign-in: why
   */
  reason?: string;
  /**
   * With `blocked`: when a suspension ends
   */
  until?: string;
  /**
   * With `blocked`, at sign-in: for the one appeal
   */
  appealToken?: string;
  /**
   * With `blocked`, at sign-in: the appeal that was made
   */
  appeal?: {
    status: string;
    answer: string | null;
  };
  /**
   * With `already_decided`: which way
   */
  outcome?: string;
  /**
   * With `gift_from_them`: the gift to accept
   */
  giftId?: string;
  /**
   * With a refusal that ends by itself
   */
  retryAfterSeconds?: number;
};

export type Badges = {
  giftsWaiting: number;
  unreadChats: number;
  /**
   * Not opened, and with no message yet
   */
  newMatches: number;
};

export type Me = {
  user: {
    id: string;
    role: 'member' | 'moderator';
    email: string | null;
  };
  profile: OwnProfile | null;
  balance: number;
  /**
   * My profile was saved without `consent`
   */
  needsConsent: boolean;
  video: OwnVideo | null;
  /**
   * One that I have yet to acknowledge
   */
  warning: Warning | null;
  verification: {
    status: VerificationStatus;
    reason: string | null;
  };
  /**
   * A verification holds while one of these is on the profile
   */
  comparedPhotoPaths: string[];
};

export type VerificationStatus = 'none' | 'pending' | 'verified' | 'rejected';

export type Tokens = {
  accessToken: string;
  refreshToken?: string;
  user: User;
};

export type User = {
  id: string;
  role: 'member' | 'moderator';
};

export type Charity = {
  id: string;
  name: string;
  cause:
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water';
  logoUrl: string;
  description: string;
  website: string | null;
  registrationNumber: string | null;
  active: boolean;
  /**
   * Credits spent on its sent, accepted and declined gifts
   */
  tally: number;
};

export type CharityDetails = {
  id: string;
  name: string;
  cause:
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water';
  logoUrl: string;
  description: string;
  website: string | null;
  registrationNumber: string | null;
  active: boolean;
};

export type CharityShare = {
  charity: CharitySummary;
  credits: number;
  giftCount: number;
  /**
   * The pledges of the answered ones, by currency
   */
  raised: Money[];
};

export type CharitySummary = {
  id: string;
  name: string;
  cause:
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water';
  logoUrl: string;
};

export type Message = {
  id: string;
  matchId: string;
  clientId: string;
  body: string;
  /**
   * Its place in the chat, from 1 and without gaps
   */
  seq: number;
  senderId: string;
  /**
   * ISO 8601
   */
  sentAt: string;
  /**
   * ISO 8601
   */
  readAt: string | null;
};

export type OutgoingMessage = {
  matchId: string;
  clientId: string;
  body: string;
};

export type ReadMark = {
  matchId: string;
  /**
   * The last message that was seen. By default, the latest
   */
  throughSeq?: number;
};

export type Balance = {
  balance: number;
};

export type CreditPack = {
  id: string;
  productId: string;
  credits: number;
};

export type LedgerEntry = {
  id: string;
  delta: number;
  reason: 'purchase' | 'gift' | 'refund';
  kind: 'pack' | 'grant' | 'gift' | 'gift_refund' | 'store_refund' | 'refund_reversal';
  giftTypeId: ('kitten' | 'puppy' | 'rose' | 'cocktail' | 'diamond') | null;
  /**
   * As on its gift
   */
  withdrawnFor: ('block' | 'store_refund') | null;
  /**
   * ISO 8601
   */
  createdAt: string;
};

export type CheckInAnswers = {
  met: boolean;
  feltSafe: boolean;
};

export type DateCheckIn = {
  id: string;
  matchId: string;
  person: {
    userId: string;
    displayName: string;
  };
  /**
   * ISO 8601
   */
  startsAt: string;
  answers: CheckInAnswers | null;
};

export type DateOverview = {
  plan: DatePlan | null;
  /**
   * Until `POST …/date/suggestion/seen`
   */
  isSuggested: boolean;
  /**
   * A question about a past date that I have not answered
   */
  checkInId: string | null;
};

export type DatePlan = {
  matchId: string;
  status: 'proposed' | 'agreed';
  place: string;
  /**
   * ISO 8601
   */
  startsAt: string;
  proposedBy: string;
};

export type DateProposal = {
  place: string;
  /**
   * ISO 8601, with Z or an offset
   */
  startsAt: string;
};

export type DiscoverAlert = {
  enabled: boolean;
};

export type NewSwipe = {
  targetId: string;
  action: 'like' | 'pass';
  /**
   * A pass leaves a like of the last 30 days in place, as the card may be stale
   */
  keepLike?: boolean;
};

export type RecheckedCards = {
  items: {
    userId: string;
    distanceKm: number;
  }[];
};

export type CityFigures = {
  name: string;
  /**
   * Rounded down to a multiple of 5
   */
  members: number;
  /**
   * Someone who seeks two genders is in two. Groups under 5 are left out
   */
  groups: {
    gender: 'woman' | 'man' | 'nonbinary';
    seeks: 'woman' | 'man' | 'nonbinary';
    /**
     * Rounded down to a multiple of 5
     */
    members: number;
  }[];
};

export type DayFigures = {
  /**
   * A UTC day, as 2030-06-15
   */
  date: string;
  signUps: number;
  giftsSent: number;
  giftsAccepted: number;
  matches: number;
  /**
   * Chats in which the second person first wrote
   */
  replies: number;
  datesAgreed: number;
};

export type Overview = {
  /**
   * The last 30, oldest first
   */
  days: DayFigures[];
  /**
   * Largest first
   */
  cities: CityFigures[];
  oldestWaiting: {
    queue: string;
    /**
     * ISO 8601
     */
    since: string;
    minutes: number;
  } | null;
};

export type Gift = {
  id: string;
  senderId: string;
  recipientId: string;
  giftTypeId: 'kitten' | 'puppy' | 'rose' | 'cocktail' | 'diamond';
  charityId: string;
  charity: CharitySummary;
  note: string | null;
  /**
   * The recipient's cause line that the gift replies to
   */
  quote: {
    causeId:
      | 'animals'
      | 'climate'
      | 'oceans'
      | 'wildlife'
      | 'education'
      | 'children'
      | 'hunger'
      | 'housing'
      | 'health'
      | 'mental_health'
      | 'human_rights'
      | 'refugees'
      | 'lgbtq'
      | 'arts'
      | 'elders'
      | 'water';
    text: string;
  } | null;
  creditsSpent: number;
  status: 'sent' | 'accepted' | 'declined' | 'expired';
  /**
   * The fixed sentence sent with a decline
   */
  declineReason: ('not_a_match' | 'seeing_someone' | 'taking_a_break') | null;
  /**
   * For the sender only: their own block, or a store's refund, ended it
   */
  withdrawnFor: ('block' | 'store_refund') | null;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * ISO 8601
   */
  expiresAt: string;
  /**
   * ISO 8601
   */
  respondedAt: string | null;
  /**
   * What the operator gives for it, once it is accepted or declined
   */
  pledge: Money | null;
  /**
   * The day on which the operator paid its pledge
   */
  paidOn: string | null;
  /**
   * The payment that its pledge was part of
   */
  payout: {
    id: string;
    /**
     * In the currency's minor units
     */
    amount: number;
    /**
     * ISO 4217
     */
    currency: string;
    receiptUrl: string;
  } | null;
};

export type GiftCheck = {
  /**
   * What sending any gift to this person would answer now
   */
  refusal: ErrorBody | null;
};

export type GiftOrder = {
  recipientId: string;
  giftTypeId: 'kitten' | 'puppy' | 'rose' | 'cocktail' | 'diamond';
  charityId: string;
  note?: string | null;
  /**
   * The recipient's cause line that the gift replies to
   */
  quote?: {
    causeId:
      | 'animals'
      | 'climate'
      | 'oceans'
      | 'wildlife'
      | 'education'
      | 'children'
      | 'hunger'
      | 'housing'
      | 'health'
      | 'mental_health'
      | 'human_rights'
      | 'refugees'
      | 'lgbtq'
      | 'arts'
      | 'elders'
      | 'water';
    text: string;
  } | null;
  clientId: string;
};

export type ListedGift = {
  id: string;
  senderId: string;
  recipientId: string;
  giftTypeId: 'kitten' | 'puppy' | 'rose' | 'cocktail' | 'diamond';
  charityId: string;
  charity: CharitySummary;
  note: string | null;
  /**
   * The recipient's cause line that the gift replies to
   */
  quote: {
    causeId:
      | 'animals'
      | 'climate'
      | 'oceans'
      | 'wildlife'
      | 'education'
      | 'children'
      | 'hunger'
      | 'housing'
      | 'health'
      | 'mental_health'
      | 'human_rights'
      | 'refugees'
      | 'lgbtq'
      | 'arts'
      | 'elders'
      | 'water';
    text: string;
  } | null;
  creditsSpent: number;
  status: 'sent' | 'accepted' | 'declined' | 'expired';
  /**
   * The fixed sentence sent with a decline
   */
  declineReason: ('not_a_match' | 'seeing_someone' | 'taking_a_break') | null;
  /**
   * For the sender only: their own block, or a store's refund, ended it
   */
  withdrawnFor: ('block' | 'store_refund') | null;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * ISO 8601
   */
  expiresAt: string;
  /**
   * ISO 8601
   */
  respondedAt: string | null;
  /**
   * What the operator gives for it, once it is accepted or declined
   */
  pledge: Money | null;
  /**
   * The day on which the operator paid its pledge
   */
  paidOn: string | null;
  /**
   * The payment that its pledge was part of
   */
  payout: {
    id: string;
    /**
     * In the currency's minor units
     */
    amount: number;
    /**
     * ISO 4217
     */
    currency: string;
    receiptUrl: string;
  } | null;
  /**
   * The other person, and null once they are gone for any reason
   */
  profile: Card | null;
  matchId: string | null;
};

export type CharityImpact = {
  /**
   * A UTC month, as 2030-06
   */
  through: string;
  charity: CharityDetails;
  /**
   * One for each currency
   */
  totals: CharityTotals[];
  /**
   * Oldest first
   */
  months: PledgedMonth[];
  payouts: Payout[];
};

export type CharityTotals = {
  id: string;
  name: string;
  /**
   * ISO 4217
   */
  currency: string;
  /**
   * Pledged and still unpaid, in minor units
   */
  owed: number;
  /**
   * The part of `owed` that is past its due day
   */
  overdue: number;
  /**
   * Pledged and paid
   */
  paid: number;
  /**
   * Paid beyond what was pledged
   */
  extra: number;
  /**
   * The due day of the oldest unpaid month
   */
  dueOn: string | null;
};

export type Impact = {
  /**
   * A UTC month, as 2030-06
   */
  through: string;
  perCredit: Money | null;
  charities: CharityTotals[];
  /**
   * Latest record first
   */
  payouts: Payout[];
  /**
   * For earlier payouts
   */
  nextCursor: string | null;
};

export type PledgedMonth = {
  /**
   * A UTC month, as 2030-06
   */
  month: string;
  /**
   * In the currency's minor units
   */
  amount: number;
  /**
   * ISO 4217
   */
  currency: string;
  status: 'paid' | 'owed' | 'overdue';
};

export type Match = {
  id: string;
  origin: 'mutual_like' | 'gift';
  profile: Card;
  gift: Gift | null;
  lastMessage: Message | null;
  unreadCount: number;
  /**
   * I have not opened it, and it has no message yet
   */
  isNew: boolean;
  /**
   * ISO 8601
   */
  createdAt: string;
};

export type OwnPhoto = {
  path: string;
  /**
   * A JPEG, or a WebP with `&width=` added
   */
  url: string;
  thumbnailUrl: string;
  /**
   * A ThumbHash in base64
   */
  placeholder?: string;
  /**
   * Only its owner sees it until a moderator approves it
   */
  inReview?: boolean;
};

export type Photo = {
  /**
   * A JPEG, or a WebP with `&width=` added
   */
  url: string;
  thumbnailUrl: string;
  /**
   * A ThumbHash in base64
   */
  placeholder?: string;
};

export type AppealItem = {
  id: string;
  userId: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
  text: string;
  sanction: Sanction;
};

export type Case = {
  /**
   * The most urgent of the open ones
   */
  reports: FiledReport[];
  reportCount: number;
  flags: Flag[];
  /**
   * Send it with the verdict
   */
  through: number;
};

export type CaseChoices = {
  /**
   * What to take off the profile
   */
  remove?: Removal;
  rule?: 'abuse' | 'fake' | 'scam' | 'underage' | 'sexual' | 'children' | 'other';
  /**
   * From the item. Reports and flags that came after it stay open.
   */
  through?: number;
};

export type Evidence = {
  /**
   * Oldest first
   */
  messages: {
    fromTarget: boolean;
    body: string;
    /**
     * ISO 8601
     */
    sentAt: string;
    /**
     * By the reporter
     */
    pointedAt?: boolean;
  }[];
  giftNote: string | null;
  /**
   * That the reported member proposed
   */
  datePlaces: string[];
  /**
   * As it was when the report was filed
   */
  profile: ReportedProfile | null;
};

export type FiledReport = {
  id: string;
  reason: 'fake' | 'abuse' | 'spam' | 'underage' | 'child_safety' | 'other';
  text: string | null;
  /**
   * ISO 8601
   */
  createdAt: string;
  outcome: 'open' | 'upheld' | 'dismissed';
  evidence: Evidence;
  /**
   * In a list, `evidence` may hold only some of them
   */
  messageCount: number;
};

export type Flag = {
  id: string;
  kind:
    | 'underage'
    | 'text'
    | 'explicit_photo'
    | 'banned_photo'
    | 'duplicate_photo'
    | 'uncompared_photo';
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Where the text is: a field of the profile, or `giftNote`
   */
  field: string | null;
  text: string | null;
  /**
   * What the text check found
   */
  category: string | null;
  photo: OwnPhoto | null;
  /**
   * Who has the photo that this one looks like
   */
  otherUserId: string | null;
};

export type FlagItem = {
  id: string;
  kind:
    | 'underage'
    | 'text'
    | 'explicit_photo'
    | 'banned_photo'
    | 'duplicate_photo'
    | 'uncompared_photo';
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Where the text is: a field of the profile, or `giftNote`
   */
  field: string | null;
  text: string | null;
  /**
   * What the text check found
   */
  category: string | null;
  photo: OwnPhoto | null;
  /**
   * Who has the photo that this one looks like
   */
  otherUserId: string | null;
  userId: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
  /**
   * The most urgent of the open ones
   */
  reports: FiledReport[];
  reportCount: number;
  flags: Flag[];
  /**
   * Send it with the verdict
   */
  through: number;
  /**
   * The latest other reports about this member
   */
  earlierReports: {
    reason: 'fake' | 'abuse' | 'spam' | 'underage' | 'child_safety' | 'other';
    outcome: 'open' | 'upheld' | 'dismissed';
    /**
     * ISO 8601
     */
    createdAt: string;
  }[];
};

export type FoundMember = {
  userId: string;
  displayName: string | null;
  city: string | null;
  thumbnailUrl: string | null;
  status: 'active' | 'blocked' | 'deleted';
  /**
   * ISO 8601
   */
  joinedAt: string;
};

export type ItemOutcome =
  'approved' | 'rejected' | 'upheld' | 'dismissed' | 'withdrawn' | 'reassigned';

export type MemberPage = {
  userId: string;
  status: 'active' | 'blocked' | 'deleted';
  role: 'member' | 'moderator';
  /**
   * ISO 8601
   */
  joinedAt: string;
  member: ReviewedMember | null;
  /**
   * Those in force
   */
  sanctions: {
    id: string;
    kind: 'warning' | 'suspension' | 'block';
    reason: string;
    /**
     * ISO 8601
     */
    createdAt: string;
    /**
     * ISO 8601
     */
    until: string | null;
  }[];
  sameMailbox: FoundMember[];
  samePhotos: FoundMember[];
};

export type PastDecision = {
  id: string;
  action: string;
  reason: string | null;
  by: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  reversed: boolean;
  reversible: boolean;
};

export type QueueCounts = {
  /**
   * At most 500
   */
  verifications: number;
  /**
   * At most 500
   */
  videos: number;
  /**
   * At most 500
   */
  reports: number;
  /**
   * At most 500
   */
  flags: number;
  /**
   * At most 500
   */
  appeals: number;
};

export type QueueItem = {
  id: string;
  userId: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
};

export type QueueItems = {
  verifications: VerificationItem;
  videos: VideoItem;
  reports: ReportItem;
  flags: FlagItem;
  appeals: AppealItem;
};

/**
 * What to take off the profile
 */
export type Removal = {
  /**
   * @maxItems 100
   */
  photoPaths?: string[];
  video?: boolean;
  displayName?: boolean;
  bio?: boolean;
  details?: boolean;
  /**
   * Those with an open flag
   */
  giftNotes?: boolean;
};

export type ReportItem = {
  id: string;
  reason: 'fake' | 'abuse' | 'spam' | 'underage' | 'child_safety' | 'other';
  text: string | null;
  /**
   * ISO 8601
   */
  createdAt: string;
  outcome: 'open' | 'upheld' | 'dismissed';
  evidence: Evidence;
  /**
   * In a list, `evidence` may hold only some of them
   */
  messageCount: number;
  userId: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
  /**
   * The most urgent of the open ones
   */
  reports: FiledReport[];
  reportCount: number;
  flags: Flag[];
  /**
   * Send it with the verdict
   */
  through: number;
  /**
   * The latest other reports about this member
   */
  earlierReports: {
    reason: 'fake' | 'abuse' | 'spam' | 'underage' | 'child_safety' | 'other';
    outcome: 'open' | 'upheld' | 'dismissed';
    /**
     * ISO 8601
     */
    createdAt: string;
  }[];
};

export type ReportedProfile = {
  displayName: string;
  bio: string;
  /**
   * Their work, and their lines on causes
   */
  details: string[];
  photos: OwnPhoto[];
  videoUrl: string | null;
};

export type ReviewedMember = {
  displayName: string;
  bio: string;
  /**
   * Their work, and their lines on causes
   */
  details: string[];
  photos: OwnPhoto[];
  videoUrl: string | null;
  age: number;
  city: string;
  verified: boolean;
  status: 'active' | 'blocked' | 'deleted';
  /**
   * Out of Discover until their reports are decided
   */
  restricted: boolean;
  /**
   * ISO 8601
   */
  suspendedUntil: string | null;
};

export type Sanction = {
  kind: 'warning' | 'suspension' | 'block';
  reason: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * ISO 8601
   */
  until: string | null;
};

export type VerificationItem = {
  id: string;
  userId: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
  mediaUrl: string;
  posePrompt: string;
};

export type VideoItem = {
  id: string;
  userId: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * Null if they have no profile, or once they are erased
   */
  member: ReviewedMember | null;
  mediaUrl: string;
  durationSec: number;
};

export type Warning = {
  id: string;
  reason: string;
};

export type WithReason = {
  reason: string;
};

export type Notice =
  | {
      kind: 'reply_reminder';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      matchId: string;
    }
  | {
      kind: 'away_soon';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
    }
  | {
      kind: 'someone_new';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
    }
  | {
      kind: 'date';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      matchId: string;
      event: 'proposed' | 'changed' | 'agreed' | 'declined' | 'cancelled' | 'check_in';
      checkInId?: string;
    }
  | {
      kind: 'gift';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      giftId: string;
    }
  | {
      kind: 'gift_expiring';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      giftId: string;
    }
  | {
      kind: 'gift_refunded';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      giftId: string;
      credits: number;
    }
  | {
      kind: 'match';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      matchId: string;
      origin: 'mutual_like' | 'gift';
    }
  | {
      kind: 'farewell';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      matchId: string;
      sentence: string;
    }
  | {
      kind: 'warning';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      reason: string;
    }
  | {
      kind: 'removal';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      parts: (
        'photo' | 'video' | 'displayName' | 'bio' | 'details' | 'giftNotes' | 'discover' | 'account'
      )[];
      reason: string;
      /**
       * ISO 8601
       */
      until?: string;
    }
  | {
      kind: 'restored';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      parts: (
        'photo' | 'video' | 'displayName' | 'bio' | 'details' | 'giftNotes' | 'discover' | 'account'
      )[];
    }
  | {
      kind: 'appeal_refused';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      reason: string;
    }
  | {
      kind: 'report_outcome';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      upheld: boolean;
    }
  | {
      kind: 'scam_warning';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      displayName: string;
    }
  | {
      kind: 'payout';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      payoutId: string;
      charityId: string;
      charityName: string;
      /**
       * In the currency's minor units
       */
      amount: number;
      /**
       * ISO 4217
       */
      currency: string;
      paidOn: string;
      /**
       * How many of my gifts it covers
       */
      giftCount: number;
      giftId: string;
      giftTypeId: 'kitten' | 'puppy' | 'rose' | 'cocktail' | 'diamond';
      /**
       * Of `giftId`, which is the latest of them
       */
      isSender: boolean;
    }
  | {
      kind: 'review';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      review: 'video' | 'verification';
      approved: boolean;
    }
  | {
      kind: 'video_failed';
      id: string;
      /**
       * ISO 8601
       */
      createdAt: string;
      /**
       * ISO 8601
       */
      seenAt: string | null;
      /**
       * Names nobody. Show it for a kind that you do not know
       */
      title: string;
      /**
       * The screen that it opens, as an address in the web app
       */
      path: string;
      /**
       * False once it is dealt with, as an answered gift is
       */
      isCurrent: boolean;
      /**
       * Whom it is about, unless they have left, blocked or unmatched
       */
      person: {
        userId: string;
        displayName: string;
      } | null;
      review: 'video' | 'verification';
    };

export type NoticeBasics = {
  id: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * ISO 8601
   */
  seenAt: string | null;
  /**
   * Names nobody. Show it for a kind that you do not know
   */
  title: string;
  /**
   * The screen that it opens, as an address in the web app
   */
  path: string;
  /**
   * False once it is dealt with, as an answered gift is
   */
  isCurrent: boolean;
  /**
   * Whom it is about, unless they have left, blocked or unmatched
   */
  person: {
    userId: string;
    displayName: string;
  } | null;
};

export type NotificationSettings = {
  gifts: boolean;
  matches: boolean;
  messages: boolean;
  reminders: boolean;
  dates: boolean;
  payouts: boolean;
  nearby: boolean;
  reviews: boolean;
  mail: boolean;
};

export type Payout = {
  id: string;
  charityId: string;
  charityName: string;
  /**
   * In the currency's minor units
   */
  amount: number;
  /**
   * ISO 4217
   */
  currency: string;
  /**
   * What its months owed. `amount` is at least this
   */
  pledged: number;
  /**
   * Items: A UTC month, as 2030-06
   */
  months: string[];
  /**
   * A day, as 2030-07-03
   */
  paidOn: string;
  reference: string;
  /**
   * From the charity
   */
  note: string | null;
  receiptUrl: string;
};

export type City = {
  id: string;
  name: string;
  region: string | null;
  country: string;
};

export type CityText = string;

export type Money = {
  /**
   * In the currency's minor units
   */
  amount: number;
  /**
   * ISO 4217
   */
  currency: string;
};

export type PledgeTerms = {
  /**
   * What the operator gives for each credit, if it has said
   */
  perCredit: Money | null;
  /**
   * My credits from free test purchases, which are spent first and pledge nothing
   */
  testCredits: number;
};

export type Card = {
  userId: string;
  displayName: string;
  age: number;
  gender: 'woman' | 'man' | 'nonbinary';
  bio: string;
  city: string;
  distanceKm: number;
  verified: boolean;
  causeIds: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
  lookingFor: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking: 'no' | 'sometimes' | 'yes' | null;
  drinking: 'no' | 'sometimes' | 'yes' | null;
  work: string;
  heightCm: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes: CauseNotes;
  favouriteCharityId: string | null;
  /**
   * Empty while all are in review, or after a moderator removed the last one
   */
  photos: Photo[];
  videoUrl: string | null;
  /**
   * The viewer's gift is waiting for this person
   */
  giftPending: boolean;
};

/**
 * Why a cause matters to them, by cause id. A line goes with its cause
 */
export type CauseNotes = {
  animals?: string;
  climate?: string;
  oceans?: string;
  wildlife?: string;
  education?: string;
  children?: string;
  hunger?: string;
  housing?: string;
  health?: string;
  mental_health?: string;
  human_rights?: string;
  refugees?: string;
  lgbtq?: string;
  arts?: string;
  elders?: string;
  water?: string;
};

export type Filters = {
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number;
  verifiedOnly: boolean;
};

export type FullCard = {
  userId: string;
  displayName: string;
  age: number;
  gender: 'woman' | 'man' | 'nonbinary';
  bio: string;
  city: string;
  distanceKm: number;
  verified: boolean;
  causeIds: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
  lookingFor: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking: 'no' | 'sometimes' | 'yes' | null;
  drinking: 'no' | 'sometimes' | 'yes' | null;
  work: string;
  heightCm: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes: CauseNotes;
  favouriteCharityId: string | null;
  /**
   * Empty while all are in review, or after a moderator removed the last one
   */
  photos: Photo[];
  videoUrl: string | null;
  /**
   * The viewer's gift is waiting for this person
   */
  giftPending: boolean;
  usuallyReplies: boolean;
  matchId: string | null;
  giftFromThemId: string | null;
};

export type OptionalDetails = {
  lookingFor: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking: 'no' | 'sometimes' | 'yes' | null;
  drinking: 'no' | 'sometimes' | 'yes' | null;
  work: string;
  heightCm: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes: CauseNotes;
  favouriteCharityId: string | null;
};

export type OwnProfile = {
  userId: string;
  displayName: string;
  /**
   * YYYY-MM-DD
   */
  birthDate: string;
  gender: 'woman' | 'man' | 'nonbinary';
  seekingGenders: ('woman' | 'man' | 'nonbinary')[];
  bio: string;
  photoPaths: string[];
  causeIds: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
  lookingFor: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking: 'no' | 'sometimes' | 'yes' | null;
  drinking: 'no' | 'sometimes' | 'yes' | null;
  work: string;
  heightCm: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes: CauseNotes;
  favouriteCharityId: string | null;
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number;
  verifiedOnly: boolean;
  lat: number;
  lng: number;
  city: string;
  paused: boolean;
  giftsFromVerifiedOnly: boolean;
  distanceUnit: 'km' | 'mi';
  photos: OwnPhoto[];
};

/**
 * A place is `lat` and `lng`, the `cityId` of a search result, or a `city` name
 */
export type ProfileChanges = {
  displayName?: string;
  /**
   * YYYY-MM-DD
   */
  birthDate?: string;
  gender?: 'woman' | 'man' | 'nonbinary';
  seekingGenders?: ('woman' | 'man' | 'nonbinary')[];
  bio?: string;
  photoPaths?: string[];
  causeIds?: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
  lookingFor?: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children?: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking?: 'no' | 'sometimes' | 'yes' | null;
  drinking?: 'no' | 'sometimes' | 'yes' | null;
  work?: string;
  heightCm?: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes?: CauseNotes;
  favouriteCharityId?: string | null;
  ageMin?: number;
  ageMax?: number;
  maxDistanceKm?: number;
  verifiedOnly?: boolean;
  lat?: number;
  lng?: number;
  city?: string;
  paused?: boolean;
  giftsFromVerifiedOnly?: boolean;
  distanceUnit?: 'km' | 'mi';
  cityId?: string;
  /**
   * They agree to the use of whom they seek and of their causes
   */
  consent?: boolean;
};

export type ProfileDetails = {
  displayName: string;
  /**
   * YYYY-MM-DD
   */
  birthDate: string;
  gender: 'woman' | 'man' | 'nonbinary';
  seekingGenders: ('woman' | 'man' | 'nonbinary')[];
  bio: string;
  photoPaths: string[];
  causeIds: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
};

export type WholeProfile = {
  displayName: string;
  /**
   * YYYY-MM-DD
   */
  birthDate: string;
  gender: 'woman' | 'man' | 'nonbinary';
  seekingGenders: ('woman' | 'man' | 'nonbinary')[];
  bio?: string;
  photoPaths: string[];
  causeIds: (
    | 'animals'
    | 'climate'
    | 'oceans'
    | 'wildlife'
    | 'education'
    | 'children'
    | 'hunger'
    | 'housing'
    | 'health'
    | 'mental_health'
    | 'human_rights'
    | 'refugees'
    | 'lgbtq'
    | 'arts'
    | 'elders'
    | 'water'
  )[];
  lookingFor?: 'life_partner' | 'relationship' | 'open_to_see' | 'unsure' | null;
  children?: 'want' | 'dont_want' | 'have_want_more' | 'have_enough' | 'open' | null;
  smoking?: 'no' | 'sometimes' | 'yes' | null;
  drinking?: 'no' | 'sometimes' | 'yes' | null;
  work?: string;
  heightCm?: number | null;
  /**
   * Why a cause matters to them, by cause id. A line goes with its cause
   */
  causeNotes?: CauseNotes;
  favouriteCharityId?: string | null;
  ageMin?: number;
  ageMax?: number;
  maxDistanceKm?: number;
  verifiedOnly?: boolean;
  lat?: number;
  lng?: number;
  city?: string;
  paused?: boolean;
  giftsFromVerifiedOnly?: boolean;
  distanceUnit?: 'km' | 'mi';
  cityId?: string;
  /**
   * They agree to the use of whom they seek and of their causes
   */
  consent?: boolean;
  /**
   * Refuses with `profile_exists` in place of replacing one
   */
  createOnly?: boolean;
};

export type Claim = {
  platform: 'ios' | 'android';
  /**
   * StoreKit's signed transaction, or Google Play's purchase token
   */
  receipt: string;
};

export type RequestOutcome = {
  status: 'running' | 'done' | 'not_done' | 'unknown';
  /**
   * The body that was sent: the answer, or the refusal
   */
  reply?: {
    [k: string]: unknown;
  };
};

export type BlockPreview = {
  blocked: boolean;
  /**
   * Of my gift that is waiting for their answer
   */
  forfeitedCredits: number;
};

export type BlockedMember = {
  userId: string;
  displayName: string;
  /**
   * ISO 8601
   */
  createdAt: string;
  /**
   * People whose match ended do not meet again
   */
  wasMatched: boolean;
};

export type ReportableMember = {
  userId: string;
  displayName: string;
  connection: 'match' | 'gift' | 'gift_sent' | 'seen';
  /**
   * ISO 8601
   */
  at: string;
  /**
   * A photo that they already had at that time
   */
  thumbnailUrl: string | null;
};

export type ClaimedPhotos = {
  items: PhotoItem[];
  gone: {
    path: string;
    outcome: ItemOutcome;
  }[];
  /**
   * In the whole queue, whoever has them
   */
  waiting: number;
};

export type DecidedPhotos = {
  /**
   * No longer waiting, so nothing was done to them
   */
  missed: string[];
};

export type PhotoClaim = {
  /**
   * The paths on my screen, which are renewed and not added to. Empty for a new grid.
   *
   * @maxItems 24
   */
  holding: string[];
};

export type PhotoItem = {
  id: string;
  userId: string;
  displayName: string;
  photo: OwnPhoto;
  /**
   * Others see it only once it is kept
   */
  isHeld: boolean;
  isLikelyExplicit: boolean;
  findings: ('explicit_photo' | 'banned_photo' | 'duplicate_photo' | 'uncompared_photo')[];
  /**
   * To compare it with, if it needs that
   */
  verifiedPhotos: OwnPhoto[];
};

export type PhotoVerdicts = {
  /**
   * @maxItems 24
   */
  keep: string[];
  /**
   * @maxItems 24
   */
  remove: {
    id: string;
    rule: 'abuse' | 'fake' | 'scam' | 'underage' | 'sexual' | 'children' | 'other';
    /**
     * For the log. The member reads the rule.
     */
    reason?: string | null;
  }[];
  /**
   * @maxItems 24
   */
  skip: string[];
};

export type PublicConfig = {
  demo: boolean;
  providers: {
    apple: boolean;
    google: {
      webClientId: string;
      iosClientId: string | null;
    } | null;
  };
  /**
   * An older app is refused with `update_required`
   */
  minimumAppVersion: string;
  storeLinks: {
    appStore: string | null;
    playStore: string | null;
  };
  links: {
    terms: string;
    privacy: string;
    communityRules: string;
    childSafety: string;
    support: string;
  };
};

export type Pose = {
  posePrompt: string;
  /**
   * ISO 8601
   */
  expiresAt: string;
  /**
   * For a device whose clock is wrong
   */
  secondsLeft: number;
};

export type OwnVideo = {
  id: string;
  storagePath: string;
  status: 'in_review' | 'approved' | 'rejected';
  durationSec: number;
  rejectReason: string | null;
  /**
   * Null until it is converted, and once it is rejected
   */
  url: string | null;
};
