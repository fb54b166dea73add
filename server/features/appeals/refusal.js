import { SignJWT, jwtVerify } from 'jose';
import { DAY, after } from '../../platform/clock.js';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { findBar } from '../auth/bars.js';

/** @import { Scope } from '../../platform/context.js' */
/** @import { IdentityHashes } from '../auth/bars.js' */

const TOKEN_LIFETIME = DAY;
const SUSPENDED = 'This account is suspended.';

/**
 * Refuses a blocked or suspended identity that has just been proven, with the reason and the means
 * to appeal.
 * @param {Scope} scope
 * @param {IdentityHashes} hashes
 */
export async function assertMaySignIn(scope, hashes) {
  const bar = await findBar(scope, hashes);
  const known = [hashes.subjectHash, hashes.mailboxHash, ...Object.values(bar ?? {})];
  const sanction = await scope.db
    .selectFrom('sanctions')
    .leftJoin('appeals', 'sanctionId', 'sanctions.id')
    .select(['sanctions.id', 'reason', 'endsAt', 'status', 'answer'])
    .where('mailboxHash', '=', anyOf(known))
    .where((eb) => (bar ? eb('kind', '=', 'block') : eb('endsAt', '>', scope.now)))
    .orderBy('sanctions.createdAt', 'desc')
    .executeTakeFirst();
  if (!sanction) {
    // A bar from 1.0.0 whose account was erased has nobody left to hear an appeal about.
    if (bar) throw new Refusal('blocked');
    return;
  }
  const { id, reason, endsAt, status, answer } = sanction;
  throw new Refusal('blocked', {
    reason,
    ...(endsAt && { message: SUSPENDED, until: endsAt.toISOString() }),
    ...(status ? { appeal: { status, answer } } : { appealToken: await signToken(scope, id) }),
  });
}

/**
 * For a sign-in that a suspension ended, so that its app can say why.
 * @param {Pick<Scope, 'now'>} scope
 * @param {{ suspendedUntil: Date | null }} user
 */
export function assertNotSuspended({ now }, { suspendedUntil }) {
  if (!suspendedUntil || suspendedUntil <= now) return;
  throw new Refusal('blocked', { message: SUSPENDED, until: suspendedUntil.toISOString() });
}

/**
 * @param {Scope} scope
 * @param {string} sanctionId
 */
function signToken({ keys, realNow }, sanctionId) {
  return new SignJWT({ sub: sanctionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(after(realNow, TOKEN_LIFETIME))
    .sign(keys.appeals);
}

/**
 * @param {Scope} scope
 * @param {string} token
 * @returns {Promise<string>} the id of the sanction that it may appeal
 */
export async function readAppealToken({ keys, realNow }, token) {
  const { payload } = await jwtVerify(token, keys.appeals, {
    algorithms: ['HS256'],
    currentDate: realNow,
  }).catch(() => {
    throw new Refusal('invalid_token', { message: 'Sign in again to appeal.' });
  });
  return String(payload.sub);
}
