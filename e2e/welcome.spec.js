import { expect, expectAccessible, signIn, test } from './fixtures.js';

test('a returning member signs in with a code and stays signed in after a reload', async ({
  member,
  open,
}) => {
  const { email } = await member();
  const page = await open();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('tab', { name: /Discover/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: /Discover/ })).toBeVisible();

  const cookies = await page.context().cookies();
  expect(cookies.map(({ name, httpOnly }) => [name, httpOnly])).toEqual([['refresh_token', true]]);
});
