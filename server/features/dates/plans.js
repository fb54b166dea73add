import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { checkDatePlace, checkDateTime, cleanLine } from '../../../src/common/rules/index.js';
import { DAY, before } from '../../platform/clock.js';
import { Refusal, assertValid } from '../../platform/errors.js';
import { lockUsers } from '../../platform/database/locks.js';
import { addNotice } from '../notices/add.js';
import { cancelCheckIns, scheduleCheckIns } from './checkIns.js';
import { keepIfFlagged } from './evidence.js';
import { findSide, recordChange, requireSide, updateSide } from './sides.js';

/** @import { DatePlan, DateProposal } from '../../../src/common/rules/index.js' */
/** @import { Scope, Tx } from '../../platform/context.js' */
/** @import { Side } from './sides.js' */

/** @typedef {NonNullable<Awaited<ReturnType<typeof findPlan>>>} StoredPlan */

/** An agreed date stays pinned this long after it starts. */
export const PINNED_FOR = DAY;

const NAMES_ITS_ZONE = /[T ]\d\d:?\d\d.*(Z|[+-]\d\d(:?\d\d)?)$/;
const NO_ZONE = 'Give the time with its zone, such as 2027-03-04T19:00:00+01:00.';

/**
 * A proposal lapses when its time comes.
 * @param {Scope} scope
 * @param {string} matchId
 */
export function findPlan({ db, now }, matchId) {
  return db
    .selectFrom('datePlans')
    .selectAll()
    .where('matchId', '=', matchId)
    .where((eb) =>
      eb('startsAt', '>', now).or(
        eb('status', '=', 'agreed').and('startsAt', '>', before(now, PINNED_FOR)),
      ),
    )
    .executeTakeFirst();
}

/** @type {(plan: StoredPlan) => DatePlan} */
export const toDatePlan = ({ matchId, status, place, startsAt, proposedBy }) => ({
  matchId,
  status,
  place,
  startsAt: startsAt.toISOString(),
  proposedBy,
});

export const noPlan = () => new Refusal('not_found', { message: 'No date is planned.' });

/** @type {(plan: StoredPlan, terms: Partial<DateProposal>) => boolean} */
const hasTerms = (plan, { place, startsAt }) =>
  (place === undefined || cleanLine(place) === plan.place) &&
  (startsAt === undefined || +parseISO(startsAt) === +plan.startsAt);

/**
 * Locks the two members, so that their changes to the plan happen one after the other.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 */
async function lockPlan(tx, userId, matchId) {
  const side = await requireSide(tx, userId, matchId);
  await lockUsers(tx, [userId, side.otherId]);
  // A block may have closed the match while this waited.
  await requireSide(tx, userId, matchId);
  return { side, plan: await findPlan(tx, matchId) };
}

/**
 * @param {Tx} tx
 * @param {Side} side of the member who acted
 * @param {'proposed' | 'changed' | 'agreed' | 'declined' | 'cancelled'} event
 */
async function announceChange(tx, side, event) {
  const { matchId, userId, otherId } = side;
  await recordChange(tx, side);
  for (const id of [userId, otherId]) tx.notify(id, 'date:updated', { matchId });
  await addNotice(tx, otherId, 'date', { matchId, event, aboutId: userId });
}

/**
 * Proposes a date, or another in place of the present one, which then needs agreeing again.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 * @param {DateProposal} proposal
 */
export async function proposeDate(tx, userId, matchId, proposal) {
  const { side, plan } = await lockPlan(tx, userId, matchId);
  const startsAt = parseISO(proposal.startsAt);
  const lacksZone = isValid(startsAt) && !NAMES_ITS_ZONE.test(proposal.startsAt);
  assertValid({
    place: checkDatePlace(proposal.place),
    startsAt: lacksZone ? NO_ZONE : checkDateTime(startsAt, tx.now),
  });
  if (plan && hasTerms(plan, proposal)) return toDatePlan(plan);

  // Once a date has begun, the next is a date of its own.
  const revised = plan && plan.startsAt > tx.now ? plan : undefined;
  await cancelCheckIns(tx, matchId);
  await tx.db.deleteFrom('datePlans').where('matchId', '=', matchId).execute();
  const proposed = await tx.db
    .insertInto('datePlans')
    .values({
      ...(revised && { id: revised.id, revision: revised.revision + 1 }),
      matchId,
      proposedBy: userId,
      place: cleanLine(proposal.place),
      startsAt,
      status: 'proposed',
      proposedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepIfFlagged(tx, side, proposed.place);
  await announceChange(tx, side, revised ? 'changed' : 'proposed');
  return toDatePlan(proposed);
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 * @param {Partial<DateProposal>} seen without both terms, the plan as the member last fetched it
 */
export async function acceptDate(tx, userId, matchId, seen) {
  const { side, plan } = await lockPlan(tx, userId, matchId);
  if (!plan) throw noPlan();
  if (!hasTerms(plan, seen)) throw new Refusal('date_changed');
  if (plan.status === 'agreed') return toDatePlan(plan);
  if (plan.proposedBy === userId) throw new Refusal('own_proposal');
  const namesTerms = seen.place !== undefined && seen.startsAt !== undefined;
  if (!namesTerms && (await findSide(tx, side))?.lastRead === 'outdated') {
    throw new Refusal('date_changed');
  }

  const status = 'agreed';
  await tx.db.updateTable('datePlans').set({ status }).where('matchId', '=', matchId).execute();
  await scheduleCheckIns(tx, side, plan.startsAt);
  await announceChange(tx, side, status);
  return toDatePlan({ ...plan, status });
}

/**
 * Declines, withdraws or cancels the plan, whichever applies.
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 */
export async function dropDate(tx, userId, matchId) {
  const { side, plan } = await lockPlan(tx, userId, matchId);
  if (!plan) return;
  await cancelCheckIns(tx, matchId);
  await tx.db.deleteFrom('datePlans').where('matchId', '=', matchId).execute();
  const isDecline = plan.status === 'proposed' && plan.proposedBy !== userId;
  await announceChange(tx, side, isDecline ? 'declined' : 'cancelled');
}

/**
 * @param {Tx} tx
 * @param {string} userId
 * @param {string} matchId
 */
export async function readDate(tx, userId, matchId) {
  const { side, plan } = await lockPlan(tx, userId, matchId);
  await updateSide(tx, side, { lastRead: plan ? 'current' : null });
  return plan && toDatePlan(plan);
}
