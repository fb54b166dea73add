/** @import { ErrorBody, Gift, ListedGift, Match, Message, Notice, OutgoingMessage, ReadMark } from './apiTypes.js' */

/**
 * What the server sends to each of a member's devices, by event name.
 * @typedef {{
 *   'message:new': Message,
 *   'message:read': { matchId: string, readerId: string, throughSeq: number, readAt: string },
 *   'gift:received': ListedGift,
 *   'gift:updated': Gift,
 *   'match:new': Match,
 *   'match:closed': { matchId: string },
 *   'match:restored': { matchId: string },
 *   'date:updated': { matchId: string },
 *   'notice:new': Notice,
 *   'notice:seen': { id: string, seenAt: string },
 *   'me:changed': {},
 *   'credits:changed': { balance: number },
 *   'review:decided': { kind: 'video' | 'verification', approved: boolean },
 * }} ServerEvents
 */

/** @typedef {{ id: string, sentAt: string, seq: number }} MessageReceipt */

/**
 * What the app sends, by event name. A refusal is acknowledged with `{error}`.
 * @typedef {{
 *   'message:send': (message: OutgoingMessage, ack: (answer: MessageReceipt | { error: ErrorBody }) => void) => void,
 *   'message:read': (mark: ReadMark, ack?: (answer: { error?: ErrorBody }) => void) => void,
 * }} ClientEvents
 */

/** Sent when events may have been lost although the socket stayed up. The app fetches afresh. */
export const EVENTS_MISSED = 'events:missed';

/** Follows a connection or `EVENTS_MISSED` when many apps refetch together. It has `{withinMs}`. */
export const REFETCH_SPREAD = 'refetch:spread';
