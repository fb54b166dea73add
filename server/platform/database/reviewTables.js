// The tables of videos, verification and moderation.

/** @import { Generated, GeneratedAlways } from 'kysely' */
/** @import { Evidence, OwnVideo, ReportReason } from '../../../src/common/rules/index.js' */

/** @typedef {{ id: Generated<string>, seq: GeneratedAlways<number>, createdAt: Date }} Queued */

/**
 * @typedef {object} VideoColumns
 * @property {string} userId
 * @property {string} storagePath
 * @property {number} durationSec
 * @property {Generated<OwnVideo['status']>} status
 * @property {string | null} rejectReason
 */

/**
 * @typedef {object} VerificationColumns
 * @property {string} userId
 * @property {string} posePrompt
 * @property {string} selfieVideoPath
 * @property {Generated<'pending' | 'approved' | 'rejected'>} status
 * @property {string | null} reason
 * @property {string | null} reviewedBy
 */

/**
 * @typedef {object} ReportColumns
 * @property {string} reporterId
 * @property {string} targetId
 * @property {ReportReason} reason
 * @property {GeneratedAlways<number>} place
 * @property {string | null} text
 * @property {Evidence | null} evidence
 * @property {Generated<'open' | 'resolved'>} status
 * @property {boolean | null} upheld
 * @property {Date | null} resolvedAt
 */

/**
 * @typedef {object} DecisionsTable
 * @property {GeneratedAlways<number>} seq
 * @property {string | null} moderatorId
 * @property {string | null} userId
 * @property {string} action
 * @property {string | null} itemId
 * @property {string | null} reason
 * @property {Date} createdAt
 */

/**
 * @typedef {object} ReviewTables
 * @property {Queued & VideoColumns} profileVideos
 * @property {{ userId: string, prompt: string, expiresAt: Date }} poses
 * @property {Queued & VerificationColumns} verificationRequests
 * @property {Queued & ReportColumns} reports
 * @property {DecisionsTable} decisions
 */

export {};
