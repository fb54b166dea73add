import { expect, test } from './fixtures.js';
import { button, matchOf } from './journeys/steps.js';

test('an error is scrolled clear of the footer, and again when it is submitted again', async ({
  member,
  open,
}) => {
  const [ada, bo] = [await member({ credits: 30 }), await member()];
  const viewport = { width: 320, height: 568 };
  const page = await open(ada, { path: `/people/${bo.id}/gift`, viewport });
  const error = page.getByRole('alert').filter({ hasText: /rephrase/ });
  await page.getByLabel('Add a note').fill('Go kill yourself');

  for (let submission = 0; submission < 2; submission++) {
    await page.getByRole('radio', { name: /^Kitten/ }).scrollIntoViewIfNeeded();
    await expect(error).not.toBeInViewport();
    await button(page, 'Send rose · 10 credits').click();
    await expect(error).toBeInViewport({ ratio: 1 });
  }
});

test('the Enter that confirms a Japanese word in Safari does not send', async ({
  member,
  open,
}) => {
  const [ada, bo] = [await member(), await member()];
  const page = await open(ada, { path: `/matches/${(await matchOf(ada, bo)).id}` });
  const box = page.getByRole('textbox', { name: 'Message' });
  await box.fill('今日');
  await box.dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: false });
  await box.pressSequentially('は');
  await box.press('Enter');
  await expect(page.getByRole('article').getByText('今日は', { exact: true })).toBeVisible();
});
