import { EventEmitter, once } from 'node:events';
import { Platform } from 'react-native';
import { appStore, asyncStorage } from '../../../jest/fakes';
import { connectBilling } from './billing';

const USER_ID = '7b0f6c1e-52d4-4a37-9d0b-3f1f0c8e2a11';

async function launch() {
  const events = new EventEmitter();
  const billing = await connectBilling((outcome) => events.emit('outcome', outcome));
  const outcomeOf = async (action) =>
    (await Promise.all([once(events, 'outcome'), action()]))[0][0];
  return { billing, outcomeOf, buy: () => outcomeOf(() => billing.buy('credits_30', USER_ID)) };
}

test('prices are the store’s, and a product it lacks has none', async () => {
  const { billing } = await launch();
  expect(await billing.prices(['credits_30', 'credits_7'])).toEqual({ credits_30: '$2.99' });
});

test('a purchase is bound to the account and stays unfinished until told', async () => {
  appStore.issueReceipt = ({ productId, accountId }) => `${productId} for ${accountId}`;
  const { billing, buy } = await launch();

  const { status, purchase } = await buy();

  expect(status).toBe('purchased');
  expect(purchase).toMatchObject({ platform: Platform.OS, receipt: `credits_30 for ${USER_ID}` });
  expect(await billing.unfinished()).toEqual([purchase]);
  await billing.finish(purchase);
  expect(await billing.unfinished()).toEqual([]);
  expect(asyncStorage.dump()).not.toContain(purchase.receipt);
});

test.each([true, false])('a relaunch finds it (the store lists receipts: %s)', async (lists) => {
  const first = await launch();
  const { purchase } = await first.buy();
  await first.billing.close();
  appStore.listsReceipts = lists;

  const { billing } = await launch();

  expect(await billing.unfinished()).toEqual([purchase]);
  expect(appStore.purchaseListeners.size).toBe(1);
});

test('a receipt that never reached the app is found in the store’s history', async () => {
  const { purchaseToken } = await appStore.addUnfinished({ productId: 'credits_100' });
  appStore.listsReceipts = false;
  const { billing } = await launch();
  expect(await billing.unfinished()).toMatchObject([{ receipt: purchaseToken }]);
});

test('a full disk does not lose a purchase', async () => {
  asyncStorage.failure = new Error('Disk full');
  const { buy } = await launch();
  expect((await buy()).status).toBe('purchased');
});

test('finishing twice is harmless, but a store failure is not hidden', async () => {
  const { billing, buy } = await launch();
  const { purchase } = await buy();
  appStore.finishError = 'network-error';
  await expect(billing.finish(purchase)).rejects.toMatchObject({ code: 'network-error' });

  appStore.finishError = null;
  await billing.finish(purchase);
  await billing.finish(purchase);
  expect(appStore.finished).toHaveLength(1);
});

test.each([
  ['user-cancelled', { status: 'cancelled' }],
  ['network-error', { status: 'failed', code: 'network-error' }],
  ['pending', { status: 'pending' }],
])('%s leaves nothing to submit', async (ending, outcome) => {
  appStore.nextOutcome = ending;
  const { billing, buy } = await launch();
  expect(await buy()).toEqual(outcome);
  expect(await billing.unfinished()).toEqual([]);
});

test('a pending payment arrives once it is approved', async () => {
  appStore.nextOutcome = 'pending';
  const { buy, outcomeOf } = await launch();
  await buy();
  expect((await outcomeOf(appStore.approvePending)).status).toBe('purchased');
});

test('buying a pack that is still owned hands back the earlier purchase', async () => {
  const { buy } = await launch();
  const earlier = await buy();
  appStore.nextOutcome = 'already-owned';
  expect(await buy()).toEqual(earlier);
});

test('prices, purchases and finishing all work again after the store’s service drops', async () => {
  const { billing, buy } = await launch();
  appStore.dropConnection();
  expect(await billing.prices(['credits_30'])).toEqual({ credits_30: '$2.99' });
  appStore.dropConnection();
  const { purchase } = await buy();
  appStore.dropConnection();
  expect(await billing.unfinished()).toEqual([purchase]);
  appStore.dropConnection();
  await billing.finish(purchase);
  expect(appStore.finished).toHaveLength(1);
  expect(appStore.purchaseListeners.size).toBe(1);
});

test('a purchase fails while the store cannot be reconnected, and works once it can', async () => {
  const { buy } = await launch();
  appStore.dropConnection();
  appStore.available = false;
  expect(await buy()).toEqual({ status: 'failed', code: 'init-connection' });
  appStore.available = true;
  expect((await buy()).status).toBe('purchased');
});

test('an unreachable store rejects, and that connection hears of no later purchase', async () => {
  appStore.available = false;
  const onOutcome = jest.fn();
  await expect(connectBilling(onOutcome)).rejects.toMatchObject({ code: 'init-connection' });

  appStore.available = true;
  await (await launch()).buy();
  expect(onOutcome).not.toHaveBeenCalled();
});
