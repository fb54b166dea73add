import { checkReportText, cleanText } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { lockUsers } from '../../platform/database/locks.js';
import { assertValid } from '../../platform/errors.js';
import { requireTarget } from './target.js';

/** @import { Evidence, ReportReason } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */

const COPIED_MESSAGES = 50;
const EVIDENCE_DAYS = 90;

/**
 * @param {Tx} tx
 * @param {string} reporterId
 * @param {{ targetId: string, reason: ReportReason, text?: string | null }} report
 */
export async function fileReport(tx, reporterId, { targetId, reason, text }) {
  const words = cleanText(text ?? '');
  assertValid({ text: checkReportText(words) });
  await lockUsers(tx, [reporterId, targetId]);
  await requireTarget(tx, reporterId, targetId);
  const evidence = await gatherEvidence(tx, reporterId, targetId);
  return tx.db
    .insertInto('reports')
    .values({ reporterId, targetId, reason, text: words || null, evidence, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/**
 * The pair's latest messages, even from a closed chat, and the target's latest gift note.
 * @param {Scope} scope
 * @param {string} reporterId
 * @param {string} targetId
 * @returns {Promise<Evidence>}
 */
async function gatherEvidence({ db }, reporterId, targetId) {
  const match = db
    .selectFrom('matchSides')
    .select('id')
    .where((eb) => eb.and({ userId: reporterId, otherId: targetId }));
  const messages = await db
    .selectFrom('messages')
    .select(['senderId', 'body', 'sentAt'])
    .where('matchId', '=', match)
    .orderBy('seq', 'desc')
    .limit(COPIED_MESSAGES)
    .execute();
  const gift = await db
    .selectFrom('gifts')
    .select('note')
    .where((eb) => eb.and({ senderId: targetId, recipientId: reporterId }))
    .where('note', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    messages: messages.reverse().map(({ senderId, body, sentAt }) => ({
      fromTarget: senderId === targetId,
      body,
      sentAt: sentAt.toISOString(),
    })),
    giftNote: gift?.note ?? null,
  };
}

/** @type {import('../../platform/jobs.js').Job} */
export const forgetOldEvidence = {
  name: 'forget old evidence',
  everySeconds: 3600,
  run: ({ db, clock }) =>
    db
      .updateTable('reports')
      .set({ evidence: null, text: null })
      .where((eb) => eb('evidence', 'is not', null).or('text', 'is not', null))
      .where('resolvedAt', '<=', before(clock.now(), EVIDENCE_DAYS * DAY))
      .execute(),
};
