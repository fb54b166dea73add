import { logDecision } from '../features/moderation/log.js';
import { SetupError } from '../platform/errors.js';
import { withContext } from './context.js';
import { MEMBER_HELP, findMember } from './findMember.js';
import { printTable } from './output.js';

/** @type {import('./index.js').CommandGroup} */
export function moderatorCommands(admin) {
  const moderators = admin.command('moderators').description('Say who may review and block');

  moderators
    .command('grant')
    .description('Make a moderator of someone who has signed in once')
    .argument('<member>', MEMBER_HELP)
    .action((member) => setRole(member, 'moderator'));

  moderators
    .command('revoke')
    .description("End someone's access to the queues, at once")
    .argument('<member>', MEMBER_HELP)
    .action((member) => setRole(member, 'member'));

  moderators
    .command('list')
    .description("Print each moderator's id, e-mail address and status")
    .action(() =>
      withContext(async ({ db }) => {
        const rows = await db
          .selectFrom('users')
          .select(['id', 'email', 'status'])
          .where('role', '=', 'moderator')
          .orderBy('email')
          .execute();
        printTable(
          ['Id', 'E-mail', 'Status'],
          rows.map(({ id, email, status }) => [id, email ?? '', status]),
        );
      }),
    );
}

/**
 * @param {string} member
 * @param {'member' | 'moderator'} role
 */
function setRole(member, role) {
  return withContext(async ({ transact }) => {
    await transact(async (tx) => {
      const { id, status, role: current } = await findMember(tx, member);
      if (role === current) return;
      if (role === 'moderator' && status !== 'active') {
        throw new SetupError(`That account is ${status}, so it cannot moderate.`);
      }
      await tx.db.updateTable('users').set({ role }).where('id', '=', id).execute();
      tx.notify(id, 'me:changed', {});
      const action = role === 'moderator' ? 'moderator granted' : 'moderator revoked';
      await logDecision(tx, { moderatorId: null, reason: null }, { action, userId: id });
    });
    console.log(`${member.trim()} is ${role === 'moderator' ? 'a' : 'not a'} moderator.`);
  });
}
