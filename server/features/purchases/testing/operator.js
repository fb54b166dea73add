import assert from 'node:assert/strict';
import { pay } from '../../../testing/stores/payouts.js';
import { editCharity } from '../../charities/charities.js';
import { loadImpact } from '../../impact/impact.js';
import { voidPayout } from '../../payouts/record.js';
import { setPledge } from '../../pledges/pledges.js';
import { outcomeOf } from './buyer.js';

const PLEDGES = [
  { amount: 5, currency: 'EUR' },
  { amount: 7, currency: 'EUR' },
  { amount: 8, currency: 'JPY' },
  { amount: 13, currency: 'KWD' },
  null,
];

const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);

/** An operator who acts at random, on the server and on the model alike, and makes mistakes. */
export function createOperator({ server, books, dice, charities }) {
  const { context } = server;
  const paid = new Set();
  const payouts = [];

  const months = () =>
    [...books.pledged].map(([key, amount]) => {
      const [charityId, currency, month] = key.split(' ');
      return { key, charityId, currency, month, amount };
    });

  async function changePledge(pledge = dice.pick(PLEDGES)) {
    await setPledge(context.scope(), pledge);
    books.pledge = pledge;
    return 'pledge changes';
  }

  async function toggleCharity() {
    const [{ id } = dice.pick(charities)] = charities.filter((one) => books.closed.has(one.id));
    const active = books.closed.delete(id);
    if (!active) books.closed.add(id);
    await editCharity(context, id, { active });
    return active ? 'charities activated' : 'charities deactivated';
  }

  async function payOut() {
    const target = dice.pick(months().slice(-16));
    if (!target) return 'nothing to pay';
    const { charityId, currency, month } = target;
    const covered = months().filter(
      (row) =>
        row.key.startsWith(`${charityId} ${currency}`) && row.month <= month && !paid.has(row.key),
    );
    const error = dice.pick([0, 0, 0, 25, -1]);
    const isRight = month < books.month() && !paid.has(target.key) && error >= 0;
    const charity = charities.find(({ id }) => id === charityId);
    const recording = pay(server, charity, month, sum(covered) + error, { currency });
    assert.equal(await outcomeOf(recording), isRight ? 'ok' : 'invalid');
    if (!isRight) return 'payouts refused';
    covered.forEach(({ key }) => paid.add(key));
    payouts.push({ id: (await recording).id, charityId, currency, covered, amount: error });
    return 'payouts';
  }

  async function voidOne() {
    const payout = dice.pick(payouts);
    if (!payout) return 'nothing to void';
    await context.transact((tx) => voidPayout(tx, payout.id, 'A mistake'));
    payouts.splice(payouts.indexOf(payout), 1);
    payout.covered.forEach(({ key }) => paid.delete(key));
    return 'payouts voided';
  }

  /** For every charity and currency, what answered gifts pledged is owed or paid, to the unit. */
  async function checkImpact() {
    const finished = months().filter(({ month }) => month < books.month());
    const { charities: totals } = await loadImpact(context.scope(), { limit: 1 });
    const accounts = new Set(finished.map(({ charityId, currency }) => `${charityId} ${currency}`));
    assert.deepEqual(new Set(totals.map(({ id, currency }) => `${id} ${currency}`)), accounts);
    for (const total of totals) {
      const isTheirs = (row) => row.charityId === total.id && row.currency === total.currency;
      const theirs = finished.filter(isTheirs);
      assert.equal(total.owed + total.paid, sum(theirs));
      assert.equal(total.paid, sum(theirs.filter(({ key }) => paid.has(key))));
      assert.equal(total.extra, sum(payouts.filter(isTheirs)));
    }
  }

  return {
    begin: () => changePledge(PLEDGES[0]),
    checkImpact,
    /** Does one random thing, and gives its name. */
    step: () => dice.pick([changePledge, toggleCharity, voidOne, ...Array(7).fill(payOut)])(),
  };
}
