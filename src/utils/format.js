import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { commonStrings } from '../common/strings/common';

const KM_PER_MILE = 1.609344;
const DAYS_NAMED = 7;
const DAY_AND_MONTH = /** @type {const} */ ({ day: 'numeric', month: 'short' });

/**
 * @param {number} km whole kilometres
 * @param {'km' | 'mi'} [unit]
 */
export function formatDistance(km, unit) {
  if (unit === 'mi') {
    return km < 1 ? commonStrings.underOneMile : commonStrings.miles(Math.round(km / KM_PER_MILE));
  }
  return km < 1 ? commonStrings.underOneKm : `${km.toLocaleString('en')} km`;
}

/** @param {string | Date} time shown as "9:41 PM", or as the device's region writes it */
export function formatTime(time) {
  return intlFormat(time, { hour: 'numeric', minute: '2-digit' });
}

/** @param {string | Date} time shown as "Mar 4, 2027" */
export function formatDate(time) {
  return intlFormat(time, { ...DAY_AND_MONTH, year: 'numeric' });
}

/** @param {string | Date} time shown as "Today", "Yesterday", "Monday", "Mar 4" or a full date */
export function formatDay(time, now = new Date()) {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return commonStrings.today;
  if (daysAgo === 1) return commonStrings.yesterday;
  if (daysAgo > 1 && daysAgo < DAYS_NAMED) return intlFormat(time, { weekday: 'long' });
  return isSameYear(time, now) ? intlFormat(time, DAY_AND_MONTH) : formatDate(time);
}

/** @param {string | Date} time for a list row: "Now", the time if it was today, or else the day */
export function formatWhen(time, now = new Date()) {
  if (differenceInMinutes(now, time) === 0) return commonStrings.justNow;
  return differenceInCalendarDays(now, time) === 0 ? formatTime(time) : formatDay(time, now);
}

/** @param {number} seconds shown as "0:42" */
export function formatDuration(seconds) {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** @param {Date} date its local day, as the API writes a birth date */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** @param {Date} date its local day and time, as a date and time input holds them */
export function toLocalDateTime(date) {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/**
 * @param {string | Date} time shown as "Sat, Mar 4, 7:30 PM", in the device's time zone
 * @param {{ withZone?: boolean }} [options]
 */
export function formatAppointment(time, { withZone } = {}) {
  return intlFormat(time, {
    weekday: 'short',
    ...DAY_AND_MONTH,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: withZone ? 'short' : undefined,
  });
}
