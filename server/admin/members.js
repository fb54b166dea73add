import { cleanEmail } from '../../src/common/rules/index.js';
import { changeEmail } from '../features/account/changeEmail.js';
import { deleteAccount } from '../features/account/withdraw.js';
import { emailIdentity, hashIdentity } from '../features/auth/accounts.js';
import { findBar } from '../features/auth/bars.js';
import { readEmail } from '../features/auth/codes.js';
import { endAllSessions } from '../features/auth/sessions.js';
import { blockAccount, liftBar } from '../features/moderation/accountBlocks.js';
import { logDecision, readReason } from '../features/moderation/log.js';
import { findMailbox } from '../features/safety/mailbox.js';
import { SetupError } from '../platform/errors.js';
import { withContext } from './context.js';
import { MEMBER_HELP, findMember } from './findMember.js';
import { showMember } from './membersShow.js';

/** @import { Tx } from '../platform/context.js' */

const operatorsRuling = (/** @type {string} */ reason) => ({
  moderatorId: null,
  reason: readReason(reason, { required: true }),
});

/** @type {import('./index.js').CommandGroup} */
export function memberCommands(admin) {
  const members = admin.command('members').description('Look up, block, help or delete an account');

  members
    .command('show')
    .description('Print an account, the others on its mailbox and its history; this is logged')
    .argument('<member>', MEMBER_HELP)
    .action((member) =>
      withContext(async ({ scope }) => {
        const { id } = await findMember(scope(), member);
        await showMember(scope(), id);
        await logDecision(
          scope(),
          { moderatorId: null, reason: null },
          { action: 'looked up', userId: id },
        );
      }),
    );

  members
    .command('block')
    .description('Block every account on a mailbox, as a moderator can')
    .argument('<member>', MEMBER_HELP)
    .requiredOption('--reason <text>', 'why; the member reads this')
    .action((member, { reason }) =>
      withContext(async ({ transact }) => {
        await transact(async (tx) =>
          blockAccount(tx, (await findMember(tx, member)).id, operatorsRuling(reason)),
        );
        console.log(`${member.trim()} is blocked.`);
      }),
    );

  members
    .command('email')
    .description('Change the address of someone who lost their mailbox; needs APP_SECRET')
    .argument('<member>', MEMBER_HELP)
    .argument('<address>', 'the new one; the old one is warned, and every device is signed out')
    .requiredOption('--reason <text>', 'how you know that it is them, for the decision log')
    .action((member, address, { reason }) =>
      withContext(
        async ({ transact }) => {
          const email = readEmail(address);
          await transact((tx) => moveAccount(tx, member, email, reason));
          console.log(`${member.trim()} now uses ${email}.`);
        },
        { secret: true },
      ),
    );

  members
    .command('unblock')
    .description('Let a blocked account sign in again, with the chats that the block closed')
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
    ? await findMailbox(tx, userId)
    : await findBar(tx, hashIdentity(tx.keys, emailIdentity(cleanEmail(member))));
  if (!barred || !(await liftBar(tx, barred.mailboxHash))) {
    throw new SetupError(`${member.trim()} is not blocked.`);
  }
  await logDecision(tx, operatorsRuling(reason), { action: 'block lifted', userId });
}

/**
 * @param {Tx} tx
 * @param {string} member
 * @param {string} email
 * @param {string} reason
 */
async function moveAccount(tx, member, email, reason) {
  const { id, status } = await findMember(tx, member);
  if (status !== 'active') throw new SetupError(`That account is ${status}.`);
  await changeEmail(tx, id, email);
  // Whoever has the old mailbox now may have signed in with it.
  await endAllSessions(tx, id);
  await logDecision(tx, operatorsRuling(reason), { action: 'address changed', userId: id });
}
