import { decrypt, encrypt } from '../../platform/encryption.js';
import { invalid } from '../../platform/errors.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Position } from '../places/grid.js' */
/** @import { Rank } from './ranking.js' */

// A cursor is the rank of a page's last card, so swiping through earlier pages cannot shift it, and
// the position that the scores were measured from. It is encrypted because a rank holds that
// member's activity time, which is private.

export const CURSOR_PATTERN = '[\\w-]{100,200}';

/**
 * @param {Scope} scope
 * @param {Rank} last
 * @param {Position} from
 */
export function writeCursor({ keys }, { userId, score, lastActiveAt }, { lat, lng }) {
  return encrypt(keys.cursors, [userId, score, lastActiveAt, lat, lng]);
}

/**
 * @param {Scope} scope
 * @param {string} cursor
 * @returns {{ after: Rank, from: Position }}
 */
export function readCursor({ keys }, cursor) {
  const [userId, score, lastActiveAt, lat, lng] = decrypt(keys.cursors, cursor) ?? [];
  if (lng === undefined) {
    throw invalid({ cursor: 'That cursor is not from this list. Start again without one.' });
  }
  return { after: { userId, score, lastActiveAt }, from: { lat, lng } };
}
