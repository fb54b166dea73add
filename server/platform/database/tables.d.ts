// Generated from the database by `npm run generate`. Do not edit.

import type {
  CauseId,
  CauseNotes,
  DeclineReason,
  Gender,
  Gift,
  GiftTypeId,
  LedgerEntry,
  OptionalDetails,
} from '../../../src/common/rules/index.js';
import type { VideoFacts } from '../../adapters/types.js';
import type { Undo } from '../../features/moderation/log.js';
import type { StoredKind } from '../../features/notices/kinds.js';
import type { FiledEvidence } from '../../features/safety/evidence.js';
import type { ColumnType } from 'kysely';

export type DiscoveryReason = 'blocked' | 'blocked by' | 'matched' | 'swiped';

export type Generated<T> =
  T extends ColumnType<infer S, infer I, infer U>
    ? ColumnType<S, I | undefined, U>
    : ColumnType<T, T | undefined, T>;

export interface Appeals {
  answer: string | null;
  createdAt: Date;
  id: Generated<string>;
  sanctionId: string;
  seq: Generated<number>;
  status: Generated<'open' | 'granted' | 'refused' | 'lapsed'>;
  text: string;
  userId: string;
}

export interface AppleTokens {
  failures: Generated<number>;
  retryAt: Date | null;
  sealedToken: string;
  userId: string;
}

export interface BarredSubjects {
  mailboxHash: string;
  subjectHash: string;
}

export interface BlockedPeople {
  blockedId: string;
  blockerId: string;
  createdAt: Date;
  displayName: string | null;
  mailboxHashes: string[];
  seq: Generated<number>;
}

export interface Blocks {
  blockedId: string;
  blockerId: string;
  createdAt: Date;
}

export interface Charities {
  active: Generated<boolean>;
  cause: CauseId;
  description: string;
  id: Generated<string>;
  logoPath: string;
  name: string;
  registrationNumber: string | null;
  seq: Generated<number>;
  website: string | null;
}

export interface Cities {
  countryCode: string;
  district: string | null;
  id: number;
  lat: number;
  lng: number;
  name: string;
  population: number;
  region: string | null;
  regionCode: string | null;
}

export interface CityFigures {
  city: string;
  cityMembers: number;
  gender: Gender;
  members: number;
  place: number;
  seeks: Gender;
}

export interface CityNames {
  cityId: number;
  isMain: boolean;
  name: string;
  population: number;
}

export interface Claims {
  expiresAt: Date;
  moderatorId: string;
  queue: string;
  skippedAt: Date | null;
  topic: string;
  userId: string;
}

export interface CreditLedger {
  createdAt: Date;
  delta: number;
  giftId: string | null;
  grantReason: string | null;
  id: Generated<number>;
  kind: 'pack' | 'grant' | 'gift' | 'gift_refund' | 'store_refund' | 'refund_reversal';
  reason: Generated<LedgerEntry['reason']>;
  storeTransactionId: string | null;
  testDelta: Generated<number>;
  userId: string;
}

export interface DailyAllowances {
  kind: 'cards' | 'likes';
  renewsAt: Date;
  used: number;
  userId: string;
}

export interface DailyFigures {
  count: number;
  day: string;
  figure: 'signUps' | 'giftsSent' | 'giftsAccepted' | 'matches' | 'replies' | 'datesAgreed';
  id: Generated<number>;
}

export interface DateCheckIns {
  agreedAt: Date;
  askedAt: Date | null;
  feltSafe: boolean | null;
  id: Generated<string>;
  matchId: string;
  met: boolean | null;
  otherId: string;
  otherName: string;
  startsAt: Date;
  userId: string;
}

export interface DatePlans {
  id: Generated<string>;
  matchId: string;
  place: string;
  proposedAt: Date;
  proposedBy: string;
  revision: Generated<number>;
  startsAt: Date;
  status: 'proposed' | 'agreed';
}

export interface DateSides {
  flaggedPlaces: Generated<string[]>;
  lastRead: 'current' | 'outdated' | null;
  matchId: string;
  userId: string;
  wasSuggested: Generated<boolean>;
}

export interface Decisions {
  action: string;
  createdAt: Date;
  id: Generated<string>;
  itemId: string | null;
  moderatorId: string | null;
  reason: string | null;
  reversedAt: Date | null;
  seq: Generated<number>;
  undo: Undo | null;
  userId: string | null;
}

export interface Devices {
  platform: 'ios' | 'android';
  sessionId: string;
  token: string;
}

export interface DiscoveryAlerts {
  dueAt: Date;
  hadCards: Generated<boolean>;
  userId: string;
}

