import { EncryptJWT, jwtDecrypt } from 'jose';
import { REQUEST_OUTCOME_HOURS } from '../../../src/common/rules/index.js';
import { HOUR, MINUTE, before } from '../../platform/clock.js';
import { keyedHash } from '../../platform/keys.js';

/** @import { Scope } from '../../platform/context.js' */

/** @typedef {{ body: unknown, cookies?: string | string[] }} Reply */

/** A request that is still marked as running by then was most likely on a process that died. */
const ABANDONED_AFTER = 2 * MINUTE;

/** @type {(scope: Scope, key: string) => string} */
const hashOf = ({ keys }, key) => keyedHash(keys.requests, `row ${key}`);

/** @type {(scope: Scope, key: string) => Buffer} */
const secretOf = ({ keys }, key) =>
  Buffer.from(keyedHash(keys.requests, `reply ${key}`), 'base64url');

/**
 * Resolves to whether the key was still unused.
 * @param {Scope} scope
 * @param {string} key
 * @param {'running' | 'not_done'} status
 */
export async function claimKey(scope, key, status) {
  const claimed = await scope.db
    .insertInto('requestOutcomes')
    .values({ keyHash: hashOf(scope, key), status, createdAt: scope.realNow })
    .onConflict((used) => used.doNothing())
    .returning('status')
    .executeTakeFirst();
  return Boolean(claimed);
}

/**
 * @param {Scope} scope
 * @param {string} key
 * @param {number} httpStatus
 * @param {Reply} reply
 */
export async function recordOutcome(scope, key, httpStatus, reply) {
  // A fault on our side may have come after the commit.
  const failure = httpStatus < 500 ? 'not_done' : 'unknown';
  const status = httpStatus < 400 ? 'done' : failure;
  const sealedReply =
    status === 'unknown'
      ? null
      : await new EncryptJWT(reply)
          .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
          .encrypt(secretOf(scope, key));
  await scope.db
    .updateTable('requestOutcomes')
    .set({ status, sealedReply })
    .where('keyHash', '=', hashOf(scope, key))
    .execute();
}

/**
 * Asking uses the key up, so a request that is still on its way cannot make "not done" untrue.
 * @param {Scope} scope
 * @param {string} key
 */
export async function outcomeOf(scope, key) {
  await claimKey(scope, key, 'not_done');
  const { status, sealedReply, createdAt } = await scope.db
    .selectFrom('requestOutcomes')
    .select(['status', 'sealedReply', 'createdAt'])
    .where('keyHash', '=', hashOf(scope, key))
    .executeTakeFirstOrThrow();
  const opened = sealedReply ? await jwtDecrypt(sealedReply, secretOf(scope, key)) : undefined;
  const isAbandoned = status === 'running' && createdAt < before(scope.realNow, ABANDONED_AFTER);
  return {
    status: isAbandoned ? /** @type {const} */ ('unknown') : status,
    reply: /** @type {Reply | undefined} */ (opened?.payload),
  };
}

/** @type {import('../../platform/jobs.js').Job} */
export const forgetOldOutcomes = {
  name: 'forget old request outcomes',
  everySeconds: 300,
  run: ({ db, clock }) =>
    db
      .deleteFrom('requestOutcomes')
      .where('createdAt', '<', before(clock.realNow(), REQUEST_OUTCOME_HOURS * HOUR))
      .execute(),
};
