import { checkText } from './text.js';
import { checkWords } from './words/index.js';

export const MAX_PLACE_LENGTH = 120;
const MAX_DATE_DAYS_AHEAD = 365;
/** A chat in which both have been writing for this long suggests a date. */
export const SUGGEST_DATE_AFTER_DAYS = 5;

/** @param {string} place */
export function checkDatePlace(place) {
  const rule = { max: MAX_PLACE_LENGTH, whenEmpty: 'Say where you’d like to meet.' };
  return checkText(place, rule) ?? checkWords(place);
}

/**
 * @param {Date} startsAt
 * @param {Date} now
 */
export function checkDateTime(startsAt, now) {
  const daysAhead = (+startsAt - +now) / 86_400_000;
  if (Number.isNaN(daysAhead)) return 'Choose a day and a time.';
  if (daysAhead <= 0) return 'That time has passed. Choose one in the future.';
  return daysAhead > MAX_DATE_DAYS_AHEAD ? 'Choose a time within the next year.' : undefined;
}