export interface DiscoveryHidden {
  memberNumber: number;
  reason: DiscoveryReason;
  since: Date;
  viewerId: string;
}

export interface DiscoveryIndex {
  ageMax: number;
  ageMin: number;
  birthDate: string;
  causeMask: number;
  lat: number;
  lng: number;
  memberNumber: number;
  seeking: number;
  strip: number;
  verified: boolean;
}

export interface EmailChangeWarnings {
  changedAt: Date;
  id: Generated<number>;
  oldEmail: string;
  sendAt: Date;
  userId: string;
}

export interface Flags {
  category: string | null;
  createdAt: Date;
  field: string | null;
  id: Generated<string>;
  kind:
    | 'underage'
    | 'text'
    | 'explicit_photo'
    | 'banned_photo'
    | 'duplicate_photo'
    | 'uncompared_photo';
  otherUserId: string | null;
  photoPath: string | null;
  place: Generated<number>;
  resolvedAt: Date | null;
  seq: Generated<number>;
  text: string | null;
  upheld: boolean | null;
  userId: string;
}

export interface FormerNames {
  displayName: string;
  replacedAt: Date;
  seq: Generated<number>;
  userId: string;
}

export interface Gifts {
  charityId: string;
  clientId: string | null;
  createdAt: Date;
  creditsSpent: number;
  declineReason: DeclineReason | null;
  expiresAt: Date;
  expiryWarned: Generated<boolean>;
  giftTypeId: GiftTypeId;
  id: Generated<string>;
  note: string | null;
  pledgeAmount: number | null;
  pledgeCurrency: string | null;
  pledgeId: number | null;
  quote: Gift['quote'];
  recipientId: string;
  respondedAt: Date | null;
  senderId: string;
  seq: Generated<number>;
  status: Generated<'sent' | 'accepted' | 'declined' | 'expired'>;
  testCredits: Generated<number>;
  withdrawnFor: 'block' | 'store_refund' | null;
}

export interface Installation {
  purpose: string;
}

export interface JobRuns {
  dueAt: Date;
  name: string;
  succeededAt: Date | null;
}

export interface Matches {
  activeAt: Date;
  closedAt: Date | null;
  createdAt: Date;
  giftId: string | null;
  hasWrittenA: Generated<boolean>;
  hasWrittenB: Generated<boolean>;
  id: Generated<string>;
  lastSeq: Generated<number>;
  openedA: Generated<boolean>;
  openedB: Generated<boolean>;
  origin: 'mutual_like' | 'gift';
  readSeqA: Generated<number>;
  readSeqB: Generated<number>;
  restorable: Generated<boolean>;
  status: Generated<'active' | 'unmatched'>;
  unreadA: Generated<number>;
  unreadB: Generated<number>;
  unreadSinceA: Date | null;
  unreadSinceB: Date | null;
  userAId: string;
  userBId: string;
}

export interface MatchSides {
  activeAt: Date;
  closedAt: Date | null;
  createdAt: Date;
  giftId: string | null;
  id: string;
  isNew: boolean;
  lastSeq: number;
  origin: Matches['origin'];
  otherId: string;
  status: string;
  unreadCount: number;
  userId: string;
}

export interface Media {
  explicitScore: number | null;
  hold: 'explicit' | 'removed_before' | 'blocked_account' | null;
  kind: 'photo' | 'logo' | 'video' | 'selfie';
  lookId: number | null;
  ownerId: string | null;
  path: string;
  placeholder: string | null;
  processAfter: Date | null;
  state: 'uploaded' | 'in_use' | 'removed';
  stateSince: Date;
}

export interface MediaPins {
  holderId: string;
  path: string;
}

export interface Messages {
  body: string;
  clientId: string;
  id: Generated<string>;
  matchId: string;
  readAt: Date | null;
  senderId: string;
  sentAt: Date;
  seq: number;
}

export interface Notices {
  aboutId: string | null;
  createdAt: Date;
  details: object;
  id: Generated<string>;
  kind: StoredKind;
  mailAt: Date | null;
  pushAt: Date | null;
  seenAt: Date | null;
  seq: Generated<number>;
  userId: string;
}

export interface NotificationSettings {
  mailedAt: Date | null;
  switchedOff: Generated<string[]>;
  userId: string;
}

export interface OldPositions {
  lat: number;
  lng: number;
  userId: string;
}

export interface PaidMonths {
  charityId: string;
  currency: string;
  month: string;
  payoutId: string;
}

export interface PayoutReceipts {
  contents: Buffer;
  contentType: 'application/pdf' | 'image/jpeg';
  payoutId: string;
}

