import {
  ageOn,
  checkBirthDate,
  checkEmail,
  checkText,
  cleanCode,
  cleanText,
  textLength,
} from './index.js';

test.each([
  ['2000-06-15', '2018-06-14T23:59:59Z', 17],
  ['2000-06-15', '2018-06-15T00:00:00Z', 18],
  ['2000-02-29', '2018-02-28T23:59:59Z', 17],
  ['2000-02-29', '2018-03-01T00:00:00Z', 18],
  ['2000-02-29', '2020-02-29T00:00:00Z', 20],
])('someone born on %s is, at %s, %i', (birthDate, now, age) => {
  expect(ageOn(birthDate, new Date(now))).toBe(age);
});

test.each([
  ['2013-01-01', /18 or older/],
  ['2040-01-01', /18 or older/],
  ['1999-02-29', /real birth date/],
  ['1890-01-01', /year/],
  ['', /Enter your/],
])('the birth date "%s" is refused', (birthDate, message) => {
  expect(checkBirthDate(birthDate, new Date('2030-01-01'))).toMatch(message);
});

test('text is measured in what a person sees', () => {
  expect(textLength(' 👨‍👩‍👧‍👦🇵🇹e\u0301 ')).toBe(3);
  expect(checkText('🇵🇹🇵🇹', { max: 2 })).toBeUndefined();
  expect(checkText('abc', { max: 2 })).toMatch(/at most 2/);
  expect(cleanText('\u200b \u3164')).toBe('');
});

test('addresses and codes are read as people type them', () => {
  expect(checkEmail(" Zoë.O'Neil+dates@Example.co.uk ")).toBeUndefined();
  expect(checkEmail('zoe@example')).toMatch(/like name@/);
  expect(cleanCode(' 123-４５６\n')).toBe('123456');
});
