import { randomBytes } from 'node:crypto';
import { MINUTE, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Scope, Tx } from '../../platform/context.js' */

const LIFETIME = 10 * MINUTE;

/** @param {Scope} scope */
export async function issueNonce({ db, realNow }) {
  const nonce = randomBytes(24).toString('base64url');
  const expiresAt = after(realNow, LIFETIME);
  await db.insertInto('signInNonces').values({ nonce, expiresAt }).execute();
  return nonce;
}

/**
 * Uses a nonce up, so that the identity token that carries it works only once.
 * @param {Tx} tx
 * @param {string} nonce
 */
export async function spendNonce({ db, realNow }, nonce) {
  await db
    .deleteFrom('signInNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', realNow)
    .returning('nonce')
    .executeTakeFirstOrThrow(() => new Refusal('invalid_token'));
}

/** @type {import('../../platform/jobs.js').Job} */
export const forgetOldNonces = {
  name: 'forget old nonces',
  everySeconds: 3600,
  run: ({ db, clock }) =>
    db.deleteFrom('signInNonces').where('expiresAt', '<=', clock.realNow()).execute(),
};