export interface Payouts {
  amount: number;
  charityId: string;
  createdAt: Date;
  currency: string;
  id: Generated<string>;
  months: string[];
  note: string | null;
  paidOn: string;
  pledged: number;
  reference: string;
  seq: Generated<number>;
}

export interface PayoutVoids {
  createdAt: Date;
  payoutId: string;
  reason: string;
}

export interface PhotoBans {
  lookId: number;
  path: string;
  reason: 'removed_before' | 'blocked_account';
}

export interface PhotoHashes {
  hash: Buffer;
  id: Generated<number>;
  keys: number[];
  lookId: number;
}

export interface PhotoHashKeys {
  hashId: number;
  key: number;
}

export interface PhotoReviews {
  createdAt: Date;
  id: Generated<string>;
  isHidden: boolean;
  path: string;
  place: Generated<number>;
  seq: Generated<number>;
  userId: string;
}

export interface PledgeParts {
  amount: number;
  charityId: string;
  currency: string;
  id: Generated<number>;
  month: string;
}

export interface Pledges {
  createdAt: Date;
  currency: string | null;
  id: Generated<number>;
  perCredit: number | null;
}

export interface Poses {
  expiresAt: Date;
  prompt: string;
  userId: string;
}

export interface Profiles {
  ageMax: number;
  ageMin: number;
  approvedVideoPath: string | null;
  bio: string;
  birthDate: string;
  causeIds: CauseId[];
  causeMask: number;
  causeNotes: Generated<CauseNotes>;
  children: OptionalDetails['children'];
  city: string;
  comparedPhotoPaths: Generated<string[]>;
  displayName: string;
  distanceUnit: Generated<'km' | 'mi'>;
  drinking: OptionalDetails['drinking'];
  encryptedPosition: string | null;
  favouriteCharityId: string | null;
  gender: 'woman' | 'man' | 'nonbinary';
  giftsFromVerifiedOnly: Generated<boolean>;
  hasVisiblePhoto: Generated<boolean>;
  heightCm: number | null;
  lat: number;
  lng: number;
  lookingFor: OptionalDetails['lookingFor'];
  maxDistanceKm: number;
  paused: Generated<boolean>;
  photoPaths: string[];
  seekingGenders: Gender[];
  shownPhotoPaths: Generated<string[]>;
  shownPlaceholders: Generated<string[]>;
  smoking: OptionalDetails['smoking'];
  userId: string;
  verification: Generated<'none' | 'pending' | 'verified' | 'rejected'>;
  verifiedOnly: boolean;
  work: Generated<string>;
}

export interface ProfileVideos {
  createdAt: Date;
  durationSec: number;
  id: Generated<string>;
  rejectReason: string | null;
  seq: Generated<number>;
  status: Generated<'converting' | 'in_review' | 'approved' | 'rejected'>;
  storagePath: string;
  userId: string;
}

export interface PushQueue {
  attempts: Generated<number>;
  dueAt: Date;
  id: Generated<string>;
  noticeId: string;
  sessionId: string;
}

export interface RefreshTokens {
  expiresAt: Date;
  hash: string;
  parentHash: string | null;
  sessionId: string;
}

export interface ReplyReminders {
  dueAt: Date | null;
  matchId: string;
  userId: string;
}

export interface Reports {
  createdAt: Date;
  credible: Generated<boolean>;
  evidence: FiledEvidence | null;
  id: Generated<string>;
  onHold: Generated<boolean>;
  place: Generated<number>;
  reason: 'fake' | 'abuse' | 'spam' | 'underage' | 'child_safety' | 'other';
  reporterId: string;
  resolvedAt: Date | null;
  seq: Generated<number>;
  status: Generated<'open' | 'resolved'>;
  targetId: string;
  text: string | null;
  upheld: boolean | null;
}

export interface RequestOutcomes {
  createdAt: Date;
  keyHash: string;
  sealedReply: string | null;
  status: 'running' | 'done' | 'not_done' | 'unknown';
}

export interface ReviewSignIns {
  codeHash: string;
  email: string;
  expiresAt: Date;
}

export interface Sanctions {
  createdAt: Date;
  endedAt: Date | null;
  endsAt: Date | null;
  id: Generated<string>;
  kind: 'warning' | 'suspension' | 'block';
  mailboxHash: string | null;
  moderatorId: string | null;
  reason: string;
  userId: string;
}

export interface Sessions {
  expiresAt: Date;
  id: Generated<string>;
  presentedHash: string | null;
  userId: string;
}

export interface SignInCodes {
  codeHash: string;
  createdAt: Date;
  id: Generated<number>;
  mailboxHash: string;
  triesLeft: number | null;
  used: Generated<boolean>;
}

