// The shapes that the API sends and takes. Ids are strings and times are ISO 8601. A media URL
// starts with "/api/" and is relative to the server's address.

/** @import { CauseId } from './causes.js' */
/** @import { GIFT_STATUSES, GiftTypeId } from './gifts.js' */
/** @import { Gender } from './profile.js' */

/**
 * @template Item
 * @typedef {{ items: Item[], nextCursor: string | null }} Page
 */

/**
 * @typedef {object} PublicConfig
 * @property {boolean} demo
 * @property {{ apple: boolean, google: { webClientId: string, iosClientId: string | null } | null }} providers
 * @property {Record<'terms' | 'privacy' | 'communityRules' | 'childSafety' | 'support', string>} links
 */

/** @typedef {{ id: string, role: 'member' | 'moderator' }} User */
/** @typedef {{ accessToken: string, refreshToken?: string, user: User }} Tokens */

/** @typedef {{ url: string, thumbnailUrl: string }} Photo */
/** @typedef {Photo & { path: string }} OwnPhoto */
/** @typedef {{ ageMin: number, ageMax: number, maxDistanceKm: number, verifiedOnly: boolean }} Filters */

/**
 * @typedef {object} ProfileDetails
 * @property {string} displayName
 * @property {string} birthDate `YYYY-MM-DD`
 * @property {Gender} gender
 * @property {Gender[]} seekingGenders
 * @property {string} bio
 * @property {string[]} photoPaths
 * @property {CauseId[]} causeIds
 */

/**
 * A place is given as `lat` and `lng`, as the `cityId` of a search result, or as a `city` name.
 * @typedef {Partial<ProfileDetails & Filters & {
 *   lat: number, lng: number, city: string, cityId: string, paused: boolean
 * }>} ProfileChanges
 */

/**
 * @typedef {ProfileDetails & Filters & {
 *   userId: string, photos: OwnPhoto[], lat: number, lng: number, city: string, paused: boolean
 * }} OwnProfile
 */

/**
 * `moveRefused` says that the member moved too often today, so the old position stays.
 * @typedef {OwnProfile & { moveRefused: boolean }} SavedProfile
 */

/**
 * @typedef {object} OwnVideo
 * @property {string} id
 * @property {string} storagePath
 * @property {'in_review' | 'approved' | 'rejected'} status
 * @property {number} durationSec
 * @property {string | null} rejectReason
 * @property {string | null} url null once rejected
 */

/** @typedef {'none' | 'pending' | 'verified' | 'rejected'} VerificationStatus */

/**
 * @typedef {object} Me
 * @property {User & { email: string | null }} user
 * @property {OwnProfile | null} profile
 * @property {number} balance
 * @property {OwnVideo | null} video
 * @property {{ status: VerificationStatus, reason: string | null }} verification
 * @property {string[]} comparedPhotoPaths a verification holds while one of these is on the profile
 */

/** @typedef {{ giftsWaiting: number, unreadChats: number }} Badges */
/** @typedef {Record<'gifts' | 'matches' | 'messages' | 'reviews', boolean>} NotificationSettings */

/**
 * All that one member ever sees of another.
 * @typedef {object} Card
 * @property {string} userId
 * @property {string} displayName
 * @property {number} age
 * @property {Gender} gender
 * @property {string} bio
 * @property {string} city
 * @property {number} distanceKm
 * @property {boolean} verified
 * @property {CauseId[]} causeIds
 * @property {Photo[]} photos empty only after a moderator removed the last one
 * @property {string | null} videoUrl
 * @property {boolean} giftPending the viewer's gift is waiting for this person
 */

/** @typedef {Card & { usuallyReplies: boolean, matchId: string | null, giftFromThemId: string | null }} FullCard */

/** @typedef {{ id: string, name: string, region: string | null, country: string }} City */

/** @typedef {{ id: string, name: string, cause: CauseId, logoUrl: string }} CharitySummary */
/** @typedef {CharitySummary & { description: string, active: boolean, tally: number }} Charity */
/** @typedef {{ charity: CharitySummary, credits: number, giftCount: number }} CharityShare */

/**
 * @typedef {object} Gift
 * @property {string} id
 * @property {string} senderId
 * @property {string} recipientId
 * @property {GiftTypeId} giftTypeId
 * @property {string} charityId
 * @property {CharitySummary} charity
 * @property {string | null} note
 * @property {number} creditsSpent
 * @property {(typeof GIFT_STATUSES)[number]} status
 * @property {string} createdAt
 * @property {string} expiresAt
 * @property {string | null} respondedAt
 */

/**
 * `profile` is the other person, and null once they are gone for any reason.
 * @typedef {Gift & { profile: Card | null, matchId: string | null }} ListedGift
 */

/**
 * @typedef {object} Message
 * @property {string} id
 * @property {string} matchId
 * @property {number} seq its place in the chat: 1, 2, 3 and so on, without gaps
 * @property {string} senderId
 * @property {string} clientId
 * @property {string} body
 * @property {string} sentAt
 * @property {string | null} readAt
 */

/**
 * @typedef {object} Match
 * @property {string} id
 * @property {'mutual_like' | 'gift'} origin
 * @property {Card} profile
 * @property {Gift | null} gift
 * @property {Message | null} lastMessage
 * @property {number} unreadCount
 * @property {string} createdAt
 */

/**
 * @typedef {object} LedgerEntry
 * @property {string} id
 * @property {number} delta
 * @property {'purchase' | 'gift' | 'refund'} reason
 * @property {'pack' | 'grant' | 'gift' | 'gift_refund' | 'store_refund' | 'refund_reversal'} kind
 * @property {GiftTypeId | null} giftTypeId
 * @property {string} createdAt
 */

export {};
