import { cleanEmail } from '../../src/common/rules/index.js';
import { deleteAccount } from '../features/account/withdraw.js';
import { emailIdentity, hashIdentity } from '../features/auth/accounts.js';
import { findBar } from '../features/auth/bars.js';
import { findIdentity, liftBar } from '../features/moderation/accountBlocks.js';
import { logDecision, readReason } from '../features/moderation/log.js';
import { SetupError } from '../platform/errors.js';
import { withContext } from './context.js';
import { MEMBER_HELP, findMember } from './findMember.js';

/** @import { Tx } from '../platform/context.js' */

const operatorsRuling = (/** @type {string} */ reason) => ({
  moderatorId: null,
  reason: readReason(reason, { required: true }),
});

/** @type {import('./index.js').CommandGroup} */
export function memberCommands(admin) {
  const members = admin.command('members').description('Lift a block, or delete an account');

  members
    .command('unblock')
    .description('Let a blocked account sign in again; its closed chats stay closed')
    .argument('<member>', MEMBER_HELP)
    .requiredOption('--reason <text>', 'why, for the decision log')
    .option('--deleted', 'the account is gone, so lift the bar on its address; needs APP_SECRET')
    .action((member, { reason, deleted }) =>
      withContext(
        async ({ transact }) => {
          await transact((tx) => unblock(tx, member, { reason, deleted }));
          console.log(`${member.trim()} can sign in again.`);
        },
        { secret: deleted },
      ),
    );

  members
    .command('delete')
    .description('Delete an account, as its owner can: hidden now, and erased within 30 days')
    .argument('<member>', MEMBER_HELP)
    .requiredOption('--reason <text>', 'why, for the decision log')
    .requiredOption('--yes', 'confirm, since this cannot be undone')
    .action((member, { reason }) =>
      withContext(async ({ transact }) => {
        await transact(async (tx) => {
          const { id, status } = await findMember(tx, member);
          if (status === 'deleted') throw new SetupError('That account is already deleted.');
          await logDecision(tx, operatorsRuling(reason), { action: 'account deleted', userId: id });
          await deleteAccount(tx, id);
        });
        console.log(`${member.trim()} is deleted, and will be erased within 30 days.`);
      }),
    );
}

/**
 * @param {Tx} tx
 * @param {string} member
 * @param {{ reason: string, deleted?: boolean }} options
 */
async function unblock(tx, member, { reason, deleted }) {
  const userId = deleted ? null : (await findMember(tx, member)).id;
  const barred = userId
    ? await findIdentity(tx, userId)
    : await findBar(tx, hashIdentity(tx.keys, emailIdentity(cleanEmail(member))));
  if (!barred || !(await liftBar(tx, barred.mailboxHash))) {
    throw new SetupError(`${member.trim()} is not blocked.`);
  }
  await logDecision(tx, operatorsRuling(reason), { action: 'block lifted', userId });
}
