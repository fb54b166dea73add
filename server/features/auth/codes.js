import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  checkEmail,
  cleanCode,
  cleanEmail,
} from '../../../src/common/rules/index.js';
import { UnconfirmedMail } from '../../adapters/mail.js';
import { DAY, MINUTE, before } from '../../platform/clock.js';
import { takeLock } from '../../platform/database/locks.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { keyedHash } from '../../platform/keys.js';
import { mailboxOf } from './mailbox.js';

/** @import { Context, Tx } from '../../platform/context.js' */
/** @import { Keys } from '../../platform/keys.js' */

const TRIES_PER_CODE = 5;
const CODES_PER_WINDOW = 5;
const WINDOW_MINUTES = 15;
/** Past this many wrong guesses in a day, a mailbox gets codes too long to guess. */
const GUESSES_BEFORE_LONG_CODES = 20;
export const LONG_CODE_DIGITS = 12;

/** @param {number} digits */
export const randomCode = (digits) => String(randomInt(10 ** digits)).padStart(digits, '0');

/**
 * A code is for signing in at `email`, or with `userId` for moving that account to it.
 * @typedef {{ email: string, userId?: string }} Purpose
 */

/** @param {string} typed */
export function readEmail(typed) {
  assertValid({ email: checkEmail(typed) });
  return cleanEmail(typed);
}

/**
 * Mails a code. It does the same whether or not the address has an account.
 * @param {Context} context
 * @param {Purpose} purpose
 * @param {string} network the caller's
 */
export async function sendCode({ transact, adapters, db, limits, log }, purpose, network) {
  const { id, code, refundOnOutage } = await transact(async (tx) => {
    const created = await createCode(tx, purpose);
    return { ...created, refundOnOutage: await limits.addressCodes(network) };
  });
  const { mail } = adapters;
  try {
    await (purpose.userId ? mail.sendEmailChangeCode : mail.sendSignInCode)(purpose.email, code);
  } catch (cause) {
    if (cause instanceof UnconfirmedMail) {
      return log.warn({ err: cause }, 'The mail server took a code without confirming it');
    }
    // A code that never left must not count toward the limit.
    await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    const message = 'We could not send the e-mail. Check the address and try again.';
    await refundOnOutage(new Refusal('unavailable', { message }, { cause }));
  }
}

/**
 * @param {Tx} tx
 * @param {Purpose} purpose
 */
async function createCode(tx, purpose) {
  const { db, keys, realNow } = tx;
  const mailboxHash = await lockMailbox(tx, purpose.email);
  const windowStart = before(realNow, WINDOW_MINUTES * MINUTE);
  const recent = await db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where('mailboxHash', '=', mailboxHash)
    .where('createdAt', '>', windowStart)
    .orderBy('createdAt')
    .execute();
  if (recent.length >= CODES_PER_WINDOW) {
    throw new Refusal('rate_limited', {
      message: `The limit is ${CODES_PER_WINDOW} codes in ${WINDOW_MINUTES} minutes. Use one that we sent, or try again later.`,
      retryAfterSeconds: Math.ceil((+recent[0].createdAt - +windowStart) / 1000),
    });
  }

  const { guesses } = await db
    .selectFrom('wrongGuesses')
    .select((eb) => eb.fn.countAll().as('guesses'))
    .where('mailboxHash', '=', mailboxHash)
    .where('createdAt', '>', before(realNow, DAY))
    .executeTakeFirstOrThrow();
  const isLong = Number(guesses) >= GUESSES_BEFORE_LONG_CODES;
  const code = randomCode(isLong ? LONG_CODE_DIGITS : CODE_DIGITS);
  const { id } = await db
    .insertInto('signInCodes')
    .values({
      mailboxHash,
      codeHash: hashCode(keys, purpose, code),
      triesLeft: isLong ? null : TRIES_PER_CODE,
      createdAt: realNow,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, code };
}

/**
 * Uses up a right code, or counts a wrong one against every live code of the mailbox.
 * @param {Tx} tx
 * @param {Purpose} purpose
 * @param {string} code as typed
 * @returns {Promise<boolean>} whether the code was right
 */
export async function redeemCode(tx, purpose, code) {
  const { db, keys, realNow } = tx;
  const mailboxHash = await lockMailbox(tx, purpose.email);
  const liveCodes = db
    .updateTable('signInCodes')
    .where('mailboxHash', '=', mailboxHash)
    .where('used', '=', false)
    .where('createdAt', '>', before(realNow, CODE_MINUTES * MINUTE))
    .where((eb) => eb('triesLeft', 'is', null).or('triesLeft', '>', 0))
    .returning('id');

  const redeemed = await liveCodes
    .where('codeHash', '=', hashCode(keys, purpose, cleanCode(code)))
    .set({ used: true })
    .executeTakeFirst();
  if (redeemed) return true;

  const guessedAt = await liveCodes.set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) })).execute();
  if (guessedAt.length) {
    await db.insertInto('wrongGuesses').values({ mailboxHash, createdAt: realNow }).execute();
  }
  return false;
}

/**
 * Requests for one mailbox run one at a time, so that parallel ones cannot slip past a limit.
 * @param {Tx} tx
 * @param {string} email
 */
async function lockMailbox({ db, keys }, email) {
  const mailboxHash = keyedHash(keys.signInCodes, mailboxOf(email));
  await takeLock(db, mailboxHash);
  return mailboxHash;
}

/**
 * A code serves only its purpose, and no alias of the address that it was sent to.
 * @param {Keys} keys
 * @param {Purpose} purpose
 * @param {string} code
 */
const hashCode = (keys, { email, userId = '' }, code) =>
  keyedHash(keys.signInCodes, `${email} ${userId} ${code}`);
