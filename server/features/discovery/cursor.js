import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { invalid } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Rank } from './ranking.js' */

// A cursor is the rank of a page's last card, so swiping through earlier pages cannot shift it.
// It is encrypted because a rank holds that member's activity time, which is private.

export const CURSOR_PATTERN = '[\\w-]{100,200}';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * @param {Scope} scope
 * @param {Rank} rank
 */
export function sealCursor({ keys }, { userId, score, lastActiveAt }) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keys.cursors, nonce);
  const sealed = [cipher.update(JSON.stringify([userId, score, lastActiveAt])), cipher.final()];
  return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64url');
}

/**
 * @param {Scope} scope
 * @param {string} cursor
 * @returns {Rank}
 */
export function openCursor({ keys }, cursor) {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, keys.cursors, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const opened = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    const [userId, score, lastActiveAt] = JSON.parse(Buffer.concat(opened).toString());
    return { userId, score, lastActiveAt };
  } catch {
    throw invalid({ cursor: 'That cursor is not from this list. Start again without one.' });
  }
}
