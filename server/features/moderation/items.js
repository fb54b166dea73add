import { sql } from 'kysely';
import { anyOf } from '../../platform/database/sql.js';
import { Refusal } from '../../platform/errors.js';
import { mayHearAppeal } from './waiting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ItemOutcome, ModerationQueue } from '../../../src/common/rules/index.js' */
/** @import { Scope } from '../../platform/context.js' */

/**
 * Every item that a queue has had. `outcome` is null while it waits, and `is_own` says that this
 * moderator had a part in it.
 * @type {Record<ModerationQueue, (moderatorId: string) => RawBuilder<unknown>>}
 */
const ITEMS = {
  verifications: () => sql`
    select id, user_id, nullif(status, 'pending') as outcome, false as is_own
    from verification_requests where status <> 'converting'`,
  videos: () => sql`
    select id, user_id, nullif(status, 'in_review') as outcome, false as is_own
    from profile_videos where status <> 'converting'`,
  reports: (moderatorId) => sql`
    select id, target_id as user_id, reporter_id = ${moderatorId} as is_own,
      case upheld when true then 'upheld' when false then 'dismissed' end as outcome
    from reports`,
  flags: () => sql`
    select id, user_id, false as is_own,
      case upheld when true then 'upheld' when false then 'dismissed' end as outcome
    from flags`,
  appeals: (moderatorId) => sql`
    select id, user_id, not ${mayHearAppeal(moderatorId)} as is_own,
      case status when 'granted' then 'approved' when 'refused' then 'rejected'
        when 'lapsed' then 'withdrawn' end as outcome
    from appeals`,
};

/**
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {string[]} ids
 * @param {string} moderatorId
 */
async function findItems({ db }, queue, ids, moderatorId) {
  /** @type {RawBuilder<{ id: string, userId: string, outcome: ItemOutcome | null, isOwn: boolean }>} */
  const query = sql`select * from (${ITEMS[queue](moderatorId)}) item where id = ${anyOf(ids)}`;
  return (await query.execute(db)).rows;
}

/**
 * What became of items that a moderator no longer holds. One that still waits went to a colleague.
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {string[]} ids
 * @param {string} moderatorId
 * @returns {Promise<{ id: string, outcome: ItemOutcome }[]>}
 */
export async function findOutcomes(scope, queue, ids, moderatorId) {
  if (!ids.length) return [];
  const items = await findItems(scope, queue, ids, moderatorId);
  // A decided video or selfie loses its row when the member replaces it.
  const decisions = await scope.db
    .selectFrom('decisions')
    .select(['itemId', 'action'])
    .where('itemId', '=', anyOf(ids))
    .orderBy('seq', 'desc')
    .execute();
  return ids.map((id) => {
    const item = items.find((each) => each.id === id);
    if (item) return { id, outcome: item.outcome ?? 'reassigned' };
    const action = decisions.find(({ itemId }) => itemId === id)?.action ?? '';
    const outcomes = /** @type {const} */ (['approved', 'rejected', 'upheld', 'dismissed']);
    return { id, outcome: outcomes.find((outcome) => action.includes(outcome)) ?? 'withdrawn' };
  });
}

/**
 * @param {Scope} scope
 * @param {ModerationQueue} queue
 * @param {string} id
 * @param {string} moderatorId
 * @returns {Promise<string>} whom it is about, if it waits and this moderator may decide it
 */
export async function requireWaiting(scope, queue, id, moderatorId) {
  const [item] = await findItems(scope, queue, [id], moderatorId);
  if (item && !item.outcome) {
    if (!item.isOwn && item.userId !== moderatorId) return item.userId;
    throw new Refusal('forbidden', { message: 'Another moderator has to review this.' });
  }
  const [{ outcome }] = await findOutcomes(scope, queue, [id], moderatorId);
  if (outcome !== 'withdrawn') throw new Refusal('already_decided', { outcome });
  throw new Refusal('not_found', { message: 'This item was withdrawn or replaced.' });
}
