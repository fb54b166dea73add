import { createHash, randomBytes } from 'node:crypto';
import { DAY, after } from '../../platform/clock.js';
import { keyedHash } from '../../platform/keys.js';
import { assertNotSuspended } from '../appeals/refusal.js';
import { signAccessToken } from './accessTokens.js';
import { assertActive, findOrCreateAccount } from './accounts.js';

/** @import { Tokens, User } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */
/** @import { Identity } from './accounts.js' */

export const REFRESH_LIFETIME = 90 * DAY;

const hashOf = (/** @type {string} */ token) => createHash('sha256').update(token).digest('hex');
const randomSecret = () => randomBytes(32).toString('base64url');

/**
 * A refresh token is `<family>.<secret>`. The successors of one token are one family and share a
 * row, so replaying it adds none. They differ in their secret, so a second holder is noticed.
 * @param {string} refreshToken
 */
const familyOf = (refreshToken) => refreshToken.split('.')[0];

/**
 * Starts a session for an identity that the caller has proven.
 * @param {Tx} tx
 * @param {Identity} identity
 */
export async function signIn(tx, identity) {
  const user = await findOrCreateAccount(tx, identity);
  const session = await tx.db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt: after(tx.realNow, REFRESH_LIFETIME) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(tx, user, session.id, null);
}

/**
 * Trades a refresh token for new tokens. It can be traded again until a successor has been used,
 * in case the reply was lost. Seeing it or another of its successors after that means that it was
 * copied, and ends the session.
 * @param {Tx} tx
 * @param {string} refreshToken
 * @param {(sessionId: string) => Promise<unknown>} countUse refuses past the session's limit
 * @returns {Promise<Required<Tokens> | null>} null if refused, so that ending the session commits
 */
export async function refresh(tx, refreshToken, countUse) {
  const found = await findSession(tx, refreshToken);
  if (!found) return null;
  const { userId, sessionId, role, parentHash, presentedHash } = found;
  const hash = hashOf(refreshToken);
  assertActive(found.status);
  assertNotSuspended(tx, found);
  if (found.expiresAt <= tx.realNow) return null;
  if (presentedHash !== hash && presentedHash !== parentHash) {
    await endSession(tx, found);
    return null;
  }
  await countUse(sessionId);
  await tx.db
    .updateTable('sessions')
    .set({ presentedHash: hash, expiresAt: after(tx.realNow, REFRESH_LIFETIME) })
    .where('id', '=', sessionId)
    .execute();
  return issueTokens(tx, { id: userId, role }, sessionId, refreshToken);
}

/**
 * @param {Tx} tx
 * @param {string} refreshToken
 */
export async function signOut(tx, refreshToken) {
  const found = await findSession(tx, refreshToken);
  if (found) await endSession(tx, found);
}

/**
 * Ends a member's tokens and sockets everywhere. The sessions are expired rather than deleted, so
 * that a blocked member's app is told why it was signed out.
 * @param {Tx} tx
 * @param {string} userId
 */
export async function endAllSessions({ db, realNow, announce }, userId) {
  await db
    .updateTable('sessions')
    .set({ expiresAt: realNow })
    .where('userId', '=', userId)
    .execute();
  announce('signedOut', { userId });
}

/**
 * @param {Tx} tx
 * @param {{ userId: string, sessionId: string }} session
 */
async function endSession({ db, announce }, { userId, sessionId }) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  announce('signedOut', { userId, sessionId });
}

/**
 * @param {Tx} tx
 * @param {string} refreshToken
 */
function findSession({ db, realNow }, refreshToken) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'sessionId', 'role', 'status', 'parentHash', 'presentedHash'])
    .select(['sessions.expiresAt', 'suspendedUntil'])
    .where('hash', '=', hashOf(familyOf(refreshToken)))
    .where('refreshTokens.expiresAt', '>', realNow)
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

/**
 * @param {Tx} tx
 * @param {User} user
 * @param {string} sessionId
 * @param {string | null} parent the refresh token that is being traded
 * @returns {Promise<Required<Tokens>>}
 */
async function issueTokens(tx, user, sessionId, parent) {
  const family = parent ? keyedHash(tx.keys.refreshTokens, parent) : randomSecret();
  const expiresAt = after(tx.realNow, REFRESH_LIFETIME);
  await tx.db
    .insertInto('refreshTokens')
    .values({
      hash: hashOf(family),
      sessionId,
      parentHash: parent && hashOf(parent),
      expiresAt,
    })
    .onConflict((issued) => issued.column('hash').doUpdateSet({ expiresAt }))
    .execute();
  const accessToken = await signAccessToken(tx, { userId: user.id, sessionId });
  return { accessToken, refreshToken: `${family}.${randomSecret()}`, user };
}
