import { formatDay, formatWhen } from './format';

const NOW = new Date(2027, 2, 10, 0, 30);
const inWords = (date, options) => date.toLocaleString(undefined, options);

test.each([
  [new Date(2027, 2, 9, 23, 50), () => 'Yesterday'],
  [new Date(2027, 2, 4), (date) => inWords(date, { weekday: 'long' })],
  [new Date(2027, 2, 3), (date) => inWords(date, { day: 'numeric', month: 'short' })],
  [
    new Date(2026, 11, 31),
    (date) => inWords(date, { day: 'numeric', month: 'short', year: 'numeric' }),
  ],
])('a day is named by the calendar, as briefly as is clear: %s', (date, expected) => {
  expect(formatDay(date.toISOString(), NOW)).toBe(expected(date));
});

test('a row says "Now", and then the time for the rest of the day', () => {
  const earlier = new Date(2027, 2, 10, 0, 5);
  expect(formatWhen(NOW.toISOString(), NOW)).toBe('Now');
  expect(formatWhen(earlier.toISOString(), NOW)).toBe(
    inWords(earlier, { hour: 'numeric', minute: '2-digit' }),
  );
});
