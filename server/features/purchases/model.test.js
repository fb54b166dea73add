import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDice } from '../../demo/samples/dice.js';
import { HOUR } from '../../platform/clock.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { eraseDeletedAccounts } from '../account/erase.js';
import { deleteAccount } from '../account/withdraw.js';
import { selectCharities } from '../charities/charities.js';
import { monthlyStatement } from '../charities/statement.js';
import { expireGifts } from '../gifts/jobs.js';
import { createBuyer } from './testing/buyer.js';
import { createBooks } from './testing/model.js';
import { createOperator } from './testing/operator.js';

const SEED = process.env.MODEL_SEED ?? '1';
const OPERATIONS = Number(process.env.MODEL_OPERATIONS ?? 1200);
const BUYERS = 8;
/** Buyers act at the same time, and the clock moves between rounds. */
const STEPS_PER_ROUND = 10;
const OPERATOR_STEPS_PER_ROUND = 4;

const server = await startServerWithStores({ env: { SANDBOX_CREDITS_PER_ACCOUNT: '1000000000' } });
const { db, clock } = server;

/** Everyone's nth gift goes to the same member, who is made when first needed. */
const recipients = [];
const recipientAt = async (index) => (await (recipients[index] ??= server.member())).id;

async function deleteRecipient(index, buyers) {
  const id = await recipientAt(index);
  await server.context.transact((tx) => deleteAccount(tx, id));
  recipients[index] = undefined;
  for (const buyer of buyers) buyer.lose(id);
}

async function checkTallies(books) {
  for (const { id, tally } of await selectCharities({ db }).execute()) {
    assert.equal(tally, books.tallies.get(id) ?? 0);
  }
}

async function checkStatement({ monthly, pledged }, month) {
  const statement = await monthlyStatement(db, month);
  const expected = (name) => monthly.get(`${month} ${name}`) ?? 0;
  for (const { id, credits } of statement.charities) assert.equal(credits, expected(id), month);
  assert.deepEqual(
    new Map(statement.pledges.map((row) => [`${row.id} ${row.currency} ${month}`, row.amount])),
    new Map([...pledged].filter(([key]) => key.endsWith(month))),
  );
  assert.equal(statement.sandboxCredits, expected('sandbox'), month);
  assert.equal(statement.uncoveredRefunds, expected('uncovered'), month);
}

const RARE_CASES = [
  ...['gifts expired by time', 'gifts expired by a refund', 'gifts of mixed credits'],
  ...['refunds covered', 'refunds not covered', 'refunds reversed'],
  ...['buyers deleted', 'recipients deleted', 'pledge changes', 'charities deactivated'],
  ...['payouts', 'payouts refused', 'payouts voided'],
];

test(`${OPERATIONS} random operations agree with a model (seed ${SEED})`, async (t) => {
  const books = createBooks(clock);
  const dice = createDice(SEED);
  const thief = await server.signIn();
  const charities = await Promise.all([1, 2, 3, 4].map(() => server.charity()));
  const charityIds = charities.map(({ id }) => id);
  const world = { server, books, charityIds, thiefId: thief.id, recipientAt };
  const operator = createOperator({ server, books, dice, charities });
  const accounts = [];
  async function newBuyer() {
    const { id } = await server.member();
    const buyer = createBuyer({ ...world, id, dice: createDice(`${SEED} ${accounts.length}`) });
    accounts.push(buyer.account);
    return buyer;
  }
  const buyers = [];
  while (buyers.length < BUYERS) buyers.push(await newBuyer());
  await operator.begin();

  const counts = {};
  const count = (name, times = 1) => (counts[name] = (counts[name] ?? 0) + times);
  const months = new Set();
  for (let done = 0; done < OPERATIONS; done += BUYERS * STEPS_PER_ROUND) {
    await Promise.all(
      buyers.map(async (buyer) => {
        for (let step = 0; step < STEPS_PER_ROUND; step += 1) count(await buyer.step());
      }),
    );
    // New buyers keep balances small, so that refunds go on finding too little.
    if (dice.chance(0.5)) {
      await buyers.shift().leave();
      buyers.push(await newBuyer());
      count('buyers deleted');
    }
    if (dice.chance(0.3)) {
      await deleteRecipient(dice.pick([...recipients.keys()]), buyers);
      count('recipients deleted');
    }
    months.add(books.month());
    clock.advance(dice.pick([0, 1, 24, 96, 168, 336]) * HOUR);
    // The jobs are late half of the time.
    if (dice.chance(0.5)) {
      await expireGifts.run(server.context);
      await eraseDeletedAccounts.run(server.context);
      for (const { account } of buyers) account.expireOverdue();
    }
    for (let step = 0; step < OPERATOR_STEPS_PER_ROUND; step += 1) count(await operator.step());
    for (const buyer of buyers) await buyer.checkBalance('time passed');
    await checkTallies(books);
    await operator.checkImpact();
  }

  clock.advance(31 * 24 * HOUR);
  await operator.checkImpact();
  for (const month of months) await checkStatement(books, month);
  assert.deepEqual(await server.ledgerOf(thief), []);
  await server.assertBooksAgree();

  for (const [name, times] of accounts.flatMap(({ seen }) => [...seen])) count(name, times);
  t.diagnostic(JSON.stringify({ months: months.size, ...counts }));
  assert.deepEqual(
    RARE_CASES.filter((name) => !counts[name]),
    [],
    'Every rare case came up',
  );
  assert.ok(counts['refunds not covered'] >= OPERATIONS / 500);
});
