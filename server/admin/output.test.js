import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printTable } from './output.js';

test('a table of a very long log is aligned to its widest cell', (t) => {
  const lines = [];
  const { log } = console;
  t.after(() => (console.log = log));
  console.log = (line) => lines.push(line);
  printTable(
    ['Row'],
    Array.from({ length: 200_000 }, (_, index) => [index]),
  );
  assert.deepEqual([lines[0], lines[1], lines.at(-1)], ['   Row', '     0', '199999']);
});
