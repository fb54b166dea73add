// The shapes that the safety and moderation routes send and take.

/** @import { ModerationQueue, ReportReason } from './safety.js' */
/** @import { OwnPhoto } from './types.js' */

/** @typedef {{ userId: string, displayName: string, createdAt: string }} BlockedMember */
/** @typedef {{ userId: string, displayName: string, connection: 'match' | 'gift', at: string }} ReportableMember */

/**
 * The member whom an item is about, as a moderator sees them. Null once they are erased.
 * @typedef {object} ReviewedMember
 * @property {string} displayName
 * @property {number} age
 * @property {string} bio
 * @property {OwnPhoto[]} photos
 * @property {string | null} videoUrl
 * @property {boolean} verified
 * @property {'active' | 'blocked' | 'deleted'} status
 */

/** @typedef {{ id: string, userId: string, createdAt: string, member: ReviewedMember | null }} QueueItem */
/** @typedef {QueueItem & { mediaUrl: string, posePrompt: string }} VerificationItem */
/** @typedef {QueueItem & { mediaUrl: string, durationSec: number }} VideoItem */

/**
 * @typedef {object} Evidence
 * @property {{ fromTarget: boolean, body: string, sentAt: string }[]} messages oldest first
 * @property {string | null} giftNote
 */

/**
 * @typedef {QueueItem & {
 *   reason: ReportReason,
 *   text: string | null,
 *   evidence: Evidence,
 *   earlierReports: { reason: ReportReason, outcome: 'open' | 'upheld' | 'dismissed', createdAt: string }[],
 * }} ReportItem
 */

/** @typedef {{ verifications: VerificationItem, videos: VideoItem, reports: ReportItem }} QueueItems */
/** @typedef {Record<ModerationQueue, number>} QueueCounts */

/**
 * What upholding a report takes off the profile.
 * @typedef {{ photoPaths?: string[], bio?: boolean, video?: boolean }} Removal
 */

export {};
