import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, startStore } from '../../../jest/app';
import { appStore, network } from '../../../jest/fakes';
import { createMember, sendGift } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { openTab, press, sees } from '../../../jest/user';
import { packChosen } from '../../redux/credits/slice';

setUpServer();

const PURCHASE = 'POST /api/purchases';
const BUY = 'Buy 30 credits, $2.99';

/** A member whose app takes the server for a real one, and so buys from the phone's own store. */
async function createBuyer() {
  const member = await createMember();
  network.amendReplies('GET /api/config', { demo: false });
  appStore.issueReceipt = async ({ productId }) => {
    const body = { productId, platform: Platform.OS };
    return (await server.call('POST', '/demo/receipts', { body, token: member.token })).receipt;
  };
  return member;
}

async function openStore(member) {
  const app = await launchApp({ as: member });
  await openTab('Gifts');
  await press('0 credits');
  return app;
}

/** Keeps the app from recovering by itself before it is closed. */
const alwaysFail = (fault) => Array.from({ length: 50 }, () => fault(PURCHASE));

const grants = async (member) =>
  (await member.call('GET', '/credits')).items.map(({ delta }) => delta);

test('in the demo a pack comes from the sandbox store, and the screen says so', async () => {
  const member = await createMember();
  await openStore(member);
  await sees(/sandbox store/);
  await press('Buy 100 credits, Free');

  await sees('100 credits added.');
  await sees('Credits bought');
  expect(screen.getByLabelText('Your balance: 100 credits')).toBeOnTheScreen();
  expect(await grants(member)).toEqual([100]);
  expect(appStore.connected).toBe(false);
});

test('the demo’s store keeps a payment that was called safe across a restart', async () => {
  const member = await createMember();
  const app = await openStore(member);
  alwaysFail(network.failNext);
  await press('Buy 100 credits, Free');
  await sees(/Your payment is safe/);
  await app.close();
  expect(await grants(member)).toEqual([]);

  Object.assign(network, { faults: [] });
  const { store } = await startStore();
  await waitFor(() => expect(store.getState().me.balance).toBe(100));
});

test('a pack is bought at the store’s price, for this account, and then finished', async () => {
  const member = await createBuyer();
  await openStore(member);
  await press(BUY);

  await sees('30 credits added.');
  expect(appStore.requests).toEqual([{ productId: 'credits_30', accountId: member.id }]);
  expect(appStore.finished).toHaveLength(1);
  expect(await grants(member)).toEqual([30]);
});

test('how a payment ended stays on the screen while the connection comes and goes', async () => {
  await openStore(await createBuyer());
  appStore.nextOutcome = 'service-error';
  await press(BUY);
  await sees(/couldn’t take the payment/);

  act(network.goOffline);
  await sees('Buying credits needs a connection.');
  act(network.goOnline);
  await waitFor(() => expect(screen.getByRole('button', { name: BUY })).toBeEnabled());
  await sees(/couldn’t take the payment/);
});

test('cancelled, failed and pending payments each say so, and a late approval is granted', async () => {
  const member = await createBuyer();
  await openStore(member);
  const endings = {
    'user-cancelled': /Purchase cancelled/,
    'service-error': /couldn’t take the payment/,
    pending: /waiting for this payment/,
  };
  for (const [outcome, banner] of Object.entries(endings)) {
    appStore.nextOutcome = outcome;
    await press(BUY);
    await sees(banner);
  }
  expect(await grants(member)).toEqual([]);

  await press('Back');
  appStore.approvePending();
  await waitFor(() => expect(appStore.finished).toHaveLength(1));
  expect(await grants(member)).toEqual([30]);
  expect(appStore.purchaseListeners.size).toBe(1);
});

test('a payment that cannot be confirmed stays unfinished until the connection is back', async () => {
  const member = await createBuyer();
  await openStore(member);
  const { issueReceipt } = appStore;
  appStore.issueReceipt = (request) => issueReceipt(request).finally(network.goOffline);
  await press(BUY);

  await sees(/Your payment is safe/);
  await sees('Buying credits needs a connection.');
  expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
  expect(appStore.finished).toEqual([]);

  network.goOnline();
  await sees('30 credits added.');
  expect(await grants(member)).toEqual([30]);
});

