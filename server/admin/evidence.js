import { logDecision, readReason } from '../features/moderation/log.js';
import { SetupError } from '../platform/errors.js';
import { UUID_PATTERN } from '../platform/http/schemas.js';
import { withContext } from './context.js';
import { printTable } from './output.js';

/** @type {import('./index.js').CommandGroup} */
export function evidenceCommands(admin) {
  const evidence = admin
    .command('evidence')
    .description('See and release the evidence of child safety reports');

  evidence
    .command('list')
    .description('Print the reports whose evidence is held')
    .action(() =>
      withContext(async ({ db }) => {
        const reports = await db
          .selectFrom('reports')
          .select(['id', 'createdAt', 'targetId', 'upheld'])
          .where('onHold', '=', true)
          .orderBy('seq')
          .execute();
        printTable(
          ['Report', 'Filed', 'Member', 'Outcome'],
          reports.map(({ id, createdAt, targetId, upheld }) => [
            id,
            createdAt.toISOString(),
            targetId,
            upheld === null ? 'open' : upheld ? 'upheld' : 'dismissed',
          ]),
        );
      }),
    );

  evidence
    .command('release')
    .description('End the hold, so that the evidence is erased as that of any other report')
    .argument('<report>', 'its id, from `evidence list`')
    .requiredOption('--reason <text>', 'why, for the decision log')
    .action((report, { reason }) =>
      withContext(async ({ transact }) => {
        const id = report.trim().toLowerCase();
        const notHeld = new SetupError(`No report with the id ${id} is held.`);
        if (!new RegExp(`^${UUID_PATTERN}$`).test(id)) throw notHeld;
        const ruling = { moderatorId: null, reason: readReason(reason, { required: true }) };
        await transact(async (tx) => {
          const { targetId } = await tx.db
            .updateTable('reports')
            .set({ onHold: false })
            .where((eb) => eb.and({ id, onHold: true }))
            .returning('targetId')
            .executeTakeFirstOrThrow(() => notHeld);
          await logDecision(tx, ruling, { action: 'evidence released', userId: targetId });
        });
        console.log(`The evidence of report ${id} is released.`);
      }),
    );
}
