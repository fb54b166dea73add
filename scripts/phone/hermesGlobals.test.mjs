import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMissingGlobals } from './hermesGlobals.mjs';

test('a global or a built-in that phones lack is found, and those that they have are not', async () => {
  const lacking = [
    'structuredClone({})',
    'new TextDecoder()',
    'globalThis.localStorage',
    'new Intl.Segmenter()',
    'AbortSignal.timeout(1)',
    '[].toSorted()',
    'Iterator.from([])',
  ];
  const present = ['new URL("a:b")', 'new Intl.DateTimeFormat()', '<a />', '[].at(-1)'];
  const found = await findMissingGlobals({ 'app.js': [...lacking, ...present].join(';\n') });
  assert.deepEqual(
    found.map((problem) => problem.split(' ')[0]),
    lacking.map((_, index) => `app.js:${index + 1}`),
  );
});
