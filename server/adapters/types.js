// What the features need from outside services. An optional one is absent when not configured.

/** @import { Readable } from 'node:stream' */
/** @import { Store, StorePlatform } from './storeTypes.js' */

/** @typedef {{ to: string, subject: string, text: string, unsubscribeUrl?: string }} PlainMail */

/**
 * @typedef {object} Mail
 * @property {(email: string, code: string) => Promise<void>} sendSignInCode
 * @property {(email: string, code: string) => Promise<void>} sendEmailChangeCode
 * @property {(mail: PlainMail) => Promise<void>} send
 */

/** @typedef {{ start: number, end: number }} ByteRange both ends included */

/**
 * Files by key. A file appears whole or not at all.
 * @typedef {object} Storage
 * @property {string} [folder] where they are kept, if on this machine
 * @property {(key: string, contents: Buffer) => Promise<void>} put
 * @property {(key: string, filePath: string) => Promise<void>} putFile streams a file from disk
 * @property {(key: string) => Promise<number | null>} size null if there is no such file
 * @property {(key: string, range?: ByteRange) => Promise<Readable>} read
 * @property {(key: string) => Promise<void>} remove succeeds if there is no such file
 */

/** @typedef {{ idToken: string, nonce?: string }} Credential */

/**
 * `verify` refuses a token that is not this provider's, for this app and bound to the nonce.
 * @typedef {{ verify: (credential: Credential, now: Date) => Promise<{ sub: string, email: string | null }> }} IdentityProvider
 */

/** @typedef {IdentityProvider & { clientIds: { webClientId: string, iosClientId: string | null } }} GoogleSignIn */

/**
 * @typedef {IdentityProvider & {
 *   exchange: (authorizationCode: string) => Promise<{ sub: string, refreshToken: string }>,
 *   readNotification: (payload: string, now: Date) => Promise<{ type: string, sub: string }>,
 *   revoke: (refreshToken: string) => Promise<void>,
 * }} AppleSignIn
 */

/**
 * One with the same `topic` replaces it on the phone.
 * @typedef {{ token: string, topic: string, title: string, body: string, data: Record<string, string | undefined> }} PushMessage
 */
/** @typedef {{ status: 'sent' | 'dead_token' } | { status: 'failed', reason: string, waitSeconds: number }} PushOutcome */
/** @typedef {{ send: (message: PushMessage) => Promise<PushOutcome> }} Push */

/**
 * @typedef {object} VideoFacts
 * @property {'mp4' | 'webm'} container `mp4` includes MOV
 * @property {number} seconds
 * @property {string} codec the picture's, such as "avc1.64001f"
 * @property {number} width
 * @property {number} height
 * @property {number} bitsPerSecond
 * @property {number} frameRate
 * @property {number} skippableShare of its frames, which no other frame needs; 0 if unknown
 * @property {'hlg' | 'pq' | null} hdr
 * @property {boolean} isPlain stored upright, with no trimmed-off frames still inside
 */

/**
 * @typedef {object} Transcoder
 * @property {(source: string, facts: VideoFacts) => Promise<void>} [check] quickly refuses a local file that cannot be decoded
 * @property {(source: string, target: string, facts: VideoFacts, signal?: AbortSignal) => Promise<void>} prepare
 *   writes it as members are served it, without its tags
 */

/**
 * `score` takes a square of `side` pixels in RGB, and gives the chance that it is explicit.
 * @typedef {{ side: number, score: (pixels: Uint8Array) => Promise<number> }} Classifier
 */

/**
 * @typedef {object} Adapters
 * @property {Mail} mail
 * @property {Storage} storage
 * @property {Transcoder} transcoder
 * @property {Classifier} [classifier]
 * @property {AppleSignIn} [appleSignIn]
 * @property {GoogleSignIn} [googleSignIn]
 * @property {Push} [push]
 * @property {Partial<Record<StorePlatform, Store>>} [stores]
 */

export {};
