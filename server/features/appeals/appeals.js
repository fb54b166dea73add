import { checkAppealText, cleanText } from '../../../src/common/rules/index.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { liftSanction } from '../moderation/lift.js';
import { logDecision } from '../moderation/log.js';
import { addNotice } from '../notices/add.js';

/** @import { Tx } from '../../platform/context.js' */
/** @import { Ruling } from '../moderation/log.js' */

/**
 * Each block or suspension can be appealed once.
 * @param {Tx} tx
 * @param {string} sanctionId
 * @param {string} words
 */
export async function fileAppeal({ db, now }, sanctionId, words) {
  const text = cleanText(words);
  assertValid({ text: checkAppealText(text) });
  const { userId } = await db
    .selectFrom('sanctions')
    .select('userId')
    .where('id', '=', sanctionId)
    .where('endedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', { message: 'This is already over, so you can sign in.' }),
    );
  return db
    .insertInto('appeals')
    .values({ sanctionId, userId, text, createdAt: now })
    .onConflict((earlier) => earlier.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('already_appealed'));
}

/**
 * @param {Tx} tx
 * @param {string} itemId an open appeal
 * @param {Ruling & { approved: boolean }} verdict the member reads why it is refused
 */
export async function decideAppeal(tx, itemId, verdict) {
  const { approved, reason } = verdict;
  const { sanctionId, userId } = await tx.db
    .updateTable('appeals')
    .set(approved ? { status: 'granted' } : { status: 'refused', answer: reason })
    .where('id', '=', itemId)
    .returning(['sanctionId', 'userId'])
    .executeTakeFirstOrThrow();
  if (approved) await liftSanction(tx, sanctionId);
  else await addNotice(tx, userId, 'appeal_refused', { reason: String(reason) });
  await logDecision(tx, verdict, {
    action: `appeal ${approved ? 'approved' : 'rejected'}`,
    userId,
    itemId,
    undo: approved ? { lifted: sanctionId } : { imposed: sanctionId },
  });
}
