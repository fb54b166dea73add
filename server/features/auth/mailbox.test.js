import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailboxOf } from './mailbox.js';

test('every spelling of a mailbox gives the same one', () => {
  for (const [alias, mailbox] of [
    ['ada+dates+2@example.com', 'ada@example.com'],
    ['a.da+x@googlemail.com', 'ada@gmail.com'],
    ['a.da@ｇｍａｉｌ.ｃｏｍ', 'ada@gmail.com'],
    ['ada@bücher.example', 'ada@xn--bcher-kva.example'],
    ['ada@xn--bcher-kva.example', 'ada@xn--bcher-kva.example'],
  ]) {
    assert.equal(mailboxOf(alias), mailbox);
  }
});

test("other people's addresses stay apart", () => {
  for (const email of ['a.da@example.com', 'anne-marie@yahoo.fr', '+49@example.com']) {
    assert.equal(mailboxOf(email), email);
  }
});
