import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

/** @import { KeyObject } from 'node:crypto' */

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * @param {KeyObject} key
 * @param {unknown} value anything that JSON can hold
 * @returns {string} safe in a URL
 */
export function encrypt(key, value) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce);
  const encrypted = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([nonce, ...encrypted, cipher.getAuthTag()]).toString('base64url');
}

/**
 * @param {KeyObject} key
 * @param {string} text
 * @returns {any} undefined unless `encrypt` made the text with this key
 */
export function decrypt(key, text) {
  const bytes = Buffer.from(text, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(plain).toString());
  } catch {
    return undefined;
  }
}
