import { Refusal } from '../../platform/errors.js';
import { blockAccount } from './accountBlocks.js';

const RULING = /** @type {const} */ ({
  moderatorId: null,
  reason: 'Another account on this mailbox was blocked.',
  rule: 'other',
});

/**
 * A block in 1.0.0 took one address, so its aliases may still be signed in and in Discover.
 * @param {import('../../platform/context.js').Context} context once every mailbox has its hash
 */
export async function blockOldAliases({ db, transact }) {
  const aliases = await db
    .selectFrom('barredSubjects as bar')
    .innerJoin('users', 'users.mailboxHash', 'bar.mailboxHash')
    .select('users.id')
    .distinctOn('users.mailboxHash')
    .where('status', '=', 'active')
    .execute();
  for (const { id } of aliases) {
    await transact((tx) => blockAccount(tx, id, RULING)).catch((error) => {
      // Another process that is starting got there first.
      if (!(error instanceof Refusal && error.body.code === 'already_decided')) throw error;
    });
  }
}
