import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, ok, test } from './fixtures.js';
import { pressKey, typeInto } from './steps/keyboard.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const balanceOf = async (member) => (await ok(member.get('/me'))).balance;
const sentBy = async (member) => (await ok(member.get('/gifts?box=sent'))).items;

async function sendRose(sender, recipient) {
  const [charity] = (await ok(sender.get('/charities'))).items;
  const gift = { recipientId: recipient.id, giftTypeId: 'rose', charityId: charity.id };
  return ok(sender.post('/gifts', { ...gift, clientId: randomUUID() }));
}

test('a rose costs 10 of 30 credits, arrives live, and accepting it opens the chat', async ({
  member,
  open,
}) => {
  const ada = await member({ displayName: 'Ada', credits: 30 });
  const bo = await member({ displayName: 'Bo' });
  const [adas, bos] = [await open(ada), await open(bo, { path: '/gifts' })];
  await expect(bos.getByText('No gifts waiting')).toBeVisible();
  const charity = (await ok(ada.get('/charities'))).items.find(({ cause }) => cause === 'water');

  await button(adas, 'Send a gift to Bo').click();
  await adas.getByRole('radio', { name: 'Rose, 10 credits' }).click();
  await expectAccessible(adas);
  await button(adas, 'See all charities').click();
  await expectAccessible(adas);
  await adas.getByRole('radio', { name: charity.name }).click();
  await adas.getByLabel('Add a note').fill('For the wells <b>&</b> you');
  await button(adas, 'Send rose · 10 credits').click();
  await expect(adas.getByText('Your rose is on its way')).toBeVisible();
  await expect(adas).toHaveURL(/discover/);

  await adas.getByRole('tab', { name: 'Gifts' }).click();
  await expect(button(adas, '20 credits')).toBeVisible();
  await adas.getByRole('tab', { name: 'Sent' }).click();
  await expect(adas.getByText('Waiting', { exact: true })).toBeVisible();
  await expectAccessible(adas);

  await expect(bos.getByText('For the wells <b>&</b> you')).toBeVisible();
  await expectAccessible(bos);
  await button(bos, 'Accept Ada’s gift').click();
  const first = bos.getByRole('region', { name: 'Messages' }).getByRole('article').first();
  await expect(first).toContainText('Ada sent you a rose');
  await expect(first).toContainText(charity.name);

  await adas.getByRole('button', { name: /Accepted/ }).click();
  await adas.getByRole('textbox', { name: 'Message' }).fill('Hello, Bo');
  await button(adas, 'Send').click();
  await expect(bos.getByText('Hello, Bo')).toBeVisible();

  await first.getByRole('button', { name: charity.name }).click();
  await expect(bos.getByText(charity.description)).toBeInViewport();
  await expect(bos.getByText('10 credits from all members').first()).toBeInViewport();
  await expectAccessible(bos);
});

test('with 3 credits the diamond opens Store, and the gift waits as it was left', async ({
  member,
  open,
}) => {
  const ada = await member({ credits: 3 });
  const bo = await member({ displayName: 'Bo' });
  const page = await open(ada, { path: `/people/${bo.id}/gift` });
  await page.getByLabel('Add a note').fill('Worth it');
  await page.getByRole('radio', { name: 'Diamond' }).click();

  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  await expect(page.getByText('sandbox store')).toBeVisible();
  expect(await sentBy(ada)).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Buy 100 credits, Free').click();
  await button(page, 'Back to your gift').click();
  await expect(page.getByLabel('Add a note')).toHaveValue('Worth it');
  await expect(page.getByRole('radio', { name: 'Diamond' })).toBeChecked();
  await expect(button(page, 'Send diamond · 50 credits')).toBeEnabled();
});

test('a second gift to the same person is refused', async ({ member, open }) => {
  const ada = await member({ credits: 30 });
  const bo = await member({ displayName: 'Bo' });
  const page = await open(ada);
  const refusal = page.getByText('You already have a gift waiting');
  await button(page, 'Send a gift to Bo').click();
  await expect(page.getByText('For Bo')).toBeVisible();

  await sendRose(ada, bo);
  await button(page, 'Send rose · 10 credits').click();
  await expect(refusal).toBeVisible();
  await button(page, 'Go back').click();
  await expect(refusal).toBeHidden();

  await button(page, 'Send a gift to Bo').click();
  await expect(refusal).toBeVisible();
  await expectAccessible(page);
  expect(await balanceOf(ada)).toBe(20);
});

test('after 7 days a gift expires and is refunded, on both open screens', async ({
  demo,
  member,
  open,
}) => {
  const [ada, bo] = [await member({ credits: 30 }), await member()];
  await sendRose(ada, bo);
  const [adas, bos] = [await open(ada, { path: '/gifts' }), await open(bo, { path: '/gifts' })];
  await adas.getByRole('tab', { name: 'Sent' }).click();
  await expect(button(adas, '20 credits')).toBeVisible();
  await expect(bos.getByText('Sent you a rose')).toBeVisible();

  await ok(demo.api.post('/demo/clock', { advanceSeconds: 7 * 86400 }));
  await expect(adas.getByText('Expired')).toBeVisible();
  await expect(button(adas, '30 credits')).toBeVisible();
  await expect(bos.getByText('No gifts waiting')).toBeVisible();
});

test('a receipt that is submitted twice adds its credits once', async ({ member, open }) => {
  const ada = await member();
  const page = await open(ada, { path: '/store' });
  const receipts = [];
  await page.route('**/api/purchases', async (route) => {
    receipts.push(route.request().postDataJSON().receipt);
    const response = await route.fetch();
    // The server has granted the first one, but the app never hears so and submits it again.
    await (receipts.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await button(page, 'Buy 30 credits, Free').click();

  await expect(page.getByText('30 credits added.')).toBeVisible();
  expect(receipts).toEqual([receipts[0], receipts[0]]);
  await expect(page.getByLabel('Your balance: 30 credits')).toBeVisible();
  await expect(page.getByText('Credits bought')).toHaveCount(1);
  expect(await balanceOf(ada)).toBe(30);
});

test('outside the demo, a browser points to the phone app', async ({ member, open }) => {
  const page = await open(await member());
  const storeLinks = { appStore: '/api/health?app-store', playStore: null };
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, demo: false, storeLinks } });
  });
  await page.goto('/store');

  await expect(page.getByText('Credits are bought in the phone app')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy|Google Play/ })).toHaveCount(0);
  const opened = page.context().waitForEvent('page');
  await button(page, 'Get it on the App Store').click();
  await expect(await opened).toHaveURL(/app-store/);
});

test('a gift can be chosen, written and sent by keyboard alone', async ({ member, open }) => {
  const ada = await member({ credits: 30 });
  const bo = await member({ displayName: 'Bo' });
  const page = await open(ada, { path: `/people/${bo.id}/gift` });

  await pressKey(page.getByRole('radio', { name: 'Puppy' }), 'Space');
  await typeInto(page.getByLabel('Add a note'), 'Woof');
  await pressKey(button(page, 'Send puppy · 5 credits'));

  await expect.poll(() => sentBy(ada)).toMatchObject([{ giftTypeId: 'puppy', note: 'Woof' }]);
});
