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

test.each(['۹۹۵۰۲۰', '٩٩٥٠٢٠', '९९५ ०२०', '๙๙๕๐๒๐', '𝟫𝟫𝟧𝟢𝟤𝟢'])('the code %s is 995020', (typed) => {
  expect(cleanCode(typed)).toBe('995020');
});

test.each([
  ['a direction override', 'Ada\u202e', 'Ada'],
  ['an isolate left open', '\u2067Ada\u0007', 'Ada'],
  ['empty Braille', '\u2800\u2800', ''],
  ['blanks around a name', '\u3164Ada\u2800', 'Ada'],
  ['marks with no letter', '\u0301\u0302', ''],
  ['150 marks', `x${'\u0301'.repeat(150)}`, `x${'\u0301'.repeat(5)}`],
  ['marks between joiners', `x${'\u0301\u034f'.repeat(9)}`, 'x\u0301\u034f\u0301\u034f\u0301'],
])('text with %s is cleaned', (_case, typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});

test.each(['Nguyễn', 'می\u200cخواهم', 'שָׁלוֹם', 'བསྒྲུབས', 'ကျွှော်', 'น้ำ', '👩🏽‍❤️‍💋‍👨🏿 🏴󠁧󠁢󠁳󠁣󠁴󠁿 1️⃣', 'a\n\tb'])(
  '%s is kept as it is',
  (text) => expect(cleanText(text)).toBe(text.normalize('NFC')),
);
