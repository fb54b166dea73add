import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember, sendGift } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { confirm, openTab, press, sees } from '../../../jest/user';

setUpServer();

async function openGifts() {
  const me = await createMember({ credits: 100 });
  const them = await createMember({ displayName: 'Noor', credits: 100 });
  await launchApp({ as: me });
  await openTab('Gifts');
  await sees('No gifts waiting');
  return { me, them };
}

test('a gift arrives live with its note and time left, and Accept opens the chat', async () => {
  const { me, them } = await openGifts();
  await sendGift(them, me, { note: 'Hello from the harbour' });
  await sees('Hello from the harbour');
  await sees('7 days left');
  await press('Accept Noor’s gift');

  await sees('Noor sent you a rose');
  expect((await them.call('GET', '/matches')).items).toMatchObject([{ origin: 'gift' }]);
});

test('declining asks first, and a failure can be tried again', async () => {
  const { me, them } = await openGifts();
  await sendGift(them, me);
  await press('Decline Noor’s gift');
  await sees('Decline Noor’s gift?');
  await press(/taking a break/, 'radio');
  network.failNext(/decline/);
  confirm('Decline');
  await sees(/can’t reach the server/);
  confirm('Decline');

  await sees('No gifts waiting');
  expect((await them.call('GET', '/gifts?box=sent')).items).toMatchObject([
    { status: 'declined', declineReason: 'taking_a_break' },
  ]);
});

test('later gifts line up below the one being read, and several make a compact list', async () => {
  const { me, them } = await openGifts();
  await them.call('PATCH', '/me/profile', { bio: 'I restore old boats.' });
  await sendGift(them, me);
  await sees('I restore old boats.');
  for (const displayName of ['Ivo', 'Jun']) {
    await sendGift(await createMember({ displayName, credits: 10 }), me);
    await sees(displayName);
  }
  const shownWhole = () =>
    screen
      .queryAllByRole('button', { name: /^More about/ })
      .map((one) => one.props.accessibilityLabel);
  expect(shownWhole()).toEqual(['More about Noor’s gift', 'More about Ivo’s gift']);

  await openTab('Matches');
  await openTab('Gifts');
  await press(/^Jun/);
  expect(shownWhole()).toEqual(['More about Jun’s gift']);
  await press('Accept Ivo’s gift');
  await sees('Ivo sent you a rose');
});

test('Sent tells a kind decline, a block and a store’s refund as what they were', async () => {
  const me = await createMember();
  const others = [await createMember(), await createMember(), await createMember()];
  const body = { productId: 'credits_30' };
  const claim = await server.call('POST', '/demo/receipts', { body, token: me.token });
  await me.call('POST', '/purchases', claim);
  const declined = await sendGift(me, others[0]);
  await others[0].call('POST', `/gifts/${declined.id}/decline`, { reason: 'seeing_someone' });
  await sendGift(me, others[1]);
  await me.call('POST', '/blocks', { targetId: others[1].id });
  await sendGift(me, others[2]);
  await server.call('POST', '/demo/refunds', { body: { receipt: claim.receipt } });
  await launchApp({ as: me });
  await openTab('Gifts');
  await press('Sent', 'tab');

  await sees(/getting to know someone else/);
  await sees(/You blocked them before they answered/);
  await sees('The store refunded the credits that paid for it.');
  expect(screen.getAllByText('Withdrawn')).toHaveLength(2);
  await press('0 credits');
  await sees('Gift withdrawn to cover a store refund');
});

test('blocking the sender takes the gift away', async () => {
  const { me, them } = await openGifts();
  await sendGift(them, me);
  await press('More about Noor’s gift');
  await press('Block');
  await sees(/Block Noor/);
  confirm('Block');

  await sees('No gifts waiting');
});

test('a charity chip opens its page, which keeps its tally fresh and lists my gifts', async () => {
  const { me, them } = await openGifts();
  const charity = (await me.call('GET', '/charities')).items.at(-1);
  await sendGift(them, me, { charityId: charity.id });
  await sees('Accept or decline, and we give €0.50 to');
  await press(charity.name);

  await sees(charity.description);
  await sees(charity.registrationNumber);
  await sees('10 credits from all members');
  await sees('Rose from Noor');
  await sendGift(me, await createMember(), { charityId: charity.id, giftTypeId: 'diamond' });
  await sees('60 credits from all members');
});

test('Causes shows what my gifts raised and what was raised in my name, and keeps up', async () => {
  const { me, them } = await openGifts();
  const other = await createMember();
  const diamond = await sendGift(me, other, { giftTypeId: 'diamond' });
  await other.call('POST', `/gifts/${diamond.id}/decline`);
  await me.call('POST', `/gifts/${(await sendGift(them, me)).id}/decline`);
  await openTab('My Profile');
  await press(/^Causes/);

  await sees('What your gifts raised');
  await sees('€2.50');
  await sees(/50 credits for 1 charity/);
  await sees('Raised in your name');
  await sees('€0.50');
  await sees('50 credits from your gift');

  // No event tells of a gift between two other people.
  const charity = (await me.call('GET', '/charities')).items.find(({ tally }) => !tally);
  const rose = await sendGift(them, other, { charityId: charity.id });
  await other.call('POST', `/gifts/${rose.id}/accept`);
  await screen.findByText('10 credits from all members', {}, { timeout: 30_000 });
});

test('a gift that arrives or ends changes the loaded lists without fetching them', async () => {
  const { me, them } = await openGifts();
  await sendGift(await createMember({ displayName: 'Ivo', credits: 10 }), me);
  await sees('Ivo sent you a gift.');
  network.requests.length = 0;

  const { id } = await sendGift(them, me);
  await screen.findByRole('button', { name: 'Accept Noor’s gift' });
  await me.call('POST', `/gifts/${id}/decline`);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /Accept Noor/ })).not.toBeOnTheScreen(),
  );
  expect(network.requests.filter((request) => request.includes('/api/gifts'))).toEqual([]);
});

test('Sent follows each gift to its end, and names nobody who has gone', async () => {
  const { me, them } = await openGifts();
  const gone = await createMember({ displayName: 'Gone' });
  const accepted = await sendGift(me, them);
  await sendGift(me, gone);
  await sendGift(me, await createMember(), { giftTypeId: 'cocktail' });
  await press('Sent', 'tab');
  await sees('Gone');

  await them.call('POST', `/gifts/${accepted.id}/accept`);
  await sees('Accepted');
  await gone.call('POST', '/blocks', { targetId: me.id });
  await sees('No longer available');
  expect(screen.queryByText('Gone')).not.toBeOnTheScreen();
  await server.advanceClock(7 * 86400);
  await sees('20 credits refunded');
});
