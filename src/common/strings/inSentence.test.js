import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inSentence } from './inSentence';

test('an Arabic name is fenced off behind a left-to-right mark, and others are left alone', () => {
  expect(inSentence('نور')).toBe('\u200e\u2068نور\u2069');
  expect(inSentence('Noor')).toBe('Noor');
});

test('no sentence starts with a bare name, from which it would take its direction', () => {
  const bare = readdirSync(__dirname)
    .filter((file) => !file.endsWith('.test.js'))
    .filter((file) => readFileSync(join(__dirname, file), 'utf8').includes('`${name}'));
  expect(bare).toEqual([]);
});
