// The tables as Kysely sees them: the migrations' columns in camel case.

/** @import { Generated, GeneratedAlways } from 'kysely' */
/** @import { CauseId, Gender, Gift, GiftTypeId, LedgerEntry, Match, User, VerificationStatus } from '../../../src/common/rules/index.js' */
/** @import { ReviewTables } from './reviewTables.js' */

/**
 * @typedef {object} UsersTable
 * @property {Generated<string>} id
 * @property {string | null} authSubject
 * @property {string | null} subjectHash
 * @property {string | null} email
 * @property {Generated<User['role']>} role
 * @property {Generated<'active' | 'blocked' | 'deleted'>} status
 * @property {GeneratedAlways<number>} balance
 * @property {Date} createdAt
 * @property {Date} termsAcceptedAt
 * @property {Date} lastActiveAt
 * @property {Date | null} deletedAt
 * @property {Date | null} erasedAt
 */

/**
 * @typedef {object} ProfilesTable
 * @property {string} userId
 * @property {string} displayName
 * @property {string} birthDate
 * @property {Gender} gender
 * @property {Gender[]} seekingGenders
 * @property {string} bio
 * @property {string[]} photoPaths
 * @property {CauseId[]} causeIds
 * @property {number} causeMask
 * @property {number} lat
 * @property {number} lng
 * @property {string} city
 * @property {number} maxDistanceKm
 * @property {number} ageMin
 * @property {number} ageMax
 * @property {boolean} verifiedOnly
 * @property {Generated<boolean>} paused
 * @property {Generated<VerificationStatus>} verification
 * @property {string | null} approvedVideoPath
 * @property {Generated<string[]>} comparedPhotoPaths
 * @property {number} anchorLat
 * @property {number} anchorLng
 * @property {Generated<Date[]>} movedAt
 */

/**
 * @typedef {object} MediaTable
 * @property {string} path
 * @property {string | null} ownerId
 * @property {'photo' | 'logo' | 'video' | 'selfie'} kind
 * @property {'uploaded' | 'in_use' | 'unused' | 'removed'} state
 * @property {Date} stateSince
 */

/**
 * @typedef {object} CharitiesTable
 * @property {Generated<string>} id
 * @property {GeneratedAlways<number>} seq
 * @property {string} name
 * @property {CauseId} cause
 * @property {string} description
 * @property {string} logoPath
 * @property {Generated<boolean>} active
 */

/**
 * @typedef {object} GiftsTable
 * @property {Generated<string>} id
 * @property {GeneratedAlways<number>} seq
 * @property {string} senderId
 * @property {string} recipientId
 * @property {string | null} clientId
 * @property {GiftTypeId} giftTypeId
 * @property {string} charityId
 * @property {string | null} note
 * @property {number} creditsSpent
 * @property {Generated<Gift['status']>} status
 * @property {Date} createdAt
 * @property {Date} expiresAt
 * @property {Date | null} respondedAt
 */

/**
 * @typedef {object} CreditLedgerTable
 * @property {GeneratedAlways<number>} id
 * @property {string} userId
 * @property {number} delta
 * @property {LedgerEntry['kind']} kind
 * @property {GeneratedAlways<LedgerEntry['reason']>} reason
 * @property {string | null} giftId
 * @property {string | null} storeTransactionId
 * @property {Date} createdAt
 */

/**
 * @typedef {object} StorePurchasesTable
 * @property {string} id
 * @property {Generated<number>} refundedShare
 * @property {Date | null} refundAsOf
 * @property {string | null} userId
 * @property {number | null} credits
 * @property {boolean | null} sandbox
 * @property {Date | null} grantedAt
 */

/**
 * @typedef {object} MatchColumns
 * @property {Generated<string>} id
 * @property {Match['origin']} origin
 * @property {string | null} giftId
 * @property {Generated<'active' | 'unmatched'>} status
 * @property {Date} createdAt
 * @property {Date | null} closedAt
 * @property {Date} activeAt
 * @property {Generated<number>} lastSeq
 */

/**
 * @typedef {object} MessagesTable
 * @property {string} matchId
 * @property {number} seq
 * @property {Generated<string>} id
 * @property {string} senderId
 * @property {string} clientId
 * @property {string} body
 * @property {Date} sentAt
 * @property {Date | null} readAt
 */

/**
 * @typedef {object} Tables
 * @property {UsersTable} users
 * @property {{ subjectHash: string }} barredSubjects
 * @property {{ id: Generated<string>, userId: string, presentedHash: string | null, expiresAt: Date }} sessions
 * @property {{ hash: string, sessionId: string, parentHash: string | null, expiresAt: Date }} refreshTokens
 * @property {{ id: GeneratedAlways<number>, emailHash: string, codeHash: string, triesLeft: number | null, used: Generated<boolean>, createdAt: Date }} signInCodes
 * @property {{ emailHash: string, createdAt: Date }} wrongGuesses
 * @property {{ nonce: string, expiresAt: Date }} signInNonces
 * @property {{ userId: string, sealedToken: string, failures: Generated<number>, retryAt: Date | null }} appleTokens
 * @property {{ sessionId: string, token: string, platform: 'ios' | 'android' }} devices
 * @property {{ userId: string } & Record<'gifts' | 'matches' | 'messages' | 'reviews', Generated<boolean>>} notificationSettings
 * @property {{ id: Generated<string>, sessionId: string, topic: string, data: import('../../adapters/types.js').PushData, attempts: Generated<number>, dueAt: Date }} pushQueue
 * @property {{ name: string, dueAt: Date }} jobRuns
 * @property {MediaTable} media
 * @property {ProfilesTable} profiles
 * @property {{ swiperId: string, targetId: string, action: 'like' | 'pass', createdAt: Date }} swipes
 * @property {{ blockerId: string, blockedId: string, seq: GeneratedAlways<number>, createdAt: Date }} blocks
 * @property {{ viewerId: string, memberNumber: number, reason: string, since: Date }} discoveryHidden
 * @property {CharitiesTable} charities
 * @property {{ id: GeneratedAlways<number>, charityId: string, credits: number }} tallyParts
 * @property {GiftsTable} gifts
 * @property {CreditLedgerTable} creditLedger
 * @property {StorePurchasesTable} storePurchases
 * @property {{ id: GeneratedAlways<number>, purchaseId: string, claimed: number, taken: number, createdAt: Date }} storeRefunds
 * @property {{ platform: string, readUntil: Date }} storeCatchUps
 * @property {MatchColumns & Record<'userAId' | 'userBId', string> & Record<'readSeqA' | 'readSeqB' | 'unreadA' | 'unreadB', Generated<number>>} matches
 * @property {MatchColumns & { userId: string, otherId: string, unreadCount: number }} matchSides
 * @property {MessagesTable} messages
 * @property {{ id: number, name: string, regionCode: string, countryCode: string, lat: number, lng: number, population: number }} cities
 * @property {{ name: string, cityId: number, population: number, isMain: boolean }} cityNames
 */

/** @typedef {import('kysely').Kysely<Tables & ReviewTables>} Database */

export {};
