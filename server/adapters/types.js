// What the features need from outside services. An optional one is absent when not configured.

/** @import { Readable } from 'node:stream' */

/** @typedef {{ sendSignInCode: (email: string, code: string) => Promise<void> }} Mail */

/** @typedef {{ start: number, end: number }} ByteRange both ends included */

/**
 * Files by key. A file appears whole or not at all.
 * @typedef {object} Storage
 * @property {(key: string, contents: Buffer) => Promise<void>} put
 * @property {(key: string, filePath: string) => Promise<void>} putFile streams a file from disk
 * @property {(key: string) => Promise<number | null>} size null if there is no such file
 * @property {(key: string, range?: ByteRange) => Promise<Readable>} read
 * @property {(key: string) => Promise<void>} remove succeeds if there is no such file
 */

/**
 * @typedef {object} Adapters
 * @property {Mail} mail
 * @property {Storage} storage
 */

export {};
