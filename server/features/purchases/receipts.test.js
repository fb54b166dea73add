import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ok, refused } from '../../testing/server.js';
import { startServerWithStores } from '../../testing/stores/index.js';

const server = await startServerWithStores({ env: { SANDBOX_CREDITS_PER_ACCOUNT: '130' } });
const { redeem, deliver, ledgerOf } = server;

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

for (const store of [server.apple, server.play]) {
  describe(store.name, () => {
    test('each pack grants its credits, times the quantity', async () => {
      const ada = await server.signIn();
      const socket = await ada.connect();
      for (const productId of ['credits_30', 'credits_100', 'credits_300']) {
        await server.buy(store, ada, { productId });
      }
      const sale = await store.sell(ada.id, { quantity: 3 });
      assert.deepEqual(await ok(redeem(ada, sale)), { balance: 520 });
      assert.deepEqual(await ledgerOf(ada), ['pack 30', 'pack 100', 'pack 300', 'pack 90']);
      assert.deepEqual(await socket.next('credits:changed'), { balance: 30 });
      assert.equal((await ok(ada.get('/credits'))).items[0].reason, 'purchase');
    });

    test('the same receipt twice adds credits once, also with a line break after it', async () => {
      const ada = await server.signIn();
      const { claim } = await server.buy(store, ada);
      for (const receipt of [claim.receipt, ` ${claim.receipt}\n`]) {
        assert.deepEqual(await ok(ada.post('/purchases', { ...claim, receipt })), { balance: 30 });
      }
      assert.deepEqual(await ledgerOf(ada), ['pack 30']);
    });

    test('50 copies of a receipt at once, racing its notification, add credits once', async () => {
      const ada = await server.signIn();
      const sale = await store.sell(ada.id);
      const [answers] = await Promise.all([
        times(50, () => ok(redeem(ada, sale))),
        times(5, () => deliver(store.charge(sale))),
      ]);
      assert.deepEqual(answers, Array(50).fill({ balance: 30 }));
      assert.deepEqual(await ledgerOf(ada), ['pack 30']);
    });

    test("another account gets nothing from a receipt, before or after its buyer's use", async () => {
      const [ada, eve] = await times(2, () => server.signIn());
      const sale = await store.sell(ada.id);
      await refused(redeem(eve, sale), 409, 'wrong_account');
      await ok(redeem(ada, sale));
      await refused(redeem(eve, sale), 409, 'wrong_account');
      assert.deepEqual([await ledgerOf(ada), await ledgerOf(eve)], [['pack 30'], []]);
    });

    test('a purchase that names no account goes to exactly one of those who claim it', async () => {
      const members = await times(6, () => server.signIn());
      const sale = await store.sell(null);
      await deliver(store.charge(sale));
      const answers = await Promise.all(members.map((member) => redeem(member, sale)));
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409, 409, 409]);
      assert.deepEqual((await Promise.all(members.map(ledgerOf))).flat(), ['pack 30']);
    });

    test('an unknown product or a made-up receipt grants nothing', async () => {
      const ada = await server.signIn();
      for (const productId of ['credits_9000', 'constructor']) {
        const sale = await store.sell(ada.id, { productId });
        await refused(redeem(ada, sale), 422, 'invalid_receipt');
        await deliver(store.charge(sale));
      }
      const { platform } = (await store.sell(ada.id)).claim;
      for (const receipt of ['nonsense', 'a.b.c', '..', ' ', '{"productId":"credits_300"}']) {
        await refused(ada.post('/purchases', { platform, receipt }), 422, 'invalid_receipt');
      }
      assert.deepEqual(await ledgerOf(ada), []);
    });

    test("the store's notification grants a purchase that the app never reported", async () => {
      const ada = await server.signIn();
      const sale = await store.sell(ada.id);
      await deliver(store.charge(sale));
      assert.deepEqual(await ledgerOf(ada), ['pack 30']);
      assert.deepEqual(await ok(redeem(ada, sale)), { balance: 30 });
    });

    test('sandbox purchases work up to the cap, even at once, and real ones go on', async () => {
      const ada = await server.signIn();
      const first = await server.buy(store, ada, { sandbox: true, productId: 'credits_100' });
      const sales = await times(4, () => store.sell(ada.id, { sandbox: true }));
      const answers = await Promise.all(sales.map((sale) => redeem(ada, sale)));
      const codes = answers.map(({ body }) => body.code ?? 'granted').sort();
      assert.deepEqual(codes, ['granted', ...Array(3).fill('sandbox_limit')]);
      for (const sale of sales) await deliver(store.charge(sale));
      await ok(redeem(ada, first));
      await server.buy(store, ada);
      assert.deepEqual(await ledgerOf(ada), ['pack 100', 'pack 30', 'pack 30']);
    });

    test("a blocked account's purchase waits, and is granted once the block is lifted", async () => {
      const ada = await server.signIn();
      const setStatus = (status) =>
        server.db.updateTable('users').set({ status }).where('id', '=', ada.id).execute();
      const sale = await store.sell(ada.id);
      await setStatus('blocked');
      await refused(redeem(ada, sale), 403, 'blocked');
      await deliver(store.charge(sale));
      assert.deepEqual([await ledgerOf(ada), sale.acknowledged], [[], undefined]);
      await setStatus('active');
      assert.deepEqual(await ok(redeem(ada, sale)), { balance: 30 });
    });
  });
}

test("one store's receipt is worth nothing at the other, and a claim needs a member", async () => {
  const ada = await server.signIn();
  const [{ claim: ios }, { claim: android }] = await Promise.all(
    [server.apple, server.play].map((store) => store.sell(ada.id)),
  );
  await refused(ada.post('/purchases', { ...ios, platform: 'android' }), 422, 'invalid_receipt');
  await refused(ada.post('/purchases', { ...android, platform: 'ios' }), 422, 'invalid_receipt');
  await refused(ada.post('/purchases', { ...ios, platform: 'web' }), 422, 'invalid');
  await refused(server.stranger.post('/purchases', ios), 401, 'unauthorized');
  await server.assertBooksAgree();
});
