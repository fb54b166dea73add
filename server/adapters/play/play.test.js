import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateKeyPair } from 'jose';
import { ok, refused } from '../../testing/server.js';
import { startServerWithStores, whileFailing } from '../../testing/stores/index.js';

const server = await startServerWithStores();
const { play, redeem, deliver, send, ledgerOf } = server;
const unavailable = (error) => error.body.code === 'unavailable';

test('a pending purchase grants nothing until it is paid', async () => {
  const ada = await server.signIn();
  const sale = await play.sell(ada.id, { state: 'PENDING' });
  await refused(redeem(ada, sale), 409, 'purchase_pending');
  await refused(send(play.charge(sale)), 409, 'purchase_pending');
  assert.deepEqual(await ledgerOf(ada), []);
  sale.state = 'PURCHASED';
  assert.deepEqual(await ok(redeem(ada, sale)), { balance: 30 });
});

test("cancelled, wrong-app and strangers' purchases grant nothing", async () => {
  const ada = await server.signIn();
  const cancelled = await play.sell(ada.id, { state: 'CANCELLED' });
  await refused(redeem(ada, cancelled), 409, 'purchase_refunded');
  const foreign = await play.sell(ada.id, { packageName: 'example.other' });
  await refused(redeem(ada, foreign), 422, 'invalid_receipt');
  const strangers = await play.sell('not one of our ids');
  await refused(redeem(ada, strangers), 409, 'wrong_account');
  for (const sale of [cancelled, foreign, strangers]) await deliver(play.charge(sale));
  assert.deepEqual(await ledgerOf(ada), []);
});

test('a token cannot be respelled into a second purchase', async () => {
  const ada = await server.signIn();
  const { token } = await server.buy(play, ada);
  for (const receipt of [`${token}?a=b`, `${token}#`, `${token}/`, `x/../${token}`]) {
    await refused(ada.post('/purchases', { platform: 'android', receipt }), 422, 'invalid_receipt');
  }
  assert.deepEqual(await ledgerOf(ada), ['pack 30']);
});

test("the product is Google's word, not the notification's", async () => {
  const ada = await server.signIn();
  await deliver(play.charge({ ...(await play.sell(ada.id)), productId: 'credits_300' }));
  assert.deepEqual(await ledgerOf(ada), ['pack 30']);
});

test('a store that is down, or refuses our key, means "try again" and logs no token', async () => {
  const ada = await server.signIn();
  const sale = await play.sell(ada.id);
  for (const failure of [503, 500, 429, 401, 403, 'hang up']) {
    await whileFailing(play.service, failure, async () => {
      await refused(redeem(ada, sale), 503, 'unavailable');
      await refused(send(play.charge(sale)), 503, 'unavailable');
    });
  }
  assert.deepEqual(await ledgerOf(ada), []);
  assert.deepEqual(await ok(redeem(ada, sale)), { balance: 30 });
  assert.match(server.logged.join(), /A call to Google Play failed: 403/);
  assert.ok(!server.logged.join().includes(sale.token));
});

test("a 400 for our own key is not taken for Google's verdict on the purchase", async () => {
  const store = play.adapterWith(() => Promise.reject({ status: 400, name: 'invalid_grant' }));
  await assert.rejects(store.verifyReceipt((await play.sell(null)).token), unavailable);
});

test("while Google's signing keys cannot be read, a notification is to be repeated", async () => {
  const refund = await play.refund(await play.sell(null));
  const push = { body: refund.body, ...refund.headers };
  for (const failure of [503, 'hang up']) {
    await whileFailing(play.service, failure, () =>
      assert.rejects(play.adapterWith().readNotification(push), unavailable),
    );
  }
});

test('a grant is acknowledged; if that fails, the notification is repeated until it works', async () => {
  const ada = await server.signIn();
  assert.equal((await server.buy(play, ada)).acknowledged, true);
  const sale = await server.buy(play, ada, { failAcknowledge: true });
  await refused(send(play.charge(sale)), 503, 'unavailable');
  sale.failAcknowledge = false;
  await deliver(play.charge(sale));
  assert.equal(sale.acknowledged, true);
  assert.deepEqual(await ledgerOf(ada), ['pack 30', 'pack 30']);
});

test('a full refund counts even while the lookup still says "purchased"', async () => {
  const ada = await server.signIn();
  const sale = await play.sell(ada.id);
  await deliver(play.refund({ ...sale }));
  await refused(redeem(ada, sale), 409, 'purchase_refunded');
});

test('only our own subscription can push a notification', async () => {
  const ada = await server.signIn();
  const sale = await play.sell(ada.id);
  for (const forgery of [
    { key: (await generateKeyPair('RS256')).privateKey },
    { claims: { email: 'someone@else.example' } },
    { claims: { email_verified: false } },
    { claims: { aud: 'https://else.example' } },
    { claims: { iss: 'https://else.example' } },
    { claims: { exp: 1 } },
  ]) {
    await refused(send(play.charge(sale, forgery)), 401, 'unauthorized');
  }
  await refused(send({ ...(await play.charge(sale)), headers: {} }), 401, 'unauthorized');
  assert.deepEqual(await ledgerOf(ada), []);
});

test('tests, other apps and subscriptions are taken and change nothing', async () => {
  const ada = await server.signIn();
  const { token: purchaseToken } = await server.buy(play, ada);
  const voided = { purchaseToken, productType: 2, refundType: 1 };
  for (const fields of [
    { testNotification: { version: '1.0' } },
    { packageName: 'example.other', voidedPurchaseNotification: voided },
    { voidedPurchaseNotification: { ...voided, productType: 1 } },
    { oneTimeProductNotification: { notificationType: 2, purchaseToken } },
  ]) {
    await deliver(play.push(fields));
  }
  const garbled = { ...(await play.push({})), body: { message: { data: 'not JSON' } } };
  await refused(send(garbled), 400, 'bad_request');
  assert.deepEqual(await ledgerOf(ada), ['pack 30']);
});
