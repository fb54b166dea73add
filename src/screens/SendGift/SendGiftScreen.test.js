import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember, sendGift } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';

setUpServer();

const NOTE = 'Add a note (optional)';
const SEND_ROSE = 'Send rose · 10 credits';

async function openGift({ credits = 30 } = {}) {
  const me = await createMember({ credits, causeIds: ['animals', 'water'] });
  const them = await createMember({
    displayName: 'Noor',
    credits: 10,
    causeIds: ['oceans', 'water'],
  });
  const app = await launchApp({ as: me });
  await press('Send a gift to Noor');
  await sees('For Noor');
  const sent = async () => (await me.call('GET', '/gifts?box=sent')).items;
  return { me, them, app, sent };
}

test('a gift goes with its note and a shared cause, after the terms, and the member returns', async () => {
  const { app, sent } = await openGift();
  await sees(/declined gift is not refunded/);
  await sees(/refunded after 7 days/);
  await sees(/not tax-deductible/);
  await press('Cocktail, 20 credits', 'radio');
  await type(NOTE, '  Cheers 🌊 ');
  await press('Send cocktail · 20 credits');

  await sees('Your cocktail is on its way');
  await waitFor(() => expect(screen.queryByText(/on its way/)).toBeNull());
  expect(await sent()).toMatchObject([
    { giftTypeId: 'cocktail', note: 'Cheers 🌊', charity: { cause: 'water' } },
  ]);
  expect(app.store.getState().me.balance).toBe(10);

  await press('Send a gift to Noor');
  await sees('You already have a gift waiting');
});

test('any charity can be chosen', async () => {
  const { me, sent } = await openGift();
  const charity = (await me.call('GET', '/charities')).items.find(({ cause }) => cause === 'arts');
  await press('See all charities');
  await press(new RegExp(charity.name), 'radio');
  await press(SEND_ROSE);

  await sees(/on its way/);
  expect(await sent()).toMatchObject([{ charityId: charity.id }]);
});

test('a gift that costs too much opens Store, and is still there afterwards', async () => {
  const { sent } = await openGift({ credits: 3 });
  await type(NOTE, 'Worth it');
  await press('Diamond, 50 credits', 'radio');
  await sees('You need 47 more credits for the diamond.');
  expect(await sent()).toEqual([]);

  await press('Buy 100 credits, Free');
  await press('Back to your gift');
  await press('Send diamond · 50 credits');
  await sees(/on its way/);
  expect(await sent()).toMatchObject([{ giftTypeId: 'diamond', note: 'Worth it' }]);
});

test('a refusal for too few credits opens Store too', async () => {
  network.amendReplies(/GET \/api\/me$/, { balance: 30 });
  const { sent } = await openGift({ credits: 3 });
  await press(SEND_ROSE);

  await sees('Add credits');
  expect(await sent()).toEqual([]);
});

test('a gift whose reply is lost is told as sent, and costs once', async () => {
  const { me, sent } = await openGift({ credits: 10 });
  network.loseNextReply('POST /api/gifts');
  await press(SEND_ROSE);

  await sees('Your rose is on its way');
  expect(await sent()).toHaveLength(1);
  expect((await me.call('GET', '/me')).balance).toBe(0);
});

test('a note that is refused stays, with the reason, and leaving asks first', async () => {
  const { sent } = await openGift();
  await type(NOTE, 'x'.repeat(141));
  await press(SEND_ROSE);
  await sees('Use at most 140 characters.');
  await type(NOTE, 'fuck you');
  await press(SEND_ROSE);
  await sees(/rephrase/);

  await press('Back');
  await sees('Leave without sending?');
  expect(await sent()).toEqual([]);
});

test('offline, sending is disabled and says why', async () => {
  await openGift();
  network.goOffline();
  await sees(/Gifts need a connection. Yours stays/);
  expect(screen.getByRole('button', { name: SEND_ROSE })).toBeDisabled();
});

test('if they sent a gift first, accepting it opens the chat', async () => {
  const { me, them } = await openGift();
  await sendGift(them, me);
  await press('Accept their gift');
  await sees('Noor sent you a rose');
});
