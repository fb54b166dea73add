import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '../../src/common/rules/index.js';
import { createDice } from '../demo/samples/dice.js';
import { readAmount, readDay, toDecimal } from './payoutInput.js';

test('amounts are read as people type them', () => {
  for (const [currency, amount, ...spellings] of [
    [
      'EUR',
      41250,
      '412,50',
      '412.5',
      ' € 412,50 ',
      '412,50€',
      'eur 412.50',
      '412.5000',
      '４１２.５０',
    ],
    ['EUR', 120000, '1,200.00', '1.200,00', '1 200', '1\u202f200,00', '1’200.00', '1200', '1200.'],
    ['EUR', 5, '0.05', ',05', '0,050'],
    ['EUR', 120000000, '1,200,000', '1.200.000'],
    ['INR', 12000000, '1,20,000', '₹1,20,000.00'],
    ['JPY', 1200, '1,200', '1.200', '¥1200', '1200.00'],
    ['KWD', 1200, '1.200', '1,2', '1.2'],
    ['KWD', 1200500, '1,200.500', '1.200,5'],
    ['KWD', 5, '0.005', '0,005'],
  ]) {
    for (const typed of spellings) {
      assert.deepEqual(readAmount(typed, currency), { amount, currency }, typed);
    }
  }
});

test('an amount that is ambiguous or wrong is refused, with the reason', () => {
  for (const [currency, reason, ...spellings] of [
    ['EUR', /ambiguous. Write 1200 if/, '1,200', '1.200'],
    ['KWD', /ambiguous/, '1,200'],
    ['EUR', /too fine: the smallest is €0.01/, '0.005', '1234.567'],
    ['JPY', /too fine/, '412.50'],
    ['EUR', /not an amount of EUR/, '', '$412', '412 USD', '-5', '1e3', '1,20,0', '12 34', '4.1.2'],
    ['EUR', /more than nothing/, '0', '0,00'],
    ['EUR', /too large/, '9'.repeat(20)],
  ]) {
    for (const typed of spellings) assert.throws(() => readAmount(typed, currency), reason, typed);
  }
});

test('whatever is printed reads back as the same amount', () => {
  const dice = createDice('amounts');
  for (let round = 0; round < 300; round += 1) {
    const amount = Math.ceil(dice.between(1, 9) * 10 ** dice.pick([0, 1, 2, 3, 4, 6, 11]));
    const money = { amount, currency: dice.pick(['EUR', 'JPY', 'KWD']) };
    assert.deepEqual(readAmount(toDecimal(money), money.currency), money);
  }
  assert.deepEqual(
    [41200, 41250].map((amount) => formatMoney({ amount, currency: 'EUR' })),
    ['€412', '€412.50'],
  );
  assert.equal(formatMoney({ amount: 1200, currency: 'JPY' }), '¥1,200');
});

test('a day starts with its year, and must exist', () => {
  assert.equal(readDay(' 2030/7/3 '), '2030-07-03');
  assert.throws(() => readDay('03/07/2030'), /as 2030-07-03/);
  assert.throws(() => readDay('2030-02-30'), /no such day/);
});
