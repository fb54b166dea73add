import { takeLock } from '../../platform/database/locks.js';
import { Refusal } from '../../platform/errors.js';

/** @import { Tx } from '../../platform/context.js' */

/**
 * Ties a device to this sign-in. A token moves to whoever registered it last, and the pushes that
 * were waiting for its earlier holder are dropped.
 * @param {Tx} tx
 * @param {string} sessionId
 * @param {{ token: string, platform: 'ios' | 'android' }} device
 */
export async function registerDevice({ db }, sessionId, device) {
  await takeLock(db, `device:${device.token}`);
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
  await db
    .deleteFrom('devices')
    .where('token', '=', device.token)
    .where('sessionId', '<>', sessionId)
    .execute();
  await db
    .insertInto('devices')
    .values({ sessionId, ...device })
    .onConflict((earlier) => earlier.column('sessionId').doUpdateSet(device))
    .execute();
}

/**
 * Nothing is sent to these any more; this only stops keeping them.
 * @type {import('../../platform/jobs.js').Job}
 */
export const forgetEndedDevices = {
  name: 'forget ended devices',
  everySeconds: 3600,
  async run({ db, clock }) {
    const ended = db.selectFrom('sessions').select('id').where('expiresAt', '<=', clock.realNow());
    await db.deleteFrom('devices').where('sessionId', 'in', ended).execute();
  },
};
