import { checkReportText, cleanText } from '../../../src/common/rules/index.js';
import { lockUsers } from '../../platform/database/locks.js';
import { assertValid } from '../../platform/errors.js';
import { pinMedia } from '../media/pins.js';
import { gatherEvidence } from './evidence.js';
import { lockMailbox } from './mailbox.js';
import { isCredible, restrictIfReported } from './restriction.js';
import { requireTarget } from './target.js';

/** @import { ReportReason } from '../../../src/common/rules/index.js' */
/** @import { Tx } from '../../platform/context.js' */

/**
 * A report that repeats an open one word for word, with nothing new to show, is that one.
 * @param {Tx} tx
 * @param {string} reporterId
 * @param {{ targetId: string, reason: ReportReason, text?: string | null, messageIds?: string[] }} report
 */
export async function fileReport(tx, reporterId, { targetId, reason, text, messageIds = [] }) {
  const { db, now } = tx;
  const words = cleanText(text ?? '') || null;
  assertValid({ text: checkReportText(words ?? '') });
  await requireTarget(tx, reporterId, targetId);
  // Reports about two accounts on one mailbox are counted together, so they take turns.
  await lockMailbox(tx, targetId);
  await lockUsers(tx, [reporterId, targetId]);
  const evidence = await gatherEvidence(tx, reporterId, targetId, messageIds);
  const report = { reporterId, targetId, reason };

  const repeated = await db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ ...report, status: 'open' }))
    .where('text', 'is not distinct from', words)
    .where('evidence', '=', evidence)
    .executeTakeFirst();
  if (repeated) return repeated;

  const credible = await isCredible(tx, report);
  const onHold = reason === 'child_safety';
  const filed = await db
    .insertInto('reports')
    .values({ ...report, text: words, evidence, credible, onHold, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { photoPaths, videoPath } = evidence.profile;
  await pinMedia(tx, filed.id, videoPath ? [...photoPaths, videoPath] : photoPaths);
  if (credible) await restrictIfReported(tx, targetId);
  return filed;
}
