import { SignJWT, jwtVerify } from 'jose';
import { MINUTE, after, before } from '../../platform/clock.js';
import { PREPARED } from '../../platform/database/prepared.js';
import { Refusal } from '../../platform/errors.js';
import { assertNotSuspended } from '../appeals/refusal.js';
import { assertActive } from './accounts.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { Member } from '../../platform/http/access.js' */

const LIFETIME = 15 * MINUTE;
const ACTIVITY_PRECISION = 5 * MINUTE;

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
 * The member behind a token. The database is asked every time, so that a sign-out, block or
 * deletion takes effect at once on every server.
 * @param {Scope} scope
 * @param {unknown} token
 * @returns {Promise<Member>}
 */
export async function authenticate({ db, keys, now, realNow }, token) {
  if (typeof token !== 'string') throw new Refusal('unauthorized');
  const { payload } = await jwtVerify(token, keys.accessTokens, {
    algorithms: ['HS256'],
    currentDate: realNow,
  }).catch(() => Promise.reject(new Refusal('unauthorized')));
  const { sub: id, sid, exp } = /** @type {{ sub: string, sid: string, exp: number }} */ (payload);

  const user = await db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['role', 'status', 'suspendedUntil', 'lastActiveAt', 'expiresAt'])
    .where('users.id', '=', id)
    .where('sessions.id', '=', sid)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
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
