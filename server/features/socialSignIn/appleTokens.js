import { EncryptJWT, jwtDecrypt } from 'jose';
import { DAY, MINUTE, after } from '../../platform/clock.js';

/** @import { AppleSignIn } from '../../adapters/types.js' */
/** @import { Context } from '../../platform/context.js' */

/** With waits that double from a minute to a day, this is about two weeks. */
const MAX_FAILURES = 25;
const BATCH = 100;

/**
 * Trades a sign-in's code for the token that can later revoke it. The member is signed in either
 * way, so a failure is only logged; their next sign-in brings another code.
 * @param {Context} context
 * @param {AppleSignIn} apple
 * @param {{ userId: string, sub: string, code: string }} signIn
 */
export async function keepAppleToken({ db, keys, log }, apple, { userId, sub, code }) {
  try {
    const granted = await apple.exchange(code);
    if (granted.sub !== sub) throw new Error('The code belongs to another Apple account');
    const sealedToken = await new EncryptJWT({ token: granted.refreshToken })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(keys.appleTokens);
    await db
      .insertInto('appleTokens')
      .values({ userId, sealedToken })
      .onConflict((earlier) => earlier.column('userId').doUpdateSet({ sealedToken }))
      .execute();
  } catch (err) {
    log.warn({ err }, "Apple's refresh token could not be kept");
  }
}

/** @type {import('../../platform/jobs.js').Job} */
export const revokeAppleTokens = {
  name: 'revoke Apple tokens',
  everySeconds: 60,
  async run(context) {
    const { db, clock } = context;
    const due = await db
      .selectFrom('appleTokens')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'sealedToken', 'failures'])
      .where('status', '=', 'deleted')
      .where('erasedAt', 'is', null)
      .where((eb) => eb('retryAt', 'is', null).or('retryAt', '<=', clock.realNow()))
      .limit(BATCH)
      .execute();
    await Promise.all(due.map((row) => revoke(context, row)));
  },
};

/**
 * @param {Context} context
 * @param {{ userId: string, sealedToken: string, failures: number }} row
 */
async function revoke({ adapters, clock, db, keys, log }, { userId, sealedToken, failures }) {
  try {
    if (!adapters.appleSignIn) throw new Error('Sign in with Apple is no longer configured');
    const { payload } = await jwtDecrypt(sealedToken, keys.appleTokens);
    await adapters.appleSignIn.revoke(String(payload.token));
  } catch (err) {
    if (failures + 1 < MAX_FAILURES) {
      log.warn({ err }, 'An Apple token could not be revoked yet');
      const retryAt = after(clock.realNow(), Math.min(MINUTE * 2 ** failures, DAY));
      await db
        .updateTable('appleTokens')
        .set({ failures: failures + 1, retryAt })
        .where('userId', '=', userId)
        .execute();
      return;
    }
    log.error({ err }, 'An Apple token was dropped without being revoked');
  }
  await db.deleteFrom('appleTokens').where('userId', '=', userId).execute();
}
