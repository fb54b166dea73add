import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';
import { AGE_RANGE } from './limits.js';

const OLDEST_PLAUSIBLE_AGE = 120;

/**
 * A calendar date as local noon, which exists on every day in every time zone.
 * @param {string} date `YYYY-MM-DD`
 */
export function calendarDate(date) {
  return new Date(`${date}T12:00:00`);
}

/**
 * Whole years on the UTC date of `now`. A 29 February birthday falls on 1 March in other years.
 * @param {string} birthDate `YYYY-MM-DD`
 * @param {Date} now
 */
export function ageOn(birthDate, now) {
  const today = new Date(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate(), 12);
  return differenceInYears(today, calendarDate(birthDate));
}

/**
 * @param {string} birthDate
 * @param {Date} now
 * @returns {string | undefined} what is wrong, if anything
 */
export function checkBirthDate(birthDate, now) {
  if (!birthDate) return 'Enter your birth date.';
  const [, year, month, day] = /^(\d{4})-(\d{2})-(\d{2})$/.exec(birthDate) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return 'Enter a real birth date.';
  const age = ageOn(birthDate, now);
  if (age > OLDEST_PLAUSIBLE_AGE) return 'Check the year of your birth date.';
  return age < AGE_RANGE.min ? `You must be ${AGE_RANGE.min} or older to join.` : undefined;
}
