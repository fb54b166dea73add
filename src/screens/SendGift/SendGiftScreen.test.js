import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../../../jest/app';
import { network } from '../../../jest/fakes';
import { createMember, sendGift } from '../../../jest/members';
import { server, setUpServer } from '../../../jest/server';
import { press, sees, type } from '../../../jest/user';

setUpServer();

const NOTE = 'Add a note (optional)';
const SEND_ROSE = 'Send rose · 10 credits';

async function openGift({ credits = 30, ...theirProfile } = {}) {
  const me = await createMember({ credits, causeIds: ['animals', 'water'] });
  const them = await createMember({
    displayName: 'Noor',
    credits: 10,
    causeIds: ['oceans', 'water'],
    ...theirProfile,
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
  await sees('Once it’s answered, we give the charity €1.');
  await type(NOTE, '  Cheers 🌊 ');
  await press('Send cocktail · 20 credits');

  await sees('Your cocktail is on its way');
  await waitFor(() => expect(screen.queryByText(/on its way/)).not.toBeOnTheScreen());
  expect(await sent()).toMatchObject([
    { giftTypeId: 'cocktail', note: 'Cheers 🌊', charity: { cause: 'water' } },
  ]);
  expect(app.store.getState().me.balance).toBe(10);

  await press('Send a gift to Noor');
  await sees('You already have a gift waiting');
});

test('with no pledge no money is shown', async () => {
  network.amendReplies('GET /api/pledge', { perCredit: null });
  await openGift();
  await press('30 credits');
  await sees('Credits granted');
  expect(screen.queryByText(/€/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('test credits are told apart', async () => {
  network.amendReplies('GET /api/pledge', {
    perCredit: { amount: 8, currency: 'JPY' },
    testCredits: 15,
  });
  await openGift();
  await press('30 credits');
  await sees(/we give ¥8 from our own revenue.*15 credits from tests/);
  await press('Back');
  await sees('This uses test credits, for which we give nothing.');
  await press('Cocktail, 20 credits', 'radio');
  await sees(/we give the charity ¥40/);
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

test('while a gift is unconfirmed nothing can be edited, and then its real state is told', async () => {
  const { them, sent } = await openGift();
  await type(NOTE, 'Hello');
  network.goOfflineAfter('POST /api/gifts');
  await press(SEND_ROSE);
  await sees('Checking on your rose');
  expect(screen.queryByLabelText(NOTE)).not.toBeOnTheScreen();

  const [gift] = await sent();
  await them.call('POST', `/gifts/${gift.id}/decline`);
  act(network.goOnline);
  await sees(/It was declined/);
  await press('Back');
  await screen.findByRole('button', { name: 'Send a gift to Noor' });
  expect(screen.queryByText('Leave without sending?')).not.toBeOnTheScreen();
});

test('an unconfirmed gift that never arrived comes back to be sent, as changed', async () => {
  const { sent } = await openGift();
  await type(NOTE, 'Hello');
  network.failNext('POST /api/gifts');
  for (let count = 0; count < 10; count += 1) network.failNext(/requests\/outcome/);
  await press(SEND_ROSE);
  await sees(/wasn’t sent, and no credits were spent/);
  expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('Hello');

  await type(NOTE, 'Hello again');
  await press(SEND_ROSE);
  await sees('Your rose is on its way');
  expect(await sent()).toMatchObject([{ note: 'Hello again' }]);
});

test('their favourite charity is preselected, and quoting a line suggests its cause', async () => {
  const anyone = await createMember({ gender: 'man', seekingGenders: ['man'], paused: true });
  const favourite = (await anyone.call('GET', '/charities')).items.at(-1);
  const quote = { causeId: 'oceans', text: 'I grew up beside a reef.' };
  const { sent } = await openGift({
    favouriteCharityId: favourite.id,
    causeNotes: { oceans: quote.text },
  });
  expect(screen.getByRole('radio', { name: /Their favourite charity/ })).toBeChecked();
  await press(/beside a reef/, 'checkbox');
  await press(SEND_ROSE);

  await sees(/on its way/);
  expect(await sent()).toMatchObject([{ quote, charity: { cause: 'oceans' } }]);
});

test('what would be refused is said on opening, before any credits are sold', async () => {
  const me = await createMember({ credits: 10 });
  const them = await createMember({ displayName: 'Noor' });
  await them.call('POST', `/gifts/${(await sendGift(me, them)).id}/decline`);
  await server.advanceClock(18 * 86400);
  await launchApp({ as: me });
  await press('Send a gift to Noor');
  await sees(/another in 12 days/);
  expect(screen.queryByText(/Get credits/)).not.toBeOnTheScreen();

  await press('Go back');
  await server.advanceClock(12 * 86400);
  await them.call('PATCH', '/me/profile', { giftsFromVerifiedOnly: true });
  await press('Send a gift to Noor');
  await sees(/takes gifts from verified members only/);
});

test('a note that is refused stays, with the reason, and leaving asks first', async () => {
  const { sent } = await openGift();
  await type(NOTE, 'x'.repeat(141));
  await press(SEND_ROSE);
  await sees('Use at most 140 characters.');
  await type(NOTE, 'go kill yourself');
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
