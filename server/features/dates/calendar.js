import ical from 'ical-generator';
import { HOUR, SECOND, after } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors.js';
import { requireMatch } from '../matches/list.js';
import { findPlan } from './plans.js';

const LASTS = 2 * HOUR;
const REMIND_BEFORE = 2 * HOUR;

/**
 * The agreed date as an iCalendar file. Its time is in UTC, which each calendar shows in its own zone.
 * @param {import('../../platform/context.js').Scope} scope
 * @param {string} userId
 * @param {string} matchId
 */
export async function calendarFile(scope, userId, matchId) {
  const { profile } = await requireMatch(scope, userId, matchId);
  const plan = await findPlan(scope, matchId);
  if (plan?.status !== 'agreed') throw new Refusal('not_found', { message: 'No date is agreed.' });
  const calendar = ical({ prodId: { company: 'Gift Based Dating', product: 'Dates' } });
  calendar
    .createEvent({
      id: plan.id,
      sequence: plan.revision,
      stamp: scope.now,
      start: plan.startsAt,
      end: after(plan.startsAt, LASTS),
      summary: `Date with ${profile.displayName}`,
      location: plan.place,
    })
    .createAlarm({ trigger: REMIND_BEFORE / SECOND });
  return `${calendar}\r\n`;
}
