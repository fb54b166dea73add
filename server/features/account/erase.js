import { sql } from 'kysely';
import { DAY, HOUR, before } from '../../platform/clock.js';
import { lockUsers } from '../../platform/database/locks.js';
import { eraseRemovedMedia } from '../media/sweep.js';
import { makeFinal } from '../moderation/log.js';
import { eraseReportsOf } from '../safety/evidence.js';

/** @import { Context, Tx } from '../../platform/context.js' */

/**
 * Erasure is promised within 30 days. It waits for nearly all of them, so that someone who abuses
 * a member and then deletes their account can still be reported, with the messages.
 */
const ERASED_AFTER = 30 * DAY - 2 * HOUR;

/** @type {import('../../platform/jobs.js').Job} */
export const eraseDeletedAccounts = {
  name: 'erase deleted accounts',
  everySeconds: 600,
  async run(context) {
    const due = await context.db
      .selectFrom('users')
      .select('id')
      .where('erasedAt', 'is', null)
      .where('deletedAt', '<=', before(context.clock.now(), ERASED_AFTER))
      .execute();
    /** @type {unknown[]} */
    const failures = [];
    // One account that cannot be erased must not hold up the others.
    for (const { id } of due) await erase(context, id).catch((error) => failures.push(error));
    await context.transact(dropUnneededHashes);
    if (failures.length) throw new AggregateError(failures, 'Some accounts were not erased');
  },
};

/**
 * @param {Context} context
 * @param {string} userId
 */
async function erase(context, userId) {
  await context.transact(async (tx) => {
    await eraseReportsOf(tx, userId);
    await makeFinal(tx, (eb) => eb('userId', '=', userId));
    // They pin their photos, so they go before the media does.
    await tx.db.deleteFrom('flags').where('userId', '=', userId).execute();
  });
  await context.db
    .updateTable('media')
    .set({ state: 'removed' })
    .where('ownerId', '=', userId)
    .execute();
  await eraseRemovedMedia(context, { ownerId: userId });

  await context.transact(async (tx) => {
    const { db, now } = tx;
    await lockUsers(tx, [userId]);
    await db
      .updateTable('gifts')
      .set({ note: null, quote: null, clientId: null })
      .where((eb) => eb.or({ senderId: userId, recipientId: userId }))
      .execute();
    await db
      .updateTable('creditLedger')
      .set({ grantReason: '' })
      .where('userId', '=', userId)
      .where('grantReason', '<>', '')
      .execute();
    await sql`select anonymise_user(${userId}, ${now})`.execute(db);
  });
}

/**
 * An erased account keeps the hashes of its identity and mailbox only while a report about it is
 * open, so that a moderator can still bar them.
 * @param {Tx} tx
 */
async function dropUnneededHashes({ db }) {
  const openReports = db.selectFrom('reports').select('targetId').where('status', '=', 'open');
  await db
    .updateTable('users')
    .set({ subjectHash: null, mailboxHash: null })
    .where('erasedAt', 'is not', null)
    .where('subjectHash', 'is not', null)
    .where('id', 'not in', openReports)
    .execute();
}
