import { expect, expectAccessible, ok, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name });

async function expectReceiptOpens(page, opener) {
  const opened = page.context().waitForEvent('page');
  await opener.click();
  const receipt = await opened;
  await expect(receipt).toHaveURL(/api\/receipts/);
  await expect(receipt).toHaveTitle(/\(\d+×\d+\)$/);
  await receipt.close();
}

test('a gift is sent, accepted and paid out, and both people and a stranger open its receipt', async ({
  demo,
  member,
  open,
}) => {
  const ada = await member({ displayName: 'Ada', credits: 50 });
  const charity = (await ok(ada.get('/charities'))).items.find(({ cause }) => cause === 'elders');
  const bo = await member({ displayName: 'Bo', favouriteCharityId: charity.id });
  const adas = await open(ada, { path: `/people/${bo.id}/gift` });
  const bos = await open(bo, { path: '/gifts' });
  await adas.getByRole('radio', { name: 'Diamond' }).click();
  await expect(adas.getByText('we give the charity €2.50')).toBeVisible();
  await button(adas, 'Send diamond').click();
  await button(bos, 'Accept Ada’s gift').click();
  await button(bos, 'Follow this gift').click();
  await expect(bos.getByText('€2.50 to be paid')).toBeVisible();

  await ok(demo.api.post('/demo/clock', { advanceSeconds: 32 * 86400 }));
  await ok(demo.api.post('/demo/payouts'));
  const paid = `was part of €2.50 that we paid to ${charity.name} on`;
  await expect(
    bos.getByRole('heading', { name: `The diamond you received ${paid}` }),
  ).toBeVisible();
  await expectAccessible(bos);
  await expectReceiptOpens(bos, button(bos, 'See the receipt'));

  await adas.goto('/notices');
  await button(adas, `Your diamond ${paid}`).click();
  await expectReceiptOpens(adas, button(adas, 'See the receipt'));
  await button(adas, charity.name).click();
  await expect(adas.getByRole('img', { name: /€2.50, Paid$/ })).toBeVisible();
  await expect(button(adas, 'Diamond to Bo')).toContainText('€2.50 paid on');
  await expectAccessible(adas);

  await adas.goto('/impact');
  await expectAccessible(adas);
  await adas.getByRole('link', { name: charity.name }).first().click();
  await expectAccessible(adas);

  const strangers = await open(undefined, { path: '/impact', javaScriptEnabled: false });
  await strangers.getByRole('link', { name: charity.name }).first().click();
  await expect(strangers.getByText(charity.registrationNumber)).toBeVisible();
  await strangers.getByRole('link', { name: /^Receipt for €2.50/ }).click();
  await expect(strangers).toHaveURL(/api\/receipts/);
});
