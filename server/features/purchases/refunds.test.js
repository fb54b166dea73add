import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '../../platform/clock.js';
import { ok, refused } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';

const server = await startServerWithStores();
const { apple, play, buy, redeem, deliver, ledgerOf } = server;

const entries = () => server.db.selectFrom('creditLedger').selectAll();
const balanceOf = async (member) => (await ok(member.get('/credits'))).balance;
const giftStatuses = async (member) =>
  (await ok(member.get('/gifts?box=sent'))).items.map(({ status }) => status).reverse();

/** Sends a gift to someone new, who may answer it. */
async function spend(sender, giftTypeId, answer) {
  const recipient = await server.member();
  const { id } = await ok(server.gift(sender, recipient, { giftTypeId }));
  if (answer) await ok(recipient.post(`/gifts/${id}/${answer}`));
  return { id, recipient };
}

async function uncoveredOf({ id }) {
  const { rows } = await sql`
    select coalesce(sum(claimed - taken), 0) as credits
    from store_refunds join store_purchases on store_purchases.id = purchase_id where user_id = ${id}
  `.execute(server.db);
  return rows[0].credits;
}

for (const store of [apple, play]) {
  describe(store.name, () => {
    test('a refund takes the credits back once, however often it is sent', async () => {
      const ada = await server.signIn();
      const sale = await buy(store, ada);
      await buy(store, ada, { productId: 'credits_100' });
      const refund = await store.refund(sale);
      await Promise.all(Array.from({ length: 10 }, () => deliver(refund)));
      await deliver(store.charge(sale));
      assert.deepEqual(await ok(redeem(ada, sale)), { balance: 100 });
      assert.deepEqual(await ledgerOf(ada), ['pack 30', 'pack 100', 'store_refund -30']);
      assert.equal((await ok(ada.get('/credits'))).items[0].reason, 'refund');
    });

    test('a refund that comes before its purchase blocks the grant', async () => {
      const ada = await server.signIn();
      const sale = await store.sell(ada.id);
      const charge = await store.charge(sale);
      await deliver(store.refund(sale));
      await deliver(charge);
      await refused(redeem(ada, sale), 409, 'purchase_refunded');
      assert.deepEqual(await ledgerOf(ada), []);
    });

    test('partial refunds take their share, and a late one changes nothing', async () => {
      const ada = await server.signIn();
      const sale = await buy(store, ada, { quantity: 3 });
      const first = await store.refund(sale, 1);
      await deliver(first);
      await deliver(store.refund(sale, 2));
      await deliver(first);
      assert.equal(await balanceOf(ada), 30);
      await deliver(store.refund(sale));
      assert.deepEqual(await ledgerOf(ada), ['pack 90', ...Array(3).fill('store_refund -30')]);
    });

    test('a partial refund before its purchase leaves the part that was paid for', async () => {
      const ada = await server.signIn();
      const sale = await store.sell(ada.id, { quantity: 4 });
      await deliver(store.refund(sale, 1));
      assert.deepEqual(await ok(redeem(ada, sale)), { balance: 90 });
    });

    test('waiting gifts expire, newest first, only until the refund is covered', async () => {
      const ada = await server.member();
      const sale = await buy(store, ada);
      await buy(store, ada);
      for (const giftType of ['cocktail', 'rose', 'cocktail']) await spend(ada, giftType);
      const newest = await spend(ada, 'kitten');
      const socket = await newest.recipient.connect();
      await deliver(store.refund(sale));
      assert.deepEqual(await giftStatuses(ada), ['sent', 'sent', 'expired', 'expired']);
      assert.deepEqual([await balanceOf(ada), await uncoveredOf(ada)], [0, 0]);
      assert.equal((await socket.next('gift:updated')).status, 'expired');
    });

    test('buy, gift, refund and wait mints nothing', async () => {
      const ada = await server.member();
      const sale = await buy(store, ada);
      await spend(ada, 'cocktail');
      await deliver(store.refund(sale));
      server.clock.advance(8 * DAY);
      await server.runJobs();
      assert.equal(await balanceOf(ada), 0);
    });

    test('what was spent for good is uncovered, and never taken from a later pack', async () => {
      const ada = await server.member();
      const sale = await buy(store, ada);
      await spend(ada, 'rose', 'accept');
      await spend(ada, 'kitten', 'decline');
      const refund = await store.refund(sale);
      await deliver(refund);
      assert.deepEqual([await balanceOf(ada), await uncoveredOf(ada)], [0, 15]);
      await buy(store, ada);
      await deliver(refund);
      assert.deepEqual([await balanceOf(ada), await uncoveredOf(ada)], [30, 15]);
    });

    test('a refund racing gifts and an answer leaves no credits behind', async () => {
      const ada = await server.member();
      const sale = await buy(store, ada);
      const { id, recipient } = await spend(ada, 'rose');
      const others = await Promise.all([1, 2, 3].map(() => server.member()));
      const [, answer] = await Promise.all([
        deliver(store.refund(sale)),
        recipient.post(`/gifts/${id}/accept`),
        ...others.map((other) => server.gift(ada, other)),
      ]);
      const spent = answer.status === 200 ? 10 : 0;
      assert.deepEqual([await balanceOf(ada), await uncoveredOf(ada)], [0, spent]);
      assert.ok(!(await giftStatuses(ada)).includes('sent'));
    });

    test('an erased account is still refunded, and its receipts serve nobody else', async () => {
      const ada = await server.signIn();
      const [used, unused] = [await buy(store, ada), await store.sell(ada.id)];
      const unbound = await store.sell(null);
      await ok(redeem(ada, unbound));
      await ok(ada.delete('/me'));
      await deliver(store.charge(unused));
      assert.deepEqual(await ledgerOf(ada), ['pack 30', 'pack 30']);
      const { id: entryId } = await entries().where('userId', '=', ada.id).executeTakeFirst();
      server.clock.advance(30 * DAY);
      await server.runJobs();
      const erased = { id: (await entries().where('id', '=', entryId).executeTakeFirst()).userId };

      const again = await server.signIn(ada.email);
      for (const sale of [used, unused, unbound]) {
        await refused(redeem(again, sale), 409, 'wrong_account');
        await deliver(store.charge(sale));
      }
      await deliver(store.refund(used));
      assert.deepEqual(await ledgerOf(erased), ['pack 30', 'pack 30', 'store_refund -30']);
      const kept = JSON.stringify(
        await server.db.selectFrom('storePurchases').selectAll().execute(),
      );
      assert.ok(!kept.includes(ada.id) && !kept.includes(used.claim.receipt));
    });
  });
}

