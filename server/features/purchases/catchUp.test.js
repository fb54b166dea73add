import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '../../platform/clock.js';
import { startServerWithStores, whileFailing } from '../../testing/stores/index.js';
import { catchUpJobs } from './jobs.js';

const server = await startServerWithStores();
const { apple, play, buy, ledgerOf } = server;

for (const store of [apple, play]) {
  const job = catchUpJobs.find(({ name }) => name.includes(store.name));

  describe(store.name, () => {
    test('lost refunds are found, over several pages, and applied once', async () => {
      const ada = await server.signIn();
      for (let count = 0; count < 4; count += 1) await store.refund(await buy(store, ada));
      await store.refund(await buy(store, ada, { quantity: 3 }), 1);
      await server.runJobs();
      await server.runJobs();
      assert.deepEqual((await ledgerOf(ada)).slice(5), Array(5).fill('store_refund -30'));
    });

    test('a run that fails leaves its period to the next, days later', async () => {
      const ada = await server.signIn();
      await store.refund(await buy(store, ada));
      server.clock.advanceReal(3 * DAY);
      await whileFailing(store.service, 503, () =>
        assert.rejects(job.run(server.context), { status: 503 }),
      );
      assert.deepEqual(await ledgerOf(ada), ['pack 30']);
      await job.run(server.context);
      assert.deepEqual(await ledgerOf(ada), ['pack 30', 'store_refund -30']);
      server.clock.advanceReal(-3 * DAY);
      await job.run(server.context);
    });
  });
}

test("a lost purchase and a lost reversal are found in the App Store's history", async () => {
  const ada = await server.signIn();
  const sale = await buy(apple, ada);
  await server.deliver(apple.refund(sale));
  await apple.reverse(sale);
  await apple.charge(await apple.sell(ada.id, { productId: 'credits_100' }));
  await server.runJobs();
  assert.deepEqual((await ledgerOf(ada)).slice(2), ['refund_reversal 30', 'pack 100']);
  await server.assertBooksAgree();
});

test("Apple's 401 before the first release is told apart from a bad key", async () => {
  const job = catchUpJobs.find(({ name }) => name.includes(apple.name));
  const ada = await server.signIn();
  await apple.refund(await buy(apple, ada));
  await whileFailing(apple.service, 401, async () => {
    await job.run(server.context);
    assert.match(server.logged.at(-1), /until the app's first release/);
    await whileFailing(apple.sandboxService, 401, () =>
      assert.rejects(job.run(server.context), /refuses our key/),
    );
  });
  await job.run(server.context);
  assert.deepEqual(await ledgerOf(ada), ['pack 30', 'store_refund -30']);
});

test('a notification that does not verify fails the run, but holds up no other', async () => {
  const ada = await server.signIn();
  const sale = await buy(apple, ada);
  await apple.notification('REFUND', sale, { data: { appAppleId: 42 } });
  await apple.refund(sale);
  await assert.rejects(server.runJobs(), /1 of the App Store's history did not verify/);
  assert.deepEqual(await ledgerOf(ada), ['pack 30', 'store_refund -30']);
});
