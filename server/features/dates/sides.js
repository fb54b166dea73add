// What is remembered for each person of a match: whether a date was suggested, and what they read.
import { SUGGEST_DATE_AFTER_DAYS } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { openMatches } from '../matches/list.js';

/** @import { Scope } from '../../platform/context.js' */

/** @typedef {{ matchId: string, userId: string, otherId: string }} Side */

/**
 * @param {Scope} scope
 * @param {string} userId
 * @param {string} matchId
 * @returns {Promise<Side>}
 */
export function requireSide(scope, userId, matchId) {
  return openMatches(scope, userId)
    .select(['id as matchId', 'userId', 'otherId'])
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow(() => new Refusal('match_closed'));
}

/**
 * @param {Scope} scope
 * @param {Pick<Side, 'matchId' | 'userId'>} side
 * @param {{ wasSuggested?: boolean, lastRead?: 'current' | null }} changes
 */
export async function updateSide({ db }, { matchId, userId }, changes) {
  await db
    .insertInto('dateSides')
    .values({ matchId, userId, ...changes })
    .onConflict((row) => row.columns(['matchId', 'userId']).doUpdateSet(changes))
    .execute();
}

/**
 * @param {Scope} scope
 * @param {Side} side
 */
export const findSide = ({ db }, { matchId, userId }) =>
  db
    .selectFrom('dateSides')
    .select(['wasSuggested', 'lastRead'])
    .where((eb) => eb.and({ matchId, userId }))
    .executeTakeFirst();

/**
 * Two people who are planning need no suggestion, and what the other last read no longer holds.
 * @param {Scope} scope
 * @param {Side} side of the member who changed the plan
 */
export async function recordChange(scope, side) {
  const other = { matchId: side.matchId, userId: side.otherId };
  await updateSide(scope, side, { wasSuggested: true, lastRead: null });
  await updateSide(scope, other, { wasSuggested: true });
  await scope.db
    .updateTable('dateSides')
    .set({ lastRead: 'outdated' })
    .where((eb) => eb.and({ ...other, lastRead: 'current' }))
    .execute();
}

/**
 * @param {Scope} scope
 * @param {Side} side
 */
export async function isDateSuggested(scope, side) {
  if ((await findSide(scope, side))?.wasSuggested) return false;
  const longAgo = before(scope.now, SUGGEST_DATE_AFTER_DAYS * DAY);
  for (const senderId of [side.userId, side.otherId]) {
    const first = await scope.db
      .selectFrom('messages')
      .select('sentAt')
      .where((eb) => eb.and({ matchId: side.matchId, senderId }))
      .orderBy('seq')
      .limit(1)
      .executeTakeFirst();
    if (!first || first.sentAt > longAgo) return false;
  }
  return true;
}