test('Restore grants what was missed, and then has nothing more', async () => {
  const member = await createBuyer();
  await openStore(member);
  await screen.findByRole('button', { name: BUY });
  await appStore.addUnfinished({ productId: 'credits_300' });

  await press('Restore purchases');
  await sees('300 credits added.');
  await press('Restore purchases');
  await sees(/Nothing to restore/);
  expect(await grants(member)).toEqual([300]);
});

test('another account’s purchase is explained, and left for its owner', async () => {
  await createBuyer();
  await appStore.addUnfinished({ productId: 'credits_30' });
  const stranger = await createMember();
  await openStore(stranger);
  await press('Restore purchases');

  await sees(/belongs to another account/);
  expect(appStore.finished).toEqual([]);
  expect(await grants(stranger)).toEqual([]);
});

test('a purchase that was refunded before its grant is finished, so its pack sells again', async () => {
  const member = await createBuyer();
  await openStore(member);
  await screen.findByRole('button', { name: BUY });
  const { purchaseToken: receipt } = await appStore.addUnfinished({ productId: 'credits_30' });
  await server.call('POST', '/demo/refunds', { body: { receipt } });

  await press('Restore purchases');
  await sees('The store refunded this purchase.');
  expect(appStore.unfinished).toEqual([]);
  await press(BUY);
  await sees('30 credits added.');
  expect(await grants(member)).toEqual([30]);
});

test('a refund of credits that were all spent is still in the history', async () => {
  const member = await createBuyer();
  const receipt = await appStore.issueReceipt({ productId: 'credits_30' });
  await member.call('POST', '/purchases', { platform: Platform.OS, receipt });
  for (const giftTypeId of ['rose', 'cocktail']) {
    const recipient = await createMember();
    const { id } = await sendGift(member, recipient, { giftTypeId });
    await recipient.call('POST', `/gifts/${id}/decline`);
  }
  await server.call('POST', '/demo/refunds', { body: { receipt } });
  await openStore(member);

  await sees('Purchase refunded by the store');
  await sees(/Its credits were already spent/);
});

test('a store that cannot be reached can be tried again', async () => {
  const member = await createBuyer();
  appStore.available = false;
  await openStore(member);
  await sees(/can’t reach the store/);

  appStore.available = true;
  await press('Try again');
  expect(await screen.findByRole('button', { name: BUY })).toBeEnabled();
});

describe('closing the app ends in one grant and a finished purchase', () => {
  const reaches = ({ store }, step) =>
    waitFor(() => expect(store.getState().purchases.progress.step).toBe(step));

  const moments = {
    'while the payment sheet is open': async (app, buy) => {
      appStore.nextOutcome = 'pending';
      buy();
      await waitFor(() => expect(appStore.awaitingApproval).toHaveLength(1));
      await app.close();
      appStore.approvePending();
      return [];
    },
    'before the receipt reaches the server': async (app, buy) => {
      alwaysFail(network.failNext);
      buy();
      await reaches(app, 'delayed');
      return [];
    },
    'after the grant, before its answer': async (app, buy) => {
      alwaysFail(network.loseNextReply);
      buy();
      await reaches(app, 'delayed');
      return [30];
    },
    'after the answer, before finishing': async (app, buy) => {
      appStore.finishError = 'service-error';
      buy();
      await reaches(app, 'granted');
      return [30];
    },
  };

  test.each(Object.keys(moments))('%s', async (moment) => {
    const member = await createBuyer();
    const app = await startStore({ as: member });
    const granted = await moments[moment](app, () => app.store.dispatch(packChosen('credits_30')));
    await app.close();
    await waitFor(() => expect(appStore.connected).toBe(false));
    expect(await grants(member)).toEqual(granted);
    expect(appStore.unfinished).toHaveLength(1);

    Object.assign(network, { faults: [] });
    Object.assign(appStore, { finishError: null });
    const { store } = await startStore();

    await waitFor(() => expect(appStore.finished).toHaveLength(1));
    expect(appStore.unfinished).toEqual([]);
    expect(await grants(member)).toEqual([30]);
    await waitFor(() => expect(store.getState().me.balance).toBe(30));
  });
});
