import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { MINUTE, after, before } from '../../platform/clock.js';
import { PREPARED, builtOnce } from '../../platform/database/prepared.js';
import { Refusal } from '../../platform/errors.js';
import { assertNotSuspended } from '../appeals/refusal.js';
import { assertActive } from './accounts.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Member } from '../../platform/http/access.js' */

const LIFETIME = 15 * MINUTE;
const ACTIVITY_PRECISION = 5 * MINUTE;
const TOKENS_REMEMBERED = 20_000;

/** @typedef {{ sub: string, sid: string, exp: number }} Claims */

/** @type {WeakMap<Scope['keys'], LRUCache<string, Claims>>} */
const verifiedTokens = new WeakMap();

/**
 * @param {Scope} scope
 * @param {{ userId: string, sessionId: string }} holder
 */
export function signAccessToken({ keys, realNow }, { userId, sessionId }) {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(after(realNow, LIFETIME))
    .sign(keys.accessTokens);
}

/**
 * A signature is checked only once, since checking it costs a seventh of a small request.
 * @param {Pick<Scope, 'keys' | 'realNow'>} scope
 * @param {string} token
 */
async function readClaims({ keys, realNow }, token) {
  const verified = verifiedTokens.get(keys) ?? new LRUCache({ max: TOKENS_REMEMBERED });
  verifiedTokens.set(keys, verified);
  const known = verified.get(token);
  if (known && known.exp * 1000 > +realNow) return known;

  const { payload } = await jwtVerify(token, keys.accessTokens, {
    algorithms: ['HS256'],
    currentDate: realNow,
  }).catch(() => Promise.reject(new Refusal('unauthorized')));
  const claims = /** @type {Claims} */ (payload);
  verified.set(token, claims);
  return claims;
}

const findHolder = builtOnce((db) =>
  db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['role', 'status', 'suspendedUntil', 'lastActiveAt', 'expiresAt'])
    .where('users.id', '=', 'the member')
    .where('sessions.id', '=', 'the session')
    .modifyEnd(PREPARED),
);

/**
 * The member behind a token. The database is asked every time, so that a sign-out, block or
 * deletion takes effect at once on every server.
 * @param {Scope} scope
 * @param {unknown} token
 * @returns {Promise<Member>}
 */
export async function authenticate({ db, keys, now, realNow }, token) {
  if (typeof token !== 'string') throw new Refusal('unauthorized');
  const { sub: id, sid, exp } = await readClaims({ keys, realNow }, token);

  const [user] = await findHolder(db, id, sid);
  if (!user) throw new Refusal('unauthorized');
  assertActive(user.status);
  assertNotSuspended({ now }, user);
  if (user.expiresAt <= realNow) throw new Refusal('unauthorized');

  if (user.lastActiveAt <= before(now, ACTIVITY_PRECISION)) {
    await db
      .updateTable('users')
      .set({ lastActiveAt: now, absence: 'none' })
      .where('id', '=', id)
      .execute();
  }
  return { id, role: user.role, sessionId: sid, expiresAt: new Date(exp * 1000) };
}
