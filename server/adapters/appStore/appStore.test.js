import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UnsecuredJWT } from 'jose';
import { createChain, rootOf } from '../../demo/store/chain.js';
import { ok, refused } from '../../testing/server.js';
import { APP } from '../../testing/stores/appStore.js';
import { startServerWithStores } from '../../testing/stores/index.js';
import { startLoopback } from '../../testing/loopback.js';
import { appStore } from './index.js';

const server = await startServerWithStores();
const { apple, redeem, ledgerOf } = server;
const otherChain = await createChain();
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

test('forged, altered, unsigned, wrong-app and wrong-kind receipts grant nothing', async () => {
  const ada = await server.signIn();
  const { transaction, claim } = await apple.sell(ada.id);
  const [header, payload, signature] = claim.receipt.split('.');
  const signed = async (fields) => (await apple.sell(ada.id, fields)).claim.receipt;
  const receipts = {
    'another chain': await signed({ signer: otherChain }),
    "Apple's certificates, another key": await apple
      .sign(transaction, otherChain)
      .then((forged) => [header, ...forged.split('.').slice(1)].join('.')),
    altered: `${header}.${encode({ ...transaction, productId: 'credits_300' })}.${signature}`,
    'no signature': `${header}.${payload}.`,
    'algorithm none': new UnsecuredJWT(transaction).encode(),
    'unsigned, from Xcode': new UnsecuredJWT({ ...transaction, environment: 'Xcode' }).encode(),
    'signed, for local testing': await signed({ environment: 'LocalTesting' }),
    'another app': await signed({ bundleId: 'example.other' }),
    'a subscription': await signed({ type: 'Auto-Renewable Subscription' }),
    'a notification': (await apple.charge({ transaction })).body.signedPayload,
  };
  for (const [kind, receipt] of Object.entries(receipts)) {
    const { body } = await ada.post('/purchases', { platform: 'ios', receipt });
    assert.equal(body.code, 'invalid_receipt', kind);
  }
  assert.deepEqual(await ledgerOf(ada), []);
});

test('a revoked receipt grants nothing, and then neither does a copy saved earlier', async () => {
  const ada = await server.signIn();
  const sale = await apple.sell(ada.id);
  const receipt = await apple.sign({ ...sale.transaction, revocationDate: Date.now() });
  await refused(ada.post('/purchases', { platform: 'ios', receipt }), 409, 'purchase_refunded');
  await refused(redeem(ada, sale), 409, 'purchase_refunded');
  assert.deepEqual(await ledgerOf(ada), []);
});

test('a transaction signed afresh is the same purchase, but not in another environment', async () => {
  const ada = await server.signIn();
  const { transactionId } = (await server.buy(apple, ada)).transaction;
  assert.equal((await ok(redeem(ada, await apple.sell(ada.id, { transactionId })))).balance, 30);
  const sandbox = await server.buy(apple, ada, { transactionId, sandbox: true });
  await server.deliver(apple.refund(sandbox));
  assert.deepEqual(await ledgerOf(ada), ['pack 30', 'pack 30', 'store_refund -30']);
});

test('a notification counts only if it and its transaction are signed for this app', async () => {
  const ada = await server.signIn();
  const sale = await server.buy(apple, ada);
  for (const forgery of [
    { signer: otherChain },
    { innerSigner: otherChain },
    { data: { bundleId: 'example.other' } },
    { data: { appAppleId: 42 } },
    { data: { signedTransactionInfo: undefined } },
  ]) {
    await refused(server.send(apple.notification('REFUND', sale, forgery)), 401, 'unauthorized');
  }
  await refused(server.stranger.post('/store-notifications/apple', {}), 422, 'invalid');
  assert.deepEqual(await ledgerOf(ada), ['pack 30']);
});

test('notifications that are not refunds or purchases are taken and change nothing', async () => {
  const ada = await server.signIn();
  const sale = await server.buy(apple, ada);
  for (const type of ['CONSUMPTION_REQUEST', 'REFUND_DECLINED', 'TEST', 'SOMETHING_NEW']) {
    await server.deliver(apple.notification(type, sale));
  }
  assert.deepEqual(await ledgerOf(ada), ['pack 30']);
});

test('while certificates cannot be checked, the answer is "try again"', async () => {
  const responder = await startLoopback(() => [503, {}]);
  const signer = await createChain({ ocspUrl: responder.url });
  const store = appStore({ root: rootOf(signer), checkRevocation: true, ...APP }, () => []);
  const sale = await apple.sell(null, { signer });
  const unavailable = (error) => error.body.code === 'unavailable';
  await assert.rejects(store.verifyReceipt(sale.claim.receipt), unavailable);
  const notification = await apple.notification('REFUND', sale, { signer });
  await assert.rejects(store.readNotification(notification), unavailable);
});
