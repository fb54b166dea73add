import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDice } from '../../demo/samples/dice.js';
import { HOUR } from '../../platform/clock.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { selectCharities } from '../charities/charities.js';
import { monthlyStatement } from '../charities/statement.js';
import { expireGifts } from '../gifts/jobs.js';
import { createBuyer } from './testing/buyer.js';
import { createBooks } from './testing/model.js';

const SEED = process.env.MODEL_SEED ?? '1';
const OPERATIONS = Number(process.env.MODEL_OPERATIONS ?? 1200);
const BUYERS = 8;
/** Buyers act at the same time, and the clock moves between rounds. */
const STEPS_PER_ROUND = 10;

const server = await startServerWithStores({ env: { SANDBOX_CREDITS_PER_ACCOUNT: '1000000000' } });
const { db, clock } = server;

/** Everyone's nth gift goes to the same member, who is made when first needed. */
function createRecipients() {
  const recipients = [];
  return async (index) => (await (recipients[index] ??= server.member())).id;
}

async function checkTallies(books) {
  for (const { id, tally } of await selectCharities({ db }).execute()) {
    assert.equal(tally, books.tallies.get(id) ?? 0);
  }
}

async function checkStatement({ monthly }, month) {
  const statement = await monthlyStatement(db, month);
  const expected = (name) => monthly.get(`${month} ${name}`) ?? 0;
  for (const { id, credits } of statement.charities) assert.equal(credits, expected(id), month);
  assert.equal(statement.sandboxCredits, expected('sandbox'), month);
  assert.equal(statement.uncoveredRefunds, expected('uncovered'), month);
}

test(`${OPERATIONS} random operations agree with a model (seed ${SEED})`, async (t) => {
  const books = createBooks(clock);
  const thief = await server.signIn();
  const charityIds = (await Promise.all([1, 2, 3].map(() => server.charity()))).map(({ id }) => id);
  const world = { server, books, charityIds, thiefId: thief.id, recipientAt: createRecipients() };
  const buyers = [];
  while (buyers.length < BUYERS) {
    const dice = createDice(`${SEED} buyer ${buyers.length}`);
    buyers.push(createBuyer({ ...world, dice, id: (await server.member()).id }));
  }

  const counts = {};
  const count = (name, times = 1) => (counts[name] = (counts[name] ?? 0) + times);
  const months = new Set();
  const dice = createDice(SEED);
  for (let done = 0; done < OPERATIONS; done += BUYERS * STEPS_PER_ROUND) {
    await Promise.all(
      buyers.map(async (buyer) => {
        for (let step = 0; step < STEPS_PER_ROUND; step += 1) count(await buyer.step());
      }),
    );
    months.add(books.month());
    clock.advance(dice.pick([0, 1, 24, 72, 96, 168]) * HOUR);
    // The expiry job is late half of the time.
    if (dice.chance(0.5)) {
      await expireGifts.run(server.context);
      for (const { account } of buyers) account.expireOverdue();
    }
    for (const buyer of buyers) await buyer.checkBalance('time passed');
    await checkTallies(books);
  }

  for (const month of months) await checkStatement(books, month);
  assert.deepEqual(await server.ledgerOf(thief), []);
  await server.assertBooksAgree();

  const rareCases = buyers.flatMap(({ account }) => [...account.seen]);
  for (const [name, times] of rareCases) count(name, times);
  t.diagnostic(JSON.stringify({ months: months.size, ...counts }));
  assert.equal(new Set(rareCases.map(([name]) => name)).size, 5, 'Every rare case came up');
});