export interface SignInNonces {
  expiresAt: Date;
  nonce: string;
}

export interface SqlSources {
  checksum: string;
  objects: string[];
}

export interface StoreCatchUps {
  platform: string;
  readUntil: Date;
}

export interface StorePurchases {
  credits: number | null;
  grantedAt: Date | null;
  id: string;
  refundAsOf: Date | null;
  refundedShare: Generated<number>;
  sandbox: boolean | null;
  userId: string | null;
}

export interface StoreRefunds {
  claimed: number;
  createdAt: Date;
  id: Generated<number>;
  purchaseId: string;
  taken: number;
}

export interface Swipes {
  action: 'like' | 'pass';
  createdAt: Date;
  swiperId: string;
  targetId: string;
}

export interface TallyParts {
  charityId: string;
  credits: number;
  id: Generated<number>;
}

export interface Users {
  absence: Generated<'none' | 'warned' | 'away'>;
  authSubject: string | null;
  balance: Generated<number>;
  consentedAt: Date | null;
  createdAt: Date;
  deletedAt: Date | null;
  email: string | null;
  erasedAt: Date | null;
  id: Generated<string>;
  lastActiveAt: Date;
  mailboxHash: string | null;
  neverAway: Generated<boolean>;
  number: Generated<number>;
  restrictedAt: Date | null;
  role: Generated<'member' | 'moderator'>;
  status: Generated<'active' | 'blocked' | 'deleted'>;
  subjectHash: string | null;
  suspendedUntil: Date | null;
  termsAcceptedAt: Date;
  testBalance: Generated<number>;
}

export interface VerificationRequests {
  createdAt: Date;
  id: Generated<string>;
  posePrompt: string;
  reason: string | null;
  reviewedBy: string | null;
  selfieVideoPath: string;
  seq: Generated<number>;
  status: Generated<'converting' | 'pending' | 'approved' | 'rejected'>;
  userId: string;
}

export interface VideoConversions {
  attempts: Generated<number>;
  availableAt: Date;
  createdAt: Date;
  facts: VideoFacts;
  path: string;
  queue: 'short' | 'long';
}

export interface WrongGuesses {
  createdAt: Date;
  mailboxHash: string;
}

export interface DB {
  appeals: Appeals;
  appleTokens: AppleTokens;
  barredSubjects: BarredSubjects;
  blockedPeople: BlockedPeople;
  blocks: Blocks;
  charities: Charities;
  cities: Cities;
  cityFigures: CityFigures;
  cityNames: CityNames;
  claims: Claims;
  creditLedger: CreditLedger;
  dailyAllowances: DailyAllowances;
  dailyFigures: DailyFigures;
  dateCheckIns: DateCheckIns;
  datePlans: DatePlans;
  dateSides: DateSides;
  decisions: Decisions;
  devices: Devices;
  discoveryAlerts: DiscoveryAlerts;
  discoveryHidden: DiscoveryHidden;
  discoveryIndex: DiscoveryIndex;
  emailChangeWarnings: EmailChangeWarnings;
  flags: Flags;
  formerNames: FormerNames;
  gifts: Gifts;
  installation: Installation;
  jobRuns: JobRuns;
  matches: Matches;
  matchSides: MatchSides;
  media: Media;
  mediaPins: MediaPins;
  messages: Messages;
  notices: Notices;
  notificationSettings: NotificationSettings;
  oldPositions: OldPositions;
  paidMonths: PaidMonths;
  payoutReceipts: PayoutReceipts;
  payouts: Payouts;
  payoutVoids: PayoutVoids;
  photoBans: PhotoBans;
  photoHashes: PhotoHashes;
  photoHashKeys: PhotoHashKeys;
  photoReviews: PhotoReviews;
  pledgeParts: PledgeParts;
  pledges: Pledges;
  poses: Poses;
  profiles: Profiles;
  profileVideos: ProfileVideos;
  pushQueue: PushQueue;
  refreshTokens: RefreshTokens;
  replyReminders: ReplyReminders;
  reports: Reports;
  requestOutcomes: RequestOutcomes;
  reviewSignIns: ReviewSignIns;
  sanctions: Sanctions;
  sessions: Sessions;
  signInCodes: SignInCodes;
  signInNonces: SignInNonces;
  sqlSources: SqlSources;
  storeCatchUps: StoreCatchUps;
  storePurchases: StorePurchases;
  storeRefunds: StoreRefunds;
  swipes: Swipes;
  tallyParts: TallyParts;
  users: Users;
  verificationRequests: VerificationRequests;
  videoConversions: VideoConversions;
  wrongGuesses: WrongGuesses;
}

export type Database = import('kysely').Kysely<DB>;