describe('a reversal', () => {
  test('returns what was taken, once, and clears what was uncovered', async () => {
    const ada = await server.member();
    const sale = await buy(apple, ada);
    await spend(ada, 'cocktail', 'decline');
    await deliver(apple.refund(sale));
    const reversal = await apple.reverse(sale);
    await Promise.all([reversal, reversal, apple.reverse(sale)].map(deliver));
    assert.deepEqual((await ledgerOf(ada)).slice(2), ['store_refund -10', 'refund_reversal 10']);
    assert.equal(await uncoveredOf(ada), 0);
  });

  test('wins over the older refund that arrives after it, but not over a newer one', async () => {
    const ada = await server.signIn();
    const sale = await buy(apple, ada);
    const [refund, reversal] = [await apple.refund(sale), await apple.reverse(sale)];
    await deliver(reversal);
    await deliver(refund);
    assert.deepEqual(await ledgerOf(ada), ['pack 30']);
    await deliver(apple.refund(sale));
    await deliver(reversal);
    assert.deepEqual(await ledgerOf(ada), ['pack 30', 'store_refund -30']);
  });

  test('grants a purchase that its refund had blocked', async () => {
    const ada = await server.signIn();
    const sale = await apple.sell(ada.id);
    await deliver(apple.refund(sale));
    await deliver(apple.reverse(sale));
    assert.deepEqual(await ledgerOf(ada), ['pack 30']);
  });
});

test('the books agree after all of that', () => server.assertBooksAgree());
